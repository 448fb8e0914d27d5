import assert from "node:assert/strict";
import { test } from "node:test";

import { startRun } from "../../src/batch/startRun";
import { allScreenshots } from "../../src/db/repositories/screenshots";
import { cleanupCandidates, deleteFromAlbum } from "../../src/library/cleanup";
import { deleteDocument } from "../../src/library/edit/documents";
import { markReviewed, sourceView } from "../../src/library/sourceView";
import { notice, recipe } from "../support/scenes";
import { libraryOf, viewWith } from "../support/testLibrary";

const yes = async () => true;
const offered = async (services) => (await cleanupCandidates(services)).map(({ id }) => id);

async function reviewed() {
  const services = await libraryOf(recipe);
  const [screenshot] = await allScreenshots(services.db);
  await markReviewed(services, screenshot.id, true);
  return { services, ...screenshot };
}

test("acceptance 8: only a reviewed screenshot is deleted, and its source still opens", async () => {
  const services = await libraryOf(recipe, notice);
  const [{ id, assetId }] = await allScreenshots(services.db);
  const original = await services.album.read(assetId);
  assert.deepEqual(await offered(services), []);
  assert.deepEqual(await deleteFromAlbum(services, [id], yes), { deleted: 0, withheld: 1 });

  await markReviewed(services, id, true);
  assert.deepEqual(await offered(services), [id]);
  assert.deepEqual(await deleteFromAlbum(services, [id], yes), { deleted: 1, withheld: 0 });

  assert.deepEqual([...services.album.photos.keys()], ["asset-2"]);
  assert.deepEqual(await offered(services), []);
  const { screenshot, inAlbum } = await sourceView(services, id);
  assert.deepEqual([screenshot.status, inAlbum], ["deletedFromAlbum", false]);
  assert.deepEqual(await services.files.read(screenshot.copy.path), original);
  assert.equal((await viewWith(services, "Rinse")).document.userEdited, false);
});

test("a cancel changes nothing", async () => {
  const { services, id } = await reviewed();
  services.album.agreesToDelete = false;
  const before = services.sql.serialize();
  assert.deepEqual(await deleteFromAlbum(services, [id], yes), { deleted: 0, withheld: 0 });
  assert.deepEqual(services.sql.serialize(), before);
});

for (const [name, spoil] of Object.entries({
  "its copy is missing": ({ services, copy }) => services.files.remove(copy.path),
  "its copy is damaged": ({ services, copy }) => (services.files.contents.get(copy.path)[60] ^= 1),
  "its id now names another photo": ({ services, assetId }) =>
    services.album.add(notice, { id: assetId }),
  "its document is deleted": async ({ services }) =>
    deleteDocument(services, (await viewWith(services, "Rinse")).id),
})) {
  test(`a photo is neither offered nor deleted once ${name}`, async () => {
    const screenshot = await reviewed();
    const { services, id } = screenshot;
    assert.deepEqual(await offered(services), [id]);
    await spoil(screenshot);

    assert.deepEqual(await offered(services), []);
    assert.deepEqual(await deleteFromAlbum(services, [id], yes), { deleted: 0, withheld: 1 });
    assert.equal(services.album.photos.size, 1);
  });
}

test("identical photos are deleted one at a time, and one that returns is linked again", async () => {
  const { services, id, assetId } = await reviewed();
  const bytes = await services.album.read(assetId);
  const status = async () => (await sourceView(services, id)).screenshot.status;
  services.album.add(bytes);
  await startRun(services, "latest");

  await deleteFromAlbum(services, [id], yes);
  assert.deepEqual([services.album.photos.size, await status()], [1, "processed"]);
  await deleteFromAlbum(services, [id], yes);
  assert.deepEqual([services.album.photos.size, await status()], [0, "deletedFromAlbum"]);

  services.album.add(bytes);
  await startRun(services, "latest");
  assert.deepEqual([await offered(services), await status()], [[id], "processed"]);
});
