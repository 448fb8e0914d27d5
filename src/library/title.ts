import { MAX_TITLE_LENGTH } from "../db/model";

export function onOneLine(text: string): string {
  return text.normalize("NFC").replace(/\s+/g, " ").trim();
}

/** Shortens a proposed title to the limit, never in the middle of an emoji. */
export function fitTitle(text: string): string {
  const title = onOneLine(text);
  if (title.length <= MAX_TITLE_LENGTH) return title;
  return `${title.slice(0, MAX_TITLE_LENGTH - 1).replace(/[\s\ud800-\udbff]$/, "")}…`;
}
