import { LIMITS } from '@classround/core'
import type { TextInputProps } from 'react-native'

export const VERBATIM: TextInputProps = { autoCapitalize: 'none', autoCorrect: false }

export const NAME_INPUT: TextInputProps = { autoComplete: 'name', autoCapitalize: 'words' }

export const EMAIL_INPUT: TextInputProps = {
  ...VERBATIM,
  inputMode: 'email',
  autoComplete: 'email',
}

export const passwordInput = (isNew: boolean): TextInputProps => ({
  ...VERBATIM,
  secureTextEntry: true,
  autoComplete: isNew ? 'new-password' : 'current-password',
  returnKeyType: 'go',
})

export const REPLACEMENT_PASSWORD = {
  ...passwordInput(true),
  label: 'New password',
  hint: `At least ${LIMITS.passwordMin} characters. Your other devices will be signed out.`,
}
