import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { column, space } from '@/constants/theme'
import { ListCell } from './ListCell'
import { WhileShown } from './WhileShown'

interface Props<Item> extends Pick<FlashListProps<Item>, 'refreshing' | 'onRefresh'> {
  items: Item[]
  renderCard: (item: Item) => ReactElement
  onEndReached?: () => void
  /** Scrolls with the cards, so that large text leaves room for them. */
  above?: ReactElement
  /** What is loading, missing or wrong. */
  below?: ReactElement
}

// FlashList would otherwise scroll a newly added first card out of sight.
const STAY_AT_THE_TOP = { disabled: true }

interface Place {
  recall: () => number
  remember: (firstVisibleIndex: number) => void
}

function Cards<Item extends { id: string }>(props: Props<Item> & Place): ReactElement {
  const { items, renderCard, above, below, recall, remember, ...rest } = props
  const list = useRef<FlashListRef<Item>>(null)
  const [start] = useState(() => Math.min(recall(), items.length - 1))
  return (
    <FlashList
      {...rest}
      ref={list}
      data={items}
      initialScrollIndex={start > 0 ? start : undefined}
      // A browser reports the end of a scroll late, when a tap may have taken the list away.
      onScroll={() => list.current && remember(list.current.getFirstVisibleIndex())}
      CellRendererComponent={ListCell}
      keyExtractor={item => item.id}
      renderItem={({ item }) => <View style={styles.slot}>{renderCard(item)}</View>}
      ListHeaderComponent={<View style={[styles.slot, styles.first]}>{above}</View>}
      ListFooterComponent={<View style={styles.slot}>{below}</View>}
      maintainVisibleContentPosition={STAY_AT_THE_TOP}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    />
  )
}

/** A long list of cards, with pull to refresh. Going back to it finds it where it was left. */
export function CardList<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const place = useRef(0)
  return (
    <WhileShown>
      <Cards {...props} recall={() => place.current} remember={index => (place.current = index)} />
    </WhileShown>
  )
}

const styles = StyleSheet.create({
  slot: { ...column, gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
  first: { paddingTop: space.md },
})
