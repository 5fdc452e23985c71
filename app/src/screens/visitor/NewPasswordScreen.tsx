import { hasCode, newPasswordInput } from '@classround/core'
import type { ReactNode } from 'react'
import { REPLACEMENT_PASSWORD } from '../../accounts/fields'
import { useSession } from '../../api/SessionProvider'
import { useRead } from '../../api/useRead'
import { useSavingForm } from '../../api/useSavingForm'
import type { ScreenProps } from '../../navigation/routes'
import { Card } from '../../ui/Card'
import { FormPage } from '../../ui/FormPage'
import { Message } from '../../ui/Message'
import { Page } from '../../ui/Page'
import { Screen } from '../../ui/Screen'
import { FormField } from '../../ui/TextField'

const passwordOnly = newPasswordInput.pick({ password: true })

export function NewPasswordScreen({ route, navigation }: ScreenProps<'NewPassword'>): ReactNode {
  const { begin } = useSession()
  const token = route.params?.token ?? ''
  const link = useRead('checkResetLink', [{ token }])
  const { control, write, submit } = useSavingForm(
    passwordOnly,
    { password: '' },
    async (api, { password }) =>
      begin({ role: 'teacher', ...(await api.setNewPassword({ token, password })) }),
    { quick: true },
  )
  // After a lost answer the link has been used by this very form, and Retry still finishes the job.
  if (hasCode(write.input ? write.error : link.error, 'link_expired')) {
    return (
      <Screen title="Choose a new password">
        <Page centred>
          <Message
            icon="link-outline"
            title="This link no longer works"
            text="A link works once, for one hour."
            action={{ label: 'Get a new link', onPress: () => navigation.replace('ResetPassword') }}
          />
        </Page>
      </Screen>
    )
  }
  return (
    <Screen title="Choose a new password">
      <FormPage write={write} label="Save password" onPress={submit}>
        <Card>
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
