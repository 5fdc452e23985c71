import { MIN_EVALUATORS, shownName, type StudentProgress } from '@classround/core'
import type { ReactNode } from 'react'
import { Notice } from '../ui/Notice'
import { Hint, Text } from '../ui/Text'
import { closingVerdict, isOutOfReach, isShort } from './attention'

const NAMED = 12

function Names({ label, students }: { label: string; students: StudentProgress[] }): ReactNode {
  if (students.length === 0) return null
  const names = students
    .slice(0, NAMED)
    .map((student) => `${shownName(student)} (${student.received})`)
  return (
    <Text size="small">
      <Text size="small" weight="bold">
        {label}:{' '}
      </Text>
      {names.join(', ')}
      {students.length > NAMED && ` and ${students.length - NAMED} more`}
    </Text>
  )
}

/** Who would be withheld if the period closed now. */
export function Shortfall({ students }: { students: StudentProgress[] }): ReactNode {
  const short = students.filter(isShort)
  return (
    <>
      <Notice kind={short.length ? 'warning' : 'good'} text={closingVerdict(students)} />
      <Names label="Still waiting" students={short.filter((student) => !isOutOfReach(student))} />
      <Names
        label={`Can no longer reach ${MIN_EVALUATORS}`}
        students={short.filter(isOutOfReach)}
      />
      {short.length > 0 && (
        <Hint>Results below {MIN_EVALUATORS} are withheld, from the student and from you.</Hint>
      )}
    </>
  )
}
