import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { ListNotice, ShowNewRows } from '@/components/features/case-list/CaseListParts'
import { LastUpdated } from '@/components/features/case-list/LastUpdated'
import { ConnectionTag } from '@/components/features/connection/ConnectionTag'
import { sexAndAge, useNames } from '@/components/features/desk/cells'
import { CardList } from '@/components/ui/CardList'
import { Page } from '@/components/ui/Page'
import { PageHead } from '@/components/ui/PageHead'
import { Panel } from '@/components/ui/Panel'
import { TickBox } from '@/components/ui/TickBox'
import { cacheKeys } from '@/constants/cacheKeys'
import { space } from '@/constants/theme'
import { useGoBack } from '@/hooks/useGoBack'
import { useScreenRefresh } from '@/hooks/useScreenRefresh'
import { listedName } from '@/utils/caseFacts'
import { AcknowledgeTicked, AttentionEnd, AttentionFilters } from './AttentionParts'
import { AttentionRow } from './AttentionRow'
import type { AttentionList } from './useAttentionList'

export function AttentionCardsPage(attention: AttentionList): ReactElement {
  const { list, steady, ticked, ticks, whyOf, waitOf } = attention
  const router = useRouter()
  const goBack = useGoBack()
  const namesOf = useNames()
  const { refreshing, onRefresh } = useScreenRefresh(cacheKeys.cases)
  return (
    <Page
      inTabs
      head={
        <PageHead title="Needs attention" onBack={goBack}>
          <ConnectionTag />
        </PageHead>
      }
      foot={
        (ticked.length > 0 || steady.outOfOrder) && (
          <>
            <ShowNewRows {...steady} />
            {ticked.length > 0 && <AcknowledgeTicked ticked={ticked} />}
          </>
        )
      }
    >
      <View {...steady.pointerWatch} style={styles.fill}>
        <CardList
          refreshing={refreshing}
          onRefresh={() => {
            steady.reorder()
            onRefresh()
          }}
          items={steady.rows}
          onEndReached={list.loadMore}
          renderCard={item => (
            <Panel style={styles.card}>
              <TickBox {...ticks.of(item)} />
              <AttentionRow
                item={item}
                why={whyOf(item)}
                lines={[
                  [listedName(item.patient), sexAndAge(item)],
                  [namesOf(item).facility, waitOf(item)],
                ]}
                onPress={() => router.navigate(`/case/${item.id}`)}
              />
            </Panel>
          )}
          above={
            <>
              <ListNotice view="facilities" list={list} />
              <AttentionFilters {...attention} />
              <View style={styles.line}>
                <TickBox labelShown {...ticks.all} />
                <LastUpdated />
              </View>
            </>
          }
          below={<AttentionEnd {...attention} />}
        />
      </View>
    </Page>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { flexDirection: 'row', gap: 0, paddingVertical: space.md, paddingLeft: space.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -space.sm,
    paddingHorizontal: space.xs,
  },
})
