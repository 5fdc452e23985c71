import { largestTeam, MIN_TEAM_SIZE, type Student } from '@classround/core'
import { useState, type ReactNode } from 'react'
import { randomInt } from '../device/randomInt'
import { Button } from '../ui/Button'
import { useSheet } from '../ui/Sheets'
import { Hint } from '../ui/Text'
import { split } from './changes'
import { activeOf } from './grouping'
import { TeamSize } from './TeamSize'
import type { Regroup } from './useRegrouping'

export function ReshuffleSheet({
  roster,
  regroup,
}: {
  roster: Student[]
  regroup: Regroup
}): ReactNode {
  const { close } = useSheet()
  const students = activeOf(roster).length
  const [size, setSize] = useState(Math.max(MIN_TEAM_SIZE, largestTeam(activeOf(roster))))
  function reshuffle(): void {
    close()
    regroup.apply(split(size, randomInt))
  }
  return (
    <>
      <TeamSize {...{ students, size }} onChange={setSize} />
      <Hint centred>Everyone is drawn again, and the teams keep their names. You can undo it.</Hint>
      <Button label="Reshuffle now" icon="shuffle-outline" onPress={reshuffle} />
    </>
  )
}
