import { LIMITS, signInInput, signUpInput } from '@classround/core'
import { useState, type ReactNode } from 'react'
import { z } from 'zod'
import { EMAIL_INPUT, passwordInput } from '../../accounts/fields'
import { useSession } from '../../api/SessionProvider'
import type { ScreenProps } from '../../navigation/routes'
import { Button } from '../../ui/Button'
import { Card } from '../../ui/Card'
import { Choices } from '../../ui/Choices'
import { Notice } from '../../ui/Notice'
import { Page } from '../../ui/Page'
import { Screen } from '../../ui/Screen'
import { SubmitButton } from '../../ui/SubmitButton'
import { FormField } from '../../ui/TextField'
import { useSavingForm } from '../../ui/useSavingForm'

const MODES = [
  { value: false, label: 'I have an account' },
  { value: true, label: "I'm new here" },
]
const returningInput = signInInput.extend({ displayName: z.string() })

export function TeacherSignInScreen({ navigation }: ScreenProps<'TeacherSignIn'>): ReactNode {
  const { api, begin, expired } = useSession()
  const [isNew, setIsNew] = useState(false)
  const { control, write, submit, clearErrors } = useSavingForm(
    isNew ? signUpInput : returningInput,
    { displayName: '', email: '', password: '' },
    async (values) => {
      const { token } = await (isNew ? api.signUp(values) : api.signIn(values))
      await begin({ role: 'teacher', token })
    },
    { quick: true },
  )
  const switchMode = (value: boolean): void => {
    setIsNew(value)
    clearErrors()
    write.reset()
  }
  return (
    <Screen title="Teacher sign-in">
      <Page
        footer={
          <SubmitButton
            write={write}
            label={isNew ? 'Create account' : 'Sign in'}
            busyLabel="Signing in…"
            onPress={submit}
          />
        }
      >
        {expired === 'teacher' && (
          <Notice text="You have been signed out. Sign in again to continue." />
        )}
        <Choices label="Account" options={MODES} value={isNew} onChange={switchMode} />
        <Card>
          {isNew && (
            <FormField
              control={control}
              name="displayName"
              label="Your name"
              autoComplete="name"
              autoCapitalize="words"
            />
          )}
          <FormField control={control} name="email" label="Email" {...EMAIL_INPUT} />
          <FormField
            control={control}
            name="password"
            label="Password"
            hint={isNew ? `At least ${LIMITS.passwordMin} characters.` : undefined}
            {...passwordInput(isNew)}
            onSubmitEditing={submit}
          />
        </Card>
        {!isNew && (
          <Button
            kind="bare"
            label="Forgot your password?"
            onPress={() => navigation.navigate('ResetPassword')}
          />
        )}
      </Page>
    </Screen>
  )
}
