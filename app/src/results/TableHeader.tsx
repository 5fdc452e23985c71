import { sum } from '@classround/core'
import { useEffect, useRef, type ReactNode } from 'react'
import { Animated, Platform, StyleSheet, View } from 'react-native'
import { CORNER, GAP } from '../theme/measures'
import { Card } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { SlideBar } from './SlideBar'
import { BY_NAME, type FigureColumn, type Sort } from './tableModel'
import { HEADING_LINES, TABLE_TEXT_CAP, type TableLayout } from './useTableLayout'

interface TableHeaderProps {
  columns: FigureColumn[]
  layout: TableLayout
  sort: Sort
  onSort: (sort: Sort) => void
  /** How far the figures below have scrolled. */
  scrollX: Animated.Value
  onSlide: (x: number) => void
}

export function TableHeader({
  columns,
  layout,
  sort,
  onSort,
  scrollX,
  onSlide,
}: TableHeaderProps): ReactNode {
  const { nameWidth, widths, fullWidth, room } = layout
  const slid = useRef(0)
  useEffect(() => {
    const listener = scrollX.addListener(({ value }) => (slid.current = value))
    return () => scrollX.removeListener(listener)
  }, [scrollX])
  // A click focuses too, and must not move the heading from under the pointer.
  const isSeen = (x: number, width: number): boolean =>
    x >= slid.current && x + width <= slid.current + room - nameWidth

  function heading({ key, title }: FigureColumn, width: number, x?: number): ReactNode {
    const active = sort.column === key
    return (
      <Touchable
        key={key}
        aria-label={`Sort by ${title}${active ? `, now ${sort.descending ? 'descending' : 'ascending'}` : ''}`}
        onPress={() => onSort({ column: key, descending: active && !sort.descending })}
        onFocus={() => x !== undefined && !isSeen(x, width) && onSlide(x)}
        style={[styles.heading, { width }, key === BY_NAME && styles.name]}
      >
        <Text
          size="caption"
          weight={active ? 'bold' : 'medium'}
          tone={active ? 'accent' : 'muted'}
          numberOfLines={HEADING_LINES}
          maxFontSizeMultiplier={TABLE_TEXT_CAP}
          style={styles.title}
        >
          {title}
        </Text>
        {active && <Icon name={sort.descending ? 'arrow-down' : 'arrow-up'} size={12} />}
      </Touchable>
    )
  }
  return (
    <Card style={styles.header}>
      <View style={styles.row}>
        {heading({ key: BY_NAME, title: 'Student' }, nameWidth)}
        <View style={styles.window}>
          <Animated.View
            style={[
              styles.row,
              { width: fullWidth, transform: [{ translateX: Animated.multiply(scrollX, -1) }] },
            ]}
          >
            {columns.map((column, index) =>
              heading(column, widths[index]!, sum(widths.slice(0, index))),
            )}
          </Animated.View>
        </View>
      </View>
      {layout.scrolls && <SlideBar {...{ layout, scrollX, onSlide }} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  header: { padding: 0, gap: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  // A browser scrolls a hidden overflow to show a focused child, which would misalign the columns.
  window: {
    flex: 1,
    minWidth: 0,
    overflow: (Platform.OS === 'web' ? 'clip' : 'hidden') as 'hidden',
    borderTopRightRadius: CORNER.card,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingLeft: 6,
    paddingTop: GAP.xs,
  },
  name: { justifyContent: 'flex-start', paddingLeft: GAP.gutter },
  title: { flexShrink: 1, textAlign: 'right' },
})
