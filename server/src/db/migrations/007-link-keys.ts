import type { Migration } from 'kysely'
import type { Store } from '../store'
import { runAll } from './ddl'

const RANDOM_KEY = {
  sqlite: 'lower(hex(randomblob(16)))',
  postgres: `replace(gen_random_uuid()::text, '-', '')`,
}

export const linkKeys = (dialect: Store['dialect']): Migration => ({
  up: (db) =>
    runAll(db, [
      `alter table students add column "linkKey" text not null default ''`,
      `update students set "linkKey" = ${RANDOM_KEY[dialect]}`,
    ]),
})
