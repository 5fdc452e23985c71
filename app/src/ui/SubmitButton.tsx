import { ApiError } from '@classround/core'
import type { ReactNode } from 'react'
import { Button, type ButtonProps } from './Button'
import { Notice } from './Notice'

/** False when the server understood and said no, so the same request would fail again. */
export const worthRetrying = (error: Error): boolean =>
  !(error instanceof ApiError) || error.status === 0 || error.status >= 500

interface SubmitButtonProps extends Omit<ButtonProps, 'busy'> {
  write: { isPending: boolean; error: Error | null }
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
        label={error && worthRetrying(error) ? 'Retry' : label}
        busy={isPending && busyLabel}
      />
    </>
  )
}
