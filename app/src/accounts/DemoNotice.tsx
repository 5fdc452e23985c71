import type { ReactNode } from 'react'
import { useRead } from '../api/useRead'
import { Notice } from '../ui/Notice'

export function DemoNotice(): ReactNode {
  const { data } = useRead('site', [])
  return (
    data?.demo && (
      <Notice
        kind="warning"
        icon="flask-outline"
        text="This is a demo. The people are invented, and everything is deleted when it stops."
      />
    )
  )
}
