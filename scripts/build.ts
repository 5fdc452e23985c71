// Writes dist/cli.js and dist/web, skipping whichever has not changed since it was last built.

import { createHash } from 'node:crypto'
import {
  existsSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs'
import { readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, gzip } from 'node:zlib'
import { build } from 'esbuild'
import { dependencies } from '../package.json'
import { expo } from './expo'

const filesIn = (path: string): string[] =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap((name) => filesIn(join(path, name)))
    : [path]

async function unlessCurrent(
  output: string,
  inputs: string[],
  make: () => Promise<void>,
): Promise<void> {
  const hash = createHash('sha256')
  for (const file of [
    'package.json',
    'pnpm-lock.yaml',
    'scripts/build.ts',
    'core/src',
    ...inputs,
  ].flatMap(filesIn)) {
    if (!/\.test\.tsx?$/.test(file)) hash.update(file).update(readFileSync(file))
  }
  const [stampFile, stamp] = [`${output}.stamp`, hash.digest('hex')]
  if (existsSync(output) && existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp)
    return
  console.log(`Building ${output}`)
  for (const path of [stampFile, output]) rmSync(path, { recursive: true, force: true })
  await make()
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

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file)
  await Promise.all([
    promisify(brotliCompress)(bytes).then((packed) => writeFile(`${file}.br`, packed)),
    promisify(gzip)(bytes, { level: 9 }).then((packed) => writeFile(`${file}.gz`, packed)),
  ])
}

async function buildWeb(): Promise<void> {
  expo('app', 'export', '--platform', 'web', '--output-dir', 'dist')
  renameSync('app/dist', 'dist/web')
  rmSync('dist/web/metadata.json', { force: true })
  await Promise.all(
    filesIn('dist/web')
      .filter((file) => /\.(js|css|html|ttf|ico)$/.test(file))
      .map(precompress),
  )
}

await unlessCurrent('dist/cli.js', ['server/src'], buildServer)
await unlessCurrent(
  'dist/web',
  ['app/src', 'app/assets', 'app/App.tsx', 'app/index.ts', 'app/app.json', 'app/metro.config.js'],
  buildWeb,
)
