import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { after, before, describe } from "node:test";

import { build } from "esbuild";
import sharp from "sharp";

import { writeOcrAssets } from "../../tools/web/ocrAssets";
import { serve } from "../../tools/web/serve";
import { albumContract } from "../platform/contracts/album";
import { filesContract } from "../platform/contracts/files";
import { recognizerContract } from "../platform/contracts/recognizer";
import { sharingContract } from "../platform/contracts/sharing";
import { thumbnailerContract } from "../platform/contracts/thumbnailer";
import { launchBrowser } from "./support/launch";

let folder, site, browser;

before(async () => {
  folder = await fs.mkdtemp(path.join(os.tmpdir(), "platform-contracts-"));
  await build({
    entryPoints: [require.resolve("../platform/browserSubjects")],
    outfile: path.join(folder, "subjects.js"),
    bundle: true,
  });
  await writeOcrAssets(folder);
  await fs.writeFile(path.join(folder, "index.html"), `<script src="subjects.js"></script>`);
  site = await serve(folder, 0);
  browser = await launchBrowser();
});

after(async () => {
  await browser?.close();
  site?.close();
  await fs.rm(folder, { recursive: true });
});

const call = (object, [method, args]) => object[method](...args);

/** An object whose methods run in the page. */
const remote = (handle, members = {}) =>
  new Proxy(members, {
    get: (_, name) =>
      name in members || name === "then"
        ? members[name]
        : (...args) => handle.evaluate(call, [name, args]),
  });

async function openPage(t) {
  const page = await browser.newPage();
  t.after(() => page.close());
  await page.goto(site.origin);
  const handles = await (await page.evaluateHandle("subjects")).getProperties();
  const subjects = Object.fromEntries([...handles].map(([name, handle]) => [name, remote(handle)]));
  return { ...subjects, page, sharingHandle: handles.get("sharing") };
}

async function drawLines({ width, height }, lines) {
  const fontfile = require.resolve("@expo-google-fonts/geist/400Regular/Geist_400Regular.ttf");
  const layers = lines.map(async ({ text, x, y, h }) => ({
    input: await sharp({ text: { text, font: `Geist ${h}`, fontfile, rgba: true } })
      .png()
      .toBuffer(),
    left: x,
    top: y,
  }));
  return sharp({ create: { width, height, channels: 3, background: "white" } })
    .composite(await Promise.all(layers))
    .png()
    .toBuffer();
}

describe("browser files", () => filesContract(openPage));
describe("browser thumbnailer", () => thumbnailerContract(openPage));
describe("browser recognizer", () =>
  recognizerContract(async (t) => ({ ...(await openPage(t)), drawLines })));

describe("browser album", () =>
  albumContract(async (t) => {
    const { album, user } = await openPage(t);
    return { album, add: user.add, remove: user.remove };
  }));

describe("browser sharing", () =>
  sharingContract(async (t) => {
    const { page, sharingHandle } = await openPage(t);
    return {
      sharing: {
        create: async (...args) =>
          remote(await sharingHandle.evaluateHandle(call, ["create", args])),
      },
      async receive(share) {
        const [download] = await Promise.all([page.waitForEvent("download"), share()]);
        const bytes = new Uint8Array(await fs.readFile(await download.path()));
        return { name: download.suggestedFilename(), bytes };
      },
      async pick(bytes) {
        const opened = page.waitForEvent("filechooser");
        const picking = sharingHandle.evaluateHandle(call, ["pick", []]);
        const chooser = await opened;
        await (bytes
          ? chooser.setFiles({
              name: "backup.zip",
              mimeType: "application/zip",
              buffer: Buffer.from(bytes),
            })
          : chooser.element().evaluate((input) => input.dispatchEvent(new Event("cancel"))));
        const file = await picking;
        const size = await file.evaluate((picked) => picked?.size);
        return size === undefined ? file.jsonValue() : remote(file, { size });
      },
    };
  }));
