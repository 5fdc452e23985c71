// What a student or a visitor needs a moment after their first screen. It brings the form libraries.
import '../noEval'

export * from './student/EvaluationFormScreen'
export * from './student/MyResultsScreen'
export * from './student/TalksScreen'
export * from './visitor/MismatchScreen'
export * from './visitor/NewPasswordScreen'
export * from './visitor/PrivacyScreen'
export * from './visitor/ResetPasswordScreen'
export * from './visitor/ServerScreen'
export * from './visitor/TeacherSignInScreen'
