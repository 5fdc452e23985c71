import type { Progress, Student } from '@classround/core'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { nameList } from '../teams/wording'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Notice } from '../ui/Notice'
import { Stack } from '../ui/Stack'
import { Hint, Text } from '../ui/Text'
import { candidatesOf, choiceOf, lookUp, membersOf } from './candidates'

const MOST_SHOWN = 5

/** How a draft's order begins, and who in it would be passed over. */
export function DraftOrder({
  progress: { period, presenters, absentees },
  roster,
}: {
  progress: Progress
  roster: Student[]
}): ReactNode {
  const { navigate } = useNavigation()
  const listed = lookUp(presenters.map(choiceOf), candidatesOf(membersOf(roster, absentees)))
  const hindered = listed.flatMap(({ name, warning }) =>
    warning ? `${name} (${warning.toLowerCase()})` : [],
  )
  return (
    <Card title={`Presenters · ${listed.length}`}>
      {listed.length > 0 && (
        <Stack gap="xs">
          {listed.slice(0, MOST_SHOWN).map(({ key, name }, place) => (
            <Text key={key} numberOfLines={1}>{`${place + 1}. ${name}`}</Text>
          ))}
          {listed.length > MOST_SHOWN && <Hint>{`and ${listed.length - MOST_SHOWN} more`}</Hint>}
        </Stack>
      )}
      {hindered.length > 0 && (
        <Notice
          kind="warning"
          text={`Cannot present: ${nameList(hindered)}. "Next presenter" passes over them.`}
        />
      )}
      <Button
        kind="outline"
        icon="list-outline"
        label={listed.length > 0 ? 'Change the order' : 'Choose presenters'}
        onPress={() => navigate('Presenters', { classId: period.classId, periodId: period.id })}
      />
    </Card>
  )
}
