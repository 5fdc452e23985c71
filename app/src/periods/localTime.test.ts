import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { instantOf, localText, NO_DATE } from './localTime'

beforeEach(() => void vi.stubEnv('TZ', 'America/New_York'))
afterEach(() => void vi.unstubAllEnvs())

test('local text and instants convert both ways', () => {
  expect(instantOf('2027-03-14T23:59')).toBe('2027-03-15T03:59:00.000Z')
  expect(localText('2027-03-15T03:59:00.000Z')).toBe('2027-03-14T23:59')
})

test.each(['', '2027-02-30T23:59', '2027-03-14T02:30'])('"%s" is no date', (text) => {
  expect(instantOf(text)).toBe(NO_DATE)
})
