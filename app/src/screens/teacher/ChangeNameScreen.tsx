import { accountChange } from '@classround/core'
import type { ReactNode } from 'react'
import { NAME_INPUT } from '../../accounts/fields'
import { useRead } from '../../api/useRead'
import { useSavingForm } from '../../api/useSavingForm'
import { Card } from '../../ui/Card'
import { FormPage } from '../../ui/FormPage'
import { Loaded } from '../../ui/Loaded'
import { Screen } from '../../ui/Screen'
import { FormField } from '../../ui/TextField'

function NameForm({ displayName }: { displayName: string }): ReactNode {
  const { control, write, submit } = useSavingForm(
    accountChange,
    { displayName },
    (api, values, leave) => api.updateAccount(values).then(() => leave()),
  )
  return (
    <FormPage write={write} label="Save" onPress={submit}>
      <Card>
        <FormField
          control={control}
          name="displayName"
          label="Your name"
          {...NAME_INPUT}
          onSubmitEditing={submit}
        />
      </Card>
    </FormPage>
  )
}

export function ChangeNameScreen(): ReactNode {
  return (
    <Screen title="Change name">
      <Loaded query={useRead('getAccount', [])}>
        {({ displayName }) => <NameForm displayName={displayName} />}
      </Loaded>
    </Screen>
  )
}
