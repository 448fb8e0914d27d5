// At up to four bytes a character, this stays within the 255 bytes that file systems allow.
const MAX_CHARACTERS = 60;
// Beyond what file systems refuse: share sheets pass the name through a URL, where # and % bite.
const UNSAFE = /[\\/:*?"<>|#%\p{Cc}\p{Cf}\p{Cs}\s]+/gu;
const WINDOWS_DEVICE = /^(?:con|prn|aux|nul|com\d|lpt\d)(?= *(?:\.|$))/i;

/** A title as the stem of a file name that any system accepts. Empty if nothing of it is usable. */
export function safeFileName(title: string): string {
  const characters = Array.from(title.normalize("NFC").replace(UNSAFE, " "));
  return characters
    .slice(0, MAX_CHARACTERS)
    .join("")
    .replace(/^[. ]+|[. ]+$/g, "")
    .replace(WINDOWS_DEVICE, "$&_");
}
