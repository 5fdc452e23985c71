import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { CAN_CHOOSE_SERVER, hostOf } from '../api/server'
import { useSession } from '../api/SessionProvider'
import { Button } from '../ui/Button'

export function ChangeServerButton(): ReactNode {
  const { navigate } = useNavigation()
  const { server } = useSession()
  return (
    CAN_CHOOSE_SERVER && (
      <Button kind="bare" label={`Not at ${hostOf(server)}?`} onPress={() => navigate('Server')} />
    )
  )
}
