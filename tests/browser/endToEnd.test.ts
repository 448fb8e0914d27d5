import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";

import sharp from "sharp";

import { enclose } from "../../src/engine/geometry";
import { serveApp } from "./support/app";
import { addImages, organize, runEnded } from "./support/journeys";
import { button, item, shown } from "./support/locators";
import { practiceImage } from "./support/screenshots";
import { edgeGap, onScreen, openDocument, openSentence } from "./support/viewer";

const openApp = serveApp();
const truth = JSON.parse(readFileSync(join(__dirname, "../corpus/practice/truth.json"), "utf8"));

const CASES = [
  { image: "20261007_145358.png", title: /Harbor Lights/, sentence: "Grand prize is $1.5k." },
  { image: "20261002_094602.png", title: /저수조 청소/, sentence: "단수 시작 오전 10시" },
];

async function checkSentence(page, { image, title, sentence }) {
  await openDocument(page, title);
  assert.deepEqual(
    await shown(page, "paper").getByRole("heading", { level: 2 }).allTextContents(),
    ["Key points", "Conditions & numbers", "Method", "Cautions", "References"],
  );
  const drawn = await openSentence(page, sentence);
  const labelled = truth
    .find(({ file }) => file.endsWith(image))
    .sentences.find(({ text }) => text === sentence);
  const { width } = await sharp(practiceImage(image)).metadata();
  // Labelled boxes span the font's whole line height, a little more than the ink.
  assert.ok(edgeGap(drawn.highlight, onScreen(enclose(labelled.boxes), width, drawn.image)) < 6);
  await button(page, "Close").click();
  await button(page, "Back").click();
}

test("real screenshots become documents whose sentences lead to their source, also after a reload", async (t) => {
  const { page } = await openApp(t);
  await addImages(
    page,
    CASES.map(({ image }) => practiceImage(image)),
  );
  await organize(page);
  await page.getByText("8 of 10 free left").waitFor();
  for (const each of CASES) await checkSentence(page, each);

  await page.reload();
  for (const each of CASES) await checkSentence(page, each);
});

test("the samples are recognized in Korean and English, and leave four free screenshots", async (t) => {
  const { page } = await openApp(t, { locale: "ko-KR" });
  await Promise.all([runEnded(page), button(page, "예시 스크린샷으로 해 보기").click()]);

  await page.getByText("무료 10장 중 4장 남음").waitFor();
  assert.equal(await shown(page, "document").count(), 3);
  assert.equal(await page.getByRole("img", { name: "서로 다른 값 1건" }).count(), 2);
  await openDocument(page, /된장찌개/);
  await page.getByRole("heading", { name: "방법" }).waitFor();
  await item(page, /^1.*바지락/).waitFor();
});

test("an empty album, a dropped file that is no image and a corrupt image are each explained", async (t) => {
  const { page } = await openApp(t);
  await button(page, "Organize latest 100").click();
  await page.getByText("No screenshots found.").waitFor();

  await page.evaluate(() => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File(["notes"], "notes.txt", { type: "text/plain" }));
    dataTransfer.items.add(
      new File(["not a picture"], "broken.png", { type: "image/png", lastModified: 1 }),
    );
    document.body.dispatchEvent(
      new DragEvent("drop", { dataTransfer, bubbles: true, cancelable: true }),
    );
  });
  await page.getByText("1 screenshot added. 1 file is not an image.").waitFor();
  await button(page, "Organize latest 100").click();
  await page.getByText("1 failed (retry in Settings)").waitFor();
  await page.getByText("10 of 10 free left").waitFor();
});
