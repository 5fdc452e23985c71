import type { ReactNode } from 'react'
import { useRead } from '../../api/useRead'
import type { ScreenProps } from '../../navigation/routes'
import { PollStatus } from '../../periods/PollStatus'
import { Register } from '../../periods/Register'
import { useMonitor } from '../../periods/useMonitor'
import { Loaded } from '../../ui/Loaded'
import { Screen } from '../../ui/Screen'

export function RegisterScreen({ route: { params } }: ScreenProps<'Register'>): ReactNode {
  const monitor = useMonitor(params.periodId)
  const students = useRead('listStudents', [params.classId])
  // A line about stale data would move the tiles, so the footer has it.
  return (
    <Screen wide title="Register">
      <Loaded query={monitor} ownStaleLine>
        {(progress) => (
          <Loaded query={students} ownStaleLine>
            {(roster) => (
              <Register
                progress={progress}
                roster={roster}
                status={<PollStatus query={monitor} />}
              />
            )}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  )
}
