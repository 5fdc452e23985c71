import type { ReactNode } from 'react'
import { Waiting } from '../ui/Loaded'
import { Message } from '../ui/Message'
import { Page } from '../ui/Page'
import { Screen } from '../ui/Screen'

/** In place of a screen that a browser is downloading. After a failure it asks again only on a reload. */
export function ComingScreen({ failed }: { failed?: boolean }): ReactNode {
  return (
    <Screen title={failed ? 'Classround' : undefined}>
      <Page centred>
        {failed ? (
          <Message
            failed
            icon="cloud-offline-outline"
            title="This could not be loaded"
            text="Check your connection."
            action={{ label: 'Retry', onPress: () => location.reload() }}
          />
        ) : (
          <Waiting />
        )}
      </Page>
    </Screen>
  )
}
