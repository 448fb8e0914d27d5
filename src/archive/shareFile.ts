import type { OutgoingFile, Sharing } from "../platform/types";

/** Writes a file and offers it. False if the user backs out. A half-written file is never offered. */
export async function shareFile(
  sharing: Sharing,
  { name, mimeType }: { name: string; mimeType: string },
  write: (out: OutgoingFile) => Promise<void>,
): Promise<boolean> {
  const out = await sharing.create(name, mimeType);
  let shared = false;
  try {
    await write(out);
    shared = await out.share();
    return shared;
  } finally {
    if (!shared) await out.discard();
  }
}
