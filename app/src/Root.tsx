import type { ReactNode } from 'react'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import type { Session } from './api/session'
import { SessionProvider } from './api/SessionProvider'
import { AppNavigator } from './navigation/AppNavigator'
import { LookProvider } from './theme/LookProvider'
import { CrashBoundary } from './ui/CrashBoundary'

/** The whole app, once the device's storage has been read. */
export function Root({ session }: { session: Session | null }): ReactNode {
  return (
    <SafeAreaProvider>
      <LookProvider>
        <SessionProvider restored={session}>
          <CrashBoundary>
            <AppNavigator />
          </CrashBoundary>
        </SessionProvider>
      </LookProvider>
    </SafeAreaProvider>
  )
}
