import { teamsOf, type Report } from '@classround/core'
import { useMemo, useState, type ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { MARKS_FOLLOW } from '../results/teamWording'
import { FormPage } from '../ui/FormPage'
import { Notice } from '../ui/Notice'
import type { Wiring } from './MarkField'
import { MarkSettings } from './MarkSettings'
import { marksForm, teamField, type Field } from './marksForm'
import { TeamMarkCards } from './TeamMarkCards'
import { useMarksEditor } from './useMarksEditor'

export function MarksEditor({ report }: { report: Report }): ReactNode {
  const { typing, restored, type, write, save } = useMarksEditor(report)
  const teams = useMemo(() => teamsOf(report.rows), [report.rows])

  const [inputs] = useState(() => new Map<Field, { focus(): void } | null>())
  const wiring = useMemo((): Wiring => {
    const order: Field[] = [
      'outOf',
      'peerWeight',
      ...teams.flatMap(({ name }) => (name === null ? [] : teamField(name))),
    ]
    const focus: Wiring['focus'] = (field) => inputs.get(field)?.focus()
    return {
      typing,
      type,
      focus,
      register: (field, input) => void inputs.set(field, input),
      next(field) {
        const following = order.includes(field) && order[order.indexOf(field) + 1]
        if (following) focus(following)
        else Keyboard.dismiss()
      },
    }
  }, [teams, inputs, typing, type])

  function submit(): void {
    const [wrong] = Object.keys(marksForm(report, typing.texts()).errors) as Field[]
    if (wrong) wiring.focus(wrong)
    else save()
  }

  return (
    <FormPage label="Save marks" write={write} onPress={submit}>
      {restored && <Notice text="Marks that you had not saved are back. Save to keep them." />}
      {!report.period.revealed && <Notice text={`You can enter marks now. ${MARKS_FOLLOW}`} />}
      <MarkSettings saved={report.marks} wiring={wiring} />
      <TeamMarkCards {...{ report, teams, wiring }} />
    </FormPage>
  )
}
