import type { Progress } from '@classround/core'
import { useMemo, useState, type ReactNode } from 'react'
import { useReadNow } from '../api/useRead'
import { useWriteActions } from '../api/useWrite'
import { Choices } from '../ui/Choices'
import { Locked } from '../ui/locked'
import { Stack } from '../ui/Stack'
import { useToast } from '../ui/Toasts'
import { addable, candidatesOf, choiceOf, kindOf, KINDS, lookUp, type Member } from './candidates'
import { lineupOf } from './lineup'
import { keyOf, type Order, type OrderEdit } from './order'
import { OrderEditor } from './OrderEditor'

const orderToCome = (progress: Progress): Order => lineupOf(progress).toCome.map(choiceOf)

interface ToComeProps {
  progress: Progress
  members: Member[]
  onPutUp: (presenterId: string) => void
}

/** The presenters still to come. Each change is saved at once. */
export function ToCome({ progress, members, onPutUp }: ToComeProps): ReactNode {
  const { period, presenters } = progress
  const { attempt } = useWriteActions()
  const readNow = useReadNow()
  const toast = useToast()
  const [kind, setKind] = useState(kindOf(presenters.map(choiceOf)))
  const [saving, setSaving] = useState<OrderEdit>()
  // The edit is made to the order as the server has it, so another device's changes are kept.
  const save = (edit: OrderEdit, onDone?: () => void): void =>
    attempt(async (api) => {
      setSaving(() => edit)
      toast(undefined)
      try {
        const order = orderToCome(await readNow('getProgress', period.id))
        await api.updatePeriod(period.id, { presenters: edit(order) })
        onDone?.()
      } finally {
        setSaving(undefined)
      }
    })
  const candidates = useMemo(() => candidatesOf(members), [members])
  const [listed, others] = useMemo(() => {
    const { up, over } = lineupOf(progress)
    const order = saving ? saving(orderToCome(progress)) : orderToCome(progress)
    const given = [...over, ...(up ? [up] : [])].map(choiceOf)
    return [lookUp(order, candidates), addable(candidates, kind, [...given, ...order])]
  }, [progress, saving, candidates, kind])
  const eitherKind = KINDS.every(({ value }) => candidates.some((one) => one.kind === value))
  return (
    <Locked value={!!saving}>
      <Stack gap="md" aria-busy={!!saving} style={{ pointerEvents: saving ? 'none' : 'auto' }}>
        <OrderEditor
          title="To come"
          {...{ listed, others }}
          rowsAtFirst={30}
          onEdit={save}
          firstAction={({ key, speakers }) =>
            period.state === 'open' &&
            speakers.length > 0 && {
              title: 'Put up now',
              icon: 'play-outline',
              onPress: () => onPutUp(presenters.find((one) => keyOf(choiceOf(one)) === key)!.id),
            }
          }
          aboveOthers={
            eitherKind && <Choices label="Add" options={KINDS} value={kind} onChange={setKind} />
          }
        />
      </Stack>
    </Locked>
  )
}
