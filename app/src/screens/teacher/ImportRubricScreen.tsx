import { readRubricCsv } from '@classround/core'
import { useMemo, useState, type ReactNode } from 'react'
import { useDraft } from '../../api/useDraft'
import { newId } from '../../device/newId'
import { SourcePage } from '../../importing/SourcePage'
import { SpellingPage } from '../../importing/SpellingPage'
import { useSource } from '../../importing/useSource'
import type { ScreenProps } from '../../navigation/routes'
import { rubricDraftKey, type RubricDraft } from '../../rubrics/drafts'
import { ImportPreview, ImportQuestion } from '../../rubrics/ImportPreview'
import { toValues } from '../../rubrics/rubricForm'
import { Button } from '../../ui/Button'
import { Card } from '../../ui/Card'
import { Notice } from '../../ui/Notice'
import { Page } from '../../ui/Page'
import { Screen } from '../../ui/Screen'

export function ImportRubricScreen({ navigation }: ScreenProps<'ImportRubric'>): ReactNode {
  const sourcing = useSource()
  const { source } = sourcing
  const [chosen, setChosen] = useState<{ about: number; answers: Record<string, string> }>()
  const answers = chosen?.about === source?.id ? chosen?.answers : undefined
  const reading = useMemo(
    () =>
      source &&
      readRubricCsv(source.bytes, source.name, newId, { encoding: source.encoding, answers }),
    [source, answers],
  )
  const file = reading && 'rubric' in reading ? reading : undefined
  const refusal = reading && 'problem' in reading ? reading : undefined

  // A draft of its own, so that no other unsaved rubric is overwritten.
  const [target] = useState(() => ({ imported: newId() }))
  const draft = useDraft<RubricDraft>(rubricDraftKey(target))
  function openEditor(): void {
    draft.keep({ source: target, values: toValues(file!.rubric) })
    navigation.replace('RubricEditor', target)
  }

  const questions = reading?.questions ?? []
  return (
    <Screen title="Import a rubric">
      {refusal?.ask === 'encoding' ? (
        <SpellingPage sourcing={sourcing} />
      ) : source && (file || questions.length > 0) ? (
        <Page footer={<Button label="Open in the editor" disabled={!file} onPress={openEditor} />}>
          <Card
            title={source.name || 'Pasted table'}
            aside={<Button kind="bare" label="Start again" onPress={sourcing.clear} />}
          />
          {questions.map((question) => (
            <ImportQuestion
              key={question.id}
              question={question}
              onAnswer={(value) => {
                // Later answers were about what this one led to, so they are asked again.
                const earlier = questions.slice(0, questions.indexOf(question))
                const kept = Object.fromEntries(earlier.map(({ id, answer }) => [id, answer!]))
                if (value === question.answer) return
                setChosen({ about: source.id, answers: { ...kept, [question.id]: value } })
              }}
            />
          ))}
          {refusal && !refusal.ask && <Notice kind="danger" text={refusal.problem} />}
          {file && <ImportPreview file={file} />}
        </Page>
      ) : (
        <SourcePage
          sourcing={sourcing}
          title="Choose a rubric file"
          text="A CSV from Canvas, Google Classroom or this app, or your own grid with a row for each criterion and a column for each level."
          pasteLabel="A table from a document or spreadsheet"
          problem={refusal?.problem}
        />
      )}
    </Screen>
  )
}
