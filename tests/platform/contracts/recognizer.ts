import assert from "node:assert/strict";
import { test } from "node:test";

import { stored, storedSideways } from "./pictures";

const lineAt = (y, number) => ({ text: `Meeting room ${number}`, x: 60, y, w: 300, h: 36 });

function assertRead(blocks, lines) {
  const inOrder = [...blocks].sort((a, b) => a.y - b.y);
  assert.deepEqual(
    inOrder.map(({ text }) => text),
    lines.map(({ text }) => text),
  );
  for (const [index, block] of inOrder.entries()) {
    const { x, y, h } = lines[index];
    assert.ok(
      Math.abs(block.x - x) < h / 2 && Math.abs(block.y - y) < h / 2,
      `place of ${block.text}`,
    );
    assert.ok(block.h > h / 2 && block.confidence >= 0.5 && block.confidence <= 1);
    assert.equal(block.words.map(({ text }) => text).join(" "), block.text);
    for (const word of block.words) {
      assert.ok(
        word.x >= block.x && word.x + word.w <= block.x + block.w + 1,
        `left and right of ${word.text}`,
      );
      assert.ok(
        word.y >= block.y && word.y + word.h <= block.y + block.h + 1,
        `top and bottom of ${word.text}`,
      );
    }
  }
}

/** `open(t)` gives `{ recognizer, files, drawLines(size, lines) }`. */
export function recognizerContract(open) {
  const screen = { width: 720, height: 1280 };
  const twoLines = [lineAt(200, 12), lineAt(900, 45)];

  test("lines and words come in pixels from the top left, also after a release", async (t) => {
    const { recognizer, files, drawLines } = await open(t);
    const path = await stored(files, await drawLines(screen, twoLines));
    assertRead(await recognizer.recognize(path), twoLines);
    await recognizer.release();
    assertRead(await recognizer.recognize(path), twoLines);
  });

  test("an image stored on its side is read upright", async (t) => {
    const { recognizer, files, drawLines } = await open(t);
    const sideways = await storedSideways(await drawLines(screen, twoLines));
    const path = await stored(files, await sideways.png().toBuffer());
    assertRead(await recognizer.recognize(path), twoLines);
  });

  test("a very tall image loses and doubles no line", async (t) => {
    const { recognizer, files, drawLines } = await open(t);
    const lines = Array.from({ length: 56 }, (_, index) => lineAt(40 + index * 70, 200 + index));
    const path = await stored(files, await drawLines({ width: 720, height: 4000 }, lines));
    assertRead(await recognizer.recognize(path), lines);
  });

  test("a blank image has no blocks, and a corrupt or missing one is an error", async (t) => {
    const { recognizer, files, drawLines } = await open(t);
    assert.deepEqual(
      await recognizer.recognize(await stored(files, await drawLines(screen, []))),
      [],
    );
    await assert.rejects(recognizer.recognize(await stored(files, [1, 2, 3])));
    await assert.rejects(recognizer.recognize("images/none.png"));
  });
}
