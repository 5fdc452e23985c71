import { MIN_EVALUATORS, obstacles, plural, type Answer, type Progress } from '@classround/core'
import { useWriteActions } from '../api/useWrite'
import { serverNow } from '../time/serverClock'
import { useSheet } from '../ui/Sheets'
import type { Step } from './usePeriodSteps'

function outcomeText({ forms, stillShort }: Answer<'findRaters'>): string {
  if (forms + stillShort === 0) return 'Nobody needs an extra rater.'
  return [
    forms > 0
      ? `Gave out ${plural(forms, 'extra form')}. Ask those who had finished to look again.`
      : 'No extra forms were given out.',
    stillShort > 0 &&
      `${plural(stillShort, 'student still needs', 'students still need')} raters. Try again when more have finished.`,
  ]
    .filter(Boolean)
    .join(' ')
}

/** Undefined unless the period is open and each student rates a set number. */
export function useFindRaters(progress: Progress): Step | undefined {
  const { confirm } = useWriteActions()
  const sheet = useSheet()
  if (obstacles('findRaters', progress, serverNow()).length > 0) return undefined
  const press = (): void =>
    confirm({
      title: 'Find raters?',
      body: `Anyone with fewer than ${MIN_EVALUATORS} evaluations gets extra raters, from students who are here and have finished.`,
      label: 'Give out forms',
      async run(api) {
        const found = await api.findRaters(progress.period.id)
        sheet.menu(found.forms > 0 ? 'Raters found' : 'Nothing changed', [], outcomeText(found))
      },
    })
  return { label: 'Find raters', icon: 'person-add-outline', blocked: [], press }
}
