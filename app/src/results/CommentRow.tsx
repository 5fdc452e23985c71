import type { CommentStatus, ReviewComment } from '@classround/core'
import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { GAP } from '../theme/measures'
import { Choices } from '../ui/Choices'
import { Notice } from '../ui/Notice'
import { Line, Stack } from '../ui/Stack'
import { Hint, Text } from '../ui/Text'
import type { Unsaved } from './useModeration'

const STATUSES = [
  { value: 'approved', label: 'Approved' },
  { value: 'hidden', label: 'Hidden' },
] as const

interface CommentRowProps {
  comment: ReviewComment
  unsaved: Unsaved | undefined
  onChange: (id: string, status: CommentStatus) => void
}

export const CommentRow = memo(function CommentRow({
  comment,
  unsaved,
  onChange,
}: CommentRowProps): ReactNode {
  const hidden = comment.status === 'hidden'
  const saving = unsaved && !unsaved.failure
  return (
    <Stack style={styles.row}>
      <Text tone={hidden ? 'muted' : 'text'} style={hidden && styles.struck}>
        {comment.text}
      </Text>
      <Line>
        <Stack grow style={styles.choice}>
          <Choices
            label={`Comment: ${comment.text}`}
            options={STATUSES}
            value={comment.status}
            onChange={(status) => saving || onChange(comment.id, status)}
          />
        </Stack>
        {saving && <Hint>{unsaved.status === 'hidden' ? 'Hiding…' : 'Approving…'}</Hint>}
      </Line>
      {unsaved?.failure && (
        <Notice
          kind="danger"
          text={`Not ${unsaved.status}. ${unsaved.failure}`}
          action={{ label: 'Retry', onPress: () => onChange(comment.id, unsaved.status) }}
        />
      )}
    </Stack>
  )
})

const styles = StyleSheet.create({
  row: { paddingVertical: GAP.md },
  struck: { textDecorationLine: 'line-through' },
  choice: { maxWidth: 260 },
})
