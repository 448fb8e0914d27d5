import assert from "node:assert/strict";
import { test } from "node:test";

import { syntaxErrorLines } from "../../tools/phone/checkNativeSyntax";

test("the grammars accept sound code, and notice a stray or a missing token", () => {
  for (const [language, keyword] of [
    ["swift", "func"],
    ["kt", "fun"],
  ]) {
    const inFunction = (line) => `${keyword} greet() {\n  ${line}\n}\n`;
    assert.deepEqual(syntaxErrorLines(language, inFunction("print(1)")), []);
    for (const broken of ["print(1", "print(1))", "print(1 +)"]) {
      assert.notDeepEqual(syntaxErrorLines(language, inFunction(broken)), [], broken);
    }
  }
});
