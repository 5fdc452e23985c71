import { useIsFocused, useNavigation } from '@react-navigation/native'
import { LinearGradient } from 'expo-linear-gradient'
import { StatusBar } from 'expo-status-bar'
import { createContext, use, useEffect, type ReactNode } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Surface, useLook } from '../theme/LookProvider'
import { COLUMN, GAP } from '../theme/measures'
import { IconButton } from './Button'
import { Icon, type IconName } from './Icon'
import { KeyboardFrame } from './keyboard'
import { Line } from './Stack'
import { Text } from './Text'
import { useHardwareBack } from './useHardwareBack'

const ColumnWidth = createContext<number>(COLUMN.narrow)

/** The centred column that a screen's header, content and footer share. */
export function useColumn(): ViewStyle {
  const { left, right } = useSafeAreaInsets()
  return {
    width: '100%',
    maxWidth: use(ColumnWidth),
    alignSelf: 'center',
    paddingLeft: GAP.gutter + left,
    paddingRight: GAP.gutter + right,
  }
}

interface HeaderProps {
  title: string
  /** Marks a root screen, which has an icon where others have a bar and a way back. */
  icon?: IconName
  actions?: ReactNode
  onBack?: () => void
}

function Header({ title, icon, actions, onBack }: HeaderProps): ReactNode {
  const navigation = useNavigation()
  const { bar } = useLook()
  const paddingTop = useSafeAreaInsets().top
  useEffect(() => navigation.setOptions({ title }), [navigation, title])
  useHardwareBack(onBack)
  return (
    <Surface value={icon ? 'ground' : 'bar'}>
      <View role="banner" style={[{ paddingTop }, !icon && !!bar && { backgroundColor: bar }]}>
        <Line gap={icon ? 'sm' : 'xs'} style={[useColumn(), styles.header]}>
          {icon ? (
            <Icon name={icon} size={24} />
          ) : (
            <View style={styles.back}>
              <IconButton icon="chevron-back" label="Back" onPress={onBack ?? navigation.goBack} />
            </View>
          )}
          <Text
            role="heading"
            size={icon ? 'heading' : 'title'}
            grow
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
          {actions}
        </Line>
      </View>
    </Surface>
  )
}

/** The ground, status bar, header and keyboard avoidance. Its child is a Page or a CardList. */
export function Screen({
  wide,
  children,
  title,
  ...header
}: Partial<HeaderProps> & { wide?: boolean; children: ReactNode }): ReactNode {
  const look = useLook()
  const darkIcons = look.bar !== null && !!header.icon
  return (
    <ColumnWidth value={wide ? COLUMN.wide : COLUMN.narrow}>
      <LinearGradient
        colors={look.ground}
        style={[styles.fill, { backgroundColor: look.ground[0] }]}
      >
        {useIsFocused() && <StatusBar style={darkIcons ? 'dark' : 'light'} />}
        <KeyboardFrame>
          {title !== undefined && <Header title={title} {...header} />}
          <View role="main" style={styles.fill}>
            {children}
          </View>
        </KeyboardFrame>
      </LinearGradient>
    </ColumnWidth>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { minHeight: 58, paddingVertical: GAP.xs },
  back: { marginLeft: -GAP.md },
})
