import { starterRubric, STARTERS, type Rubric } from '@classround/core'
import { useNavigation } from '@react-navigation/native'
import { useEffect, useRef, type ReactNode } from 'react'
import { useWriteActions } from '../api/useWrite'
import { newId } from '../device/newId'
import { rubricShape } from '../rubrics/wording'
import { Card } from '../ui/Card'
import { Row } from '../ui/Row'
import { useSheet } from '../ui/Sheets'
import { FieldError } from '../ui/TextField'

interface RubricChoiceProps {
  rubrics: Rubric[]
  value: string
  onChange: (rubricId: string) => void
  error?: string
}

/** The teacher's rubrics, and the starters that they have not yet taken. */
export function RubricChoice({ rubrics, value, onChange, error }: RubricChoiceProps): ReactNode {
  const { navigate } = useNavigation()
  const sheet = useSheet()
  const { attempt } = useWriteActions()

  // A rubric that is new on coming back from the editor is the one that was built for this period.
  const beforeBuilding = useRef<Rubric[]>(undefined)
  function build(): void {
    beforeBuilding.current = rubrics
    navigate('RubricEditor')
  }
  useEffect(() => {
    const known = beforeBuilding.current
    const built = known && rubrics.find(({ id }) => !known.some((old) => old.id === id))
    if (!built) return
    beforeBuilding.current = undefined
    onChange(built.id)
  }, [rubrics, onChange])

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
            onPress: () => attempt(async (api) => onChange((await api.createRubric(content)).id)),
          }
        },
      ),
      { icon: 'create-outline', title: 'Build a rubric', onPress: build },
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
