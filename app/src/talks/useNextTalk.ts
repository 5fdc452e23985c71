import { shownName, type Progress } from '@classround/core'
import { useLayoutEffect, useRef } from 'react'
import type { Step } from '../periods/usePeriodSteps'
import { useToast } from '../ui/Toasts'
import { lineupOf } from './lineup'
import { usePutUp } from './usePutUp'

/** No talk is this short, so a tap this soon was meant for the presenter who has just gone up. */
const SETTLE_MS = 5000

/** The main action of an open presentation period, while anyone is left who can present. */
export function useNextTalk(progress: Progress): Step | undefined {
  const { turn, state } = progress.period
  const { up, next } = lineupOf(progress)
  const { putUp, busy } = usePutUp(progress)
  const toast = useToast()
  const seen = useRef({ turn, movedOnAt: -Infinity })
  useLayoutEffect(() => {
    if (turn === seen.current.turn) return
    seen.current = { turn, movedOnAt: turn > seen.current.turn ? Date.now() : -Infinity }
  }, [turn])
  if (state !== 'open' || !next) return undefined
  return {
    label: busy ? 'Putting up…' : 'Next presenter',
    icon: 'play-skip-forward',
    blocked: [],
    press() {
      if (busy) return
      if (up?.received === 0 && Date.now() - seen.current.movedOnAt < SETTLE_MS)
        toast(`${shownName(up)} has just gone up.`, {
          label: 'Move on anyway',
          onPress: () => putUp(),
        })
      else putUp()
    },
  }
}
