import {
  markOf,
  shownName,
  twoPlaces,
  type Marks,
  type ReportRow,
  type WorkedMark,
} from '@classround/core'
import { createContext, memo, use, useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { SOURCE_LABELS } from '../results/teamWording'
import { figureText } from '../results/wording'
import { useInk } from '../theme/LookProvider'
import { GAP } from '../theme/measures'
import { Button } from '../ui/Button'
import { Icon } from '../ui/Icon'
import { Line, Stack } from '../ui/Stack'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { MarkField, type Wiring } from './MarkField'
import type { Entry } from './marksForm'

interface MemberProps {
  row: ReportRow
  own: Entry
  wiring: Wiring
}

export const MEMBER_HEIGHT = 50

export const WorkedWith = createContext<Marks | null>(null)

function useWorkedMark({ row, own }: Pick<MemberProps, 'row' | 'own'>): WorkedMark | null {
  const marks = use(WorkedWith)
  return marks && !own.error ? markOf(row, marks) : null
}

/** Bare text: with `Figure`, all that a keystroke in another field renders of a member's row. */
function Working(props: Pick<MemberProps, 'row' | 'own'>): ReactNode {
  const worked = useWorkedMark(props)
  const { factor } = props.row
  return worked
    ? (SOURCE_LABELS[worked.source] ?? worked.working)
    : factor !== null && `Factor ${twoPlaces(factor)}`
}

const Figure = (props: Pick<MemberProps, 'row' | 'own'>): ReactNode =>
  figureText(useWorkedMark(props)?.mark)

export const MemberMark = memo(
  function MemberMark({ row, own, wiring }: MemberProps): ReactNode {
    const name = shownName(row)
    const { field, text } = own
    const [opened, setOpened] = useState(false)
    const [held, setHeld] = useState(false)
    // Emptying the field to retype it must not take it away.
    if (text && !held) setHeld(true)
    const open = opened || held
    function toggle(): void {
      if (text) return wiring.focus(field)
      setOpened(!open)
      setHeld(false)
    }
    function remove(): void {
      wiring.type(field, '')
      setOpened(false)
      setHeld(false)
    }
    return (
      <>
        <Touchable
          aria-expanded={open}
          onPress={toggle}
          style={[styles.member, { borderColor: useInk().divider }]}
        >
          <Stack gap="none" grow>
            <Text size="small" weight="medium">
              {name}
            </Text>
            <Text size="caption" tone="muted">
              <Working row={row} own={own} />
            </Text>
          </Stack>
          <Text weight="bold" style={styles.figure}>
            <Figure row={row} own={own} />
          </Text>
          <Icon name="create-outline" size={16} tone="muted" />
        </Touchable>
        {open && (
          <Stack gap="none">
            <MarkField label={`Own mark for ${name}`} {...own} wiring={wiring} autoFocus={opened} />
            <Line>
              <Button
                kind="bare"
                label="Remove own mark"
                spoken={`Remove own mark for ${name}`}
                onPress={remove}
              />
            </Line>
          </Stack>
        )}
      </>
    )
  },
  (before, after) =>
    before.row === after.row &&
    before.wiring === after.wiring &&
    before.own.text === after.own.text &&
    before.own.error === after.own.error,
)

const styles = StyleSheet.create({
  member: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    paddingVertical: 6,
    borderTopWidth: 1,
  },
  figure: { fontVariant: ['tabular-nums'] },
})
