import { isWithheld, MIN_EVALUATORS, shownName, type Progress } from '@classround/core'
import type { ReactNode } from 'react'
import { IconButton } from '../ui/Button'
import { Card } from '../ui/Card'
import { Disclosure } from '../ui/Disclosure'
import { Pill } from '../ui/Pill'
import { Row, Rows } from '../ui/Row'
import { useSheet } from '../ui/Sheets'
import { countText, lineupOf } from './lineup'

/** Above this many, they would push those still to come off the screen. */
const MOST_UNFOLDED = 4

/** The talks that are over, with their counts. */
export function TalksGiven({
  progress,
  onPutUp,
}: {
  progress: Progress
  onPutUp: (presenterId: string) => void
}): ReactNode {
  const sheet = useSheet()
  const { over } = lineupOf(progress)
  const open = progress.period.state === 'open'
  const short = over.filter(({ received }) => isWithheld(received))
  if (over.length === 0) return null
  return (
    <Card rows>
      <Disclosure
        title={`Talks given · ${over.length}`}
        summary={
          short.length ? `${short.length} with fewer than ${MIN_EVALUATORS} ratings` : undefined
        }
        startOpen={!open || over.length <= MOST_UNFOLDED}
      >
        <Rows>
          {over.map((one) => (
            <Row
              key={one.id}
              title={shownName(one)}
              meta={countText(one)}
              status={
                short.includes(one) && <Pill kind="warning" label={`Below ${MIN_EVALUATORS}`} />
              }
              trailing={
                open &&
                one.available && (
                  <IconButton
                    icon="ellipsis-horizontal"
                    label={`Options for ${shownName(one)}`}
                    onPress={() =>
                      sheet.menu(shownName(one), [
                        {
                          title: 'Put up again',
                          meta: 'Ratings already sent are kept.',
                          icon: 'play-outline',
                          onPress: () => onPutUp(one.id),
                        },
                      ])
                    }
                  />
                )
              }
            />
          ))}
        </Rows>
      </Disclosure>
    </Card>
  )
}
