// Who rates whom, and how far they are. No other module touches the participants or the ledger.
export * from './erasure'
export * from './lists'
export * from './ratings'
export * from './roster'
export * from './stamps'
export * from './standings'
export { cancelTalk, presenterOnStage, startTalk } from './talks'
