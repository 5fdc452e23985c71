import { rubricInput, type RubricContent } from '../../contract/rubrics'
import type { CsvRecord } from '../../csv/parse'
import { filledCount, type Problem } from '../../csv/readTable'
import { LIMITS } from '../../limits'
import { clipText } from '../../text'
import { rubricIssues } from '../issues'
import { nullIfBlank } from '../scale'
import { readCanvas } from './canvas'
import { readClassroom } from './classroom'
import { entryWeights } from './entryWeights'
import { readGrid } from './grid'
import { layLevels } from './levels'
import { startInquiry, type Inquiry, type Outline, type RubricQuestion } from './outline'
import { readSheet } from './sheet'

export interface RubricChoices {
  encoding?: string
  /** The chosen option's value, by the question's id. */
  answers?: Record<string, string>
}

export interface RubricFile {
  /** As read. It can be saved only when there are no errors. */
  rubric: RubricContent
  errors: { line: number; message: string }[]
  /** What was left out or changed to fit. */
  notes: string[]
  /** Those that were answered, so that an answer can be changed. */
  questions: RubricQuestion[]
}

/** Where it asks, the last of its questions is the open one. */
export type RubricProblem = Problem & { questions?: RubricQuestion[] }

/** More than a rubric can have, since the editor is where to choose among them. */
const MOST_ENTRIES = 60
const LAYOUT =
  'A rubric needs a row for each criterion and a column for each level, under a header such as: Criterion, Excellent (3), Good (2), Beginning (1).'

const sizeOf = ({ entries }: Outline): number =>
  Math.max(...entries.map(({ levels }) => levels.length))

function misfit(outline: Outline): string | undefined {
  const count = outline.entries.length
  if (count === 0) return `No criteria were found. ${LAYOUT}`
  if (count > MOST_ENTRIES) return `This has ${count} criteria. The most is ${LIMITS.criteria}.`
  const size = sizeOf(outline)
  if (size < 2) return `Fewer than two levels were found. ${LAYOUT}`
  if (size > LIMITS.scalePoint + 1) {
    return `This has ${size} levels. The most is ${LIMITS.scalePoint + 1}.`
  }
  return undefined
}

/** Pasted text has no file name, but it may start with a title. */
function defaultName(fileName: string, [top]: CsvRecord[], outline: Outline): string {
  const title = top && top.line < outline.line && filledCount(top) === 1 && top.cells[0]
  return clipText(fileName.replace(/\.\w+$/, '') || title || 'Pasted rubric', LIMITS.rubricName)
}

function assemble(
  outline: Outline,
  name: string,
  newId: () => string,
  inquiry: Inquiry,
): Pick<RubricFile, 'rubric' | 'errors'> {
  const { scale, texts, tops } = layLevels(outline, sizeOf(outline), inquiry)
  const weights = entryWeights(outline, tops, inquiry)
  const rubric: RubricContent = {
    name: outline.name?.text ?? name,
    ...scale,
    commentPrompt: outline.prompt?.text ?? null,
    criteria: outline.entries.map(({ title, description }, index) => ({
      id: newId(),
      title,
      description: description || null,
      weight: weights[index]!,
      levels: nullIfBlank(texts[index]),
    })),
  }
  const errors = rubricIssues(rubric).map(({ path: [field, index], message }) => {
    const source = {
      name: outline.name,
      commentPrompt: outline.prompt,
      criteria: outline.entries[Number(index ?? LIMITS.criteria)],
    }[String(field)]
    return { line: (source ?? outline).line, message }
  })
  return {
    rubric: errors.length > 0 ? rubric : rubricInput.parse(rubric),
    errors: errors.sort((a, b) => a.line - b.line),
  }
}

/** Reads a file or a pasted table. What it cannot be sure of, it asks, one question at a time. */
export function readRubricCsv(
  bytes: Uint8Array,
  fileName: string,
  newId: () => string,
  choices: RubricChoices = {},
): RubricFile | RubricProblem {
  const sheet = readSheet(bytes, choices.encoding)
  if ('problem' in sheet) return sheet
  const inquiry = startInquiry(choices.answers)
  const outline =
    readCanvas(sheet, inquiry) ?? readClassroom(sheet, inquiry) ?? readGrid(sheet, inquiry)
  if (!outline) return { problem: `No table was found. ${LAYOUT}` }

  const { questions, notes, leftOut } = inquiry
  const problem = misfit(outline)
  const read = problem
    ? { problem }
    : assemble(outline, defaultName(fileName, sheet, outline), newId, inquiry)
  const open = questions.find(({ answer }) => !answer)
  // No answer could save a table this long, such as a roster picked by mistake.
  if (open && outline.entries.length <= MOST_ENTRIES) {
    return { problem: open.text, ask: open.id, questions }
  }
  if ('problem' in read) return open ? read : { ...read, questions }
  return { ...read, notes: [...notes, ...leftOut], questions }
}
