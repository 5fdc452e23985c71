export * from './common'
export * from './readers'
