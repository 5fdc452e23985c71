import type { ReactNode } from 'react'
import { FlatList, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native'
import { COLUMN, GAP } from '../theme/measures'
import { listScroller } from './keyboard'
import { Footer, SCROLLING } from './Page'
import { useColumn } from './Screen'
import { Stack } from './Stack'
import { layOutGroups, layOutItems, type TileGroup } from './tileLines'
import { useRoomy } from './useRoomy'

const LEAST_WIDTH = { tight: 144, roomy: 196 }
/** Enough to fill the first screen. */
const FIRST_TILES = 48

interface TileGridProps<T> {
  items: T[]
  /** Return a memoised component, and a tile renders again only when its item changes. */
  renderTile: (item: T) => ReactNode
  /** The same items, to be shown as columns under headings. */
  groups?: (TileGroup<T> & { heading: ReactNode })[]
  above?: ReactNode
  empty?: ReactNode
  footer?: ReactNode
}

const oneOf = (count: number): ViewStyle => ({ width: `${Math.floor(10_000 / count) / 100}%` })

/** A wide page of tiles, as many across as fit. Only the lines near the screen exist. */
export function TileGrid<T extends { id: string }>({
  items,
  renderTile,
  groups,
  above,
  empty,
  footer,
}: TileGridProps<T>): ReactNode {
  const { width, fontScale } = useWindowDimensions()
  const least = LEAST_WIDTH[useRoomy() && !groups ? 'roomy' : 'tight'] * Math.max(1, fontScale)
  const columns = Math.max(1, Math.floor((Math.min(width, COLUMN.wide) - 2 * GAP.gutter) / least))
  const { lines, perLine, span } = groups
    ? layOutGroups(groups, columns)
    : layOutItems(items, columns)
  const headings = new Map(groups?.map(({ key, heading }) => [key, heading]))
  return (
    <>
      <FlatList
        {...SCROLLING}
        renderScrollComponent={listScroller}
        data={lines}
        keyExtractor={([first]) => first!.key}
        renderItem={({ item: line }) => (
          <View style={styles.line}>
            {line.map(({ key, items }) => (
              <View key={key} style={oneOf(perLine)}>
                {headings.get(key)}
                <View style={styles.tiles}>
                  {items.map((item) => (
                    <View key={item.id} style={[styles.cell, oneOf(span)]}>
                      {renderTile(item)}
                    </View>
                  ))}
                </View>
              </View>
            ))}
          </View>
        )}
        initialNumToRender={Math.ceil((FIRST_TILES * lines.length) / Math.max(1, items.length))}
        windowSize={7}
        ListHeaderComponent={<Stack style={styles.above}>{above}</Stack>}
        ListEmptyComponent={<View>{empty}</View>}
        contentContainerStyle={[useColumn(), styles.content]}
      />
      <Footer>{footer}</Footer>
    </>
  )
}

const styles = StyleSheet.create({
  content: { paddingVertical: GAP.sm },
  above: { paddingBottom: GAP.xs },
  line: { flexDirection: 'row', marginHorizontal: -2 },

  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { padding: 2 },
})
