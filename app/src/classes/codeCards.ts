import { groupedCode, nameKey, shownName, type Student } from '@classround/core'
import { PAPER } from '../theme/looks'
import { isolated, markup, printDocument } from '../printing/html'

// Inline blocks never split across pages, in any print engine and on any paper.
const STYLE = `
  body { font-size: 0 }
  .card { display: inline-block; width: 50%; min-height: 48mm; padding: 5mm; vertical-align: top;
    border: 0.5pt dashed ${PAPER.outline}; font-size: 9.5pt; break-inside: avoid }
  .name { font-size: 13pt; font-weight: 700 }
  .code { margin: 5pt 0; font: 700 22pt ui-monospace, Menlo, monospace; letter-spacing: 1pt; color: ${PAPER.accent} }
`

const hasNamesake = (student: Student, roster: Student[]): boolean =>
  roster.some(
    ({ id, displayName }) =>
      id !== student.id && nameKey(displayName) === nameKey(student.displayName),
  )

/** A namesake's card has their ID too, so that it reaches the right one. */
export const codeCards = (
  className: string,
  students: Student[],
  roster: Student[],
  joinAddress: string,
): string =>
  printDocument(
    `${className} access codes`,
    students.map(
      (student) => markup`<div class="card">
        <p class="muted">${className}</p>
        <p class="name">${shownName(student)}</p>
        ${student.externalId && hasNamesake(student, roster) && markup`<p>ID ${student.externalId}</p>`}
        <p class="code">${groupedCode(student.accessCode)}</p>
        <p>Enter it at <b>${isolated(joinAddress)}</b></p>
        <p class="muted">Keep this code to yourself.</p>
      </div>`,
    ),
    STYLE,
  )
