import { plural, type Period, type SchoolClass } from '@classround/core'
import { useState, type ReactNode } from 'react'
import { useWrite } from '../api/useWrite'
import { Locked } from '../ui/locked'
import { Row, Rows } from '../ui/Row'
import { useSheet } from '../ui/Sheets'
import { SubmitButton } from '../ui/SubmitButton'
import { Hint } from '../ui/Text'
import { useToast } from '../ui/Toasts'

export function CopyPeriodSheet({
  period,
  classes,
}: {
  period: Period
  classes: SchoolClass[]
}): ReactNode {
  const { close } = useSheet()
  const toast = useToast()
  const offered = [
    ...classes.filter(({ id }) => id === period.classId),
    ...classes.filter(({ id, archived }) => id !== period.classId && !archived),
  ]
  const [chosen, setChosen] = useState(offered.length === 1 ? [period.classId] : [])
  const [made] = useState(() => new Set<string>())
  const write = useWrite(async (api) => {
    // After a lost answer the ticks may have changed, and no class should get two drafts.
    for (const { classId } of (await api.settle('copyPeriod')) ?? []) made.add(classId)
    const classIds = chosen.filter((id) => !made.has(id))
    if (classIds.length > 0) await api.copyPeriod(period.id, { classIds })
    close()
    toast(`Made ${plural(made.size + classIds.length, 'draft')} of ${period.title}.`)
  })
  const toggle = (id: string): void =>
    setChosen((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]))
  return (
    <>
      <Hint>
        Each class that you tick gets a draft with the same rubric and settings, and no close time.
        {period.mode === 'presentations' && ' In another class, you then choose the presenters.'}
      </Hint>
      <Locked value={write.isPending}>
        <Rows>
          {offered.map(({ id, name, termLabel }) => (
            <Row
              key={id}
              title={name}
              meta={id === period.classId ? 'This class' : (termLabel ?? undefined)}
              several
              chosen={chosen.includes(id)}
              onPress={() => toggle(id)}
            />
          ))}
        </Rows>
      </Locked>
      <SubmitButton
        write={write}
        label={chosen.length > 1 ? `Make ${chosen.length} drafts` : 'Make a draft'}
        busyLabel="Copying…"
        disabled={chosen.length === 0}
        onPress={write.start}
      />
    </>
  )
}
