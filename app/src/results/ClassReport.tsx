import {
  figureOf,
  inBin,
  summariseClass,
  TOTAL,
  type Report,
  type ReportRow,
} from '@classround/core'
import { useNavigation } from '@react-navigation/native'
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react'
import { Animated, View, type ScrollView } from 'react-native'
import { studentText } from '../classes/studentText'
import { Choices } from '../ui/Choices'
import { NoMatch } from '../ui/Message'
import { Notice } from '../ui/Notice'
import { Page } from '../ui/Page'
import { Columns, Stack } from '../ui/Stack'
import { Hint } from '../ui/Text'
import { SearchField } from '../ui/TextField'
import { useSearch } from '../ui/useSearch'
import { CsvFooter } from './CsvFooter'
import { DistributionCard, measureName, type Band } from './DistributionCard'
import { binRange } from './Histogram'
import { NoScoresNotice } from './NoScoresNotice'
import { CriteriaMeansCard, HeadlineCard } from './SummaryCards'
import { TableBody } from './TableBody'
import { TableHeader } from './TableHeader'
import { BY_NAME, figureColumns, sortRows, underTeams, type Sort } from './tableModel'
import { passes, TeamChoice, type TeamFilter } from './TeamChoice'
import { summariseTeams } from './teamModel'
import { TeamsCard } from './TeamsCard'
import { useTableLayout } from './useTableLayout'

const TABLE_HEADER_INDEX = [1]

const searchText = (row: ReportRow): string =>
  [row, ...(row.members ?? [])].map(studentText).join(' ')

export function ClassReport({ report }: { report: Report }): ReactNode {
  const { navigate } = useNavigation()
  const { classId, id: periodId } = report.period
  const summary = useMemo(() => summariseClass(report), [report])
  const columns = useMemo(() => figureColumns(report), [report])
  const teams = useMemo(() => summariseTeams(report), [report])
  const layout = useTableLayout(columns)

  const [sort, setSort] = useState<Sort>({ column: BY_NAME, descending: false })
  const [{ band, withheldOnly }, setFilter] = useState<{ band: Band; withheldOnly?: boolean }>({
    band: { measure: TOTAL },
  })
  const { measure, bin } = band
  const { found, field } = useSearch(report.rows, searchText)
  const [teamFilter, setTeamFilter] = useState<TeamFilter>('all')
  const leftOut = new Set(teams.filter((team) => !passes(teamFilter, team)).map(({ name }) => name))
  const rows = sortRows(
    found.filter(
      (row) =>
        !leftOut.has(row.team) &&
        (withheldOnly ? row.withheld : !bin || inBin(bin, figureOf(row, measure))),
    ),
    sort,
  )
  // Sorting by a figure ranks the whole class.
  const grouped = teams.length > 0 && sort.column === BY_NAME
  function showTeam(name: string | null): void {
    setTeamFilter({ name })
    setFilter({ band: { measure } })
    field.onChange('')
  }

  const tableTop = useRef<View>(null)
  const [scrollX] = useState(() => new Animated.Value(0))
  const scroller = useRef<ScrollView>(null)
  const open = useCallback(
    ({ studentId }: ReportRow) => navigate('StudentReport', { classId, periodId, studentId }),
    [navigate, classId, periodId],
  )
  const groups = [
    { value: false, label: `All · ${report.rows.length}` },
    { value: true, label: `Withheld · ${report.rows.filter((row) => row.withheld).length}` },
  ]

  return (
    <Page stickyHeaderIndices={TABLE_HEADER_INDEX} footer={<CsvFooter report={report} />}>
      <Stack gap="md">
        {teams.length > 0 && (
          <TeamsCard {...{ report, teams }} onChoose={showTeam} table={tableTop} />
        )}
        <Columns>
          <>
            <HeadlineCard report={report} summary={summary} />
            {summary && <CriteriaMeansCard summary={summary} scaleMax={report.rubric.scaleMax} />}
          </>
          {summary ? (
            <DistributionCard
              report={report}
              band={band}
              onChange={(chosen) => setFilter({ band: chosen })}
            />
          ) : (
            <NoScoresNotice report={report} />
          )}
        </Columns>
        {bin && (
          <Notice
            kind="good"
            icon="funnel-outline"
            text={`${measureName(report, measure)} ${binRange(bin)}`}
            action={{ label: 'Show all', onPress: () => setFilter({ band: { measure } }) }}
          />
        )}
        <Columns>
          <SearchField label="Find a student" {...field} />
          <Choices
            label="Show"
            options={groups}
            value={bin ? undefined : !!withheldOnly}
            onChange={(only) => setFilter({ band: { measure }, withheldOnly: only })}
          />
        </Columns>
        {teams.length > 0 && (
          <Stack ref={tableTop} collapsable={false}>
            <TeamChoice teams={teams} value={teamFilter} onChange={setTeamFilter} />
          </Stack>
        )}
        {layout.scrolls && <Hint centred>Slide the table sideways for every criterion.</Hint>}
      </Stack>
      <View>
        <TableHeader
          {...{ columns, layout, sort, scrollX }}
          onSort={setSort}
          onFocusColumn={(x) => scroller.current?.scrollTo({ x, animated: false })}
        />
      </View>
      <TableBody
        {...{ columns, layout, grouped, scrollX, scroller }}
        rows={grouped ? underTeams(rows, teams) : rows}
        onOpen={open}
      />
      {rows.length === 0 && report.rows.length > 0 && <NoMatch />}
    </Page>
  )
}
