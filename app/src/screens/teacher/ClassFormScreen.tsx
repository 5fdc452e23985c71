import { classInput, type SchoolClass } from '@classround/core'
import type { ReactNode } from 'react'
import { UNCACHED, useRead } from '../../api/useRead'
import { useSavingForm } from '../../api/useSavingForm'
import type { ScreenProps } from '../../navigation/routes'
import { Card } from '../../ui/Card'
import { Loaded } from '../../ui/Loaded'
import { FormPage } from '../../ui/FormPage'
import { Screen } from '../../ui/Screen'
import { FormField } from '../../ui/TextField'

function ClassFields({ existing }: { existing?: SchoolClass }): ReactNode {
  const { control, write, submit } = useSavingForm(
    classInput,
    { name: existing?.name ?? '', termLabel: existing?.termLabel ?? '' },
    async (api, values, leave) => {
      const saved = existing ?? (await api.settle('createClass'))
      await (saved ? api.updateClass(saved.id, values) : api.createClass(values))
      leave()
    },
  )
  return (
    <FormPage write={write} label="Save class" onPress={submit}>
      <Card>
        <FormField
          control={control}
          name="name"
          label="Class name"
          placeholder="e.g. 8B Science"
          autoFocus={!existing}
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

const StoredClass = ({ id }: { id: string }): ReactNode => (
  <Loaded query={useRead('getClass', [id], UNCACHED)}>
    {(existing) => <ClassFields existing={existing} />}
  </Loaded>
)

export function ClassFormScreen({ route }: ScreenProps<'ClassForm'>): ReactNode {
  const id = route.params?.classId
  return (
    <Screen title={id ? 'Edit class' : 'New class'}>
      {id ? <StoredClass id={id} /> : <ClassFields />}
    </Screen>
  )
}
