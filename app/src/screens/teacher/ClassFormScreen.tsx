import { classInput, type SchoolClass } from '@classround/core'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { UNCACHED, useRead } from '../../api/useRead'
import { useSavingForm } from '../../api/useSavingForm'
import type { ScreenProps } from '../../navigation/routes'
import { Card } from '../../ui/Card'
import { Loaded } from '../../ui/Loaded'
import { FormPage } from '../../ui/FormPage'
import { Notice } from '../../ui/Notice'
import { Screen } from '../../ui/Screen'
import { FormField } from '../../ui/TextField'

const differingFrom = (source: SchoolClass): typeof classInput =>
  classInput.refine(
    ({ name, termLabel }) => name !== source.name || termLabel !== (source.termLabel ?? ''),
    { path: ['termLabel'], error: 'Name the new term or rename the class, to tell the two apart.' },
  )

function ClassFields({ stored, copy }: { stored?: SchoolClass; copy?: boolean }): ReactNode {
  const navigation = useNavigation<ScreenProps<'ClassForm'>['navigation']>()
  const existing = copy ? undefined : stored
  const { control, write, submit } = useSavingForm(
    copy ? differingFrom(stored!) : classInput,
    { name: stored?.name ?? '', termLabel: existing?.termLabel ?? '' },
    async (api, values, leave) => {
      const saved = existing ?? (await api.settle(copy ? 'copyClass' : 'createClass'))
      if (saved) await api.updateClass(saved.id, values)
      else await (copy ? api.copyClass(stored!.id, values) : api.createClass(values))
      leave(copy ? () => navigation.popTo('Classes') : undefined)
    },
  )
  return (
    <FormPage write={write} label="Save class" onPress={submit}>
      {copy && (
        <Notice text="The new class gets this one's active students and their teams, with new codes to print. Periods and results stay here." />
      )}
      <Card>
        <FormField
          control={control}
          name="name"
          label="Class name"
          placeholder="e.g. 8B Science"
          autoFocus={!stored}
          onSubmitEditing={submit}
        />
      </Card>
      <Card>
        <FormField
          control={control}
          name="termLabel"
          label="Term (optional)"
          placeholder="e.g. Spring term"
          onSubmitEditing={submit}
        />
      </Card>
    </FormPage>
  )
}

const StoredClass = ({ id, copy }: { id: string; copy: boolean }): ReactNode => (
  <Loaded query={useRead('getClass', [id], UNCACHED)}>
    {(stored) => <ClassFields {...{ stored, copy }} />}
  </Loaded>
)

export function ClassFormScreen({ route }: ScreenProps<'ClassForm'>): ReactNode {
  const id = route.params?.classId
  const copy = !!route.params?.copy
  return (
    <Screen title={copy ? 'Copy to a new term' : id ? 'Edit class' : 'New class'}>
      {id ? <StoredClass {...{ id, copy }} /> : <ClassFields />}
    </Screen>
  )
}
