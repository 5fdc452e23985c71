import { formsEach, plural } from '@classround/core'

/** Above this size, rating everyone is more than students do with care. */
const LARGEST_FOR_EVERYONE = 12
export const SUGGESTED_PEERS = 5

export const suggestsFewer = (students: number): boolean => students > LARGEST_FOR_EVERYONE

export const workloadText = (
  students: number,
  peersEach: number | null | undefined,
  allowSelf: boolean | undefined,
): string => `${plural(formsEach(students, peersEach || null, !!allowSelf), 'form')} each`
