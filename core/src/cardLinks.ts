import { groupedCode } from './codes'
import type { Student } from './contract/classes'
import { writeCsv } from './csv/write'
import { shownName } from './names'

/** What a card's QR code holds. The key makes it too long to guess. */
export interface CardLink {
  origin: string
  code: string
  key: string
}

export const JOIN_PATH = '/student/join'

/** The secret is in the fragment, which a browser sends to no server or proxy. */
export const cardLink = ({ origin, code, key }: CardLink): string =>
  `${origin}${JOIN_PATH}#${code}.${key}`

const IN_TEXT = new RegExp(`(https?://[^\\s/]+)${JOIN_PATH}/?(?:\\?[^\\s#]*)?#(\\w+)\\.(\\w+)`)

/** Finds the link in a text, such as a pasted message. Mail programs may have added a query. */
export function readCardLink(text: string): CardLink | undefined {
  const [, origin, code, key] = IN_TEXT.exec(text) ?? []
  return origin && code && key ? { origin: origin.toLowerCase(), code, key } : undefined
}

/** For a mail merge. With its hyphen, no code is a number to a spreadsheet. */
export const linksCsv = (students: Student[]): string =>
  writeCsv([
    ['Name', 'Student ID', 'Code', 'Link'],
    ...students.map((student) => [
      shownName(student),
      student.externalId ?? '',
      groupedCode(student.accessCode),
      student.joinLink,
    ]),
  ])
