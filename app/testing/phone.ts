/** The state behind the fakes in ./fakes, which behave as each native module's source does. */
const untouched = () => ({
  keychain: new Map(),
  files: new Map(),
  folders: new Set(['file:///cache']),
  clipboard: '',
  printed: [],
  paper: null,
  awake: false,
  region: 'GB',
  /** As in Expo Go on Android. */
  moduleCacheClosed: false,
  shared: [],
  /** What the person will do in the next system dialog. */
  pick: null,
  cancelPrint: false,
  dateDialog: null,
  /** Names of the modules that will fail. */
  broken: new Set(),
  connectionListeners: new Set(),
  connected: true,
  pingsAllowed: true,
})

export const phone = untouched()
export const resetPhone = () => Object.assign(phone, untouched())

export const codedError = (code) => Object.assign(new Error(code), { code })

export function failIfBroken(module, code) {
  if (phone.broken.has(module)) throw codedError(code)
}
