import assert from "node:assert/strict";

import { readEntitlement } from "../../src/db/repositories/entitlement";
import { allScreenshots } from "../../src/db/repositories/screenshots";
import { unrelated } from "../support/scenes";

export function addUnrelated(services, count) {
  const first = services.album.photos.size;
  return Array.from({ length: count }, (_, n) => services.album.add(unrelated(first + n)));
}

/** Oldest first. */
export const statuses = async ({ db }) => (await allScreenshots(db)).map(({ status }) => status);

export const freeUsed = async ({ db }) => (await readEntitlement(db)).freeUsed;

export const times = (count, value) => Array(count).fill(value);

export async function assertFilesMatchScreenshots({ db, files }) {
  const copies = (await allScreenshots(db)).flatMap(({ copy }) => copy ?? []);
  const owned = copies.flatMap((copy) => [copy.path, copy.thumbnailPath]);
  assert.deepEqual([...files.contents.keys()].sort(), owned.sort());
}
