import { groupedCode, shownName, type Student } from '@classround/core'
import { useState, type ReactNode } from 'react'
import { copyText } from '../device/clipboard'
import { IconButton } from '../ui/Button'
import { Icon } from '../ui/Icon'
import { Line } from '../ui/Stack'
import { Text } from '../ui/Text'
import { useAttempt } from '../ui/Toasts'
import { Touchable } from '../ui/Touchable'
import { useAnnouncement } from '../ui/useAnnouncement'

/** Masked until tapped, because the roster is often on a screen that students can see. */
export function AccessCode({ student, large }: { student: Student; large?: boolean }): ReactNode {
  const [shown, setShown] = useState(!!large)
  const [copied, setCopied] = useState<string>()
  const attempt = useAttempt()
  const { accessCode } = student
  const name = shownName(student)
  const justCopied = copied === accessCode
  useAnnouncement(justCopied ? 'Copied' : undefined)
  return (
    <Line gap="xs">
      <Touchable
        aria-label={
          shown ? `Code of ${name}: ${[...accessCode].join(' ')}. Hide` : `Reveal code of ${name}`
        }
        onPress={() => setShown(!shown)}
      >
        <Line>
          <Icon name={shown ? 'eye-off-outline' : 'eye-outline'} size={18} />
          <Text size={large ? 'figure' : 'body'} weight="medium" tone={shown ? 'text' : 'muted'}>
            {shown ? groupedCode(accessCode) : '••••-••••'}
          </Text>
        </Line>
      </Touchable>
      <IconButton
        icon={justCopied ? 'checkmark' : 'copy-outline'}
        label={`${justCopied ? 'Copied' : 'Copy'} code of ${name}`}
        onPress={() => attempt(() => copyText(accessCode).then(() => setCopied(accessCode)))}
      />
    </Line>
  )
}
