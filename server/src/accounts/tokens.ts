import { createHash, randomBytes } from 'node:crypto'
import { instant } from '../context'

export const digest = (secret: string): string => createHash('sha256').update(secret).digest('hex')

export interface IssuedToken {
  token: string
  /** What is stored: never the token itself. */
  row: { tokenHash: string; createdAt: string; expiresAt: string }
}

export function issueToken(now: number, lifetime: number): IssuedToken {
  const token = randomBytes(32).toString('base64url')
  return {
    token,
    row: { tokenHash: digest(token), createdAt: instant(now), expiresAt: instant(now + lifetime) },
  }
}
