// How much guessing is allowed. docs/server.md has the same table.
//
// A whole school shares one address, so whatever is shared has room for a hall of typos and gives
// a try back within 30 seconds. A device runs out long before it and then costs it nothing more.
// Anyone can make a device id up, so an unknown one only ever adds limits.

import ipaddr from 'ipaddr.js'
import type { Visitor } from '../context'
import type { Allowance } from './throttle'
import { digest } from './tokens'

/** The account that an attempt is aimed at, which need not exist. */
export interface Target {
  email: string
  /** The hash is part of the account's keys, so that a new password starts with full allowances. */
  teacher?: { id: string; passwordHash: string }
  /** Its teacher has signed in on the caller's device. */
  knowsDevice: boolean
}

/** One IPv6 network has too many addresses to count separately. */
function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return 'unknown'
  const parsed = ipaddr.process(address)
  return parsed.toByteArray().slice(0, 8).join('.')
}

const allow = (tries: number, refillSeconds: number, ...name: unknown[]): Allowance => ({
  key: digest(JSON.stringify([refillSeconds, ...name])),
  tries,
  refillMs: refillSeconds * 1000,
})

const onDevice = ({ deviceId }: Visitor, tries: number, ...name: unknown[]): Allowance[] =>
  deviceId ? [allow(tries, 30, deviceId, ...name)] : []

/** An account's shared allowances refill slowly, so a device that keeps at it is slowed further. */
const onDeviceAgainst = (visitor: Visitor, tries: number, name: unknown[]): Allowance[] =>
  visitor.deviceId
    ? [...onDevice(visitor, tries, name), allow(3 * tries, 300, visitor.deviceId, name)]
    : []

export const wrongCodes = (visitor: Visitor): Allowance[] => [
  ...onDevice(visitor, 15, 'code'),
  allow(1000, 0.9, 'code', networkOf(visitor.address)),
]

export function wrongPasswords(visitor: Visitor, target: Target): Allowance[] {
  const account = ['password', target.email, target.teacher?.passwordHash]
  const network = networkOf(visitor.address)
  const own = onDeviceAgainst(visitor, 5, account)
  if (target.knowsDevice) return own
  return [
    ...own,
    ...onDevice(visitor, 20, 'password'),
    allow(20, 30, account, network),
    allow(100, 9, account),
    allow(300, 3, 'password', network),
  ]
}

export const wrongCurrentPasswords = (session: string): Allowance[] => [
  allow(5, 30, 'current password', session),
]

export function resetRequests(visitor: Visitor, target: Target): Allowance[] {
  const account = ['reset', target.email, target.teacher?.passwordHash]
  const own = onDeviceAgainst(visitor, 2, account)
  if (target.knowsDevice) return own
  return [
    ...own,
    ...onDevice(visitor, 10, 'reset'),
    allow(8, 30, account),
    allow(100, 9, 'reset', networkOf(visitor.address)),
  ]
}

export const deadLinks = (visitor: Visitor): Allowance[] => [
  ...onDevice(visitor, 10, 'reset link'),
  allow(50, 18, 'reset link', networkOf(visitor.address)),
]

export const takenEmails = (visitor: Visitor): Allowance[] => [
  ...onDevice(visitor, 10, 'taken email'),
  allow(200, 4.5, 'taken email', networkOf(visitor.address)),
]

export const wrongSignupCodes = (visitor: Visitor): Allowance[] => [
  ...onDevice(visitor, 10, 'sign-up code'),
  allow(100, 9, 'sign-up code', networkOf(visitor.address)),
]

export const newAccounts = (visitor: Visitor): Allowance[] => [
  allow(2000, 30, 'new account', networkOf(visitor.address)),
]
