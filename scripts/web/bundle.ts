// Metro keeps whole libraries, and gives everyone whatever two lazy parts share. So the web build
// is bundled by esbuild, from the same source and with the same `.web` twins.
import { mkdtempSync, rmSync } from 'node:fs'
import { createRequire } from 'node:module'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { build, type BuildOptions } from 'esbuild'
import { WEB } from './output'
import { narrowCore, withGlyphs, worklets } from './plugins'

const EXTENSIONS = ['.tsx', '.ts', '.jsx', '.js']

const FOR_THE_WEB = {
  bundle: true,
  alias: { 'react-native': 'react-native-web' },
  resolveExtensions: [...EXTENSIONS.map((end) => `.web${end}`), ...EXTENSIONS, '.json'],
  jsx: 'automatic',
  loader: { '.js': 'jsx', '.png': 'file', '.ttf': 'binary' },
  publicPath: '/assets',
  define: {
    __DEV__: 'false',
    global: 'globalThis',
    'process.env.NODE_ENV': '"production"',
    'process.env.EXPO_OS': '"web"',
    'process.env': '{}',
  },
  target: ['es2020', 'safari15'],
  logLevel: 'warning',
} satisfies BuildOptions

/** Gives the addresses of the scripts that modules need, starting with the first one's own. */
export type FilesOf = (...modules: string[]) => string[]

export async function bundleApp(entry: string, glyphs: object): Promise<FilesOf> {
  const { metafile } = await build({
    ...FOR_THE_WEB,
    entryPoints: [entry],
    entryNames: '[name]-[hash]',
    outdir: `${WEB}/assets`,
    format: 'esm',
    splitting: true,
    minify: true,
    metafile: true,
    plugins: [narrowCore, worklets, withGlyphs(glyphs)],
  })
  const { outputs } = metafile
  const withImports = (file: string): string[] => [
    file,
    ...outputs[file]!.imports.flatMap(({ kind, path }) =>
      kind === 'import-statement' ? withImports(path) : [],
    ),
  ]
  const fileOf = (module: string): string =>
    Object.keys(outputs).find((file) => outputs[file]!.entryPoint === module)!
  return (...modules) =>
    [...new Set(modules.map(fileOf).flatMap(withImports))].map((file) => file.slice(WEB.length))
}

/** A script that stands alone. */
export async function bundleScript(entry: string, constants: object = {}): Promise<string> {
  const values = Object.entries(constants).map(([name, value]) => [name, JSON.stringify(value)])
  const { outputFiles } = await build({
    bundle: true,
    target: FOR_THE_WEB.target,
    entryPoints: [entry],
    define: { ...FOR_THE_WEB.define, ...Object.fromEntries(values) },
    minify: true,
    write: false,
  })
  return outputFiles[0]!.text
}

/** Loads a module of the app here, as the web has it. */
export async function importFromApp<Exports>(entry: string): Promise<Exports> {
  const folder = mkdtempSync(join(tmpdir(), 'classround-web-'))
  const outfile = join(folder, 'module.cjs')
  try {
    await build({
      ...FOR_THE_WEB,
      entryPoints: [entry],
      outfile,
      platform: 'node',
      mainFields: ['module', 'main'],
    })
    return createRequire(import.meta.url)(outfile)
  } finally {
    rmSync(folder, { recursive: true })
  }
}
