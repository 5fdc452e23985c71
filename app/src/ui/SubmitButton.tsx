import { wasRefused } from '@classround/core'
import type { ReactNode } from 'react'
import { Button, type ButtonProps } from './Button'
import { Notice } from './Notice'
import type { TaskState } from './useTask'

export interface SubmitButtonProps extends Omit<ButtonProps, 'busy'> {
  write: TaskState
  busyLabel?: string
}

/** Runs a write. A failure shows above the button, which becomes Retry; the input stays. */
export function SubmitButton({
  write: { isPending, error },
  label,
  busyLabel = 'Saving…',
  ...rest
}: SubmitButtonProps): ReactNode {
  return (
    <>
      {error && <Notice kind="danger" text={error.message} />}
      <Button
        {...rest}
        label={error && !wasRefused(error) ? 'Retry' : label}
        busy={isPending && busyLabel}
      />
    </>
  )
}
