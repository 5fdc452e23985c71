import { OLD_ENCODING } from '../contract/classes'
import { rubricInput, type RubricContent } from '../contract/rubrics'
import type { CsvRecord } from '../csv/parse'
import { filledCount, headingKey, readTable, type Problem } from '../csv/readTable'
import { fromSpreadsheetText, writeCsv } from '../csv/write'
import { LIMITS } from '../limits'
import { clipText } from '../text'
import { nullIfBlank, scalePoints, textAt } from './scale'
import { readDecimal } from './weights'

export interface RubricFile {
  /** As read, for the preview. It can be saved only when there are no errors. */
  rubric: RubricContent
  errors: { line: number; message: string }[]
}

const TITLE_HEADINGS = ['criterion', 'criteria', 'title']
const NAME_HEADINGS = ['rubric', 'rubricname', 'name']
const PROMPT_HEADINGS = ['commentprompt']
const POINT_HEADING = /^(\d+)(?:[.,]0+)?(?:\s*[=:–-]\s*(.*))?$/s
const LAYOUT = 'Use a header row like: Criterion, Description, Weight, 1, 2, 3, 4.'

export function rubricCsv(rubric: RubricContent): string {
  const points = scalePoints(rubric)
  const heading = (point: number): string =>
    [String(point), textAt(rubric, rubric.scaleLabels, point)].filter(Boolean).join(' = ')
  return writeCsv([
    ['Rubric name', rubric.name],
    ...(rubric.commentPrompt ? [['Comment prompt', rubric.commentPrompt]] : []),
    ['Criterion', 'Description', 'Weight', ...points.map(heading)],
    ...rubric.criteria.map(({ title, description, weight, levels }) => [
      title,
      description ?? '',
      String(weight),
      ...points.map((point) => textAt(rubric, levels, point)),
    ]),
  ])
}

const isTitle = (key: string): boolean => TITLE_HEADINGS.includes(key)

const headerScore = (keys: string[]): number =>
  keys.some(isTitle) ? 1 + keys.filter((key) => /^(\d|weight|description)/.test(key)).length : 0

const cellText = (record: CsvRecord, column: number): string =>
  fromSpreadsheetText(record.cells[column]?.trim() ?? '')

function pointColumns(header: CsvRecord): { column: number; point: number; label: string }[] {
  return header.cells
    .flatMap((cell, column) => {
      const match = POINT_HEADING.exec(cell.trim())
      return match ? [{ column, point: Number(match[1]), label: match[2] ?? '' }] : []
    })
    .sort((a, b) => a.point - b.point)
}

/** The text beside one of these headings, in the rows above the header. */
function settingIn(
  above: CsvRecord[],
  headings: string[],
): { text: string; line: number } | undefined {
  for (const record of above) {
    const at = record.cells.findIndex(
      (cell, column) => headings.includes(headingKey(cell)) && cellText(record, column + 1),
    )
    if (at >= 0) return { text: cellText(record, at + 1), line: record.line }
  }
  return undefined
}

export function readRubricCsv(
  bytes: Uint8Array,
  fileName: string,
  newId: () => string,
): RubricFile | Problem {
  const table = readTable(bytes, headerScore)
  if ('problem' in table) return table
  const { header } = table
  if (!header) return { problem: `There is no "Criterion" column. ${LAYOUT}` }
  const points = pointColumns(header)
  const scaleMin = points[0]?.point ?? 0
  if (points.length < 2 || points.some(({ point }, index) => point !== scaleMin + index)) {
    return { problem: `The header needs one column for each point of the scale. ${LAYOUT}` }
  }
  const rows = table.body.filter(filledCount)
  if (rows.length > LIMITS.criteria) {
    return { problem: `This file has ${rows.length} criteria. The most is ${LIMITS.criteria}.` }
  }

  const keys = header.cells.map(headingKey)
  const weightColumn = keys.findIndex((key) => key.startsWith('weight'))
  const descriptionColumn = keys.findIndex((key) => key.startsWith('description'))
  const named = settingIn(table.above, NAME_HEADINGS)
  const prompt = settingIn(table.above, PROMPT_HEADINGS)
  const rubric: RubricContent = {
    name: named?.text ?? clipText(fileName.replace(/\.\w+$/, ''), LIMITS.rubricName),
    scaleMin,
    scaleMax: scaleMin + points.length - 1,
    scaleLabels: nullIfBlank(points.map(({ label }) => label)),
    commentPrompt: prompt?.text ?? null,
    criteria: rows.map((row) => ({
      id: newId(),
      title: cellText(row, keys.findIndex(isTitle)),
      description: cellText(row, descriptionColumn) || null,
      weight: readDecimal(cellText(row, weightColumn).replace(/(.)\s*%$/, '$1') || '1'),
      levels: nullIfBlank(points.map(({ column }) => cellText(row, column))),
    })),
  }

  const checked = rubricInput.safeParse(rubric)
  const errors = (checked.error?.issues ?? []).map(({ path: [field, index], message }) => {
    const row = { name: named, commentPrompt: prompt, criteria: rows[Number(index)] }[String(field)]
    return { line: (row ?? header).line, message }
  })
  for (const { line, cells } of [...table.above, header, ...rows]) {
    if (cells.some((cell) => cell.includes('\ufffd'))) errors.push({ line, message: OLD_ENCODING })
  }
  for (const { line, cells } of rows) {
    if (cells.slice(header.cells.length).some((cell) => cell.trim())) {
      errors.push({ line, message: 'This row has more cells than the header.' })
    }
  }
  // Left unmentioned, a point whose heading lost its number would silently shorten the scale.
  const read = [
    keys.findIndex(isTitle),
    weightColumn,
    descriptionColumn,
    ...points.map(({ column }) => column),
  ]
  const stray = header.cells.findIndex(
    (_, column) => !read.includes(column) && rows.some((row) => cellText(row, column)),
  )
  if (stray >= 0) {
    errors.push({
      line: header.line,
      message: `Column ${stray + 1} is not part of a rubric. Head it with a number if it is a point of the scale, or remove it.`,
    })
  }
  return { rubric: checked.data ?? rubric, errors: errors.sort((a, b) => a.line - b.line) }
}
