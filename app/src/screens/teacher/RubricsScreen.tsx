import { plural, type Rubric } from '@classround/core'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useRead } from '../../api/useRead'
import { UnsavedRubrics } from '../../rubrics/UnsavedRubrics'
import { useRubricActions } from '../../rubrics/useRubricActions'
import { rubricShape } from '../../rubrics/wording'
import { Button, IconButton } from '../../ui/Button'
import { CardList, idOf } from '../../ui/CardList'
import { Loaded } from '../../ui/Loaded'
import { Message, NoMatch } from '../../ui/Message'
import { Pill } from '../../ui/Pill'
import { Row } from '../../ui/Row'
import { Screen } from '../../ui/Screen'
import { SearchField } from '../../ui/TextField'
import { useSearch } from '../../ui/useSearch'

const rubricText = ({ name, criteria }: Rubric): string =>
  [name, ...criteria.map(({ title }) => title)].join(' ')

function RubricList({ rubrics }: { rubrics: Rubric[] }): ReactNode {
  const { navigate } = useNavigation()
  const { chooseStart, openMenu } = useRubricActions()
  const { found, field } = useSearch(rubrics, rubricText)
  const any = rubrics.length > 0
  const create = { label: 'New rubric', icon: 'add', onPress: chooseStart } as const
  return (
    <CardList
      items={found}
      keyOf={idOf}
      renderRow={(rubric) => (
        <Row
          title={rubric.name}
          meta={`${rubricShape(rubric)} · ${rubric.usedBy.length ? `used in ${plural(rubric.usedBy.length, 'period')}` : 'not used yet'}`}
          status={rubric.locked && <Pill kind="quiet" icon="lock-closed-outline" label="Locked" />}
          onPress={() => navigate('RubricEditor', { rubricId: rubric.id })}
          trailing={
            <IconButton
              icon="ellipsis-horizontal"
              label={`Actions for ${rubric.name}`}
              onPress={() => openMenu(rubric)}
            />
          }
        />
      )}
      above={any && <SearchField label="Find a rubric" {...field} />}
      empty={
        any ? (
          <NoMatch />
        ) : (
          <Message
            icon="list-outline"
            title="Build a rubric"
            text="Pick a starter and change what you like, or write your own criteria and scale."
            action={create}
          />
        )
      }
      footer={any && <Button {...create} />}
    />
  )
}

export function RubricsScreen(): ReactNode {
  return (
    <Screen title="Rubrics">
      <UnsavedRubrics />
      <Loaded query={useRead('listRubrics', [])}>
        {(rubrics) => <RubricList rubrics={rubrics} />}
      </Loaded>
    </Screen>
  )
}
