import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import {
  bringIntoView,
  focusOn,
  keepInBounds,
  toggleZoom,
  zoomAt,
} from "../../src/screens/viewer/camera";

const SEEDED = { seed: 20270106, numRuns: 500 };
const SLACK = 1e-6;

const between = (min, max) => fc.integer({ min, max });
const scenes = fc
  .record({
    image: fc.record({ width: between(600, 2800), height: between(600, 15_000) }),
    stage: fc.record({ width: between(280, 1000), height: between(200, 900) }),
  })
  .chain((frame) =>
    fc.record({
      frame: fc.constant(frame),
      box: fc
        .record({ w: between(20, frame.image.width), h: between(16, 400) })
        .chain(({ w, h }) =>
          fc
            .record({ x: between(0, frame.image.width - w), y: between(0, frame.image.height - h) })
            .map((corner) => ({ ...corner, w, h })),
        ),
      zoom: fc.double({ min: 0.01, max: 100, noNaN: true }),
      point: fc.tuple(between(0, frame.stage.width), between(0, frame.stage.height)),
    }),
  );

function assertShows({ scale, x, y }, box, { stage }) {
  assert.ok(box.x * scale + x >= -SLACK && (box.x + box.w) * scale + x <= stage.width + SLACK);
  assert.ok(box.y * scale + y >= -SLACK && (box.y + box.h) * scale + y <= stage.height + SLACK);
}

test("a sentence opens whole, wherever it stands in the image", () => {
  fc.assert(
    fc.property(scenes, ({ frame, box }) => assertShows(focusOn([box], frame), box, frame)),
    SEEDED,
  );
});

test("from any view, the next sentence is brought in whole", () => {
  fc.assert(
    fc.property(scenes, ({ frame, box, zoom, point }) => {
      const wandered = zoomAt(focusOn([], frame), zoom, ...point, frame);
      assertShows(bringIntoView(wandered, [box], frame), box, frame);
    }),
    SEEDED,
  );
});

test("no zoom leaves the image's bounds", () => {
  fc.assert(
    fc.property(scenes, ({ frame, box, zoom, point }) => {
      const camera = zoomAt(focusOn([box], frame), zoom, ...point, frame);
      assert.deepEqual(keepInBounds(camera, frame), camera);
      const coversAnAxis =
        frame.image.width * camera.scale >= Math.min(frame.stage.width, 440) - SLACK ||
        frame.image.height * camera.scale >= frame.stage.height - SLACK;
      assert.ok(coversAnAxis);
    }),
    SEEDED,
  );
});

test("a double tap zooms in on the tapped point, and a second one returns", () => {
  const frame = { image: { width: 1000, height: 4000 }, stage: { width: 400, height: 600 } };
  const start = { scale: 0.4, x: 0, y: -400 };
  const closer = toggleZoom(start, 100, 300, frame);
  assert.deepEqual(closer, { scale: 1, x: -150, y: -1450 });
  assert.deepEqual(toggleZoom(closer, 100, 300, frame), start);
});

test("small print opens enlarged, and a sentence already in view moves nothing", () => {
  const frame = { image: { width: 2000, height: 4000 }, stage: { width: 400, height: 600 } };
  const line = { x: 800, y: 2000, w: 300, h: 20 };
  const camera = focusOn([line], frame);
  assert.ok(line.h * camera.scale >= 11);
  assert.deepEqual(bringIntoView(camera, [{ ...line, y: 2100 }], frame), camera);
});
