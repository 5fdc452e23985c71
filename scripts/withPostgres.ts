// Runs a command with TEST_DATABASE_URL pointing at a throwaway PostgreSQL on loopback.
import { execFileSync, spawnSync } from 'node:child_process'
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs'
import { createServer, type AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

const DEBIAN_HOME = '/usr/lib/postgresql'
const [command = 'true', ...args] = process.argv.slice(2)
// PostgreSQL refuses to run as root.
const asRoot = process.getuid?.() === 0

function postgres(program: string, ...options: string[]): void {
  const version = existsSync(DEBIAN_HOME) && readdirSync(DEBIAN_HOME).at(-1)
  const path = version ? join(DEBIAN_HOME, version, 'bin', program) : program
  const [file, ...rest] = [...(asRoot ? ['runuser', '-u', 'postgres', '--'] : []), path, ...options]
  execFileSync(file!, rest, { cwd: tmpdir(), stdio: ['ignore', 'ignore', 'inherit'] })
}

const freePort = (): Promise<number> =>
  new Promise((resolve) => {
    const probe = createServer().listen(0, '127.0.0.1', () => {
      const { port } = probe.address() as AddressInfo
      probe.close(() => resolve(port))
    })
  })

const run = (url: string): number =>
  spawnSync(command, args, { stdio: 'inherit', env: { ...process.env, TEST_DATABASE_URL: url } })
    .status ?? 1

if (process.env.TEST_DATABASE_URL) process.exit(run(process.env.TEST_DATABASE_URL))

const folder = mkdtempSync(join(tmpdir(), 'classround-pg-'))
const port = await freePort()
if (asRoot) execFileSync('chown', ['postgres', folder])
postgres(
  'initdb',
  '-D',
  folder,
  '-U',
  'postgres',
  '-A',
  'trust',
  '-E',
  'UTF8',
  '--no-locale',
  '--no-sync',
)
const options = `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1 -c max_connections=200`
postgres('pg_ctl', '-D', folder, '-l', join(folder, 'log'), '-o', options, '-w', 'start')
// Ctrl-C ends the command; this process stays to clean up.
process.on('SIGINT', () => {})
process.exitCode = run(`postgres://postgres@127.0.0.1:${port}/postgres`)
postgres('pg_ctl', '-D', folder, '-m', 'immediate', 'stop')
rmSync(folder, { recursive: true })
