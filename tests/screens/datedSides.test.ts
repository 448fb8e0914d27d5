import assert from "node:assert/strict";
import { test } from "node:test";

import { datedSides } from "../../src/screens/document/datedSides";

const SOURCES = [1, 2, 3].map((day) => ({ id: day, capturedAt: day }));
const side = (id, ...days) => ({ id, sightings: days.map((screenshotId) => ({ screenshotId })) });
const outline = (...sides) =>
  datedSides(sides, SOURCES).map(({ item, seenAt, newest }) => [item.id, seenAt, newest]);

test("a side is as new as its last sighting, and a tie has no newest", () => {
  assert.deepEqual(outline(side("a", 1, 3), side("b", 2)), [
    ["b", 2, false],
    ["a", 3, true],
  ]);
  assert.deepEqual(outline(side("a", 2), side("b", 2)), [
    ["a", 2, false],
    ["b", 2, false],
  ]);
});
