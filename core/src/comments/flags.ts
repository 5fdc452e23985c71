import type { CommentFlag } from '../contract/comments'
import { foldText } from '../text'
import { insultFinder } from './insults'
import { mentionFinder } from './mentions'

/** Their order is a stored format: each is a bit, from the lowest. */
export const COMMENT_FLAGS: CommentFlag[] = ['insult', 'name']

/**
 * Makes a check of comments, for each recipient in turn. A comment may name its recipients, and is
 * flagged if it names any of these others, since a signature gives its writer away.
 */
export function commentChecker(
  names: string[],
): (recipients: string[]) => (text: string) => CommentFlag[] {
  const insults = insultFinder()
  return (recipients) => {
    const mentions = mentionFinder(names, recipients)
    return (text) => {
      const folded = foldText(text)
      const found = { insult: insults(folded), name: mentions(text, folded) }
      return COMMENT_FLAGS.filter((flag) => found[flag])
    }
  }
}
