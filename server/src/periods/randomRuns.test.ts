import { meanOf, sum } from '@classround/core'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { setUpClassroom } from '../testing/classroom'
import { outcome, testApi } from '../testing/harness'
import { watchPolls } from '../testing/pollers'

const COUNTS = [
  'received',
  'expected',
  'given',
  'awaited',
  'evaluatorCount',
  'withheld',
  'holdingUp',
  'signedIn',
]
const TEAMS = ['Otters', 'Otters', 'Otters', 'Herons', 'Herons', null]

/** Everything a teacher can ask for without changing the period, with the counts blanked. */
async function teacherView({ teacher, classId, periodId }) {
  const answers = await Promise.all([
    teacher.listClasses(),
    teacher.listStudents(classId),
    teacher.listRubrics(),
    teacher.listPeriods(classId),
    teacher.getProgress(periodId),
    teacher.getReport(periodId),
    outcome(teacher.getSheets(periodId, {})),
    outcome(teacher.openReview(periodId)),
    outcome(teacher.listComments(periodId)),
  ])
  return JSON.stringify(answers, (key, value) => (COUNTS.includes(key) ? 0 : value))
}

const STEPS = {
  async submit(room, seat, pick) {
    const mine = await room.seats[seat].api.myPeriod(room.periodId).catch(() => null)
    const pending = mine?.state === 'open' ? mine.targets.filter(({ done }) => !done) : []
    if (pending.length === 0) return
    const before = await teacherView(room)
    for (const { id } of pending.slice(0, 1 + (pick % 4))) {
      const score = 1 + ((pick + room.ratings.length) % 5)
      await room.rate(
        seat,
        room.seats.findIndex((other) => other.id === id),
        [score],
        mine.commentsClosed ? undefined : 'A remark',
      )
      room.ratings.push({ giver: room.seats[seat].id, target: id, score })
    }
    expect(await teacherView(room)).toBe(before)
  },
  join: (room, _, pick) => room.join('Latecomer', TEAMS[pick % TEAMS.length]),
  move: (room, seat, pick) =>
    outcome(room.teacher.updateStudent(room.seats[seat].id, { team: TEAMS[pick % TEAMS.length] })),
  attend: (room, seat, pick) =>
    outcome(
      room.teacher.setAttendance(room.periodId, {
        studentId: room.seats[seat].id,
        absent: pick % 3 > 0,
      }),
    ),
  findRaters: (room) => outcome(room.teacher.findRaters(room.periodId)),
  disable: (room, seat) =>
    outcome(room.teacher.updateStudent(room.seats[seat].id, { codeActive: false })),
  enable: (room, seat) =>
    outcome(room.teacher.updateStudent(room.seats[seat].id, { codeActive: true })),
  remove(room, seat) {
    room.deleted.add(room.seats[seat].id)
    return outcome(room.teacher.deleteStudent(room.seats[seat].id))
  },
  close: (room) => outcome(room.teacher.closePeriod(room.periodId)),
  reopen: (room) => outcome(room.teacher.reopenPeriod(room.periodId)),
  review: (room) => outcome(room.teacher.openReview(room.periodId)),
  reveal: (room) => outcome(room.teacher.revealScores(room.periodId)),
  release: (room) => outcome(room.teacher.releaseResults(room.periodId)),
}
const ROSTER_CHANGES = ['join', 'move', 'attend', 'findRaters', 'disable', 'enable', 'remove']

/** What must hold after every step, against the test's own record of who sent what. */
async function check(room) {
  const { teacher, periodId, ratings, deleted } = room
  const { received, expected, students, state, period } = await teacher.getProgress(periodId)
  const { rows } = await teacher.getReport(periodId)
  const stored = async (table) =>
    (await room.sql.selectFrom(table).selectAll().where('periodId', '=', periodId).execute()).length
  const kept = ratings.filter(({ target }) => !deleted.has(target))
  expect([await stored('submissions'), await stored('giver_ledger')]).toEqual([
    kept.length,
    kept.length,
  ])

  if (period.revealed) {
    room.shown ??= rows
    expect(rows).toEqual(room.shown.filter(({ studentId }) => !deleted.has(studentId)))
    if (room.shown !== rows) return
  }
  expect(received).toBe(kept.length)
  expect(sum(students.map((s) => s.assigned - s.given))).toBe(expected - received)
  const active = students.filter((s) => s.active)
  for (const [index, { id, ...student }] of students.entries()) {
    const theirs = kept.filter(({ target }) => target === id)
    const raters = theirs.filter(({ giver }) => giver !== id && !deleted.has(giver)).length
    expect(student).toMatchObject({
      received: raters,
      given: kept.filter(({ giver }) => giver === id).length,
    })
    expect(rows[index]).toMatchObject({
      evaluatorCount: raters,
      weightedTotal:
        period.revealed && raters >= 3 ? meanOf(theirs.map(({ score }) => score)) : null,
    })
    if (student.absent) expect(student.assigned).toBe(student.given)
    const reach = student.received + student.awaited
    if (state === 'open' && student.active && period.mode === 'class')
      expect(reach).toBeGreaterThanOrEqual(
        Math.min(3, active.filter((s) => !s.absent && s.id !== id).length),
      )
    if (state === 'open' && student.active && period.mode === 'teams') {
      const mates = active.filter((s) => s.id !== id && s.team && s.team === student.team)
      const owing = mates.filter((mate) => !theirs.some(({ giver }) => giver === mate.id))
      const present = owing.filter(({ absent }) => !absent)
      expect(student.awaited).toBe(raters + owing.length >= 3 ? present.length : 0)
    }
    const own = await room.seats
      .find((seat) => seat.id === id)
      .api.myPeriod(periodId)
      .catch(() => null)
    if (own)
      expect([own.targets.filter((t) => t.done).length, own.targets.length]).toEqual([
        student.given,
        student.assigned,
      ])
  }
}

it.each(['class', 'teams'])(
  'keeps counts and results true through any roster changes, submits and steps of a %s period',
  async (mode) => {
    const api = await testApi()
    const steps = (kinds, length) =>
      fc.array(fc.tuple(fc.constantFrom(...kinds), fc.nat(50), fc.nat(50)), {
        minLength: length,
        maxLength: length,
      })
    const scripts = fc.tuple(
      steps(
        [...ROSTER_CHANGES, 'close', 'review', 'reopen', 'reopen', ...Array(10).fill('submit')],
        24,
      ),
      steps(Object.keys(STEPS), 6),
      fc.constant(['close', 'review', 'release'].map((kind) => [kind, 0, 0])),
      steps(Object.keys(STEPS), 4),
    )
    const periods = fc.record({ peersEach: fc.constantFrom(null, 3, 4), allowSelf: fc.boolean() })
    let scored = 0
    await fc.assert(
      fc.asyncProperty(periods, scripts, async (period, script) => {
        const room = await setUpClassroom(api.client, {
          teams:
            mode === 'class'
              ? Array(6).fill(null)
              : [...Array(5).fill('Otters'), ...Array(3).fill('Herons')],
          period: { ...period, mode },
        })
        Object.assign(room, { sql: api.context.store.sql, ratings: [], deleted: new Set() })
        const polls = watchPolls(api, room)
        for (const [kind, seat, pick] of script.flat()) {
          await STEPS[kind](room, seat % room.seats.length, pick)
          await check(room)
          const [polled, fresh] = await polls()
          expect(polled).toEqual(fresh)
        }
        expect((await room.teacher.getPeriod(room.periodId)).state).toBe('released')
        scored += room.shown.filter((row) => !row.withheld).length
      }),
      { numRuns: 12 },
    )
    expect(scored).toBeGreaterThan(mode === 'class' ? 12 : 4)
  },
)
