import { useStudent } from '../api/SessionProvider'

const shown = new Map<string, Set<string>>()

/** The talks whose form this student has been shown, so that Back does not lead to it again. */
export function useShownTalks(periodId: string): Set<string> {
  const key = `${useStudent().studentId} ${periodId}`
  if (!shown.has(key)) shown.set(key, new Set())
  return shown.get(key)!
}
