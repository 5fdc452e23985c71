import type { ComponentType } from 'react'
import { AddStudentScreen } from '../screens/teacher/AddStudentScreen'
import { ClassDetailScreen } from '../screens/teacher/ClassDetailScreen'
import { ClassesScreen } from '../screens/teacher/ClassesScreen'
import { ClassFormScreen } from '../screens/teacher/ClassFormScreen'
import { CodeEntryScreen } from '../screens/visitor/CodeEntryScreen'
import { CommentReviewScreen } from '../screens/teacher/CommentReviewScreen'
import { EditStudentScreen } from '../screens/teacher/EditStudentScreen'
import { EvaluateListScreen } from '../screens/student/EvaluateListScreen'
import { EvaluationFormScreen } from '../screens/student/EvaluationFormScreen'
import { ImportRosterScreen } from '../screens/teacher/ImportRosterScreen'
import { ImportRubricScreen } from '../screens/teacher/ImportRubricScreen'
import { MarksScreen } from '../screens/teacher/MarksScreen'
import { MonitorScreen } from '../screens/teacher/MonitorScreen'
import { MyResultsScreen } from '../screens/student/MyResultsScreen'
import { NewPasswordScreen } from '../screens/visitor/NewPasswordScreen'
import { PeriodFormScreen } from '../screens/teacher/PeriodFormScreen'
import { PeriodsScreen } from '../screens/teacher/PeriodsScreen'
import { PresentersScreen } from '../screens/teacher/PresentersScreen'
import { PrintCodesScreen } from '../screens/teacher/PrintCodesScreen'
import { PrivacyScreen } from '../screens/visitor/PrivacyScreen'
import { ProjectorScreen } from '../screens/teacher/ProjectorScreen'
import { RegisterScreen } from '../screens/teacher/RegisterScreen'
import { ReportScreen } from '../screens/teacher/ReportScreen'
import { ResetPasswordScreen } from '../screens/visitor/ResetPasswordScreen'
import { RubricEditorScreen } from '../screens/teacher/RubricEditorScreen'
import { RubricsScreen } from '../screens/teacher/RubricsScreen'
import { TalksScreen } from '../screens/student/TalksScreen'
import { StudentRecordScreen } from '../screens/teacher/StudentRecordScreen'
import { TermScreen } from '../screens/teacher/TermScreen'
import { StudentHomeScreen } from '../screens/student/StudentHomeScreen'
import { StudentReportScreen } from '../screens/teacher/StudentReportScreen'
import { TeacherSignInScreen } from '../screens/visitor/TeacherSignInScreen'
import { TeamsProjectorScreen } from '../screens/teacher/TeamsProjectorScreen'
import { TeamsScreen } from '../screens/teacher/TeamsScreen'
import { WelcomeScreen } from '../screens/visitor/WelcomeScreen'
import { TeacherSettingsScreen } from '../screens/teacher/TeacherSettingsScreen'
import type { RouteName, ScreenProps } from './routes'

export type Audience = 'visitor' | 'teacher' | 'student'

type ScreenTable = { [N in RouteName]?: [path: string, screen: ComponentType<ScreenProps<N>>] }

const CLASS = 'teacher/classes/:classId'
const PERIOD = `${CLASS}/periods/:periodId`

const FOR_EVERYONE: ScreenTable = {
  ResetPassword: ['teacher/sign-in/reset', ResetPasswordScreen],
  NewPassword: ['teacher/new-password', NewPasswordScreen],
  Privacy: ['student/privacy', PrivacyScreen],
}

/** Each audience's screens and their web addresses. The first is home; a path's prefixes are its way back. */
export const SCREENS: Record<Audience, ScreenTable> = {
  visitor: {
    Welcome: ['', WelcomeScreen],
    TeacherSignIn: ['teacher/sign-in', TeacherSignInScreen],
    CodeEntry: ['student/code', CodeEntryScreen],
    ...FOR_EVERYONE,
  },
  teacher: {
    Classes: ['teacher', ClassesScreen],
    ClassForm: ['teacher/class-form', ClassFormScreen],
    ClassDetail: [CLASS, ClassDetailScreen],
    AddStudent: [`${CLASS}/add`, AddStudentScreen],
    EditStudent: [`${CLASS}/students/:studentId`, EditStudentScreen],
    Term: [`${CLASS}/term`, TermScreen],
    StudentRecord: [`${CLASS}/records/:studentId`, StudentRecordScreen],
    ImportRoster: [`${CLASS}/import`, ImportRosterScreen],
    PrintCodes: [`${CLASS}/codes`, PrintCodesScreen],
    Teams: [`${CLASS}/teams`, TeamsScreen],
    TeamsProjector: [`${CLASS}/teams/projector`, TeamsProjectorScreen],
    Periods: [`${CLASS}/periods`, PeriodsScreen],
    PeriodForm: [`${CLASS}/periods/form`, PeriodFormScreen],
    Monitor: [PERIOD, MonitorScreen],
    Register: [`${PERIOD}/register`, RegisterScreen],
    Presenters: [`${PERIOD}/presenters`, PresentersScreen],
    Projector: [`${PERIOD}/projector`, ProjectorScreen],
    CommentReview: [`${PERIOD}/comments`, CommentReviewScreen],
    Report: [`${PERIOD}/report`, ReportScreen],
    Marks: [`${PERIOD}/report/marks`, MarksScreen],
    StudentReport: [`${PERIOD}/report/:studentId`, StudentReportScreen],
    Rubrics: ['teacher/rubrics', RubricsScreen],
    RubricEditor: ['teacher/rubrics/editor', RubricEditorScreen],
    ImportRubric: ['teacher/rubrics/import', ImportRubricScreen],
    Settings: ['teacher/settings', TeacherSettingsScreen],
    ...FOR_EVERYONE,
  },
  student: {
    StudentHome: ['student', StudentHomeScreen],
    EvaluateList: ['student/periods/:periodId', EvaluateListScreen],
    EvaluationForm: ['student/periods/:periodId/rate', EvaluationFormScreen],
    Talks: ['student/talks/:periodId', TalksScreen],
    MyResults: ['student/results/:periodId', MyResultsScreen],
    ...FOR_EVERYONE,
  },
}
