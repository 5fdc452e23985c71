import { firstProblem, teamName } from '@classround/core'
import { useEffect, useRef, useState, type ReactNode } from 'react'
import { useReadNow } from '../api/useRead'
import { useWrite } from '../api/useWrite'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { SubmitButton } from '../ui/SubmitButton'
import { TextField } from '../ui/TextField'
import { membersFor, rename } from './changes'
import type { NamedTeam } from './grouping'
import type { Regroup } from './useRegrouping'

interface RenameFormProps {
  team: NamedTeam
  regroup: Regroup
  close: () => void
}

/** For the screen's footer, which stays above a phone's keyboard as a sheet does not. */
export function RenameForm({ team, regroup, close }: RenameFormProps): ReactNode {
  const { id: memberId, classId } = team.members[0]!
  const readNow = useReadNow()
  const [typed, setTyped] = useState(team.name)
  const [problem, setProblem] = useState<string>()
  const input = useRef<{ focus(): void }>(null)
  // Later than autoFocus, which a browser's closing menu would undo.
  useEffect(() => input.current?.focus(), [])
  const write = useWrite(async (api, to: string) => {
    // A try whose answer was lost may have renamed the team already.
    const saved = await api.settle('setTeams')
    const name = saved?.find(({ id }) => id === memberId)?.team ?? team.name
    const change = rename(name, to)(await readNow('listStudents', classId))
    if (change.moves.length === 0) return setProblem(change.said)
    await api.setTeams(classId, membersFor(change))
    regroup.record({ ...change, moves: change.moves.map((one) => ({ ...one, from: team.name })) })
    close()
  })
  function submit(): void {
    const to = teamName.safeParse(typed).data
    setProblem(to ? undefined : (firstProblem(teamName, typed) ?? 'Team name is required.'))
    if (to) write.start(to)
  }
  return (
    <Card hero>
      <TextField
        label="Team name"
        value={typed}
        error={problem}
        ref={input}
        selectTextOnFocus
        readOnly={write.isPending}
        returnKeyType="done"
        onChangeText={(text) => {
          setTyped(text)
          setProblem(undefined)
        }}
        onSubmitEditing={submit}
      />
      <SubmitButton write={write} label="Save name" onPress={submit} />
      <Button kind="bare" label="Cancel" disabled={write.isPending} onPress={close} />
    </Card>
  )
}
