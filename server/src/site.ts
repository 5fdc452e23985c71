import { PROTOCOL, type Answer } from '@classround/core'
import { sql as raw } from 'kysely'
import type { Visitor } from './context'

export async function health({ store }: Visitor): Promise<void> {
  await raw`select 1`.execute(store.sql)
}

export const site = async ({
  publicUrl,
  demo,
  webBuild,
  signupCode,
}: Visitor): Promise<Answer<'site'>> => ({
  publicUrl,
  demo,
  webBuild,
  protocol: PROTOCOL,
  needsSignupCode: !!signupCode,
})
