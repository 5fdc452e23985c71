// Who rates whom, and how far they are. No other module touches the participants or the ledger.
export * from './erasure'
export * from './ratings'
export * from './roster'
export * from './standings'
