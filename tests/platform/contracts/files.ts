import assert from "node:assert/strict";
import { test } from "node:test";

/** `open(t)` gives `{ files }`. */
export function filesContract(open) {
  test("a write replaces the whole file", async (t) => {
    const { files } = await open(t);
    await files.write("images/a.png", Uint8Array.of(1, 2, 3, 4));
    await files.write("images/a.png", Uint8Array.of(9, 8, 7).subarray(1));
    assert.deepEqual(await files.read("images/a.png"), Uint8Array.of(8, 7));
  });

  test("a file the size of a screenshot comes back whole", async (t) => {
    const { files } = await open(t);
    const bytes = Uint8Array.from({ length: 200_000 }, (_, index) => index % 251);
    await files.write("images/a.png", bytes);
    assert.deepEqual(await files.read("images/a.png"), bytes);
  });

  test("a missing file is null, and removing it does nothing", async (t) => {
    const { files } = await open(t);
    await files.remove("images/none.png");
    assert.equal(await files.read("images/none.png"), null);
    assert.equal(await files.displayUri("images/none.png"), null);
  });

  test("removing a file leaves the others", async (t) => {
    const { files } = await open(t);
    for (const path of ["images/a.png", "images/b.png", "images-small/a.png"]) {
      await files.write(path, Uint8Array.of(1));
    }
    assert.match(await files.displayUri("images/a.png"), /^[a-z]+:/);
    await files.remove("images/a.png");
    assert.equal(await files.read("images/a.png"), null);
    for (const path of ["images/b.png", "images-small/a.png"]) {
      assert.deepEqual(await files.read(path), Uint8Array.of(1));
    }
    assert.equal(await files.displayUri("images/a.png"), null);
  });

  test("free space is a number of bytes", async (t) => {
    const { files } = await open(t);
    assert.ok((await files.freeBytes()) > 1e6);
  });
}
