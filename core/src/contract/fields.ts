import * as z from 'zod'
import { charCount } from '../text'

// Control characters other than tab and line feed, and lone surrogates: neither database stores
// them faithfully.
const UNSTORABLE = /[\0-\x08\x0b-\x1f\x7f\ud800-\udfff]/u

function textSchema(label: string, max: number, tidy: (text: string) => string): z.ZodString {
  return z
    .string(`${label} must be text.`)
    .overwrite((text) => tidy(text).trim())
    .refine(
      (text) => text.length <= max || (text.length <= 2 * max && charCount(text) <= max),
      `${label} can have at most ${max} characters.`,
    )
    .refine((text) => !UNSTORABLE.test(text), `${label} has a character that cannot be saved.`)
    .meta({ maxLength: max })
}

export const lineText = (label: string, max: number): z.ZodString =>
  textSchema(label, max, (text) => text.replace(/[\r\n\t]+/g, ' '))

export const requiredLine = (label: string, max: number): z.ZodString =>
  lineText(label, max).min(1, `${label} is required.`)

export const paragraphText = (label: string, max: number): z.ZodString =>
  textSchema(label, max, (text) => text.replace(/\r\n?/g, '\n'))

/** Refuses an overlong list before looking at any of its items. */
export const boundedList = <T extends z.ZodType>(
  item: T,
  max: number,
  message: string,
): z.ZodType<z.output<T>[], z.input<T>[]> =>
  z.preprocess((value: z.input<T>[], context) => {
    if (Array.isArray(value) && value.length > max) context.addIssue({ code: 'custom', message })
    return value
  }, z.array(item).max(max)) as z.ZodType<z.output<T>[], z.input<T>[]>

/** The first thing wrong with a value, in the words the schema gives it. */
export const firstProblem = (schema: z.ZodType, value: unknown): string | undefined =>
  schema.safeParse(value).error?.issues[0]?.message
