import { randomUUID } from 'node:crypto'
import { mkdir, readdir, rm, stat, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { createTransport } from 'nodemailer'
import { isLoopback } from '../addresses'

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
}

export function smtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl)
  // A reset link is as good as a password, so it crosses a network only under TLS.
  if (!isLoopback(url.hostname)) url.searchParams.set('requireTLS', 'true')
  const transport = createTransport(url.href)
  return {
    delivery: 'email',
    send: async (mail) => void (await transport.sendMail({ ...mail, from })),
    discardBefore: async () => {},
  }
}

/** Without a mail server, each message is a file that the operator can pass on. */
export function outboxMailer(folder: string): Mailer {
  return {
    delivery: 'outbox',
    async send({ to, subject, text }) {
      await mkdir(folder, { recursive: true, mode: 0o700 })
      const file = join(folder, `${Date.now()}-${randomUUID()}.txt`)
      await writeFile(file, `To: ${to}\nSubject: ${subject}\n\n${text}\n`, { mode: 0o600 })
    },
    async discardBefore(time) {
      for (const name of await readdir(folder).catch(() => [])) {
        const file = join(folder, name)
        if ((await stat(file)).mtimeMs < time) await rm(file, { force: true })
      }
    },
  }
}
