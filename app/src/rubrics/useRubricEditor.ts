import { hasCode, type ApiError } from '@classround/core'
import { toNestErrors } from '@hookform/resolvers'
import { useEffect, useState, type Dispatch, type SetStateAction } from 'react'
import { useForm, type FieldPath, type Resolver } from 'react-hook-form'
import { useDraft } from '../api/useDraft'
import { useRead } from '../api/useRead'
import { useWrite } from '../api/useWrite'
import type { Writer } from '../api/writer'
import { useSheet } from '../ui/Sheets'
import { useLeaveGuard } from '../ui/useLeaveGuard'
import type { Task } from '../ui/useTask'
import { rubricDraftKey, type RubricDraft } from './drafts'
import { problemsIn, toContent, type RubricValues } from './rubricForm'
import type { RubricForm } from './ScaleCard'

type SaveAs = 'update' | 'overwrite' | 'copy'

const resolver: Resolver<RubricValues> = (values, _context, options) => {
  const problems = problemsIn(values)
  if (problems.length === 0) return { values, errors: {} }
  // Reversed, so that a field with several problems shows its first. The list's own problem goes
  // under `root`, where it does not replace those of its criteria.
  const byField = problems
    .reverse()
    .map(({ field, message }) => [
      field === 'criteria' ? 'criteria.root' : field,
      { type: 'schema', message },
    ])
  return { values: {}, errors: toNestErrors(Object.fromEntries(byField), options) }
}

interface RubricEditing {
  form: RubricForm
  write: Task<SaveAs>
  save: () => void
  restored: boolean
  /** Why the rubric that is being edited can take no changes, so that these make a new one. */
  outlived?: 'deleted' | 'locked'
  openId: string | undefined
  setOpenId: Dispatch<SetStateAction<string | undefined>>
}

/** The editor's form, its draft on the device, and saving, including what can refuse a save. */
export function useRubricEditor({
  source,
  values: defaultValues,
  version,
}: RubricDraft): RubricEditing {
  const sheet = useSheet()
  const draft = useDraft<RubricDraft>(rubricDraftKey(source))
  const form = useForm<RubricValues>({ resolver, defaultValues, shouldFocusError: false })
  const { subscribe, getValues, setFocus, handleSubmit } = form
  const [first] = defaultValues.criteria
  const [openId, setOpenId] = useState(first?.title ? undefined : first?.id)

  const [changed, setChanged] = useState(!!draft.restored)
  useEffect(() => {
    const opened = JSON.stringify(getValues())
    let kept = opened
    function keep(): void {
      const values = getValues()
      const text = JSON.stringify(values)
      if (text === kept) return
      kept = text
      draft.keep({ source, values, version })
      setChanged(true)
    }
    return subscribe({
      formState: { values: true },
      // The first change is stored at once, so that leaving asks about it.
      callback: () => (kept === opened ? keep() : draft.atPause(keep)),
    })
  }, [subscribe, getValues, draft, source, version])

  // An import is checked at once, as after a refused save: its faults are marked until they are fixed.
  const imported = !!source.imported && !!draft.restored
  useEffect(() => {
    if (imported) void handleSubmit(() => {})()
  }, [imported, handleSubmit])

  const stored = useRead('getRubric', [source.rubricId ?? ''], { skip: !source.rubricId })
  const outlived = hasCode(stored.error, 'not_found')
    ? 'deleted'
    : stored.data?.locked
      ? 'locked'
      : undefined

  async function store(api: Writer, as: SaveAs): Promise<unknown> {
    const content = toContent(getValues())
    const updated = await api.settle('updateRubric')
    const created = await api.settle('createRubric')
    if (created) return api.updateRubric(created.id, content)
    if (!source.rubricId || as === 'copy') return api.createRubric(content)
    return api.updateRubric(source.rubricId, {
      ...content,
      version: as === 'update' ? (updated?.version ?? version) : undefined,
    })
  }
  const write: Task<SaveAs> = useWrite((api, as: SaveAs) =>
    store(api, as).then(finish, (error) => {
      if (hasCode(error, 'rubric_changed', 'rubric_locked', 'not_found')) offerWaysOut(error)
      throw error
    }),
  )
  const leave = useLeaveGuard({ changed, write, onDiscard: draft.discard })
  function finish(): void {
    draft.discard()
    leave()
  }

  const offerWaysOut = ({ code, message }: ApiError): void =>
    sheet.menu(
      'Your changes are not saved yet',
      [
        {
          icon: 'copy-outline',
          title: 'Save mine as a new rubric',
          onPress: () => write.start('copy'),
        },
        code === 'rubric_changed' && {
          icon: 'save-outline',
          title: 'Replace the other version with mine',
          onPress: () => write.start('overwrite'),
        },
        { icon: 'trash-outline', title: 'Discard my changes', danger: true, onPress: finish },
      ],
      message,
    )

  // The field may be in a closed section, so it is focused only after that has had time to open.
  const [wrong, setWrong] = useState<{ field: FieldPath<RubricValues> }>()
  useEffect(() => {
    const timer = wrong && setTimeout(() => setFocus(wrong.field), 50)
    return () => clearTimeout(timer)
  }, [wrong, setFocus])

  function showFirstProblem(): void {
    const [problem] = problemsIn(getValues())
    if (!problem) return
    if (problem.field === 'criteria')
      return sheet.menu('This cannot be saved yet', [], problem.message)
    const index = /^criteria\.(\d+)/.exec(problem.field)?.[1]
    if (index) setOpenId(getValues(`criteria.${Number(index)}.id`))
    setWrong({ field: problem.field as FieldPath<RubricValues> })
  }

  return {
    form,
    write,
    save: () =>
      void handleSubmit(() => write.start(outlived ? 'copy' : 'update'), showFirstProblem)(),
    restored: !!draft.restored,
    outlived,
    openId,
    setOpenId,
  }
}
