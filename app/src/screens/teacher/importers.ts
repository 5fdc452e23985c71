// Loaded apart, because they bring the file readers.
import '../../noEval'

export * from './ImportRosterScreen'
export * from './ImportRubricScreen'
