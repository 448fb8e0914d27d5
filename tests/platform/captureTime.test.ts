import assert from "node:assert/strict";
import { test } from "node:test";

import { captureTime } from "../../src/platform/captureTime";

const FILE_TIME = 1234;
const onOctoberFirst = (hour) => new Date(2026, 9, 1, hour, 0, 53).getTime();

for (const [name, hour] of [
  ["Screenshot_20261001_090053.png", 9],
  ["Screenshot_20261001-090053.png", 9],
  ["Screenshot_20261001_210053_KakaoTalk.jpg", 21],
  ["Screenshot_20261001_090053_Amazon Shopping.jpg", 9],
  ["Screenshot_2026-10-01-09-00-53-123_com.example.app.jpg", 9],
  ["Screenshot 2026-10-01 090053.png", 9],
  ["Screenshot 2026-10-01 at 21.00.53.png", 21],
  ["Screenshot 2026-10-01 at 9.00.53\u202fPM (2).png", 21],
  ["Screen Shot 2026-10-01 at 12.00.53 AM.png", 0],
  ["Screenshot_2026-10-01_at_9.00.53_PM.png", 21],
  ["Simulator Screenshot - iPhone 17 - 2026-10-01 at 09.00.53.png", 9],
  ["스크린샷 2026-10-01 오후 12.00.53.png", 12],
  ["스크린샷 2026-10-01 오후 9.00.53.png".normalize("NFD"), 21],
  ["KakaoTalk_20261001_090053123.jpg", 9],
]) {
  test(`the time is read from ${name}`, () => {
    assert.equal(captureTime(name, FILE_TIME), onOctoberFirst(hour));
  });
}

test("a name without a real time gives way to the file's time", () => {
  for (const name of [
    "IMG_0042.PNG",
    "Screenshot_20260231_090053.png",
    "Screenshot_20261001_250053.png",
    "Screenshot_20261001_096153.png",
    "order-9920261001090053.png",
  ]) {
    assert.equal(captureTime(name, FILE_TIME + 0.4), FILE_TIME, name);
  }
});
