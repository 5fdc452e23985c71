// Writes dist/cli.js and dist/web, skipping whichever has not changed since it was last built.

import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { build } from 'esbuild'
import { dependencies } from '../package.json'
import { digestOf, sourcesIn } from './files'
import { buildWeb } from './web'

const INPUTS_OF_BOTH = ['package.json', 'pnpm-lock.yaml', 'scripts/build.ts', 'core/src']

async function unlessCurrent(
  output: string,
  inputs: string[],
  make: (stamp: string) => Promise<void>,
): Promise<void> {
  const [stampFile, stamp] = [`${output}.stamp`, digestOf(sourcesIn(...INPUTS_OF_BOTH, ...inputs))]
  if (existsSync(output) && existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp)
    return
  console.log(`Building ${output}`)
  for (const path of [stampFile, output]) rmSync(path, { recursive: true, force: true })
  await make(stamp)
  writeFileSync(stampFile, stamp)
}

async function buildServer(): Promise<void> {
  await build({
    entryPoints: ['server/src/cli.ts'],
    outfile: 'dist/cli.js',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // The package's own dependencies are the native modules; everything else is bundled.
    external: [...Object.keys(dependencies), 'pg-native'],
    banner: {
      js: "#!/usr/bin/env node\nimport { createRequire as bundleRequire } from 'node:module'\nconst require = bundleRequire(import.meta.url)",
    },
  })
}

await unlessCurrent('dist/cli.js', ['server/src'], buildServer)
await unlessCurrent(
  'dist/web',
  ['app/src', 'app/web', 'app/assets', 'app/app.json', 'scripts/web'],
  buildWeb,
)
