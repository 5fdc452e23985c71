import { randomInt } from 'node:crypto'
import { drawCode } from '@classround/core'
import type { Sql } from '../db/store'
import * as queries from './queries'

export async function unusedCodes(sql: Sql, count: number): Promise<string[]> {
  const codes = new Set<string>()
  while (codes.size < count) {
    while (codes.size < count) codes.add(drawCode(randomInt))
    for (const taken of await queries.issuedAmong(sql, [...codes])) codes.delete(taken)
  }
  return [...codes]
}
