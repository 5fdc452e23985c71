import { passwordChange } from '@classround/core'
import type { ReactNode } from 'react'
import { passwordInput, REPLACEMENT_PASSWORD } from '../../accounts/fields'
import { useSavingForm } from '../../api/useSavingForm'
import { Card } from '../../ui/Card'
import { FormPage } from '../../ui/FormPage'
import { Screen } from '../../ui/Screen'
import { FormField } from '../../ui/TextField'
import { useToast } from '../../ui/Toasts'

export function ChangePasswordScreen(): ReactNode {
  const toast = useToast()
  const { control, write, submit, setFocus } = useSavingForm(
    passwordChange,
    { currentPassword: '', password: '' },
    async (api, values, leave) => {
      await api.changePassword(values)
      leave()
      toast('Your password has been changed.')
    },
  )
  return (
    <Screen title="Change password">
      <FormPage write={write} label="Save password" onPress={submit}>
        <Card>
          <FormField
            control={control}
            name="currentPassword"
            label="Current password"
            {...passwordInput(false)}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('password')}
          />
          <FormField
            control={control}
            name="password"
            {...REPLACEMENT_PASSWORD}
            onSubmitEditing={submit}
          />
        </Card>
      </FormPage>
    </Screen>
  )
}
