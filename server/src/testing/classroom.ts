import { randomUUID } from 'node:crypto'
import type { Api, CallArgs, Rubric, Student } from '@classround/core'

export const PASSWORD = 'correct horse battery'
const NAMES = [
  'Adam Rask',
  'Bram Oyelaran',
  'Ines Vale',
  'Kesia Lund',
  'Noor Haddad',
  'Oskar Novak',
]

export interface Seat extends Student {
  token: string
  api: Api
}

export interface ClassroomOptions {
  size?: number
  names?: string[]
  /** The team of each seat. */
  teams?: (string | null)[]
  rubric?: Partial<CallArgs<'createRubric'>[0]>
  period?: Partial<CallArgs<'createPeriod'>[1]>
  /** Seats or team names. They make it a presentation period. */
  presenters?: (number | string)[]
  /** Leaves the period a draft. */
  draft?: boolean
}

/** A teacher, a signed-in class and a period, set up through the API. Students go by seat number. */
export interface Classroom {
  email: string
  token: string
  teacher: Api
  classId: string
  rubric: Rubric
  periodId: string
  seats: Seat[]
  join(displayName: string, team?: string): Promise<Seat>
  /** One score for each criterion; a short list repeats. */
  rate(
    giver: number,
    target: number | string,
    scores?: number[],
    comment?: string,
  ): Promise<unknown>
  /** A seat's id, or the presenter id of the team with this name. */
  idOf(target: number | string): Promise<string>
  putUp(target: number | string): Promise<unknown>
  rateAll(scores?: number[]): Promise<void>
  /** Closes, opens the review and releases. */
  release(): Promise<void>
  nextPeriod(title: string): Promise<void>
}

export async function setUpClassroom(
  client: (token?: string) => Api,
  options: ClassroomOptions = {},
): Promise<Classroom> {
  const {
    size = options.teams?.length ?? 4,
    names = Array.from({ length: size }, (_, i) => NAMES[i] ?? `Student ${i + 1}`),
  } = options
  const email = `${randomUUID()}@school.example`
  const { token } = await client().signUp({ email, password: PASSWORD, displayName: 'Ms Lund' })
  const teacher = client(token)
  const { id: classId } = await teacher.createClass({ name: '8B Science' })
  const rubric = await teacher.createRubric({
    name: 'Group work',
    scaleMin: 1,
    scaleMax: 5,
    criteria: [
      { id: randomUUID(), title: 'Listening', weight: 1 },
      { id: randomUUID(), title: 'Effort', weight: 3 },
    ],
    ...options.rubric,
  })
  const enrol = async (list: string[], teams?: (string | null | undefined)[]): Promise<Seat[]> => {
    const { added } = await teacher.addStudents(classId, {
      students: list.map((displayName, seat) => ({ displayName, team: teams?.[seat] })),
    })
    return Promise.all(
      added.map(async (student) => {
        const session = await client().enterCode({ code: student.accessCode })
        return { ...student, token: session.token, api: client(session.token) }
      }),
    )
  }

  const room: Classroom = {
    ...{ email, token, teacher, classId, rubric },
    periodId: '',
    seats: names.length ? await enrol(names, options.teams) : [],
    async join(displayName, team) {
      room.seats.push(...(await enrol([displayName], [team])))
      return room.seats.at(-1)!
    },
    idOf: async (target) =>
      typeof target === 'number'
        ? room.seats[target]!.id
        : (await teacher.getProgress(room.periodId)).presenters.find(
            ({ displayName }) => displayName === target,
          )!.id,
    putUp: async (target) => teacher.putUp(room.periodId, { presenterId: await room.idOf(target) }),
    rate: async (giver, target, scores = [4, 2], comment) =>
      room.seats[giver]!.api.submit(room.periodId, {
        targetStudentId: await room.idOf(target),
        scores: Object.fromEntries(
          rubric.criteria.map(({ id }, i) => [id, scores[i % scores.length]!]),
        ),
        comment,
      }),
    async rateAll(scores) {
      const seats = [...room.seats.keys()]
      for (const giver of seats) {
        await Promise.all(
          seats.filter((seat) => seat !== giver).map((target) => room.rate(giver, target, scores)),
        )
      }
    },
    async release() {
      await teacher.closePeriod(room.periodId)
      await teacher.openReview(room.periodId)
      await teacher.releaseResults(room.periodId)
    },
    async nextPeriod(title) {
      const talks = options.presenters && {
        mode: 'presentations' as const,
        presenters: options.presenters.map((one) =>
          typeof one === 'number' ? { studentId: room.seats[one]!.id } : { team: one },
        ),
      }
      room.periodId = (
        await teacher.createPeriod(classId, {
          rubricId: rubric.id,
          title,
          ...talks,
          ...options.period,
        })
      ).id
      if (!options.draft) await teacher.startPeriod(room.periodId)
    },
  }
  await room.nextPeriod('Sprint 1')
  return room
}
