import { resetRequestInput } from '@classround/core'
import { useState, type ReactNode } from 'react'
import { EMAIL_INPUT } from '../../accounts/fields'
import { useSavingForm } from '../../api/useSavingForm'
import type { ScreenProps } from '../../navigation/routes'
import { Card } from '../../ui/Card'
import { Message } from '../../ui/Message'
import { FormPage } from '../../ui/FormPage'
import { Page } from '../../ui/Page'
import { Screen } from '../../ui/Screen'
import { FormField } from '../../ui/TextField'

const SENT = {
  email: {
    title: 'Check your email',
    text: 'If that address has an account, a link is on its way. It works once, for one hour.',
  },
  outbox: {
    title: 'Ask whoever runs the server',
    text: 'This server sends no email. If that address has an account, a link is in its outbox folder for one hour. If you run it yourself, use its reset-password command.',
  },
}

export function ResetPasswordScreen({ navigation }: ScreenProps<'ResetPassword'>): ReactNode {
  const [delivery, setDelivery] = useState<keyof typeof SENT>()
  const { control, write, submit } = useSavingForm(
    resetRequestInput,
    { email: '' },
    async (api, values) => setDelivery((await api.requestReset(values)).delivery),
    { quick: true },
  )
  return (
    <Screen title="Reset password">
      {delivery ? (
        <Page centred>
          <Message
            icon="mail-outline"
            {...SENT[delivery]}
            action={{ label: 'Back to sign-in', onPress: navigation.goBack }}
          />
        </Page>
      ) : (
        <FormPage write={write} label="Send reset link" busyLabel="Sending…" onPress={submit}>
          <Card>
            <FormField
              control={control}
              name="email"
              label="Your account's email"
              {...EMAIL_INPUT}
              onSubmitEditing={submit}
            />
          </Card>
        </FormPage>
      )}
    </Screen>
  )
}
