import type { Answer } from '@classround/core'
import { serverUrl } from '../device/serverUrl'

/** Where students go to enter their code. */
export const joinAddress = ({ publicUrl }: Answer<'site'>): string =>
  `${publicUrl ?? serverUrl}/student`
