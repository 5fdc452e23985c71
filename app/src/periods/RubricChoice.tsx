import { starterRubric, STARTERS, type Rubric } from '@classround/core'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useSession } from '../api/SessionProvider'
import { newId } from '../device/newId'
import { rubricShape } from '../rubrics/wording'
import { Card } from '../ui/Card'
import { Row } from '../ui/Row'
import { useSheet } from '../ui/Sheets'
import { FieldError } from '../ui/TextField'
import { useAttempt } from '../ui/Toasts'

interface RubricChoiceProps {
  rubrics: Rubric[]
  value: string
  onChange: (rubricId: string) => void
  error?: string
}

/** The teacher's rubrics, and the starters that they have not yet taken. */
export function RubricChoice({ rubrics, value, onChange, error }: RubricChoiceProps): ReactNode {
  const { refreshing } = useSession()
  const { navigate } = useNavigation()
  const sheet = useSheet()
  const attempt = useAttempt()
  const chosen = rubrics.find(({ id }) => id === value)
  const open = (): void =>
    sheet.menu('Choose a rubric', [
      ...rubrics.map((rubric) => ({
        icon: rubric === chosen ? ('checkmark-circle' as const) : ('list-outline' as const),
        title: rubric.name,
        meta: rubricShape(rubric),
        onPress: () => onChange(rubric.id),
      })),
      ...STARTERS.filter(({ name }) => !rubrics.some((rubric) => rubric.name === name)).map(
        (starter) => {
          const content = starterRubric(starter, newId)
          return {
            icon: 'sparkles-outline' as const,
            title: starter.name,
            meta: `Starter · ${rubricShape(content)}`,
            onPress: () =>
              attempt(async () => onChange((await refreshing.createRubric(content)).id)),
          }
        },
      ),
      { icon: 'create-outline', title: 'Build a rubric', onPress: () => navigate('RubricEditor') },
    ])
  return (
    <Card title="Rubric" rows>
      <Row
        icon="list-outline"
        title={chosen?.name ?? 'Choose a rubric'}
        meta={chosen && rubricShape(chosen)}
        onPress={open}
      />
      <FieldError message={error} />
    </Card>
  )
}
