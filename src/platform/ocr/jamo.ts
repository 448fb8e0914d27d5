import { bottom, right } from "../../engine/geometry";
import type { Box } from "../../engine/types";
import { coverageAt, type Ink, isInkedAt, strokesDown } from "./ink";
import type { Glyph } from "./placement";
import { isInUse } from "./spelling";

const [A, YA, O, U, EU] = ["\u1161", "\u1163", "\u1169", "\u116e", "\u1173"];
const [NIEUN_HIEUT, RIEUL_HIEUT] = ["\u11ad", "\u11b6"];
/** In pixels. The strokes of a smaller syllable run together. */
const SMALLEST = 24;

/**
 * The syllable that the ink shows. The model reads one that it was not trained on as the nearest that
 * it was (끓 as 끊, 붓 as 봇, 걀 as 갈), so the strokes that part such pairs are counted here.
 */
export function recheckSyllable(glyph: Glyph, ink: Ink): string {
  const [initial, vowel, final] = glyph.text.normalize("NFD");
  if (!final || glyph.misfit > 0 || glyph.h < SMALLEST) return glyph.text;
  const seenVowel =
    vowel === O || vowel === U
      ? flatVowel(glyph, ink, vowel)
      : vowel === A && hasTwoTicks(glyph, ink)
        ? YA
        : vowel;
  const seenFinal = final === NIEUN_HIEUT && startsWithRieul(glyph, ink) ? RIEUL_HIEUT : final;
  const seen = `${initial}${seenVowel}${seenFinal}`.normalize("NFC");
  return isInUse(seen) ? seen : glyph.text;
}

/** ㅗ has a stem on its bar and ㅜ under it. Only a missing stem is evidence, as a consonant may touch the bar. */
function flatVowel(box: Box, ink: Ink, read: string): string {
  const columns = Array.from({ length: box.w }, (_, at) => box.x + at);
  const rows = Array.from(
    { length: Math.round(0.4 * box.h) },
    (_, at) => box.y + Math.round(0.3 * box.h) + at,
  );
  const bar = rows.filter((y) => columns.filter((x) => isInkedAt(ink, x, y)).length > 0.92 * box.w);
  if (bar.length === 0) return read;

  const middle = columns.slice(Math.round(0.2 * box.w), Math.round(0.8 * box.w));
  const hasStem = (edge: number, way: number): boolean =>
    middle.some((x) => [1, 2, 3].every((far) => coverageAt(ink, x, edge + way * far) > 40));
  const [above, below] = [hasStem(bar[0]!, -1), hasStem(bar.at(-1)!, 1)];
  if (read === O ? above : below) return read;
  return below ? U : above ? read : EU;
}

/** The two ticks of ㅑ, above the final. */
const hasTwoTicks = (box: Box, ink: Ink): boolean =>
  [1, 2, 3].every(
    (inset) => strokesDown(ink, right(box) - inset, box.y, box.y + 0.55 * box.h) === 2,
  );

/** The three bars of ㄹ, where ㄴ has one. */
const startsWithRieul = (box: Box, ink: Ink): boolean =>
  [0.26, 0.32].every(
    (share) => strokesDown(ink, box.x + share * box.w, box.y + 0.52 * box.h, bottom(box)) >= 3,
  );
