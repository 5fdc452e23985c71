import type { Student } from '@classround/core'
import { useMemo, type ReactNode } from 'react'
import { addable, candidatesOf, lookUp, membersOf, type Kind } from './candidates'
import type { Order } from './order'
import { OrderEditor } from './OrderEditor'

interface PresenterFieldsProps {
  roster: Student[]
  kind: Kind
  value: Order
  onChange: (order: Order) => void
}

/** The order of presenters in the period form. */
export function PresenterFields({
  roster,
  kind,
  value,
  onChange,
}: PresenterFieldsProps): ReactNode {
  const [listed, others] = useMemo(() => {
    const candidates = candidatesOf(membersOf(roster))
    return [lookUp(value, candidates), addable(candidates, kind, value)]
  }, [roster, kind, value])
  return (
    <OrderEditor
      title="Order"
      {...{ listed, others }}
      rowsAtFirst={8}
      onEdit={(edit, onDone) => {
        onChange(edit(value))
        onDone?.()
      }}
    />
  )
}
