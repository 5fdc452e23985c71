export const charCount = (text: string): number => Array.from(text).length

export const clipText = (text: string, max: number): string =>
  Array.from(text).slice(0, max).join('')

export const plural = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`

/** Lower case without accents, for matching what people type against what is stored. */
export const foldText = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
