import { mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import type { Server } from 'node:https'
import { networkInterfaces } from 'node:os'
import { join } from 'node:path'
import { isLoopback } from '../addresses'
import type { Config } from '../config'
import { describeFault, SetupError } from '../context'
import { privateFile } from '../db/dataFolder'
import { likeliest, roomAdapters, type ReadAdapters } from '../lan/adapters'
import { certificateFor } from '../lan/certificate'
import { welcome } from '../lan/welcome'
import { serve, type Running } from './serve'

interface LanOptions {
  /** The address or name to give out, in place of the likeliest adapter's. */
  address?: string
  readAdapters?: ReadAdapters
  lookEveryMs?: number
  say?: (text: string) => void
}

/** Serves HTTPS to the room under a certificate of its own, and follows the computer's address. */
export async function serveLan(config: Config, options: LanOptions = {}): Promise<Running> {
  const { readAdapters = networkInterfaces, lookEveryMs = 5000, say = console.log } = options
  if (options.address !== undefined && !/^[a-z\d][a-z\d.-]*$/i.test(options.address))
    throw new SetupError('--address takes an address or name alone, like 192.168.1.20.')
  const folder = join(config.dataDir, 'lan')
  mkdirSync(folder, { recursive: true, mode: 0o700 })
  const lastFile = privateFile(join(folder, 'address.txt'))
  let last = readFileSync(lastFile, 'utf8')

  function currentAddress(): string {
    const adapters = roomAdapters(readAdapters(), last)
    const listenedOn = adapters.find(({ address }) => address === config.host)?.address
    return options.address ?? listenedOn ?? likeliest(adapters) ?? 'localhost'
  }
  let address = currentAddress()
  const tls = await certificateFor(address, folder, Date.now())
  const running = await serve({ ...config, tls, selfSigned: true })
  const urlOf = (host: string): string =>
    Object.assign(new URL(running.url), { hostname: host }).origin

  async function moveTo(host: string): Promise<void> {
    address = host
    const { fingerprint, ...pair } = await certificateFor(host, folder, Date.now())
    ;(running.server.server as Server).setSecureContext(pair)
    const url = (running.context.publicUrl = isLoopback(host) ? null : urlOf(host))
    const others = roomAdapters(readAdapters()).filter((one) => one.address !== host)
    say(welcome({ url, fingerprint, others, former: url && last !== host ? last : undefined }))
    if (url) writeFileSync(lastFile, (last = host))
  }
  async function follow(): Promise<void> {
    if (currentAddress() !== address) await moveTo(currentAddress())
  }

  await moveTo(address)
  const timer = setInterval(
    () => follow().catch((error) => running.context.log(describeFault(error))),
    lookEveryMs,
  )
  return {
    ...running,
    url: urlOf(address),
    stop() {
      clearInterval(timer)
      return running.stop()
    },
  }
}
