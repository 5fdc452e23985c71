import type { TextInputProps } from 'react-native'

export const VERBATIM: TextInputProps = { autoCapitalize: 'none', autoCorrect: false }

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
