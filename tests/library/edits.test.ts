import assert from "node:assert/strict";
import { test } from "node:test";

import { startRun } from "../../src/batch/startRun";
import { documentView } from "../../src/library/documentView";
import { keepBoth, reopenConflict, resolveConflict } from "../../src/library/edit/conflicts";
import { deleteDocument, renameDocument } from "../../src/library/edit/documents";
import { deleteItem, editItem, moveItem } from "../../src/library/edit/items";
import { mergeDocuments } from "../../src/library/edit/mergeDocuments";
import { splitOffSource } from "../../src/library/edit/splitOffSource";
import { libraryPage } from "../../src/library/libraryPage";
import { contest, recipe } from "../support/scenes";
import { allViews, libraryOf, viewWith } from "../support/testLibrary";

const texts = (view) => view.items.map((item) => item.text).sort();
const itemWith = async (services, words) => (await viewWith(services, words)).item;

async function withConflict(...days) {
  const services = await libraryOf(...days.map(contest));
  const sides = await Promise.all(days.map((day) => itemWith(services, day)));
  const state = async () => {
    const { items } = await documentView(services, sides[0].documentId);
    const [{ conflictCount }] = (await libraryPage(services)).rows;
    const verdicts = items.filter((item) => item.conflictGroupId).map((item) => item.verdict);
    return { open: conflictCount, verdicts };
  };
  return { services, ids: sides.map((item) => item.id), state };
}

test("a rename marks the document edited, and a bad title changes nothing", async () => {
  const services = await libraryOf(recipe);
  const { id, document } = await viewWith(services, "Rinse");
  await assert.rejects(renameDocument(services, id, " \n "), { code: "empty" });
  await assert.rejects(renameDocument(services, id, "a".repeat(81)), { code: "tooLong" });
  await assert.rejects(renameDocument(services, "no such id", "Stew"), { code: "gone" });
  await renameDocument(services, id, ` ${document.title} `);
  assert.deepEqual((await documentView(services, id)).document, document);

  await renameDocument(services, id, "  렌틸\n스튜 ".normalize("NFD"));
  const { title, userEdited } = (await documentView(services, id)).document;
  assert.deepEqual([title, userEdited], ["렌틸 스튜", true]);
});

test("an edited or moved item keeps its original words and its source", async () => {
  const services = await libraryOf(recipe);
  const before = await itemWith(services, "Rinse");
  await assert.rejects(editItem(services, before.id, "  "), { code: "empty" });
  await editItem(services, before.id, "Soak them overnight.");
  await moveItem(services, before.id, "cautions");

  const { item, document } = await viewWith(services, "Soak");
  assert.deepEqual(item, {
    ...before,
    text: "Soak them overnight.",
    section: "cautions",
    userEdited: true,
  });
  assert.equal(document.userEdited, true);
});

test("a conflict can be resolved, reopened, and kept whole", async () => {
  const { services, ids, state } = await withConflict("3/10", "3/15");
  assert.deepEqual(await state(), { open: 1, verdicts: [null, null] });
  await resolveConflict(services, ids[1]);
  assert.deepEqual(await state(), { open: 0, verdicts: ["superseded", "kept"] });
  await reopenConflict(services, ids[0]);
  assert.deepEqual(await state(), { open: 1, verdicts: [null, null] });
  await keepBoth(services, ids[0]);
  assert.deepEqual(await state(), { open: 0, verdicts: ["kept", "kept"] });
});

test("conflicts follow an edit of the value", async () => {
  const { services, ids, state } = await withConflict("3/10", "3/15");
  await editItem(services, ids[1], "Deadline: March 10");
  assert.deepEqual(await state(), { open: 0, verdicts: [] });
  await editItem(services, ids[1], "Deadline: March 11");
  assert.deepEqual(await state(), { open: 1, verdicts: [null, null] });
});

test("deleting the chosen value reopens the question, and undo brings the answer back", async () => {
  const { services, ids, state } = await withConflict("3/10", "3/15", "3/20");
  await resolveConflict(services, ids[2]);
  const undo = await deleteItem(services, ids[2]);
  assert.deepEqual(await state(), { open: 1, verdicts: [null, null] });
  await undo();
  assert.deepEqual(await state(), { open: 0, verdicts: ["superseded", "superseded", "kept"] });
});

test("a deleted item stays away when a later screenshot repeats it", async () => {
  const services = await libraryOf(contest("3/10"));
  await deleteItem(services, (await itemWith(services, "coast")).id);
  services.album.add(contest("3/15"));
  await startRun(services, "latest");
  assert.ok(texts(await viewWith(services, "3/15")).every((text) => !text.includes("coast")));
});

test("a deleted item can be brought back after its document was merged", async () => {
  const services = await libraryOf(contest("3/10"), recipe);
  const [from, into] = [await viewWith(services, "coast"), await viewWith(services, "Rinse")];
  const undo = await deleteItem(services, from.item.id);
  await mergeDocuments(services, from.id, into.id);
  await undo();
  assert.equal((await viewWith(services, "coast")).id, into.id);
});

test("deleting a document touches no photo or copy, and undo brings it back as it was", async () => {
  const services = await libraryOf(recipe);
  const before = await allViews(services);
  const undo = await deleteDocument(services, before[0].document.id);

  assert.deepEqual(await allViews(services), []);
  assert.deepEqual([services.album.photos.size, services.files.contents.size], [1, 2]);
  await assert.rejects(editItem(services, before[0].items[0].id, "Too late"), { code: "gone" });
  await undo();
  assert.deepEqual(await allViews(services), before);
});

test("a merge holds the items and sources of both, and draws later screenshots on either topic", async () => {
  const services = await libraryOf(contest("3/10"), recipe);
  const [from, into] = [await viewWith(services, "3/10"), await viewWith(services, "Rinse")];
  await assert.rejects(mergeDocuments(services, into.id, into.id), { code: "sameDocument" });
  await mergeDocuments(services, from.id, into.id);

  const [merged, ...others] = await allViews(services);
  assert.deepEqual(others, []);
  assert.deepEqual(texts(merged), [...texts(from), ...texts(into)].sort());
  assert.deepEqual(merged.sources, [...from.sources, ...into.sources]);
  assert.deepEqual(
    [merged.document.title, merged.document.userEdited],
    [into.document.title, true],
  );

  services.album.add(contest("3/15"));
  await startRun(services, "latest");
  assert.equal((await viewWith(services, "3/15")).id, into.id);
});

test("splitting off a source takes nothing from the other, and merging back restores the conflict", async () => {
  const services = await libraryOf(contest("3/10"), contest("3/15"));
  const whole = await viewWith(services, "3/10");
  const newId = await splitOffSource(services, whole.id, whole.sources[1].id);

  for (const [id, day] of [
    [whole.id, "3/10"],
    [newId, "3/15"],
  ]) {
    const view = await documentView(services, id);
    assert.deepEqual(texts(view), texts(await viewWith(await libraryOf(contest(day)), day)));
    assert.ok(view.items.every((item) => item.conflictGroupId === null));
    assert.deepEqual([view.sources.length, view.document.userEdited], [1, true]);
  }
  await assert.rejects(splitOffSource(services, newId, whole.sources[1].id), {
    code: "onlySource",
  });

  await mergeDocuments(services, newId, whole.id);
  assert.deepEqual(texts(await documentView(services, whole.id)), texts(whole));
  assert.equal((await libraryPage(services)).rows[0].conflictCount, 1);
});
