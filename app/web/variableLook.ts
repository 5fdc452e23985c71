import { LOOKS, type Look } from '../src/theme/looks'

/** A copy of a look, with each colour replaced. A colour's name is its path, as a CSS variable. */
function mapColours<T>(part: T, change: (name: string, colour: string) => string, name = '-'): T {
  if (typeof part === 'string' || part === null)
    return change(name, (part as string | null) ?? 'transparent') as T
  if (typeof part !== 'object') return part
  const entries = Object.entries(part).map(([key, inner]) => [
    key,
    mapColours(inner, change, `${name}-${key}`),
  ])
  return Object.assign(Array.isArray(part) ? [] : {}, Object.fromEntries(entries))
}

function variablesOf(look: Look): string {
  let declarations = ''
  mapColours(look, (name, colour) => (declarations += `${name}:${colour};`))
  return declarations
}

/** A screen drawn in this takes its colours from the rules below, so one drawing suits every theme. */
export const VARIABLE_LOOK = mapColours<Look>(LOOKS.light, (name) => `var(${name})`)

export const LOOK_RULES = `
  :root, :root[data-look='light'] { ${variablesOf(LOOKS.light)} background: var(--ground-1) }
  @media (prefers-color-scheme: dark) { :root { ${variablesOf(LOOKS.dark)} } }
  :root[data-look='dark'] { ${variablesOf(LOOKS.dark)} }
  :root[data-look='emerald'] { ${variablesOf(LOOKS.emerald)} }`
