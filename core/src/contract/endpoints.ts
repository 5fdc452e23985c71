import * as z from 'zod'
import * as accounts from './accounts'
import * as classes from './classes'
import * as comments from './comments'
import * as evaluations from './evaluations'
import * as marks from './marks'
import * as periods from './periods'
import * as presenters from './presenters'
import * as results from './results'
import * as rubrics from './rubrics'
import * as term from './term'

export type Role = 'anyone' | 'teacher' | 'student'
export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'

export interface Endpoint {
  role: Role
  /** A read changes nothing, so the app may cache it and repeat it unasked. */
  kind: 'read' | 'write'
  route: `${Method} /${string}`
  body?: z.ZodType
  answer: z.ZodType
}

const done = z.object({ ok: z.literal(true) })

/** The whole API. The server's routes, the typed client and the OpenAPI document derive from it. */
// prettier-ignore
export const ENDPOINTS = {
  health:          { role: 'anyone',  kind: 'read',  route: 'GET /health', answer: done },
  site:            { role: 'anyone',  kind: 'read',  route: 'GET /site', answer: accounts.siteAnswer },

  signUp:          { role: 'anyone',  kind: 'write', route: 'POST /auth/signup', body: accounts.signUpInput, answer: accounts.teacherSessionAnswer },
  signIn:          { role: 'anyone',  kind: 'write', route: 'POST /auth/login', body: accounts.signInInput, answer: accounts.teacherSessionAnswer },
  requestReset:    { role: 'anyone',  kind: 'write', route: 'POST /auth/reset', body: accounts.resetRequestInput, answer: accounts.resetAnswer },
  checkResetLink:  { role: 'anyone',  kind: 'read',  route: 'POST /auth/reset/check', body: accounts.resetLinkInput, answer: done },
  setNewPassword:  { role: 'anyone',  kind: 'write', route: 'POST /auth/reset/confirm', body: accounts.newPasswordInput, answer: accounts.teacherSessionAnswer },
  teacherSignOut:  { role: 'teacher', kind: 'write', route: 'POST /auth/logout', answer: done },
  getAccount:      { role: 'teacher', kind: 'read',  route: 'GET /account', answer: accounts.accountAnswer },
  deleteAccount:   { role: 'teacher', kind: 'write', route: 'DELETE /account', answer: done },

  listClasses:     { role: 'teacher', kind: 'read',  route: 'GET /classes', answer: z.array(classes.classAnswer) },
  createClass:     { role: 'teacher', kind: 'write', route: 'POST /classes', body: classes.classInput, answer: classes.classAnswer },
  getClass:        { role: 'teacher', kind: 'read',  route: 'GET /classes/:id', answer: classes.classAnswer },
  updateClass:     { role: 'teacher', kind: 'write', route: 'PATCH /classes/:id', body: classes.classChange, answer: classes.classAnswer },
  copyClass:       { role: 'teacher', kind: 'write', route: 'POST /classes/:id/copy', body: classes.classInput, answer: classes.classAnswer },
  getGradebook:    { role: 'teacher', kind: 'read',  route: 'GET /classes/:id/gradebook', answer: term.gradebookAnswer },
  deleteClass:     { role: 'teacher', kind: 'write', route: 'DELETE /classes/:id', answer: done },

  listStudents:    { role: 'teacher', kind: 'read',  route: 'GET /classes/:id/students', answer: z.array(classes.studentAnswer) },
  addStudents:     { role: 'teacher', kind: 'write', route: 'POST /classes/:id/students', body: classes.addStudentsInput, answer: classes.addStudentsAnswer },
  importRoster:    { role: 'teacher', kind: 'write', route: 'POST /classes/:id/import', body: classes.rosterImport, answer: classes.importAnswer },
  getStudent:      { role: 'teacher', kind: 'read',  route: 'GET /students/:id', answer: classes.studentAnswer },
  updateStudent:   { role: 'teacher', kind: 'write', route: 'PATCH /students/:id', body: classes.studentChange, answer: classes.studentAnswer },
  deleteStudent:   { role: 'teacher', kind: 'write', route: 'DELETE /students/:id', answer: done },
  getDeparture:    { role: 'teacher', kind: 'read',  route: 'GET /students/:id/departure', answer: classes.departureAnswer },
  getRecord:       { role: 'teacher', kind: 'read',  route: 'GET /students/:id/record', answer: term.recordAnswer },
  setTeams:        { role: 'teacher', kind: 'write', route: 'PATCH /classes/:id/teams', body: classes.teamsInput, answer: z.array(classes.studentAnswer) },
  regenerateCode:  { role: 'teacher', kind: 'write', route: 'POST /students/:id/regenerate', answer: classes.studentAnswer },

  listRubrics:     { role: 'teacher', kind: 'read',  route: 'GET /rubrics', answer: z.array(rubrics.rubricAnswer) },
  createRubric:    { role: 'teacher', kind: 'write', route: 'POST /rubrics', body: rubrics.rubricInput, answer: rubrics.rubricAnswer },
  getRubric:       { role: 'teacher', kind: 'read',  route: 'GET /rubrics/:id', answer: rubrics.rubricAnswer },
  updateRubric:    { role: 'teacher', kind: 'write', route: 'PUT /rubrics/:id', body: rubrics.rubricInput, answer: rubrics.rubricAnswer },
  deleteRubric:    { role: 'teacher', kind: 'write', route: 'DELETE /rubrics/:id', answer: done },
  duplicateRubric: { role: 'teacher', kind: 'write', route: 'POST /rubrics/:id/duplicate', answer: rubrics.rubricAnswer },

  listPeriods:     { role: 'teacher', kind: 'read',  route: 'GET /classes/:id/periods', answer: periods.periodListAnswer },
  createPeriod:    { role: 'teacher', kind: 'write', route: 'POST /classes/:id/periods', body: periods.periodInput, answer: periods.periodSetupAnswer },
  getPeriod:       { role: 'teacher', kind: 'read',  route: 'GET /periods/:id', answer: periods.periodSetupAnswer },
  updatePeriod:    { role: 'teacher', kind: 'write', route: 'PATCH /periods/:id', body: periods.periodChange, answer: periods.periodSetupAnswer },
  deletePeriod:    { role: 'teacher', kind: 'write', route: 'DELETE /periods/:id', answer: done },
  copyPeriod:      { role: 'teacher', kind: 'write', route: 'POST /periods/:id/copies', body: term.periodCopiesInput, answer: z.array(periods.periodAnswer) },
  startPeriod:     { role: 'teacher', kind: 'write', route: 'POST /periods/:id/start', answer: periods.periodAnswer },
  closePeriod:     { role: 'teacher', kind: 'write', route: 'POST /periods/:id/close', answer: periods.periodAnswer },
  reopenPeriod:    { role: 'teacher', kind: 'write', route: 'POST /periods/:id/reopen', answer: periods.periodAnswer },
  revealScores:    { role: 'teacher', kind: 'write', route: 'POST /periods/:id/reveal', answer: periods.periodAnswer },
  releaseResults:  { role: 'teacher', kind: 'write', route: 'POST /periods/:id/release', answer: periods.periodAnswer },
  correctTeam:     { role: 'teacher', kind: 'write', route: 'POST /periods/:id/team', body: classes.membership, answer: done },
  setAttendance:   { role: 'teacher', kind: 'write', route: 'POST /periods/:id/attendance', body: periods.attendanceInput, answer: done },
  findRaters:      { role: 'teacher', kind: 'write', route: 'POST /periods/:id/find-raters', answer: periods.foundRatersAnswer },
  putUp:           { role: 'teacher', kind: 'write', route: 'POST /periods/:id/present', body: presenters.presenterInput, answer: done },
  takeBack:        { role: 'teacher', kind: 'write', route: 'POST /periods/:id/take-back', body: presenters.presenterInput, answer: done },
  getProgress:     { role: 'teacher', kind: 'read',  route: 'GET /periods/:id/progress', answer: periods.progressAnswer },

  openReview:      { role: 'teacher', kind: 'write', route: 'POST /periods/:id/review', answer: comments.reviewAnswer },
  beginReview:     { role: 'teacher', kind: 'write', route: 'POST /periods/:id/begin-review', answer: done },
  countComments:   { role: 'teacher', kind: 'read',  route: 'GET /periods/:id/comments/counts', answer: comments.commentCounts },
  searchComments:  { role: 'teacher', kind: 'read',  route: 'POST /periods/:id/comments/search', body: comments.commentSearch, answer: comments.commentPage },
  listComments:    { role: 'teacher', kind: 'read',  route: 'GET /periods/:id/comments', answer: comments.reviewAnswer },
  approveAll:      { role: 'teacher', kind: 'write', route: 'POST /periods/:id/approve-all', body: comments.approvalInput, answer: done },
  moderateComment: { role: 'teacher', kind: 'write', route: 'PATCH /comments/:id', body: comments.commentChange, answer: done },
  getReport:       { role: 'teacher', kind: 'read',  route: 'GET /periods/:id/report', answer: results.reportAnswer },
  setMarks:        { role: 'teacher', kind: 'write', route: 'PUT /periods/:id/marks', body: marks.marksInput, answer: done },
  getSheets:       { role: 'teacher', kind: 'read',  route: 'POST /periods/:id/sheets', body: results.sheetsInput, answer: results.sheetsAnswer },

  enterCode:       { role: 'anyone',  kind: 'write', route: 'POST /session', body: accounts.codeInput, answer: accounts.studentSessionAnswer },
  studentSignOut:  { role: 'student', kind: 'write', route: 'DELETE /session', answer: done },
  myHome:          { role: 'student', kind: 'read',  route: 'GET /me', answer: evaluations.myHomeAnswer },
  myPeriods:       { role: 'student', kind: 'read',  route: 'GET /me/periods', answer: evaluations.myPeriodsAnswer },
  myPeriod:        { role: 'student', kind: 'read',  route: 'GET /me/periods/:id', answer: evaluations.myPeriodAnswer },
  markOpened:      { role: 'student', kind: 'write', route: 'POST /me/periods/:id/opened', answer: done },
  skipTalk:        { role: 'student', kind: 'write', route: 'POST /me/periods/:id/skips', body: evaluations.skipInput, answer: done },
  submit:          { role: 'student', kind: 'write', route: 'POST /me/periods/:id/submissions', body: evaluations.submissionInput, answer: done },
  myResults:       { role: 'student', kind: 'read',  route: 'GET /me/periods/:id/results', answer: results.myResultsAnswer },
} as const satisfies Record<string, Endpoint>

export type Endpoints = typeof ENDPOINTS
export type EndpointName = keyof Endpoints
export const ENDPOINT_NAMES = Object.keys(ENDPOINTS) as EndpointName[]

export type ReadName = {
  [N in EndpointName]: Endpoints[N]['kind'] extends 'read' ? N : never
}[EndpointName]
export type WriteName = Exclude<EndpointName, ReadName>

export type Answer<N extends EndpointName> = z.output<Endpoints[N]['answer']>

type BodySchema<N extends EndpointName> = Endpoints[N] extends { body: infer B } ? B : never
type IdArgs<N extends EndpointName> = Endpoints[N]['route'] extends `${string}:id${string}`
  ? [id: string]
  : []
type WithBody<N extends EndpointName, B> = Endpoints[N] extends { body: z.ZodType }
  ? [...IdArgs<N>, body: B]
  : IdArgs<N>

export type Body<N extends EndpointName> = z.output<BodySchema<N>>
/** A call takes the path's id if it has one, then the body if it has one. */
export type CallArgs<N extends EndpointName> = WithBody<N, z.input<BodySchema<N>>>
export type ServiceArgs<N extends EndpointName> = WithBody<N, Body<N>>

export function routeOf(name: EndpointName): { method: Method; path: string; takesId: boolean } {
  const [method, path] = ENDPOINTS[name].route.split(' ') as [Method, string]
  return { method, path, takesId: path.includes(':id') }
}
