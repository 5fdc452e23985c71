import { MIN_EVALUATORS, plural, type Progress } from '@classround/core'
import type { ReactNode } from 'react'
import { Notice } from '../ui/Notice'
import { Hint, Text } from '../ui/Text'
import { closingOf, type Subject } from './closing'
import { progressByTeam } from './teamProgress'

const NAMED = 12

function Names({ label, subjects }: { label: string; subjects: Subject[] }): ReactNode {
  if (subjects.length === 0) return null
  const names = subjects
    .slice(0, NAMED)
    .map(({ name, received, excuse }) => `${name} (${received}${excuse ? `, ${excuse}` : ''})`)
  return (
    <Text size="small">
      <Text size="small" weight="bold">
        {label}:{' '}
      </Text>
      {names.join(', ')}
      {subjects.length > NAMED && ` and ${subjects.length - NAMED} more`}
    </Text>
  )
}

/** Who would be withheld if the period closed now, and why. */
export function Shortfall({ progress }: { progress: Progress }): ReactNode {
  const { verdict, waiting, outOfReach, leftOut, toCome, safe } = closingOf(progress)
  const short = [...waiting, ...outOfReach, ...leftOut]
  const holdUps = progressByTeam(progress.students).flatMap((team) => team.holdUps)
  const note = (
    <Hint>Results below {MIN_EVALUATORS} are withheld, from the student and from you.</Hint>
  )
  if (progress.period.state !== 'open') {
    return (
      <>
        <Names label={`Below ${MIN_EVALUATORS}`} subjects={short} />
        {note}
      </>
    )
  }
  return (
    <>
      {toCome > 0 && (
        <Notice
          kind="warning"
          text={`${plural(toCome, 'presenter is', 'presenters are')} still to come, and would have no result.`}
        />
      )}
      <Notice kind={safe ? 'good' : short.length > 0 ? 'warning' : 'info'} text={verdict} />
      <Names label="Still waiting" subjects={waiting} />
      <Names label={`Can no longer reach ${MIN_EVALUATORS}`} subjects={outOfReach} />
      <Names label="Left out" subjects={leftOut} />
      {holdUps.map(({ summary, results }, index) => (
        <Text key={index} size="small">{`${summary}: ${results.join(', ')}`}</Text>
      ))}
      {short.length > 0 && note}
    </>
  )
}
