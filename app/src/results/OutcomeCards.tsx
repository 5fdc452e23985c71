import { figureOf, plural, twoPlaces, weightShares, workedTotal } from '@classround/core'
import type { ClassSummary, Outcome, RubricView } from '@classround/core'
import type { ReactNode } from 'react'
import { Card } from '../ui/Card'
import { Disclosure } from '../ui/Disclosure'
import { Figures, Meter } from '../ui/Gauges'
import { Icon, type IconName } from '../ui/Icon'
import { Message } from '../ui/Message'
import { Divider, Line, Stack } from '../ui/Stack'
import { Hint, Text } from '../ui/Text'
import {
  extremesOf,
  methodText,
  nearestLevel,
  nextLevel,
  selfRatingText,
  withheldText,
} from './wording'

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

const Highlight = ({
  icon,
  label,
  text,
}: {
  icon: IconName
  label: string
  text: string
}): ReactNode => (
  <Line gap="md" accessible>
    <Icon name={icon} size={22} />
    <Stack gap="none" grow>
      <Hint>{label}</Hint>
      <Text weight="bold">{text}</Text>
    </Stack>
  </Line>
)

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
  const extremes = extremesOf(
    rubric.criteria.map((criterion) => criterion.title),
    means,
  )
  const wayUp = (mean: number): number =>
    (mean - rubric.scaleMin) / (rubric.scaleMax - rubric.scaleMin)
  return (
    <>
      <Card hero title={title}>
        <Figures
          items={[
            { value: twoPlaces(weightedTotal), label: `Weighted total, of ${rubric.scaleMax}` },
            ...(summary ? [{ value: twoPlaces(summary.mean), label: 'Class mean' }] : []),
            { value: evaluatorCount, label: 'Ratings from classmates' },
          ]}
        />
        {allowSelf && <Hint centred>Includes a self-rating, if one was given.</Hint>}
        {extremes && (
          <>
            <Divider />
            <Highlight icon="star-outline" label="Strongest" text={extremes.strongest} />
            <Highlight
              icon="trending-up-outline"
              label="Most room to grow"
              text={extremes.weakest}
            />
          </>
        )}
      </Card>
      <Card title="By criterion">
        {rubric.criteria.map(({ id, title: criterion, levels }, index) => {
          const mean = means[index]!
          const classMean = summary?.criteria[index]?.mean
          const level = nearestLevel(rubric, levels, mean)
          const next = nextLevel(rubric, levels, mean)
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
                share={wayUp(mean)}
                mark={classMean === undefined ? undefined : wayUp(classMean)}
              />
              {!!level && <Hint>{level}</Hint>}
              {!!next && (
                <Text size="small" tone="accent">
                  {next}
                </Text>
              )}
            </Stack>
          )
        })}
        <Text size="caption" tone="muted">
          Bars run from {rubric.scaleMin} to {rubric.scaleMax}.
          {summary && ' The upright line shows the class mean.'}
        </Text>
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
