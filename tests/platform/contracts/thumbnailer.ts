import assert from "node:assert/strict";
import { test } from "node:test";

import sharp from "sharp";

import { stored, storedSideways } from "./pictures";

function blackOverWhite(width, height, blackHeight) {
  const svg = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" fill="white"/><rect width="100%" height="${blackHeight}"/></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

async function describe(bytes) {
  const { format, width, height } = await sharp(bytes).metadata();
  const grey = await sharp(bytes).greyscale().raw().toBuffer();
  const darkShare = grey.filter((value) => value < 128).length / grey.length;
  return { format, width, height, darkTop: grey[width - 1] < 128, darkShare: darkShare.toFixed(1) };
}

/** `open(t)` gives `{ thumbnailer, files }`. */
export function thumbnailerContract(open) {
  test("a tall image gives a small JPEG of its top", async (t) => {
    const { thumbnailer, files } = await open(t);
    const path = await stored(files, await blackOverWhite(500, 4000, 550));
    assert.deepEqual(await describe(await thumbnailer.thumbnail(path)), {
      format: "jpeg",
      width: 240,
      height: 528,
      darkTop: true,
      darkShare: "0.5",
    });
  });

  test("the thumbnail of an image stored on its side is upright", async (t) => {
    const { thumbnailer, files } = await open(t);
    const sideways = await storedSideways(await blackOverWhite(480, 960, 192));
    const path = await stored(files, await sideways.jpeg().toBuffer());
    assert.deepEqual(await describe(await thumbnailer.thumbnail(path)), {
      format: "jpeg",
      width: 240,
      height: 480,
      darkTop: true,
      darkShare: "0.2",
    });
  });

  test("a corrupt or missing image has no thumbnail", async (t) => {
    const { thumbnailer, files } = await open(t);
    await assert.rejects(thumbnailer.thumbnail(await stored(files, [1, 2, 3])));
    await assert.rejects(thumbnailer.thumbnail("images/none.png"));
  });
}
