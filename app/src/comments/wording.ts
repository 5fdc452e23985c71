import { MIN_EVALUATORS, type CommentFlag, type Period } from '@classround/core'

export const FLAG_REASONS: Record<CommentFlag, string> = {
  insult: 'May be an insult',
  name: 'Names a classmate',
}

export const FLAGS_NOTE =
  'Flags are a rough aid, for English only, and miss things. Students get every comment that you do not hide.'

/** Comments reach a sheet only once their review has begun. */
export const lacksComments = ({ comments, commentsClosed }: Period): boolean =>
  comments !== 'off' && !commentsClosed

export const printWarning = (period: Period): string | undefined =>
  lacksComments(period)
    ? 'This prints without comments, because you have not reviewed them yet.'
    : undefined

const NAMED = 12

/** Names only: a count of their comments would say something about a withheld result. */
export function droppedText(names: string[]): string {
  const rest = names.length > NAMED ? ` and ${names.length - NAMED} more` : ''
  return `Any comments about ${names.slice(0, NAMED).join(', ')}${rest} are dropped, even if they now reach ${MIN_EVALUATORS} evaluations: with so few writers, a comment would give its writer away.`
}
