import type { ReactNode } from 'react'
import { useRead } from '../api/useRead'
import { Waiting } from '../ui/Loaded'
import { Message } from '../ui/Message'
import { Page } from '../ui/Page'
import { Screen } from '../ui/Screen'

/** In place of a screen that a browser is downloading. After a failure it asks again only on a reload. */
export function ComingScreen({ failed }: { failed?: boolean }): ReactNode {
  // If the server answers, the file has gone with an upgrade, and this lets `Upgrade` know.
  const site = useRead('site', [], { skip: !failed })
  return (
    <Screen title={failed ? 'Classround' : undefined}>
      <Page centred>
        {failed ? (
          <Message
            failed
            icon="cloud-offline-outline"
            title="This could not be loaded"
            text={
              site.error?.message ??
              'Classround may have been updated. Go back and save any changes, then reload.'
            }
            action={{ label: 'Reload', onPress: () => location.reload() }}
          />
        ) : (
          <Waiting />
        )}
      </Page>
    </Screen>
  )
}
