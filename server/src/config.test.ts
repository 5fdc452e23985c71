import { expect, it } from 'vitest'
import { readConfig } from './config'

it('listens on loopback by default, and treats an empty setting as unset', () => {
  expect(readConfig({ HOST: '', SMTP_URL: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    publicUrl: null,
  })
})

it('leaves loopback only with TLS or a declared proxy', () => {
  for (const HOST of ['0.0.0.0', '::', '192.0.2.1', 'school.example']) {
    expect(() => readConfig({ HOST })).toThrow(/plain HTTP.*TLS_CERT/)
    expect(readConfig({ HOST, TLS_PROXY: '192.0.2.0/24, ::1' }).proxies).toEqual([
      '192.0.2.0/24',
      '::1',
    ])
  }
})

it.each([
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://x'],
  ['SMTP_URL', 'mail.example'],
  ['PUBLIC_URL', 'http://school.example'],
  ['PUBLIC_URL', 'https://school.example/peer'],
  ['TLS_PROXY', '1'],
  ['TLS_CERT', 'cert.pem'],
])('names the setting when %s is %s', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(new RegExp(`^[^\\n]*${name}[^\\n]*$`))
})

it.each(['100%', '%zz', '%E9', 'a/b', '12/b', 'a#b', '?b'])(
  'says how to write the mail password %s',
  (password) => {
    const withIt = (written) => readConfig({ SMTP_URL: `smtps://me:${written}@mail.example` })
    expect(() => withIt(password)).toThrow(/^SMTP_URL .*% as %25/)
    expect(withIt(encodeURIComponent(password)).smtpUrl).toContain('@mail.example')
  },
)
