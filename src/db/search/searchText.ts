/** The form in which search compares text: one case, one width, composed, and without spacing. */
export function toSearchText(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\s\p{Cc}\p{Cf}\p{Cs}]+/gu, "")
    .replace(/ς/g, "σ")
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}
