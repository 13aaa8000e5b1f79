import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  FindBox,
  ListDownload,
  ListEnd,
  ListFilters,
  ListNotice,
  ListTabs,
  ListTotal,
  ShowNewRows,
  type CaseListProps,
} from '@/components/features/case-list/CaseListParts'
import { RefreshAction } from '@/components/features/connection/RefreshAction'
import { CaseTable } from './CaseTable'
import { DeskPage, Toolbar } from './DeskPage'

export function CaseTablePage(props: CaseListProps): ReactElement {
  const { title, onBack, view, filter, list, steady, refresh, order, setOrder } = props
  return (
    <DeskPage
      title={title}
      onBack={onBack}
      controls={
        <>
          <ShowNewRows {...steady} />
          <ListDownload {...props} />
          <RefreshAction {...refresh} />
          {!onBack && (
            <View style={styles.tabs}>
              <ListTabs {...props} />
            </View>
          )}
        </>
      }
      findBox={<FindBox {...props} />}
      notice={<ListNotice {...props} />}
    >
      <Toolbar end={<ListTotal {...list} />}>
        <ListFilters {...props} />
      </Toolbar>
      <View {...steady.pointerWatch} style={styles.fill}>
        <CaseTable
          key={JSON.stringify([view, filter])}
          items={steady.rows}
          order={order}
          setOrder={setOrder}
          onEndReached={list.loadMore}
          below={<ListEnd {...props} />}
        />
      </View>
    </DeskPage>
  )
}

const styles = StyleSheet.create({
  tabs: { width: 200 },
  fill: { flex: 1 },
})
