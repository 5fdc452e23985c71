import { getRandomValues } from 'expo-crypto'
import { v4 } from 'uuid'

// Hermes has no global `crypto`, which uuid would otherwise reach for.
export const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) })
