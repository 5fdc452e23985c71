import { randomBytes, randomInt } from 'node:crypto'
import { drawCode } from '@classround/core'
import type { Sql } from '../db/store'
import * as queries from './queries'

export type Card = Pick<queries.StudentRow, 'accessCode' | 'linkKey'>

/** Codes that have never been issued, each with a key for its link. */
export async function newCards(sql: Sql, count: number): Promise<Card[]> {
  const codes = new Set<string>()
  while (codes.size < count) {
    while (codes.size < count) codes.add(drawCode(randomInt))
    for (const taken of await queries.issuedAmong(sql, [...codes])) codes.delete(taken)
  }
  return [...codes].map((accessCode) => ({ accessCode, linkKey: randomBytes(16).toString('hex') }))
}
