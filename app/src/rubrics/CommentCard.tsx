import type { ReactNode } from 'react'
import { Card } from '../ui/Card'
import { Text } from '../ui/Text'

/** The comment box under the rubric's prompt, on the student's form and in its preview. */
export function CommentCard({
  prompt,
  children,
}: {
  prompt?: string | null
  children: ReactNode
}): ReactNode {
  return (
    <Card>
      {!!prompt && (
        <Text role="heading" aria-level={2} size="title">
          {prompt}
        </Text>
      )}
      {children}
    </Card>
  )
}
