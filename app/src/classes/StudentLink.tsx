import { shownName, type Student } from '@classround/core'
import type { ReactNode } from 'react'
import { copyText } from '../device/clipboard'
import { CAN_SHARE_TEXT, shareText } from '../device/shareText'
import { Button } from '../ui/Button'
import { Notice } from '../ui/Notice'
import { QrCode } from '../ui/QrCode'
import { Text } from '../ui/Text'
import { useTask } from '../ui/useTask'
import type { Joining } from './joining'

/** For a student who has no card, or is not in the room. */
export function StudentLink({
  student,
  joining,
}: {
  student: Student
  joining: Joining
}): ReactNode {
  const [name, link] = [shownName(student), joining.linkOf(student)]
  const { start, result, error } = useTask(async (how: 'copied' | 'shared') => {
    await (how === 'copied' ? copyText : shareText)(link)
    return how
  })
  if (!student.codeActive) return <Notice kind="warning" text="This code is disabled." />
  return (
    <>
      {joining.warning && <Notice kind="warning" text={joining.warning} />}
      <QrCode text={link} label={`QR code of ${name}`} size={196} />
      <Text>Whoever scans or opens it is signed in as {name}. Give it to them alone.</Text>
      {error && <Notice kind="danger" text={error.message} />}
      {result === 'copied' && <Notice spoken kind="good" text="Copied." />}
      <Button icon="copy-outline" label="Copy link" onPress={() => start('copied')} />
      {CAN_SHARE_TEXT && (
        <Button
          kind="outline"
          icon="share-outline"
          label="Share link"
          onPress={() => start('shared')}
        />
      )}
    </>
  )
}
