import type { CsvRecord } from '../../csv/parse'
import { clipText } from '../../text'

export interface Level {
  points?: number
  label: string
  text: string
}

/** A criterion as the file has it, with its levels in the file's order. */
export interface Entry {
  line: number
  title: string
  description: string
  weight: string
  levels: Level[]
}

export interface Setting {
  line: number
  text: string
}

/** What every layout is read into, before it is put on a scale. */
export interface Outline {
  line: number
  entries: Entry[]
  name?: Setting
  prompt?: Setting
  /** The weights' heading says that they are percentages. */
  percentages?: boolean
  /** Exported by this app, so what is blank or oddly ordered is meant. */
  exported?: boolean
}

export interface RubricQuestion {
  id: string
  text: string
  options: { value: string; label: string; sample?: string }[]
  answer?: string
}

/** What a reading asks the teacher, and what it tells her. */
export interface Inquiry {
  questions: RubricQuestion[]
  notes: string[]
  /** Listed after the notes, since there can be many. */
  leftOut: string[]
  /** Her answer. Without one the reading goes on, but gives no rubric. */
  ask(question: RubricQuestion): string | undefined
  leaveOut(row: CsvRecord): void
}

/** The start of a file's text, on one line, for a question or a note. */
export function excerpt(text: string): string {
  const start = clipText(text.slice(0, 120), 60)
  return start.replace(/\s+/g, ' ') + (start.length < text.length ? '…' : '')
}

export const sampleOf = (cells: string[]): string =>
  cells.filter(Boolean).slice(0, 3).map(excerpt).join(' · ')

export function startInquiry(answers: Record<string, string> = {}): Inquiry {
  const questions: RubricQuestion[] = []
  const notes: string[] = []
  const leftOut: string[] = []
  return {
    questions,
    notes,
    leftOut,
    ask(question) {
      const answer = question.options.find(({ value }) => value === answers[question.id])?.value
      // A later question can depend on an open one, so it waits.
      if (questions.every((asked) => asked.answer)) questions.push({ ...question, answer })
      return answer
    },
    leaveOut: ({ line, cells }) =>
      void leftOut.push(`Line ${line} is not a criterion, and is left out: ${sampleOf(cells)}`),
  }
}
