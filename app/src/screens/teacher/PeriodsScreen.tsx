import type { Period } from '@classround/core'
import type { ReactNode } from 'react'
import { useRead, useReadNow } from '../../api/useRead'
import type { ScreenProps } from '../../navigation/routes'
import { StatePill } from '../../periods/PeriodBadges'
import { CopyPeriodSheet } from '../../term/CopyPeriodSheet'
import { GAP } from '../../theme/measures'
import { Button } from '../../ui/Button'
import { CardList, idOf } from '../../ui/CardList'
import { Meter } from '../../ui/Gauges'
import { Loaded } from '../../ui/Loaded'
import { Message } from '../../ui/Message'
import { Row } from '../../ui/Row'
import { Screen } from '../../ui/Screen'
import { useSheet } from '../../ui/Sheets'
import { Line, Stack } from '../../ui/Stack'
import { useAttempt } from '../../ui/Toasts'

export function PeriodsScreen({
  route: {
    params: { classId },
  },
  navigation,
}: ScreenProps<'Periods'>): ReactNode {
  const create = {
    label: 'New period',
    icon: 'add',
    onPress: () => navigation.navigate('PeriodForm', { classId }),
  } as const
  const query = useRead('listPeriods', [classId])
  const sheet = useSheet()
  const attempt = useAttempt()
  const readNow = useReadNow()
  const copy = (period: Period): void =>
    attempt(async () =>
      sheet.show(
        `Copy ${period.title}`,
        <CopyPeriodSheet period={period} classes={await readNow('listClasses')} />,
      ),
    )
  return (
    <Screen
      title="Periods"
      actions={
        query.data?.some(({ state }) => state === 'released') && (
          <Button
            kind="bare"
            icon="grid-outline"
            label="Term view"
            onPress={() => navigation.navigate('Term', { classId })}
          />
        )
      }
    >
      <Loaded query={query}>
        {(periods) => (
          <CardList
            items={periods}
            keyOf={idOf}
            renderRow={({ id, title, state, mode, received, expected }) => (
              <Stack gap="none" style={state === 'open' && { paddingBottom: GAP.md }}>
                <Row
                  title={title}
                  meta={
                    (mode === 'presentations' ? 'Presentations · ' : '') +
                    (state === 'draft' ? 'Not started' : `${received} of ${expected} evaluations`)
                  }
                  status={<StatePill state={state} />}
                  onPress={() => navigation.navigate('Monitor', { classId, periodId: id })}
                />
                {state === 'open' && <Meter share={received / expected} />}
              </Stack>
            )}
            empty={
              <Message
                icon="timer-outline"
                title="Run your first evaluation"
                text="A period is one round of students rating each other against a rubric."
                action={create}
              />
            }
            footer={
              periods.length > 0 && (
                <Line>
                  <Button grow {...create} />
                  <Button
                    kind="outline"
                    icon="copy-outline"
                    label="Copy one"
                    onPress={() =>
                      sheet.menu(
                        'Copy the settings of',
                        periods.map((period) => ({
                          title: period.title,
                          onPress: () => copy(period),
                        })),
                      )
                    }
                  />
                </Line>
              )
            }
          />
        )}
      </Loaded>
    </Screen>
  )
}
