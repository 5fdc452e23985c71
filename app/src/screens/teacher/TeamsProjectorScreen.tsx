import type { Student } from '@classround/core'
import { useMemo, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useRead, WATCHED } from '../../api/useRead'
import { useKeepAwake } from '../../device/keepAwake'
import type { ScreenProps } from '../../navigation/routes'
import { BOARD_GAP, boardLayout, cardWidth, LINE_HEIGHT, linesOf } from '../../teams/boardLayout'
import { activeOf, hasTeams } from '../../teams/grouping'
import { listedTeams } from '../../teams/teamList'
import { COLUMN, GAP } from '../../theme/measures'
import { Card } from '../../ui/Card'
import { Loaded } from '../../ui/Loaded'
import { Message } from '../../ui/Message'
import { Page } from '../../ui/Page'
import { Screen } from '../../ui/Screen'
import { Line } from '../../ui/Stack'
import { Heading, Text } from '../../ui/Text'

/** The header and the page's padding. */
const ABOVE_AND_BELOW = 58 + 2 * GAP.md
const SCROLL_BAR = 16

function Board({ roster }: { roster: Student[] }): ReactNode {
  const window = useWindowDimensions()
  const { top, bottom, left, right } = useSafeAreaInsets()
  const width = Math.min(window.width - SCROLL_BAR, COLUMN.wide) - 2 * GAP.gutter - left - right
  const height = window.height - ABOVE_AND_BELOW - top - bottom
  const teams = useMemo(() => listedTeams(roster), [roster])
  const { fontSize, columns } = useMemo(
    () => boardLayout(teams, width, height),
    [teams, width, height],
  )
  const type = { fontSize, lineHeight: fontSize * LINE_HEIGHT }
  return (
    <Line wrap style={styles.board}>
      {teams.map((team, place) => (
        <Card key={place} style={[styles.card, { width: cardWidth(width, columns) }]}>
          <Heading style={type}>{team.title}</Heading>
          <Text style={type}>{linesOf(team).join('\n')}</Text>
        </Card>
      ))}
    </Line>
  )
}

/** For the whole room to see. It follows changes made on the teacher's phone. */
export function TeamsProjectorScreen({ route }: ScreenProps<'TeamsProjector'>): ReactNode {
  useKeepAwake()
  const { classId } = route.params
  const className = useRead('getClass', [classId]).data?.name
  return (
    <Screen wide title={className ? `${className} teams` : 'Teams'}>
      <Loaded query={useRead('listStudents', [classId], WATCHED)}>
        {(roster) => (
          <Page centred>
            {hasTeams(activeOf(roster)) ? (
              <Board roster={roster} />
            ) : (
              <Message
                icon="people-outline"
                title="No teams yet"
                text="They appear here as soon as you make them."
              />
            )}
          </Page>
        )}
      </Loaded>
    </Screen>
  )
}

const styles = StyleSheet.create({
  board: { alignItems: 'stretch', justifyContent: 'center', gap: BOARD_GAP },
  card: { gap: 0 },
})
