import { loadEncodings, spellingsOf } from '@classround/core'
import { useEffect, useEffectEvent, type ReactNode } from 'react'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Notice } from '../ui/Notice'
import { Page } from '../ui/Page'
import { Row, Rows } from '../ui/Row'
import { Hint } from '../ui/Text'
import { useTask } from '../ui/useTask'
import type { Sourcing } from './useSource'

/** For a file in an older encoding. Nothing is detected: her tap names it. */
export function SpellingPage({
  sourcing: { source, setEncoding, clear },
}: {
  sourcing: Sourcing
}): ReactNode {
  const { start, result, error } = useTask(async () => {
    await loadEncodings()
    return spellingsOf(source!.bytes)
  })
  const load = useEffectEvent(start)
  useEffect(() => load(), [])
  return (
    <Page footer={<Button kind="outline" label="None of these" onPress={clear} />}>
      <Hint>
        This file does not say how its letters are stored. If none of these is right, copy its cells
        and use Paste.
      </Hint>
      {source?.encoding && (
        <Notice kind="warning" text="Some letters could not be read that way. Try another." />
      )}
      {error && (
        <Notice
          kind="danger"
          text="The alphabets could not be loaded."
          action={{ label: 'Retry', onPress: start }}
        />
      )}
      {result?.length === 0 && (
        <Notice
          kind="danger"
          text="Some letters were lost before this file was saved. Export it again."
        />
      )}
      <Card title="Which spelling looks right?" rows>
        <Rows>
          {result?.map(({ encoding, label, samples }) => (
            <Row
              key={encoding}
              title={samples.join(', ')}
              meta={label}
              onPress={() => setEncoding(encoding)}
            />
          ))}
        </Rows>
      </Card>
    </Page>
  )
}
