import { useSession } from '../api/SessionProvider'
import { belongings } from '../storage/deviceStore'
import { useSheet } from '../ui/Sheets'

/** Signs out, asking first if that would discard drafts. */
export function useSignOut(): () => void {
  const { end } = useSession()
  const sheet = useSheet()
  return () => {
    if (belongings.keys('draft.').length === 0) return void end()
    sheet.confirm({
      title: 'Sign out?',
      body: 'You have drafts that were not sent. Signing out removes them from this device.',
      label: 'Sign out and discard',
      danger: true,
      run: end,
    })
  }
}
