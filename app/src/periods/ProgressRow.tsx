import { MIN_EVALUATORS, shownName, type StudentProgress } from '@classround/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Pill, type PillProps } from '../ui/Pill'
import { Row } from '../ui/Row'
import { isOutOfReach, standingOf, type Standing } from './attention'
import { useStudentSheet } from './useStudentSheet'

const STANDING_PILLS: Record<Standing, PillProps> = {
  absent: { label: 'Not signed in', kind: 'warning', icon: 'key-outline' },
  idle: { label: 'Not started', kind: 'warning', icon: 'time-outline' },
  working: { label: 'In progress', icon: 'ellipsis-horizontal' },
  spare: { label: 'No forms', kind: 'quiet', icon: 'remove' },
  done: { label: 'Done', kind: 'quiet', icon: 'checkmark' },
  left: { label: 'Code disabled', kind: 'quiet', icon: 'ban-outline' },
}

export function ProgressRow({
  periodId,
  student,
}: {
  periodId: string
  student: StudentProgress
}): ReactNode {
  const open = useStudentSheet(periodId)
  const { given, assigned, received } = student
  return (
    <Row
      title={shownName(student)}
      meta={`Gave ${given} of ${assigned} · Received ${received}${isOutOfReach(student) ? ` · Cannot reach ${MIN_EVALUATORS}` : ''}`}
      status={
        <View style={styles.status}>
          <Pill {...STANDING_PILLS[standingOf(student)]} />
        </View>
      }
      onPress={() => open(student)}
    />
  )
}

// One width for every status, so that a change of status cannot rewrap the row and move the rest.
const styles = StyleSheet.create({ status: { minWidth: 118, alignItems: 'flex-end' } })
