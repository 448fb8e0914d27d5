import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";

import { startRun } from "../../src/batch/startRun";
import { deleteDocument } from "../../src/library/edit/documents";
import { contest, recipe } from "../support/scenes";
import { allViews, libraryOf, viewWith } from "../support/testLibrary";
import { createTestServices } from "../support/testServices";
import { addUnrelated, statuses } from "./support";

function withModel(services, organize) {
  services.organizer = { status: async () => "available", organize };
  return services;
}

const texts = (view) => view.items.map((item) => item.text);

test("the model names a document, and the items stay the recognized words", async () => {
  const services = withModel(await createTestServices(), async (text) => {
    assert.match(text, /Rinse the lentils/);
    return { title: " Weeknight\nstew ", existing: null };
  });
  services.album.add(recipe);
  await startRun(services, "latest");

  const view = await viewWith(services, "Rinse");
  assert.deepEqual([view.document.title, view.document.mode], ["Weeknight stew", "ai"]);
  assert.deepEqual(texts(view), texts(await viewWith(await libraryOf(recipe), "Rinse")));
});

for (const [existing, documents] of [
  [0, 1],
  [null, 2],
]) {
  test(`the model's choice of ${existing} among the titles is followed`, async () => {
    const services = withModel(await libraryOf(contest("3/10")), async (_text, titles) => {
      assert.deepEqual(titles, ["Harbor Light Photo Contest"]);
      return { title: "Another contest", existing };
    });
    services.album.add(contest("3/15"));
    await startRun(services, "latest");

    assert.equal((await allViews(services)).length, documents);
    assert.equal((await viewWith(services, "3/15")).document.mode, "ai");
  });
}

for (const [name, organize] of Object.entries({
  "an error": () => Promise.reject(new Error("model crashed")),
  "an empty title": async () => ({ title: " … ", existing: null }),
  "an overlong title": async () => ({ title: "stew ".repeat(20), existing: null }),
  "an invented number": async () => ({ title: "Stew for 12", existing: null }),
  "a document that was not offered": async () => ({ title: "Stew", existing: 7 }),
})) {
  test(`${name} from the model gives basic mode`, async () => {
    const services = withModel(await createTestServices(), organize);
    services.album.add(recipe);
    await startRun(services, "latest");
    const { document } = await viewWith(services, "Rinse");
    assert.deepEqual([document.title, document.mode], ["Quick Lentil Stew", "basic"]);
  });
}

test("a document deleted while the model thinks is not added to", async () => {
  const services = await libraryOf(contest("3/10"));
  const { id } = await viewWith(services, "3/10");
  withModel(services, async () => {
    await deleteDocument(services, id);
    return { title: "Contest", existing: 0 };
  });
  services.album.add(contest("3/15"));
  await startRun(services, "latest");
  assert.notEqual((await viewWith(services, "3/15")).id, id);
});

test("the model has 20 s, and after two time-outs in a row the run stops asking", async (t) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const asked = [];
  const services = withModel(await createTestServices(), async (_text, _titles, signal) => {
    asked.push(signal);
    return asked.length === 2 ? { title: "Answered", existing: null } : new Promise(() => {});
  });
  addUnrelated(services, 6);

  const run = startRun(services, "latest");
  for (const waitingFor of [0, 2, 3]) {
    while (asked.length <= waitingFor) await setImmediate();
    t.mock.timers.tick(19_999);
    assert.equal(asked[waitingFor].aborted, false);
    t.mock.timers.tick(1);
    assert.equal(asked[waitingFor].aborted, true);
  }
  assert.equal((await run).documentsMade, 6);

  assert.equal(asked.length, 4);
  const byModel = (await allViews(services)).filter(({ document }) => document.mode === "ai");
  assert.deepEqual(
    byModel.map(({ document }) => document.title),
    ["Answered"],
  );
});

test("stopping a run does not wait for the model", async () => {
  const stop = new AbortController();
  const services = withModel(await createTestServices(), () => {
    stop.abort();
    return new Promise(() => {});
  });
  services.album.add(recipe);
  assert.equal((await startRun(services, "latest", { signal: stop.signal })).outcome, "stopped");
  assert.deepEqual(await statuses(services), ["pending"]);
});
