import { sum } from '@classround/core'
import { useMemo } from 'react'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { COLUMN, GAP } from '../theme/measures'
import { MARK, type FigureColumn } from './tableModel'

/** Past this, larger text would leave no room for figures beside the names. */
export const TABLE_TEXT_CAP = 1.5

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
    const nameWidth = Math.round(Math.min(room * share, 190 * zoom))
    const least = columns.map(({ narrow }) => (narrow ? 62 : room > 700 ? 76 : 98) * zoom)
    const spare = Math.max(0, room - nameWidth - GAP.gutter - sum(least))
    const widths = least.map((size) => Math.floor(size + spare / columns.length))
    return {
      scrolls: spare === 0,
      rowHeight: Math.round(48 * zoom),
      room,
      nameWidth,
      widths,
      fullWidth: sum(widths) + GAP.gutter,
    }
  }, [columns, width, fontScale, left, right])
}
