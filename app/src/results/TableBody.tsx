import { TOTAL, type ReportRow } from '@classround/core'
import { memo, useEffect, useMemo, useRef, useState, type ReactNode, type Ref } from 'react'
import {
  Animated,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollView,
} from 'react-native'
import { useInk } from '../theme/LookProvider'
import { GAP } from '../theme/measures'
import { Card } from '../ui/Card'
import { usePageScroll } from '../ui/pageScroll'
import { Heading, Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import {
  cellText,
  isStudent,
  MARK,
  noteOf,
  spokenRow,
  type FigureColumn,
  type TableLine,
} from './tableModel'
import type { TeamSummary } from './teamModel'
import { NO_TEAM } from './teamWording'
import { TABLE_TEXT_CAP, type TableLayout } from './useTableLayout'

/** Only the rows on screen exist, and this many on either side. They change a few at a time. */
const MARGIN = 10
const STRIDE = 4

interface RowProps {
  row: ReportRow
  columns: FigureColumn[]
  layout: TableLayout
  /** Under a team's heading, a row need not name its team. */
  grouped: boolean
  onOpen?: (row: ReportRow) => void
}

const cell = { size: 'small', maxFontSizeMultiplier: TABLE_TEXT_CAP } as const

const NameCell = memo(function NameCell({
  row,
  columns,
  layout,
  grouped,
  onOpen,
}: RowProps): ReactNode {
  const note = noteOf(row, grouped)
  const frame = {
    'aria-label': spokenRow(row, columns, note),
    style: [styles.name, { height: layout.rowHeight, borderColor: useInk().divider }],
  }
  const name = { ...cell, weight: 'medium', tone: onOpen ? 'accent' : 'text' } as const
  const content = (
    <>
      <View style={styles.nameLine}>
        <Text {...name} numberOfLines={note ? 1 : 2} style={styles.clipped}>
          {row.displayName}
        </Text>
        {/* Apart from the name, so that cutting a long one short never takes its number. */}
        {row.namesake > 1 && <Text {...name}>{`\u00a0(${row.namesake})`}</Text>}
      </View>
      {!!note && (
        <Text
          {...cell}
          size="caption"
          weight={row.withheld ? 'bold' : 'regular'}
          tone={row.withheld ? 'warning' : 'muted'}
          numberOfLines={1}
        >
          {note}
        </Text>
      )}
    </>
  )
  return onOpen ? (
    <Touchable {...frame} onPress={() => onOpen(row)}>
      {content}
    </Touchable>
  ) : (
    <View {...frame} accessible role="group">
      {content}
    </View>
  )
})

const FigureCells = memo(function FigureCells({
  row,
  columns,
  layout,
  onOpen,
}: RowProps): ReactNode {
  const { divider, tint } = useInk()
  // The name is the row's one stop for a keyboard or a screen reader.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      disabled={!onOpen}
      onPress={() => onOpen?.(row)}
      style={({ pressed }) => [
        styles.figures,
        { height: layout.rowHeight, borderColor: divider },
        pressed && { backgroundColor: tint },
      ]}
    >
      {columns.map(({ key, remark }, index) => {
        const note = remark?.(row)
        return (
          <Text
            key={key}
            {...cell}
            weight={key === TOTAL || key === MARK ? 'bold' : 'regular'}
            tone={note?.warns ? 'warning' : 'text'}
            style={[styles.figure, { width: layout.widths[index] }]}
          >
            {cellText(row, key)}
            {note && (
              <Text
                {...cell}
                size="caption"
                weight={note.warns ? 'bold' : 'regular'}
                tone={note.warns ? 'warning' : 'muted'}
              >{`\n${note.text}`}</Text>
            )}
          </Text>
        )
      })}
    </Pressable>
  )
})

/** It is pinned with the names, and reaches across the figures. */
const TeamHeading = memo(function TeamHeading({
  team: { name, facts, concern },
  layout,
}: {
  team: TeamSummary
  layout: TableLayout
}): ReactNode {
  const size = { width: layout.room, height: layout.rowHeight }
  return (
    <View style={[styles.team, size, { backgroundColor: useInk().field }]}>
      <Heading {...cell} numberOfLines={1} ellipsizeMode="middle">
        {name ?? NO_TEAM}
      </Heading>
      <Text {...cell} size="caption" tone="muted" numberOfLines={1}>
        {!!concern && (
          <Text {...cell} size="caption" weight="bold" tone="warning">
            {'Talk to them · '}
          </Text>
        )}
        {facts}
      </Text>
    </View>
  )
})

interface TableBodyProps extends Omit<RowProps, 'row'> {
  rows: TableLine[]
  scrollX: Animated.Value
  scroller: Ref<ScrollView>
}

/** Names stay put while the figures scroll sideways. Each name speaks its whole row. */
export function TableBody({ rows, scrollX, scroller, ...shared }: TableBodyProps): ReactNode {
  const { rowHeight, nameWidth, fullWidth } = shared.layout
  const page = usePageScroll()
  const top = useRef(0)
  const [topRow, setTopRow] = useState(0)
  useEffect(
    () =>
      page?.subscribe(() =>
        setTopRow(STRIDE * Math.floor((page.offset() - top.current) / rowHeight / STRIDE)),
      ),
    [page, rowHeight],
  )
  const count = Math.ceil(useWindowDimensions().height / rowHeight) + 2 * MARGIN
  const first = Math.max(0, Math.min(topRow - MARGIN, rows.length - count))
  const last = Math.max(topRow, 0) + count - MARGIN
  // Keyed by position, so that a new sort rewrites the cells instead of rebuilding them.
  const shown = rows.slice(first, last).map((row, index) => ({ row, position: first + index }))
  const span = { height: rows.length * rowHeight, paddingTop: first * rowHeight }
  const onScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: Platform.OS !== 'web',
      }),
    [scrollX],
  )
  return (
    <Card style={styles.body} onLayout={({ nativeEvent }) => (top.current = nativeEvent.layout.y)}>
      <View style={[span, styles.names, { width: nameWidth }]}>
        {shown.map(({ row, position }) =>
          isStudent(row) ? (
            <NameCell key={position} row={row} {...shared} />
          ) : (
            <TeamHeading key={position} team={row} layout={shared.layout} />
          ),
        )}
      </View>
      <Animated.ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        role="group"
        aria-label="Figures"
        tabIndex={0}
        onScroll={onScroll}
        scrollEventThrottle={1}
      >
        <View aria-hidden style={[span, { width: fullWidth }]}>
          {shown.map(({ row, position }) =>
            isStudent(row) ? (
              <FigureCells key={position} row={row} {...shared} />
            ) : (
              <View key={position} style={{ height: rowHeight }} />
            ),
          )}
        </View>
      </Animated.ScrollView>
    </Card>
  )
}

const styles = StyleSheet.create({
  // The negative margin closes the page's gap, joining this to the header above.
  body: {
    flexDirection: 'row',
    gap: 0,
    padding: 0,
    marginTop: -GAP.md - 2,
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
    overflow: 'hidden',
  },
  names: { zIndex: 1 },
  team: { justifyContent: 'center', paddingHorizontal: GAP.gutter, pointerEvents: 'none' },
  nameLine: { flexDirection: 'row', alignItems: 'flex-end' },
  clipped: { flexShrink: 1, minWidth: 0 },
  name: { justifyContent: 'center', borderTopWidth: 1, paddingLeft: GAP.gutter },
  figures: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1 },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
})
