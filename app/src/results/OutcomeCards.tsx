import { figureOf, plural, twoPlaces, weightShares, workedTotal } from '@classround/core'
import type { ClassSummary, Outcome, RubricView } from '@classround/core'
import type { ReactNode } from 'react'
import { Card } from '../ui/Card'
import { Disclosure } from '../ui/Disclosure'
import { Figures, Meter } from '../ui/Gauges'
import { Message } from '../ui/Message'
import { Divider, Line, Stack } from '../ui/Stack'
import { Hint, Text } from '../ui/Text'
import { methodText, nearestLevel, selfRatingText, withheldText } from './wording'

interface OutcomeCardsProps {
  title: string
  rubric: RubricView
  allowSelf: boolean
  outcome: Outcome
  comments: string[]
  /** For the teacher only: the class's figures, shown beside the student's. */
  summary?: ClassSummary | null
  noComments?: string
  children?: ReactNode
}

/** One student's results, the same for that student and for their teacher. */
export function OutcomeCards({
  title,
  rubric,
  allowSelf,
  outcome,
  comments,
  summary,
  noComments = 'No comments.',
  children,
}: OutcomeCardsProps): ReactNode {
  const { weightedTotal, evaluatorCount } = outcome
  if (weightedTotal === null) {
    return (
      <>
        <Message
          icon="eye-off-outline"
          title="Not enough evaluations yet"
          text={withheldText(evaluatorCount)}
        />
        {children}
      </>
    )
  }
  const means = rubric.criteria.map(({ id }) => figureOf(outcome, id) ?? 0)
  const weights = rubric.criteria.map(({ weight }) => weight)
  const shares = weightShares(weights)
  return (
    <>
      <Card hero title={title}>
        <Figures
          items={[
            { value: twoPlaces(weightedTotal), label: `Weighted total, of ${rubric.scaleMax}` },
            ...(summary ? [{ value: twoPlaces(summary.mean), label: 'Class mean' }] : []),
            { value: evaluatorCount, label: 'Classmates rated' },
          ]}
        />
        {allowSelf && <Hint centred>Includes a self-rating, if one was given.</Hint>}
      </Card>
      <Card title="By criterion" aside={summary && <Hint>The mark is the class mean</Hint>}>
        {rubric.criteria.map(({ id, title: criterion, levels }, index) => {
          const mean = means[index]!
          const classMean = summary?.criteria[index]?.mean
          const level = nearestLevel(rubric, levels, mean)
          return (
            <Stack key={id} gap="xs" accessible>
              <Line>
                <Text weight="medium" grow>
                  {criterion}
                </Text>
                {classMean !== undefined && <Hint>class {twoPlaces(classMean)}</Hint>}
                <Text size="title">{twoPlaces(mean)}</Text>
              </Line>
              <Meter
                share={mean / rubric.scaleMax}
                mark={classMean === undefined ? undefined : classMean / rubric.scaleMax}
              />
              {!!level && <Hint>{level}</Hint>}
            </Stack>
          )
        })}
      </Card>
      {children}
      <Card title={comments.length ? plural(comments.length, 'comment') : 'Comments'}>
        {comments.length === 0 && <Hint>{noComments}</Hint>}
        {comments.map((comment, index) => (
          <Stack key={index} gap="md">
            {index > 0 && <Divider />}
            <Text>{comment}</Text>
          </Stack>
        ))}
      </Card>
      <Card>
        <Disclosure title="How this is calculated">
          <Hint>{methodText(rubric)}</Hint>
          <Hint>
            Weights:{' '}
            {rubric.criteria
              .map((c, index) => `${c.title} ${c.weight} (${shares[index]}%)`)
              .join(', ')}
            .
          </Hint>
          <Text size="small" weight="medium">
            {workedTotal(means, weights)}
          </Text>
          <Hint>{selfRatingText(allowSelf)}</Hint>
        </Disclosure>
      </Card>
    </>
  )
}
