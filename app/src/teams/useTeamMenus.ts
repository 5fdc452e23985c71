import { plural, shownName, type Student } from '@classround/core'
import { useLayoutEffect, useMemo, useRef } from 'react'
import { useSheet } from '../ui/Sheets'
import { dissolve, move, NEW_TEAM, type Destination } from './changes'
import { namedTeams, NO_TEAM, sizeOf, type NamedTeam } from './grouping'
import type { Regroup } from './useRegrouping'

export interface TeamMenus {
  forStudent(student: Student): void
  forTeam(team: NamedTeam): void
}

/** Stable while the roster changes, so that a move redraws only the teams that it touches. */
export function useTeamMenus(
  roster: Student[],
  regroup: Regroup,
  onRename: (team: NamedTeam) => void,
): TeamMenus {
  const sheet = useSheet()
  const latest = useRef(roster)
  useLayoutEffect(() => void (latest.current = roster))
  return useMemo(
    () => ({
      forStudent(student) {
        const to = (place: Destination): { chosen: boolean; onPress: () => void } => ({
          chosen: place === student.team,
          onPress: () => regroup.apply(move(student, place)),
        })
        sheet.menu(`Move ${shownName(student)}`, [
          { icon: 'add-outline', title: 'New team', ...to(NEW_TEAM) },
          { icon: 'remove-outline', title: NO_TEAM, ...to(null) },
          ...namedTeams(latest.current).map((team) => ({
            icon: 'people-outline' as const,
            title: team.name,
            meta: plural(sizeOf(team), 'student'),
            ...to(team.name),
          })),
        ])
      },
      forTeam: (team) =>
        sheet.menu(team.name, [
          {
            icon: 'create-outline',
            title: 'Rename',
            onPress: () => onRename(team),
          },
          {
            icon: 'close-circle-outline',
            title: 'Dissolve',
            meta: 'Its students stay in the class, with no team.',
            danger: true,
            onPress: () => regroup.apply(dissolve(team.name)),
          },
        ]),
    }),
    [sheet, regroup, onRename],
  )
}
