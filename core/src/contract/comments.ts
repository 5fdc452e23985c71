import * as z from 'zod'
import { LIMITS } from '../limits'
import { boundedList, lineText } from './fields'
import { named } from './classes'

const commentStatus = z.enum(['approved', 'hidden'])
const commentFlag = z.enum(['insult', 'name'])

export const commentChange = z.object({ status: commentStatus })
export const approvalInput = z.object({
  /** The hidden comments that the teacher was asked about. Any hidden since then stay hidden. */
  ids: boundedList(
    z.guid(),
    LIMITS.commentsPerRequest,
    `Approve at most ${LIMITS.commentsPerRequest} comments at a time.`,
  ),
})

const reviewComment = z.object({
  id: z.string(),
  targetStudentId: z.string(),
  text: z.string(),
  status: commentStatus,
  flags: z.array(commentFlag),
})
export const reviewAnswer = z.array(reviewComment)

/** A place in the review's order: flagged first, then by recipient, then by random id. */
const place = z.object({ flagged: z.boolean(), targetStudentId: z.guid(), id: z.guid() })

export const commentSearch = z.object({
  show: z.enum(['all', 'flagged', 'hidden']).optional(),
  /** Words that must all be in a comment or its recipient's name. */
  text: lineText('A search', LIMITS.comment).optional(),
  /** Only the comments about this student or team. */
  about: z.guid().optional(),
  /** The page begins with the comment at this place, or the first one after it. */
  from: place.optional(),
})
export const commentPage = z.object({ comments: reviewAnswer, next: place.nullable() })

const counts = { total: z.number(), flagged: z.number(), hidden: z.number() }

export const commentCounts = z.object({
  ...counts,
  /** As many as one approval takes. */
  hiddenIds: z.array(z.string()),
  /** In name order, leaving out those with no comment. */
  recipients: z.array(z.object({ id: z.string(), ...named, ...counts })),
})

export type CommentStatus = z.output<typeof commentStatus>
export type CommentFlag = z.output<typeof commentFlag>
export type CommentPlace = z.output<typeof place>
export type ReviewComment = z.output<typeof reviewComment>
