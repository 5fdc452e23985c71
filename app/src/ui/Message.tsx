import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useInk } from '../theme/LookProvider'
import { CORNER, GAP } from '../theme/measures'
import { Button, type ButtonProps } from './Button'
import { Icon, type IconName } from './Icon'
import { Stack } from './Stack'
import { Hint, Text } from './Text'

interface MessageProps {
  icon: IconName
  title: string
  text: string
  action?: ButtonProps
  failed?: boolean
}

/** An empty or failed state: what is the matter, and the one thing to do next. */
export function Message({ icon, title, text, action, failed }: MessageProps): ReactNode {
  const ink = useInk()
  return (
    <Stack gap="md" style={styles.message}>
      <View style={[styles.circle, { backgroundColor: failed ? ink.dangerTint : ink.tint }]}>
        <Icon name={icon} size={30} tone={failed ? 'danger' : 'accent'} />
      </View>
      <Text role="heading" aria-level={2} size="title" centred>
        {title}
      </Text>
      <Hint centred style={styles.text}>
        {text}
      </Hint>
      {action && <Button {...action} />}
    </Stack>
  )
}

export const NoMatch = (): ReactNode => (
  <Message icon="search-outline" title="Nothing matches" text="Try another search or filter." />
)

const styles = StyleSheet.create({
  message: { alignItems: 'center', paddingVertical: GAP.xl, paddingHorizontal: GAP.md },
  circle: {
    width: 68,
    height: 68,
    borderRadius: CORNER.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { maxWidth: 380 },
})
