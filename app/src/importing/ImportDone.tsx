import type { Answer, ImportPlan, PlannedRow } from '@classround/core'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { Button } from '../ui/Button'
import { CardList } from '../ui/CardList'
import { Message } from '../ui/Message'
import { PlannedRowView } from './PlannedRowView'

const lineOf = ({ line }: PlannedRow): string => String(line)
const renderRow = (row: PlannedRow): ReactNode => <PlannedRowView row={row} />

/** The counts, and any rows that the server turned away although the preview had them. */
export function ImportDone({
  plan,
  answer,
}: {
  plan: ImportPlan
  answer: Answer<'importRoster'>
}): ReactNode {
  const { goBack } = useNavigation()
  const { added, reasons, changed, disabled } = answer
  const sent = plan.rows.filter((row) => row.fate === 'new' && row.ticked)
  const unchanged = plan.rows.filter((row) => row.fate === 'unchanged').length
  const others = Object.entries({ updated: changed, disabled, unchanged }).filter(
    ([, count]) => count > 0,
  )
  const skipped = plan.rows.length - added.length - changed - unchanged
  return (
    <CardList
      items={reasons.map(({ index, reason }): PlannedRow => ({
        ...sent[index]!,
        fate: 'skipped',
        skipped: reason,
        ticked: undefined,
        duplicate: undefined,
      }))}
      keyOf={lineOf}
      renderRow={renderRow}
      above={
        <Message
          icon="checkmark-circle-outline"
          title={[
            `${added.length} added`,
            `${skipped} skipped`,
            ...others.map(([what, count]) => `${count} ${what}`),
          ].join(', ')}
          text={
            added.length > 0
              ? 'Each new student has a code. Print them from the class page.'
              : 'No code has changed.'
          }
        />
      }
      footer={<Button label="Done" onPress={goBack} />}
    />
  )
}
