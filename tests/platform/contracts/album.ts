import assert from "node:assert/strict";
import { test } from "node:test";

export const NOON = Date.UTC(2026, 9, 1, 12);
export const bytesOf = (text) => new TextEncoder().encode(text);

export async function listAll(album, size, betweenPages = () => {}) {
  const assets = [];
  let cursor = null;
  do {
    const page = await album.page(cursor, size);
    assert.ok(page.assets.length <= size);
    assets.push(...page.assets);
    cursor = page.next;
    await betweenPages(assets);
  } while (cursor !== null);
  return assets;
}

/**
 * `open(t)` gives `{ album, add({ fileName, capturedAt, bytes }), remove(ids, agrees) }`.
 * `remove` answers whichever prompt appears, and also returns how many did.
 */
export function albumContract(open) {
  async function openWith(t, seconds) {
    const subject = await open(t);
    for (const [index, second] of seconds.entries()) {
      const fileName = `shot-${index}.png`;
      await subject.add({ fileName, capturedAt: NOON + second * 1000, bytes: bytesOf(fileName) });
    }
    return { ...subject, assets: await listAll(subject.album, 100) };
  }

  test("an empty album is one empty page", async (t) => {
    const { album } = await open(t);
    assert.deepEqual(await album.page(null, 10), { assets: [], next: null });
  });

  test("pages run newest first, and equal times skip and repeat nothing", async (t) => {
    const seconds = [3, 5, 5, 1, 5, 5, 9, 5];
    const { album } = await openWith(t, seconds);
    for (const size of [1, 2, 3, 8, 20]) {
      const assets = await listAll(album, size);
      assert.deepEqual(
        assets.map(({ capturedAt }) => (capturedAt - NOON) / 1000),
        [9, 5, 5, 5, 5, 5, 3, 1],
      );
      assert.equal(new Set(assets.map(({ fileName }) => fileName)).size, seconds.length);
    }
  });

  test("paging goes on after the last photo of a page is deleted", async (t) => {
    const { album, remove, assets } = await openWith(t, [1, 2, 3, 4, 5, 6]);
    assert.deepEqual(await listAll(album, 2, (seen) => remove([seen.at(-1).id], true)), assets);
  });

  test("a screenshot taken while paging repeats nothing", async (t) => {
    const { album, add, assets } = await openWith(t, [1, 2, 3, 4, 5]);
    const takeOne = ({ length }) =>
      add({ fileName: "new.png", capturedAt: NOON + length * 60_000, bytes: bytesOf("new") });
    assert.deepEqual(await listAll(album, 2, takeOne), assets);
  });

  test("reading gives the photo's own bytes", async (t) => {
    const { album, assets } = await openWith(t, [1, 2]);
    for (const { id, fileName } of assets)
      assert.deepEqual(await album.read(id), bytesOf(fileName));
  });

  test("deleting asks once and removes only the chosen photos", async (t) => {
    const { album, remove, assets } = await openWith(t, [1, 2, 3]);
    const [first, second, kept] = assets.map(({ id }) => id);
    assert.deepEqual(await remove([first, second], true), { gone: [first, second], prompts: 1 });
    assert.deepEqual([await album.has(first), await album.has(kept)], [false, true]);
    assert.deepEqual(await listAll(album, 10), [assets[2]]);
    await assert.rejects(album.read(first));
  });

  test("a cancelled deletion changes nothing", async (t) => {
    const { album, remove, assets } = await openWith(t, [1, 2]);
    assert.deepEqual(await remove([assets[0].id], false), { gone: [], prompts: 1 });
    assert.deepEqual(await listAll(album, 10), assets);
  });

  test("a photo that was never there is not reported as deleted", async (t) => {
    const { remove, assets } = await openWith(t, [1]);
    assert.deepEqual(await remove([], true), { gone: [], prompts: 0 });
    assert.deepEqual(await remove(["404"], true), { gone: [], prompts: 0 });
    assert.deepEqual((await remove(["404", assets[0].id], true)).gone, [assets[0].id]);
  });
}
