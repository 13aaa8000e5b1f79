import type { CaseOrder, ServerCase } from '@mcr/domain'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  FindBox,
  ListEnd,
  ListNotice,
  ListTotal,
  ShowNewRows,
} from '@/components/features/case-list/CaseListParts'
import { CaseTable } from '@/components/features/desk/CaseTable'
import { PatientCell, TagCell, TextCell, useNames } from '@/components/features/desk/cells'
import { DeskPage, Toolbar, useOpenCase } from '@/components/features/desk/DeskPage'
import { RowTable, type Column } from '@/components/ui/RowTable'
import { Typography } from '@/components/ui/Typography'
import { size } from '@/constants/theme'
import { useCaseList } from '@/hooks/useCaseList'
import { AcknowledgeTicked, AttentionEnd, AttentionFilters } from './AttentionParts'
import type { AttentionList } from './useAttentionList'

/** While the find box holds text, the table shows what it finds among all cases. */
export function AttentionTablePage(attention: AttentionList): ReactElement {
  const [typed, setTyped] = useState('')
  const [order, setOrder] = useState<CaseOrder>({})
  const q = typed.trim() || undefined
  const found = useCaseList(q ? 'found' : 'captured', { q }, order)
  return (
    <DeskPage
      title="Needs attention"
      controls={<ShowNewRows {...attention.steady} />}
      findBox={<FindBox typed={typed} setTyped={setTyped} />}
      notice={
        q ? (
          <ListNotice view="found" list={found} />
        ) : (
          <ListNotice view="facilities" list={attention.list} />
        )
      }
    >
      {q ? (
        <>
          <Toolbar end={<ListTotal {...found} />}>
            <Typography kind="section">Found among all cases</Typography>
          </Toolbar>
          <CaseTable
            items={found.items}
            order={order}
            setOrder={setOrder}
            onEndReached={found.loadMore}
            below={<ListEnd view="found" list={found} filter={{ q }} />}
          />
        </>
      ) : (
        <WaitingTable {...attention} />
      )}
    </DeskPage>
  )
}

function WaitingTable(attention: AttentionList): ReactElement {
  const { list, steady, ticked, ticks, whyOf, waitOf } = attention
  const [openId, setOpenId] = useOpenCase()
  const namesOf = useNames()
  const columns: Column<ServerCase>[] = [
    { title: 'Patient', width: 160, grows: true, cell: item => <PatientCell item={item} /> },
    {
      title: 'Condition',
      width: 200,
      grows: true,
      cell: item => <TextCell main={namesOf(item).condition} beneath={namesOf(item).facility} />,
    },
    { title: 'Why', width: 144, dispensable: 1, cell: item => <TagCell {...whyOf(item)} /> },
    {
      title: 'Waiting',
      width: 80,
      dispensable: 2,
      alignEnd: true,
      cell: item => <TextCell main={waitOf(item)} />,
    },
  ]
  return (
    <>
      <Toolbar
        end={
          <View style={styles.slot}>
            {ticked.length > 0 && <AcknowledgeTicked ticked={ticked} style={styles.action} />}
          </View>
        }
      >
        <AttentionFilters {...attention} />
      </Toolbar>
      <View {...steady.pointerWatch} style={styles.fill}>
        <RowTable
          label="Needs attention"
          columns={columns}
          items={steady.rows}
          ticks={ticks}
          openId={openId}
          onOpen={setOpenId}
          onEndReached={list.loadMore}
          below={<AttentionEnd {...attention} />}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Its room is kept, so that the first tick cannot wrap the toolbar and move the rows.
  slot: { minWidth: 200, minHeight: size.denseTarget, alignItems: 'flex-end' },
  action: { minHeight: size.denseTarget },
})
