import { shownName, type Named } from '@classround/core'

/** What a search for a student looks through. */
export const studentText = (
  student: Named & { externalId?: string | null; team?: string | null },
): string => `${shownName(student)} ${student.externalId ?? ''} ${student.team ?? ''}`
