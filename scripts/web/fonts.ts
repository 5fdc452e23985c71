import { readFileSync } from 'node:fs'
import subsetFont from 'subset-font'
import { FACES, ICON_FACE, WEIGHTS } from '../../app/src/theme/measures'
import { sourcesIn } from '../files'
import { importFromApp } from './bundle'
import { publishAsset } from './output'

/** A browser fetches one of these only when a page has a letter from it. */
const ALPHABETS = {
  latin: 'U+20-7E, U+A0-FF, U+2010-2026, U+20AC, U+2190-2193, U+2212',
  accented: 'U+100-24F, U+300-36F, U+1E00-1EFF',
  greek: 'U+370-3FF',
  cyrillic: 'U+400-52F',
}

const SMALLEST = {
  targetFormat: 'woff2' as const,
  noHinting: true,
  keepFeatures: ['kern', 'mark', 'ccmp'],
}

const lettersIn = (ranges: string): string =>
  ranges.replace(/U\+(\w+)-?(\w*)(?:, )?/g, (_, from: string, to: string) => {
    const [first, last] = [parseInt(from, 16), parseInt(to || from, 16)]
    return String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, at) => first + at))
  })

type Glyphs = Record<string, number>

/** An icon is in use if its name stands in quotation marks anywhere in the app. */
function glyphsInUse(all: Glyphs): Glyphs {
  const quoted = new Set(
    sourcesIn('app/src').flatMap(
      (file) => readFileSync(file, 'utf8').match(/(?<=['"])[a-z-]+(?=['"])/g) ?? [],
    ),
  )
  return Object.fromEntries(Object.entries(all).filter(([name]) => quoted.has(name)))
}

export interface WebFonts {
  css: string
  /** The files that every visit needs. */
  usual: string[]
  glyphs: Glyphs
}

export async function buildFonts(): Promise<WebFonts> {
  const { FONT_FILES, GLYPHS } = await importFromApp<{
    FONT_FILES: Record<string, Uint8Array>
    GLYPHS: Glyphs
  }>('app/src/theme/fontFiles.ts')
  const cut = async (family: string, part: string, letters: string): Promise<string> =>
    publishAsset(
      `${family}-${part}.woff2`,
      await subsetFont(Buffer.from(FONT_FILES[family]!), letters, SMALLEST),
    )

  const glyphs = glyphsInUse(GLYPHS)
  const icons = await cut(ICON_FACE, 'used', String.fromCodePoint(...Object.values(glyphs)))
  const usual = [icons]
  let css = `@font-face{font-family:${ICON_FACE};font-display:block;src:url(${icons})}`
  for (const weight of Object.keys(FACES) as (keyof typeof FACES)[]) {
    for (const [alphabet, ranges] of Object.entries(ALPHABETS)) {
      const file = await cut(FACES[weight], alphabet, lettersIn(ranges))
      if (alphabet === 'latin') usual.push(file)
      css += `@font-face{font-family:${FACES[weight]};font-weight:${WEIGHTS[weight]};font-display:swap;unicode-range:${ranges};src:url(${file})}`
    }
  }
  return { css, usual, glyphs }
}
