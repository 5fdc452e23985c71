import Constants from 'expo-constants'
import { chooseServerUrl } from './chooseServerUrl'

export const serverUrl = chooseServerUrl({
  setting: process.env.EXPO_PUBLIC_SERVER_URL,
  development: __DEV__,
  metroHost: Constants.expoConfig?.hostUri,
})
