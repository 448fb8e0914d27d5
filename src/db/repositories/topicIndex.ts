import type { Candidate, Posting } from "../../engine/topics/chooseTopic";
import type { Profile } from "../../engine/topics/profile";
import type { Sql } from "../../platform/types";

const SERIAL_WIDTH = 7;
const SERIALS_PER_TERM = 8;

/** Files a screenshot under its terms, unless it is filed just so already. */
export async function saveProfile(
  sql: Sql,
  screenshotId: string,
  capturedAt: number,
  profile: Profile,
  terms: string[],
): Promise<void> {
  const [saved] = await sql.execute(
    `INSERT INTO topic_profiles (screenshot_id, captured_at, profile) VALUES (?, ?, ?)
     ON CONFLICT (screenshot_id) DO UPDATE SET profile = excluded.profile WHERE profile <> excluded.profile
     RETURNING serial`,
    [screenshotId, capturedAt, JSON.stringify(profile)],
  );
  if (!saved) return;
  // A run of screenshots in one document counts once, or a long scroll would make its own name common.
  await sql.execute(
    `INSERT INTO topic_terms (term, document_count, last_document, serials)
     SELECT value, 1, coalesce((
       SELECT documents.rowid FROM document_sources JOIN documents ON documents.id = document_id
       WHERE screenshot_id = ?), 0), ?
     FROM json_each(?) WHERE true
     ON CONFLICT (term) DO UPDATE SET
       document_count = document_count + (last_document <> excluded.last_document),
       last_document = excluded.last_document,
       serials = substr(excluded.serials || serials, 1, ${SERIAL_WIDTH * SERIALS_PER_TERM})`,
    [screenshotId, String(saved.serial).padEnd(SERIAL_WIDTH), JSON.stringify(terms)],
  );
}

/** The index's entries for those of the terms that it has, and about how many documents there are. */
export async function findPostings(
  sql: Sql,
  terms: string[],
): Promise<{ postings: Posting[]; total: number }> {
  // One row of JSON is much cheaper to hand over than hundreds of rows.
  const [row] = await sql.execute(
    `SELECT json_group_array(json_array(term, document_count, serials)) AS postings,
       (SELECT max(rowid) FROM documents) AS total
     FROM json_each(?) CROSS JOIN topic_terms ON term = value`,
    [JSON.stringify(terms)],
  );
  const postings = (JSON.parse(String(row?.postings)) as [string, number, string][]).map(
    ([term, documentCount, serials]) => ({
      term,
      documentCount,
      serials: serials.trim().split(/ +/).map(Number),
    }),
  );
  return { postings, total: Number(row?.total) };
}

/** These profiles and the ones captured nearest to a time, with their documents. Deleted documents are left out. */
export async function findCandidates(
  sql: Sql,
  serials: number[],
  capturedAt: number,
): Promise<Candidate[]> {
  const rows = await sql.execute(
    `SELECT profile, captured_at, documents.id, title, topic_terms
     FROM (
       SELECT value AS wanted FROM json_each(?)
       UNION SELECT * FROM (SELECT serial FROM topic_profiles WHERE captured_at <= ? ORDER BY captured_at DESC LIMIT 1)
       UNION SELECT * FROM (SELECT serial FROM topic_profiles WHERE captured_at > ? ORDER BY captured_at LIMIT 1)
     )
     CROSS JOIN topic_profiles ON serial = wanted
     CROSS JOIN document_sources USING (screenshot_id)
     CROSS JOIN documents ON documents.id = document_id
     WHERE deleted_at IS NULL
     ORDER BY serial`,
    [JSON.stringify(serials), capturedAt, capturedAt],
  );
  return rows.map((row) => ({
    profile: JSON.parse(String(row.profile)) as Profile,
    capturedAt: Number(row.captured_at),
    document: {
      id: String(row.id),
      title: String(row.title),
      topicTerms: JSON.parse(String(row.topic_terms)) as string[],
    },
  }));
}

export async function clearProfiles(sql: Sql): Promise<void> {
  await sql.execute("DELETE FROM topic_terms");
  await sql.execute("DELETE FROM topic_profiles");
}
