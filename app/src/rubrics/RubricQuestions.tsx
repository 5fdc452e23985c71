import type { CriterionContent, Scale } from '@classround/core'
import { memo, useCallback, useEffect, useRef, type ReactNode } from 'react'
import { View } from 'react-native'
import { Card } from '../ui/Card'
import { usePageScroll } from '../ui/pageScroll'
import { Stack } from '../ui/Stack'
import { Hint, Text } from '../ui/Text'
import { FieldError } from '../ui/TextField'
import { ScoreChoices } from './ScoreChoices'

export type Scores = Record<string, number>
export type RubricShape = Scale & { criteria: CriterionContent[]; commentPrompt?: string | null }

interface QuestionProps {
  scale: Scale
  criterion: CriterionContent
  score: number | undefined
  onScore: (criterionId: string, score: number) => void
  missing: boolean
  /** Each new value scrolls to this question. */
  scrollRequests: number
}

const Question = memo(function Question({
  scale,
  criterion,
  score,
  onScore,
  missing,
  scrollRequests,
}: QuestionProps): ReactNode {
  const { id, title, description } = criterion
  const choose = useCallback((value: number) => onScore(id, value), [onScore, id])
  const frame = useRef<View>(null)
  const page = usePageScroll()
  useEffect(() => {
    if (scrollRequests > 0) page?.bringIntoView(frame.current)
  }, [scrollRequests, page])
  return (
    <View ref={frame} collapsable={false}>
      <Card>
        <Stack gap="none">
          <Text role="heading" aria-level={2} size="title">
            {title}
          </Text>
          {!!description && <Hint>{description}</Hint>}
        </Stack>
        <FieldError message={missing ? 'Choose a score.' : undefined} />
        <ScoreChoices {...{ scale, criterion, score }} onChange={choose} />
      </Card>
    </View>
  )
})

interface RubricQuestionsProps {
  rubric: RubricShape
  scores: Scores
  onScore: (criterionId: string, score: number) => void
  /** Counts tries to submit. After one, unanswered questions are marked and the first is shown. */
  attempts?: { count: number; firstMissing?: string }
}

/** The student's form, and the teacher's preview of it. */
export function RubricQuestions({
  rubric,
  scores,
  onScore,
  attempts,
}: RubricQuestionsProps): ReactNode {
  return rubric.criteria.map((criterion) => (
    <Question
      key={criterion.id}
      scale={rubric}
      criterion={criterion}
      score={scores[criterion.id]}
      onScore={onScore}
      missing={!!attempts && scores[criterion.id] === undefined}
      scrollRequests={attempts?.firstMissing === criterion.id ? attempts.count : 0}
    />
  ))
}
