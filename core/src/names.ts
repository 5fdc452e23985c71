export interface Named {
  displayName: string
  /** 1 for the first student in a class with this name, 2 for the second, and so on. */
  namesake: number
}

const collator = new Intl.Collator('en', { numeric: true })

export const compareText = (a: string, b: string): number => collator.compare(a, b)

export const byName = (a: Named, b: Named): number =>
  compareText(a.displayName, b.displayName) || a.namesake - b.namesake

/** The name that every screen, card and sheet shows, so that namesakes can be told apart. */
export const shownName = ({ displayName, namesake }: Named): string =>
  namesake > 1 ? `${displayName} (${namesake})` : displayName

const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u2800]/gu

export const isVisible = (name: string): boolean => /[^\s\p{M}]/u.test(name.replace(INVISIBLE, ''))

/** The same for names that look the same, whatever their case, spacing and invisible characters. */
export const nameKey = (displayName: string): string =>
  displayName.replace(INVISIBLE, '').normalize().toLowerCase().replace(/\s+/g, ' ').trim()

export function nextNamesake(displayName: string, classmates: Named[]): number {
  const key = nameKey(displayName)
  const taken = classmates.filter((other) => nameKey(other.displayName) === key)
  return Math.max(0, ...taken.map((other) => other.namesake)) + 1
}
