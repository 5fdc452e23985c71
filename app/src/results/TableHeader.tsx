import { sum } from '@classround/core'
import type { ReactNode } from 'react'
import { Animated, Platform, StyleSheet, View } from 'react-native'
import { CORNER, GAP } from '../theme/measures'
import { Card } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { BY_NAME, type FigureColumn, type Sort } from './tableModel'
import { TABLE_TEXT_CAP, type TableLayout } from './useTableLayout'

interface TableHeaderProps {
  columns: FigureColumn[]
  layout: TableLayout
  sort: Sort
  onSort: (sort: Sort) => void
  /** How far the figures below have scrolled. */
  scrollX: Animated.Value
  onFocusColumn: (x: number) => void
}

export function TableHeader({
  columns,
  layout: { nameWidth, widths, fullWidth },
  sort,
  onSort,
  scrollX,
  onFocusColumn,
}: TableHeaderProps): ReactNode {
  function heading({ key, title }: FigureColumn, width: number, x?: number): ReactNode {
    const active = sort.column === key
    return (
      <Touchable
        key={key}
        aria-label={`Sort by ${title}${active ? `, now ${sort.descending ? 'descending' : 'ascending'}` : ''}`}
        onPress={() => onSort({ column: key, descending: active && !sort.descending })}
        onFocus={() => x !== undefined && onFocusColumn(x)}
        style={[styles.heading, { width }, key === BY_NAME && styles.name]}
      >
        <Text
          size="caption"
          weight={active ? 'bold' : 'medium'}
          tone={active ? 'accent' : 'muted'}
          numberOfLines={2}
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
    </Card>
  )
}

const styles = StyleSheet.create({
  header: { padding: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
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
    paddingLeft: GAP.xs,
  },
  name: { justifyContent: 'flex-start', paddingLeft: GAP.gutter },
  title: { flexShrink: 1, textAlign: 'right' },
})
