import { plural, type RubricFile, type RubricQuestion } from '@classround/core'
import type { ReactNode } from 'react'
import { Card } from '../ui/Card'
import { Notice } from '../ui/Notice'
import { Row, Rows } from '../ui/Row'
import { Hint, Text } from '../ui/Text'
import { RubricPreview } from './RubricPreview'
import { rubricShape } from './wording'

const MOST_LISTED = 8

function listed(lines: string[]): string {
  const more = lines.length - MOST_LISTED
  return [...lines.slice(0, MOST_LISTED), ...(more > 0 ? [`And ${more} more.`] : [])].join('\n')
}

export function ImportQuestion({
  question: { text, options, answer },
  onAnswer,
}: {
  question: RubricQuestion
  onAnswer: (value: string) => void
}): ReactNode {
  return (
    <Card hero={!answer}>
      <Text role="heading" aria-level={2} weight="bold">
        {text}
      </Text>
      <Rows choice={text}>
        {options.map(({ value, label, sample }) => (
          <Row
            key={value}
            title={label}
            meta={sample}
            chosen={value === answer}
            onPress={() => onAnswer(value)}
          />
        ))}
      </Rows>
    </Card>
  )
}

/** What was read, what was changed to fit, and what the editor will mark. */
export function ImportPreview({
  file: { rubric, errors, notes },
}: {
  file: RubricFile
}): ReactNode {
  const faults = [...new Set(errors.map(({ line, message }) => `Line ${line}: ${message}`))]
  return (
    <>
      <Card>
        <Text size="title" numberOfLines={3}>
          {rubric.name}
        </Text>
        <Hint>
          {rubricShape(rubric)} · weights{' '}
          {rubric.criteria.map(({ weight }) => weight || '?').join(', ')}
        </Hint>
      </Card>
      {notes.length > 0 && <Notice text={listed(notes)} />}
      {faults.length > 0 ? (
        <Notice
          kind="warning"
          text={`${plural(faults.length, 'thing')} to fix in the editor:\n${listed(faults)}`}
        />
      ) : (
        <RubricPreview rubric={rubric} />
      )}
    </>
  )
}
