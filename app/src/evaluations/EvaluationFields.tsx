import {
  commentChecker,
  commentText,
  hasCode,
  LIMITS,
  type Classmate,
  type MyPeriod,
} from '@classround/core'
import { zodResolver } from '@hookform/resolvers/zod'
import { useCallback, useEffect, useLayoutEffect, useState, type ReactNode } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import * as z from 'zod'
import { useDraft } from '../api/useDraft'
import { useOnline } from '../api/useOnline'
import { useWriteActions } from '../api/useWrite'
import type { Writer } from '../api/writer'
import { CommentCard } from '../rubrics/CommentCard'
import { RubricQuestions } from '../rubrics/RubricQuestions'
import { scoreText } from '../rubrics/wording'
import { Button } from '../ui/Button'
import { Notice } from '../ui/Notice'
import { Page } from '../ui/Page'
import { Line } from '../ui/Stack'
import { Hint, Text } from '../ui/Text'
import { FormField } from '../ui/TextField'
import { Deadline } from './Deadline'
import { useEvaluationDrafts, type EvaluationDraft } from './drafts'
import { FormOpening } from './FormOpening'
import { Receipt, type Sent } from './Receipt'
import { FLAG_WARNINGS, type Outcome } from './wording'

const BLANK: EvaluationDraft = { scores: {}, comment: '' }
const COMMENT_RULES = {
  optional: commentText,
  required: commentText.min(1, 'Write a comment. Your teacher asks for one on each form.'),
  // It is not sent, so nothing in it is wrong.
  off: z.string(),
}

interface EvaluationFieldsProps {
  period: MyPeriod
  target: Classmate
  name: string
  /** The form before this one. */
  sent: Sent | undefined
  /** Above Submit, where it is seen however far the form has been scrolled. */
  news?: ReactNode
  wayOut?: ReactNode
  onSending: () => void
  onDone: (outcome: Outcome) => void
}

export function EvaluationFields({
  period,
  target,
  name,
  sent,
  news,
  wayOut,
  onSending,
  onDone,
}: EvaluationFieldsProps): ReactNode {
  const { rubric, commentsClosed, closesAt, me } = period
  const rule = commentsClosed ? 'off' : period.comments
  const { confirm: ask } = useWriteActions()
  const online = useOnline()
  const draft = useDraft<EvaluationDraft>(useEvaluationDrafts().keyOf(period.id, target.id))
  const { control, handleSubmit, setValue, getValues, subscribe, reset } = useForm<EvaluationDraft>(
    {
      resolver: zodResolver(
        z.object({ scores: z.record(z.string(), z.number()), comment: COMMENT_RULES[rule] }),
      ),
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

  async function send(api: Writer, comment: string, isRetry: boolean): Promise<void> {
    onSending()
    let outcome: Outcome = 'submitted'
    try {
      await api.submit(period.id, { targetStudentId: target.id, scores, comment })
    } catch (error) {
      // The form says so and keeps the draft; the student confirms again without the comment.
      if (hasCode(error, 'comments_closed')) return
      if (hasCode(error, 'not_assigned')) outcome = 'not_assigned'
      else if (!hasCode(error, 'already_submitted')) throw error
      // On a retry it was this very form that got there.
      else if (!isRetry) outcome = 'already_submitted'
    }
    if (outcome !== 'not_assigned') draft.discard()
    onDone(outcome)
  }

  function confirm(values: EvaluationDraft): void {
    const comment = rule === 'off' ? '' : values.comment
    const flags = commentChecker([me.displayName])([target.displayName])(comment)
    let tries = 0
    ask({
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
          {flags.map((flag) => (
            <Notice key={flag} kind="warning" text={FLAG_WARNINGS[flag]} spoken />
          ))}
          <Hint>You cannot change this afterwards.</Hint>
        </>
      ),
      label: 'Yes, submit',
      cancelLabel: 'Go back',
      run: (api) => send(api, comment, tries++ > 0),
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
          {news}
          {closesAt && <Deadline closesAt={closesAt} onlyNear />}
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
      <Receipt sent={sent} />
      <FormOpening {...{ period, target, name }} />
      {wayOut}
      <RubricQuestions
        rubric={rubric}
        scores={scores}
        onScore={onScore}
        attempts={attempts?.targetId === target.id ? attempts : undefined}
      />
      {period.comments === 'off' ? null : commentsClosed && !commented ? (
        scoresOnly
      ) : (
        <CommentCard prompt={rubric.commentPrompt}>
          <FormField
            control={control}
            name="comment"
            label={rule === 'required' ? 'Comment (required)' : 'Comment (optional)'}
            limit={LIMITS.comment}
            multiline
            numberOfLines={4}
            readOnly={commentsClosed}
            hint="Your teacher reads comments first. Be specific and kind."
          />
        </CommentCard>
      )}
    </Page>
  )
}
