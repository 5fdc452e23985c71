import { shownName, type Me } from '@classround/core'
import type { ReactNode } from 'react'
import { useStudent } from '../api/SessionProvider'
import { Button } from '../ui/Button'
import { Icon } from '../ui/Icon'
import { useColumn } from '../ui/Screen'
import { Line } from '../ui/Stack'
import { Text } from '../ui/Text'
import { useSignOut } from './useSignOut'

/** On every student screen, because devices are shared. Quiet, so that it is not taken for the classmate being rated. */
export function SignedInAs({ me }: { me: Me | undefined }): ReactNode {
  const { name } = useStudent()
  return (
    <Line style={useColumn()}>
      <Icon name="person-circle-outline" size={18} tone="muted" />
      <Text size="caption" tone="muted" grow numberOfLines={2}>
        Signed in as{' '}
        <Text size="caption" tone="muted" weight="medium">
          {me ? shownName(me) : name}
        </Text>
      </Text>
      <Button kind="bare" label="Sign out" onPress={useSignOut()} />
    </Line>
  )
}
