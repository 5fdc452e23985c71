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
  const mentionsExcept = mentionFinder(names)
  return (recipients) => {
    const mentions = mentionsExcept(recipients)
    return (text) => {
      const folded = foldText(text)
      const words = folded.split(/\s+/)
      const found = { insult: insults(folded, words), name: mentions(text, words) }
      return COMMENT_FLAGS.filter((flag) => found[flag])
    }
  }
}
