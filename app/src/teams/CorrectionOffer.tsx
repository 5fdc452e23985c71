import { MIN_TEAM_SIZE, shownName, type Progress, type Student } from '@classround/core'
import type { ReactNode } from 'react'
import { useReadNow } from '../api/useRead'
import { useWriteActions } from '../api/useWrite'
import { Notice } from '../ui/Notice'
import { Text } from '../ui/Text'
import { sameTeam } from './grouping'
import { nameList } from './wording'

/** After a move in the class, offers the same move in the open team period, if it has that team. */
export function CorrectionOffer({
  student,
  progress: { period, students },
}: {
  student: Student
  progress: Progress
}): ReactNode {
  const { confirm, attempt } = useWriteActions()
  const readNow = useReadNow()
  const { id: studentId, team } = student
  const seat = students.find(({ id, active }) => active && id === studentId)
  const known = team !== null && students.some((one) => sameTeam(one.team, team))
  if (!seat || !known || sameTeam(seat.team, team)) return null

  const name = shownName(student)
  const ask = (): void =>
    attempt(async () => {
      const now = await readNow('getProgress', period.id)
      // The class may have been reshuffled since Start, so the same name can mean other people.
      const othersIn = (wanted: string): string[] =>
        now.students
          .filter((one) => one.active && one.id !== studentId && sameTeam(one.team, wanted))
          .map(shownName)
      const left = seat.team ? othersIn(seat.team).length : 0
      confirm({
        title: `Move ${name} in ${period.title} too?`,
        body: (
          <>
            <Text>
              {`They join ${team}: ${nameList(othersIn(team)) || 'nobody else'}. Forms that are still to do follow the new team. Ratings already given stay.`}
            </Text>
            {left > 0 && left < MIN_TEAM_SIZE && (
              <Notice
                kind="warning"
                text={`That leaves ${seat.team} with ${left}, so its members may get no results.`}
              />
            )}
          </>
        ),
        label: 'Move now',
        run: (api) => api.correctTeam(period.id, { studentId, team }),
      })
    })
  return (
    <Notice
      kind="warning"
      text={`In ${period.title}, ${name} ${seat.team ? `is still in ${seat.team}` : 'still has no team'}.`}
      action={{ label: 'Move too', onPress: ask }}
    />
  )
}
