export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ'
export const CODE_LENGTH = 8

/** Returns a uniform integer from 0 up to, but not including, `below`. */
export type RandomInt = (below: number) => number

export const drawCode = (random: RandomInt): string =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[random(CODE_ALPHABET.length)]).join('')

/** Case, spaces and hyphens do not matter on entry. */
export const tidyCode = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/[\s\u2010-\u2015-]/g, '')
    .toUpperCase()

export const isWellFormedCode = (code: string): boolean =>
  code.length === CODE_LENGTH && Array.from(code).every((symbol) => CODE_ALPHABET.includes(symbol))

export const groupedCode = (code: string): string => `${code.slice(0, 4)}-${code.slice(4)}`
