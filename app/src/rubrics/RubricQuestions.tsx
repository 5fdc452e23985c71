import { scalePoints, textAt, type CriterionContent, type Scale } from '@classround/core'
import { memo, useCallback, useEffect, useRef, type ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { COLUMN, GAP, TAP_SIZE } from '../theme/measures'
import { Card } from '../ui/Card'
import { CHOICE_GAP, Choices } from '../ui/Choices'
import { Disclosure } from '../ui/Disclosure'
import { usePageScroll } from '../ui/pageScroll'
import { Line, Stack } from '../ui/Stack'
import { Hint, Text } from '../ui/Text'
import { FieldError } from '../ui/TextField'

export type Scores = Record<string, number>
export type RubricShape = Scale & { criteria: CriterionContent[] }

/** "4 Often", or just "4". */
export const scoreText = (scale: Scale, score: number): string =>
  `${score} ${textAt(scale, scale.scaleLabels, score)}`.trim()

/** How many thumb-sized choices fit across a card at this width and text size. */
function useChoicesPerRow(): number {
  const { width, fontScale } = useWindowDimensions()
  const room = Math.min(width, COLUMN.narrow) - 4 * GAP.gutter - 2
  return Math.floor((room + CHOICE_GAP) / (Math.max(TAP_SIZE, 30 * fontScale) + CHOICE_GAP))
}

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
  const { id, title, description, levels } = criterion
  const points = scalePoints(scale)
  const choose = useCallback((value: number) => onScore(id, value), [onScore, id])
  const frame = useRef<View>(null)
  const page = usePageScroll()
  useEffect(() => {
    if (scrollRequests > 0) page?.bringIntoView(frame.current)
  }, [scrollRequests, page])
  const label = (point: number | undefined): string =>
    point === undefined ? '' : textAt(scale, scale.scaleLabels, point)
  const level = score !== undefined && textAt(scale, levels, score)
  const labelled = !!scale.scaleLabels?.length
  return (
    <View ref={frame} collapsable={false}>
      <Card>
        <Stack gap="none">
          <Text role="heading" aria-level={2} size="title">
            {title}
          </Text>
          {!!description && <Hint>{description}</Hint>}
        </Stack>
        <Choices
          label={title}
          size="body"
          options={points.map((value) => ({
            value,
            label: String(value),
            spoken: `${title}: ${scoreText(scale, value)}`,
          }))}
          value={score}
          onChange={choose}
          maxPerRow={useChoicesPerRow()}
        />
        {labelled && (
          <Line aria-hidden>
            <Text size="caption" tone="muted" grow>
              {label(scale.scaleMin)}
            </Text>
            <Text size="caption" weight="bold" tone="accent" centred grow>
              {label(score)}
            </Text>
            <Text size="caption" tone="muted" grow style={{ textAlign: 'right' }}>
              {label(scale.scaleMax)}
            </Text>
          </Line>
        )}
        <FieldError message={missing ? 'Choose a score.' : undefined} />
        {(labelled || !!levels?.length) && (
          <Disclosure title="What each score means" summary={level || undefined}>
            {points.map((point) => (
              <Text key={point} size="small">
                <Text size="small" weight="bold">
                  {scoreText(scale, point)}
                </Text>
                {textAt(scale, levels, point) && `: ${textAt(scale, levels, point)}`}
              </Text>
            ))}
          </Disclosure>
        )}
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
