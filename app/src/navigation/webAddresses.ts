import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native'
import { Platform } from 'react-native'
import type { RouteName, Routes } from './routes'
import { SCREENS, type Audience } from './screenTable'

export const SIGN_IN_SCREEN: Record<string, RouteName | undefined> = {
  teacher: 'TeacherSignIn',
  student: 'CodeEntry',
}

export const homeOf = (audience: Audience): RouteName =>
  Object.keys(SCREENS[audience])[0] as RouteName

/** Ties the stack to the browser's address, so that reload and Back work. */
export function webAddresses(audience: Audience): LinkingOptions<Routes> {
  const screens = Object.fromEntries(
    Object.entries(SCREENS[audience]).map(([name, [path]]) => [name, path]),
  )
  return {
    enabled: Platform.OS === 'web',
    prefixes: [],
    config: { screens },
    getStateFromPath(address, config) {
      const segments = address.split('/').filter(Boolean)
      const found = segments.flatMap(
        (_, index) =>
          getStateFromPath(segments.slice(0, index + 1).join('/'), config)?.routes ?? [],
      )
      const signIn =
        audience === 'visitor' && found.length === 0 && SIGN_IN_SCREEN[segments[0] ?? '']
      const home = homeOf(audience)
      const above = signIn ? [{ name: signIn }] : found.filter(({ name }) => name !== home)
      return { routes: [{ name: home }, ...above.map((route) => ({ ...route, path: undefined }))] }
    },
    // Who is being rated stays out of the address, and so out of history and proxy logs.
    getPathFromState: (state, config) =>
      getPathFromState(state, config).replace(/\?targetId=.*/, ''),
  }
}
