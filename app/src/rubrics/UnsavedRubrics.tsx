import { useIsFocused, useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useSession } from '../api/SessionProvider'
import { GAP } from '../theme/measures'
import { Notice } from '../ui/Notice'
import { useColumn } from '../ui/Screen'
import { Stack } from '../ui/Stack'
import { rubricDraftKey, unsavedRubrics } from './drafts'

/** Needs no server, so a draft can be continued offline. */
export function UnsavedRubrics(): ReactNode {
  const { navigate } = useNavigation()
  const column = useColumn()
  const { area } = useSession()
  const drafts = useIsFocused() ? unsavedRubrics(area) : []
  if (drafts.length === 0) return null
  return (
    <Stack style={[column, { paddingTop: GAP.md }]}>
      {drafts.map(({ source, values }) => (
        <Notice
          key={rubricDraftKey(source)}
          kind="warning"
          icon="time-outline"
          text={`${values.name || 'A rubric'} has unsaved changes.`}
          action={{ label: 'Continue', onPress: () => navigate('RubricEditor', source) }}
        />
      ))}
    </Stack>
  )
}
