import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js'
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js'
import { expect, it } from 'vitest'
import { decodeText, spellingsOf } from './encodings'

const NAMES = {
  'windows-1252': 'Käthe Weißhaar',
  'windows-1250': 'Łucja Żółć',
  'windows-1254': 'Çağla Işık',
  'windows-1257': 'Jānis Bērziņš',
  macintosh: 'Hélène Brun',
  'windows-1251': 'Анна Ли',
  'windows-1253': 'Άννα Παππά',
  'windows-1255': 'נועה כהן',
  'windows-1256': 'نور حداد',
  'windows-874': 'สมชาย ใจดี',
  gbk: '闻书遥',
  big5: '許功蓋',
  shift_jis: '鵜飼 ポール',
  'euc-kr': '김하늘',
}
const WIDE = ['gbk', 'big5', 'shift_jis', 'euc-kr']
const save = (text, encoding) =>
  (WIDE.includes(encoding) ? createMultibyteEncoder : createSinglebyteEncoder)(encoding)(text)

it.each(Object.entries(NAMES))('offers the right spelling of a file in %s', (encoding, name) => {
  const text = `name,id\r\nInes,1\r\n"${name}",2\r\n`
  const bytes = save(text, encoding)
  const right = spellingsOf(bytes).filter(({ samples }) => samples.join() === name)
  expect(right).toHaveLength(1)
  expect(decodeText(bytes, right[0].encoding)).toBe(text)
})

it('shows where two spellings differ, however late in the file', () => {
  const text = `Zoë\nJörg\nRené\nKäthe\n${'Ines Vale\n'.repeat(9000)}Çağla\n`
  const spellings = spellingsOf(save(text, 'windows-1254'))
  expect(spellings.find(({ encoding }) => encoding === 'windows-1254').samples).toContain('Çağla')
  expect(new Set(spellings.map(({ samples }) => samples.join())).size).toBe(spellings.length)
})

it('shows the letters of a long cell', () => {
  const [{ samples }] = spellingsOf(save(`${'word '.repeat(20)}Zoë`, 'windows-1252'))
  expect(samples[0]).toContain('Zoë')
})

it('offers no spelling that leaves letters undecoded', () => {
  const bytes = save('青柳\n灯里\n鵜飼\n奏太\n', 'shift_jis')
  for (const { encoding } of spellingsOf(bytes)) {
    expect(decodeText(bytes, encoding)).not.toMatch(/[\ufffd\x80-\x9f]/)
  }
})

it('has nothing to offer where no choice would change the text', () => {
  expect(spellingsOf(new TextEncoder().encode('name\nInes'))).toEqual([])
  expect(spellingsOf(new TextEncoder().encode('\ufeffname\nZoë\nH\ufffdl'))).toEqual([])
})
