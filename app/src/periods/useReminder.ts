import { plural, type Progress } from '@classround/core'
import { useJoining } from '../classes/useJoining'
import { copyText } from '../device/clipboard'
import { useSheet } from '../ui/Sheets'
import { useAttempt, useToast } from '../ui/Toasts'
import { namesToFinish, reminderMessage } from './reminder'
import type { Step } from './usePeriodSteps'

const PREVIEWED = 8

export function useReminder({ period, students }: Progress): Step {
  // Read ahead, because a browser allows copying only straight after a tap.
  const joining = useJoining()
  const sheet = useSheet()
  const attempt = useAttempt()
  const toast = useToast()
  const copy = (text: string, what: string): void =>
    attempt(() => copyText(text).then(() => toast(`Copied ${what}.`)))

  function press(): void {
    const names = namesToFinish(students)
    const message = joining && reminderMessage(period, joining.address)
    sheet.menu(
      'Copy reminder',
      [
        names.length > 0 && {
          icon: 'people-outline',
          title: 'Names still to finish',
          meta:
            names.slice(0, PREVIEWED).join(', ') +
            (names.length > PREVIEWED ? ` and ${names.length - PREVIEWED} more` : ''),
          onPress: () => copy(names.join(', '), plural(names.length, 'name')),
        },
        !!message && {
          icon: 'chatbox-outline',
          title: 'Message for the class',
          meta: joining.warning ?? message,
          onPress: () => copy(message, 'the message'),
        },
      ],
      names.length > 0
        ? 'Paste it wherever you talk to the class.'
        : 'Nobody has a form left to send.',
    )
  }
  return { label: 'Copy reminder', icon: 'copy-outline', blocked: [], press }
}
