import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { TAP_SIZE } from '../theme/measures'
import { onDemand } from './onDemand'
import type { ReorderListProps } from './ReorderList'
import { Rows } from './Row'

const StillRows = ({ ids, renderRow }: ReorderListProps): ReactNode => (
  <Rows>
    {ids.map((id, index) => (
      <View key={id}>{renderRow(index, <View style={styles.noHandle} />)}</View>
    ))}
  </Rows>
)

/** For a screen that seldom has such a list: its rows show at once, and their handles follow. */
export const LateReorderList = onDemand(() => import('./ReorderList'), StillRows)('ReorderList')

const styles = StyleSheet.create({ noHandle: { width: TAP_SIZE, minHeight: 56 } })
