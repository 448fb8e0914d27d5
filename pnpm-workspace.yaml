# `pnpm start` and `pnpm test` install what is missing before they run.
verifyDepsBeforeRun: install
ignoredBuiltDependencies:
  - esbuild
  - tesseract.js
