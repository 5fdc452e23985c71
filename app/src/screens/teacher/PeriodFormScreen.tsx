import { periodInput, type Period, type Rubric } from '@classround/core'
import type { ReactNode } from 'react'
import { Controller, useWatch } from 'react-hook-form'
import { useSession } from '../../api/SessionProvider'
import { FOR_EDITING, useRead } from '../../api/useRead'
import type { ScreenProps } from '../../navigation/routes'
import { CloseTimeField } from '../../periods/CloseTimeField'
import { RubricChoice } from '../../periods/RubricChoice'
import { WhoRatesWhom } from '../../periods/WhoRatesWhom'
import { Card } from '../../ui/Card'
import { Choices } from '../../ui/Choices'
import { Loaded } from '../../ui/Loaded'
import { Page } from '../../ui/Page'
import { Screen } from '../../ui/Screen'
import { SubmitButton } from '../../ui/SubmitButton'
import { Hint } from '../../ui/Text'
import { FieldError, FormField } from '../../ui/TextField'
import { useSavingForm } from '../../ui/useSavingForm'

const SELF = [
  { value: false, label: 'Off' },
  { value: true, label: 'On' },
]

function PeriodFields({
  route,
  navigation,
  rubrics,
  existing,
}: ScreenProps<'PeriodForm'> & { rubrics: Rubric[]; existing?: Period }): ReactNode {
  const { classId } = route.params
  const { api } = useSession()
  const students =
    useRead('listStudents', [classId]).data?.filter(({ codeActive }) => codeActive).length ?? 0
  const blank = {
    rubricId: rubrics.length === 1 ? rubrics[0]?.id : '',
    title: '',
    allowSelf: false,
    closesAt: null,
    peersEach: null,
  }
  const { control, write, submit, formState } = useSavingForm(
    periodInput,
    existing ?? blank,
    async (values, { leave }) => {
      const { id } = await (existing
        ? api.updatePeriod(existing.id, values)
        : api.createPeriod(classId, values))
      leave(existing ? undefined : () => navigation.replace('Monitor', { classId, periodId: id }))
    },
  )
  const allowSelf = useWatch({ control, name: 'allowSelf' })
  return (
    <Page footer={<SubmitButton write={write} label="Save draft" onPress={submit} />}>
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
            {...{ students, allowSelf, value, onChange, ref }}
            error={fieldState.error?.message}
          />
        )}
      />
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
      <Card title="Closes">
        <Controller
          control={control}
          name="closesAt"
          render={({ field }) => <CloseTimeField value={field.value} onChange={field.onChange} />}
        />
        <FieldError message={formState.errors.closesAt?.message} />
      </Card>
    </Page>
  )
}

function StoredPeriod({
  id,
  children,
}: {
  id: string
  children: (period: Period) => ReactNode
}): ReactNode {
  return <Loaded query={useRead('getPeriod', [id], FOR_EDITING)}>{children}</Loaded>
}

export function PeriodFormScreen(props: ScreenProps<'PeriodForm'>): ReactNode {
  const { periodId } = props.route.params
  return (
    <Screen title={periodId ? 'Edit period' : 'New period'}>
      <Loaded query={useRead('listRubrics', [])}>
        {(rubrics) =>
          periodId ? (
            <StoredPeriod id={periodId}>
              {(existing) => <PeriodFields {...props} rubrics={rubrics} existing={existing} />}
            </StoredPeriod>
          ) : (
            <PeriodFields {...props} rubrics={rubrics} />
          )
        }
      </Loaded>
    </Screen>
  )
}
