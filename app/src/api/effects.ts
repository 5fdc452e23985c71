import { afterAction, type CallArgs, type ReadName, type WriteName } from '@classround/core'
import type { Cache } from './cache'
import type { Pages } from './usePagedRead'

const CLASSES: ReadName[] = ['listClasses', 'getClass']
const ROSTER: ReadName[] = [...CLASSES, 'listStudents', 'getProgress']
const RUBRICS: ReadName[] = ['listRubrics']
const PERIOD: ReadName[] = ['listPeriods', 'getProgress', 'getReport']
const COMMENTS: ReadName[] = ['searchComments', 'countComments', 'getSheets']

/** What each write makes stale. A screen that is covered fetches again anyway on coming back. */
export const OUTDATES: Record<WriteName, ReadName[]> = {
  signUp: ['site'],
  signIn: [],
  requestReset: [],
  setNewPassword: [],
  teacherSignOut: [],
  updateAccount: ['getAccount'],
  changePassword: [],
  deleteAccount: [],
  createClass: ['listClasses'],
  updateClass: CLASSES,
  copyClass: ['listClasses'],
  deleteClass: ['listClasses'],
  addStudents: ['listClasses'],
  importRoster: ['listClasses'],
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
  approveAll: COMMENTS,
  moderateComment: COMMENTS,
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
  // Known, so that the comments are asked for a round trip sooner.
  beginReview(cache, [periodId]) {
    cache.update('getProgress', [periodId], (progress) => ({
      ...progress,
      period: afterAction('review', progress.period, Date.now()),
    }))
    void cache.refresh(PERIOD)
  },
  // The row changes where it is, even under a filter that it no longer fits.
  moderateComment({ queries, refresh }, [id, { status }]) {
    const lists = { queryKey: ['searchComments'] }
    // An answer already on its way may be older. A list that has none yet asks again.
    void queries
      .cancelQueries(lists)
      .then(() => queries.refetchQueries({ ...lists, predicate: ({ state }) => !state.data }))
    queries.setQueriesData<Pages<'searchComments'>>(
      lists,
      (list) =>
        list && {
          ...list,
          pages: list.pages.map((page) => ({
            ...page,
            comments: page.comments.map((one) => (one.id === id ? { ...one, status } : one)),
          })),
        },
    )
    void refresh(['countComments'])
  },
}
