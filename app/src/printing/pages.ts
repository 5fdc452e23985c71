import { sum } from '@classround/core'
import { PAPER } from '../theme/looks'
import { markup, printDocument, type Html } from './html'
import { wrapLines } from './lines'

// The print engines of phones have no margin boxes and cannot start on a right-hand page, so
// pages are filled here. Nothing is clipped or given a height: text that outgrows its estimate
// runs on to another page. All lengths are in points.

/** What fits inside the margins of both A4 and Letter in WebKit, which prints 1/15 larger. */
const PAGE = { width: 488, height: 660 }
const BOLD_WIDENING = 1.16
/** A longer text may continue on the next page. */
const UNBROKEN_LINES = 15

interface TextStyle {
  size: number
  line: number
  above?: number
  below?: number
  left?: number
  right?: number
  bold?: boolean
  colour?: string
}

const STYLES = {
  name: { size: 16, line: 21, bold: true, colour: PAPER.accent },
  section: { size: 14, line: 19, above: 22, bold: true },
  caption: { size: 9, line: 12, above: 2, below: 6, colour: PAPER.muted },
  heading: { size: 12, line: 16, above: 12, bold: true, colour: PAPER.accent },
  body: { size: 10, line: 13.5, above: 3 },
  note: { size: 9, line: 12, above: 3, colour: PAPER.muted },
  item: { size: 10, line: 13.5, above: 4.5, left: 12 },
  label: { size: 10, line: 13.5, above: 6, right: 60, bold: true },
  detail: { size: 9, line: 12, right: 60, colour: PAPER.muted },
} satisfies Record<string, TextStyle>
type StyleName = keyof typeof STYLES

const BAR = { above: 2, height: 4 }

const STYLE = `
  ${Object.entries<TextStyle>(STYLES)
    .map(
      ([
        name,
        { size, line, above = 0, below = 0, left = 0, right = 0, bold, colour = PAPER.text },
      ]) =>
        `.${name} { margin: 0; padding: ${above}pt 0 ${below}pt; padding-inline: ${left}pt ${right}pt; font-size: ${size}pt; line-height: ${line}pt; font-weight: ${bold ? 700 : 400}; color: ${colour} }`,
    )
    .join('\n')}
  html { -webkit-text-size-adjust: none }
  section { white-space: pre-line }
  section + section { page-break-before: always }
  section p { position: relative }
  .value { position: absolute; inset-inline-end: 0; white-space: nowrap }
  .bullet { position: absolute; inset-inline-start: 0 }
  .track { margin-top: ${BAR.above}pt; height: ${BAR.height}pt; border-bottom: 0.5pt solid ${PAPER.outline} }
  .track div { border-top: ${BAR.height}pt solid ${PAPER.accent} }
`

/** Something that stays on one page, and the most height that it is expected to take. */
export interface Block {
  html: Html
  height: number
}

export const together = (...blocks: Block[]): Block => ({
  html: markup`${blocks.map(({ html }) => html)}`,
  height: sum(blocks.map(({ height }) => height)),
})

/** Text whose first letter is of Hebrew, Arabic or another script written from the right. */
const RIGHT_TO_LEFT =
  /^\P{L}*(?=\p{L})[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufeff\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u

/** Text in a style. `aside` stands in the style's margin, beside the first line. */
export function paragraph(name: StyleName, text: string, aside?: Html): Block[] {
  const { size, line, above = 0, below = 0, left = 0, right = 0, bold }: TextStyle = STYLES[name]
  const ems = (PAGE.width - left - right) / (size * (bold ? BOLD_WIDENING : 1))
  const lines = text ? wrapLines(text.replace(/\n\s*\n/g, '\n\n'), ems) : []
  const tag = { name: 'h1', section: 'h2', heading: 'h2' }[name as string] ?? 'p'
  // Not `auto`, which would go by the aside's letters, and anew on each page of a long text.
  const direction = RIGHT_TO_LEFT.test(text) && markup` dir="rtl"`
  return Array.from({ length: Math.ceil(lines.length / UNBROKEN_LINES) }, (_, index) => {
    const part = lines.slice(index * UNBROKEN_LINES, (index + 1) * UNBROKEN_LINES)
    return {
      html: markup`<${tag} class="${name}"${direction}>${index === 0 && aside}${part.join('')}</${tag}>`,
      height: above + part.length * line + below,
    }
  })
}

export const listItem = (text: string): Block[] =>
  paragraph('item', text, markup`<span class="bullet">•</span>`)

/** A label and its figure, over a bar filled to `share` if there is one, and any detail. */
export function figureRow(
  label: string,
  value: string,
  share: number | null,
  detail = '',
): Block[] {
  const bar = (filled: number): Block => ({
    html: markup`<div class="track"><div style="width: ${(100 * filled).toFixed(1)}%"></div></div>`,
    height: BAR.above + BAR.height,
  })
  const [start, ...rest] = paragraph('detail', detail)
  return [
    together(
      ...paragraph('label', label, markup`<span class="value">${value}</span>`),
      ...(share === null ? [] : [bar(share)]),
      ...(start ? [start] : []),
    ),
    ...rest,
  ]
}

/** Blocks under a heading that never ends a page. With no blocks there is no heading. */
export const titled = (title: string, [first, ...rest]: Block[]): Block[] =>
  first ? [together(...paragraph('heading', title), first), ...rest] : []

/** The pages that one person is handed. Each has their name, the caption and its number. */
export interface Handout {
  name: string
  caption: string
  blocks: Block[]
}

export interface PageOptions {
  /** Leaves out the blank backs that keep two people off one leaf when both sides are printed. */
  oneSided?: boolean
}

function pagesOf({ name, caption, blocks }: Handout, wholeLeaves: boolean): Html[] {
  const header = (place: string): Block =>
    together(...paragraph('name', name), ...paragraph('caption', `${caption} · ${place}`))
  const place = (page: number, of: number): string => `page\u00a0${page}\u00a0of\u00a0${of}`
  const room = PAGE.height - header(place(999, 999)).height

  const filled: Block[] = []
  for (const block of blocks) {
    const last = filled.at(-1)
    if (last && last.height + block.height <= room)
      filled[filled.length - 1] = together(last, block)
    else filled.push(block)
  }
  const pages = filled.map((body, index) => together(header(place(index + 1, filled.length)), body))
  if (wholeLeaves && pages.length % 2 === 1) pages.push(header('this side is left blank'))
  return pages.map(({ html }) => markup`<section>${html}</section>`)
}

export const printHandouts = (
  title: string,
  handouts: Handout[],
  { oneSided = false }: PageOptions = {},
): string =>
  printDocument(
    title,
    handouts.map((handout, index) => pagesOf(handout, !oneSided && index < handouts.length - 1)),
    STYLE,
  )
