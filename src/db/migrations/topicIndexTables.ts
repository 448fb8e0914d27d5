/** Derived from the screenshots' text, and keyed by screenshot so that merge and split leave it alone. */
export const TOPIC_INDEX_TABLES: string[] = [
  `CREATE TABLE topic_postings (
    term TEXT NOT NULL,
    screenshot_id TEXT NOT NULL,
    PRIMARY KEY (term, screenshot_id)
  ) WITHOUT ROWID`,
];
