import { useNavigation } from '@react-navigation/native'

/** For after a wait. If this screen has gone meanwhile, going back would take another away. */
export function useGoBack(): () => void {
  const navigation = useNavigation()
  return () => {
    if (navigation.isFocused()) navigation.goBack()
  }
}
