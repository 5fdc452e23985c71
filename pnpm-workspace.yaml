packages:
  - core
  - server
  - app
# Metro and the native build tools expect one flat node_modules.
nodeLinker: hoisted
# Makes `pnpm start` and `pnpm test` install first, so each is a single command.
verifyDepsBeforeRun: install
onlyBuiltDependencies:
  - better-sqlite3
  - esbuild
ignoredBuiltDependencies:
  - unrs-resolver
