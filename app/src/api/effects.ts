import type { CallArgs, ReadName, ReviewComment, WriteName } from '@classround/core'
import type { Cache } from './cache'

const CLASSES: ReadName[] = ['listClasses', 'getClass']
const ROSTER: ReadName[] = [...CLASSES, 'listStudents', 'getProgress']
const RUBRICS: ReadName[] = ['listRubrics']
const PERIOD: ReadName[] = ['listPeriods', 'getProgress', 'getReport']

/** What each write makes stale. A screen that is covered fetches again anyway on coming back. */
export const OUTDATES: Record<WriteName, ReadName[]> = {
  signUp: [],
  signIn: [],
  requestReset: [],
  setNewPassword: [],
  teacherSignOut: [],
  deleteAccount: [],
  createClass: ['listClasses'],
  updateClass: CLASSES,
  copyClass: ['listClasses'],
  deleteClass: ['listClasses'],
  addStudents: ['listClasses'],
  updateStudent: ROSTER,
  deleteStudent: ROSTER,
  setTeams: ROSTER,
  regenerateCode: ROSTER,
  createRubric: RUBRICS,
  updateRubric: RUBRICS,
  deleteRubric: RUBRICS,
  duplicateRubric: RUBRICS,
  createPeriod: PERIOD,
  updatePeriod: PERIOD,
  deletePeriod: ['listPeriods'],
  copyPeriod: ['listPeriods'],
  startPeriod: PERIOD,
  closePeriod: PERIOD,
  reopenPeriod: PERIOD,
  revealScores: PERIOD,
  releaseResults: PERIOD,
  correctTeam: ['getProgress', 'listStudents'],
  setAttendance: ['getProgress'],
  findRaters: ['getProgress'],
  putUp: ['getProgress'],
  takeBack: ['getProgress'],
  setMarks: ['getReport'],
  openReview: PERIOD,
  beginReview: PERIOD,
  approveAll: ['listComments'],
  moderateComment: ['listComments'],
  enterCode: [],
  studentSignOut: [],
  markOpened: [],
  skipTalk: ['myPeriod'],
  submit: ['myPeriod'],
}

type Patch<N extends WriteName> = (cache: Cache, args: CallArgs<N>) => void

/** Effects that are known exactly. After a success they are applied in place of fetching again. */
export const PATCHES: { [N in WriteName]?: Patch<N> } = {
  markOpened: (cache, [periodId]) =>
    cache.update('myPeriod', [periodId], (period) => ({ ...period, opened: true })),
  submit: (cache, [periodId, { targetStudentId }]) =>
    cache.update('myPeriod', [periodId], (period) => ({
      ...period,
      targets: period.targets.map((one) => ({
        ...one,
        done: one.done || one.id === targetStudentId,
      })),
    })),
  moderateComment({ queries }, [id, { status }]) {
    void queries.cancelQueries({ queryKey: ['listComments'] })
    queries.setQueriesData<ReviewComment[]>({ queryKey: ['listComments'] }, (all) =>
      all?.map((comment) => (comment.id === id ? { ...comment, status } : comment)),
    )
  },
}
