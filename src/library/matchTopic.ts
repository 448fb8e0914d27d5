import { topicOf } from "../engine/topics/topicOf";
import type { Reading } from "../engine/types";
import type { Sql } from "../platform/types";

export interface TopicMatch {
  documentId: string | null;
  title: string;
  topicTerms: string[];
  likeliest: { id: string; title: string }[];
}

export async function matchTopic(
  sql: Sql,
  reading: Reading,
  _capturedAt: number,
): Promise<TopicMatch> {
  const topic = topicOf([reading]);
  const rows = await sql.execute(
    `SELECT d.id, d.title FROM topic_postings p
     JOIN document_sources s ON s.screenshot_id = p.screenshot_id
     JOIN documents d ON d.id = s.document_id AND d.deleted_at IS NULL
     WHERE p.term = ? LIMIT 1`,
    [topic.title],
  );
  const likeliest = rows.map((row) => ({ id: String(row.id), title: String(row.title) }));
  return { ...topic, documentId: likeliest[0]?.id ?? null, likeliest };
}

export async function indexScreenshot(
  sql: Sql,
  screenshotId: string,
  reading: Reading,
  _capturedAt: number,
): Promise<void> {
  await sql.execute("INSERT OR IGNORE INTO topic_postings VALUES (?, ?)", [
    topicOf([reading]).title,
    screenshotId,
  ]);
}

export async function clearTopicIndex(sql: Sql): Promise<void> {
  await sql.execute("DELETE FROM topic_postings");
}
