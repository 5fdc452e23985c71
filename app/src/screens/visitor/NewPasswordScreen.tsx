import { LIMITS, newPasswordInput } from '@classround/core'
import type { ReactNode } from 'react'
import { passwordInput } from '../../accounts/fields'
import { useSession } from '../../api/SessionProvider'
import type { ScreenProps } from '../../navigation/routes'
import { Card } from '../../ui/Card'
import { Page } from '../../ui/Page'
import { Screen } from '../../ui/Screen'
import { SubmitButton } from '../../ui/SubmitButton'
import { FormField } from '../../ui/TextField'
import { useSavingForm } from '../../ui/useSavingForm'

const passwordOnly = newPasswordInput.pick({ password: true })

export function NewPasswordScreen({ route }: ScreenProps<'NewPassword'>): ReactNode {
  const { api, begin } = useSession()
  const { control, write, submit } = useSavingForm(
    passwordOnly,
    { password: '' },
    async ({ password }) => {
      const { token } = await api.setNewPassword({ token: route.params?.token ?? '', password })
      await begin({ role: 'teacher', token })
    },
    { quick: true },
  )
  return (
    <Screen title="Choose a new password">
      <Page footer={<SubmitButton write={write} label="Save password" onPress={submit} />}>
        <Card>
          <FormField
            control={control}
            name="password"
            label="New password"
            hint={`At least ${LIMITS.passwordMin} characters. Your other devices will be signed out.`}
            {...passwordInput(true)}
            onSubmitEditing={submit}
          />
        </Card>
      </Page>
    </Screen>
  )
}
