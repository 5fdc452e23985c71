import { ApiError, foldText, LIMITS, shownName, stateObstacle, sum } from '@classround/core'
import type { Answer, Body, ReviewComment } from '@classround/core'
import type { TeacherCaller } from '../context'
import { groupBy } from '../db/store'
import { pacer } from '../pacing'
import { Listing } from '../paging'
import { hasShowableComments, readStandings, type Standing } from '../participation'
import { readPeriod } from '../periods/queries'
import { refusal } from '../periods/transition'
import * as queries from './queries'

/** Those whose comments may be read now, in name order. Every read of a review starts here. */
async function recipientsIn(
  { store: { sql }, now }: TeacherCaller,
  id: string,
): Promise<Standing[]> {
  const period = await readPeriod(sql, id, now())
  const wrongState = stateObstacle('review', period.state)
  if (wrongState) throw refusal([wrongState])
  if (!period.reviewed) throw new ApiError('review_not_opened', 'Open the comment review first.')
  return (await readStandings(sql, id)).subjects.filter(hasShowableComments)
}

export const listComments = async (
  caller: TeacherCaller,
  id: string,
): Promise<Listing<ReviewComment>> =>
  Listing.of(await recipientsIn(caller, id), (one) =>
    queries.selectComments(caller.store.sql, id, one.id),
  )

const isHidden = ({ status }: Pick<ReviewComment, 'status'>): boolean => status === 'hidden'

interface Survey {
  everyone: Awaited<ReturnType<typeof recipientsIn>>
  /** The comments that are flagged or hidden, and the same by recipient. */
  marked: queries.Marked[]
  markedFor: Map<string, queries.Marked[]>
}

async function survey(caller: TeacherCaller, id: string): Promise<Survey> {
  const everyone = await recipientsIn(caller, id)
  const ids = everyone.map((one) => one.id)
  const marked = await queries.selectMarked(caller.store.sql, id, ids)
  return { everyone, marked, markedFor: groupBy(marked, (one) => one.targetStudentId) }
}

export async function countComments(
  caller: TeacherCaller,
  id: string,
): Promise<Answer<'countComments'>> {
  const { sql } = caller.store
  const { everyone, marked, markedFor } = await survey(caller, id)
  const pace = pacer()
  const recipients = []
  for (const one of everyone) {
    const total = await queries.countComments(sql, id, one.id)
    const theirs = markedFor.get(one.id) ?? []
    const flagged = theirs.filter(({ flags }) => flags).length
    if (total > 0)
      recipients.push({ ...one, total, flagged, hidden: theirs.filter(isHidden).length })
    await pace()
  }
  return {
    total: sum(recipients.map(({ total }) => total)),
    flagged: sum(recipients.map(({ flagged }) => flagged)),
    hidden: sum(recipients.map(({ hidden }) => hidden)),
    hiddenIds: marked
      .filter(isHidden)
      .map((one) => one.id)
      .slice(0, LIMITS.commentsPerRequest),
    recipients,
  }
}

/** One page, in an order that depends only on the texts, the recipients' names and the random ids. */
export async function searchComments(
  caller: TeacherCaller,
  id: string,
  { show = 'all', text = '', about, from }: Body<'searchComments'>,
): Promise<Answer<'searchComments'>> {
  const { sql } = caller.store
  const { everyone, markedFor } = await survey(caller, id)
  const words = foldText(text).split(/\s+/).filter(Boolean)

  const groups = [true, false].flatMap((flagged) =>
    everyone.map((recipient) => ({ flagged, recipient })),
  )
  // If that recipient has gone, the list starts again.
  const start = groups.findIndex(
    ({ flagged, recipient }) => flagged === from?.flagged && recipient.id === from.targetStudentId,
  )
  const pace = pacer()
  const comments: ReviewComment[] = []
  for (const [index, { flagged, recipient }] of groups.entries()) {
    const fits = (flags: number, status: ReviewComment['status']): boolean =>
      flags > 0 === flagged &&
      (show === 'all' || (show === 'hidden' ? status === 'hidden' : flagged))
    const mayHave =
      (show === 'all' && !flagged) ||
      markedFor.get(recipient.id)?.some(({ flags, status }) => fits(flags, status))
    if (index < start || recipient.id !== (about ?? recipient.id) || !mayHave) continue

    const name = foldText(shownName(recipient))
    const sought = words.filter((word) => !name.includes(word))
    for (const comment of await queries.selectComments(sql, id, recipient.id)) {
      if (!fits(comment.flags.length, comment.status) || (index === start && comment.id < from!.id))
        continue
      const folded = sought.length > 0 ? foldText(comment.text) : ''
      if (!sought.every((word) => folded.includes(word))) continue
      if (comments.length === LIMITS.commentsPerPage)
        return { comments, next: { flagged, targetStudentId: recipient.id, id: comment.id } }
      comments.push(comment)
    }
    await pace()
  }
  return { comments, next: null }
}
