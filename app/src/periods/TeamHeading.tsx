import type { ReactNode } from 'react'
import { GAP } from '../theme/measures'
import { Notice } from '../ui/Notice'
import { Pill } from '../ui/Pill'
import { Line, Stack } from '../ui/Stack'
import { Heading } from '../ui/Text'
import type { TeamProgress } from './teamProgress'

export function TeamHeading({ team }: { team: TeamProgress }): ReactNode {
  const { name, given, assigned, complete, holdUps } = team
  return (
    <Stack gap="xs" style={{ paddingVertical: GAP.sm }}>
      <Line>
        <Heading grow>{name ?? 'No team'}</Heading>
        {complete ? (
          <Pill icon="checkmark" label="Complete" />
        ) : assigned > 0 ? (
          <Pill kind="quiet" label={`${given} of ${assigned}`} />
        ) : (
          <Pill
            kind="warning"
            icon="alert-circle-outline"
            label={name ? 'Too small' : 'No forms'}
          />
        )}
      </Line>
      {holdUps.map((text) => (
        <Notice key={text} kind="warning" icon="hourglass-outline" text={text} />
      ))}
    </Stack>
  )
}
