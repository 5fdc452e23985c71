// The Date header has whole seconds, so smaller differences are noise.
const TOLERANCE_MS = 2000
let offset = 0

export function noteServerDate(header: string | null): void {
  const measured = Date.parse(header ?? '') + 500 - Date.now()
  if (Math.abs(measured - offset) > TOLERANCE_MS) offset = measured
}

/** The server's clock decides when a period closes, and a phone's may be wrong. */
export const serverNow = (): number => Date.now() + offset
