import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";

import { PROJECT_ROOT } from "./expoCli";

registerDynamicLanguage({ swift, kt: kotlin });

/** The lines at which tree-sitter's grammar fails. It knows nothing of names or types. */
export function syntaxErrorLines(language: "swift" | "kt", source: string): number[] {
  const errorsIn = (node: SgNode): number[] => {
    // The parser repairs some errors by inserting a token of no width.
    const isMissing = node.isLeaf() && node.text() === "";
    return node.kind() === "ERROR" || isMissing
      ? [node.range().start.line + 1]
      : node.children().flatMap(errorsIn);
  };
  return errorsIn(parse(language, source).root());
}

export function checkNativeSyntax(): void {
  const folder = path.join(PROJECT_ROOT, "modules");
  const names = readdirSync(folder, { recursive: true, encoding: "utf8" });
  for (const language of ["swift", "kt"] as const) {
    const sources = names.filter((name) => name.endsWith(`.${language}`));
    assert.ok(sources.length > 0, `There is no .${language} file`);
    for (const name of sources) {
      const lines = syntaxErrorLines(language, readFileSync(path.join(folder, name), "utf8"));
      assert.ok(lines.length === 0, `${name} does not parse at line ${lines.join(", ")}`);
    }
  }
}
