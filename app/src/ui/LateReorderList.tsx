import { useRef, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { TAP_SIZE } from '../theme/measures'
import { onDemand, type StandInProps } from './onDemand'
import type { ReorderListProps } from './ReorderList'
import { Rows } from './Row'

/** A browser's click can come this long after the finger has lifted. */
const CLICK_MS = 300

/** Replacing the rows would drop a press on one of them, so they stay until it is over. */
function StillRows({ ids, renderRow, hold }: ReorderListProps & StandInProps): ReactNode {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined)
  function press(): void {
    clearTimeout(timer.current)
    hold(true)
  }
  function lift(): void {
    clearTimeout(timer.current)
    timer.current = setTimeout(() => hold(false), CLICK_MS)
  }
  return (
    <View onPointerDown={press} onPointerUp={lift} onPointerLeave={lift}>
      <Rows>
        {ids.map((id, index) => (
          <View key={id}>{renderRow(index, <View style={styles.noHandle} />)}</View>
        ))}
      </Rows>
    </View>
  )
}

/** For a screen that seldom has such a list: its rows show at once, and their handles follow. */
export const LateReorderList = onDemand(() => import('./ReorderList'), StillRows)('ReorderList')

const styles = StyleSheet.create({ noHandle: { width: TAP_SIZE, minHeight: 56 } })
