import type { NativeStackScreenProps } from '@react-navigation/native-stack'

interface InClass {
  classId: string
}
export interface InPeriod extends InClass {
  periodId: string
}

export type Routes = {
  Server: undefined
  Mismatch: undefined
  Welcome: undefined
  TeacherSignIn: undefined
  ResetPassword: undefined
  NewPassword: { token?: string } | undefined
  CodeEntry: undefined
  Join: undefined
  Privacy: undefined

  Classes: undefined
  /** With `copy`, a new class that takes that one's students and teams. */
  ClassForm: (Partial<InClass> & { copy?: 'roster' }) | undefined
  ClassDetail: InClass
  AddStudent: InClass
  EditStudent: InClass & { studentId: string }
  ImportRoster: InClass
  PrintCodes: InClass & { studentId?: string }
  Term: InClass
  StudentRecord: InClass & { studentId: string }
  Teams: InClass
  TeamsProjector: InClass
  Periods: InClass
  PeriodForm: InClass & { periodId?: string }
  Monitor: InPeriod
  Register: InPeriod
  Presenters: InPeriod
  Projector: InPeriod
  CommentReview: InPeriod
  Report: InPeriod
  Marks: InPeriod
  StudentReport: InPeriod & { studentId: string }
  Rubrics: undefined
  /** An existing rubric, a starter, or with neither a blank one. */
  RubricEditor: { rubricId?: string; starter?: string; imported?: string } | undefined
  ImportRubric: undefined
  Settings: undefined
  ChangeName: undefined
  ChangePassword: undefined

  StudentHome: undefined
  EvaluateList: { periodId: string }
  EvaluationForm: { periodId: string; targetId?: string }
  Talks: { periodId: string }
  MyResults: { periodId: string }
}

export type RouteName = keyof Routes
export type ScreenProps<N extends RouteName> = NativeStackScreenProps<Routes, N>

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how React Navigation learns the routes
    interface RootParamList extends Routes {}
  }
}
