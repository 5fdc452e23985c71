import { ApiError, NO_DECISIONS, planImport, plural, shownName } from '@classround/core'
import type {
  Answer,
  ImportPlan,
  PlannedRow,
  RosterLayout,
  RosterRow,
  Student,
} from '@classround/core'
import { useMemo, useState, type ReactNode } from 'react'
import { useReadNow } from '../api/useRead'
import { useWrite } from '../api/useWrite'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { CardList } from '../ui/CardList'
import { Figures } from '../ui/Gauges'
import { Locked } from '../ui/locked'
import { Pill } from '../ui/Pill'
import { Row } from '../ui/Row'
import { Line } from '../ui/Stack'
import { SubmitButton } from '../ui/SubmitButton'
import { Hint, Text } from '../ui/Text'
import { useLeaveGuard } from '../ui/useLeaveGuard'
import { columnTitle } from './ColumnChoice'
import { ImportDone } from './ImportDone'
import { PlannedRowView } from './PlannedRowView'

type Entry = PlannedRow | ImportPlan['unlisted'][number]
const keyOf = (entry: Entry): string => ('line' in entry ? String(entry.line) : entry.id)
const toggled = <T,>(list: T[], item: T): T[] =>
  list.includes(item) ? list.filter((other) => other !== item) : [...list, item]

function actionLabel({ students, changes, disable }: ImportPlan['request']): string {
  if (changes.length + disable.length === 0)
    return students.length > 0 ? `Add ${plural(students.length, 'student')}` : 'Nothing to add'
  const parts = Object.entries({ add: students, update: changes, disable })
  const text = parts
    .flatMap(([verb, { length }]) => (length > 0 ? `${verb} ${length}` : []))
    .join(', ')
  return text[0]!.toUpperCase() + text.slice(1)
}

function columnsText(layout: RosterLayout): string {
  const { name, id, team } = layout.columns
  const title = (index: number | null): string =>
    index === null ? 'none' : columnTitle(layout, index)
  return `Name: ${name.map(title).join(' + ')} · ID: ${title(id)} · Team: ${title(team)}`
}

interface RosterPreviewProps {
  classId: string
  students: Student[]
  title: string
  reading: RosterLayout & { rows: RosterRow[] }
  onColumns: () => void
  onStartAgain: () => void
}

export function RosterPreview({
  classId,
  students,
  title,
  reading,
  onColumns,
  onStartAgain,
}: RosterPreviewProps): ReactNode {
  const [decisions, decide] = useState(NO_DECISIONS)
  const plan = useMemo(
    () => planImport(reading.rows, students, decisions),
    [reading, students, decisions],
  )
  const [sent, setSent] = useState(plan)
  const readNow = useReadNow()
  const write = useWrite(async (api): Promise<Answer<'importRoster'>> => {
    const earlier = await api.settle('importRoster')
    if (earlier) return earlier
    const fresh = planImport(reading.rows, await readNow('listStudents', classId), decisions)
    if (JSON.stringify(fresh.request) !== JSON.stringify(plan.request))
      throw new ApiError('invalid', 'The class has just changed. Check the list again.')
    setSent(plan)
    return api.importRoster(classId, plan.request)
  })
  useLeaveGuard({ write })

  // What needs a look comes before a long run of unchanged students.
  const entries = useMemo(() => {
    const settled = (row: PlannedRow): boolean => row.fate === 'unchanged'
    return [
      ...plan.rows.filter((row) => !settled(row)),
      ...plan.unlisted,
      ...plan.rows.filter(settled),
    ]
  }, [plan])
  if (write.result) return <ImportDone plan={sent} answer={write.result} />

  const renderRow = (entry: Entry): ReactNode =>
    'line' in entry ? (
      <PlannedRowView
        row={entry}
        other={decisions.others.includes(entry.line)}
        onTick={(line, ticked) =>
          decide({ ...decisions, ticks: { ...decisions.ticks, [line]: ticked } })
        }
        onOther={(line) => decide({ ...decisions, others: toggled(decisions.others, line) })}
      />
    ) : (
      <Row
        title={shownName(entry)}
        meta={
          decisions.disable.includes(entry.id)
            ? 'Their code will be disabled.'
            : 'Tick to disable their code.'
        }
        status={<Pill kind="warning" label="Not listed" />}
        several
        chosen={decisions.disable.includes(entry.id)}
        onPress={() => decide({ ...decisions, disable: toggled(decisions.disable, entry.id) })}
      />
    )
  const { request } = plan
  const count = (test: (row: PlannedRow) => unknown): number => plan.rows.filter(test).length
  const skipped = {
    value: count((row) => row.fate === 'skipped' || row.ticked === false),
    label: 'To skip',
  }
  const figures =
    students.length === 0
      ? [skipped, { value: count((row) => row.duplicate), label: 'Duplicates' }]
      : [
          { value: request.changes.length, label: 'Changed' },
          { value: count((row) => row.fate === 'unchanged'), label: 'The same' },
          { value: plan.unlisted.length, label: 'Not listed' },
        ]
  return (
    <Locked value={write.isPending}>
      <CardList
        items={entries}
        {...{ keyOf, renderRow }}
        above={
          <Card
            title={title}
            aside={<Button kind="bare" label="Change file" onPress={onStartAgain} />}
          >
            <Figures items={[{ value: request.students.length, label: 'To add' }, ...figures]} />
            <Line>
              <Text size="small" grow>
                {columnsText(reading)}
              </Text>
              <Button kind="chip" label="Columns" onPress={onColumns} />
            </Line>
            {students.length > 0 && (
              <Hint>Nobody is deleted, and existing codes keep working.</Hint>
            )}
          </Card>
        }
        footer={
          <SubmitButton
            write={write}
            label={actionLabel(request)}
            busyLabel="Importing…"
            disabled={!write.error && Object.values(request).flat().length === 0}
            onPress={write.start}
          />
        }
      />
    </Locked>
  )
}
