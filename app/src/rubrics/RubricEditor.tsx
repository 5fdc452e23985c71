import { LIMITS } from '@classround/core'
import { useState, type ReactNode } from 'react'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Notice } from '../ui/Notice'
import { FormPage } from '../ui/FormPage'
import { Page } from '../ui/Page'
import { Screen } from '../ui/Screen'
import { FormField } from '../ui/TextField'
import { CriteriaCard } from './CriteriaCard'
import type { RubricDraft } from './drafts'
import { toContent, typedScale, type RubricValues } from './rubricForm'
import { RubricPreview } from './RubricPreview'
import { ScaleCard } from './ScaleCard'
import { useRubricEditor } from './useRubricEditor'
import { WorkedExample } from './WeightSummary'

function Preview({ values }: { values: RubricValues }): ReactNode {
  if (!typedScale(values.scaleMin, values.scaleMax)) {
    return (
      <Notice
        kind="warning"
        text="Set a scale to see the preview: a lowest and a higher highest score, from 0 to 10."
      />
    )
  }
  const rubric = toContent(values)
  const criteria = rubric.criteria.map((criterion) => ({
    ...criterion,
    title: criterion.title || 'New criterion',
  }))
  return (
    <>
      <Notice icon="eye-outline" text="This is what students see. Try it: nothing is sent." />
      <RubricPreview rubric={{ ...rubric, criteria }} />
    </>
  )
}

export function RubricEditor({ opening }: { opening: RubricDraft }): ReactNode {
  // Fixed when the editor opens, so that a refresh cannot change the version under the edits.
  const [start] = useState(opening)
  const { form, write, save, restored, outlived, openId, setOpenId } = useRubricEditor(start)
  const [previewed, setPreviewed] = useState<RubricValues>()
  const edit = (): void => setPreviewed(undefined)

  return previewed ? (
    <Screen title="Preview" onBack={edit}>
      <Page key="preview" footer={<Button label="Back to editing" onPress={edit} />}>
        <Preview values={previewed} />
      </Page>
    </Screen>
  ) : (
    <Screen
      title={start.source.rubricId ? 'Edit rubric' : 'New rubric'}
      actions={
        <Button
          kind="bare"
          icon="eye-outline"
          label="Preview"
          onPress={() => setPreviewed(form.getValues())}
        />
      }
    >
      <FormPage
        write={write}
        label={outlived ? 'Save as a new rubric' : 'Save rubric'}
        onPress={save}
      >
        {restored && (
          <Notice
            icon="time-outline"
            text={
              start.source.imported
                ? 'Imported, and not saved yet. Check it, fix anything that is marked, and save.'
                : 'Your unsaved changes are back.'
            }
          />
        )}
        {outlived && (
          <Notice
            kind="warning"
            text={`The rubric that you were editing has since been ${outlived}. Your changes can be saved as a new one.`}
          />
        )}
        <Card>
          <FormField
            control={form.control}
            name="name"
            label="Rubric name"
            placeholder="e.g. Group project teamwork"
          />
        </Card>
        <ScaleCard form={form} />
        <CriteriaCard form={form} openId={openId} setOpenId={setOpenId} />
        <Card>
          <FormField
            control={form.control}
            name="commentPrompt"
            label="Comment prompt (optional)"
            placeholder="e.g. One thing that worked, and one next step."
            hint="Students see this above the comment box."
            limit={LIMITS.commentPrompt}
            multiline
          />
        </Card>
        <WorkedExample form={form} />
      </FormPage>
    </Screen>
  )
}
