import { sum } from '@classround/core'
import { useMemo } from 'react'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { COLUMN, GAP } from '../theme/measures'
import type { FigureColumn } from './tableModel'

/** Past this, larger text would leave no room for figures beside the names. */
export const TABLE_TEXT_CAP = 1.5

export interface TableLayout {
  rowHeight: number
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
    const nameWidth = Math.round(Math.min(room * 0.37, 190 * zoom))
    const least = columns.map((_, index) => (index < 2 ? 62 : room > 700 ? 76 : 98) * zoom)
    const spare = Math.max(0, room - nameWidth - GAP.gutter - sum(least))
    const widths = least.map((size) => Math.floor(size + spare / columns.length))
    return {
      scrolls: spare === 0,
      rowHeight: Math.round(48 * zoom),
      nameWidth,
      widths,
      fullWidth: sum(widths) + GAP.gutter,
    }
  }, [columns, width, fontScale, left, right])
}
