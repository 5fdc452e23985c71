import { LIMITS } from '@classround/core'
import { useMemo, type Dispatch, type ReactNode, type SetStateAction } from 'react'
import { useFieldArray } from 'react-hook-form'
import { newId } from '../device/newId'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Notice } from '../ui/Notice'
import { Pill } from '../ui/Pill'
import { ReorderList } from '../ui/ReorderList'
import { CriterionEditor, type CriterionActions } from './CriterionEditor'
import { blankCriterion } from './rubricForm'
import type { RubricForm } from './ScaleCard'
import { useUndo } from './useUndo'
import { WeightBar } from './WeightSummary'

interface CriteriaCardProps {
  form: RubricForm
  /** One criterion is open at a time. */
  openId: string | undefined
  setOpenId: Dispatch<SetStateAction<string | undefined>>
}

export function CriteriaCard({ form, openId, setOpenId }: CriteriaCardProps): ReactNode {
  const { control, getValues } = form
  const offerUndo = useUndo()
  const { fields, insert, move, remove } = useFieldArray({
    control,
    name: 'criteria',
    keyName: 'key',
  })
  const ids = useMemo(() => fields.map(({ id }) => id), [fields])

  const actions = useMemo((): CriterionActions => {
    const at = (index: number) => getValues(`criteria.${index}`)
    return {
      move,
      toggle: (index) => setOpenId((id) => (id === at(index).id ? undefined : at(index).id)),
      duplicate(index) {
        const copy = { ...at(index), id: newId() }
        insert(index + 1, copy, { focusName: `criteria.${index + 1}.title` })
        setOpenId(copy.id)
      },
      remove(index) {
        const removed = at(index)
        remove(index)
        offerUndo(`Deleted ${removed.title ? `"${removed.title}"` : 'the criterion'}.`, () =>
          insert(Math.min(index, getValues('criteria').length), removed, { shouldFocus: false }),
        )
      },
    }
  }, [getValues, insert, move, remove, setOpenId, offerUndo])

  function add(): void {
    const criterion = blankCriterion(newId())
    insert(ids.length, criterion, { focusName: `criteria.${ids.length}.title` })
    setOpenId(criterion.id)
  }

  const canAdd = ids.length < LIMITS.criteria
  return (
    <Card title="Criteria" aside={<Pill label={`${ids.length} of ${LIMITS.criteria}`} />}>
      <WeightBar form={form} />
      {ids.length === 0 && <Notice kind="warning" text="Add at least one criterion." />}
      {ids.length > LIMITS.criteria && (
        <Notice
          kind="danger"
          text={`A rubric can have at most ${LIMITS.criteria} criteria. Delete ${ids.length - LIMITS.criteria}.`}
        />
      )}
      <ReorderList
        ids={ids}
        onMove={move}
        renderRow={(index, handle) => (
          <CriterionEditor
            {...{ control, index, handle, actions, canAdd }}
            open={ids[index] === openId}
            last={index === ids.length - 1}
          />
        )}
      />
      {canAdd && <Button kind="outline" icon="add" label="Add criterion" onPress={add} />}
    </Card>
  )
}
