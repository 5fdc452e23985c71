import { plural, type SchoolClass, type Student } from '@classround/core'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useRead } from '../../api/useRead'
import { ClassMenuButton } from '../../classes/ClassMenuButton'
import { RosterEntry } from '../../classes/RosterEntry'
import { studentText } from '../../classes/studentText'
import type { ScreenProps } from '../../navigation/routes'
import { hasTeams } from '../../teams/grouping'
import { Button } from '../../ui/Button'
import { Card } from '../../ui/Card'
import { CardList, idOf } from '../../ui/CardList'
import { Loaded } from '../../ui/Loaded'
import { Message, NoMatch } from '../../ui/Message'
import { Notice } from '../../ui/Notice'
import { Pill } from '../../ui/Pill'
import { Row } from '../../ui/Row'
import { Screen } from '../../ui/Screen'
import { Line } from '../../ui/Stack'
import { Heading } from '../../ui/Text'
import { SearchField } from '../../ui/TextField'
import { useSearch } from '../../ui/useSearch'

const LONGEST_UNSEARCHED = 8

const renderStudent = (student: Student): ReactNode => <RosterEntry student={student} />

function Roster({
  classId,
  students,
  schoolClass,
}: {
  classId: string
  students: Student[]
  schoolClass?: SchoolClass
}): ReactNode {
  const { navigate } = useNavigation()
  const { found, field } = useSearch(students, studentText)
  const searchable = students.length > LONGEST_UNSEARCHED
  // A filter must not outlast its box.
  if (!searchable && field.value) field.onChange('')
  const open = schoolClass?.openPeriod
  const any = students.length > 0
  return (
    <CardList
      items={found}
      keyOf={idOf}
      renderRow={renderStudent}
      above={
        <>
          {schoolClass?.archived && (
            <Notice icon="archive-outline" text="This class is archived." />
          )}
          {open && (
            <Card rows hero>
              <Row
                title={open.title}
                status={<Pill kind="live" label="Open" />}
                onPress={() => navigate('Monitor', { classId, periodId: open.id })}
              />
            </Card>
          )}
          <Line wrap>
            <Button
              kind="outline"
              grow
              icon="person-add-outline"
              label="Add student"
              onPress={() => navigate('AddStudent', { classId })}
            />
            <Button
              kind="outline"
              grow
              icon="document-text-outline"
              label="Import CSV"
              onPress={() => navigate('ImportRoster', { classId })}
            />
            {any && (
              <Button
                kind="outline"
                grow
                icon="print-outline"
                label="Print codes"
                onPress={() => navigate('PrintCodes', { classId })}
              />
            )}
            {hasTeams(students) && (
              <Button
                kind="outline"
                grow
                icon="people-outline"
                label="Teams"
                onPress={() => navigate('Teams', { classId })}
              />
            )}
          </Line>
          {searchable && <SearchField label="Find a student" {...field} />}
          {any && <Heading>{plural(students.length, 'student')}</Heading>}
        </>
      }
      empty={
        any ? (
          <NoMatch />
        ) : (
          <Message
            icon="person-add-outline"
            title="No students yet"
            text="Import your class list, or add students one at a time. Each gets a code to sign in with."
          />
        )
      }
      footer={
        <Button
          kind={any ? 'filled' : 'outline'}
          label="Periods"
          icon="timer-outline"
          onPress={() => navigate('Periods', { classId })}
        />
      }
    />
  )
}

export function ClassDetailScreen({
  route: {
    params: { classId },
  },
}: ScreenProps<'ClassDetail'>): ReactNode {
  const schoolClass = useRead('getClass', [classId]).data
  return (
    <Screen
      title={schoolClass?.name ?? 'Class'}
      actions={schoolClass && <ClassMenuButton schoolClass={schoolClass} />}
    >
      <Loaded query={useRead('listStudents', [classId])}>
        {(students) => <Roster {...{ classId, students, schoolClass }} />}
      </Loaded>
    </Screen>
  )
}
