import { twoPlaces, weightedTotal } from '@classround/core'
import { useCallback, useState, type ReactNode } from 'react'
import { Notice } from '../ui/Notice'
import { TextField } from '../ui/TextField'
import { CommentCard } from './CommentCard'
import { RubricQuestions, type RubricShape, type Scores } from './RubricQuestions'

/** The student's form, to try. Nothing is sent. */
export function RubricPreview({ rubric }: { rubric: RubricShape }): ReactNode {
  const [scores, setScores] = useState<Scores>({})
  const [comment, setComment] = useState('')
  const onScore = useCallback(
    (id: string, score: number) => setScores((old) => ({ ...old, [id]: score })),
    [],
  )
  const given = rubric.criteria.map(({ id }) => scores[id] ?? NaN)
  const total = weightedTotal(
    given,
    rubric.criteria.map(({ weight }) => weight),
  )
  return (
    <>
      <RubricQuestions rubric={rubric} scores={scores} onScore={onScore} />
      <CommentCard prompt={rubric.commentPrompt}>
        <TextField label="Comment" multiline value={comment} onChangeText={setComment} />
      </CommentCard>
      {Number.isFinite(total) && (
        <Notice
          kind="good"
          icon="calculator-outline"
          text={`These scores give a weighted total of ${twoPlaces(total)}.`}
        />
      )}
    </>
  )
}
