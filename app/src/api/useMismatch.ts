import { PROTOCOL } from '@classround/core'
import { Platform } from 'react-native'
import { useSite } from './useSite'

/** Which of the two needs updating, if a phone app and its server do not go together. */
export function useMismatch(): 'app' | 'server' | undefined {
  const site = useSite().data
  if (!site || Platform.OS === 'web' || site.protocol === PROTOCOL) return undefined
  return site.protocol > PROTOCOL ? 'app' : 'server'
}
