import { ApiError, ENDPOINTS, routeOf, SHAPES } from '@classround/core'
import type { Body, EndpointName } from '@classround/core'
import { sql as raw } from 'kysely'
import { findTeacherToken } from '../accounts/queries'
import { signIn, signInById } from '../accounts/service'
import { digest } from '../accounts/tokens'
import { DAY, instant, type Caller, type Context, type Visitor } from '../context'
import type { Sql } from '../db/store'
import type { Tables } from '../db/tables'

const LIFETIME = DAY
const KEPT_PER_TEACHER = 1000

type Receipt = Tables['receipts']

export interface Write {
  name: EndpointName
  key: string | undefined
  id?: string
  body?: unknown
}

/**
 * A stored key would name a submit's giver, and the ledger makes it safe to repeat. Skips and
 * openings are safe as they are, and need leave no time behind. A sign-in sent
 * twice can only open a second session, because the first one's token is not stored.
 */
const WITHOUT_RECEIPT: EndpointName[] = ['submit', 'skipTalk', 'markOpened', 'signIn', 'enterCode']

/** Their receipts belong to the session, so that a retry is answered although that has ended. */
const ENDS_SESSION: EndpointName[] = ['teacherSignOut', 'studentSignOut', 'deleteAccount']

/** Answers that are made afresh instead of being stored. A token costs the password again. */
const REMADE: Partial<
  Record<EndpointName, (visitor: Visitor, body: never, receipt: Receipt) => unknown>
> = {
  signUp: signIn,
  setNewPassword: (visitor, { password }: Body<'setNewPassword'>, { teacherId }) =>
    signInById(visitor, teacherId!, password),
  requestReset: ({ mailer }) => ({ delivery: mailer.delivery }),
}

const NO_SECRETS = { password: undefined, currentPassword: undefined, signupCode: undefined }

/** One-way, and without secrets: a quick hash of one could be guessed against. */
const receiptId = (sender: string, { name, key, id, body }: Write): string =>
  digest(JSON.stringify([sender, name, key, id, { ...(body as object), ...NO_SECRETS }]))

const findReceipt = (
  { store, now }: Context,
  id: string,
  sql = store.sql,
): Promise<Receipt | undefined> =>
  sql
    .selectFrom('receipts')
    .selectAll()
    .where('id', '=', id)
    .where('expiresAt', '>', instant(now()))
    .executeTakeFirst()

async function keepReceipt(tx: Sql, { id, ...receipt }: Receipt): Promise<void> {
  await tx
    .insertInto('receipts')
    .values({ id, ...receipt })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(receipt))
    .execute()
  const own = raw<boolean>`"teacherId" = ${receipt.teacherId}`
  const oldestKept = tx
    .selectFrom('receipts')
    .select('expiresAt')
    .where(own)
    .orderBy('expiresAt', 'desc')
    .limit(1)
    .offset(KEPT_PER_TEACHER - 1)
  await tx.deleteFrom('receipts').where(own).where('expiresAt', '<', oldestKept).execute()
}

/** An answer has the id of each record that it describes and of that record's class. */
async function forgetMentions(tx: Sql, teacherId: string, deletedId: string): Promise<void> {
  await tx
    .updateTable('receipts')
    .set({ answer: null })
    .where('teacherId', '=', teacherId)
    .where('answer', 'like', `%${deletedId}%`)
    .execute()
}

/** The teacher whose session an answer opens, if it opens one. */
async function signedInBy(tx: Sql, answer: unknown, now: number): Promise<string | undefined> {
  const token = (answer as { token?: string } | undefined)?.token
  if (!token) return undefined
  return (await findTeacherToken(tx, 'teacher_sessions', digest(token), instant(now)))?.teacherId
}

function replay(caller: Caller, { name, body }: Write, receipt: Receipt): unknown {
  const remake = REMADE[name]
  if (remake) return remake(caller as Visitor, body as never, receipt)
  if (receipt.answer === null)
    throw new ApiError('not_found', 'That was saved, but has since been deleted.')
  return JSON.parse(receipt.answer)
}

/** Whether this very write is what ended the session with this token. */
export const endedSession = async (
  context: Context,
  token: string,
  write: Write,
): Promise<boolean> =>
  ENDS_SESSION.includes(write.name) &&
  !!(await findReceipt(context, receiptId(digest(token), write)))

/**
 * Runs a write, or repeats its answer if it has been done under the same key. The receipt is part
 * of the write's own transaction, so a crash leaves both or neither. A refusal leaves neither.
 */
export async function runOnce(
  caller: Caller & { teacherId?: string; tokenHash?: string },
  write: Write,
  run: (caller: Caller) => Promise<unknown>,
): Promise<unknown> {
  const { name, key } = write
  if (WITHOUT_RECEIPT.includes(name)) return run(caller)
  const schema = SHAPES[ENDPOINTS[name].answer]
  const teacherId = ENDS_SESSION.includes(name) ? undefined : caller.teacherId
  const id = key && receiptId(teacherId ?? caller.tokenHash ?? '', write)

  const commit: Caller['commit'] = (work) =>
    caller.commit(async (tx) => {
      if (id) {
        await caller.store.lock(tx, { key: `receipt:${id}` })
        if (await findReceipt(caller, id, tx)) throw new Error('Done meanwhile.')
      }
      const answer = await work(tx)
      if (teacherId && write.id && routeOf(name).method === 'DELETE')
        await forgetMentions(tx, teacherId, write.id)
      if (id) {
        await keepReceipt(tx, {
          id,
          teacherId: teacherId ?? (await signedInBy(tx, answer, caller.now())) ?? null,
          expiresAt: instant(caller.now() + LIFETIME),
          answer:
            name in REMADE
              ? null
              : JSON.stringify(answer === undefined ? null : schema.parse(answer)),
        })
      }
      return answer
    })

  const earlier = id && (await findReceipt(caller, id))
  if (earlier) return replay(caller, write, earlier)
  try {
    return await run({ ...caller, commit })
  } catch (error) {
    // The same write, sent twice at once: the first has committed since the look above.
    const meanwhile = id && (await findReceipt(caller, id))
    if (!meanwhile) throw error
    return replay(caller, write, meanwhile)
  }
}
