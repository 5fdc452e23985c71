import { shownName, teamsOf, type StudentProgress } from '@classround/core'
import { useReadNow } from '../api/useRead'
import { useWriteActions } from '../api/useWrite'
import { useStudentActions } from '../classes/useStudentActions'
import { Button } from '../ui/Button'
import { useSheet } from '../ui/Sheets'

/** What a tap on a student in the monitor offers: their code, and correcting their team. */
export function useStudentSheet(periodId: string): (student: StudentProgress) => void {
  const { showCode } = useStudentActions()
  const { attempt } = useWriteActions()
  const readNow = useReadNow()
  const sheet = useSheet()

  const chooseTeam = (student: StudentProgress, everyone: StudentProgress[]): void =>
    sheet.menu(
      `Team of ${shownName(student)}`,
      teamsOf([...everyone, { team: null }]).map(({ name: team }) => ({
        title: team ?? 'No team',
        chosen: team === student.team,
        onPress: () => attempt((api) => api.correctTeam(periodId, { studentId: student.id, team })),
      })),
      'Their unsent forms move with them. Ratings already given stay.',
    )

  return (student) =>
    attempt(async () => {
      const [record, { period, students }] = await Promise.all([
        readNow('getStudent', student.id),
        readNow('getProgress', periodId),
      ])
      showCode(
        record,
        period.mode === 'teams' && period.state === 'open' && (
          <Button
            kind="outline"
            icon="people-outline"
            label="Move to another team"
            onPress={() => chooseTeam(student, students)}
          />
        ),
      )
    })
}
