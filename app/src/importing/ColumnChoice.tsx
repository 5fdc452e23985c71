import type { RosterColumns, RosterLayout } from '@classround/core'
import { useState, type ReactNode } from 'react'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Choices } from '../ui/Choices'
import { Notice } from '../ui/Notice'
import { Page } from '../ui/Page'
import { Pill } from '../ui/Pill'
import { Row, Rows } from '../ui/Row'
import { Hint } from '../ui/Text'

export const columnTitle = ({ fields }: RosterLayout, index: number): string =>
  fields[index]?.heading || `Column ${index + 1}`

const ROLES = [
  { value: 'name', label: 'Name' },
  { value: 'id', label: 'ID' },
  { value: 'team', label: 'Team' },
] as const
const FIRST_ROW = [
  { value: true, label: 'Headings' },
  { value: false, label: 'A student' },
]
/** A wider file is not a roster, and its other columns would only bury these. */
const MOST_COLUMNS = 100

interface ColumnChoiceProps {
  layout: RosterLayout
  /** Why the reader is asking, if it is. */
  question?: string
  onHeaded: (headed: boolean) => void
  onDone: (columns: RosterColumns) => void
}

export function ColumnChoice({ layout, question, onHeaded, onDone }: ColumnChoiceProps): ReactNode {
  const [columns, setColumns] = useState(layout.columns)
  const [role, setRole] = useState<keyof RosterColumns>('name')
  const { name } = columns
  const fields = [...layout.fields.entries()]
    .filter(([, { samples }]) => samples.length > 0)
    .slice(0, MOST_COLUMNS)
  const toggle = (index: number): void =>
    setColumns({
      ...columns,
      name: name.includes(index) ? name.filter((other) => other !== index) : [...name, index],
    })
  const example = name.map((index) => layout.fields[index]?.samples[0]).join(' ')
  return (
    <Page
      footer={
        <>
          <Hint numberOfLines={2}>
            {name.length > 0
              ? `Names will read like: ${example}`
              : 'Tick the column that has the names.'}
          </Hint>
          <Button
            label="Use these columns"
            disabled={name.length === 0}
            onPress={() => onDone(columns)}
          />
        </>
      }
    >
      {question && <Notice kind="warning" text={question} />}
      <Choices label="Choose the column for" options={ROLES} value={role} onChange={setRole} />
      <Card
        rows
        title={
          role === 'name'
            ? "Tick the name's parts, in their order"
            : `The column with the ${role === 'id' ? 'student ID' : 'team'}`
        }
      >
        <Rows
          choice={role === 'name' ? undefined : ROLES.find(({ value }) => value === role)!.label}
        >
          {role !== 'name' && (
            <Row
              title="None"
              chosen={columns[role] === null}
              onPress={() => setColumns({ ...columns, [role]: null })}
            />
          )}
          {fields.map(([index, { samples }]) => (
            <Row
              key={index}
              title={columnTitle(layout, index)}
              meta={samples.join(' · ')}
              several={role === 'name'}
              chosen={role === 'name' ? name.includes(index) : columns[role] === index}
              status={
                role === 'name' &&
                name.length > 1 &&
                name.includes(index) && <Pill label={`Part ${name.indexOf(index) + 1}`} />
              }
              onPress={() =>
                role === 'name' ? toggle(index) : setColumns({ ...columns, [role]: index })
              }
            />
          ))}
        </Rows>
      </Card>
      <Card title="The first row is">
        <Choices
          label="The first row is"
          options={FIRST_ROW}
          value={layout.headed}
          onChange={onHeaded}
        />
      </Card>
    </Page>
  )
}
