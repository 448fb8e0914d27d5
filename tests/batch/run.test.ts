import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";

import fc from "fast-check";

import { clearQueue, startRun } from "../../src/batch/startRun";
import { allScreenshots } from "../../src/db/repositories/screenshots";
import { deleteDocument, renameDocument } from "../../src/library/edit/documents";
import { editItem } from "../../src/library/edit/items";
import { layOut } from "../support/layOut";
import { contest, notice, recipe } from "../support/scenes";
import { scriptedImage } from "../support/scriptedImage";
import { allViews, libraryOf, viewWith } from "../support/testLibrary";
import { createTestServices } from "../support/testServices";
import { addUnrelated, assertFilesMatchScreenshots, freeUsed, statuses, times } from "./support";

test("a run reports its progress and what became of each screenshot", async () => {
  const services = await libraryOf(contest("3/10"));
  for (const screen of [contest("3/15"), recipe, [], new Uint8Array(9)]) services.album.add(screen);
  const progress = [];

  const result = await startRun(services, "latest", {
    onProgress: ({ done, total }) => progress.push(`${done}/${total}`),
  });

  assert.deepEqual(progress, ["0/4", "1/4", "2/4", "3/4", "4/4"]);
  assert.deepEqual(result, {
    outcome: "finished",
    documentsMade: 1,
    documentsAddedTo: 1,
    noText: 1,
    failed: 1,
    alreadyKnown: 0,
    waiting: 0,
  });
  assert.deepEqual(await statuses(services), [...times(3, "processed"), "noText", "failed"]);
  await assertFilesMatchScreenshots(services);
});

test("acceptance 10: without a model the mode is basic and the words are the recognized ones", async () => {
  const { document, items } = await viewWith(await libraryOf(notice), "도서관");
  assert.equal(document.mode, "basic");
  const texts = items.map((item) => item.text).filter((text) => text !== document.title);
  assert.deepEqual(texts.sort(), notice.slice(1).sort());
});

test("an empty album, a finished one and one without access each say so", async () => {
  const services = await createTestServices();
  assert.equal((await startRun(services, "latest")).outcome, "albumEmpty");
  services.album.add(recipe);
  services.album.permission = "denied";
  assert.equal((await startRun(services, "latest")).outcome, "noAccess");
  assert.deepEqual(await statuses(services), []);
  services.album.permission = "limited";
  assert.equal((await startRun(services, "latest")).outcome, "finished");
  assert.equal((await startRun(services, "latest")).outcome, "nothingNew");
});

test("each press takes the newest 100 that are left", async () => {
  const services = await createTestServices({ unlocked: true });
  const names = addUnrelated(services, 130).map((asset) => asset.fileName);
  const organized = async () => (await allScreenshots(services.db)).map((s) => s.fileName);

  await startRun(services, "latest");
  assert.deepEqual(await organized(), names.slice(30));
  await startRun(services, "latest");
  assert.deepEqual(await organized(), names);
  assert.deepEqual(await statuses(services), times(130, "processed"));
});

test("screenshots are filed oldest first, however their recognition overlaps", async () => {
  const delays = fc.array(fc.nat(8), { minLength: 2, maxLength: 14 });
  await fc.assert(
    fc.asyncProperty(delays, fc.integer({ min: 1, max: 4 }), async (waits, concurrency) => {
      const services = await createTestServices({ unlocked: true });
      const names = addUnrelated(services, waits.length).map((asset) => asset.fileName);
      const { recognize } = services.recognizer;
      let [started, inFlight, most] = [0, 0, 0];
      services.recognizer = {
        ...services.recognizer,
        concurrency,
        async recognize(path) {
          most = Math.max(most, (inFlight += 1));
          for (let left = waits[started++]; left >= 0; left--) await setImmediate();
          inFlight -= 1;
          return recognize(path);
        },
      };

      await startRun(services, "latest", { onProgress: () => services.clock.advance(1) });

      const newestFirst = (await allViews(services)).map((view) => view.sources[0].fileName);
      assert.deepEqual(newestFirst.reverse(), names);
      assert.equal(most, Math.min(concurrency, waits.length));
    }),
    { seed: 2, numRuns: 15 },
  );
});

test("two runs started together organize each screenshot once", async () => {
  const services = await createTestServices();
  addUnrelated(services, 4);
  const results = await Promise.all([startRun(services, "latest"), startRun(services, "latest")]);
  assert.deepEqual(
    results.map(({ outcome }) => outcome),
    ["finished", "nothingNew"],
  );
  assert.equal(await freeUsed(services), 4);
});

test("a stopped run keeps what it filed, frees the recognizer, and the next goes on", async () => {
  const services = await createTestServices();
  addUnrelated(services, 8);
  let released = 0;
  services.recognizer.release = async () => void (released += 1);
  const stop = new AbortController();

  const { outcome, waiting } = await startRun(services, "latest", {
    signal: stop.signal,
    onProgress: ({ done }) => done === 3 && stop.abort(),
  });

  assert.deepEqual([outcome, waiting, released], ["stopped", 5, 1]);
  assert.deepEqual(await statuses(services), [...times(3, "processed"), ...times(5, "pending")]);
  await assertFilesMatchScreenshots(services);
  assert.equal((await startRun(services, "latest")).documentsMade, 5);
  assert.equal(await freeUsed(services), 8);
});

test("once the queue is cleared, a launch spends nothing and the button takes the rest", async () => {
  const services = await createTestServices();
  addUnrelated(services, 5);
  const stop = new AbortController();
  await startRun(services, "latest", {
    signal: stop.signal,
    onProgress: ({ done }) => done === 2 && stop.abort(),
  });
  await clearQueue(services);

  assert.equal((await startRun(services, "new")).outcome, "nothingNew");
  assert.equal(await freeUsed(services), 2);
  assert.equal((await startRun(services, "latest")).documentsMade, 3);
});

test("a document begun in mid-scroll takes the title that a later screenshot shows", async () => {
  const services = await libraryOf(recipe.slice(2), recipe.slice(0, 4));
  const titles = (await allViews(services)).map(({ document }) => document.title);
  assert.deepEqual(titles, ["Quick Lentil Stew"]);
});

test("an edit made during a run survives the next screenshot on its topic", async () => {
  const services = await libraryOf(contest("3/10"));
  const { id, item } = await viewWith(services, "coast");
  const { recognize } = services.recognizer;
  services.recognizer.recognize = async (path) => {
    await editItem(services, item.id, "Locals only.");
    await renameDocument(services, id, "My contest");
    return recognize(path);
  };
  services.album.add(contest("3/15"));
  await startRun(services, "latest");

  const { document, items } = await viewWith(services, "3/15");
  assert.deepEqual([document.id, document.title, document.userEdited], [id, "My contest", true]);
  assert.deepEqual(
    items.filter(({ originalText }) => originalText.includes("coast")).map(({ text }) => text),
    ["Locals only."],
  );
});

test("a deleted document is neither added to nor organized again", async () => {
  const services = await libraryOf(contest("3/10"));
  const { id } = await viewWith(services, "3/10");
  await deleteDocument(services, id);
  services.album.add(contest("3/15"));
  await startRun(services, "latest");

  const [view, ...others] = await allViews(services);
  assert.deepEqual(others, []);
  assert.notEqual(view.document.id, id);
  assert.ok(view.items.every(({ text }) => !text.includes("3/10")));
});

test("identical photos are organized and charged once, and not read again", async () => {
  const services = await createTestServices();
  const bytes = scriptedImage(layOut(recipe));
  services.album.add(bytes);
  services.album.add(bytes);
  assert.equal((await startRun(services, "latest")).alreadyKnown, 1);
  services.album.add(bytes);
  assert.equal((await startRun(services, "latest")).alreadyKnown, 1);

  assert.equal((await startRun(services, "latest")).outcome, "nothingNew");
  assert.deepEqual(await statuses(services), ["processed"]);
  assert.equal(await freeUsed(services), 1);
  await assertFilesMatchScreenshots(services);
});

test("picking a photo again mends its damaged copy", async () => {
  const services = await libraryOf(recipe);
  const [{ copy, assetId }] = await allScreenshots(services.db);
  const bytes = await services.album.read(assetId);
  services.files.contents.set(copy.path, new Uint8Array(3));
  services.album.add(bytes);

  await startRun(services, "latest");
  assert.deepEqual(await services.files.read(copy.path), bytes);
});

test("a photo that takes over another's id is organized as the new photo that it is", async () => {
  const services = await libraryOf(recipe);
  services.album.add(notice, { id: "asset-1" });
  assert.equal((await startRun(services, "latest")).documentsMade, 1);
  const assetIds = (await allScreenshots(services.db)).map(({ assetId }) => assetId);
  assert.deepEqual(assetIds, [null, "asset-1"]);
});
