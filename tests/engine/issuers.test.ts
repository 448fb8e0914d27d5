import assert from "node:assert/strict";
import { test } from "node:test";

import { chooseTopic } from "../../src/engine/topics/chooseTopic";
import { profileOf } from "../../src/engine/topics/profile";
import { topicOf } from "../../src/engine/topics/topicOf";
import { readingOf } from "./readings";

const DAY = 86_400_000;

function joins(first, second) {
  const held = readingOf(first);
  const document = { id: "first", ...topicOf([held]) };
  const candidate = { profile: profileOf(held), capturedAt: 0, document };
  const frequencies = { counts: new Map(), total: 1 };
  return (
    chooseTopic(profileOf(readingOf(second)), DAY, [candidate], frequencies).documentId !== null
  );
}

const NOTICES = {
  "two clinics": [
    (name) => ["# 임플란트 상담 예약 안내", `${name}에서 알려 드립니다.`, "신분증을 가져오세요."],
    (name) => [`${name}입니다.`, "임플란트 상담 예약이 금요일로 바뀌었습니다."],
    ["하얀숲치과", "미소샘치과"],
  ],
  "two buildings": [
    (name) => ["# 저수조 청소 단수 안내", "물을 미리 받아 두세요.", `${name} 관리사무소`],
    (name) => ["# 저수조 청소 단수 안내", `${name} 전 세대가 해당합니다.`],
    ["푸른솔마을", "한결아파트"],
  ],
  "two clinics in English": [
    (name) => ["# Wisdom tooth extraction", `Your visit to ${name} is booked.`, "Bring your ID."],
    (name) => [`${name} has moved your wisdom tooth extraction to Friday.`],
    ["Larkfield Dental", "Quayside Dental"],
  ],
};

for (const [name, [notice, update, [one, other]]] of Object.entries(NOTICES)) {
  test(`like notices of ${name} stay apart, and those of one join`, () => {
    assert.equal(joins(notice(one), update(other)), false);
    assert.equal(joins(notice(one), update(one)), true);
  });
}
