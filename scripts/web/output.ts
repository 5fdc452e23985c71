import { hash } from 'node:crypto'
import { mkdirSync, writeFileSync } from 'node:fs'
import { readFile, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, gzip } from 'node:zlib'
import { filesIn } from '../files'

export const WEB = 'dist/web'

/** Writes a file of the web build, and gives its address. */
export function publish(name: string, content: string | Uint8Array): string {
  mkdirSync(dirname(join(WEB, name)), { recursive: true })
  writeFileSync(join(WEB, name), content)
  return `/${name}`
}

/** The same under a name that changes with the content, so that browsers can keep it for good. */
export const publishAsset = (name: string, content: string | Uint8Array): string =>
  publish(`assets/${name.replace('.', `-${hash('sha256', content).slice(0, 8)}.`)}`, content)

export async function precompress(): Promise<void> {
  const texts = filesIn(WEB).filter((file) => /\.(js|html)$/.test(file))
  await Promise.all(
    texts.map(async (file) => {
      const bytes = await readFile(file)
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes))
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }))
    }),
  )
}
