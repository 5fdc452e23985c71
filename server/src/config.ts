import { readFileSync } from 'node:fs'
import { resolve } from 'node:path'
import { createSecureContext } from 'node:tls'
import { LIMITS } from '@classround/core'
import ipaddr from 'ipaddr.js'
import { z } from 'zod'
import { isLoopback } from './addresses'
import { SetupError } from './context'
import type { HttpOptions } from './http/buildServer'

export interface Config extends Pick<HttpOptions, 'tls' | 'selfSigned' | 'proxies'> {
  port: number
  host: string
  dataDir: string
  databaseUrl?: string
  smtpUrl?: string
  mailFrom: string
  signupCode?: string
  publicUrl: string | null
}

const PORT_RULE = 'must be a whole number from 0 to 65535'
const SIGNUP_RULE = `must have 1 to ${LIMITS.password} characters`
const PUBLIC_RULE = 'must be an https address with no path, like https://peer.school.example'

const ENCODING_RULE =
  'could not be read. In its user name and password, write % as %25, / as %2F, ? as %3F and # as %23'

/** An unencoded "/", "?" or "#" ends the host early, which can leave an address that parses. */
function isEncoded(text: string): boolean {
  try {
    const { username, password } = new URL(text)
    return !!decodeURIComponent(`${username}${password}`) || !/^[^=]*@/.test(text)
  } catch {
    return false
  }
}

const isSafeOrigin = (text: string): boolean => {
  const url = URL.parse(text)
  return (
    !!url &&
    url.href === `${url.origin}/` &&
    (url.protocol === 'https:' || isLoopback(url.hostname))
  )
}

const settings = z.object({
  PORT: z
    .string()
    .regex(/^\d+$/, PORT_RULE)
    .transform(Number)
    .pipe(z.number().max(65535, PORT_RULE))
    .default(3000),
  HOST: z.string().optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  SMTP_URL: z
    .string()
    .regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://')
    .refine(isEncoded, ENCODING_RULE)
    .optional(),
  MAIL_FROM: z.string().includes('@', 'must be an email address').optional(),
  SIGNUP_CODE: z.string().trim().min(1, SIGNUP_RULE).max(LIMITS.password, SIGNUP_RULE).optional(),
  PUBLIC_URL: z.string().refine(isSafeOrigin, PUBLIC_RULE).optional(),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TLS_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .refine(
      (list) =>
        list.every(
          (entry) => /[.:]/.test(entry) && (ipaddr.isValid(entry) || ipaddr.isValidCIDR(entry)),
        ),
      "must list the proxy's addresses or ranges, like 127.0.0.1 or 10.0.0.0/24",
    )
    .optional(),
})

function readTls(certFile?: string, keyFile?: string): Config['tls'] {
  if (!certFile && !keyFile) return undefined
  if (!certFile || !keyFile) throw new SetupError('Set both TLS_CERT and TLS_KEY, or neither.')
  try {
    const tls = { cert: readFileSync(certFile), key: readFileSync(keyFile) }
    createSecureContext(tls)
    return tls
  } catch (error) {
    throw new SetupError(
      `TLS_CERT and TLS_KEY must be a matching pair of PEM files: ${(error as Error).message}`,
    )
  }
}

/** With `lan`, the caller adds the certificate and the public address. */
export function readConfig(environment: NodeJS.ProcessEnv, lan = false): Config {
  const parsed = settings.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  )
  if (!parsed.success) {
    const [issue] = parsed.error.issues
    throw new SetupError(`${String(issue?.path[0])} ${issue?.message}.`)
  }
  const env = parsed.data
  const clash =
    lan && ['PUBLIC_URL', 'TLS_CERT', 'TLS_KEY', 'TLS_PROXY'].find((name) => name in env)
  if (clash)
    throw new SetupError(
      `--lan finds its own address and certificate. Unset ${clash}, or leave --lan out.`,
    )
  const host = env.HOST ?? (lan ? '0.0.0.0' : '127.0.0.1')
  const tls = readTls(env.TLS_CERT, env.TLS_KEY)
  if (!isLoopback(host) && !tls && !env.TLS_PROXY && !lan) {
    throw new SetupError(
      `HOST=${host} would serve plain HTTP to the network. Use --lan, or set TLS_CERT and TLS_KEY, or TLS_PROXY if an HTTPS proxy is in front.`,
    )
  }
  const publicUrl = env.PUBLIC_URL ? new URL(env.PUBLIC_URL) : null
  return {
    port: env.PORT,
    host,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    signupCode: env.SIGNUP_CODE,
    mailFrom: env.MAIL_FROM ?? `Classround <no-reply@${publicUrl?.hostname ?? 'localhost'}>`,
    publicUrl: publicUrl?.origin ?? null,
    tls,
    proxies: env.TLS_PROXY,
  }
}
