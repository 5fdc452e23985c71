import { useState, type ReactNode } from 'react'
import { VERBATIM } from '../../accounts/fields'
import { openCard } from '../../accounts/openedCard'
import { findServer } from '../../api/findServer'
import { hostOf } from '../../api/server'
import { useSession } from '../../api/SessionProvider'
import { Card } from '../../ui/Card'
import { FormPage } from '../../ui/FormPage'
import { Screen } from '../../ui/Screen'
import { TextField } from '../../ui/TextField'
import { useTask } from '../../ui/useTask'

export function ServerScreen(): ReactNode {
  const { server, moveTo } = useSession()
  const [typed, setTyped] = useState(hostOf(server))
  const write = useTask(async () => {
    await moveTo(await findServer(typed))
    openCard(typed)
  })
  return (
    <Screen title="Find your school" icon={server ? undefined : 'school-outline'}>
      <FormPage write={write} label="Continue" busyLabel="Checking…" onPress={write.start}>
        <Card>
          <TextField
            label="Your school's address"
            hint="It is at the bottom of your card. You can also paste a link from your teacher."
            placeholder="peer.school.example"
            value={typed}
            onChangeText={(text) => {
              setTyped(text)
              write.reset()
            }}
            {...VERBATIM}
            inputMode="url"
            returnKeyType="go"
            onSubmitEditing={() => write.start()}
          />
        </Card>
      </FormPage>
    </Screen>
  )
}
