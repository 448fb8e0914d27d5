import { MAX_TITLE_LENGTH } from "../db/model";
import type { Reading } from "../engine/types";
import { matchTopic } from "../library/matchTopic";
import type { Services } from "../library/services";
import { onOneLine } from "../library/title";
import type { Organizer, Proposal } from "../platform/types";

const MODEL_TIME_LIMIT = 20_000;
const TIME_OUTS_BEFORE_GIVING_UP = 2;

/** The model's checked answer: a title for a new document, or the document to join. */
export interface Advice {
  title: string;
  documentId: string | null;
}

/** Gives null wherever basic mode must decide. */
export type Advisor = (reading: Reading, capturedAt: number) => Promise<Advice | null>;

/** Makes the advisor of one run. */
export async function createAdvisor(
  { db, organizer }: Services,
  signal?: AbortSignal,
): Promise<Advisor> {
  const status = await organizer.status().catch(() => null);
  let timeOuts = 0;
  return async (reading, capturedAt) => {
    if (status !== "available" || timeOuts === TIME_OUTS_BEFORE_GIVING_UP) return null;
    const { likeliest } = await db.read((sql) => matchTopic(sql, reading, capturedAt));
    const lines = [...reading.titles, ...reading.sentences.map((sentence) => sentence.text)];
    const text = [...new Set(lines)].join("\n");
    const titles = likeliest.map((document) => document.title);

    const answer = await askInTime(organizer, text, titles, signal);
    timeOuts = answer === "timedOut" ? timeOuts + 1 : 0;
    if (typeof answer === "string") return null;

    const title = onOneLine(answer.title);
    if (answer.existing === null) return isSound(title, text) ? { title, documentId: null } : null;
    const chosen = likeliest[answer.existing];
    return chosen ? { title: chosen.title, documentId: chosen.id } : null;
  };
}

/** Does not wait for a model that ignores the abort. */
async function askInTime(
  organizer: Organizer,
  text: string,
  titles: string[],
  signal?: AbortSignal,
): Promise<Proposal | "timedOut" | "failed"> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const aborted = new Promise<"timedOut">((resolve) =>
    controller.signal.addEventListener("abort", () => resolve("timedOut")),
  );
  const timer = setTimeout(abort, MODEL_TIME_LIMIT);
  signal?.addEventListener("abort", abort);
  try {
    return await Promise.race([aborted, organizer.organize(text, titles, controller.signal)]);
  } catch {
    return "failed";
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", abort);
  }
}

/** A title has words, fits, and states no number that the screenshot does not. */
function isSound(title: string, text: string): boolean {
  const numbers = new Set(text.match(/\d+/g));
  return (
    /\p{L}/u.test(title) &&
    title.length <= MAX_TITLE_LENGTH &&
    (title.match(/\d+/g) ?? []).every((number) => numbers.has(number))
  );
}
