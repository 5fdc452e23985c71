import { ApiError, CODE_LENGTH, hasCode, isWellFormedCode, tidyCode } from '@classround/core'
import { useState, type ReactNode } from 'react'
import { openCard } from '../../accounts/openedCard'
import { studentSession } from '../../accounts/studentSession'
import { useSession } from '../../api/SessionProvider'
import { useOnline } from '../../api/useOnline'
import { useWrite } from '../../api/useWrite'
import { Card } from '../../ui/Card'
import { CodeCells } from '../../ui/CodeCells'
import { Notice } from '../../ui/Notice'
import { Page } from '../../ui/Page'
import { Screen } from '../../ui/Screen'
import { SubmitButton } from '../../ui/SubmitButton'
import { Hint } from '../../ui/Text'

export function CodeEntryScreen(): ReactNode {
  const { begin, expired } = useSession()
  const online = useOnline()
  const [typed, setTyped] = useState('')
  const code = tidyCode(typed)
  const write = useWrite(async (api) => {
    if (code.length < CODE_LENGTH)
      throw new ApiError('invalid', `Enter all ${CODE_LENGTH} characters.`)
    await begin(studentSession(await api.enterCode({ code })))
  })
  const type = (text: string): void => {
    if (openCard(text) || tidyCode(text).length > CODE_LENGTH) return
    setTyped(text)
    write.reset()
  }
  const misread = code !== '' && !isWellFormedCode(code.padEnd(CODE_LENGTH, '2'))
  return (
    <Screen title="Enter your code">
      <Page
        footer={
          <SubmitButton
            write={write}
            label="Continue"
            busyLabel="Checking…"
            disabled={!online}
            onPress={write.start}
          />
        }
      >
        {!online && (
          <Notice
            kind="warning"
            icon="cloud-offline-outline"
            text="Offline. Connect to the internet to sign in."
          />
        )}
        {expired?.role === 'student' && (
          <Notice text="You have been signed out. If your code no longer works, ask your teacher for a new one." />
        )}
        <Card title="Access code">
          <CodeCells
            label="Access code"
            length={CODE_LENGTH}
            code={code}
            typed={typed}
            onType={type}
            onSubmit={() => write.start()}
          />
          {misread && (
            <Notice kind="warning" text="Check the card: codes never contain I, L, O, 0 or 1." />
          )}
          <Hint>
            {hasCode(write.error, 'code_disabled')
              ? 'Ask your teacher for a new code.'
              : "It is on the card from your teacher. Capitals don't matter."}
          </Hint>
        </Card>
      </Page>
    </Screen>
  )
}
