export const loadEncodings = (): Promise<unknown> => import('@exodus/bytes/encoding.js')
