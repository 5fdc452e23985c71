// `npm install git+…` runs this in a bare clone. npm knows nothing of the pnpm workspace, so the
// workspace is installed and built here. Under pnpm there is nothing to do.
import { execFileSync } from 'node:child_process'
import { cpSync, mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

if (!process.env.npm_execpath?.includes('pnpm')) {
  // pnpm replaces the node_modules that npm made, so it runs from a copy.
  const copy = mkdtempSync(join(tmpdir(), 'classround-pnpm-'))
  cpSync('node_modules/pnpm', copy, { recursive: true })
  const pnpm = (...args: string[]): unknown =>
    execFileSync(process.execPath, [join(copy, 'bin/pnpm.cjs'), ...args], {
      stdio: 'inherit',
      env: { ...process.env, CI: 'true' },
    })
  // Building needs no native module, and npm compiles those itself afterwards.
  pnpm('install', '--frozen-lockfile', '--ignore-scripts', '--prod=false')
  pnpm('--config.verify-deps-before-run=false', 'build')
  rmSync(copy, { recursive: true })
}
