import { orderInFull, type ServerCase } from '@mcr/domain'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { CaseRow } from '@/components/features/cases/CaseRow'
import { ConnectionTag } from '@/components/features/connection/ConnectionTag'
import { RefreshAction } from '@/components/features/connection/RefreshAction'
import { CardList } from '@/components/ui/CardList'
import { MenuChip } from '@/components/ui/MenuChip'
import { Page } from '@/components/ui/Page'
import { PageHead } from '@/components/ui/PageHead'
import { size, space } from '@/constants/theme'
import { useReference } from '@/hooks/useReference'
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
} from './CaseListParts'
import { LastUpdated } from './LastUpdated'

const SORTS = [
  { value: 'received', label: 'Newest first' },
  { value: 'diagnosis', label: 'By diagnosis date' },
  { value: 'patient', label: 'By patient' },
  { value: 'condition', label: 'By condition' },
  { value: 'facility', label: 'By facility' },
] as const

export function CaseCardsPage(props: CaseListProps): ReactElement {
  const { title, onBack, view, list, steady, refresh, order, setOrder } = props
  const { facilityById } = useReference()
  const originOf = ({ notifier, facilityId }: ServerCase): string =>
    [facilityById(facilityId)?.name, notifier.fullName].filter(Boolean).join(' · ')

  return (
    <Page
      inTabs={!onBack}
      head={
        <PageHead title={title} onBack={onBack}>
          <RefreshAction {...refresh} />
          <ConnectionTag />
        </PageHead>
      }
      foot={steady.outOfOrder && <ShowNewRows {...steady} />}
    >
      <View {...steady.pointerWatch} style={styles.fill}>
        <CardList
          {...refresh}
          items={steady.rows}
          onEndReached={list.loadMore}
          renderCard={item => (
            <CaseRow
              item={item}
              origin={view !== 'notified' && 'notifier' in item ? originOf(item) : undefined}
            />
          )}
          above={
            <>
              <ListNotice {...props} />
              <FindBox {...props} />
              <ListTabs {...props} />
              <ListFilters {...props} />
              {view === 'facilities' && (
                <View style={styles.line}>
                  <View style={styles.grow}>
                    <ListTotal {...list} />
                    <LastUpdated />
                  </View>
                  <ListDownload {...props} />
                  <View style={styles.shrink}>
                    <MenuChip
                      name="Order"
                      options={SORTS}
                      value={orderInFull(order).sort}
                      onChange={sort => setOrder({ sort })}
                    />
                  </View>
                </View>
              )}
            </>
          }
          below={<ListEnd {...props} />}
        />
      </View>
    </Page>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  line: {
    minHeight: size.target,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
})
