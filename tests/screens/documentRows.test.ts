import assert from "node:assert/strict";
import { test } from "node:test";

import { documentRows, inRowOrder, titleItem } from "../../src/screens/document/documentRows";

const item = (id, section, fields = {}) => ({
  id,
  text: id,
  section,
  stepList: null,
  conflictGroupId: null,
  verdict: null,
  ...fields,
});

const outline = (items) =>
  documentRows(items).map(
    (row) => row.section ?? row.item?.id ?? row.sides?.map(({ id }) => id) ?? "—",
  );

test("an open conflict stands once, under Conditions, whichever sections its sides have", () => {
  const items = [
    item("chat", "key", { conflictGroupId: "g" }),
    item("poster", "conditions", { conflictGroupId: "g" }),
  ];
  assert.deepEqual(outline(items).slice(0, 4), ["key", "—", "conditions", ["chat", "poster"]]);
});

test("stepping follows the rows, so a conflict's sides are neighbours", () => {
  const items = [
    item("chat", "key", { conflictGroupId: "g" }),
    item("intro", "key"),
    item("fee", "conditions"),
    item("poster", "conditions", { conflictGroupId: "g" }),
  ];
  assert.deepEqual(
    inRowOrder(items).map(({ id }) => id),
    ["intro", "fee", "chat", "poster"],
  );
});

test("the sides of a resolved conflict are ordinary rows", () => {
  const items = [
    item("old", "conditions", { conflictGroupId: "g", verdict: "superseded" }),
    item("new", "conditions", { conflictGroupId: "g", verdict: "kept" }),
  ];
  assert.deepEqual(outline(items).slice(2, 5), ["conditions", "old", "new"]);
});

test("a second list of steps is set apart from the first", () => {
  const steps = ["a", "a", "b"].map((stepList, index) => item(`${index}`, "method", { stepList }));
  const rows = documentRows(steps).filter((row) => row.kind === "item");
  assert.deepEqual(
    rows.map((row) => row.startsAnotherList),
    [false, false, true],
  );
});

test("the title stands in for its own line, unless that is the only key point", () => {
  const [title, other] = [item("Soup", "key"), item("Serve it hot.", "key")];
  assert.equal(titleItem([title, other], "Soup"), title);
  assert.equal(titleItem([title], "Soup"), undefined);
  assert.equal(titleItem([title, other], "Renamed"), undefined);
});
