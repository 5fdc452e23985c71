import { sum } from '@classround/core'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { setUpClassroom } from '../testing/classroom'
import { outcome, testApi } from '../testing/harness'

const COUNTS = ['received', 'expected', 'given', 'awaited', 'evaluatorCount', 'withheld']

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
  ])
  return JSON.stringify(answers, (key, value) => (COUNTS.includes(key) ? 0 : value))
}

const STEPS = {
  async submit(room, seat, pick) {
    const mine = await room.seats[seat].api.myPeriod(room.periodId).catch(() => null)
    const pending = mine?.state === 'open' ? mine.targets.filter(({ done }) => !done) : []
    if (pending.length === 0) return
    const target = room.seats.findIndex(({ id }) => id === pending[pick % pending.length].id)
    const before = await teacherView(room)
    await room.rate(seat, target, [1 + (pick % 5)], 'A remark')
    expect(await teacherView(room)).toBe(before)
  },
  join: (room) => room.join('Latecomer'),
  disable: (room, seat) =>
    outcome(room.teacher.updateStudent(room.seats[seat].id, { codeActive: false })),
  enable: (room, seat) =>
    outcome(room.teacher.updateStudent(room.seats[seat].id, { codeActive: true })),
  remove: (room, seat) => outcome(room.teacher.deleteStudent(room.seats[seat].id)),
  close: (room) => outcome(room.teacher.closePeriod(room.periodId)),
  reopen: (room) => outcome(room.teacher.reopenPeriod(room.periodId)),
}

it('keeps the counts true through any joins, leaves, submits, closes and reopens', async () => {
  const api = await testApi()
  const kinds = fc.constantFrom(...Object.keys(STEPS), 'reopen', ...Array(8).fill('submit'))
  const steps = fc.array(fc.tuple(kinds, fc.nat(50), fc.nat(50)), { minLength: 20, maxLength: 40 })
  const periods = fc.record({ peersEach: fc.constantFrom(null, 3, 4), allowSelf: fc.boolean() })
  await fc.assert(
    fc.asyncProperty(periods, steps, async (period, script) => {
      const room = await setUpClassroom(api.client, { size: 6, period })
      const rowsIn = async (table) =>
        (
          await api.context.store.sql
            .selectFrom(table)
            .selectAll()
            .where('periodId', '=', room.periodId)
            .execute()
        ).length
      for (const [kind, seat, pick] of script) {
        await STEPS[kind](room, seat % room.seats.length, pick)
        const { received, expected, students, state } = await room.teacher.getProgress(
          room.periodId,
        )
        expect(received).toBe(await rowsIn('submissions'))
        expect(received).toBe(await rowsIn('giver_ledger'))
        expect(expected).toBe(received + (await rowsIn('pending_ratings')))
        expect(sum(students.map((s) => s.assigned - s.given))).toBe(expected - received)
        const active = students.filter((s) => s.active)
        for (const student of state === 'open' ? active : []) {
          expect(student.received + student.awaited).toBeGreaterThanOrEqual(
            Math.min(3, active.length - 1),
          )
        }
      }
    }),
    { numRuns: 15 },
  )
})
