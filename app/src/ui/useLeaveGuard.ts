import { wasRefused } from '@classround/core'
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native'
import { useEffect, useEffectEvent, useRef } from 'react'
import { useSheet, type Question } from './Sheets'
import { useToast } from './Toasts'
import { useGoBack } from './useGoBack'
import type { TaskState } from './useTask'

/** Leaves without asking, after a save: back, or wherever `go` leads. */
export type Leave = (go?: () => void) => void

interface Guard {
  changed?: boolean
  write?: TaskState
  onDiscard?: () => void
  wording?: Partial<Question>
}

/** Asks before leaving unsaved changes. Leaving during a save waits to see how that ends. */
export function useLeaveGuard({ changed, write, onDiscard, wording }: Guard): Leave {
  const navigation = useNavigation()
  const goBack = useGoBack()
  const sheet = useSheet()
  const toast = useToast()
  const saved = useRef(false)
  const waiting = useRef<NavigationAction>(undefined)
  const saving = !!write?.isPending

  function decide(action: NavigationAction): void {
    if (saved.current || (!changed && !saving)) return navigation.dispatch(action)
    if (saving) {
      waiting.current = action
      return toast('Still saving. One moment.')
    }
    sheet.confirm({
      title: 'Discard your changes?',
      body:
        write?.error && !wasRefused(write.error)
          ? 'The last save got no clear answer, so they may or may not have been saved.'
          : 'They have not been saved.',
      label: 'Discard',
      cancelLabel: 'Keep editing',
      danger: true,
      ...wording,
      run() {
        onDiscard?.()
        navigation.dispatch(action)
      },
    })
  }
  usePreventRemove(!!changed || saving, ({ data }) => decide(data.action))

  const resume = useEffectEvent(() => {
    const action = waiting.current
    waiting.current = undefined
    if (!action) return
    toast(undefined)
    decide(action)
  })
  useEffect(() => {
    if (!saving) resume()
  }, [saving])

  return (go = goBack) => {
    if (waiting.current) toast(undefined)
    saved.current = true
    waiting.current = undefined
    go()
  }
}
