import assert from "node:assert/strict";
import { test } from "node:test";

import { combineItems } from "../../src/engine/merge/combineItems";
import { splitItems } from "../../src/engine/merge/splitItems";
import { append, changed, documentOf, newId, shownTexts } from "./readings";

const WHOLE = "Bring a warm coat because the hall has no heating in winter.";
const WRAPPED = "Bring a warm|coat because the hall|has no heating in winter.";
const HEAD = "Bring a warm|coat because the hall…";
const TAIL = "…coat because the hall|has no heating in winter.";

const sourcesOf = (item) => item.sightings.map((sighting) => sighting.screenshotId);
const split = (items, screenshotId) =>
  splitItems(items, screenshotId, { documentId: "other", newId });

test("overlapping scrolls read as one text, downward and upward", () => {
  const [upper, lower] = [
    ["tent", "stove", "rope"],
    ["stove", "rope", "lamp"],
  ];
  assert.deepEqual(shownTexts(documentOf(upper, lower)), ["tent", "stove", "rope", "lamp"]);
  assert.deepEqual(shownTexts(documentOf(lower, upper)), ["tent", "stove", "rope", "lamp"]);
});

test("a scroll goes on from its own page, not from a later source or a fixed header", () => {
  const items = documentOf(
    ["Packing", "tent", "stove"],
    ["from a friend"],
    ["Packing", "stove", "lamp"],
  );
  assert.deepEqual(shownTexts(items), ["Packing", "tent", "stove", "lamp", "from a friend"]);
});

test("a repeated capture adds only sightings, and leaves other items the same objects", () => {
  const items = documentOf(["tent", "stove"], ["lamp"]);
  const again = append(items, "s3", ["Tent", "stove."]);
  assert.deepEqual(again.map(sourcesOf), [["s1", "s3"], ["s1", "s3"], ["s2"]]);
  assert.equal(again[2], items[2]);
});

test("a misread letter makes no twin", () => {
  assert.deepEqual(shownTexts(documentOf([WHOLE], [WHOLE.replace("warm", "warrn")])), [WHOLE]);
  assert.equal(
    documentOf(["고춧가루 약간", "식초 조금"], ["고춧가루 약간", "식조 조금"]).length,
    2,
  );
});

test("sentences that differ in a number, a negation or a word both stay", () => {
  const pairs = [
    ["Bake the loaf for 25 minutes in all", "Bake the loaf for 35 minutes in all"],
    ["Use 1.5 cups of the flour", "Use 15 cups of the flour"],
    ["The deposit for the room is $50", "The deposit for the room is £50"],
    ["Visitors may now park in the yard", "Visitors may not park in the yard"],
    ["The talk takes place upstairs in Hall A", "The talk takes place upstairs in Hall B"],
    ["수업은 매주 월요일 오전에 진행합니다", "수업은 매주 월요일 오후에 진행합니다"],
    ["다진 배추 조금", "다진 부추 조금"],
    ["The ticket costs $10…", "The ticket costs $100"],
    ["…smoking allowed indoors", "No smoking allowed indoors"],
  ];
  for (const [first, second] of pairs) assert.equal(documentOf([first], [second]).length, 2, first);
});

test("an amount under two headings of one screenshot is two items", () => {
  assert.equal(
    documentOf([
      { text: "Sugar 40 g", heading: "Dough" },
      { text: "Sugar 40 g", heading: "Glaze" },
    ]).length,
    2,
  );
});

test("a cut sentence gives way to its whole form, which a tap then opens", () => {
  for (const piece of [HEAD, TAIL]) {
    const [first] = documentOf([piece]);
    const [completed, ...rest] = append([first], "s2", [WRAPPED]);
    assert.deepEqual(
      [completed.id, completed.text, sourcesOf(completed), rest],
      [first.id, WHOLE, ["s2", "s1"], []],
    );
    assert.deepEqual(shownTexts(documentOf([WRAPPED], [piece])), [WHOLE]);
  }
});

test("two cut parts join where they overlap, and otherwise both stay", () => {
  assert.deepEqual(shownTexts(documentOf([HEAD], [TAIL])), [WHOLE]);
  assert.deepEqual(shownTexts(documentOf([TAIL], [HEAD])), [WHOLE]);
  const apart = [[HEAD], ["…has no heating in winter."]];
  assert.equal(documentOf(...apart).length, 2);
  assert.deepEqual(documentOf(...apart, [WHOLE]).map(sourcesOf), [["s3", "s1", "s2"]]);
});

test("words that two sentences merely share are neither joined nor absorbed", () => {
  assert.equal(
    documentOf(
      ["let's try Little Heron Dumplings…"],
      ["…Little Heron Dumplings closes early on holidays"],
    ).length,
    2,
  );
  assert.equal(
    documentOf(["bay leaf", "black peppercorns"], ["1. Crush the|black peppercorns and stir."])
      .length,
    3,
  );
  const deletedTitle = documentOf(["# …Little Heron"]).map((item) => ({ ...item, deletedAt: 1 }));
  assert.equal(
    shownTexts(
      append(deletedTitle, "s2", ["Little Heron has|the best soup", "We loved Little Heron"]),
    ).length,
    2,
  );
});

test("the lower lines of a step, read without its number, belong to the step", () => {
  const [upper, lower] = [
    ["1. Whisk the egg. Fold in the oats.", "2. Bake it."],
    ["…the egg.", "Fold in the oats.", "2. Bake it."],
  ];
  assert.deepEqual(shownTexts(documentOf(upper, lower)), upper);
  assert.deepEqual(shownTexts(documentOf(lower, upper)), upper);
});

test("a step list continues across scrolls, with or without overlap, in either direction", () => {
  const steps = ["1. Wash", "2. Chop", "3. Fry", "4. Serve"];
  assert.deepEqual(shownTexts(documentOf(steps.slice(0, 3), steps.slice(2))), steps);
  assert.deepEqual(shownTexts(documentOf(steps.slice(2), steps.slice(0, 2))), steps);
  assert.deepEqual(
    shownTexts(documentOf(steps.slice(0, 1), steps.slice(3), steps.slice(1, 3))),
    steps,
  );
});

test("two step lists never interleave", () => {
  const items = documentOf(
    ["1. Melt", "2. Mix"],
    ["2. Mix", "3. Bake", "1. Sift", "2. Stir"],
    ["3. Drizzle"],
  );
  assert.deepEqual(shownTexts(items), [
    "1. Melt",
    "2. Mix",
    "3. Bake",
    "1. Sift",
    "2. Stir",
    "3. Drizzle",
  ]);
});

test("a deleted item does not come back, whole or cut", () => {
  for (const [first, second] of [
    [WHOLE, WHOLE],
    [WHOLE, HEAD],
    [HEAD, WHOLE],
    [HEAD, TAIL],
  ]) {
    const deleted = documentOf([first]).map((item) => ({ ...item, deletedAt: 1 }));
    assert.deepEqual(shownTexts(append(deleted, "s2", [second])), []);
  }
});

test("an edited item keeps its text and section, and the rest of a cut one is not lost", () => {
  const edit = { text: "Coat!", section: "cautions", userEdited: true };
  const [item, ...rest] = append(changed(documentOf([WHOLE]), WHOLE, edit), "s2", [WHOLE]);
  assert.deepEqual(
    [item.text, item.section, sourcesOf(item), rest],
    ["Coat!", "cautions", ["s1", "s2"], []],
  );
  const cut = documentOf([HEAD]).map((piece) => ({ ...piece, ...edit }));
  assert.deepEqual(shownTexts(append(cut, "s2", [WHOLE])), [WHOLE, "Coat!"]);
});

test("merging two documents shows shared text once and loses no edit", () => {
  const edit = (items, text, to) => changed(items, text, { text: to, userEdited: true });
  const target = edit(documentOf(["tent", "stove", "rope"]), "rope", "long rope");
  const incoming = edit(
    edit(append([], "s9", ["tent", "stove", "rope", "lamp"]), "stove", "gas stove"),
    "rope",
    "thin rope",
  );
  const items = combineItems(
    target,
    incoming.map((item) => ({ ...item, documentId: "other" })),
    "doc",
  );
  assert.deepEqual(shownTexts(items), ["tent", "gas stove", "long rope", "thin rope", "lamp"]);
  assert.deepEqual(sourcesOf(items[0]), ["s1", "s9"]);
  assert.ok(items.every((item) => item.documentId === "doc"));
});

test("merging neither hides a live item nor revives a deleted one", () => {
  const deleted = changed(documentOf(["tent"]), "tent", { deletedAt: 1 });
  const items = combineItems(deleted, append([], "s9", ["tent"]), "doc");
  assert.deepEqual(
    items.map((item) => [item.deletedAt, sourcesOf(item)]),
    [
      [1, ["s1"]],
      [null, ["s9"]],
    ],
  );
});

test("splitting a source off takes nothing from the others", () => {
  const { remaining, moved } = split(documentOf(["tent", "stove"], ["stove", "lamp"]), "s1");
  assert.deepEqual(
    [shownTexts(remaining), shownTexts(moved)],
    [
      ["stove", "lamp"],
      ["tent", "stove"],
    ],
  );
  assert.ok(
    moved.every(
      (item) => item.documentId === "other" && !remaining.some(({ id }) => id === item.id),
    ),
  );
});

test("after a split, each side's text comes from its own screenshots", () => {
  const { remaining, moved } = split(documentOf([HEAD], [TAIL]), "s2");
  assert.deepEqual(
    [shownTexts(remaining), shownTexts(moved)],
    [["Bring a warm coat because the hall"], ["coat because the hall has no heating in winter."]],
  );
  assert.deepEqual(shownTexts(split(documentOf([HEAD], [WHOLE], [TAIL]), "s2").remaining), [WHOLE]);
});

test("a split leaves an edit with the remaining document and a deletion on both sides", () => {
  const items = changed(
    changed(documentOf(["tent", "stove"], ["tent", "stove"]), "tent", {
      text: "big tent",
      userEdited: true,
    }),
    "stove",
    { deletedAt: 1 },
  );
  const { remaining, moved } = split(items, "s2");
  assert.deepEqual([shownTexts(remaining), shownTexts(moved)], [["big tent"], ["tent"]]);
});

test("lines that differ only in a sign are both kept", () => {
  for (const lines of [
    ["Blood group A+", "Blood group A-"],
    ["The course is taught in C++", "The course is taught in C#"],
    ["Go home if the reading is > 38", "Go home if the reading is < 38"],
  ]) {
    assert.deepEqual(shownTexts(documentOf(lines)), lines);
    assert.deepEqual(shownTexts(documentOf([lines[0]], [lines[1]])), lines);
  }
});
