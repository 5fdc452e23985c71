import { classInput, type SchoolClass } from '@classround/core'
import type { ReactNode } from 'react'
import { useSession } from '../../api/SessionProvider'
import { FOR_EDITING, useRead } from '../../api/useRead'
import type { ScreenProps } from '../../navigation/routes'
import { Card } from '../../ui/Card'
import { Loaded } from '../../ui/Loaded'
import { Page } from '../../ui/Page'
import { Screen } from '../../ui/Screen'
import { SubmitButton } from '../../ui/SubmitButton'
import { FormField } from '../../ui/TextField'
import { useSavingForm } from '../../ui/useSavingForm'

function ClassFields({ existing }: { existing?: SchoolClass }): ReactNode {
  const { api } = useSession()
  const { control, write, submit } = useSavingForm(
    classInput,
    { name: existing?.name ?? '', termLabel: existing?.termLabel ?? '' },
    async (values, { leave }) => {
      await (existing ? api.updateClass(existing.id, values) : api.createClass(values))
      leave()
    },
  )
  return (
    <Page footer={<SubmitButton write={write} label="Save class" onPress={submit} />}>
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
    </Page>
  )
}

const StoredClass = ({ id }: { id: string }): ReactNode => (
  <Loaded query={useRead('getClass', [id], FOR_EDITING)}>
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
