import type { ReactNode } from 'react'
import { ThemeChoice } from '../../accounts/ThemeChoice'
import { useSignOut } from '../../accounts/useSignOut'
import { useSession } from '../../api/SessionProvider'
import { useRead } from '../../api/useRead'
import { useWriteActions } from '../../api/useWrite'
import type { ScreenProps } from '../../navigation/routes'
import { Card } from '../../ui/Card'
import { Page } from '../../ui/Page'
import { Row, Rows } from '../../ui/Row'
import { Screen } from '../../ui/Screen'

export function TeacherSettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { end } = useSession()
  const { confirm } = useWriteActions()
  // Signing out must work offline, so the screen does not wait for this.
  const account = useRead('getAccount', []).data
  const askToDelete = (): void =>
    confirm({
      title: 'Delete your account and data?',
      body: 'You and your students lose access at once. Your classes, students, rubrics and results are then erased. This cannot be undone.',
      label: 'Delete everything',
      danger: true,
      run: (api) => api.deleteAccount().then(end),
    })
  return (
    <Screen title="Settings">
      <Page>
        <ThemeChoice />
        <Card title="Account" rows>
          <Rows>
            {account && (
              <Row icon="person-circle-outline" title={account.displayName} meta={account.email} />
            )}
            <Row
              icon="create-outline"
              title="Change name"
              onPress={() => navigation.navigate('ChangeName')}
            />
            <Row
              icon="key-outline"
              title="Change password"
              onPress={() => navigation.navigate('ChangePassword')}
            />
            <Row
              icon="shield-checkmark-outline"
              title="Privacy"
              onPress={() => navigation.navigate('Privacy')}
            />
            <Row icon="log-out-outline" title="Sign out" onPress={useSignOut()} />
            <Row
              icon="trash-outline"
              title="Delete my account and data"
              danger
              onPress={askToDelete}
            />
          </Rows>
        </Card>
      </Page>
    </Screen>
  )
}
