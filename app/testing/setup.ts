import AsyncStorage from '@react-native-async-storage/async-storage'
import { configure } from '@testing-library/react-native'
import { resetPhone } from './phone'

jest.mock('expo-crypto', () => ({
  getRandomValues: (array) => jest.requireActual('node:crypto').randomFillSync(array),
}))
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }))
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: async () => true,
  hideAsync: async () => {},
}))
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
)

// A phone has no Buffer. Seeing Node's, the decoder would trust Expo's UTF-8-only TextDecoder.
const nodeBuffer = globalThis.Buffer
globalThis.Buffer = undefined
jest.requireActual('@exodus/bytes/encoding-lite.js')
globalThis.Buffer = nodeBuffer

configure({ asyncUtilTimeout: 15_000 })

beforeEach(async () => {
  resetPhone()
  await AsyncStorage.clear()
})
