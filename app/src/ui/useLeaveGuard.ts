import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'
import { useSheet } from './Sheets'

/** Leaves without asking, after a save: back, or wherever `go` leads. */
export type Leave = (go?: () => void) => void

/** Asks before leaving a form with changes. */
export function useLeaveGuard(changed: boolean, onDiscard?: () => void): Leave {
  const navigation = useNavigation()
  const sheet = useSheet()
  const saved = useRef(false)
  usePreventRemove(changed, ({ data: { action } }) => {
    if (saved.current) return navigation.dispatch(action)
    sheet.confirm({
      title: 'Discard your changes?',
      body: 'They have not been saved.',
      label: 'Discard',
      cancelLabel: 'Keep editing',
      danger: true,
      run() {
        onDiscard?.()
        navigation.dispatch(action)
      },
    })
  })
  return (go = navigation.goBack) => {
    saved.current = true
    go()
  }
}
