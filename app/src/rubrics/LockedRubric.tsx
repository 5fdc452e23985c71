import { weightShares, type Rubric } from '@classround/core'
import type { ReactNode } from 'react'
import { useWrite } from '../api/useWrite'
import { Card } from '../ui/Card'
import { Notice } from '../ui/Notice'
import { Page } from '../ui/Page'
import { Row, Rows } from '../ui/Row'
import { Screen } from '../ui/Screen'
import { SubmitButton } from '../ui/SubmitButton'
import { Heading, Text } from '../ui/Text'
import { RubricPreview } from './RubricPreview'
import { rubricUses } from './wording'

export function LockedRubric({
  rubric,
  onCopied,
}: {
  rubric: Rubric
  onCopied: (copy: Rubric) => void
}): ReactNode {
  const write = useWrite((api) => api.duplicateRubric(rubric.id).then(onCopied))
  const shares = weightShares(rubric.criteria.map(({ weight }) => weight))
  const uses = rubricUses(rubric)
  return (
    <Screen title={rubric.name}>
      <Page
        footer={
          <SubmitButton
            write={write}
            label="Duplicate to edit"
            icon="copy-outline"
            busyLabel="Duplicating…"
            onPress={write.start}
          />
        }
      >
        <Notice
          icon="lock-closed-outline"
          text={`Locked, because a period has started with it.${uses && ` Used by ${uses}.`}`}
        />
        <Card title="Weights" rows>
          <Rows>
            {rubric.criteria.map(({ id, title, weight }, index) => (
              <Row
                key={id}
                title={title}
                meta={`weight ${weight}`}
                status={<Text weight="bold">{shares[index]}%</Text>}
              />
            ))}
          </Rows>
        </Card>
        <Heading>What students see</Heading>
        <RubricPreview rubric={rubric} />
      </Page>
    </Screen>
  )
}
