import type * as z from 'zod'
import type * as shapes from './shapes'

type Shapes = typeof shapes
/** Shapes go by name, so that the app can make a call without loading any of them. */
type ShapeName = { [S in keyof Shapes]: Shapes[S] extends z.ZodType ? S : never }[keyof Shapes]

export type Role = 'anyone' | 'teacher' | 'student'
export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'

export interface Endpoint {
  role: Role
  /** A read changes nothing, so the app may cache it and repeat it unasked. */
  kind: 'read' | 'write'
  route: `${Method} /${string}`
  body?: ShapeName
  answer: ShapeName
}

/** The whole API. The server's routes, the typed client and the OpenAPI document derive from it. */
// prettier-ignore
export const ENDPOINTS = {
  health:          { role: 'anyone',  kind: 'read',  route: 'GET /health', answer: 'done' },
  site:            { role: 'anyone',  kind: 'read',  route: 'GET /site', answer: 'siteAnswer' },

  signUp:          { role: 'anyone',  kind: 'write', route: 'POST /auth/signup', body: 'signUpInput', answer: 'teacherSessionAnswer' },
  signIn:          { role: 'anyone',  kind: 'write', route: 'POST /auth/login', body: 'signInInput', answer: 'teacherSessionAnswer' },
  requestReset:    { role: 'anyone',  kind: 'write', route: 'POST /auth/reset', body: 'resetRequestInput', answer: 'resetAnswer' },
  checkResetLink:  { role: 'anyone',  kind: 'read',  route: 'POST /auth/reset/check', body: 'resetLinkInput', answer: 'done' },
  setNewPassword:  { role: 'anyone',  kind: 'write', route: 'POST /auth/reset/confirm', body: 'newPasswordInput', answer: 'teacherSessionAnswer' },
  teacherSignOut:  { role: 'teacher', kind: 'write', route: 'POST /auth/logout', answer: 'done' },
  getAccount:      { role: 'teacher', kind: 'read',  route: 'GET /account', answer: 'accountAnswer' },
  updateAccount:   { role: 'teacher', kind: 'write', route: 'PATCH /account', body: 'accountChange', answer: 'done' },
  changePassword:  { role: 'teacher', kind: 'write', route: 'POST /account/password', body: 'passwordChange', answer: 'done' },
  deleteAccount:   { role: 'teacher', kind: 'write', route: 'DELETE /account', answer: 'done' },

  listClasses:     { role: 'teacher', kind: 'read',  route: 'GET /classes', answer: 'classesAnswer' },
  createClass:     { role: 'teacher', kind: 'write', route: 'POST /classes', body: 'classInput', answer: 'classAnswer' },
  getClass:        { role: 'teacher', kind: 'read',  route: 'GET /classes/:id', answer: 'classAnswer' },
  updateClass:     { role: 'teacher', kind: 'write', route: 'PATCH /classes/:id', body: 'classChange', answer: 'classAnswer' },
  copyClass:       { role: 'teacher', kind: 'write', route: 'POST /classes/:id/copy', body: 'classInput', answer: 'classAnswer' },
  getGradebook:    { role: 'teacher', kind: 'read',  route: 'GET /classes/:id/gradebook', answer: 'gradebookAnswer' },
  deleteClass:     { role: 'teacher', kind: 'write', route: 'DELETE /classes/:id', answer: 'done' },

  listStudents:    { role: 'teacher', kind: 'read',  route: 'GET /classes/:id/students', answer: 'studentsAnswer' },
  addStudents:     { role: 'teacher', kind: 'write', route: 'POST /classes/:id/students', body: 'addStudentsInput', answer: 'addStudentsAnswer' },
  importRoster:    { role: 'teacher', kind: 'write', route: 'POST /classes/:id/import', body: 'rosterImport', answer: 'importAnswer' },
  getStudent:      { role: 'teacher', kind: 'read',  route: 'GET /students/:id', answer: 'studentAnswer' },
  updateStudent:   { role: 'teacher', kind: 'write', route: 'PATCH /students/:id', body: 'studentChange', answer: 'studentAnswer' },
  deleteStudent:   { role: 'teacher', kind: 'write', route: 'DELETE /students/:id', answer: 'done' },
  getDeparture:    { role: 'teacher', kind: 'read',  route: 'GET /students/:id/departure', answer: 'departureAnswer' },
  getRecord:       { role: 'teacher', kind: 'read',  route: 'GET /students/:id/record', answer: 'recordAnswer' },
  setTeams:        { role: 'teacher', kind: 'write', route: 'PATCH /classes/:id/teams', body: 'teamsInput', answer: 'studentsAnswer' },
  regenerateCode:  { role: 'teacher', kind: 'write', route: 'POST /students/:id/regenerate', answer: 'studentAnswer' },

  listRubrics:     { role: 'teacher', kind: 'read',  route: 'GET /rubrics', answer: 'rubricsAnswer' },
  createRubric:    { role: 'teacher', kind: 'write', route: 'POST /rubrics', body: 'rubricInput', answer: 'rubricAnswer' },
  getRubric:       { role: 'teacher', kind: 'read',  route: 'GET /rubrics/:id', answer: 'rubricAnswer' },
  updateRubric:    { role: 'teacher', kind: 'write', route: 'PUT /rubrics/:id', body: 'rubricInput', answer: 'rubricAnswer' },
  deleteRubric:    { role: 'teacher', kind: 'write', route: 'DELETE /rubrics/:id', answer: 'done' },
  duplicateRubric: { role: 'teacher', kind: 'write', route: 'POST /rubrics/:id/duplicate', answer: 'rubricAnswer' },

  listPeriods:     { role: 'teacher', kind: 'read',  route: 'GET /classes/:id/periods', answer: 'periodListAnswer' },
  createPeriod:    { role: 'teacher', kind: 'write', route: 'POST /classes/:id/periods', body: 'periodInput', answer: 'periodSetupAnswer' },
  getPeriod:       { role: 'teacher', kind: 'read',  route: 'GET /periods/:id', answer: 'periodSetupAnswer' },
  updatePeriod:    { role: 'teacher', kind: 'write', route: 'PATCH /periods/:id', body: 'periodChange', answer: 'periodSetupAnswer' },
  deletePeriod:    { role: 'teacher', kind: 'write', route: 'DELETE /periods/:id', answer: 'done' },
  copyPeriod:      { role: 'teacher', kind: 'write', route: 'POST /periods/:id/copies', body: 'periodCopiesInput', answer: 'periodsAnswer' },
  startPeriod:     { role: 'teacher', kind: 'write', route: 'POST /periods/:id/start', answer: 'periodAnswer' },
  closePeriod:     { role: 'teacher', kind: 'write', route: 'POST /periods/:id/close', answer: 'periodAnswer' },
  reopenPeriod:    { role: 'teacher', kind: 'write', route: 'POST /periods/:id/reopen', answer: 'periodAnswer' },
  revealScores:    { role: 'teacher', kind: 'write', route: 'POST /periods/:id/reveal', answer: 'periodAnswer' },
  releaseResults:  { role: 'teacher', kind: 'write', route: 'POST /periods/:id/release', answer: 'periodAnswer' },
  correctTeam:     { role: 'teacher', kind: 'write', route: 'POST /periods/:id/team', body: 'membership', answer: 'done' },
  setAttendance:   { role: 'teacher', kind: 'write', route: 'POST /periods/:id/attendance', body: 'attendanceInput', answer: 'done' },
  findRaters:      { role: 'teacher', kind: 'write', route: 'POST /periods/:id/find-raters', answer: 'foundRatersAnswer' },
  putUp:           { role: 'teacher', kind: 'write', route: 'POST /periods/:id/present', body: 'presenterInput', answer: 'done' },
  takeBack:        { role: 'teacher', kind: 'write', route: 'POST /periods/:id/take-back', body: 'presenterInput', answer: 'done' },
  getProgress:     { role: 'teacher', kind: 'read',  route: 'GET /periods/:id/progress', answer: 'progressAnswer' },

  openReview:      { role: 'teacher', kind: 'write', route: 'POST /periods/:id/review', answer: 'reviewAnswer' },
  beginReview:     { role: 'teacher', kind: 'write', route: 'POST /periods/:id/begin-review', answer: 'done' },
  countComments:   { role: 'teacher', kind: 'read',  route: 'GET /periods/:id/comments/counts', answer: 'commentCounts' },
  searchComments:  { role: 'teacher', kind: 'read',  route: 'POST /periods/:id/comments/search', body: 'commentSearch', answer: 'commentPage' },
  listComments:    { role: 'teacher', kind: 'read',  route: 'GET /periods/:id/comments', answer: 'reviewAnswer' },
  approveAll:      { role: 'teacher', kind: 'write', route: 'POST /periods/:id/approve-all', body: 'approvalInput', answer: 'done' },
  moderateComment: { role: 'teacher', kind: 'write', route: 'PATCH /comments/:id', body: 'commentChange', answer: 'done' },
  getReport:       { role: 'teacher', kind: 'read',  route: 'GET /periods/:id/report', answer: 'reportAnswer' },
  setMarks:        { role: 'teacher', kind: 'write', route: 'PUT /periods/:id/marks', body: 'marksInput', answer: 'done' },
  getSheets:       { role: 'teacher', kind: 'read',  route: 'POST /periods/:id/sheets', body: 'sheetsInput', answer: 'sheetsAnswer' },

  enterCode:       { role: 'anyone',  kind: 'write', route: 'POST /session', body: 'codeInput', answer: 'studentSessionAnswer' },
  studentSignOut:  { role: 'student', kind: 'write', route: 'DELETE /session', answer: 'done' },
  myHome:          { role: 'student', kind: 'read',  route: 'GET /me', answer: 'myHomeAnswer' },
  myPeriods:       { role: 'student', kind: 'read',  route: 'GET /me/periods', answer: 'myPeriodsAnswer' },
  myPeriod:        { role: 'student', kind: 'read',  route: 'GET /me/periods/:id', answer: 'myPeriodAnswer' },
  markOpened:      { role: 'student', kind: 'write', route: 'POST /me/periods/:id/opened', answer: 'done' },
  skipTalk:        { role: 'student', kind: 'write', route: 'POST /me/periods/:id/skips', body: 'skipInput', answer: 'done' },
  submit:          { role: 'student', kind: 'write', route: 'POST /me/periods/:id/submissions', body: 'submissionInput', answer: 'done' },
  myResults:       { role: 'student', kind: 'read',  route: 'GET /me/periods/:id/results', answer: 'myResultsAnswer' },
} as const satisfies Record<string, Endpoint>

export type Endpoints = typeof ENDPOINTS
export type EndpointName = keyof Endpoints
export const ENDPOINT_NAMES = Object.keys(ENDPOINTS) as EndpointName[]

export type ReadName = {
  [N in EndpointName]: Endpoints[N]['kind'] extends 'read' ? N : never
}[EndpointName]
export type WriteName = Exclude<EndpointName, ReadName>

export type Answer<N extends EndpointName> = z.output<Shapes[Endpoints[N]['answer']]>

type BodySchema<N extends EndpointName> = Shapes[Extract<Endpoints[N], { body: string }>['body']]
type IdArgs<N extends EndpointName> = Endpoints[N]['route'] extends `${string}:id${string}`
  ? [id: string]
  : []
type WithBody<N extends EndpointName, B> = Endpoints[N] extends { body: ShapeName }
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
