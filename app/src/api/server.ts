import { serverUrl } from '../device/serverUrl'
import { preferences } from '../storage/deviceStore'

/** A phone app that was built without an address serves any school. */
export const CAN_CHOOSE_SERVER = !serverUrl

/** Empty until one has been chosen. */
export const currentServer = (): string => serverUrl ?? preferences.read<string>('server') ?? ''

/** If it cannot be stored, the choice still lasts until the app closes. */
export const rememberServer = (server: string): Promise<void> =>
  preferences.write('server', server).catch(() => {})

export const hostOf = (url: string): string => url.split('/')[2] ?? ''
