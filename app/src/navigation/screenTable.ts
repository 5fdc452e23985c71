import type { ComponentType } from 'react'
import { AddStudentScreen } from '../screens/AddStudentScreen'
import { ClassDetailScreen } from '../screens/ClassDetailScreen'
import { ClassesScreen } from '../screens/ClassesScreen'
import { ClassFormScreen } from '../screens/ClassFormScreen'
import { CodeEntryScreen } from '../screens/CodeEntryScreen'
import { CommentReviewScreen } from '../screens/CommentReviewScreen'
import { EditStudentScreen } from '../screens/EditStudentScreen'
import { EvaluateListScreen } from '../screens/EvaluateListScreen'
import { EvaluationFormScreen } from '../screens/EvaluationFormScreen'
import { ImportRosterScreen } from '../screens/ImportRosterScreen'
import { ImportRubricScreen } from '../screens/ImportRubricScreen'
import { MonitorScreen } from '../screens/MonitorScreen'
import { MyResultsScreen } from '../screens/MyResultsScreen'
import { NewPasswordScreen } from '../screens/NewPasswordScreen'
import { PeriodFormScreen } from '../screens/PeriodFormScreen'
import { PeriodsScreen } from '../screens/PeriodsScreen'
import { PrintCodesScreen } from '../screens/PrintCodesScreen'
import { PrivacyScreen } from '../screens/PrivacyScreen'
import { ProjectorScreen } from '../screens/ProjectorScreen'
import { ReportScreen } from '../screens/ReportScreen'
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen'
import { RubricEditorScreen } from '../screens/RubricEditorScreen'
import { RubricsScreen } from '../screens/RubricsScreen'
import { StudentHomeScreen } from '../screens/StudentHomeScreen'
import { StudentReportScreen } from '../screens/StudentReportScreen'
import { TeacherSignInScreen } from '../screens/TeacherSignInScreen'
import { WelcomeScreen } from '../screens/WelcomeScreen'
import { TeacherSettingsScreen } from '../screens/TeacherSettingsScreen'
import type { RouteName, ScreenProps } from './routes'

export type Audience = 'visitor' | 'teacher' | 'student'

type ScreenTable = { [N in RouteName]?: [path: string, screen: ComponentType<ScreenProps<N>>] }

const CLASS = 'teacher/classes/:classId'
const PERIOD = `${CLASS}/periods/:periodId`

const FOR_EVERYONE: ScreenTable = {
  NewPassword: ['teacher/new-password', NewPasswordScreen],
  Privacy: ['student/privacy', PrivacyScreen],
}

/** Each audience's screens and their web addresses. The first is home; a path's prefixes are its way back. */
export const SCREENS: Record<Audience, ScreenTable> = {
  visitor: {
    Welcome: ['', WelcomeScreen],
    TeacherSignIn: ['teacher/sign-in', TeacherSignInScreen],
    ResetPassword: ['teacher/sign-in/reset', ResetPasswordScreen],
    CodeEntry: ['student/code', CodeEntryScreen],
    ...FOR_EVERYONE,
  },
  teacher: {
    Classes: ['teacher', ClassesScreen],
    ClassForm: ['teacher/class-form', ClassFormScreen],
    ClassDetail: [CLASS, ClassDetailScreen],
    AddStudent: [`${CLASS}/add`, AddStudentScreen],
    EditStudent: [`${CLASS}/students/:studentId`, EditStudentScreen],
    ImportRoster: [`${CLASS}/import`, ImportRosterScreen],
    PrintCodes: [`${CLASS}/codes`, PrintCodesScreen],
    Periods: [`${CLASS}/periods`, PeriodsScreen],
    PeriodForm: [`${CLASS}/periods/form`, PeriodFormScreen],
    Monitor: [PERIOD, MonitorScreen],
    Projector: [`${PERIOD}/projector`, ProjectorScreen],
    CommentReview: [`${PERIOD}/comments`, CommentReviewScreen],
    Report: [`${PERIOD}/report`, ReportScreen],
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
    MyResults: ['student/results/:periodId', MyResultsScreen],
    ...FOR_EVERYONE,
  },
}
