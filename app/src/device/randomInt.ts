import type { RandomInt } from '@classround/core'
import { getRandomValues } from 'expo-crypto'

/** For numbers as small as a class, the remainder's bias is under one in ten million. */
export const randomInt: RandomInt = (below) => getRandomValues(new Uint32Array(1))[0]! % below
