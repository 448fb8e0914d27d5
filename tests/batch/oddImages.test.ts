// Real files, through the real thumbnailer and recognizer.

import assert from "node:assert/strict";
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { extname, join } from "node:path";
import { after, before, test } from "node:test";

import sharp from "sharp";

import { MAX_IMAGE_BYTES } from "../../src/batch/inspectImage";
import { startRun } from "../../src/batch/startRun";
import { allScreenshots } from "../../src/db/repositories/screenshots";
import { createNodeThumbnailer } from "../../src/platform/node/thumbnailer";
import { organizeFolder } from "../../tools/organize/organizeFolder";
import { createTestServices } from "../support/testServices";

const FONT = require.resolve("@expo-google-fonts/geist/400Regular/Geist_400Regular.ttf");
const root = mkdtempSync(join(tmpdir(), "odd-images-"));
const TEXT_LEFT = 60;

/** A screen with one sentence, whose top is at `top`. */
async function screen(sentence, { height = 1600, top = 600, background = "white" } = {}) {
  const text = { text: sentence, font: "Geist 40", fontfile: FONT, rgba: true };
  const png = await sharp({ create: { width: 1080, height, channels: 4, background } })
    .composite([{ input: { text }, left: TEXT_LEFT, top }])
    .png()
    .toBuffer();
  return sharp(png);
}

const plain = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: "white" } }).png();

const firstHalf = (bytes) => bytes.subarray(0, bytes.length / 2);

const READABLE = {
  "wrong-extension.png": async (text) => (await screen(text)).jpeg(),
  "rotated.jpg": async (text) =>
    (await screen(text)).rotate(270).withMetadata({ orientation: 6 }).jpeg(),
  "rotated-png.png": async (text) =>
    (await screen(text)).rotate(270).withMetadata({ orientation: 6 }).png(),
  "picture.webp": async (text) => (await screen(text)).webp(),
  "transparent.png": (text) => screen(text, { background: "#0000" }),
  "tall.png": (text) => screen(text, { height: 15_000, top: 14_000 }),
};
const SENTENCES = {
  "wrong-extension.png": "The bakery opens early on market days.",
  "rotated.jpg": "Bring warm gloves for the mountain walk.",
  "rotated-png.png": "Violin lessons continue through summer.",
  "picture.webp": "Our library lends tools without charge.",
  "transparent.png": "Water those tomato plants every morning.",
  "tall.png": "This ferry leaves from the northern pier.",
};

let result;
let items;

before(async () => {
  const files = {
    "empty.png": "",
    "text.png": "This is not an image.",
    "truncated.png": firstHalf(await (await screen("Cut short")).png().toBuffer()),
    "truncated.jpg": firstHalf(await (await screen("Cut short")).jpeg().toBuffer()),
    "one-pixel.png": await plain(1, 1).toBuffer(),
    "too-many-pixels.png": await plain(8000, 8000).toBuffer(),
    "too-many-bytes.png": Buffer.concat([await plain(2, 2).toBuffer()], MAX_IMAGE_BYTES + 1),
  };
  for (const [name, draw] of Object.entries(READABLE)) {
    files[name] = await (await draw(SENTENCES[name])).toBuffer();
  }
  const [folder, out] = [join(root, "album"), join(root, "export.json")];
  mkdirSync(folder);
  for (const [name, bytes] of Object.entries(files)) writeFileSync(join(folder, name), bytes);

  result = await organizeFolder({ folder, out, blocks: false });
  const { documents } = JSON.parse(readFileSync(out, "utf8"));
  items = documents.flatMap((document) => document.items);
});
after(() => rmSync(root, { recursive: true }));

test("broken and oversized images fail with their cause, and the run goes on", () => {
  assert.deepEqual(Object.fromEntries(result.failures.map((s) => [s.fileName, s.failure])), {
    "empty.png": "notAnImage",
    "text.png": "notAnImage",
    "truncated.png": "notAnImage",
    "truncated.jpg": "notAnImage",
    "too-many-pixels.png": "tooLarge",
    "too-many-bytes.png": "tooLarge",
  });
  assert.equal(result.outcome, "finished");
});

test("a rotated image of any format is stored with its upright size and true extension", async () => {
  const services = await createTestServices();
  services.thumbnailer = createNodeThumbnailer(services.files);
  services.recognizer.recognize = async () => [];
  for (const format of ["jpeg", "png", "webp"]) {
    services.album.add(await plain(900, 300).withMetadata({ orientation: 6 })[format]().toBuffer());
  }
  services.album.add(await plain(900, 300).toBuffer());
  await startRun(services, "latest");

  const copies = (await allScreenshots(services.db)).map(({ copy }) => copy);
  assert.deepEqual(
    copies.map(({ path, width, height }) => `${extname(path)} ${width}×${height}`),
    [".jpg 300×900", ".png 300×900", ".webp 300×900", ".png 900×300"],
  );
});

test("a single pixel has no text", () => {
  assert.equal(result.noText, 1);
});

for (const [name, sentence] of Object.entries(SENTENCES)) {
  test(`${name} is read, with its box where the upright words are`, () => {
    const [item] = items.filter(({ source }) => source.fileName === name);
    assert.equal(item?.text, sentence);
    const [{ x, y }] = item.source.boxes;
    const top = name === "tall.png" ? 14_000 : 600;
    assert.ok(Math.abs(x - TEXT_LEFT) < 12 && Math.abs(y - top) < 12, `at ${x}, ${y}`);
  });
}
