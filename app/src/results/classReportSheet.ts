import {
  distribution,
  figureOf,
  figuresOf,
  scaleRange,
  shownName,
  summariseClass,
  TOTAL,
  twoPlaces,
  WITHHELD_MARK,
} from '@classround/core'
import type { ClassSummary, Report, ReportRow } from '@classround/core'
import { cellText, FACTOR, figureColumns, GIVEN, MARK } from './tableModel'
import { summariseTeams, type TeamSummary } from './teamModel'
import { FACTOR_RULE, MARK_RULE, NO_TEAM, UNUSUAL } from './teamWording'
import { figureText, methodText, participationText, selfRatingText } from './wording'
import { PAPER } from '../theme/looks'
import { isolated, markup, printDocument, type Html } from '../printing/html'

const figure = (value: number | null | undefined): Html =>
  markup`<td class="figure">${figureText(value)}</td>`

const titleList = (titles: string[]): Html[] =>
  titles.map((title, index) => markup`${index > 0 && ', '}${isolated(title)}`)

function classOverview(report: Report, summary: ClassSummary): Html {
  const bins = distribution(report.rubric, figuresOf(report.rows, TOTAL))
  const tallest = Math.max(...bins.map(({ count }) => count))
  return markup`<p>Class mean <b>${twoPlaces(summary.mean)}</b> · median <b>${twoPlaces(summary.median)}</b> ·
      totals from <b>${twoPlaces(summary.lowest)}</b> to <b>${twoPlaces(summary.highest)}</b></p>
    ${summary.strongest.length > 0 && markup`<p>Strongest: ${titleList(summary.strongest)}. Weakest: ${titleList(summary.weakest)}.</p>`}
    <h2>Students by weighted total</h2>
    ${bins.map(({ from, to, count }) => markup`<p class="bin">${twoPlaces(from)}–${twoPlaces(to)} <i style="width: ${(60 * count) / tallest}%"></i> ${count}</p>`)}`
}

const teamMethod = ({ marks }: Report): Html =>
  markup`<p class="muted">${FACTOR_RULE} One ${UNUSUAL} is marked low or high.
    ${marks && `${MARK_RULE} Marks are out of ${marks.outOf}, with a peer weighting of ${marks.peerWeight}%. With no factor, the mark is the team mark. An own mark was set by the teacher.`}
    Keep this report from students: a team's figures give away its members' totals.</p>`

/** Criteria are numbered in the table, so that twelve of them fit across a page. */
export function classReportSheet(report: Report): string {
  const { className, period, rubric, rows } = report
  const summary = summariseClass(report)
  const teams = summariseTeams(report)
  const teamColumns = figureColumns(report).filter(({ key }) => key === FACTOR || key === MARK)
  const studentRow = (row: ReportRow): Html =>
    markup`<tr><td class="who">${isolated(shownName(row))} <span class="muted">${row.externalId}</span></td><td class="figure">${row.evaluatorCount}</td>${
      row.withheld
        ? markup`<td class="muted figure" colspan="${rubric.criteria.length + 1}">${WITHHELD_MARK}</td>`
        : [TOTAL, ...rubric.criteria.map(({ id }) => id)].map((measure) =>
            figure(figureOf(row, measure)),
          )
    }${teamColumns.map(({ key, remark }) => markup`<td class="figure ${key}">${cellText(row, key)}<small>${remark?.(row)?.text}</small></td>`)}<td class="figure given">${cellText(row, GIVEN).replace(' of ', '/')}${row.absent && markup`<small>absent</small>`}</td></tr>`
  const teamRows = ({ name, facts, concern }: TeamSummary): Html =>
    markup`<tbody class="team"><tr><th class="who" colspan="${4 + rubric.criteria.length + teamColumns.length}">${isolated(name ?? NO_TEAM)} <span class="muted">· ${facts}</span>${concern && markup`<small>Needs a conversation. ${concern}</small>`}</th></tr>
      ${rows.filter(({ team }) => team === name).map(studentRow)}</tbody>`
  return printDocument(
    `${className} ${period.title}`,
    markup`<h1>${period.title}</h1>
      <p class="muted">${isolated(className)} · ${isolated(rubric.name)}, scale ${scaleRange(rubric)} · participation ${participationText(report)} ·
        ${rows.filter((row) => row.withheld).length} withheld</p>
      ${summary && classOverview(report, summary)}
      <h2>Criteria</h2>
      <ol>${rubric.criteria.map(({ title, weight }, index) => markup`<li>${isolated(title)} <span class="muted">(weight ${weight}, class mean ${figureText(summary?.criteria[index]?.mean)})</span></li>`)}</ol>
      <table class="marks">
        <thead><tr><th>Student</th><th class="figure">Raters</th><th class="figure">Total</th>${rubric.criteria.map((_, index) => markup`<th class="figure">${index + 1}</th>`)}${teamColumns.map(({ title }) => markup`<th class="figure">${title}</th>`)}<th class="figure">Given</th></tr></thead>
        ${teams.length > 0 ? teams.map(teamRows) : rows.map(studentRow)}
      </table>
      <p class="muted">${methodText(rubric)} ${selfRatingText(period.allowSelf)}</p>
      ${teams.length > 0 && teamMethod(report)}`,
    `.marks { font-size: 8.5pt } .marks td, .marks th { padding-inline: 3pt } .who { min-width: 75pt; overflow-wrap: anywhere } .marks td:nth-child(3) { font-weight: 700 } ol { margin: 0 }
     .bin { margin: 0; font-size: 9pt } .bin i { display: inline-block; border-top: 7pt solid ${PAPER.accent} }
     .team { break-inside: avoid } .team th { padding-top: 9pt; font-size: 10pt } .team span, small { font-weight: 400 }
     small { display: block; font-size: 7.5pt } .team td { padding-inline: 2pt } .team td.who { min-width: 75pt; padding-left: 4pt } .marks td.mark { font-weight: 700 }`,
  )
}
