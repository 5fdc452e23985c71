import { starterRubric, STARTERS, type Rubric } from '@classround/core'
import { useState, type ReactNode } from 'react'
import { useSession } from '../../api/SessionProvider'
import { UNCACHED, useRead } from '../../api/useRead'
import { newId } from '../../device/newId'
import type { ScreenProps } from '../../navigation/routes'
import { rubricDraftKey, type EditorSource, type RubricDraft } from '../../rubrics/drafts'
import { LockedRubric } from '../../rubrics/LockedRubric'
import { RubricEditor } from '../../rubrics/RubricEditor'
import { blankRubric, toValues } from '../../rubrics/rubricForm'
import type { StoreArea } from '../../storage/deviceStore'
import { Unloaded } from '../../ui/Loaded'
import { Screen } from '../../ui/Screen'

/** What can be opened without the server: unsaved work, a starter or a blank rubric. */
function localStart(area: StoreArea, source: EditorSource): RubricDraft | undefined {
  const draft = area.read<RubricDraft>(rubricDraftKey(source))
  if (draft || source.rubricId) return draft
  const starter = STARTERS.find(({ key }) => key === source.starter)
  return {
    source,
    values: starter ? toValues(starterRubric(starter, newId)) : blankRubric(newId()),
  }
}

function StoredRubric({
  rubricId,
  onCopied,
}: {
  rubricId: string
  onCopied: (copy: Rubric) => void
}): ReactNode {
  const query = useRead('getRubric', [rubricId], UNCACHED)
  // The first answer decides. If the rubric is locked while it is being edited, Save says so.
  const [rubric, setRubric] = useState<Rubric>()
  if (query.data && !rubric) setRubric(query.data)
  if (!rubric) {
    return (
      <Screen title="Rubric">
        <Unloaded query={query} />
      </Screen>
    )
  }
  if (rubric.locked) return <LockedRubric rubric={rubric} onCopied={onCopied} />
  return (
    <RubricEditor
      opening={{ source: { rubricId }, values: toValues(rubric), version: rubric.version }}
    />
  )
}

export function RubricEditorScreen({
  route: { params: source = {} },
  navigation,
}: ScreenProps<'RubricEditor'>): ReactNode {
  const { area } = useSession()
  const [opening] = useState(() => localStart(area, source))
  if (opening) return <RubricEditor opening={opening} />
  return (
    <StoredRubric
      rubricId={source.rubricId!}
      onCopied={({ id }) => navigation.replace('RubricEditor', { rubricId: id })}
    />
  )
}
