import { wrapLines } from '../printing/lines'
import { GAP } from '../theme/measures'
import type { ListedTeam } from './teamList'

const FONT = { most: 44, least: 16 }
export const LINE_HEIGHT = 1.3
export const BOARD_GAP = GAP.md
/** A card's padding and border, on both sides. */
const FRAME = 2 * (GAP.gutter + 1)
const NARROWEST_EMS = 7
const BOLD_WIDENING = 1.1
const MOST_IN_A_LIST = 15

export interface BoardLayout {
  fontSize: number
  columns: number
}

/** One name to a line, or all in a paragraph where they would not fit a screen's height. */
export const linesOf = ({ names }: ListedTeam): string[] =>
  names.length > MOST_IN_A_LIST ? [names.join(', ')] : names

export const cardWidth = (width: number, columns: number): number =>
  Math.floor((width - BOARD_GAP * (columns - 1)) / columns)

/** The largest type in which every team fits. Failing that the smallest, and the page scrolls. */
export function boardLayout(teams: ListedTeam[], width: number, height: number): BoardLayout {
  const mostColumns = (fontSize: number, ems: number): number =>
    Math.max(
      1,
      Math.min(
        teams.length,
        Math.floor((width + BOARD_GAP) / (ems * fontSize + FRAME + BOARD_GAP)),
      ),
    )

  function fits(fontSize: number, columns: number): boolean {
    const ems = (cardWidth(width, columns) - FRAME) / fontSize
    const lineCount = (team: ListedTeam): number =>
      wrapLines(team.title, ems / BOLD_WIDENING).length +
      linesOf(team).flatMap((line) => wrapLines(line, ems)).length
    let used = -BOARD_GAP
    for (let first = 0; first < teams.length && used <= height; first += columns) {
      const lines = Math.max(...teams.slice(first, first + columns).map(lineCount))
      used += lines * fontSize * LINE_HEIGHT + FRAME + BOARD_GAP
    }
    return used <= height
  }

  for (let fontSize = FONT.most; fontSize >= FONT.least; fontSize -= 2) {
    for (let columns = 1; columns <= mostColumns(fontSize, NARROWEST_EMS); columns++)
      if (fits(fontSize, columns)) return { fontSize, columns }
  }
  return { fontSize: FONT.least, columns: mostColumns(FONT.least, NARROWEST_EMS) }
}
