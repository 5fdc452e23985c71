import { plural, studentInput } from '@classround/core'
import { zodResolver } from '@hookform/resolvers/zod'
import { useRef, useState, type ComponentProps, type ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { NewStudent, type Progress } from '../../classes/NewStudent'
import { StudentFields } from '../../classes/StudentFields'
import { newId } from '../../device/newId'
import type { ScreenProps } from '../../navigation/routes'
import { Button } from '../../ui/Button'
import { Page } from '../../ui/Page'
import { Screen } from '../../ui/Screen'
import { useLeaveGuard } from '../../ui/useLeaveGuard'

interface Entry extends Pick<ComponentProps<typeof NewStudent>, 'typed'> {
  id: string
  progress: Progress
}

/** The form empties at once, so the next name can be typed while the last one saves. */
export function AddStudentScreen({ route, navigation }: ScreenProps<'AddStudent'>): ReactNode {
  const { control, getValues, trigger, reset, setFocus, formState } = useForm({
    resolver: zodResolver(studentInput),
    defaultValues: { displayName: '', externalId: '' },
  })
  const [entries, setEntries] = useState<Entry[]>([])
  const count = (wanted: Progress): number =>
    entries.filter(({ progress }) => progress === wanted).length
  useLeaveGuard({
    changed: formState.isDirty || count('failed') > 0,
    write: { isPending: count('saving') > 0, error: null },
    wording: count('failed')
      ? { body: `${plural(count('failed'), 'student')} may not have been added.` }
      : {},
  })

  const started = useRef(false)
  function add(): void {
    const typed = studentInput.safeParse(getValues()).data
    // An empty form after a name has gone is a second tap, not a mistake.
    if (!typed) return void ((!started.current || getValues().displayName) && trigger())
    started.current = true
    reset(undefined, { keepFieldsRef: true })
    setFocus('displayName')
    setEntries((earlier) => [{ id: newId(), typed, progress: 'saving' }, ...earlier])
  }
  const note = (id: string, progress: Progress): void =>
    setEntries((all) => all.map((entry) => (entry.id === id ? { ...entry, progress } : entry)))

  return (
    <Screen
      title="Add student"
      actions={
        entries.length > 0 && <Button kind="bare" label="Done" onPress={navigation.goBack} />
      }
    >
      <Page footer={<Button label="Add to class" onPress={add} />}>
        <StudentFields control={control} onSubmit={add} />
        {entries.map(
          ({ id, typed, progress }) =>
            progress !== 'dropped' && (
              <NewStudent
                key={id}
                classId={route.params.classId}
                typed={typed}
                onProgress={(next) => note(id, next)}
              />
            ),
        )}
      </Page>
    </Screen>
  )
}
