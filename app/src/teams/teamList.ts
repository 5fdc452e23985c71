import { shownName, teamsOf, type Student } from '@classround/core'
import { markup, printDocument } from '../printing/html'
import { PAPER } from '../theme/looks'
import { activeOf, NO_TEAM } from './grouping'

export interface ListedTeam {
  title: string
  names: string[]
}

/** What the whole class may see: names, with no codes, IDs or disabled students. */
export const listedTeams = (roster: Student[]): ListedTeam[] =>
  teamsOf(activeOf(roster)).map(({ name, members }) => ({
    title: name ?? NO_TEAM,
    names: members.map(shownName),
  }))

// Inline blocks never split across pages, so a long list of names must be an ordinary block.
const MOST_IN_A_COLUMN = 25
const STYLE = `
  section { display: inline-block; width: 33.3%; padding-right: 5mm; vertical-align: top; font-size: 12pt }
  section.long { display: block; width: auto }
  h2 { padding-bottom: 2pt; border-bottom: 0.5pt solid ${PAPER.outline}; font-size: 13pt }
`

export const teamListSheet = (className: string, teams: ListedTeam[]): string =>
  printDocument(
    `${className} teams`,
    markup`<h1>${className} teams</h1>${teams.map(
      ({ title, names }) =>
        markup`<section class="${names.length > MOST_IN_A_COLUMN && 'long'}"><h2>${title}</h2>${names.map((name) => markup`<p>${name}</p>`)}</section>`,
    )}`,
    STYLE,
  )
