import { LIMITS, planImport, plural, readRoster, clipText } from '@classround/core'
import type { PlannedRow, RosterRow, Student } from '@classround/core'
import { useNavigation } from '@react-navigation/native'
import { useState, type ReactNode } from 'react'
import { useRead } from '../../api/useRead'
import { useWrite } from '../../api/useWrite'
import { newId } from '../../device/newId'
import type { ScreenProps } from '../../navigation/routes'
import { Button } from '../../ui/Button'
import { Card } from '../../ui/Card'
import { CardList } from '../../ui/CardList'
import { Figures } from '../../ui/Gauges'
import { Loaded } from '../../ui/Loaded'
import { Message } from '../../ui/Message'
import { Notice } from '../../ui/Notice'
import { Page } from '../../ui/Page'
import { Pill } from '../../ui/Pill'
import { Row } from '../../ui/Row'
import { Screen } from '../../ui/Screen'
import { SubmitButton } from '../../ui/SubmitButton'
import { useLeaveGuard } from '../../ui/useLeaveGuard'
import { useFileReader } from '../../importing/useFileReader'

const DUPLICATE = {
  class: 'This name is already in the class.',
  file: 'This name is in the file more than once.',
}

const lineOf = (row: PlannedRow): string => String(row.line)

const renderRow = ({
  line,
  displayName,
  externalId,
  team,
  skipped,
  duplicate,
}: PlannedRow): ReactNode => (
  <Row
    title={clipText(displayName, LIMITS.studentName + 20) || '(blank)'}
    meta={[
      `Line ${line}`,
      skipped ?? (externalId && `ID ${externalId}`),
      !skipped && team && `Team: ${team}`,
      duplicate && DUPLICATE[duplicate],
    ]
      .filter(Boolean)
      .join(' · ')}
    status={
      skipped ? (
        <Pill kind="danger" label="Skipped" />
      ) : (
        duplicate && <Pill kind="warning" label="Duplicate" />
      )
    }
  />
)

interface PreviewProps {
  classId: string
  students: Student[]
  file: { name: string; rows: RosterRow[]; readingId: string }
  onPickAgain: () => void
}

function Preview({ classId, students, file, onPickAgain }: PreviewProps): ReactNode {
  const navigation = useNavigation()
  // Fixed when the file is read, so that a retry sends exactly the same request.
  const [rows] = useState(() => planImport(file.rows, students))
  const valid = rows.filter((row) => !row.skipped)
  const write = useWrite((api) =>
    api.addStudents(classId, {
      students: valid.map(({ displayName, externalId, team }) => ({
        displayName,
        externalId,
        team,
      })),
    }),
  )
  useLeaveGuard({ write })
  if (write.result) {
    const { added, reasons } = write.result
    return (
      <CardList
        items={reasons.map(({ index, reason }) => ({ ...valid[index]!, skipped: reason }))}
        keyOf={lineOf}
        renderRow={renderRow}
        above={
          <Message
            icon="checkmark-circle-outline"
            title={`${added.length} added, ${rows.length - added.length} skipped`}
            text="Each student has a code. Print them from the class page."
          />
        }
        footer={<Button label="Done" onPress={navigation.goBack} />}
      />
    )
  }
  return (
    <CardList
      items={rows}
      keyOf={lineOf}
      renderRow={renderRow}
      above={
        <Card
          title={file.name}
          aside={<Button kind="bare" label="Change file" onPress={onPickAgain} />}
        >
          <Figures
            items={[
              { value: valid.length, label: 'To add' },
              { value: rows.length - valid.length, label: 'To skip' },
              { value: valid.filter((row) => row.duplicate).length, label: 'Duplicates' },
            ]}
          />
        </Card>
      }
      footer={
        <SubmitButton
          write={write}
          label={`Add ${plural(valid.length, 'student')}`}
          busyLabel="Adding…"
          disabled={valid.length === 0}
          onPress={write.start}
        />
      }
    />
  )
}

export function ImportRosterScreen({
  route: {
    params: { classId },
  },
}: ScreenProps<'ImportRoster'>): ReactNode {
  const { file, problem, busy, pick } = useFileReader<Omit<PreviewProps['file'], 'name'>>(
    ({ bytes }) => ({ ...readRoster(bytes), readingId: newId() }),
  )
  return (
    <Screen title="Import CSV">
      <Loaded query={useRead('listStudents', [classId])}>
        {(students) =>
          file ? (
            <Preview key={file.readingId} {...{ classId, students, file }} onPickAgain={pick} />
          ) : (
            <Page centred>
              <Message
                icon="document-text-outline"
                title="Choose your class list"
                text={`One column of names, or an export from Canvas, Moodle or Google Classroom, with up to ${LIMITS.classSize} students. Only names, IDs and teams leave this device.`}
                action={{ label: 'Choose file', busy, onPress: pick }}
              />
              {problem && <Notice kind="danger" text={problem} />}
            </Page>
          )
        }
      </Loaded>
    </Screen>
  )
}
