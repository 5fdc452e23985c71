import type { ReactNode } from 'react'
import { SignedInAs } from '../../accounts/SignedInAs'
import { UNCACHED, useRead } from '../../api/useRead'
import type { ScreenProps } from '../../navigation/routes'
import { OutcomeCards } from '../../results/OutcomeCards'
import { TrendCard } from '../../results/TrendCard'
import { Loaded } from '../../ui/Loaded'
import { Message } from '../../ui/Message'
import { Notice } from '../../ui/Notice'
import { Page } from '../../ui/Page'
import { Screen } from '../../ui/Screen'

export function MyResultsScreen({ route }: ScreenProps<'MyResults'>): ReactNode {
  const query = useRead('myResults', [route.params.periodId], UNCACHED)
  return (
    <Screen title="My results">
      <SignedInAs me={query.data?.me} />
      <Loaded query={query}>
        {(results) => (
          <Page>
            {results.presentedAs && (
              <Notice
                icon="people-outline"
                text={`This is the result of your team's talk: ${results.presentedAs}.`}
              />
            )}
            {results.hasResult ? (
              <OutcomeCards {...results} outcome={results}>
                {results.history.length > 1 && <TrendCard history={results.history} />}
              </OutcomeCards>
            ) : (
              <Message
                icon="mic-off-outline"
                title="No result for you here"
                text="Only those who presented were rated. Thank you for rating them."
              />
            )}
          </Page>
        )}
      </Loaded>
    </Screen>
  )
}
