import {
  periodInput,
  type PeriodMode,
  type PeriodSetup,
  type Rubric,
  type Student,
} from '@classround/core'
import { useState, type ReactNode } from 'react'
import { Controller, useController, useWatch } from 'react-hook-form'
import { UNCACHED, useRead } from '../../api/useRead'
import { useSavingForm } from '../../api/useSavingForm'
import { GuidanceFields } from '../../evaluations/GuidanceFields'
import type { ScreenProps } from '../../navigation/routes'
import { CloseTimeField } from '../../periods/CloseTimeField'
import { RubricChoice } from '../../periods/RubricChoice'
import { WhoRatesWhom } from '../../periods/WhoRatesWhom'
import { SUGGESTED_PEERS, suggestsFewer } from '../../periods/workload'
import {
  addable,
  candidatesOf,
  choicesOf,
  kindOf,
  membersOf,
  type Kind,
} from '../../talks/candidates'
import { KindChoice } from '../../talks/KindChoice'
import type { Order } from '../../talks/order'
import { PresenterFields } from '../../talks/PresenterFields'
import { Card } from '../../ui/Card'
import { Choices } from '../../ui/Choices'
import { Unloaded } from '../../ui/Loaded'
import { FormPage } from '../../ui/FormPage'
import { Screen } from '../../ui/Screen'
import { Hint } from '../../ui/Text'
import { FormField } from '../../ui/TextField'

const SELF = [
  { value: false, label: 'Off' },
  { value: true, label: 'On' },
]

function PeriodFields({
  route,
  navigation,
  rubrics,
  roster,
  existing,
}: ScreenProps<'PeriodForm'> & {
  rubrics: Rubric[]
  roster: Student[]
  existing?: PeriodSetup
}): ReactNode {
  const { classId } = route.params
  const students = roster.filter(({ codeActive }) => codeActive).length
  const blank = {
    rubricId: rubrics.length === 1 ? rubrics[0]?.id : '',
    title: '',
    mode: 'class' as const,
    presenters: [],
    allowSelf: false,
    instructions: null,
    comments: 'optional' as const,
    closesAt: null,
    peersEach: suggestsFewer(students) ? SUGGESTED_PEERS : null,
  }
  const { control, write, submit } = useSavingForm(
    periodInput,
    existing ?? blank,
    async (api, values, leave) => {
      const saved = existing ?? (await api.settle('createPeriod'))
      const { id } = await (saved
        ? api.updatePeriod(saved.id, values)
        : api.createPeriod(classId, values))
      leave(existing ? undefined : () => navigation.replace('Monitor', { classId, periodId: id }))
    },
  )
  const allowSelf = useWatch({ control, name: 'allowSelf' })
  const mode = useController({ control, name: 'mode' }).field
  const presenters = useController({ control, name: 'presenters' }).field
  const order = presenters.value as Order
  const [kind, setKind] = useState(kindOf(order))
  const talks = mode.value === 'presentations'
  function listAll(chosen: Kind): void {
    setKind(chosen)
    presenters.onChange(choicesOf(addable(candidatesOf(membersOf(roster)), chosen)))
  }
  function chooseMode(chosen: PeriodMode): void {
    mode.onChange(chosen)
    if (chosen === 'presentations' && order.length === 0) listAll(kind)
  }
  return (
    <FormPage write={write} label="Save draft" onPress={submit}>
      <Card>
        <FormField
          control={control}
          name="title"
          label="Title"
          placeholder="e.g. Sprint 1 review"
        />
      </Card>
      <Controller
        control={control}
        name="rubricId"
        render={({ field: { value, onChange }, fieldState }) => (
          <RubricChoice {...{ rubrics, value, onChange }} error={fieldState.error?.message} />
        )}
      />
      <Controller
        control={control}
        name="peersEach"
        render={({ field: { value, onChange, ref }, fieldState }) => (
          <WhoRatesWhom
            {...{ classId, roster, allowSelf, value, onChange, ref }}
            mode={mode.value}
            onMode={chooseMode}
            presenters={<KindChoice {...{ classId, roster }} value={kind} onChange={listAll} />}
            error={fieldState.error?.message}
          />
        )}
      />
      {talks ? (
        <PresenterFields {...{ roster, kind }} value={order} onChange={presenters.onChange} />
      ) : (
        <Card title="Self-evaluation">
          <Controller
            control={control}
            name="allowSelf"
            render={({ field }) => (
              <Choices
                label="Self-evaluation"
                options={SELF}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          {allowSelf && (
            <Hint>
              A self-rating is part of the mean, but does not count toward the 3 classmates needed.
            </Hint>
          )}
        </Card>
      )}
      <Card title="Closes">
        <Controller
          control={control}
          name="closesAt"
          render={({ field: { value, onChange, ref }, fieldState }) => (
            <CloseTimeField {...{ value, onChange, ref }} error={fieldState.error?.message} />
          )}
        />
      </Card>
      <GuidanceFields control={control} />
    </FormPage>
  )
}

export function PeriodFormScreen(props: ScreenProps<'PeriodForm'>): ReactNode {
  const { classId, periodId } = props.route.params
  const rubrics = useRead('listRubrics', [])
  const roster = useRead('listStudents', [classId])
  const stored = useRead('getPeriod', [periodId ?? ''], { ...UNCACHED, skip: !periodId })
  // The first values depend on the size of the class, so the form waits for today's roster.
  const waiting = [rubrics, roster, ...(periodId ? [stored] : [])].find(
    (query) => !query.data || (query === roster && !query.isFetchedAfterMount),
  )
  return (
    <Screen title={periodId ? 'Edit period' : 'New period'}>
      {waiting ? (
        <Unloaded query={waiting} />
      ) : (
        <PeriodFields
          {...props}
          rubrics={rubrics.data!}
          roster={roster.data!}
          existing={stored.data}
        />
      )}
    </Screen>
  )
}
