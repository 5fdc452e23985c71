import { commentText, hasCode, LIMITS, type Classmate, type MyPeriod } from '@classround/core'
import { zodResolver } from '@hookform/resolvers/zod'
import { useNavigation } from '@react-navigation/native'
import { useCallback, useEffect, useLayoutEffect, useState, type ReactNode } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { z } from 'zod'
import { useSession, useStudent } from '../api/SessionProvider'
import { useDraft } from '../api/useDraft'
import { useOnline } from '../api/useOnline'
import { useAmend } from '../api/useRead'
import { RubricQuestions, scoreText } from '../rubrics/RubricQuestions'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Notice } from '../ui/Notice'
import { Page } from '../ui/Page'
import { useSheet } from '../ui/Sheets'
import { Line } from '../ui/Stack'
import { Hint, Text } from '../ui/Text'
import { FormField } from '../ui/TextField'
import { evaluationDraftKey, type EvaluationDraft } from './drafts'

const BLANK: EvaluationDraft = { scores: {}, comment: '' }
const draftSchema = z.object({ scores: z.record(z.string(), z.number()), comment: commentText })

interface EvaluationFieldsProps {
  period: MyPeriod
  target: Classmate
  name: string
  onDone: (alreadySubmitted: boolean) => void
}

export function EvaluationFields({
  period,
  target,
  name,
  onDone,
}: EvaluationFieldsProps): ReactNode {
  const { rubric, commentsClosed } = period
  const { api } = useSession()
  const { navigate } = useNavigation()
  const sheet = useSheet()
  const amend = useAmend()
  const online = useOnline()
  const draft = useDraft<EvaluationDraft>(
    evaluationDraftKey(useStudent().studentId, period.id, target.id),
  )
  const { control, handleSubmit, setValue, getValues, subscribe, reset } = useForm<EvaluationDraft>(
    {
      resolver: commentsClosed ? undefined : zodResolver(draftSchema),
      defaultValues: draft.restored ?? BLANK,
    },
  )
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, name }) => name && draft.keep(values),
      }),
    [subscribe, draft],
  )

  const scores = useWatch({ control, name: 'scores' })
  // The next classmate reuses the form, refilled before it is drawn: far quicker than a new one.
  useLayoutEffect(() => reset(draft.restored ?? BLANK), [reset, draft])
  const onScore = useCallback(
    (id: string, score: number) => setValue('scores', { ...getValues('scores'), [id]: score }),
    [setValue, getValues],
  )
  const [attempts, setAttempts] = useState<{
    targetId: string
    count: number
    firstMissing: string
  }>()

  async function send(comment: string): Promise<void> {
    let repeated = false
    try {
      await api.submit(period.id, { targetStudentId: target.id, scores, comment })
    } catch (error) {
      if (hasCode(error, 'comments_closed')) {
        // The form says so and keeps the draft; the student confirms again without the comment.
        return amend('myPeriod', [period.id], (old) => ({ ...old, commentsClosed: true }))
      }
      if (!hasCode(error, 'already_submitted')) throw error
      repeated = true
    }
    draft.discard()
    onDone(repeated)
  }

  function confirm(values: EvaluationDraft): void {
    const comment = commentsClosed ? '' : values.comment
    sheet.confirm({
      title: `Submit for ${name}?`,
      body: (
        <>
          {rubric.criteria.map(({ id, title }) => (
            <Line key={id}>
              <Text grow>{title}</Text>
              <Text weight="bold" style={{ flexShrink: 1 }}>
                {scoreText(rubric, scores[id]!)}
              </Text>
            </Line>
          ))}
          {!!comment && <Text size="small">“{comment}”</Text>}
          <Hint>You cannot change this afterwards.</Hint>
        </>
      ),
      label: 'Yes, submit',
      cancelLabel: 'Go back',
      run: () => send(comment),
    })
  }

  function review(): void {
    const missing = rubric.criteria.find(({ id }) => scores[id] === undefined)
    if (missing)
      setAttempts({
        targetId: target.id,
        count: (attempts?.count ?? 0) + 1,
        firstMissing: missing.id,
      })
    else void handleSubmit(confirm)()
  }

  const commented = !!getValues('comment')
  const scoresOnly = (
    <Notice
      kind="warning"
      text="This period was reopened for scores only, so no comment is sent."
    />
  )
  return (
    <Page
      subject={target.id}
      footer={
        <>
          {commentsClosed && commented && scoresOnly}
          {!online && (
            <Notice
              kind="warning"
              icon="cloud-offline-outline"
              text="Offline. Your draft is kept on this device."
            />
          )}
          <Button label="Submit" disabled={!online} onPress={review} />
        </>
      }
    >
      <Notice
        icon="eye-off-outline"
        text="Ratings carry no name, but your teacher sees who took part and wording can give you away."
        action={{ label: 'More', onPress: () => navigate('Privacy') }}
      />
      <RubricQuestions
        rubric={rubric}
        scores={scores}
        onScore={onScore}
        attempts={attempts?.targetId === target.id ? attempts : undefined}
      />
      {commentsClosed && !commented ? (
        scoresOnly
      ) : (
        <Card>
          <FormField
            control={control}
            name="comment"
            label="Comment (optional)"
            limit={LIMITS.comment}
            multiline
            numberOfLines={4}
            readOnly={commentsClosed}
            hint="Your teacher reads comments first. Be specific and kind."
          />
        </Card>
      )}
    </Page>
  )
}
