import { LIMITS, readRoster, type RosterChoices } from '@classround/core'
import { useMemo, useState, type ReactNode } from 'react'
import { useRead } from '../../api/useRead'
import { ColumnChoice } from '../../importing/ColumnChoice'
import { RosterPreview } from '../../importing/RosterPreview'
import { SourcePage } from '../../importing/SourcePage'
import { SpellingPage } from '../../importing/SpellingPage'
import { useSource } from '../../importing/useSource'
import type { ScreenProps } from '../../navigation/routes'
import { Loaded } from '../../ui/Loaded'
import { Screen } from '../../ui/Screen'

/** What she has chosen about one file or paste. */
interface Chosen extends Omit<RosterChoices, 'encoding'> {
  sourceId?: number
  choosing?: boolean
}

export function ImportRosterScreen({ route }: ScreenProps<'ImportRoster'>): ReactNode {
  const { classId } = route.params
  const roster = useRead('listStudents', [classId])
  const sourcing = useSource()
  const { source } = sourcing
  const [latest, setLatest] = useState<Chosen>({})
  const { columns, headed, choosing }: Chosen = latest.sourceId === source?.id ? latest : {}
  const choose = (change: Chosen): void =>
    setLatest({ sourceId: source?.id, columns, headed, choosing, ...change })
  const reading = useMemo(
    () => source && readRoster(source.bytes, { encoding: source.encoding, columns, headed }),
    [source, columns, headed],
  )

  if (reading && 'fields' in reading && (choosing || !('rows' in reading))) {
    return (
      <Screen
        title="Choose columns"
        onBack={'rows' in reading ? () => choose({ choosing: false }) : sourcing.clear}
      >
        <ColumnChoice
          layout={reading}
          question={'problem' in reading ? reading.problem : undefined}
          onHeaded={(value) => choose({ headed: value, choosing: true })}
          onDone={(picked) => choose({ columns: picked, choosing: false })}
        />
      </Screen>
    )
  }
  return (
    <Screen title="Import CSV">
      {reading && 'rows' in reading ? (
        <Loaded query={roster}>
          {(students) => (
            <RosterPreview
              key={source!.id}
              {...{ classId, students, reading }}
              title={source!.name || 'Pasted list'}
              onColumns={() => choose({ choosing: true })}
              onStartAgain={sourcing.clear}
            />
          )}
        </Loaded>
      ) : reading?.ask === 'encoding' ? (
        <SpellingPage sourcing={sourcing} />
      ) : (
        <SourcePage
          sourcing={sourcing}
          title="Choose your class list"
          text={`A list of names, or an export from your school's system, with up to ${LIMITS.classSize} students. Only names, IDs and teams leave this device.`}
          pasteLabel="Names, or cells from a spreadsheet"
          problem={reading?.problem}
        />
      )}
    </Screen>
  )
}
