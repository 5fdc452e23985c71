import { randomUUID } from 'node:crypto'
import { ENDPOINTS, type CallArgs, type EndpointName } from '@classround/core'
import { PASSWORD, setUpClassroom, type Classroom } from './classroom'
import type { MemoryApi } from './memoryApi'

type Room = Classroom & { api: MemoryApi }

const periodBody = ({ rubric }: Room): CallArgs<'createPeriod'>[1] => ({
  rubricId: rubric.id,
  title: 'T',
  mode: 'class',
  instructions: 'I',
  comments: 'required',
  allowSelf: true,
  peersEach: 3,
  closesAt: '2127-01-01T00:00:00Z',
})
const rubricBody = (): CallArgs<'createRubric'>[0] => ({
  name: 'R',
  scaleMin: 1,
  scaleMax: 2,
  scaleLabels: ['a', 'b'],
  commentPrompt: 'P',
  criteria: [{ id: randomUUID(), title: 'T', description: 'D', weight: 2, levels: ['a', 'b'] }],
})
const STUDENT = { displayName: 'N', externalId: '7', team: 'T' }

const none = (): [] => []
const theClass = (room: Room): [string] => [room.classId]
const aStudent = (room: Room): [string] => [room.seats[0]!.id]
const open = (room: Room): [string] => [room.periodId]

async function closed(room: Room): Promise<[string]> {
  for (const giver of [1, 2, 3]) await room.rate(giver, 0, [3], 'A remark')
  await room.teacher.closePeriod(room.periodId)
  return [room.periodId]
}
async function reviewed(room: Room): Promise<[string]> {
  await room.teacher.openReview(...(await closed(room)))
  return [room.periodId]
}
async function released(room: Room): Promise<[string]> {
  await room.teacher.releaseResults(...(await reviewed(room)))
  return [room.periodId]
}
async function draft(room: Room): Promise<[string]> {
  await closed(room)
  return [(await room.teacher.createPeriod(room.classId, periodBody(room))).id]
}
const allInOneTeam = ({ classId, seats }: Room): CallArgs<'setTeams'> => [
  classId,
  { members: seats.map(({ id }) => ({ studentId: id, team: 'Otters' })) },
]
async function teamPeriod(room: Room): Promise<string> {
  const { teacher } = room
  await teacher.setTeams(...allInOneTeam(room))
  const { id } = await teacher.updatePeriod(...(await draft(room)), { mode: 'teams' })
  return (await teacher.startPeriod(id)).id
}
async function talksPeriod(room: Room): Promise<string> {
  const presenters = [{ studentId: room.seats[1]!.id }, { team: 'Otters' }]
  await room.teacher.updateStudent(room.seats[2]!.id, { team: 'Otters' })
  const { id } = await room.teacher.updatePeriod(...(await draft(room)), {
    mode: 'presentations',
    presenters,
  })
  return (await room.teacher.startPeriod(id)).id
}
const firstTalk = async (room: Room): Promise<CallArgs<'putUp'>> => [
  await talksPeriod(room),
  { presenterId: room.seats[1]!.id },
]
async function talkIsOn(room: Room): Promise<CallArgs<'putUp'>> {
  const args = await firstTalk(room)
  await room.teacher.putUp(...args)
  return args
}
const unusedRubric = async ({ teacher }: Room): Promise<[string]> => [
  (await teacher.createRubric(rubricBody())).id,
]

async function hiddenComment(room: Room): Promise<string> {
  const [comment] = await room.teacher.openReview(...(await closed(room)))
  await room.teacher.moderateComment(comment!.id, { status: 'hidden' })
  return comment!.id
}
async function resetToken({ api, email }: Room): Promise<string> {
  await api.client().requestReset({ email })
  return /token=(\S+)/.exec(api.mail.at(-1)!.text)![1]!
}

/** For every endpoint: brings a new class to where the call succeeds, and gives every argument. */
const ARGUMENTS: { [N in EndpointName]: (room: Room) => CallArgs<N> | Promise<CallArgs<N>> } = {
  health: none,
  site: none,
  signUp: () => [{ email: `${randomUUID()}@school.example`, password: PASSWORD, displayName: 'N' }],
  signIn: ({ email }) => [{ email, password: PASSWORD }],
  requestReset: ({ email }) => [{ email }],
  checkResetLink: async (room) => [{ token: await resetToken(room) }],
  setNewPassword: async (room) => [{ token: await resetToken(room), password: 'a new password' }],
  teacherSignOut: none,
  getAccount: none,
  updateAccount: () => [{ displayName: 'N' }],
  changePassword: () => [{ currentPassword: PASSWORD, password: 'a new password' }],
  deleteAccount: none,

  listClasses: none,
  createClass: () => [{ name: 'N', termLabel: 'T' }],
  getClass: theClass,
  updateClass: ({ classId }) => [classId, { name: 'N', termLabel: 'T', archived: true }],
  copyClass: ({ classId }) => [classId, { name: 'N', termLabel: 'T' }],
  getGradebook: async (room) => (await released(room), theClass(room)),
  deleteClass: theClass,

  listStudents: theClass,
  addStudents: ({ classId }) => [classId, { students: [STUDENT] }],
  importRoster: ({ classId, seats }) => [
    classId,
    {
      students: [STUDENT],
      changes: [{ ...STUDENT, externalId: '8', studentId: seats[0]!.id }],
      disable: [seats[1]!.id],
    },
  ],
  getStudent: aStudent,
  updateStudent: (room) => [...aStudent(room), { ...STUDENT, codeActive: false }],
  deleteStudent: aStudent,
  getDeparture: aStudent,
  getRecord: async (room) => (await released(room), aStudent(room)),
  setTeams: allInOneTeam,
  regenerateCode: aStudent,

  listRubrics: none,
  createRubric: () => [rubricBody()],
  getRubric: unusedRubric,
  updateRubric: async (room) => [...(await unusedRubric(room)), { ...rubricBody(), version: 1 }],
  deleteRubric: unusedRubric,
  duplicateRubric: unusedRubric,

  listPeriods: theClass,
  createPeriod: (room) => [
    room.classId,
    { ...periodBody(room), mode: 'presentations', presenters: [{ studentId: room.seats[0]!.id }] },
  ],
  getPeriod: open,
  updatePeriod: async (room) => [...(await draft(room)), { ...periodBody(room), title: 'U' }],
  deletePeriod: draft,
  copyPeriod: ({ periodId, classId }) => [periodId, { classIds: [classId] }],
  startPeriod: draft,
  closePeriod: open,
  reopenPeriod: closed,
  revealScores: closed,
  releaseResults: reviewed,
  correctTeam: async (room) => [
    await teamPeriod(room),
    { studentId: room.seats[0]!.id, team: 'Herons' },
  ],
  setAttendance: (room) => [room.periodId, { studentId: room.seats[0]!.id, absent: true }],
  findRaters: async (room) => [(await room.teacher.startPeriod(...(await draft(room)))).id],
  putUp: firstTalk,
  takeBack: talkIsOn,
  getProgress: open,

  openReview: closed,
  beginReview: closed,
  countComments: reviewed,
  searchComments: async (room) => {
    const about = room.seats[0]!.id
    const from = { flagged: false, targetStudentId: about, id: await hiddenComment(room) }
    return [room.periodId, { show: 'hidden', text: 'remark', about, from }]
  },
  listComments: reviewed,
  approveAll: async (room) => [room.periodId, { ids: [await hiddenComment(room)] }],
  moderateComment: async (room) => [await hiddenComment(room), { status: 'approved' }],
  getReport: released,
  setMarks: async (room) => [
    await teamPeriod(room),
    {
      outOf: 20,
      peerWeight: 50,
      teams: [{ team: 'Otters', mark: 14 }],
      overrides: [{ studentId: room.seats[0]!.id, mark: 9 }],
    },
  ],
  getSheets: async (room) => [...(await released(room)), { studentId: room.seats[0]!.id }],

  enterCode: ({ seats }) => [{ code: seats[0]!.accessCode }],
  studentSignOut: none,
  myHome: none,
  myPeriods: none,
  myPeriod: open,
  markOpened: open,
  skipTalk: async (room) => [(await talkIsOn(room))[0], { targetStudentId: room.seats[1]!.id }],
  submit: ({ periodId, seats, rubric }) => [
    periodId,
    {
      targetStudentId: seats[1]!.id,
      scores: Object.fromEntries(rubric.criteria.map(({ id }) => [id, 3])),
      comment: 'C',
    },
  ],
  myResults: released,
}

export interface ReadyCall {
  room: Room
  /** Of the one who may make the call. */
  token: string | undefined
  args: unknown[]
}

export async function readyCall(api: MemoryApi, name: EndpointName): Promise<ReadyCall> {
  const room = Object.assign(await setUpClassroom(api.client), { api })
  const tokens = { anyone: undefined, teacher: room.token, student: room.seats[0]!.token }
  return { room, token: tokens[ENDPOINTS[name].role], args: await ARGUMENTS[name](room) }
}
