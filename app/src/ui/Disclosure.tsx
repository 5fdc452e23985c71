import { useState, type ReactNode } from 'react'
import { Icon } from './Icon'
import { Line, Stack } from './Stack'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface DisclosureProps {
  title: string
  summary?: string
  startOpen?: boolean
  /** Opens it, for instance because something inside is wrong. It then stays open. */
  insist?: boolean
  children: ReactNode
}

export function Disclosure({
  title,
  summary,
  startOpen = false,
  insist,
  children,
}: DisclosureProps): ReactNode {
  const [open, setOpen] = useState(startOpen)
  if (insist && !open) setOpen(true)
  return (
    <Stack>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)}>
        <Line>
          <Stack gap="none" grow>
            <Text size="small" weight="medium">
              {title}
            </Text>
            {!!summary && (
              <Text size="caption" tone="muted" numberOfLines={2}>
                {summary}
              </Text>
            )}
          </Stack>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
        </Line>
      </Touchable>
      {open && children}
    </Stack>
  )
}
