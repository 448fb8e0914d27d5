import assert from "node:assert/strict";
import { test } from "node:test";

/**
 * `open(t)` gives `{ sharing, receive(share), pick(bytes) }`. `receive` runs `share` and returns
 * the file that left the app. `pick` calls `sharing.pick()` and chooses `bytes`, or nothing.
 */
export function sharingContract(open) {
  test("the shared file has its name and every chunk in order", async (t) => {
    const { sharing, receive } = await open(t);
    const file = await sharing.create("[공지] 공모전 100% #1.md", "text/markdown");
    for (const chunk of [[1, 2], [], [3]]) await file.append(Uint8Array.from(chunk));
    const { name, bytes } = await receive(async () => assert.equal(await file.share(), true));
    assert.deepEqual(
      { name, bytes },
      { name: "[공지] 공모전 100% #1.md", bytes: Uint8Array.of(1, 2, 3) },
    );
    await file.discard();
  });

  test("a picked file can be read at any offset, up to its end", async (t) => {
    const { pick } = await open(t);
    const file = await pick(Uint8Array.of(0, 1, 2, 3, 4, 5));
    assert.equal(file.size, 6);
    assert.deepEqual(await file.read(4, 10), Uint8Array.of(4, 5));
    assert.deepEqual(await file.read(1, 2), Uint8Array.of(1, 2));
    assert.deepEqual(await file.read(6, 1), Uint8Array.of());
    await file.close();
    await file.close();
  });

  test("picking nothing gives null", async (t) => {
    const { pick } = await open(t);
    assert.equal(await pick(null), null);
  });
}
