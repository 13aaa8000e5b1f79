import { addToDay, weekStartOf, type CaseFilter, type Day } from '@mcr/domain'
import {
  lastFullWeek,
  weeklyReportQuerySchema,
  type WeeklyReport,
  type WeekRow,
} from '@mcr/domain/summary'
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { otherFiltersOf } from '@/components/features/case-list/filterWords'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { Chip, FilterChips } from '@/components/ui/FilterChip'
import { MenuChip } from '@/components/ui/MenuChip'
import { Panel } from '@/components/ui/Panel'
import { Typography } from '@/components/ui/Typography'
import { useAddressState } from '@/hooks/useAddressState'
import { useToday } from '@/hooks/useDevice'
import { useIsWide } from '@/hooks/useIsWide'
import { useWeeklyReport } from '@/hooks/useNumbers'
import { useReference } from '@/hooks/useReference'
import { useWorkspaceState } from '@/hooks/useWorkspace'
import { printHtml } from '@/services/platform/print'
import { isFiltering } from '@/utils/caseFilter'
import { CountTable, type TableRow } from './CountTable'
import { FacilitiesSheet } from './FacilitiesSheet'
import { HeadlineTiles } from './Headlines'
import { NumbersPage } from './NumbersPage'
import { share, shortHistoryInWords } from './numberWords'
import { reportPage } from './reportPage'
import {
  averageOf,
  earlierMondays,
  headlinesOf,
  silentFacilitiesInWords,
  weekInWords,
  weekName,
} from './reportWords'
import { SignalNotices } from './SignalNotices'
import { countCell } from './SummaryPanel'
import { useOpenList, type OpenList } from './useOpenList'

const WEEKS_OFFERED = 13

const addressSchema = weeklyReportQuerySchema.omit({ q: true, attention: true, counted: true })

/** Whose cases a report covers. Paper has no filter chips, so this must say it all. */
function useScopeInWords(filter: CaseFilter): string {
  const { area, facilities } = useWorkspaceState(state => state.user)
  const { conditionById, facilityById } = useReference()
  const { facilityId, subDistrict, district, province, conditionId } = filter
  const chosen = facilityId ? facilityById(facilityId)?.name : (subDistrict ?? district ?? province)
  return [
    chosen ?? area?.name ?? facilities.map(facility => facility.name).join(', '),
    area &&
      area.linked < area.total &&
      `covers ${area.linked} of the ${area.total} facilities in ${area.name}`,
    conditionId && conditionById(conditionId)?.name,
    ...otherFiltersOf(filter).map(({ label }) => label),
  ]
    .filter(Boolean)
    .join(' · ')
}

/** A phone has no room for each earlier week, and shows only their average. */
function WeekTable({
  report,
  openList,
}: {
  report: WeeklyReport
  openList: OpenList
}): ReactElement {
  const mondays = useIsWide() ? earlierMondays(report) : []
  const weekFrom = (from: Day): CaseFilter => ({ from, to: addToDay(from, 6) })
  const before = { from: earlierMondays(report)[0], to: addToDay(report.from, -1) }
  const rowOf = ({ name, filter, earlier, total, deaths, onTime }: WeekRow): TableRow => ({
    names: [{ text: name, strong: !filter.conditionId }],
    figures: [
      ...mondays.map((monday, index) =>
        countCell(earlier[index] ?? 0, () => openList({ ...filter, ...weekFrom(monday) })),
      ),
      { text: averageOf(earlier), onPress: () => openList({ ...filter, ...before }) },
      { ...countCell(total, () => openList(filter)), strong: true },
      countCell(deaths, () => openList({ ...filter, death: true })),
      {
        ...countCell(total, () => openList({ ...filter, onTime: onTime === total })),
        text: share(onTime, total),
      },
    ],
  })
  return (
    <CountTable
      label="By condition"
      firstRows={Infinity}
      head={{
        names: [{ text: 'Condition' }],
        figures: [
          ...mondays.map(monday => ({ text: weekName(monday) })),
          { text: '4-week average' },
          { text: weekName(report.from), strong: true },
          { text: 'Deaths' },
          { text: 'On time' },
        ],
      }}
      rows={[report.all, ...report.byCondition].map(rowOf)}
    />
  )
}

function ReportParts({
  filter,
  report,
}: {
  filter: CaseFilter
  report: WeeklyReport
}): ReactElement {
  const { from, to, all, signals } = report
  const ofWeek = { ...filter, from, to }
  const openList = useOpenList(ofWeek)
  const [listing, setListing] = useState(false)
  const { cases, deaths, onTime, facilities } = headlinesOf(report)
  const aboutSignals = [
    !signals.items.length && 'No unusual rise was found in this week.',
    shortHistoryInWords(signals.shortHistory),
  ].filter(Boolean)
  return (
    <>
      <SignalNotices
        signals={signals}
        when={weekName(from).toLowerCase()}
        onPress={signal => openList(signal.filter)}
      />
      {aboutSignals.length > 0 && (
        <Typography kind="meta" muted>
          {aboutSignals.join(' ')}
        </Typography>
      )}
      <HeadlineTiles
        headlines={[
          { ...cases, onPress: () => openList() },
          { ...deaths, onPress: () => openList({ death: true }) },
          { ...onTime, onPress: () => openList({ onTime: all.onTime === all.total }) },
          { ...facilities, onPress: () => setListing(true) },
        ]}
      />
      <Panel title="By condition">
        <WeekTable report={report} openList={openList} />
      </Panel>
      <Panel title="Facilities out of contact">
        <Typography kind="detail">{silentFacilitiesInWords(report)}</Typography>
      </Panel>
      {listing && <FacilitiesSheet filter={ofWeek} onClose={() => setListing(false)} />}
    </>
  )
}

export function ReportScreen(): ReactElement {
  const latest = lastFullWeek(useToday())
  const [{ week = latest, ...filter }, setQuery] = useAddressState(addressSchema)
  const numbers = useWeeklyReport({ ...filter, week })
  const { counted, outdated } = numbers
  const scope = useScopeInWords(counted?.query ?? filter)
  const printing = useMutation({ mutationFn: printHtml })
  const weeks = Array.from({ length: WEEKS_OFFERED }, (_, back) => addToDay(latest, -7 * back))
  return (
    <NumbersPage
      title="Weekly report"
      numbers={numbers}
      filters={
        <FilterChips>
          <MenuChip
            name="Week"
            options={[...new Set([...weeks, weekStartOf(week)])].map(value => ({
              value,
              label: weekInWords(value),
            }))}
            value={weekStartOf(week)}
            onChange={week => setQuery({ ...filter, week })}
          />
          {isFiltering(filter) && (
            <Chip active label="Clear filters" icon="close" onPress={() => setQuery({ week })} />
          )}
        </FilterChips>
      }
      actions={[
        {
          label: 'Print',
          icon: 'print-outline',
          look: 'main',
          disabled: !counted || outdated || printing.isPending,
          onPress: () => counted && printing.mutate(reportPage(counted.answer, scope, counted.at)),
        },
      ]}
    >
      <ErrorNotice message={printing.error?.message} />
      <Typography kind="section">{scope}</Typography>
      {counted && <ReportParts filter={counted.query} report={counted.answer} />}
    </NumbersPage>
  )
}
