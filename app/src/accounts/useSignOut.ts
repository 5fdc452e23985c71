import { plural } from '@classround/core'
import { DRAFTS } from '../api/session'
import { useSession } from '../api/SessionProvider'
import { useSheet } from '../ui/Sheets'

/** Signs out, asking first if that would discard drafts, whichever tab wrote them. */
export function useSignOut(): () => void {
  const { area, end } = useSession()
  const sheet = useSheet()
  return async () => {
    const drafts = await area.storedKeys(DRAFTS).catch(() => area.keys(DRAFTS))
    if (drafts.length === 0) return end()
    sheet.confirm({
      title: 'Sign out?',
      body: `You have ${plural(drafts.length, 'draft that was', 'drafts that were')} not sent. Signing out removes every draft from this device.`,
      label: 'Sign out and discard',
      danger: true,
      run: end,
    })
  }
}
