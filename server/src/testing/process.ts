import { spawn, type ChildProcess } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { createApi, type Api, type Transport } from '@classround/core'

const FROM_SOURCE = ['--import', 'tsx', fileURLToPath(new URL('../cli.ts', import.meta.url))]

export interface Launched {
  child: ChildProcess
  output: () => string
  exited: Promise<number | null>
}

export interface ServerProcess extends Launched {
  url: string
  client: (token?: string) => Api
  stop: (signal?: NodeJS.Signals) => Promise<number | null>
}

export const scratchFolder = (): string => mkdtempSync(join(tmpdir(), 'classround-test-'))

export const httpTransport =
  (url: string): Transport =>
  async ({ path, ...init }) => {
    const answer = await fetch(url + path, init)
    const { status, headers } = answer
    return {
      status,
      text: await answer.text(),
      link: headers.get('link'),
      etag: headers.get('etag'),
    }
  }

/** Runs the command line with only the given settings. */
export function launch(
  env: NodeJS.ProcessEnv,
  args: string[] = [],
  program = FROM_SOURCE,
): Launched {
  const child = spawn(process.execPath, [...program, ...args], {
    env: { PATH: process.env.PATH, PORT: '0', ...env },
  })
  let output = ''
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk))
  return { child, output: () => output, exited: once(child, 'close').then(([code]) => code) }
}

export async function launchServer(...options: Parameters<typeof launch>): Promise<ServerProcess> {
  const launched = launch(...options)
  const url = await new Promise<string>((resolve, reject) => {
    launched.child.stdout?.on('data', () => {
      const address = /running at (\S+)\n/.exec(launched.output())?.[1]
      if (address) resolve(address)
    })
    void launched.exited.then(() => reject(new Error(launched.output())))
  })
  return {
    ...launched,
    url,
    client: (token) => createApi(httpTransport(url), token),
    stop(signal = 'SIGTERM') {
      launched.child.kill(signal)
      return launched.exited
    },
  }
}
