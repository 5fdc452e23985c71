import { shownName, type Progress, type Student, type Team } from '@classround/core'
import { useCallback, useMemo, useState, type ReactNode } from 'react'
import { randomInt } from '../device/randomInt'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { CardList } from '../ui/CardList'
import { NoMatch } from '../ui/Message'
import { Notice } from '../ui/Notice'
import { useSheet } from '../ui/Sheets'
import { Line } from '../ui/Stack'
import { Hint } from '../ui/Text'
import { SearchField } from '../ui/TextField'
import { useAnnouncement } from '../ui/useAnnouncement'
import { useGoBack } from '../ui/useGoBack'
import { useSearch } from '../ui/useSearch'
import { split } from './changes'
import { CorrectionOffer } from './CorrectionOffer'
import { activeOf, hasTeams, namedTeams, withoutTeam, type NamedTeam } from './grouping'
import { PrintTeamsButton } from './PrintTeamsButton'
import { RenameForm } from './RenameForm'
import { ReshuffleSheet } from './ReshuffleSheet'
import { TeamEntry } from './TeamEntry'
import { SUGGESTED_SIZE, TeamSize } from './TeamSize'
import { useRegrouping } from './useRegrouping'
import { useTeamMenus } from './useTeamMenus'

const MOST_UNSEARCHED = 8

const keyOf = ({ name }: Team<Student>): string => `team:${name ?? ''}`
const always = (): boolean => true
const teamText = ({ name, members }: Team<Student>): string =>
  [name, ...members.map(shownName)].join(' ')

/** Those who still need a team come first. */
function entriesOf(roster: Student[]): Team<Student>[] {
  const members = withoutTeam(roster)
  return [...(members.length ? [{ name: null, members }] : []), ...namedTeams(roster)]
}

interface TeamsEditorProps {
  classId: string
  className: string
  roster: Student[]
  /** The class's open team period, if it has one. */
  running: Progress | undefined
}

export function TeamsEditor({ classId, className, roster, running }: TeamsEditorProps): ReactNode {
  const sheet = useSheet()
  const goBack = useGoBack()
  const { regroup, saving, last, movedId } = useRegrouping(classId)
  const [renaming, setRenaming] = useState<NamedTeam>()
  const menus = useTeamMenus(roster, regroup, setRenaming)
  const [size, setSize] = useState(SUGGESTED_SIZE)
  const entries = useMemo(() => entriesOf(roster), [roster])
  const { found, field } = useSearch(entries, teamText)
  const searchable = entries.length > MOST_UNSEARCHED
  // A filter must not outlast its box.
  if (!searchable && field.value) field.onChange('')
  const renderRow = useCallback(
    (team: Team<Student>) => <TeamEntry {...{ team, menus }} />,
    [menus],
  )
  useAnnouncement(last?.said)
  const grouped = hasTeams(roster)
  const moved = roster.find(({ id }) => id === movedId)
  const busy = saving && 'Saving…'
  return (
    <CardList
      items={found}
      {...{ keyOf, renderRow }}
      startsCard={always}
      empty={<NoMatch />}
      above={
        <>
          {running && (
            <Notice
              text={`${running.period.title} is open, and keeps the teams it started with. Changes here are for the next period.`}
            />
          )}
          {grouped ? (
            <Line wrap>
              <Button
                kind="outline"
                grow
                icon="shuffle-outline"
                label="Reshuffle"
                disabled={saving}
                onPress={() => sheet.show('Reshuffle', <ReshuffleSheet {...{ roster, regroup }} />)}
              />
              <PrintTeamsButton {...{ classId, className }} />
            </Line>
          ) : (
            <Card hero title="Split the class at random">
              <TeamSize students={activeOf(roster).length} size={size} onChange={setSize} />
            </Card>
          )}
          {searchable && <SearchField label="Find a student or team" {...field} />}
          <Hint>
            {grouped ? 'Tap a student to move them.' : 'Or tap a student to place them yourself.'}
          </Hint>
        </>
      }
      footer={
        renaming ? (
          <RenameForm
            key={renaming.name}
            team={renaming}
            regroup={regroup}
            close={() => setRenaming(undefined)}
          />
        ) : (
          <>
            {running && moved && !saving && <CorrectionOffer student={moved} progress={running} />}
            {last && (
              <Notice
                kind="good"
                text={last.said}
                action={{ label: 'Undo', onPress: () => saving || regroup.undo(last) }}
              />
            )}
            {grouped ? (
              <Button label="Done" busy={busy} onPress={goBack} />
            ) : (
              <Button
                label="Make teams"
                icon="shuffle-outline"
                busy={busy}
                onPress={() => regroup.apply(split(size, randomInt))}
              />
            )}
          </>
        )
      }
    />
  )
}
