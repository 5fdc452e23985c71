// These are a stored format: see docs/architecture.md before changing them.
export const STORE_ROOT = 'classround.'
export const PREFERENCES = '1.preference.'
export const PHONE_SESSION = 'classround.1.session'
export const WEB_SESSION = 'classround-session.1'
