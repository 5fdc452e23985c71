import type { ReactNode } from 'react'
import { Locked } from './locked'
import { Page } from './Page'
import { SubmitButton, type SubmitButtonProps } from './SubmitButton'

/** Fields above the button that saves them. They hold still while it does. */
export function FormPage({
  children,
  ...button
}: SubmitButtonProps & { children: ReactNode }): ReactNode {
  return (
    <Page footer={<SubmitButton {...button} />}>
      <Locked value={button.write.isPending}>{children}</Locked>
    </Page>
  )
}
