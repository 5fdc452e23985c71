// Loaded apart, because they bring the file readers.
export * from './ImportRosterScreen'
export * from './ImportRubricScreen'
