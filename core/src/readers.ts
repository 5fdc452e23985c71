// Apart from the rest, so that only a teacher who imports a file downloads them.
export * from './csv/encodings'
export * from './csv/parse'
export { FILE_TOO_LARGE, type Problem } from './csv/readTable'
export * from './roster/planImport'
export * from './roster/readRoster'
export type { RubricQuestion } from './rubrics/reading/outline'
export * from './rubrics/reading/readRubricCsv'
