export interface Build {
  setting?: string
  development: boolean
  /** "host:port" of the Metro server that the app was loaded from. */
  metroHost?: string
  pageOrigin?: string
}

const SERVER_PORT = 3000

/** Null when a phone release was built without an https address, and must ask for one. */
export function chooseServerUrl({
  setting,
  development,
  metroHost,
  pageOrigin,
}: Build): string | null {
  const configured = setting?.trim().replace(/\/+$/, '')
  if (!development) return pageOrigin ?? (configured?.startsWith('https://') ? configured : null)
  return configured || `http://${metroHost?.replace(/:\d+$/, '') ?? '127.0.0.1'}:${SERVER_PORT}`
}
