import assert from "node:assert/strict";
import { test } from "node:test";

import { finishOnboarding } from "../../src/batch/scanAlbum";
import { startRun } from "../../src/batch/startRun";
import { readAppState } from "../../src/db/repositories/appState";
import { DAY } from "../support/clock";
import { contest, notice, recipe } from "../support/scenes";
import { libraryOf, viewWith } from "../support/testLibrary";
import { createTestServices, relaunch } from "../support/testServices";
import { addUnrelated, statuses, times } from "./support";

async function onboarded() {
  const services = await createTestServices({ unlocked: true });
  await finishOnboarding(services);
  return services;
}

test("acceptance 7: a new screenshot joins its document at the next launch", async () => {
  const services = await libraryOf(contest("3/10"));
  await finishOnboarding(services);
  const { id } = await viewWith(services, "3/10");
  const { capturedAt } = services.album.add(contest("3/15"));

  const reopened = await relaunch(services);
  assert.equal((await startRun(reopened, "new")).documentsAddedTo, 1);

  assert.equal((await viewWith(reopened, "3/15")).id, id);
  assert.equal((await readAppState(reopened.db)).lastScanAt, capturedAt);
});

test("screenshots from before onboarding wait for the button, and a launch reads one page", async () => {
  const services = await createTestServices();
  addUnrelated(services, 600);
  await finishOnboarding(services);

  assert.equal((await startRun(services, "new")).outcome, "nothingNew");
  assert.deepEqual(await statuses(services), []);
  assert.equal(services.album.pagesRead, 1);
});

test("a launch takes every new screenshot, over several pages", async () => {
  const services = await onboarded();
  addUnrelated(services, 120);
  await startRun(services, "new");
  assert.deepEqual(await statuses(services), times(120, "processed"));

  services.album.pagesRead = 0;
  await startRun(services, "new");
  assert.equal(services.album.pagesRead, 1);
});

test("a screenshot with the same time as the last one scanned is not skipped", async () => {
  const services = await onboarded();
  const { capturedAt } = services.album.add(recipe);
  await startRun(services, "new");
  services.album.add(notice, { capturedAt });
  assert.equal((await startRun(services, "new")).documentsMade, 1);
});

test("a screenshot that reaches the album after a scan is not skipped", async () => {
  const services = await onboarded();
  const capturedAt = services.clock.now() + 1000;
  services.clock.advance(5000);
  await startRun(services, "new");
  services.album.add(recipe, { capturedAt });
  assert.equal((await startRun(services, "new")).documentsMade, 1);
});

test("a photo dated in the future does not hide those taken after it was seen", async () => {
  const services = await onboarded();
  services.album.add(recipe, { capturedAt: services.clock.now() + 365 * DAY });
  await startRun(services, "new");
  services.album.add(notice);
  assert.equal((await startRun(services, "new")).documentsMade, 1);
});
