import fc from 'fast-check'
import { sql as raw } from 'kysely'
import { expect, it } from 'vitest'
import { MINUTE } from '../context'
import { groupBy } from '../db/store'
import { wholeRoom } from '../testing/wholeRoom'
import { testRoom } from '../testing/harness'

const SIZE = 20
// Chance is 1 in 19. Over 380 guesses, 13% is more than six standard deviations above it.
const BEATS_CHANCE = 0.13

/** How often each way of lining submissions up with their givers names the right one. */
async function linkRates({ store: { sql, dialect } }, arrivals) {
  const hidden = raw.raw(dialect === 'postgres' ? ', xmin::text::bigint as xmin, ctid::text' : '')
  const rowsOf = async (table) =>
    (await raw`select * ${hidden} from ${raw.table(table)}`.execute(sql)).rows
  const ledger = groupBy(await rowsOf('giver_ledger'), (row) => row.targetStudentId)
  const submissions = groupBy(await rowsOf('submissions'), (row) => row.targetStudentId)
  const by = (key) => (rows) =>
    rows.toSorted((a, b) => (a[key] < b[key] ? -1 : a[key] > b[key] ? 1 : 0))
  const asDumped = (rows) => rows
  // The observer is granted the true order of arrival, as if they had watched the monitor.
  const asArrived = (rows) =>
    arrivals.filter((pair) => pair.targetStudentId === rows[0].targetStudentId)
  const methods = {
    'dump order on both sides': [asDumped, asDumped],
    'dump order against arrival': [asDumped, asArrived],
    'reversed dump order': [(rows) => rows.toReversed(), asArrived],
    time: [by('submittedAt'), asArrived],
    id: [by('id'), asArrived],
    'id against giver id': [by('id'), by('giverStudentId')],
    xmin: [by('xmin'), by('xmin')],
  }
  for (const rows of submissions.values()) {
    expect(new Set(rows.map((row) => `${row.submittedAt} ${row.xmin}`)).size).toBe(1)
    expect(rows[0].submittedAt).toMatch(/:00\.000Z$/)
  }
  // Giving away only each target's latest rater would barely move the overall rates.
  const lastIsLatest = [...submissions.values()].filter(
    (rows) => rows.at(-1).comment === asArrived(rows).at(-1).giverStudentId,
  )
  expect(lastIsLatest.length).toBeLessThan(SIZE / 2)
  return Object.entries(methods).map(([name, [orderSubmissions, orderGivers]]) => {
    const guesses = [...submissions].flatMap(([target, rows]) => {
      const givers = orderGivers(ledger.get(target))
      return orderSubmissions(rows).map((row, i) => row.comment === givers[i].giverStudentId)
    })
    expect(guesses).toHaveLength(arrivals.length)
    return [name, guesses.filter(Boolean).length / guesses.length]
  })
}

it.each(['class', 'teams', 'presentations'])(
  'a dump of a %s period links submissions to givers no better than chance, open or closed',
  async (mode) => {
    const room = await wholeRoom(testRoom, SIZE, mode)
    const seats = [...room.seats.keys()]
    const pairs = seats.flatMap((giver) =>
      seats.filter((seat) => seat !== giver).map((target) => [giver, target]),
    )
    const [order] = fc.sample(fc.shuffledSubarray(pairs, { minLength: pairs.length }), 1)
    for (const [giver, target] of order) {
      room.api.clockOffset += MINUTE
      // The comment is the answer key; no method reads it.
      await room.rate(giver, target, [3], room.seats[giver].id)
    }
    const arrivals = order.map(([g, t]) => ({
      giverStudentId: room.seats[g].id,
      targetStudentId: room.seats[t].id,
    }))
    const winners = async () =>
      (await linkRates(room.api.context, arrivals)).filter(([, rate]) => rate > BEATS_CHANCE)

    expect(await winners()).toEqual([])
    await room.teacher.closePeriod(room.periodId)
    await room.teacher.openReview(room.periodId)
    expect(await winners()).toEqual([])
  },
)

it('stores no giver with a submission, and no time or sequence in the ledger', async () => {
  const { sql, dialect } = (await testRoom()).api.context.store
  const tables = await sql.introspection.getTables()
  const columns = (name) =>
    tables.find((table) => table.name === name).columns.map((column) => column.name)
  expect(columns('giver_ledger')).toEqual(['periodId', 'giverStudentId', 'targetStudentId'])
  expect(columns('submissions')).toEqual([
    'periodId',
    'targetStudentId',
    'id',
    'submittedAt',
    'scores',
    'comment',
    'commentStatus',
    'listed',
    'flags',
  ])
  if (dialect === 'postgres') return
  for (const table of ['giver_ledger', 'submissions']) {
    await expect(raw`select rowid from ${raw.table(table)}`.execute(sql)).rejects.toThrow(
      /no such column/,
    )
  }
  expect((await raw`select * from pragma_secure_delete`.execute(sql)).rows).toEqual([
    { secure_delete: 1 },
  ])
})
