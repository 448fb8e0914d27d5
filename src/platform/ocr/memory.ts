import type { Networks, Step } from "./networks";

/** In pixels of the models' input: the lines of about eight screenshots. */
const CAPACITY = 2_500_000;

/** Runs a model once for pixels that come again, as those of bars and overlapping scrolls do. */
export function withMemory(networks: Networks): Networks {
  // The least recently seen come first.
  const seen = new Map<string, Step[]>();
  const oneCharacterPerByte = new TextDecoder("latin1");
  let size = 0;
  return async (language, line) => {
    const key = language + oneCharacterPerByte.decode(line.data);
    const steps = seen.get(key) ?? (await networks(language, line));
    if (!seen.delete(key)) size += key.length;
    seen.set(key, steps);
    for (const oldest of seen.keys()) {
      if (size <= CAPACITY) break;
      seen.delete(oldest);
      size -= oldest.length;
    }
    return steps;
  };
}
