import { readFileSync } from 'node:fs'
import { resolve } from 'node:path'
import { transformAsync } from '@babel/core'
import type { Plugin } from 'esbuild'

/** Reanimated learns from this transform which values an animation depends on. */
export const worklets: Plugin = {
  name: 'worklets',
  setup: ({ onLoad }) =>
    onLoad({ filter: /app.src.*\.tsx$/, namespace: 'file' }, async ({ path }) => {
      const source = readFileSync(path, 'utf8')
      if (!source.includes('react-native-reanimated')) return
      const result = await transformAsync(source, {
        filename: path,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        envName: 'production',
      })
      return { contents: result!.code!, loader: 'tsx' }
    }),
}

export const withGlyphs = (glyphs: object): Plugin => ({
  name: 'glyphs',
  setup: ({ onLoad }) =>
    onLoad({ filter: /theme.fontFiles\.ts$/ }, () => ({
      contents: `export const GLYPHS = ${JSON.stringify(glyphs)}`,
    })),
})

const found = (file: string, pattern: RegExp): string[] =>
  readFileSync(file, 'utf8').match(pattern) ?? []

/**
 * To esbuild, whoever imports an index needs all that anyone uses from it. This gives each importer
 * of core an index of its own, with only the modules that it names.
 */
export const narrowCore: Plugin = {
  name: 'narrow-core',
  setup({ onResolve, onLoad }) {
    const resolveDir = resolve('core/src')
    const modules = found(`${resolveDir}/index.ts`, /(?<=from ')[^']+/g).map((path) => ({
      path,
      names: found(
        `${resolveDir}/${path}.ts`,
        /(?<=^export (const|class|(async )?function) )\w+/gm,
      ),
    }))
    onResolve({ filter: /^@classround\/core$/ }, ({ importer }) => {
      const imported = found(importer, /(?<=import \{)[^}]+(?=\} from '@classround\/core')/g)
      const wanted = imported.join().split(/\W+/)
      const needed = modules.filter(({ names }) => names.some((name) => wanted.includes(name)))
      return { namespace: 'core', path: needed.map(({ path }) => path).join(), sideEffects: false }
    })
    onLoad({ filter: /./, namespace: 'core' }, ({ path }) => ({
      resolveDir,
      contents: path.replace(/([^,]+),?/g, "export * from '$1'\n"),
    }))
  },
}
