import { plural, shownName, type Answer } from '@classround/core'
import type { ReactNode } from 'react'
import { NoMatch } from '../ui/Message'
import { Row, Rows } from '../ui/Row'
import { SearchField } from '../ui/TextField'
import { useSearch } from '../ui/useSearch'

type Recipient = Answer<'countComments'>['recipients'][number]

interface RecipientChoiceProps {
  recipients: Recipient[]
  value: string | undefined
  onChange: (id: string | undefined) => void
}

const countsOf = ({ total, flagged, hidden }: Recipient): string =>
  [plural(total, 'comment'), flagged && `${flagged} flagged`, hidden && `${hidden} hidden`]
    .filter(Boolean)
    .join(' · ')

export function RecipientChoice({ recipients, value, onChange }: RecipientChoiceProps): ReactNode {
  const { found, field } = useSearch(recipients, shownName)
  return (
    <>
      <SearchField label="Find a name" {...field} />
      <Rows choice="Comments for">
        <Row title="Everyone" chosen={!value} onPress={() => onChange(undefined)} />
        {found.map((one) => (
          <Row
            key={one.id}
            title={shownName(one)}
            meta={countsOf(one)}
            chosen={one.id === value}
            onPress={() => onChange(one.id)}
          />
        ))}
      </Rows>
      {found.length === 0 && <NoMatch />}
    </>
  )
}
