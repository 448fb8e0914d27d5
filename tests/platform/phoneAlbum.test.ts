import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";
import sharp from "sharp";

import { bytesOf, listAll, NOON } from "./contracts/album";
import { ANDROID, fakePhone, IOS, OLD_ANDROID } from "./fakes/phone";

const idsOf = (assets) => assets.map(({ id }) => id);
const agree = async () => true;

for (const device of [IOS, ANDROID]) {
  test(`${device.name}: each answer to the permission prompt gives its access`, async (t) => {
    const { album, media } = await fakePhone(t, device);
    for (const [answer, access] of Object.entries({
      all: "full",
      limited: "limited",
      denied: "denied",
    })) {
      Object.assign(media, { permission: "undetermined", permissionAnswer: answer });
      assert.equal(await album.access(), "undetermined");
      assert.equal(await album.requestAccess(), access);
      assert.equal(await album.access(), access);
    }
  });

  test(`${device.name}: limited access shows the selection, and can be widened`, async (t) => {
    const { album, media, addPhoto } = await fakePhone(t, device);
    const hidden = addPhoto({ takenAt: NOON + 1, selected: false });
    const selected = addPhoto({ takenAt: NOON });
    media.permission = "limited";
    assert.deepEqual(idsOf(await listAll(album, 5)), [selected]);
    assert.deepEqual(await album.remove([hidden], agree), []);
    await album.selectMore();
    assert.deepEqual(idsOf(await listAll(album, 5)), [hidden, selected]);
  });

  test(`${device.name}: revoked access is an error, never an empty album or a deleted photo`, async (t) => {
    const { album, media, addPhoto } = await fakePhone(t, device);
    const id = addPhoto({ takenAt: NOON, bytes: bytesOf("a") });
    media.permission = "denied";
    await assert.rejects(album.page(null, 5));
    await assert.rejects(album.has(id));
    await assert.rejects(album.read(id));
    await assert.rejects(album.remove([id], agree));
  });

  test(`${device.name}: any album pages in order, whatever is deleted meanwhile`, async (t) => {
    const photo = fc.record({
      second: fc.nat(6),
      dated: fc.boolean(),
      folder: fc.constantFrom("DCIM/Screenshots", "Pictures/Screenshots", "DCIM/Camera"),
    });
    const property = fc.asyncProperty(
      fc.array(photo, { maxLength: 30, size: "max" }),
      fc.integer({ min: 1, max: 7 }),
      fc.array(fc.nat()),
      async (photos, size, deletions) => {
        const { album, media, addPhoto } = await fakePhone(t, device);
        for (const { second, dated, folder } of photos) {
          const time = NOON + second * 1000;
          const times = dated ? { takenAt: time, modifiedAt: NOON * 2 } : { modifiedAt: time };
          addPhoto({ ...times, folder, isScreenshot: folder !== "DCIM/Camera" });
        }
        const byId = new Map(media.photos.map((added) => [added.id, added]));
        const pending = [...deletions];
        const assets = await listAll(album, size, () => {
          if (pending.length > 0) media.photos.splice(pending.pop() % media.photos.length, 1);
        });

        const times = assets.map(({ capturedAt }) => capturedAt);
        assert.deepEqual(
          times,
          [...times].sort((a, b) => b - a),
        );
        assert.deepEqual(
          times,
          assets.map(({ id }) => byId.get(id).takenAt ?? byId.get(id).modifiedAt),
        );
        const listed = new Set(idsOf(assets));
        assert.equal(listed.size, assets.length);
        for (const { id, isScreenshot } of media.photos) assert.equal(listed.has(id), isScreenshot);
      },
    );
    await fc.assert(property, { seed: 5, numRuns: 150 });
  });

  test(`${device.name}: the first page reads about one page of a large album`, async (t) => {
    const { album, media, addPhoto } = await fakePhone(t, device);
    for (let index = 0; index < 3000; index++) {
      addPhoto({ takenAt: NOON + index, folder: `DCIM/Screenshots/app-${index % 12}` });
    }
    assert.equal((await album.page(null, 100)).assets.length, 100);
    assert.ok(media.assetsRead < 150, `read ${media.assetsRead}`);
  });

  test(`${device.name}: a HEIF original is read as PNG, leaving no temporary file`, async (t) => {
    const { album, addPhoto, temporaryFiles, images } = await fakePhone(t, device);
    const create = { width: 32, height: 64, channels: 3, background: "white" };
    const bytes = await sharp({ create }).heif({ compression: "av1" }).toBuffer();
    const { format, width, height } = await sharp(await album.read(addPhoto({ bytes }))).metadata();
    assert.deepEqual({ format, width, height }, { format: "png", width: 32, height: 64 });
    assert.deepEqual([temporaryFiles(), images.unreleased.size], [[], 0]);
  });
}

test("Android: every screenshot folder and its subfolders count, and no other", async (t) => {
  const { album, addPhoto, media } = await fakePhone(t, ANDROID);
  const folders = [
    "DCIM/Screenshots",
    "Pictures/screenshots/Chat",
    "Pictures/스크린샷",
    "DCIM/截屏",
  ];
  const ids = folders.map((folder, index) => addPhoto({ folder, takenAt: NOON - index }));
  addPhoto({ folder: "DCIM/Camera", takenAt: NOON });
  addPhoto({ folder: "Download", fileName: "Screenshot_1.png", takenAt: NOON });
  assert.deepEqual(idsOf(await listAll(album, 3)), ids);

  media.queries = 0;
  await album.page(null, 10);
  assert.equal(media.queries, 2 * folders.length, "other folders are looked at only once");
});

test("Android: a deletion that stops halfway reports what went, or else its error", async (t) => {
  const { album, addPhoto } = await fakePhone(t, OLD_ANDROID);
  const ids = [addPhoto({}), addPhoto({ locked: true }), addPhoto({})];
  assert.deepEqual(await album.remove(ids, agree), [ids[0]]);
  await assert.rejects(album.remove(ids, agree), { code: "ERR_UNABLE_TO_DELETE" });
});

test("iOS: a deletion that fails is an error, and no cancel", async (t) => {
  const { album, addPhoto } = await fakePhone(t, IOS);
  await assert.rejects(album.remove([addPhoto({ locked: true })], agree), {
    code: "ERR_REMOVE_ASSETS",
  });
});

test("iOS: an iCloud-only photo fails offline and can be read later", async (t) => {
  const { album, addPhoto, media } = await fakePhone(t, IOS);
  const id = addPhoto({ bytes: bytesOf("far away"), inCloudOnly: true });
  media.online = false;
  assert.equal(await album.has(id), true);
  await assert.rejects(album.read(id));
  media.online = true;
  assert.deepEqual(await album.read(id), bytesOf("far away"));
});

test("Android shows the photo itself, and iOS opens Photos", async (t) => {
  const [android, ios] = [await fakePhone(t, ANDROID), await fakePhone(t, IOS)];
  for (const { album, addPhoto } of [android, ios]) await album.reveal(addPhoto({}));
  assert.deepEqual(android.calls.at(-1), [
    "startActivity",
    "android.intent.action.VIEW",
    { data: "content://media/external/images/media/1", type: "image/*", flags: 1 },
  ]);
  assert.deepEqual(ios.calls.at(-1), ["openURL", "photos-redirect://"]);
});
