import type { ReactNode } from 'react'
import { Linking } from 'react-native'
import { ChangeServerButton } from '../../accounts/ChangeServerButton'
import { useSignOut } from '../../accounts/useSignOut'
import { useSession } from '../../api/SessionProvider'
import { useMismatch } from '../../api/useMismatch'
import { useSite } from '../../api/useSite'
import { Button } from '../../ui/Button'
import { Message } from '../../ui/Message'
import { Page } from '../../ui/Page'
import { Screen } from '../../ui/Screen'
import { useAttempt } from '../../ui/Toasts'

const WORDING = {
  app: ['This app is older than its server', 'Update the app'],
  server: ['This app is newer than its server', 'Ask whoever runs the server to upgrade it'],
} as const

export function MismatchScreen(): ReactNode {
  const { server, session } = useSession()
  const { refetch, isFetching } = useSite()
  const [title, remedy] = WORDING[useMismatch() ?? 'app']
  const signOut = useSignOut()
  const attempt = useAttempt()
  return (
    <Screen title="Classround" icon="school-outline">
      <Page centred>
        <Message
          icon="refresh-outline"
          title={title}
          text={`${remedy}, and use a browser until then. Your drafts are kept on this device.`}
          action={{
            label: 'Open in a browser',
            onPress: () => attempt(() => Linking.openURL(server)),
          }}
        />
        <Button
          kind="bare"
          label="Check again"
          busy={isFetching && 'Checking…'}
          onPress={() => void refetch()}
        />
        {session ? (
          <Button kind="bare" label="Sign out" onPress={signOut} />
        ) : (
          <ChangeServerButton />
        )}
      </Page>
    </Screen>
  )
}
