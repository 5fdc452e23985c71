import type { ReactNode } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ChangeServerButton } from '../../accounts/ChangeServerButton'
import { DemoNotice } from '../../accounts/DemoNotice'
import type { ScreenProps } from '../../navigation/routes'
import { FixedLook } from '../../theme/LookProvider'
import { FROSTED_TILE, LOOKS } from '../../theme/looks'
import { Button } from '../../ui/Button'
import { Page } from '../../ui/Page'
import { Screen } from '../../ui/Screen'
import { Stack } from '../../ui/Stack'
import { Text } from '../../ui/Text'

const MARK = require('../../../assets/mark.png')

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { top } = useSafeAreaInsets()
  return (
    <FixedLook look={LOOKS.emerald}>
      <Screen>
        <Page centred>
          <Stack gap="md" style={[styles.column, { paddingTop: top }]}>
            <View style={styles.tile}>
              <Image source={MARK} defaultSource={MARK} alt="" style={styles.mark} />
            </View>
            <Text role="heading" size="figure" centred>
              Classround
            </Text>
            <Text centred style={styles.pitch}>
              Rate your classmates against a rubric. Nobody is shown who gave a score.
            </Text>
            <Button
              label="I have a code"
              icon="key-outline"
              onPress={() => navigation.navigate('CodeEntry')}
            />
            <Button
              label="I'm a teacher"
              icon="school-outline"
              onPress={() => navigation.navigate('TeacherSignIn')}
            />
            <Button kind="bare" label="Privacy" onPress={() => navigation.navigate('Privacy')} />
            <ChangeServerButton />
            <DemoNotice />
          </Stack>
        </Page>
      </Screen>
    </FixedLook>
  )
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 380, alignSelf: 'center' },
  tile: { alignSelf: 'center', borderRadius: 28, backgroundColor: FROSTED_TILE },
  mark: { width: 108, height: 108 },
  pitch: { marginBottom: 24 },
})
