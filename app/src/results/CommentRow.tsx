import type { CommentStatus, ReviewComment } from '@classround/core'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { GAP } from '../theme/measures'
import { Choices } from '../ui/Choices'
import { Stack } from '../ui/Stack'
import { Text } from '../ui/Text'

const STATUSES = [
  { value: 'approved', label: 'Approved' },
  { value: 'hidden', label: 'Hidden' },
] as const

export function CommentRow({
  comment,
  onChange,
}: {
  comment: ReviewComment
  onChange: (comment: ReviewComment, status: CommentStatus) => void
}): ReactNode {
  const hidden = comment.status === 'hidden'
  return (
    <Stack style={styles.row}>
      <Text tone={hidden ? 'muted' : 'text'} style={hidden && styles.struck}>
        {comment.text}
      </Text>
      <Stack style={styles.choice}>
        <Choices
          label={`Comment: ${comment.text}`}
          options={STATUSES}
          value={comment.status}
          onChange={(status) => onChange(comment, status)}
        />
      </Stack>
    </Stack>
  )
}

const styles = StyleSheet.create({
  row: { paddingVertical: GAP.md },
  struck: { textDecorationLine: 'line-through' },
  choice: { maxWidth: 260 },
})
