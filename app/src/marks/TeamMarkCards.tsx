import type { Report, ReportRow, Team } from '@classround/core'
import { useEffect, useState, type ReactNode } from 'react'
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native'
import { usePageScroll } from '../ui/pageScroll'
import type { Wiring } from './MarkField'
import { MEMBER_HEIGHT } from './MemberMark'
import { TeamMarkCard } from './TeamMarkCard'

/** Estimates, until a card has been drawn. */
const SETTINGS_HEIGHT = 180
const HEAD_HEIGHT = 112
/** The page is followed in steps of this. The header and footer leave a margin of the window spare. */
const STRIDE = 60

interface TeamMarkCardsProps {
  report: Report
  teams: Team<ReportRow>[]
  wiring: Wiring
}

/** Every team has its field, for Enter to reach. Only those near the screen have their members. */
export function TeamMarkCards({ teams, ...shared }: TeamMarkCardsProps): ReactNode {
  const page = usePageScroll()
  const { height } = useWindowDimensions()
  const [offset, setOffset] = useState(0)
  useEffect(
    () => page?.subscribe(() => setOffset(Math.round(page.offset() / STRIDE) * STRIDE)),
    [page],
  )
  const [heights] = useState(() => new Map<string | null, number>())

  const cards = []
  let top = SETTINGS_HEIGHT
  for (const team of teams) {
    const bottom =
      top + HEAD_HEIGHT + (heights.get(team.name) ?? team.members.length * MEMBER_HEIGHT)
    const near = bottom > offset - 2 * STRIDE && top < offset + height
    cards.push(
      <TeamMarkCard key={team.name ?? ''} {...shared} {...{ team, heights }} near={near} />,
    )
    top = bottom
  }
  return <View style={styles.teams}>{cards}</View>
}

const styles = StyleSheet.create({
  // As flex items, a browser would lay out every team again at each keystroke.
  teams: { display: (Platform.OS === 'web' ? 'block' : 'flex') as 'flex' },
})
