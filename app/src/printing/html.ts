import { PAPER } from '../theme/looks'

/** Markup that we wrote. Anything else placed in a template is escaped. */
export class Html {
  constructor(readonly markup: string) {}
}

type Part = Html | string | number | false | null | undefined | Part[]

function render(part: Part): string {
  if (part instanceof Html) return part.markup
  if (Array.isArray(part)) return part.map(render).join('')
  if (part === false || part === null || part === undefined) return ''
  return String(part).replace(/[&<>"']/g, (char) => `&#${char.charCodeAt(0)};`)
}

export const markup = (strings: TemplateStringsArray, ...parts: Part[]): Html =>
  new Html(strings.map((text, index) => text + render(parts[index])).join(''))

/** Users' text among other words or figures, whose order it must not change. */
export const isolated = (text: string): Html => markup`<bdi>${text}</bdi>`

const BASE_STYLE = `
  @page { margin: 12mm }
  * { box-sizing: border-box }
  body { margin: 0; font: 10.5pt/1.4 'IBM Plex Sans', system-ui, sans-serif; color: ${PAPER.text}; overflow-wrap: break-word }
  h1 { margin: 0; font-size: 18pt; line-height: 1.25; color: ${PAPER.accent} }
  h2 { margin: 14pt 0 4pt; font-size: 12pt; color: ${PAPER.accent}; break-after: avoid }
  p { margin: 3pt 0 }
  h1, h2, p, li, th, td { unicode-bidi: plaintext }
  table { width: 100%; margin-top: 8pt; border-collapse: collapse }
  th, td { padding: 3pt 4pt; border-bottom: 0.5pt solid ${PAPER.outline}; text-align: start; vertical-align: top }
  tr, li { break-inside: avoid }
  .figure { text-align: right; font-variant-numeric: tabular-nums }
  .muted { color: ${PAPER.muted} }
  .typed { white-space: pre-wrap }
`

export const printDocument = (title: string, body: Part, style = ''): string =>
  markup`<!doctype html><html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${title}</title><style>${new Html(BASE_STYLE + style)}</style></head><body>${body}</body></html>`
    .markup
