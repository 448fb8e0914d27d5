export const LIBRARY_TABLES = [
  `CREATE TABLE screenshots (
    id TEXT PRIMARY KEY NOT NULL,
    file_name TEXT NOT NULL,
    captured_at INTEGER NOT NULL,
    imported_at INTEGER NOT NULL,
    status TEXT NOT NULL,
    failure TEXT,
    reviewed INTEGER NOT NULL,
    copy_path TEXT,
    thumbnail_path TEXT,
    width INTEGER,
    height INTEGER,
    byte_size INTEGER,
    checksum TEXT
  )`,
  "CREATE INDEX screenshots_by_status ON screenshots (status, captured_at)",
  "CREATE INDEX screenshots_by_checksum ON screenshots (checksum)",

  `CREATE TABLE album_links (
    asset_id TEXT PRIMARY KEY NOT NULL,
    file_name TEXT NOT NULL,
    captured_at INTEGER NOT NULL,
    screenshot_id TEXT NOT NULL REFERENCES screenshots (id) ON DELETE CASCADE
  )`,
  "CREATE INDEX album_links_by_screenshot ON album_links (screenshot_id)",

  `CREATE TABLE recognitions (
    screenshot_id TEXT PRIMARY KEY NOT NULL REFERENCES screenshots (id) ON DELETE CASCADE,
    text TEXT NOT NULL,
    blocks TEXT NOT NULL
  )`,

  `CREATE TABLE documents (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    topic_terms TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    user_edited INTEGER NOT NULL,
    engine_version INTEGER NOT NULL,
    mode TEXT NOT NULL,
    deleted_at INTEGER,
    search_text TEXT NOT NULL,
    key_fact TEXT,
    item_count INTEGER NOT NULL DEFAULT 0,
    conflict_count INTEGER NOT NULL DEFAULT 0
  )`,
  `CREATE INDEX documents_by_update ON documents (updated_at, id, search_text)
    WHERE deleted_at IS NULL`,

  `CREATE TABLE document_sources (
    document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    screenshot_id TEXT NOT NULL REFERENCES screenshots (id),
    PRIMARY KEY (document_id, screenshot_id)
  ) WITHOUT ROWID`,
  "CREATE INDEX document_sources_by_screenshot ON document_sources (screenshot_id)",

  `CREATE TABLE items (
    serial INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    section TEXT NOT NULL,
    text TEXT NOT NULL,
    original_text TEXT NOT NULL,
    position INTEGER NOT NULL,
    step_number INTEGER,
    step_list TEXT,
    label TEXT,
    value TEXT,
    conflict_group_id TEXT,
    verdict TEXT,
    user_edited INTEGER NOT NULL,
    deleted_at INTEGER,
    search_text TEXT NOT NULL,
    sightings TEXT NOT NULL
  )`,
  // A search for common words scans this index, and never the wide rows.
  "CREATE INDEX items_by_document ON items (document_id, deleted_at, search_text)",
  // Phones have FTS5 only because package.json asks op-sqlite for it.
  `CREATE VIRTUAL TABLE item_search
    USING fts5 (terms, tokenize = ascii, detail = none, content = '', contentless_delete = 1)`,
  // Merges half as often as the default, for a few more segments to search.
  "INSERT INTO item_search (item_search, rank) VALUES ('automerge', 8)",
  `CREATE TABLE unindexed_items (
    place INTEGER PRIMARY KEY,
    serial INTEGER NOT NULL UNIQUE REFERENCES items (serial) ON DELETE CASCADE
  )`,

  `CREATE TABLE memos (
    id TEXT PRIMARY KEY NOT NULL,
    document_id TEXT REFERENCES documents (id) ON DELETE SET NULL,
    text TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER,
    search_text TEXT NOT NULL
  )`,
  "CREATE INDEX memos_by_document ON memos (document_id)",

  `CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    tier TEXT NOT NULL,
    active INTEGER NOT NULL,
    expires_at INTEGER,
    free_used INTEGER NOT NULL,
    last_checked_at INTEGER
  )`,
  "INSERT INTO entitlement (id, tier, active, free_used) VALUES (1, 'free', 0, 0)",

  `CREATE TABLE app_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    last_scan_at INTEGER,
    engine_version INTEGER NOT NULL,
    last_backup_at INTEGER
  )`,
  "INSERT INTO app_state (id, engine_version) VALUES (1, 0)",

  `CREATE TABLE rebuild_queue (
    position INTEGER PRIMARY KEY,
    screenshot_id TEXT NOT NULL UNIQUE REFERENCES screenshots (id) ON DELETE CASCADE
  )`,

  "CREATE TABLE loose_files (path TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID",
];
