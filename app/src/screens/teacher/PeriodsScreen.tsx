import type { ReactNode } from 'react'
import { useRead } from '../../api/useRead'
import type { ScreenProps } from '../../navigation/routes'
import { StatePill } from '../../periods/PeriodBadges'
import { GAP } from '../../theme/measures'
import { Button } from '../../ui/Button'
import { CardList, idOf } from '../../ui/CardList'
import { Meter } from '../../ui/Gauges'
import { Loaded } from '../../ui/Loaded'
import { Message } from '../../ui/Message'
import { Row } from '../../ui/Row'
import { Screen } from '../../ui/Screen'
import { Stack } from '../../ui/Stack'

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
  return (
    <Screen title="Periods">
      <Loaded query={useRead('listPeriods', [classId])}>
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
            footer={periods.length > 0 && <Button {...create} />}
          />
        )}
      </Loaded>
    </Screen>
  )
}
