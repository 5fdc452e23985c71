import { summariseClass, type Report, type ReportRow } from '@classround/core'
import { useNavigation } from '@react-navigation/native'
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react'
import { Animated, View, type ScrollView } from 'react-native'
import { studentText } from '../classes/studentText'
import { GAP } from '../theme/measures'
import { Card } from '../ui/Card'
import { NoMatch } from '../ui/Message'
import { Page } from '../ui/Page'
import type { PageScroll } from '../ui/pageScroll'
import { Columns, Line, Stack } from '../ui/Stack'
import { Hint } from '../ui/Text'
import { SearchField } from '../ui/TextField'
import { useSearch } from '../ui/useSearch'
import { CsvFooter } from './CsvFooter'
import { Distribution } from './Distribution'
import { FilterButton } from './FilterButton'
import { NoScoresNotice } from './NoScoresNotice'
import { EVERYONE, filterRows, isAboutGiving, type RowFilter } from './rowFilter'
import { Headline } from './Headline'
import { TableBody } from './TableBody'
import { TableHeader } from './TableHeader'
import {
  BY_NAME,
  figureColumns,
  GIVING_COLUMNS,
  sortRows,
  underTeams,
  type Sort,
} from './tableModel'
import { summariseTeams } from './teamModel'
import { TeamsLine } from './TeamsLine'
import { useTableLayout } from './useTableLayout'

const TABLE_HEADER_INDEX = [2]
const IN_NAME_ORDER: Sort = { column: BY_NAME, descending: false }
/** The search field, the headings and the first few students. */
const HEAD_OF_LIST = 300

const searchText = (row: ReportRow): string =>
  [row, ...(row.members ?? [])].map(studentText).join(' ')

export function ClassReport({ report }: { report: Report }): ReactNode {
  const { navigate } = useNavigation()
  const { classId, id: periodId } = report.period
  const summary = useMemo(() => summariseClass(report), [report])
  const teams = useMemo(() => summariseTeams(report), [report])

  const [filter, setFilter] = useState(EVERYONE)
  const giving = isAboutGiving(filter)
  const columns = useMemo(() => (giving ? GIVING_COLUMNS : figureColumns(report)), [report, giving])
  const layout = useTableLayout(columns)
  const [chosenSort, setSort] = useState(IN_NAME_ORDER)
  const sort =
    chosenSort.column === BY_NAME || columns.some(({ key }) => key === chosenSort.column)
      ? chosenSort
      : IN_NAME_ORDER
  const filtered = useMemo(() => filterRows(report, teams, filter), [report, teams, filter])
  const { found, field } = useSearch(filtered, searchText)
  const rows = sortRows(found, sort)
  // Sorting by a figure ranks the whole class.
  const grouped = teams.length > 0 && sort.column === BY_NAME

  const page = useRef<PageScroll>(null)
  const overviewHeight = useRef(0)
  const showHeadOfList = useCallback(
    () => page.current?.reveal(overviewHeight.current + GAP.md, HEAD_OF_LIST),
    [],
  )
  const clearSearch = field.onChange
  const show = useCallback(
    (chosen: RowFilter) => {
      setFilter(chosen)
      clearSearch('')
      showHeadOfList()
    },
    [clearSearch, showHeadOfList],
  )
  // Kept, so that sorting and typing redraw only the table.
  const overview = useMemo(
    () => (
      <Card
        style={{ paddingVertical: GAP.sm }}
        onLayout={({ nativeEvent }) => (overviewHeight.current = nativeEvent.layout.height)}
      >
        <Columns>
          <Stack gap="xs" style={{ flexGrow: 1 }}>
            <Headline report={report} summary={summary} />
            {teams.length > 0 && <TeamsLine {...{ report, teams }} onChoose={show} />}
          </Stack>
          {summary ? (
            <Distribution report={report} filter={filter} onChange={show} />
          ) : (
            <NoScoresNotice report={report} />
          )}
        </Columns>
      </Card>
    ),
    [report, summary, teams, filter, show],
  )

  const [scrollX] = useState(() => new Animated.Value(0))
  const scroller = useRef<ScrollView>(null)
  const open = useCallback(
    ({ studentId }: ReportRow) => navigate('StudentReport', { classId, periodId, studentId }),
    [navigate, classId, periodId],
  )

  return (
    <Page
      ref={page}
      stickyHeaderIndices={TABLE_HEADER_INDEX}
      footer={<CsvFooter report={report} />}
    >
      {overview}
      <Line>
        <Stack grow>
          <SearchField
            label="Find a student"
            value={field.value}
            onChange={(text) => {
              field.onChange(text)
              showHeadOfList()
            }}
          />
        </Stack>
        <FilterButton {...{ report, teams }} value={filter} onChange={show} />
      </Line>
      <View>
        <TableHeader
          {...{ columns, layout, sort, scrollX }}
          onSort={(chosen) => {
            setSort(chosen)
            showHeadOfList()
          }}
          onSlide={(x) => scroller.current?.scrollTo({ x, animated: false })}
        />
      </View>
      <TableBody
        {...{ columns, layout, grouped, scrollX, scroller }}
        rows={grouped ? underTeams(rows, teams) : rows}
        // Someone in an audience has no page of results.
        onOpen={giving && report.audience ? undefined : open}
      />
      {rows.length === 0 &&
        (field.value ? <NoMatch /> : <Hint centred>Nobody is in this list.</Hint>)}
    </Page>
  )
}
