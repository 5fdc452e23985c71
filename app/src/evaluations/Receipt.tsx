import type { ReactNode } from 'react'
import { Notice } from '../ui/Notice'
import { OUTCOME_TEXT, type Outcome } from './wording'

export interface Sent {
  outcome: Outcome
  name: string
}

/** What became of the last form. It is part of the page, since a toast would cover the next one. */
export const Receipt = ({ sent }: { sent: Sent | undefined }): ReactNode =>
  sent && (
    <Notice
      kind={sent.outcome === 'submitted' ? 'good' : 'warning'}
      text={OUTCOME_TEXT[sent.outcome](sent.name)}
      spoken
    />
  )
