import { randomUUID } from 'node:crypto'
import { mkdir, readdir, rm, stat, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { createTransport } from 'nodemailer'
import { isLoopback } from '../addresses'
import { describeFault } from '../context'
import { digest } from './tokens'

export interface Mail {
  to: string
  subject: string
  text: string
}

export interface Mailer {
  delivery: 'email' | 'outbox'
  send(mail: Mail): Promise<void>
  /** Removes any copies kept from before this time. */
  discardBefore(time: number): Promise<void>
  /** Removes any copies of mail to this address. */
  discardTo(address: string): Promise<void>
}

/** A reset link is as good as a password, so it crosses a network only under verified TLS. */
export function withTlsPolicy(smtpUrl: string): URL {
  const url = new URL(smtpUrl)
  // A relay on this machine usually has a certificate of its own making.
  const policy = isLoopback(url.hostname)
    ? { 'tls.rejectUnauthorized': false }
    : {
        'tls.rejectUnauthorized': true,
        requireTLS: true,
        ignoreTLS: false,
        opportunisticTLS: false,
      }
  for (const [name, value] of Object.entries(policy)) url.searchParams.set(name, String(value))
  return url
}

/** Never the mail server's own words, which quote the recipient. */
export function describeMailFault(error: unknown): string {
  const { code, command, responseCode } = error as Record<string, unknown>
  if (!command) return describeFault(error)
  return `${code} at ${command}${responseCode ? `, answered ${responseCode}` : ''}`
}

export function smtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(withTlsPolicy(smtpUrl).href)
  return {
    delivery: 'email',
    send: async (mail) => void (await transport.sendMail({ ...mail, from })),
    discardBefore: async () => {},
    discardTo: async () => {},
  }
}

/** Without a mail server, each message is a file that the operator can pass on. */
export function outboxMailer(folder: string): Mailer {
  const endingFor = (address: string): string => `-${digest(address).slice(0, 16)}.txt`
  let latest: Promise<unknown> = Promise.resolve()
  /** Nobody waits for a send, so without turns a discard could overtake it. */
  function inTurn(work: () => Promise<void>): Promise<void> {
    const run = latest.then(work)
    latest = run.catch(() => {})
    return run
  }
  const discard = (matches: (file: string) => Promise<boolean>): Promise<void> =>
    inTurn(async () => {
      for (const name of await readdir(folder).catch(() => [])) {
        const file = join(folder, name)
        if (await matches(file)) await rm(file, { force: true })
      }
    })
  return {
    delivery: 'outbox',
    send: ({ to, subject, text }) =>
      inTurn(async () => {
        await mkdir(folder, { recursive: true, mode: 0o700 })
        const file = join(folder, `${Date.now()}-${randomUUID()}${endingFor(to)}`)
        await writeFile(file, `To: ${to}\nSubject: ${subject}\n\n${text}\n`, { mode: 0o600 })
      }),
    discardBefore: (time) => discard(async (file) => (await stat(file)).mtimeMs < time),
    discardTo: (address) => discard(async (file) => file.endsWith(endingFor(address))),
  }
}
