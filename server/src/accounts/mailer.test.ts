import { once } from 'node:events'
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { createTransport } from 'nodemailer'
import PostalMime from 'postal-mime'
import selfsigned from 'selfsigned'
import { SMTPServer } from 'smtp-server'
import { expect, it, onTestFinished, vi } from 'vitest'
import { setUpClassroom } from '../testing/classroom'
import { outcome, testFolder, testRoom, testServer, testSettings } from '../testing/harness'
import { outboxMailer, smtpMailer, withTlsPolicy } from './mailer'

const pems = await selfsigned.generate([{ name: 'commonName', value: 'relay' }], {
  algorithm: 'sha256',
})
const RELAYS = [
  ['no TLS', { disabledCommands: ['STARTTLS'] }],
  ['a certificate of its own', { cert: pems.cert, key: pems.private }],
]

async function relay(options) {
  const inbox = []
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    onData: (stream, _, done) =>
      stream.toArray().then((chunks) => inbox.push(Buffer.concat(chunks)) && done()),
    ...options,
  })
  // A client that refuses the certificate hangs up in the handshake.
  smtp.on('error', () => {})
  await once(smtp.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => smtp.close())
  return { inbox, url: `smtp://127.0.0.1:${smtp.server.address().port}` }
}

it.each(RELAYS)('sends a link that works through a loopback relay with %s', async (_, options) => {
  const { inbox, url } = await relay(options)
  const { client } = await testServer({
    ...(await testSettings()),
    SMTP_URL: url,
    PUBLIC_URL: 'https://peer.school.example',
  })
  const { email } = await setUpClassroom(client)
  expect(await client().requestReset({ email })).toEqual({ delivery: 'email' })
  await vi.waitFor(() => expect(inbox).toHaveLength(1), 10_000)
  const mail = await PostalMime.parse(inbox[0])
  expect(mail.to).toMatchObject([{ address: email }])
  const [, token] = /https:\/\/peer\.school\.example\/teacher\/new-password\?token=(\S+)/.exec(
    mail.text,
  )
  await client().setNewPassword({ token, password: 'another one' })
  expect(await outcome(client().signIn({ email, password: 'another one' }))).toBe('ok')
})

it.each(RELAYS)('sends nothing across a network to a relay with %s', async (_, options) => {
  const { inbox, url } = await relay(options)
  const lax = 'ignoreTLS=true&opportunisticTLS=true&tls.rejectUnauthorized=false'
  // A remote host's settings, tried on the local relay.
  const { search } = withTlsPolicy(`smtp://mail.example?${lax}`)
  const sent = createTransport(url + search).sendMail({ from: 'a@b.c', to: 'd@e.f', text: 'Link' })
  await expect(sent).rejects.toMatchObject({ code: expect.stringMatching(/^E(TLS|SOCKET)$/) })
  expect(inbox).toEqual([])
})

it('logs the command and code of a refusal, and not whom it was for', async () => {
  const { url } = await relay({
    onRcptTo: ({ address }, _, done) => done(new Error(`No mailbox for ${address}`)),
  })
  const { api, email } = await testRoom()
  api.context.mailer = smtpMailer(url, 'no-reply@school.example')
  await api.client().requestReset({ email })
  await expect
    .poll(() => api.logs, { timeout: 10_000 })
    .toEqual(['A reset message was not sent: EENVELOPE at RCPT TO, answered 550'])
})

it("takes a deleted account's mail out of the outbox, and nobody else's", async () => {
  const { api, email, teacher } = await testRoom()
  const staying = await setUpClassroom(api.client)
  const folder = testFolder()
  api.context.mailer = outboxMailer(folder)
  for (const address of [staying.email, email, email])
    expect(await api.client().requestReset({ email: address })).toEqual({ delivery: 'outbox' })
  await teacher.deleteAccount()
  expect(readdirSync(folder).map((name) => readFileSync(join(folder, name), 'utf8'))).toEqual([
    expect.stringContaining(`To: ${staying.email}`),
  ])
})
