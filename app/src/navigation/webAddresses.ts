import { JOIN_PATH } from '@classround/core'
import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native'
import { hostOf } from '../api/server'
import type { RouteName, Routes } from './routes'
import { SCREENS, type Audience } from './screenTable'

export const SIGN_IN_SCREEN: Record<string, RouteName | undefined> = {
  teacher: 'TeacherSignIn',
  student: 'CodeEntry',
}

export const homeOf = (audience: Audience): RouteName =>
  Object.keys(SCREENS[audience])[0] as RouteName

/** Ties the stack to a browser's address, and opens the server's links on a phone. */
export function webAddresses(audience: Audience, server: string): LinkingOptions<Routes> {
  const screens = Object.fromEntries(
    Object.entries(SCREENS[audience]).map(([name, [path]]) => [name, path]),
  )
  return {
    prefixes: ['https', 'classround'].map((scheme) => `${scheme}://${hostOf(server)}/`),
    // A card's link must leave the open screens alone until it has been accepted.
    filter: (url) => !url.includes(JOIN_PATH),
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
