import { sql, type Kysely, type Migration, type RawBuilder } from 'kysely'
import { commentChecker } from '@classround/core'
import { toBits } from '../tables'
import { runAll } from './ddl'

/** Comments get their flags when a review opens, and these periods' reviews have opened already. */
async function flagReviewedComments(db: Kysely<unknown>): Promise<void> {
  const read = async <Row>(query: RawBuilder<Row>): Promise<Row[]> => (await query.execute(db)).rows
  for (const { id: periodId, classId } of await read(
    sql<{
      id: string
      classId: string
    }>`select id, "classId" from periods where "commentsClosed" = 1`,
  )) {
    const students = await read(
      sql<{
        id: string
        displayName: string
      }>`select id, "displayName" from students where "classId" = ${classId}`,
    )
    const checkerFor = commentChecker(students.map(({ displayName }) => displayName))
    for (const student of students) {
      const check = checkerFor([student.displayName])
      const theirs = sql`"periodId" = ${periodId} and "targetStudentId" = ${student.id}`
      for (const { id, comment } of await read(
        sql<{
          id: string
          comment: string
        }>`select id, comment from submissions where ${theirs} and listed = 1`,
      )) {
        const bits = toBits(check(comment))
        if (bits)
          await sql`update submissions set flags = ${bits} where ${theirs} and id = ${id}`.execute(
            db,
          )
      }
    }
  }
}

export const feedback = (): Migration => ({
  async up(db) {
    await runAll(db, [
      'alter table periods add column instructions text',
      `alter table periods add column comments text not null default 'optional'`,
      'alter table rubrics add column "commentPrompt" text',
      'alter table submissions add column flags integer not null default 0',
      'create index submissions_flagged on submissions ("periodId", "targetStudentId") where flags > 0',
    ])
    await flagReviewedComments(db)
  },
})
