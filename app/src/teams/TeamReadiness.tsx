import { MIN_EVALUATORS, MIN_TEAM_SIZE, plural, shownName, type Student } from '@classround/core'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { Button } from '../ui/Button'
import { Notice } from '../ui/Notice'
import { Hint, Text } from '../ui/Text'
import { activeOf, isTooSmall, namedTeams, sizeOf, withoutTeam } from './grouping'
import { nameList, shapeText } from './wording'

/** What starting a team period with today's teams would mean, and the way to change them. */
export function TeamReadiness({
  classId,
  roster,
}: {
  classId: string
  roster: Student[]
}): ReactNode {
  const { navigate } = useNavigation()
  const teams = namedTeams(activeOf(roster))
  const small = teams
    .filter(isTooSmall)
    .map((team) => `${team.name} (${plural(sizeOf(team), 'student')})`)
  const unplaced = withoutTeam(roster).map(shownName)
  const button = (label: string): ReactNode => (
    <Button
      kind="outline"
      icon="people-outline"
      label={label}
      onPress={() => navigate('Teams', { classId })}
    />
  )
  if (teams.length === 0) {
    return (
      <>
        <Text>This class has no teams yet.</Text>
        {button('Make teams')}
      </>
    )
  }
  return (
    <>
      <Text weight="medium">{shapeText(teams.map(sizeOf))}</Text>
      {small.length > 0 && (
        <Notice
          kind="warning"
          text={`Too small: ${nameList(small)}. In a team under ${MIN_TEAM_SIZE} nobody can be rated by ${MIN_EVALUATORS} others, so its members get no forms and no results.`}
        />
      )}
      {unplaced.length > 0 && (
        <Notice
          kind="warning"
          text={`No team: ${nameList(unplaced)}. They get no forms and no results.`}
        />
      )}
      {teams.some((team) => sizeOf(team) === MIN_TEAM_SIZE) && (
        <Hint>
          {`In a team of ${MIN_TEAM_SIZE}, everyone must rate: one missing member withholds the results of the other three.`}
        </Hint>
      )}
      {button(small.length + unplaced.length > 0 ? 'Fix teams' : 'Change teams')}
    </>
  )
}
