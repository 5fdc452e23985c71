import { COMMENT_FLAGS } from '@classround/core'
import type {
  CommentFlag,
  CommentStatus,
  Participant,
  Period,
  PeriodMode,
  PeriodState,
} from '@classround/core'

// Both databases hold the same shapes: instants are ISO text, flags are 0 or 1, lists are JSON.
export type Flag = 0 | 1
export const flag = (value: boolean): Flag => (value ? 1 : 0)

interface Token {
  tokenHash: string
  createdAt: string
  expiresAt: string
}

export interface Tables {
  teachers: {
    id: string
    email: string
    displayName: string
    passwordHash: string
    createdAt: string
    deletionRequestedAt: string | null
  }
  teacher_sessions: Token & { teacherId: string }
  password_resets: Token & { teacherId: string }
  /** Devices on which a teacher has signed in, which other people's failures do not block. */
  known_devices: Token & { teacherId: string }
  /** Writes that were done under an idempotency key. The answer goes with anything it mentions. */
  receipts: { id: string; teacherId: string | null; expiresAt: string; answer: string | null }
  throttles: { key: string; attempts: number; expiresAt: string }
  classes: {
    id: string
    teacherId: string
    name: string
    termLabel: string | null
    createdAt: string
    archived: Flag
    /** Set while its rows are being swept. */
    deletedAt: string | null
    /** Goes up with every change that a teacher makes in the class, for polls to compare. */
    revision: number
  }
  students: {
    id: string
    classId: string
    displayName: string
    namesake: number
    externalId: string | null
    team: string | null
    accessCode: string
    linkKey: string
    codeActive: Flag
    createdAt: string
  }
  /** Every code a student has had. Replaced ones stay, so that they are never reissued. */
  issued_codes: { code: string; studentId: string }
  student_sessions: Token & { studentId: string }
  rubrics: {
    id: string
    teacherId: string
    name: string
    scaleMin: number
    scaleMax: number
    scaleLabels: string | null
    commentPrompt: string | null
    locked: Flag
    version: number
    updatedAt: string
  }
  criteria: {
    rubricId: string
    id: string
    position: number
    title: string
    description: string | null
    weight: number
    levels: string | null
  }
  periods: {
    id: string
    classId: string
    rubricId: string
    title: string
    mode: PeriodMode
    instructions: string | null
    comments: Period['comments']
    allowSelf: Flag
    peersEach: number | null
    state: PeriodState
    closesAt: string | null
    createdAt: string
    startedAt: string | null
    closedAt: string | null
    releasedAt: string | null
    reviewed: Flag
    revealed: Flag
    commentsClosed: Flag
    turn: number
  }
  /** A student or a team. `turn` numbers the talks as they are put up. */
  presenters: {
    periodId: string
    id: string
    studentId: string | null
    team: string | null
    position: number
    turn: number | null
  }
  /** Apart from the participants, because a draft has none. */
  absences: { periodId: string; studentId: string }
  /** Each one's forms in a period. Only the participation module touches this and the ledger. */
  participants: {
    periodId: string
    id: string
    seat: number
    status: Participant['status']
    team: string | null
    /** One letter of `FORM` for each seat. */
    forms: string
    given: number
    assigned: number
    /** Has a result of their own. In a presentation period, only those who have been up do. */
    rated: Flag
    opened: Flag
    /** Had 3 raters at the first review. Otherwise no comment about them leaves the server. */
    commentsCleared: Flag
    /** The student has been deleted, and the sweep has yet to reach this period. */
    erasing: Flag
  }
  /** Who has rated whom. It has no time or sequence, and is never joined to submissions. */
  giver_ledger: { periodId: string; giverStudentId: string; targetStudentId: string }
  submissions: {
    periodId: string
    targetStudentId: string
    id: string
    submittedAt: string
    /** One score for each criterion, in the order of the locked rubric. */
    scores: string
    comment: string | null
    commentStatus: CommentStatus
    /** Puts a comment in the index of ids. Set for a review, so that submits need not pay for it. */
    listed: Flag
    /** One bit for each of `COMMENT_FLAGS`. Set for a review too, from the text and the roster alone. */
    flags: number
  }
  result_snapshots: {
    periodId: string
    studentId: string
    evaluatorCount: number
    withheld: Flag
    criterionMeans: string | null
    weightedTotal: number | null
    /** Stored, so that deleting a member later moves nobody's factor. */
    teamMean: number | null
  }
  team_marks: { periodId: string; outOf: number; peerWeight: number; teams: string }
  /** Marks that the teacher has set in place of the worked ones. */
  own_marks: { periodId: string; studentId: string; mark: number }
}

export const toJson = (list: unknown[] | null): string | null => list && JSON.stringify(list)
export const fromJson = <T>(text: string | null): T[] | null => (text ? JSON.parse(text) : null)

const bitOf = (flag: CommentFlag): number => 1 << COMMENT_FLAGS.indexOf(flag)
export const toBits = (flags: CommentFlag[]): number =>
  flags.reduce((bits, flag) => bits | bitOf(flag), 0)
export const fromBits = (bits: number): CommentFlag[] =>
  COMMENT_FLAGS.filter((flag) => bits & bitOf(flag))
