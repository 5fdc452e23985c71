import type { ComponentType } from 'react'
import { CAN_CHOOSE_SERVER } from '../api/server'
import { EvaluateListScreen } from '../screens/student/EvaluateListScreen'
import { StudentHomeScreen } from '../screens/student/StudentHomeScreen'
import { CodeEntryScreen } from '../screens/visitor/CodeEntryScreen'
import { JoinScreen } from '../screens/visitor/JoinScreen'
import { WelcomeScreen } from '../screens/visitor/WelcomeScreen'
import { onDemand } from '../ui/onDemand'
import { ComingScreen } from './ComingScreen'
import type { RouteName, ScreenProps } from './routes'

export type Audience = 'serverless' | 'mismatched' | 'visitor' | 'teacher' | 'student'

type ScreenTable = { [N in RouteName]?: [path: string, screen: ComponentType<ScreenProps<N>>] }

export const forms = onDemand(() => import('../screens/forms'), ComingScreen)
const everyday = onDemand(() => import('../screens/teacher/everyday'), ComingScreen)
const editor = onDemand(() => import('../screens/teacher/editor'), ComingScreen)
const importer = onDemand(() => import('../screens/teacher/importers'), ComingScreen)

const CLASS = 'teacher/classes/:classId'
const PERIOD = `${CLASS}/periods/:periodId`

const JOIN: ScreenTable = { Join: ['student/join', JoinScreen] }
const SERVER: ScreenTable = CAN_CHOOSE_SERVER ? { Server: ['server', forms('ServerScreen')] } : {}

const FOR_EVERYONE: ScreenTable = {
  ResetPassword: ['teacher/sign-in/reset', forms('ResetPasswordScreen')],
  NewPassword: ['teacher/new-password', forms('NewPasswordScreen')],
  ...JOIN,
  Privacy: ['student/privacy', forms('PrivacyScreen')],
}

/** Each audience's screens and their web addresses. The first is home; a path's prefixes are its way back. */
export const SCREENS: Record<Audience, ScreenTable> = {
  serverless: { ...SERVER, ...JOIN },
  mismatched: { Mismatch: ['', forms('MismatchScreen')], ...SERVER, ...JOIN },
  visitor: {
    Welcome: ['', WelcomeScreen],
    TeacherSignIn: ['teacher/sign-in', forms('TeacherSignInScreen')],
    CodeEntry: ['student/code', CodeEntryScreen],
    ...SERVER,
    ...FOR_EVERYONE,
  },
  teacher: {
    Classes: ['teacher', everyday('ClassesScreen')],
    ClassForm: ['teacher/class-form', everyday('ClassFormScreen')],
    ClassDetail: [CLASS, everyday('ClassDetailScreen')],
    AddStudent: [`${CLASS}/add`, everyday('AddStudentScreen')],
    EditStudent: [`${CLASS}/students/:studentId`, everyday('EditStudentScreen')],
    Term: [`${CLASS}/term`, everyday('TermScreen')],
    StudentRecord: [`${CLASS}/records/:studentId`, everyday('StudentRecordScreen')],
    ImportRoster: [`${CLASS}/import`, importer('ImportRosterScreen')],
    PrintCodes: [`${CLASS}/codes`, everyday('PrintCodesScreen')],
    Teams: [`${CLASS}/teams`, everyday('TeamsScreen')],
    TeamsProjector: [`${CLASS}/teams/projector`, everyday('TeamsProjectorScreen')],
    Periods: [`${CLASS}/periods`, everyday('PeriodsScreen')],
    PeriodForm: [`${CLASS}/periods/form`, everyday('PeriodFormScreen')],
    Monitor: [PERIOD, everyday('MonitorScreen')],
    Register: [`${PERIOD}/register`, everyday('RegisterScreen')],
    Presenters: [`${PERIOD}/presenters`, everyday('PresentersScreen')],
    Projector: [`${PERIOD}/projector`, everyday('ProjectorScreen')],
    CommentReview: [`${PERIOD}/comments`, everyday('CommentReviewScreen')],
    Report: [`${PERIOD}/report`, everyday('ReportScreen')],
    Marks: [`${PERIOD}/report/marks`, everyday('MarksScreen')],
    StudentReport: [`${PERIOD}/report/:studentId`, everyday('StudentReportScreen')],
    Rubrics: ['teacher/rubrics', everyday('RubricsScreen')],
    RubricEditor: ['teacher/rubrics/editor', editor('RubricEditorScreen')],
    ImportRubric: ['teacher/rubrics/import', importer('ImportRubricScreen')],
    Settings: ['teacher/settings', everyday('TeacherSettingsScreen')],
    ChangeName: ['teacher/settings/name', everyday('ChangeNameScreen')],
    ChangePassword: ['teacher/settings/password', everyday('ChangePasswordScreen')],
    ...FOR_EVERYONE,
  },
  student: {
    StudentHome: ['student', StudentHomeScreen],
    EvaluateList: ['student/periods/:periodId', EvaluateListScreen],
    EvaluationForm: ['student/periods/:periodId/rate', forms('EvaluationFormScreen')],
    Talks: ['student/talks/:periodId', forms('TalksScreen')],
    MyResults: ['student/results/:periodId', forms('MyResultsScreen')],
    ...FOR_EVERYONE,
  },
}
