import { byName, notFound, spelledAs, type Body, type Student } from '@classround/core'
import { changeClass } from '../classes/service'
import type { TeacherCaller } from '../context'
import { groupBy } from '../db/store'
import { moveToTeam } from '../participation'
import { actOnPeriod } from '../periods/transition'
import { changeStudent, present, selectStudents } from '../students/queries'

/** Regroups the class for periods to come. One that has started keeps its teams. */
export const setTeams = (
  caller: TeacherCaller,
  classId: string,
  { members }: Body<'setTeams'>,
): Promise<Student[]> =>
  changeClass(caller, classId, async (tx) => {
    const roster = await selectStudents(tx, classId)
    const moves = members.map(({ studentId, team }) => {
      const student = roster.find(({ id }) => id === studentId)
      if (!student) throw notFound('student')
      return { student, team }
    })
    // All leave first, so that a whole team can be given a new spelling.
    for (const { student } of moves) student.team = null
    for (const { student, team } of moves) student.team = spelledAs(team, roster)
    for (const [team, moved] of groupBy(moves, ({ student }) => student.team ?? '')) {
      await tx
        .updateTable('students')
        .set({ team: team || null })
        .where(
          'id',
          'in',
          moved.map(({ student }) => student.id),
        )
        .execute()
    }
    return roster.sort(byName).map((row) => present(caller, row))
  })

/** The class follows the correction, unless the student has been regrouped there since. */
export const correctTeam = (
  caller: TeacherCaller,
  id: string,
  { studentId, team }: Body<'correctTeam'>,
): Promise<void> =>
  actOnPeriod(caller, id, 'correctTeam', async (tx, period) => {
    const before = await moveToTeam(tx, period, studentId, team)
    if (before === undefined) throw notFound('student')
    const roster = await selectStudents(tx, period.classId)
    if (roster.some((row) => row.id === studentId && row.team === before))
      await changeStudent(tx, studentId, { team: spelledAs(team, roster) })
  })
