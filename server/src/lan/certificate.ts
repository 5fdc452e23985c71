import { X509Certificate } from 'node:crypto'
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs'
import { isIP } from 'node:net'
import { join } from 'node:path'
import { DAY } from '../context'

/** Apple's devices refuse a certificate that lasts over 825 days, even one that they trust. */
const LIFETIME = 800 * DAY
const RENEW_WITHIN = 30 * DAY

export interface Certificate {
  cert: Buffer
  key: Buffer
  fingerprint: string
}

async function newPem(address: string, now: number): Promise<string> {
  const { generate } = await import('selfsigned')
  const altNames = [...new Set([address, 'localhost', '127.0.0.1'])].map((name) =>
    isIP(name) ? { type: 7 as const, ip: name } : { type: 2 as const, value: name },
  )
  const made = await generate([{ name: 'commonName', value: 'Classround' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    notBeforeDate: new Date(now - DAY),
    notAfterDate: new Date(now + LIFETIME),
    extensions: [
      { name: 'basicConstraints', cA: false },
      { name: 'extKeyUsage', serverAuth: true },
      { name: 'subjectAltName', altNames },
    ],
  })
  return `${made.cert}\n${made.private}\n`
}

/** Each address keeps its own, so that browsers still know it after the laptop has been home. */
export async function certificateFor(
  address: string,
  folder: string,
  now: number,
): Promise<Certificate> {
  const file = join(folder, `${address}.pem`)
  const endOf = (): number => Date.parse(new X509Certificate(readFileSync(file)).validTo)
  if (!existsSync(file) || endOf() < now + RENEW_WITHIN) {
    writeFileSync(`${file}.new`, await newPem(address, now), { mode: 0o600, flush: true })
    renameSync(`${file}.new`, file)
  }
  const pem = readFileSync(file)
  return { cert: pem, key: pem, fingerprint: new X509Certificate(pem).fingerprint256 }
}
