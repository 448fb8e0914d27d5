# `pnpm start` and `pnpm test` install what is missing before they run.
verifyDepsBeforeRun: install
ignoredBuiltDependencies:
  - "@ast-grep/lang-kotlin"
  - "@ast-grep/lang-swift"
  - esbuild
  - protobufjs
  - tesseract.js
patchedDependencies:
  # By default, SQLite's browser storage erases the database whenever it fails to open it.
  "@op-engineering/op-sqlite": patches/@op-engineering__op-sqlite.patch
