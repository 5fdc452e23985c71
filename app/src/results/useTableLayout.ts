import { sum } from '@classround/core'
import { useMemo } from 'react'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { keepsWordsWhole, wrapLines } from '../printing/lines'
import { COLUMN, GAP } from '../theme/measures'
import { MARK, type FigureColumn } from './tableModel'

/** Past this, larger text would leave no room for figures beside the names. */
export const TABLE_TEXT_CAP = 1.5

export const HEADING_LINES = 3
/** `around` is the padding and the arrow. The estimate of text is generous, so an em is small. */
const HEADING = { em: 11, around: 24, least: 66, mostForLines: 150, most: 320 }

/** The narrowest column in which no word of a title breaks, and a long title has room. */
function headingWidth(title: string): number {
  const fits = (width: number): boolean => {
    const ems = (width - HEADING.around) / HEADING.em
    return (
      keepsWordsWhole(title, ems) &&
      (width >= HEADING.mostForLines || wrapLines(title, ems).length <= HEADING_LINES)
    )
  }
  let width = HEADING.least
  while (width < HEADING.most && !fits(width)) width += 6
  return width
}

export interface TableLayout {
  rowHeight: number
  /** Of the table as it is seen, and of its pinned names. */
  room: number
  nameWidth: number
  /** Of each figure column, in order, and of them all. */
  widths: number[]
  fullWidth: number
  scrolls: boolean
}

/** Fixed sizes, so that the pinned names, the pinned header and the scrolling figures line up. */
export function useTableLayout(columns: FigureColumn[]): TableLayout {
  const { width, fontScale } = useWindowDimensions()
  const { left, right } = useSafeAreaInsets()
  return useMemo(() => {
    const zoom = Math.min(Math.max(fontScale, 1), TABLE_TEXT_CAP)
    const room = Math.min(width, COLUMN.wide) - left - right - 2 * GAP.gutter - 2
    // The mark must fit beside the total and the factor on the smallest phone.
    const share = columns.some(({ key }) => key === MARK) ? 0.33 : 0.37
    const least = columns.map((column) =>
      Math.ceil((column.width ?? headingWidth(column.title)) * zoom),
    )
    const unused = Math.min(room - GAP.gutter - sum(least), room / 2, 300 * zoom)
    const nameWidth = Math.floor(Math.max(Math.min(room * share, 190 * zoom), unused))
    const spare = room - nameWidth - GAP.gutter - sum(least)
    const widths = least.map((size) => Math.floor(size + Math.max(0, spare) / columns.length))
    return {
      scrolls: spare < 0,
      rowHeight: Math.round(48 * zoom),
      room,
      nameWidth,
      widths,
      fullWidth: sum(widths) + GAP.gutter,
    }
  }, [columns, width, fontScale, left, right])
}
