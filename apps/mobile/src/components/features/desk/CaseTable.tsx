import {
  dayOf,
  momentInWords,
  orderInFull,
  shortDay,
  type CaseOrder,
  type CaseSort,
} from '@mcr/domain'
import type { ReactElement, ReactNode } from 'react'
import { useCaseTag } from '@/components/features/cases/CaseRow'
import { RowTable, type Column } from '@/components/ui/RowTable'
import { Typography } from '@/components/ui/Typography'
import { palette } from '@/constants/theme'
import { useToday } from '@/hooks/useDevice'
import { useReference } from '@/hooks/useReference'
import { diagnosisDayOf, fieldsOf, type ListedCase } from '@/utils/caseOrder'
import { PatientCell, TagCell, TextCell, useNames } from './cells'
import { useOpenCase } from './DeskPage'

interface Props {
  items: ListedCase[]
  order: CaseOrder
  setOrder: (order: CaseOrder) => void
  onEndReached?: () => void
  below: ReactNode
}

export function CaseTable({ order: asked, setOrder, ...table }: Props): ReactElement {
  const [openId, setOpenId] = useOpenCase()
  const { conditionById } = useReference()
  const namesOf = useNames()
  const tagOf = useCaseTag()
  const today = useToday()
  const { sort, order } = orderInFull(asked)
  const sortsBy = (key: CaseSort): Partial<Column<ListedCase>> => ({
    sorted: key === sort ? order : undefined,
    onSort: () =>
      setOrder(key === sort ? { sort, order: order === 'asc' ? 'desc' : 'asc' } : { sort: key }),
  })

  function conditionCell(item: ListedCase): ReactElement {
    const { conditionId, outcome } = fieldsOf(item)
    const urgent = conditionById(conditionId)?.category === 'category1'
    return (
      <>
        <Typography kind="detail" numberOfLines={urgent || outcome === 'died' ? 1 : 2}>
          {namesOf(item).condition}
        </Typography>
        {(urgent || outcome === 'died') && (
          <Typography kind="meta" muted numberOfLines={1}>
            {urgent && `Category 1${outcome === 'died' ? ' · ' : ''}`}
            <Typography kind="label" color={palette.error}>
              {outcome === 'died' && 'Died'}
            </Typography>
          </Typography>
        )}
      </>
    )
  }

  function receivedCell({ submittedAt, reference }: ListedCase): ReactElement {
    const recent = submittedAt && momentInWords(submittedAt, today)
    const when = recent && /^\d/.test(recent) ? shortDay(dayOf(submittedAt)) : recent
    return <TextCell main={when ?? (reference ? '' : 'Not yet')} beneath={reference ?? undefined} />
  }

  const columns: Column<ListedCase>[] = [
    {
      title: 'Patient',
      width: 156,
      grows: true,
      ...sortsBy('patient'),
      cell: item => <PatientCell item={item} />,
    },
    { title: 'Condition', width: 130, grows: true, ...sortsBy('condition'), cell: conditionCell },
    {
      title: 'Facility',
      width: 130,
      grows: true,
      dispensable: 3,
      ...sortsBy('facility'),
      cell: item => <TextCell main={namesOf(item).facility} />,
    },
    {
      title: 'Diagnosed',
      width: 112,
      dispensable: 4,
      ...sortsBy('diagnosis'),
      cell(item) {
        const day = diagnosisDayOf(item, today)
        return <TextCell main={day && shortDay(day)} />
      },
    },
    { title: 'Received', width: 132, dispensable: 2, ...sortsBy('received'), cell: receivedCell },
    { title: 'Status', width: 116, dispensable: 1, cell: item => <TagCell {...tagOf(item)} /> },
  ]
  return <RowTable label="Cases" {...table} columns={columns} openId={openId} onOpen={setOpenId} />
}
