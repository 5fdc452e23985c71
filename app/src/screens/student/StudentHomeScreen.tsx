import { useEffect, type ReactNode } from 'react'
import { SignedInAs } from '../../accounts/SignedInAs'
import { ThemeChoice } from '../../accounts/ThemeChoice'
import { useStudent } from '../../api/SessionProvider'
import { useRead, WATCHED } from '../../api/useRead'
import { useEvaluationDrafts } from '../../evaluations/drafts'
import { OpenPeriodCard } from '../../evaluations/OpenPeriodCard'
import type { ScreenProps } from '../../navigation/routes'
import { Button, IconButton } from '../../ui/Button'
import { Card } from '../../ui/Card'
import { Loaded } from '../../ui/Loaded'
import { Message } from '../../ui/Message'
import { Page } from '../../ui/Page'
import { Row, Rows } from '../../ui/Row'
import { Screen } from '../../ui/Screen'
import { useSheet } from '../../ui/Sheets'

export function StudentHomeScreen({ navigation }: ScreenProps<'StudentHome'>): ReactNode {
  const sheet = useSheet()
  const query = useRead('myHome', [], WATCHED)
  const current = query.isSuccess && !query.isFetching
  const { className } = useStudent()
  const { keepOnly } = useEvaluationDrafts()
  useEffect(() => {
    for (const { id, final } of query.data?.periods ?? []) if (final) keepOnly(id, () => false)
  }, [query.data, keepOnly])
  return (
    <Screen
      title={query.data?.me.className ?? className}
      icon="school-outline"
      actions={
        <IconButton
          icon="color-palette-outline"
          label="Appearance"
          onPress={() => sheet.show('Appearance', <ThemeChoice />)}
        />
      }
    >
      <SignedInAs me={query.data?.me} />
      <Loaded query={query}>
        {({ periods }) => {
          const ended = periods.filter(({ state, hasResult }) => state !== 'open' && hasResult)
          return (
            <Page>
              {ended.length === 0 && periods.every(({ state }) => state !== 'open') && (
                <Message
                  icon="hourglass-outline"
                  title="Nothing to do yet"
                  text="Evaluations and your results appear here when your teacher opens them."
                  action={{
                    kind: 'outline',
                    label: 'Check again',
                    onPress: () => void query.refetch(),
                  }}
                />
              )}
              {periods
                .filter(({ state }) => state === 'open')
                .map((period) => (
                  <OpenPeriodCard key={period.id} period={period} current={current} />
                ))}
              {ended.length > 0 && (
                <Card title="Your results" rows>
                  <Rows>
                    {ended.map(({ id, title, state }) =>
                      state === 'released' ? (
                        <Row
                          key={id}
                          icon="ribbon-outline"
                          title={title}
                          onPress={() => navigation.navigate('MyResults', { periodId: id })}
                        />
                      ) : (
                        <Row
                          key={id}
                          icon="hourglass-outline"
                          title={title}
                          meta="Closed, and waiting for results"
                        />
                      ),
                    )}
                  </Rows>
                </Card>
              )}
              <Button
                kind="bare"
                icon="shield-checkmark-outline"
                label="Privacy and deleting your data"
                onPress={() => navigation.navigate('Privacy')}
              />
            </Page>
          )
        }}
      </Loaded>
    </Screen>
  )
}
