import type { Classmate, MyPeriod } from '@classround/core'
import { useEffect, useState } from 'react'
import { useEvaluationDrafts } from './drafts'
import { useShownTalks } from './useShownTalks'

interface TalkForm {
  talk: Classmate | undefined
  /** The form of whoever is up, if it is still to send. */
  due: Classmate | undefined
  choose: (talk: Classmate) => void
  hold: () => void
  finish: () => void
}

/** Which talk's form is on screen. It follows the presenter, except away from one that is begun. */
export function useTalkForm(periodId: string, period: MyPeriod | undefined): TalkForm {
  const drafts = useEvaluationDrafts()
  const unsent = period?.state === 'open' ? period.targets.filter(({ done }) => !done) : []
  const stage = period?.onStage?.id
  const [{ talk, seen, sending }, setState] = useState<{
    talk?: Classmate
    /** Who was up when it was chosen. */
    seen?: string
    sending?: boolean
  }>({})
  const due = unsent.find(({ id }) => id === stage)
  const begun = !!talk && (!!sending || drafts.has(periodId, talk))
  const overtaken = !!talk && !begun && (stage !== seen || !unsent.some(({ id }) => id === talk.id))
  if (overtaken || (!talk && due)) setState({ talk: due, seen: stage })

  const shown = useShownTalks(periodId)
  useEffect(() => {
    if (due) shown.add(due.id)
  }, [due, shown])
  return {
    talk: period?.state === 'open' ? talk : undefined,
    due,
    choose: (chosen) => setState({ talk: chosen, seen: stage }),
    hold: () => setState((state) => ({ ...state, sending: true })),
    finish: () => setState({}),
  }
}
