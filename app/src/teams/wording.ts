import { plural } from '@classround/core'

const MOST_NAMED = 20

/** "6 teams of 5", "2 teams of 6 and 3 of 5" or "7 teams of 3 to 6". */
export function shapeText(sizes: number[]): string {
  const [least, most] = [Math.min(...sizes), Math.max(...sizes)]
  const largest = sizes.filter((size) => size === most).length
  if (least === most) return `${plural(sizes.length, 'team')} of ${most}`
  return new Set(sizes).size === 2
    ? `${plural(largest, 'team')} of ${most} and ${sizes.length - largest} of ${least}`
    : `${sizes.length} teams of ${least} to ${most}`
}

export const nameList = (names: string[]): string =>
  names.slice(0, MOST_NAMED).join(', ') +
  (names.length > MOST_NAMED ? ` and ${names.length - MOST_NAMED} more` : '')
