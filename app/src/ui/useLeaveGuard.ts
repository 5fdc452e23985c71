import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'
import { useSheet } from './Sheets'

/** Asks before leaving a form with changes. Call the result to leave after a save. */
export function useLeaveGuard(
  changed: boolean,
  onDiscard?: () => void,
): (leave?: () => void) => void {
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
  return (leave = navigation.goBack) => {
    saved.current = true
    leave()
  }
}
