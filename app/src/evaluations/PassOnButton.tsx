import type { ReactNode } from 'react'
import { useSignOut } from '../accounts/useSignOut'
import { Button } from '../ui/Button'

export const PassOnButton = (): ReactNode => (
  <Button icon="log-out-outline" label="Sign out and pass it on" onPress={useSignOut()} />
)
