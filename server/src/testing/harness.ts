import { rmSync } from 'node:fs'
import type { ApiError } from '@classround/core'
import { onTestFinished } from 'vitest'
import { openPostgres } from '../db/postgres'
import type { HttpOptions } from '../http/buildServer'
import { setUpClassroom, type Classroom, type ClassroomOptions } from './classroom'
import { freshPostgresUrl, POSTGRES_URL } from './databases'
import { createMemoryApi, type MemoryApi } from './memoryApi'
import { launchServer, scratchFolder, type ServerProcess } from './process'

/** An empty server for one test. */
export async function testApi(http?: HttpOptions): Promise<MemoryApi> {
  const api = await createMemoryApi(
    POSTGRES_URL ? openPostgres(await freshPostgresUrl()) : undefined,
    http,
  )
  onTestFinished(api.close)
  return api
}

export async function testRoom(
  options?: ClassroomOptions,
): Promise<Classroom & { api: MemoryApi }> {
  const api = await testApi()
  return Object.assign(await setUpClassroom(api.client, options), { api })
}

/** A call's result as "ok" or "<status> <code>: <message>". */
export const outcome = (call: Promise<unknown>): Promise<string> =>
  call.then(
    () => 'ok',
    ({ status, code, message }: ApiError) => `${status} ${code}: ${message}`,
  )

export function testFolder(): string {
  const folder = scratchFolder()
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }))
  return folder
}

/** Settings for an empty database of the kind under test. */
export const testSettings = async (): Promise<NodeJS.ProcessEnv> => ({
  DATA_DIR: testFolder(),
  DATABASE_URL: POSTGRES_URL && (await freshPostgresUrl()),
})

/** A real server process for one test. */
export async function testServer(env: NodeJS.ProcessEnv, args?: string[]): Promise<ServerProcess> {
  const server = await launchServer(env, args)
  onTestFinished(async () => void (await server.stop()))
  return server
}
