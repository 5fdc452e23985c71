import type { CommentStatus, ReviewComment } from '@classround/core'
import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { GAP } from '../theme/measures'
import { Icon } from '../ui/Icon'
import { Notice } from '../ui/Notice'
import { Line, Stack } from '../ui/Stack'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import type { Unsaved } from './useModeration'
import { FLAG_REASONS } from './wording'

const TOGGLES = {
  approved: { to: 'hidden', label: 'Hide', busy: 'Hiding…', icon: 'eye-off-outline' },
  hidden: { to: 'approved', label: 'Approve', busy: 'Approving…', icon: 'eye-outline' },
} as const

interface CommentRowProps {
  comment: ReviewComment
  recipient: string
  unsaved: Unsaved | undefined
  onChange: (id: string, status: CommentStatus) => void
}

export const CommentRow = memo(function CommentRow({
  comment: { id, text, status, flags },
  recipient,
  unsaved,
  onChange,
}: CommentRowProps): ReactNode {
  const hidden = status === 'hidden'
  const saving = !!unsaved && !unsaved.failure
  const toggle = TOGGLES[status]
  return (
    <Stack gap="none">
      <Line gap="xs">
        <Stack gap="none" grow style={styles.words}>
          <Line wrap style={styles.caption}>
            <Text size="caption" weight="medium" tone="muted" style={styles.name}>
              For {recipient}
            </Text>
            {flags.map((flag) => (
              <Line key={flag} gap="xs">
                <Icon name="flag" size={12} tone="warning" />
                <Text size="caption" weight="bold" tone="warning">
                  {FLAG_REASONS[flag]}
                </Text>
              </Line>
            ))}
            {hidden && (
              <Text size="caption" weight="bold">
                Hidden
              </Text>
            )}
          </Line>
          <Text size="small" tone={hidden ? 'muted' : 'text'} style={hidden && styles.struck}>
            {text}
          </Text>
        </Stack>
        <Touchable
          aria-label={`${toggle.label}: ${text}`}
          aria-busy={saving}
          // Not disabled while it saves, which would take the keyboard's focus away.
          onPress={() => saving || onChange(id, toggle.to)}
          style={styles.toggle}
        >
          <Icon name={toggle.icon} size={18} />
          <Text size="caption" weight="bold" tone="accent">
            {saving ? toggle.busy : toggle.label}
          </Text>
        </Touchable>
      </Line>
      {unsaved?.failure && (
        <Stack style={styles.words}>
          <Notice
            kind="danger"
            text={`Not ${unsaved.status}. ${unsaved.failure}`}
            action={{ label: 'Retry', onPress: () => onChange(id, unsaved.status) }}
          />
        </Stack>
      )}
    </Stack>
  )
})

const styles = StyleSheet.create({
  words: { paddingVertical: 6 },
  caption: { rowGap: 0 },
  name: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
  // Wide enough for every label, so that a toggle never re-wraps the comment.
  toggle: { minWidth: 72, alignItems: 'center', marginRight: -GAP.md },
})
