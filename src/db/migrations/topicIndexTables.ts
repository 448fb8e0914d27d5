/** Derived from the screenshots' text, and keyed by screenshot so that merge and split leave it alone. */
export const TOPIC_INDEX_TABLES: string[] = [
  `CREATE TABLE topic_profiles (
    serial INTEGER PRIMARY KEY,
    screenshot_id TEXT NOT NULL UNIQUE,
    captured_at INTEGER NOT NULL,
    engine_version INTEGER NOT NULL,
    profile TEXT NOT NULL
  )`,
  "CREATE INDEX topic_profiles_by_capture ON topic_profiles (captured_at)",

  // One row a term, with only its latest profiles, so a look-up costs the same in any library.
  `CREATE TABLE topic_terms (
    term TEXT PRIMARY KEY NOT NULL,
    document_count INTEGER NOT NULL,
    last_document INTEGER NOT NULL,
    serials TEXT NOT NULL
  ) WITHOUT ROWID`,
];
