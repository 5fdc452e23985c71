// Loading this gives the light decoder its tables for Chinese, Japanese and Korean.
import '@exodus/bytes/encoding.js'

/** Here they are loaded already. A browser fetches them only when a file turns out to need them. */
export const loadEncodings = async (): Promise<unknown> => undefined
