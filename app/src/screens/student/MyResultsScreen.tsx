import type { ReactNode } from 'react'
import { SignedInAs } from '../../accounts/SignedInAs'
import { UNCACHED, useRead } from '../../api/useRead'
import type { ScreenProps } from '../../navigation/routes'
import { OutcomeCards } from '../../results/OutcomeCards'
import { Loaded } from '../../ui/Loaded'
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
            <OutcomeCards {...results} outcome={results} />
          </Page>
        )}
      </Loaded>
    </Screen>
  )
}
