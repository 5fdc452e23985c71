import { sql as raw } from 'kysely'
import { describe, expect, it } from 'vitest'
import { dumpTables, POSTGRES_URL } from '../testing/databases'
import { testRoom } from '../testing/harness'
import { migrate, MIGRATIONS } from './migrate'

const then = (...statements) => ({
  ...MIGRATIONS,
  '900-test': () => ({
    async up(db) {
      for (const statement of statements) await raw.raw(statement).execute(db)
    },
  }),
})

describe.skipIf(POSTGRES_URL)('rebuilding a SQLite table', () => {
  async function rebuild(rows) {
    const room = await testRoom()
    await room.rateAll()
    const { store } = room.api.context
    const {
      rows: [table],
    } = await raw`select sql from sqlite_schema where name = 'periods'`.execute(store.sql)
    const before = await dumpTables(store)
    const result = await migrate(
      store,
      then(
        table.sql.replace('periods', 'rebuilt'),
        `insert into rebuilt select * from periods where ${rows}`,
        'drop table periods',
        'alter table rebuilt rename to periods',
      ),
    ).catch((error) => error.message)
    expect(before.submissions).toHaveLength(12)
    expect(await dumpTables(store)).toEqual(before)
    expect((await raw`select * from pragma_foreign_keys`.execute(store.sql)).rows).toEqual([
      { foreign_keys: 1 },
    ])
    return result
  }

  it('keeps the rows that refer to it', async () => {
    expect(await rebuild('true')).toBeUndefined()
  })

  it('is undone if it leaves rows without their owner', async () => {
    expect(await rebuild('false')).toMatch(/would leave orphans/)
  })
})

it('refuses a database from a newer release', async () => {
  const { store } = (await testRoom()).api.context
  await migrate(store, then())
  await expect(migrate(store)).rejects.toThrow(/newer release/)
})
