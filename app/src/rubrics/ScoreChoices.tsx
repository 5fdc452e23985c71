import { charCount, scalePoints, textAt, type CriterionContent, type Scale } from '@classround/core'
import type { ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { COLUMN, GAP, TAP_SIZE } from '../theme/measures'
import { CHOICE_GAP, Choices } from '../ui/Choices'
import { Stack } from '../ui/Stack'
import { Text } from '../ui/Text'
import { scoreText } from './wording'

/** A longer scale has numbers on its buttons, and its wording under them. */
const MOST_WORDED_POINTS = 5
/** A generous width for one letter of a button's words. */
const LETTER_WIDTH = 8.5

/** How many thumb-sized choices with this many letters fit across a card, at this text size. */
function useChoicesPerRow(letters: number): number {
  const { width, fontScale } = useWindowDimensions()
  const room = Math.min(width, COLUMN.narrow) - 4 * GAP.gutter - 2
  const needed = Math.max(30, letters * LETTER_WIDTH + 2 * GAP.xs) * fontScale
  return Math.floor((room + CHOICE_GAP) / (Math.max(TAP_SIZE, needed) + CHOICE_GAP))
}

interface ScoreChoicesProps {
  scale: Scale
  criterion: CriterionContent
  score: number | undefined
  onChange: (score: number) => void
}

/** One criterion's scores, each with its meaning in view. */
export function ScoreChoices({ scale, criterion, score, onChange }: ScoreChoicesProps): ReactNode {
  const points = scalePoints(scale).map((value) => ({
    value,
    words: textAt(scale, scale.scaleLabels, value),
    detail: textAt(scale, criterion.levels, value),
  }))
  const worded = points.filter(({ words, detail }) => words || detail)
  const onButtons = worded.length > 0 && points.length <= MOST_WORDED_POINTS
  const longestWord = Math.max(...points.flatMap(({ words }) => words.split(' ').map(charCount)))
  const perRow = useChoicesPerRow(onButtons ? longestWord : 0)
  return (
    <>
      <Choices
        label={criterion.title}
        size="body"
        options={points.map(({ value, ...wording }) => ({
          value,
          label: String(value),
          spoken: `${criterion.title}: ${scoreText(scale, value)}`,
          ...(onButtons && wording),
        }))}
        value={score}
        onChange={onChange}
        maxPerRow={perRow}
        listed={onButtons && (perRow < points.length || points.some(({ detail }) => detail))}
      />
      {!onButtons && worded.length > 0 && (
        <Stack gap="xs">
          {worded.map(({ value, detail }) => (
            <Text key={value} size="small" tone={value === score ? 'accent' : 'muted'}>
              <Text size="small" weight="bold" tone={value === score ? 'accent' : 'text'}>
                {scoreText(scale, value)}
              </Text>
              {detail && `: ${detail}`}
            </Text>
          ))}
        </Stack>
      )}
    </>
  )
}
