import { execFileSync } from 'node:child_process'
import { createRequire } from 'node:module'

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli')

/** Runs Expo's command line without it contacting anyone. */
export function expo(cwd: string, ...args: string[]): void {
  execFileSync(process.execPath, [CLI, ...args], {
    cwd,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  })
}
