import { readRubricCsv, type RubricContent, type RubricFile } from '@classround/core'
import type { ReactNode } from 'react'
import { useWrite } from '../../api/useWrite'
import { newId } from '../../device/newId'
import { RubricPreview } from '../../rubrics/RubricPreview'
import { rubricShape } from '../../rubrics/wording'
import { Button } from '../../ui/Button'
import { Card } from '../../ui/Card'
import { Message } from '../../ui/Message'
import { Notice } from '../../ui/Notice'
import { Page } from '../../ui/Page'
import { Screen } from '../../ui/Screen'
import { SubmitButton } from '../../ui/SubmitButton'
import { Hint, Text } from '../../ui/Text'
import { useGoBack } from '../../ui/useGoBack'
import { useFileReader } from '../../importing/useFileReader'

export function ImportRubricScreen(): ReactNode {
  const goBack = useGoBack()
  const { file, problem, busy, pick } = useFileReader<RubricFile>(({ bytes, name }) =>
    readRubricCsv(bytes, name, newId),
  )
  const write = useWrite((api, rubric: RubricContent) => api.createRubric(rubric).then(goBack))
  const valid = file?.errors.length === 0
  return (
    <Screen title="Import a rubric">
      {file ? (
        <Page
          footer={
            valid ? (
              <SubmitButton
                write={write}
                label="Add to my rubrics"
                onPress={() => write.start(file.rubric)}
              />
            ) : (
              <Button label="Choose the corrected file" busy={busy} onPress={pick} />
            )
          }
        >
          <Card title={file.name} aside={<Button kind="bare" label="Change file" onPress={pick} />}>
            <Text size="title" numberOfLines={3}>
              {file.rubric.name}
            </Text>
            <Hint>
              {rubricShape(file.rubric)}
              {valid && ` · weights ${file.rubric.criteria.map(({ weight }) => weight).join(', ')}`}
            </Hint>
          </Card>
          {file.errors.map(({ line, message }, index) => (
            <Notice key={index} kind="danger" text={`Line ${line}: ${message}`} />
          ))}
          {valid && <RubricPreview rubric={file.rubric} />}
        </Page>
      ) : (
        <Page centred>
          <Message
            icon="document-text-outline"
            title="Choose a rubric file"
            text="A CSV exported from this app, or a spreadsheet with the columns Criterion, Description, Weight and one for each point of the scale."
            action={{ label: 'Choose file', busy, onPress: pick }}
          />
          {problem && <Notice kind="danger" text={problem} />}
        </Page>
      )}
    </Screen>
  )
}
