import assert from "node:assert/strict";
import { test } from "node:test";

import { shareExport } from "../../src/archive/export/shareExport";
import { startRun } from "../../src/batch/startRun";
import { deviceWith, documentOf } from "../durability/device";
import { livedInDevice } from "../durability/livedIn";
import { recipe } from "../support/scenes";
import { WORDS } from "./words";

const library = livedInDevice();

async function exported(device, format, documentId) {
  assert.equal(await shareExport(device, { format, documentId, words: WORDS }), true);
  const { fileName, bytes } = device.sharing.shared.pop();
  return { fileName, text: Buffer.from(bytes).toString() };
}

for (const [format, extension] of Object.entries({ markdown: "md", csv: "csv", json: "json" })) {
  test(`${format} of everything holds edits and memos, and nothing deleted`, async () => {
    const { fileName, text } = await exported(await library, format, null);
    assert.match(fileName, new RegExp(`^documents-[\\d-]+\\.${extension}$`));
    for (const words of ["three photographers", "March 10", "밥을 넣고", "tripod", "두부"]) {
      assert.ok(text.includes(words), words);
    }
    assert.match(text, /superseded/i);
    assert.doesNotMatch(text, /by letter|closed doors|bicycle|Never mind/);
  });

  test(`${format} of one document is named after it and holds nothing else`, async () => {
    const device = await library;
    const { document } = await documentOf(device, "contest");
    const { fileName, text } = await exported(device, format, document.id);
    assert.equal(fileName, `사진 공모전 2027.${extension}`);
    assert.match(text, /tripod/);
    assert.doesNotMatch(text, /김치|두부/);
  });
}

test("an empty library gives valid JSON", async () => {
  const { documents, memos } = JSON.parse((await exported(await deviceWith(), "json", null)).text);
  assert.deepEqual([documents, memos], [[], []]);
});

test("identical photos are one screenshot, and each is named among the sources", async () => {
  const device = await deviceWith();
  const first = device.album.add(recipe, { fileName: "first.png" });
  device.album.add(device.album.photos.get(first.id).bytes, { fileName: "again.png" });
  await startRun(device, "latest");
  const [{ sources }] = JSON.parse((await exported(device, "json", null)).text).documents;
  assert.deepEqual(
    sources.map(({ fileName }) => fileName),
    ["first.png", "again.png"],
  );
  assert.equal(sources[0].id, sources[1].id);
});
