import { useState, type ReactNode } from 'react'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Message } from '../ui/Message'
import { Notice } from '../ui/Notice'
import { Page } from '../ui/Page'
import { TextField } from '../ui/TextField'
import type { Sourcing } from './useSource'

interface SourcePageProps {
  sourcing: Sourcing
  title: string
  text: string
  /** Such as "Names, or cells from a spreadsheet". */
  pasteLabel: string
  /** Why the last file or text could not be read. */
  problem?: string
}

/** The start of an import: choose a file, or paste. */
export function SourcePage({
  sourcing,
  title,
  text,
  pasteLabel,
  problem,
}: SourcePageProps): ReactNode {
  const { source, failure = problem, busy, pick, paste } = sourcing
  const [typed, setTyped] = useState<string>()
  const notice = failure && <Notice kind="danger" text={failure} />
  if (typed === undefined) {
    return (
      <Page centred>
        <Message
          icon="document-text-outline"
          {...{ title, text }}
          action={{ label: 'Choose file', busy, onPress: pick }}
        />
        <Button
          kind="bare"
          icon="clipboard-outline"
          label="Paste instead"
          onPress={() => setTyped('')}
        />
        {notice}
      </Page>
    )
  }
  return (
    <Page
      footer={
        <>
          {source?.name === '' && notice}
          <Button label="Read it" disabled={!typed.trim()} onPress={() => paste(typed)} />
        </>
      }
    >
      <Card>
        <TextField
          label={pasteLabel}
          value={typed}
          onChangeText={setTyped}
          multiline
          numberOfLines={10}
          autoFocus
          autoCorrect={false}
          style={{ height: 240 }}
        />
      </Card>
      <Button kind="bare" label="Choose a file instead" onPress={() => setTyped(undefined)} />
    </Page>
  )
}
