import { Children, Fragment, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { GAP } from '../theme/measures'
import { Icon, type IconName } from './Icon'
import { Divider, Line, Stack } from './Stack'
import { Text } from './Text'
import { Touchable } from './Touchable'

export interface RowProps {
  title: string
  meta?: string
  icon?: IconName
  /** A pill or a figure, inside the row's tap area. */
  status?: ReactNode
  /** Controls of their own, outside the row's tap area. */
  trailing?: ReactNode
  onPress?: () => void
  danger?: boolean
  /** Makes the row one option of a list, ticked when true. */
  chosen?: boolean
  /** More than one option can be ticked. */
  several?: boolean
}

const TICKS = {
  one: ['ellipse-outline', 'checkmark-circle'],
  several: ['square-outline', 'checkbox'],
} as const

export function Row({
  title,
  meta,
  icon,
  status,
  trailing,
  onPress,
  danger,
  chosen,
  several,
}: RowProps): ReactNode {
  const option = chosen !== undefined
  const content = (
    <>
      {icon && <Icon name={icon} tone={danger ? 'danger' : 'accent'} />}
      <Stack gap="none" grow>
        <Text weight="medium" tone={danger ? 'danger' : 'text'}>
          {title}
        </Text>
        {!!meta && (
          <Text size="caption" tone="muted">
            {meta}
          </Text>
        )}
      </Stack>
      {status}
      {option && <Icon name={TICKS[several ? 'several' : 'one'][chosen ? 1 : 0]} size={22} />}
      {onPress && !trailing && !option && <Icon name="chevron-forward" size={16} tone="muted" />}
    </>
  )
  const main = onPress ? (
    <Touchable
      role={option ? (several ? 'checkbox' : 'radio') : 'button'}
      aria-checked={chosen}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  )
  return trailing ? (
    <Line gap="none">
      <Stack grow>{main}</Stack>
      {trailing}
    </Line>
  ) : (
    main
  )
}

/** A short list, with hairlines between its rows. */
export const Rows = ({ children, choice }: { children: ReactNode; choice?: string }): ReactNode => (
  <View role={choice ? 'radiogroup' : undefined} aria-label={choice}>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={index}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ))}
  </View>
)

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    minHeight: 56,
    paddingVertical: GAP.sm,
  },
})
