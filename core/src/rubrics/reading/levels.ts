import { LIMITS } from '../../limits'
import { matchPoints, nullIfBlank, scaleRange, type Scale } from '../scale'
import { soundsBest, soundsWorst } from './headings'
import { excerpt, sampleOf, type Inquiry, type Level, type Outline } from './outline'

export interface Laid {
  scale: Scale
  /** Each criterion's descriptions, lowest first. */
  texts: string[][]
  /** Each criterion's top points, where the points were uneven. */
  tops?: number[]
}

const pointsOf = (levels: Level[]): number[] => levels.map(({ points }) => points ?? NaN)

const isRanked = (levels: Level[]): boolean =>
  pointsOf(levels).every(Number.isFinite) && new Set(pointsOf(levels)).size === levels.length

function bestIsFirst(levels: Level[], inquiry: Inquiry): boolean {
  const end = (value: string, { label, points, text }: Level) => ({
    value,
    label: excerpt(label) || String(points ?? `The ${value} column`),
    sample: sampleOf([text]),
  })
  const answer = inquiry.ask({
    id: 'best',
    text: 'Which end of the scale is best?',
    options: [end('first', levels[0]!), end('last', levels.at(-1)!)],
  })
  return answer === 'first'
}

/** Every criterion's levels from worst to best. Points decide, unless the labels deny them. */
function worstFirst({ entries, exported }: Outline, inquiry: Inquiry): Level[][] {
  const lists = entries.map(({ levels }) => levels)
  const ranked = lists.every(isRanked)
  const ordered = ranked ? lists.map((l) => [...l].sort((a, b) => a.points! - b.points!)) : lists
  const widest = ordered.reduce((a, b) => (b.length > a.length ? b : a))
  const denied = !exported && (soundsBest(widest[0]!.label) || soundsWorst(widest.at(-1)!.label))
  if ((ranked && !denied) || !bestIsFirst(widest, inquiry)) return ordered
  if (ranked) inquiry.notes.push('Higher scores are better here, so the numbers are turned round.')
  return ordered.map((levels) =>
    [...levels]
      .reverse()
      .map((level, at) => (ranked ? { ...level, points: levels[at]!.points } : level)),
  )
}

/** Puts every criterion on one scale of consecutive points. */
export function layLevels(outline: Outline, size: number, inquiry: Inquiry): Laid {
  const lists = worstFirst(outline, inquiry)
  const ranked = lists.every(isRanked)
  const lowest = lists.find((levels) => levels.length === size)![0]!.points ?? NaN
  const even =
    ranked &&
    Number.isInteger(lowest) &&
    lowest >= 0 &&
    lowest + size - 1 <= LIMITS.scalePoint &&
    lists.every((l) => l.length === size && l.every(({ points }, at) => points === lowest + at))
  const scaleMin = even ? lowest : lowest === 0 || size > LIMITS.scalePoint ? 0 : 1

  const spread = lists.map((levels): (Level | undefined)[] =>
    levels.length < 2
      ? [...Array<undefined>(size - 1), levels[0]]
      : matchPoints(levels.length, size, () => true).map((from) => levels[from ?? -1]),
  )
  const labelsAt = Array.from({ length: size }, (_, at) => [
    ...new Set(spread.flatMap((levels) => levels[at]?.label || [])),
  ])
  const shared = labelsAt.every((labels) => new Set(labels.map((l) => l.toLowerCase())).size < 2)
  const scale = {
    scaleMin,
    scaleMax: scaleMin + size - 1,
    scaleLabels: shared ? nullIfBlank(labelsAt.map(([label = '']) => label)) : null,
  }
  if (ranked && !even) {
    const sets = [...new Set(lists.map((levels) => pointsOf(levels).join(', ')))]
    inquiry.notes.push(
      `The points (${sets.slice(0, 3).join('; ')}${sets.length > 3 ? '; …' : ''}) are uneven or do not fit a scale, so the levels are laid in order on ${scaleRange(scale)}.`,
    )
  }
  if (lists.some((levels) => levels.length < size)) {
    inquiry.notes.push('A criterion with fewer levels has them spread from lowest to highest.')
  }
  if (!shared) {
    inquiry.notes.push(
      'The criteria name their levels differently, so each name is in its description.',
    )
  }
  return {
    scale,
    texts: spread.map((levels) =>
      levels.map((level) => [!shared && level?.label, level?.text].filter(Boolean).join(': ')),
    ),
    tops: ranked && !even ? lists.map((levels) => levels.at(-1)?.points ?? NaN) : undefined,
  }
}
