import { safeFileName, termCsv } from '@classround/core'
import { useCallback, type ReactNode } from 'react'
import { useRead, useReadNow } from '../../api/useRead'
import { shareCsv } from '../../device/output'
import type { ScreenProps } from '../../navigation/routes'
import { TermTable } from '../../term/TermTable'
import { dayStamp } from '../../time/wording'
import { Button } from '../../ui/Button'
import { Loaded } from '../../ui/Loaded'
import { Message } from '../../ui/Message'
import { Page } from '../../ui/Page'
import { Screen } from '../../ui/Screen'
import { Line, Stack } from '../../ui/Stack'
import { SubmitButton } from '../../ui/SubmitButton'
import { useTask } from '../../ui/useTask'

export function TermScreen({ route, navigation }: ScreenProps<'Term'>): ReactNode {
  const { classId } = route.params
  const readNow = useReadNow()
  const download = useTask(async (separator: ',' | ';') => {
    const fresh = await readNow('getGradebook', classId)
    await shareCsv(
      safeFileName([fresh.className, 'term', dayStamp(Date.now())], 'csv'),
      termCsv(fresh, separator),
    )
  })
  const open = useCallback(
    (studentId: string) => navigation.navigate('StudentRecord', { classId, studentId }),
    [navigation, classId],
  )
  const footer = (
    <Line style={{ alignItems: 'flex-end' }}>
      <Stack grow>
        <SubmitButton
          write={download}
          label="Download CSV"
          busyLabel="Preparing…"
          onPress={() => download.start(download.error ? download.input! : ',')}
        />
      </Stack>
      <Button
        kind="outline"
        label="Semicolons"
        spoken="Download CSV with semicolons"
        onPress={() => download.start(';')}
      />
    </Line>
  )
  return (
    <Screen wide title="Term view">
      <Loaded query={useRead('getGradebook', [classId])}>
        {(gradebook) =>
          gradebook.periods.length > 0 ? (
            <TermTable gradebook={gradebook} onOpen={open} footer={footer} />
          ) : (
            <Page centred>
              <Message
                icon="grid-outline"
                title="Nothing released yet"
                text="Each period that you release becomes a column here."
              />
            </Page>
          )
        }
      </Loaded>
    </Screen>
  )
}
