import { memo, useCallback, type ReactNode } from 'react'
import { FlatList, StyleSheet, View, type FlatListProps, type ListRenderItem } from 'react-native'
import { Surface, useLook } from '../theme/LookProvider'
import { CORNER, GAP } from '../theme/measures'
import { listScroller } from './keyboard'
import { Footer, SCROLLING } from './Page'
import { useColumn } from './Screen'
import { Divider, Stack } from './Stack'

interface SliceProps<T> {
  item: T
  first: boolean
  last: boolean
  renderRow: (item: T) => ReactNode
}

/** One row with its share of the card around the list. */
const Slice = memo(function Slice<T>({ item, first, last, renderRow }: SliceProps<T>): ReactNode {
  const { card, cardBorder } = useLook()
  return (
    <Surface value="card">
      <View
        style={[
          styles.slice,
          first ? styles.first : styles.joined,
          last && styles.last,
          { backgroundColor: card, borderColor: cardBorder },
        ]}
      >
        {!first && <Divider />}
        {renderRow(item)}
      </View>
    </Surface>
  )
}) as <T>(props: SliceProps<T>) => ReactNode

interface CardListProps<T> extends Pick<
  FlatListProps<T>,
  'onEndReached' | 'onViewableItemsChanged'
> {
  items: readonly T[]
  keyOf: (item: T) => string
  /** Keep it stable, and a row renders again only when its item changes. */
  renderRow: (item: T) => ReactNode
  /** Where one card ends and the next begins. */
  startsCard?: (item: T) => boolean
  above?: ReactNode
  below?: ReactNode
  empty?: ReactNode
  footer?: ReactNode
}

/** A page whose list may be long: only the rows near the screen exist. */
export function CardList<T>({
  items,
  keyOf,
  renderRow,
  startsCard,
  above,
  below,
  empty,
  footer,
  ...rest
}: CardListProps<T>): ReactNode {
  const renderItem = useCallback<ListRenderItem<T>>(
    ({ item, index }) => {
      const next = items[index + 1]
      return (
        <Slice
          item={item}
          renderRow={renderRow}
          first={index === 0 || !!startsCard?.(item)}
          last={next === undefined || !!startsCard?.(next)}
        />
      )
    },
    [items, renderRow, startsCard],
  )
  return (
    <>
      <FlatList
        {...SCROLLING}
        renderScrollComponent={listScroller}
        {...rest}
        data={items}
        keyExtractor={keyOf}
        renderItem={renderItem}
        initialNumToRender={14}
        windowSize={7}
        ListHeaderComponent={
          above ? (
            <Stack gap="md" style={styles.above}>
              {above}
            </Stack>
          ) : null
        }
        ListFooterComponent={<View>{below}</View>}
        ListEmptyComponent={<View>{empty}</View>}
        contentContainerStyle={[useColumn(), styles.content]}
      />
      <Footer>{footer}</Footer>
    </>
  )
}

const styles = StyleSheet.create({
  content: { paddingTop: GAP.md },
  above: { paddingBottom: GAP.md },
  slice: { borderLeftWidth: 1, borderRightWidth: 1, paddingHorizontal: GAP.gutter },
  // Overlapping hides the seam that fractional pixel ratios leave between rows.
  joined: { marginTop: -1 },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: CORNER.card,
    borderTopRightRadius: CORNER.card,
    paddingTop: GAP.xs,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: CORNER.card,
    borderBottomRightRadius: CORNER.card,
    paddingBottom: GAP.xs,
    marginBottom: GAP.md,
  },
})

export const idOf = (item: { id: string }): string => item.id
