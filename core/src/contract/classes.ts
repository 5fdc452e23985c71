import * as z from 'zod'
import { LIMITS } from '../limits'
import { isVisible } from '../names'
import { boundedList, lineText, requiredLine } from './fields'

export const OLD_ENCODING =
  'Some letters could not be read because the file is in an older encoding. Save it as "CSV UTF-8".'

export const classInput = z.object({
  name: requiredLine('Class name', LIMITS.className),
  termLabel: lineText('Term', LIMITS.termLabel).nullish(),
})
export const classChange = classInput.extend({ archived: z.boolean() }).partial()

/** Null or empty for no team. */
export const teamName = lineText('Team name', LIMITS.teamName)
  .refine((name) => !name.includes('\ufffd'), OLD_ENCODING)
  .nullable()

export const studentInput = z.object({
  displayName: requiredLine('Name', LIMITS.studentName)
    .overwrite((name) => name.replace(/ {2,}/g, ' '))
    .refine(isVisible, 'This name has nothing that can be seen.')
    .refine((name) => !name.includes('\ufffd'), OLD_ENCODING),
  externalId: lineText('Student ID', LIMITS.externalId)
    .refine((id) => !id.includes('@'), 'Student ID cannot be an email address.')
    .nullish(),
  team: teamName.optional(),
})
export const studentChange = studentInput.extend({ codeActive: z.boolean() }).partial()

export const addStudentsInput = z.object({
  /** Each row is checked against `studentInput` on its own, so one bad row skips only itself. */
  students: boundedList(
    z.object({
      displayName: z.string(),
      externalId: z.string().nullish(),
      team: z.string().nullish(),
    }),
    LIMITS.studentsPerRequest,
    `Send at most ${LIMITS.studentsPerRequest} students at a time.`,
  ),
})

const TOO_MANY = `List at most ${LIMITS.classSize} students.`

/** All of it is done, or none. Nobody is deleted, and every code that is not disabled keeps working. */
export const rosterImport = addStudentsInput.extend({
  changes: boundedList(studentInput.extend({ studentId: z.guid() }), LIMITS.classSize, TOO_MANY),
  disable: boundedList(z.guid(), LIMITS.classSize, TOO_MANY),
})

export const membership = z.object({ studentId: z.guid(), team: teamName })
export const teamsInput = z.object({
  /** Students who are not listed stay where they are. */
  members: boundedList(membership, LIMITS.classSize, TOO_MANY),
})

export const named = { displayName: z.string(), namesake: z.number() }

/** The signed-in student, as they are called now. */
export const me = z.object({ ...named, className: z.string() })

export const departureAnswer = z.object({
  fallShort: z.array(
    z.object({ periodId: z.string(), title: z.string(), students: z.array(z.object(named)) }),
  ),
})

export const classAnswer = z.object({
  id: z.string(),
  teacherId: z.string(),
  name: z.string(),
  termLabel: z.string().nullable(),
  createdAt: z.string(),
  archived: z.boolean(),
  studentCount: z.number(),
  openPeriod: z.object({ id: z.string(), title: z.string() }).nullable(),
})
export const classesAnswer = z.array(classAnswer)

export const studentAnswer = z.object({
  id: z.string(),
  classId: z.string(),
  ...named,
  externalId: z.string().nullable(),
  team: z.string().nullable(),
  accessCode: z.string(),
  joinLink: z.string(),
  codeActive: z.boolean(),
  createdAt: z.string(),
})
export const studentsAnswer = z.array(studentAnswer)

const skipCode = z.enum(['invalid', 'class_full', 'id_taken'])

export const addStudentsAnswer = z.object({
  added: z.array(studentAnswer),
  skipped: z.number(),
  reasons: z.array(z.object({ index: z.number(), code: skipCode, reason: z.string() })),
})

export const importAnswer = addStudentsAnswer.extend({ changed: z.number(), disabled: z.number() })

export type SchoolClass = z.output<typeof classAnswer>
export type SkipCode = z.output<typeof skipCode>
export type Me = z.output<typeof me>
export type Student = z.output<typeof studentAnswer>
