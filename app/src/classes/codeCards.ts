import { groupedCode, nameKey, shownName, type Student } from '@classround/core'
import { isolated, markup, printDocument, type Html } from '../printing/html'
import type { PageOptions } from '../printing/pages'
import { PAPER } from '../theme/looks'
import { qrShape } from '../ui/qrShape'
import type { Joining } from './joining'

export const CARDS_PER_PAGE = 8
const LONG_NAME = 32

// Four rows of a fixed height fit A4 and Letter in every print engine, so no page runs over.
const STYLE = `
  html { -webkit-text-size-adjust: none }
  section { display: flex; flex-wrap: wrap }
  section + section { page-break-before: always }
  .card { display: grid; grid-template: auto minmax(0, 1fr) auto auto / minmax(0, 1fr) 31mm; align-items: center;
    width: 50%; height: 57mm; padding: 3mm 2mm 3mm 4mm; overflow: hidden;
    border: 0.5pt dashed ${PAPER.outline}; font-size: 9pt; line-height: 1.2 }
  .card > p { grid-column: span 2; margin: 0 }
  .line { white-space: nowrap; overflow: hidden; text-overflow: ellipsis }
  .name { max-height: 100%; overflow: hidden; font-size: 13pt; font-weight: 700 }
  .long { font-size: 9pt }
  .code { font: 700 20pt ui-monospace, Menlo, monospace; letter-spacing: 1pt; color: ${PAPER.accent} }
  svg { width: 31mm; height: 31mm }
`

const hasNamesake = (student: Student, roster: Student[]): boolean =>
  roster.some(
    ({ id, displayName }) =>
      id !== student.id && nameKey(displayName) === nameKey(student.displayName),
  )

interface CardOptions extends PageOptions {
  className: string
  roster: Student[]
  joining: Joining
}

/** A namesake's card has their ID too, so that it reaches the right one. */
function card(student: Student, { className, roster, joining }: CardOptions): Html {
  const name = shownName(student)
  const { viewBox, path } = qrShape(joining.linkOf(student))
  return markup`<div class="card">
    <p class="muted line">${className}</p>
    <p class="name ${name.length > LONG_NAME && 'long'}">${name}</p>
    <div>
      ${student.externalId && hasNamesake(student, roster) && markup`<p>ID ${student.externalId}</p>`}
      <p class="code">${groupedCode(student.accessCode)}</p>
      <p class="muted">Keep this card to yourself.</p>
      <p>Scan the square with a camera, or enter the code at this address:</p>
    </div>
    <svg viewBox="${viewBox}" role="img" aria-label="QR code"><path d="${path}"/></svg>
    <p><b>${isolated(joining.address)}</b></p>
  </div>`
}

export function codeCards(students: Student[], options: CardOptions): string {
  const pages = Array.from({ length: Math.ceil(students.length / CARDS_PER_PAGE) }, (_, page) => [
    page > 0 &&
      !options.oneSided &&
      markup`<section class="muted">This side is left blank.</section>`,
    markup`<section>${students
      .slice(page * CARDS_PER_PAGE, (page + 1) * CARDS_PER_PAGE)
      .map((student) => card(student, options))}</section>`,
  ])
  return printDocument(`${options.className} access codes`, pages, STYLE)
}
