/** Every stated limit. Text lengths are in code points. */
export const LIMITS = {
  email: 254,
  passwordMin: 8,
  password: 200,
  teacherName: 80,
  className: 80,
  termLabel: 40,
  studentName: 60,
  externalId: 64,
  teamName: 60,
  classes: 200,
  rubrics: 200,
  periods: 2000,
  classPeriods: 200,
  classSize: 200,
  studentsPerRequest: 1000,
  rubricName: 80,
  scalePoint: 10,
  scaleLabel: 40,
  criteria: 12,
  criterionTitle: 80,
  criterionDescription: 300,
  levelDescription: 300,
  weightMin: 0.01,
  weight: 100,
  periodTitle: 80,
  outOf: 1000,
  comment: 500,
  commentsPerRequest: 2000,
  fileBytes: 2 * 1024 * 1024,
  fileRows: 300_000,
  bodyBytes: 1024 * 1024,
  answerBytes: 2_000_000,
} as const

/** A student's results appear only once this many classmates have rated them. */
export const MIN_EVALUATORS = 3
export const MIN_CLASS_SIZE = MIN_EVALUATORS + 1
