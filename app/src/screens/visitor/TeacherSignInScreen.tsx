import { ENDPOINTS, LIMITS, signInInput, signUpInput, type EndpointName } from '@classround/core'
import { useState, type ReactNode } from 'react'
import * as z from 'zod'
import { EMAIL_INPUT, NAME_INPUT, passwordInput, VERBATIM } from '../../accounts/fields'
import { useSession } from '../../api/SessionProvider'
import { useRead } from '../../api/useRead'
import { useSavingForm } from '../../api/useSavingForm'
import type { ScreenProps } from '../../navigation/routes'
import { Button } from '../../ui/Button'
import { Card } from '../../ui/Card'
import { Choices } from '../../ui/Choices'
import { Notice } from '../../ui/Notice'
import { FormPage } from '../../ui/FormPage'
import { Screen } from '../../ui/Screen'
import { FormField } from '../../ui/TextField'

const MODES = [
  { value: false, label: 'I have an account' },
  { value: true, label: "I'm new here" },
]
const returningInput = signInInput.extend({
  displayName: z.string(),
  signupCode: z.string().optional(),
})

function afterExpiry(during: EndpointName): string {
  if (during === 'deleteAccount') return 'Your account was not deleted. Sign in to try again.'
  if (ENDPOINTS[during].kind === 'write')
    return 'Your last change was not saved. Sign in to try again.'
  return 'Sign in again to continue.'
}

export function TeacherSignInScreen({ navigation }: ScreenProps<'TeacherSignIn'>): ReactNode {
  const { begin, expired } = useSession()
  const [isNew, setIsNew] = useState(false)
  const site = useRead('site', []).data
  const { control, write, submit, clearErrors } = useSavingForm(
    isNew ? signUpInput : returningInput,
    { displayName: '', email: '', password: '', signupCode: '' },
    async (api, values) => {
      const session = await (isNew ? api.signUp(values) : api.signIn(values))
      await begin({ role: 'teacher', ...session })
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
      <FormPage
        write={write}
        label={isNew ? 'Create account' : 'Sign in'}
        busyLabel="Signing in…"
        onPress={submit}
      >
        {expired?.role === 'teacher' && (
          <Notice
            kind={ENDPOINTS[expired.during].kind === 'write' ? 'warning' : 'info'}
            text={`You have been signed out. ${afterExpiry(expired.during)}`}
          />
        )}
        <Choices label="Account" options={MODES} value={isNew} onChange={switchMode} />
        <Card>
          {isNew && site?.needsSignupCode && (
            <FormField
              control={control}
              name="signupCode"
              label="Sign-up code"
              hint="From whoever runs this server."
              {...VERBATIM}
            />
          )}
          {isNew && (
            <FormField control={control} name="displayName" label="Your name" {...NAME_INPUT} />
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
      </FormPage>
    </Screen>
  )
}
