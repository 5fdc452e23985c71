import { useEffect, useRef, type ReactNode } from 'react'
import { Button } from './Button'
import { SubmitButton } from './SubmitButton'
import { Text } from './Text'
import { useToast } from './Toasts'
import { useTask } from './useTask'

export interface Question {
  title: string
  body: ReactNode
  label: string
  cancelLabel?: string
  danger?: boolean
  /** A failure is shown in the sheet, with Retry. */
  run: () => unknown
}

interface ConfirmationProps {
  question: Question
  onBusy: (busy: boolean) => void
  onDone: () => void
}

/** Once it runs it cannot be cancelled, and does not offer to be. */
export function Confirmation({ question, onBusy, onDone }: ConfirmationProps): ReactNode {
  const { body, label, cancelLabel = 'Cancel', danger, run } = question
  const toast = useToast()
  const showing = useRef(false)
  useEffect(() => {
    showing.current = true
    return () => void (showing.current = false)
  }, [])
  const write = useTask(async () => {
    onBusy(true)
    try {
      await run()
      onDone()
    } catch (error) {
      // The browser's Back may have taken the sheet away.
      if (!showing.current) toast((error as Error).message)
      onBusy(false)
      throw error
    }
  })
  return (
    <>
      {typeof body === 'string' ? <Text>{body}</Text> : body}
      <SubmitButton {...{ write, label, danger }} busyLabel="One moment…" onPress={write.start} />
      <Button kind="outline" label={cancelLabel} disabled={write.isPending} onPress={onDone} />
    </>
  )
}
