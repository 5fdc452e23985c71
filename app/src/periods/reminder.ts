import { shownName, type Period, type StudentProgress } from '@classround/core'
import { momentText } from '../time/wording'
import { FILTERS } from './attention'

export const namesToFinish = (students: StudentProgress[]): string[] =>
  students.filter(FILTERS.unfinished).map(shownName)

/** It names nobody, so that it can go to the whole class. */
export const reminderMessage = ({ title, closesAt }: Period, address: string): string =>
  `Please finish your evaluations for ${title}${closesAt ? ` by ${momentText(closesAt)}` : ''}. Enter the code from your card at ${address}`
