import { averageHeading, shownName, termAverages, type Gradebook } from '@classround/core'
import { useCallback, useMemo, useState, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { studentText } from '../classes/studentText'
import { figureText } from '../results/wording'
import { COLUMN, GAP } from '../theme/measures'
import { IconButton } from '../ui/Button'
import { CardList } from '../ui/CardList'
import { NoMatch } from '../ui/Message'
import { useColumn } from '../ui/Screen'
import { Line, Stack } from '../ui/Stack'
import { Hint, Text } from '../ui/Text'
import { SearchField } from '../ui/TextField'
import { Touchable } from '../ui/Touchable'
import { useSearch } from '../ui/useSearch'

type Row = Gradebook['rows'][number]

const keyOf = ({ studentId }: Row): string => studentId

/** How wide a figure's column is, and how many periods fit beside the names and the average. */
function useColumns(): { width: number; fit: number } {
  const window = useWindowDimensions()
  const room = Math.min(window.width, COLUMN.wide) - 4 * GAP.gutter
  const width = (room > COLUMN.narrow ? 110 : 64) * Math.min(window.fontScale, 1.3)
  return { width, fit: Math.max(1, Math.floor((room - Math.min(200, room * 0.4)) / width) - 1) }
}

interface TermTableProps {
  gradebook: Gradebook
  onOpen: (studentId: string) => void
  footer: ReactNode
}

/** Students by periods. The latest periods that fit are shown, and arrows reach the earlier ones. */
export function TermTable({ gradebook, onOpen, footer }: TermTableProps): ReactNode {
  const { periods, rows } = gradebook
  const { width, fit } = useColumns()
  const [back, setBack] = useState(0)
  const first = Math.max(0, periods.length - fit - back)
  const shown = useMemo(() => periods.slice(first, first + fit), [periods, first, fit])
  const averages = useMemo(() => termAverages(gradebook), [gradebook])
  const average = averageHeading(gradebook)
  const { found, field } = useSearch(rows, studentText)

  const renderRow = useCallback(
    (row: Row) => {
      const cells = [
        ...shown.map(({ id, title }) => ({ title, value: row.totals[id] ?? null })),
        { title: average, value: averages.get(row.studentId) ?? null },
      ]
      return (
        <Touchable onPress={() => onOpen(row.studentId)} style={styles.row}>
          <Text size="small" weight="medium" tone="accent" grow style={styles.name}>
            {shownName(row)}
          </Text>
          {cells.map(({ title, value }, index) => (
            <View key={index}>
              <Text style={styles.unseen}>{`, ${title} `}</Text>
              <Text
                size="small"
                weight={index === shown.length ? 'bold' : 'regular'}
                maxFontSizeMultiplier={1.3}
                style={[styles.figure, { width }]}
              >
                {figureText(value)}
              </Text>
            </View>
          ))}
        </Touchable>
      )
    },
    [shown, average, averages, onOpen, width],
  )

  return (
    <>
      <Stack gap="xs" style={[useColumn(), styles.top]}>
        <Line gap="xs">
          <Stack grow>
            <SearchField label="Find a student" {...field} />
          </Stack>
          {periods.length > fit && (
            <>
              <IconButton
                icon="chevron-back"
                label="Earlier periods"
                disabled={first === 0}
                onPress={() => setBack(Math.min(back + fit, periods.length - fit))}
              />
              <IconButton
                icon="chevron-forward"
                label="Later periods"
                disabled={back === 0}
                onPress={() => setBack(Math.max(0, back - fit))}
              />
            </>
          )}
        </Line>
        <View aria-hidden style={styles.headings}>
          <Text size="caption" tone="muted" grow>
            {periods.length > fit ? `${shown.length} of ${periods.length} periods` : 'Student'}
          </Text>
          {[...shown.map(({ title }) => title), average].map((title, index) => (
            <Text
              key={index}
              size="caption"
              weight="medium"
              tone="muted"
              numberOfLines={3}
              maxFontSizeMultiplier={1.3}
              style={[styles.figure, { width }]}
            >
              {title}
            </Text>
          ))}
        </View>
      </Stack>
      <CardList
        items={found}
        {...{ keyOf, renderRow }}
        empty={<NoMatch />}
        footer={
          <>
            <Hint size="caption">
              A dash is a result that was withheld, or none. It is left out of the average.
            </Hint>
            {footer}
          </>
        }
      />
    </>
  )
}

const styles = StyleSheet.create({
  top: { paddingTop: GAP.md, marginBottom: -GAP.sm },
  headings: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: GAP.gutter + 1,
    paddingTop: GAP.xs,
  },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: GAP.xs },
  // For screen readers, which cannot look up at the heading.
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
  name: { textAlign: 'left' },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
})
