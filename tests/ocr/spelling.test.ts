import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { createBitmap } from "../../src/platform/ocr/bitmap";
import { refit, settleWord } from "../../src/platform/ocr/lookalikes";
import { spell } from "../../src/platform/ocr/spelling";
import { NO_FINAL } from "../../src/platform/ocr/traineddata";

const step = (chances) => Object.entries(chances).map(([letter, chance]) => ({ letter, chance }));
const BLANK = step({ "": 1 });
const textOf = (steps) =>
  spell(steps)
    .map(({ text }) => text)
    .join("");
const lettersOf = (character) =>
  /[가-힣]/.test(character) ? [...character.normalize("NFD"), NO_FINAL].slice(0, 3) : [character];

test("any text is spelled back from its steps, however long each letter lasts", () => {
  const syllable = fc
    .integer({ min: 0xac00, max: 0xd7a3 })
    .map((code) => String.fromCharCode(code));
  const characters = fc.array(fc.oneof(syllable, fc.constantFrom(..."0011 al.")), {
    maxLength: 12,
  });
  fc.assert(
    fc.property(characters, fc.integer({ min: 1, max: 3 }), (written, length) => {
      const steps = written
        .flatMap(lettersOf)
        .flatMap((letter) => [...Array(length).fill(step({ [letter]: 0.99 })), BLANK]);
      assert.equal(textOf(steps), written.join(""));
    }),
    { seed: 8, numRuns: 200 },
  );
});

test("a letter that no single step favours is read if the steps together do", () => {
  const faint = step({ "": 0.55, 7: 0.45 });
  assert.equal(textOf([BLANK, faint, faint, BLANK]), "7");
});

test("of two syllables about as likely, the one in use is read", () => {
  const [initial, vowel, final] = lettersOf("흙");
  const [, otherVowel] = lettersOf("훍");
  const steps = [
    step({ [initial]: 1 }),
    step({ [otherVowel]: 0.6, [vowel]: 0.4 }),
    step({ [final]: 1 }),
  ];
  assert.equal(textOf(steps), "흙");
});

test("look-alike letters follow their word, and other words stay as read", () => {
  const settled = {
    l: "I",
    "l'll": "I'll",
    "lt's": "It's",
    wiIl: "will",
    Al: "AI",
    Ib: "lb",
    "1O,OOO": "10,000",
    "1o/o5/2026": "10/05/2026",
  };
  for (const [read, word] of Object.entries(settled)) assert.equal(settleWord(read), word);
  for (const word of [
    "All",
    "lamp",
    "Illinois",
    "8oz",
    "H2O",
    "McIntosh",
    "LinkedIn",
    "OpenAI",
    "URLs",
    "1b",
    "Oct",
  ]) {
    assert.equal(settleWord(word), word);
  }
});

test("a stroke down to the baseline is an l, even with a scrap of underline for a dot", () => {
  const readAs = (gapAt, h) => {
    const box = { x: 0, y: 0, w: 5, h };
    const coverage = createBitmap(box.w, h);
    coverage.data.fill(255).fill(0, gapAt * box.w, (gapAt + 3) * box.w);
    const glyph = { ...box, text: "!", chance: 0.8, misfit: 0 };
    return refit(glyph, { ...box, coverage }, { top: 0, height: 30 }).text;
  };
  assert.equal(readAs(30, 36), "l");
  assert.equal(readAs(22, 31), "!");
});
