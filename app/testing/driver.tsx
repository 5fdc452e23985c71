import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native'
import App from '../App'
import { phone } from './phone'

/** The in-memory API of the running test. */
export const backend = {}

let running

beforeEach(async () => {
  running = undefined
  // The app runs on real timers against a real server, so updates arrive outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
  backend.api = await globalThis.serverSide.createMemoryApi()
  globalThis.fetch = (...request) => backend.api.fetch(...request)
})
afterEach(async () => {
  await cleanupAsync()
  await backend.api.close()
})

export const classroom = (options) =>
  globalThis.serverSide.setUpClassroom(backend.api.client, options)

export const sees = (text) => screen.findByText(text, { exact: false })

export async function tap(...names) {
  for (const name of names) {
    const buttons = await screen.findAllByRole('button', { name, disabled: false })
    await act(async () => fireEvent.press(buttons.at(-1)))
  }
}

export async function choose(...names) {
  for (const name of names) {
    const option = await screen.findByRole('radio', { name })
    await act(async () => fireEvent.press(option))
  }
}

export async function type(label, text) {
  const input = await screen.findByLabelText(label)
  await act(async () => fireEvent.changeText(input, text))
}

/** Starts the whole app, as after a cold start. */
export function launch(session) {
  running?.unmount()
  if (session) {
    phone.keychain.set('classround.1.session', JSON.stringify(session))
    AsyncStorage.setItem('classround.1.preference.installed', 'true')
  }
  running = render(<App />)
}

export const launchAsTeacher = ({ token, rubric }) =>
  launch({ role: 'teacher', token, teacherId: rubric.teacherId })

export const storedDrafts = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes('draft'))

export function launchAsStudent({ seats }, seat) {
  const { token, id, displayName } = seats[seat]
  launch({ role: 'student', token, studentId: id, name: displayName, className: '8B Science' })
}

export async function setConnected(isConnected) {
  phone.connected = isConnected
  backend.api.offline = !isConnected
  await act(async () => phone.connectionListeners.forEach((listener) => listener({ isConnected })))
}
