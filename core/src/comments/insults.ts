import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity'
import { remembering } from './remembering'

/** Unkind without being obscene, so the library has none of them. */
// prettier-ignore
const PUT_DOWN = new RegExp(
  `\\b(${[
    'stupid', 'dumb(ass|est)?', 'idiot(s|ic)?', 'moron(s|ic)?', 'imbecile', 'losers?', 'useless', 'worthless',
    'pathetic', 'hopeless', 'brainless', 'clueless', 'lazy', 'ugly', 'fatty', 'freak', 'weirdo', 'creep',
    'jerk', 'dork', 'annoying', 'disgusting', 'stinks?', 'smelly', 'sucks?', 'sucked', 'kys', 'stfu',
    'shut up', 'kill (yo)?urself', 'go die', 'no friends', 'hates? (you|u|him|her|them)',
    '(nobody|no ?one) (likes|wants)', 'waste of (space|air|oxygen)', 'dead ?weight',
    "(you'?re|ur|(you|u) (are|r)|s?he'?s|s?he is) (so |such |just )?(an? )?(fat|thick|gross|trash|rubbish|garbage|clown|joke|pig|cow|failure|the worst|terrible|awful)",
  ].join('|')})\\b`,
)

let matcher: RegExpMatcher | undefined
const isObscene = (text: string): boolean =>
  (matcher ??= new RegExpMatcher({
    ...englishDataset.build(),
    ...englishRecommendedTransformers,
  })).hasMatch(text)

/**
 * Makes a rough check for insults in English. The library is slow and a class repeats its words, so
 * it is asked about each word once, and about a whole text only to confirm a word in its context.
 */
export function insultFinder(): (folded: string, words: string[]) => boolean {
  const isSuspect = remembering(isObscene)
  return (folded, words) =>
    PUT_DOWN.test(folded.replaceAll('’', "'")) || (words.some(isSuspect) && isObscene(folded))
}
