import { shownName, type Answer } from '@classround/core'
import type { StudentSession } from '../api/session'

export function studentSession(answer: Answer<'enterCode'>): StudentSession {
  const { token, studentId, className } = answer
  return { role: 'student', token, studentId, className, name: shownName(answer) }
}
