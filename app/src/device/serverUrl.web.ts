import { chooseServerUrl } from './chooseServerUrl'

// There is no `location` while the build draws the first screens.
const page = globalThis.location ?? new URL('https://localhost')

export const serverUrl = chooseServerUrl({
  setting: process.env.EXPO_PUBLIC_SERVER_URL,
  development: __DEV__,
  metroHost: page.host,
  pageOrigin: page.origin,
})
