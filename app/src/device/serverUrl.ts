import Constants from 'expo-constants'
import { Platform } from 'react-native'
import { chooseServerUrl } from './chooseServerUrl'

export const serverUrl = chooseServerUrl({
  setting: process.env.EXPO_PUBLIC_SERVER_URL,
  development: __DEV__,
  metroHost: Constants.expoConfig?.hostUri,
  pageOrigin: Platform.OS === 'web' ? globalThis.location?.origin : undefined,
})
