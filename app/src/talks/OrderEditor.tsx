import { plural } from '@classround/core'
import { useMemo, useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { randomInt } from '../device/randomInt'
import { Button, IconButton } from '../ui/Button'
import { Card } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { LateReorderList } from '../ui/LateReorderList'
import { Rows, type RowProps } from '../ui/Row'
import { useSheet } from '../ui/Sheets'
import { Line, Stack } from '../ui/Stack'
import { Hint, Text } from '../ui/Text'
import { SearchField } from '../ui/TextField'
import { useToast } from '../ui/Toasts'
import { Touchable } from '../ui/Touchable'
import { useSearch } from '../ui/useSearch'
import { choicesOf, type Candidate } from './candidates'
import { adding, dropping, moving, shuffling, type OrderEdit } from './order'

const SEARCH_FROM = 12
const MORE = 50

const textOf = ({ name, detail }: Candidate): string => `${name} ${detail}`

function Name({ of: { name, detail, warning, kind } }: { of: Candidate }): ReactNode {
  return (
    <Stack gap="none" grow style={styles.name}>
      <Text weight="medium" numberOfLines={2}>
        {name}
      </Text>
      {warning ? (
        <Text size="caption" weight="bold" tone="warning">
          {warning}
        </Text>
      ) : (
        kind === 'teams' && (
          <Text size="caption" tone="muted" numberOfLines={1}>
            {detail}
          </Text>
        )
      )}
    </Stack>
  )
}

/** The start of a long list, and the button that shows more of it. */
function useFirst<T>(items: T[], atFirst: number, of: string): [T[], ReactNode] {
  const [limit, setLimit] = useState(atFirst)
  const hidden = items.length - limit
  const label = `Show ${Math.min(hidden, MORE)} more`
  return [
    useMemo(() => items.slice(0, limit), [items, limit]),
    hidden > 0 && (
      <Button
        kind="bare"
        label={label}
        spoken={`${label} ${of}`}
        onPress={() => setLimit(limit + MORE)}
      />
    ),
  ]
}

interface OrderEditorProps {
  title: string
  /** Keep both arrays stable between changes. */
  listed: Candidate[]
  others: Candidate[]
  /** `onDone` is called once the edit holds. */
  onEdit: (edit: OrderEdit, onDone?: () => void) => void
  rowsAtFirst: number
  /** Heads a presenter's menu. */
  firstAction?: (presenter: Candidate) => (RowProps & { onPress: () => void }) | false
  aboveOthers?: ReactNode
}

/** Who presents and in what order, and under that who could be added. */
export function OrderEditor({
  title,
  listed,
  others,
  onEdit,
  rowsAtFirst,
  firstAction,
  aboveOthers,
}: OrderEditorProps): ReactNode {
  const sheet = useSheet()
  const toast = useToast()
  const everyone = useMemo(() => [...listed, ...others], [listed, others])
  const { found, field } = useSearch(everyone, textOf)
  const [foundListed, foundOthers] = useMemo(
    () => [listed, others].map((list) => list.filter((one) => found.includes(one))),
    [listed, others, found],
  )
  const [rows, moreRows] = useFirst(foundListed!, rowsAtFirst, 'presenters')
  const [spare, moreSpare] = useFirst(foundOthers!, rowsAtFirst, 'to add')
  const ids = useMemo(() => rows.map(({ key }) => key), [rows])
  const order = choicesOf(listed)

  const undoable = (edit: OrderEdit, done: string): void =>
    onEdit(edit, () => toast(done, { label: 'Undo', onPress: () => onEdit(() => order) }))

  function showMenu(one: Candidate): void {
    const [place, last] = [listed.indexOf(one), listed.length - 1]
    const move = (title: string, icon: RowProps['icon'], to: number) =>
      ({ title, icon, onPress: () => onEdit(moving(one.choice, to)) }) as const
    sheet.menu(one.name, [
      firstAction?.(one) ?? false,
      place > 0 && move('Move to the top', 'arrow-up', 0),
      place > 1 && move('Move up', 'chevron-up', place - 1),
      place < last - 1 && move('Move down', 'chevron-down', place + 1),
      place < last && move('Move to the end', 'arrow-down', Infinity),
      {
        title: 'Drop from the order',
        icon: 'remove-circle-outline',
        danger: true,
        onPress: () => undoable(dropping([one.choice]), `${one.name} is dropped.`),
      },
    ])
  }

  return (
    <>
      {(everyone.length >= SEARCH_FROM || !!field.value) && (
        <SearchField label="Find a presenter" {...field} />
      )}
      <Card rows title={`${title} · ${listed.length}`}>
        {listed.length > 1 && (
          <Line style={styles.tools}>
            <Button
              kind="outline"
              grow
              icon="shuffle"
              label="Shuffle"
              onPress={() => undoable(shuffling(order, randomInt), 'The order is shuffled.')}
            />
            <Button
              kind="outline"
              grow
              icon="remove-circle-outline"
              label="Drop all"
              onPress={() =>
                undoable(dropping(order), `${plural(order.length, 'presenter')} dropped.`)
              }
            />
          </Line>
        )}
        {rows.length === 0 && (
          <Hint style={styles.tools}>
            {listed.length > 0 ? 'Nobody here matches.' : 'Nobody is listed.'}
          </Hint>
        )}
        <LateReorderList
          ids={ids}
          onMove={(from, to) => onEdit(moving(rows[from]!.choice, listed.indexOf(rows[to]!)))}
          renderRow={(index, handle) => {
            const one = rows[index]!
            return (
              <Line gap="none" style={styles.row}>
                {handle}
                <Text size="small" tone="muted" style={styles.place}>
                  {listed.indexOf(one) + 1}
                </Text>
                <Name of={one} />
                <IconButton
                  icon="ellipsis-horizontal"
                  label={`Options for ${one.name}`}
                  onPress={() => showMenu(one)}
                />
              </Line>
            )
          }}
        />
        {moreRows}
      </Card>
      {(others.length > 0 || !!aboveOthers) && (
        <Card
          rows
          title={`Not listed · ${others.length}`}
          aside={
            others.length > 0 && (
              <Button
                kind="bare"
                label="Add all"
                onPress={() => onEdit(adding(choicesOf(others)))}
              />
            )
          }
        >
          {aboveOthers && <Stack style={styles.tools}>{aboveOthers}</Stack>}
          <Rows>
            {spare.map((one) => (
              <Touchable
                key={one.key}
                aria-label={`Add ${one.name}`}
                onPress={() => onEdit(adding([one.choice]))}
              >
                <Line style={styles.spare}>
                  <Name of={one} />
                  <Icon name="add-circle-outline" size={22} />
                </Line>
              </Touchable>
            ))}
          </Rows>
          {moreSpare}
        </Card>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  tools: { paddingVertical: 8 },
  row: { marginHorizontal: -10 },
  place: { minWidth: 22, paddingRight: 6 },
  name: { paddingVertical: 4 },
  spare: { minHeight: 56 },
})
