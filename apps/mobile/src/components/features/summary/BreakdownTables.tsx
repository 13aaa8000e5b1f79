import { PLACE_LEVELS, type CountedRow, type PlaceLevel, type Subject } from '@mcr/domain/summary'
import { useState, type ReactElement, type ReactNode } from 'react'
import { MenuChip } from '@/components/ui/MenuChip'
import { useToday } from '@/hooks/useDevice'
import { useIsWide } from '@/hooks/useIsWide'
import { useWorkspaceState } from '@/hooks/useWorkspace'
import { CountTable, type TableCell } from './CountTable'
import { share } from './numberWords'
import { countCell, SummaryPanel, type PartProps } from './SummaryPanel'
import { useOpenList } from './useOpenList'

const PLACE_NAMES: Record<PlaceLevel, string> = {
  province: 'Province',
  district: 'District',
  subDistrict: 'Sub-district',
  facility: 'Facility',
  locality: 'Suburb or village',
}

/** The largest places that can divide the cases of each scope. */
const LARGEST_PLACE = {
  national: 'province',
  province: 'district',
  district: 'subDistrict',
  facility: 'facility',
} as const

const RESIDENCE = [
  { value: undefined, label: 'All patients' },
  { value: false, label: 'Not from another district' },
  { value: true, label: 'From another district' },
]

/** Each column sorts with the row that most needs a look on top. */
const ORDERS = {
  total: (row: CountedRow) => -row.total,
  recent: (row: CountedRow) => -row.recent,
  deaths: (row: CountedRow) => -row.deaths,
  onTime: (row: CountedRow) => row.onTime / row.total,
}

interface Props extends PartProps {
  name: string
  rows: CountedRow[]
  controls?: ReactNode
}

/** A name narrows the whole summary to that row, and a figure opens its cases. */
function Breakdown({ name, rows, controls, query, summary, onChange }: Props): ReactElement {
  const openList = useOpenList(query)
  const today = useToday()
  const [order, setOrder] = useState<keyof typeof ORDERS>('total')
  const showsWithin = useIsWide() && rows.some(row => row.within)
  const title = `By ${name.toLowerCase()}`
  const heading = (key: typeof order, text: string): TableCell => ({
    text: key === order ? `${text} ${key === 'onTime' ? '↑' : '↓'}` : text,
    onPress: () => setOrder(key),
  })
  const nameCell = (subject?: Subject): TableCell => ({
    text: subject?.name ?? '',
    onPress: subject && (() => onChange({ ...subject.filter, by: undefined })),
  })
  return (
    <SummaryPanel title={title} controls={controls}>
      <CountTable
        label={title}
        head={{
          names: [{ text: name }, ...(showsWithin ? [{ text: PLACE_NAMES.subDistrict }] : [])],
          figures: [
            heading('total', 'Cases'),
            heading('recent', `${(query.to ?? today) < today ? 'Final' : 'Last'} 7\u00a0days`),
            heading('deaths', 'Deaths'),
            heading('onTime', 'On time'),
          ],
        }}
        rows={[...rows]
          .sort((first, second) => ORDERS[order](first) - ORDERS[order](second))
          .map(({ total, recent, deaths, onTime, within, ...subject }) => ({
            names: [nameCell(subject), ...(showsWithin ? [nameCell(within)] : [])],
            figures: [
              countCell(total, () => openList(subject.filter)),
              countCell(recent, () => openList({ ...subject.filter, from: summary.recentFrom })),
              countCell(deaths, () => openList({ ...subject.filter, death: true })),
              {
                text: share(onTime, total),
                onPress: () => openList({ ...subject.filter, onTime: onTime === total }),
              },
            ],
          }))}
      />
    </SummaryPanel>
  )
}

export function ConditionTable(props: PartProps): ReactElement {
  return <Breakdown {...props} name="Condition" rows={props.summary.byCondition} />
}

export function PlaceTable(props: PartProps): ReactElement {
  const { query, summary, onChange } = props
  const scope = useWorkspaceState(state => state.user.role.scope)
  const levels = PLACE_LEVELS.slice(PLACE_LEVELS.indexOf(LARGEST_PLACE[scope]))
  return (
    <Breakdown
      {...props}
      name={PLACE_NAMES[summary.by] ?? 'Place'}
      rows={summary.byPlace}
      controls={
        <>
          <MenuChip
            name="Group by"
            options={levels.map(value => ({ value, label: PLACE_NAMES[value] }))}
            value={summary.by}
            onChange={by => onChange({ by })}
          />
          <MenuChip
            name="Patients"
            options={RESIDENCE}
            value={query.livesElsewhere}
            onChange={livesElsewhere => onChange({ livesElsewhere })}
          />
        </>
      }
    />
  )
}
