import { FlashList, type FlashListProps } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { column, space } from '@/constants/theme'
import { ListCell } from './ListCell'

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

/** A long list of cards, with pull to refresh. */
export function CardList<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { items, renderCard, above, below, ...rest } = props
  return (
    <FlashList
      {...rest}
      data={items}
      CellRendererComponent={ListCell}
      keyExtractor={item => item.id}
      renderItem={({ item }) => <View style={styles.slot}>{renderCard(item)}</View>}
      ListHeaderComponent={<View style={[styles.slot, styles.first]}>{above}</View>}
      ListFooterComponent={<View style={styles.slot}>{below}</View>}
      maintainVisibleContentPosition={STAY_AT_THE_TOP}
      onEndReachedThreshold={1}
      tabIndex={0}
    />
  )
}

const styles = StyleSheet.create({
  slot: { ...column, gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
  first: { paddingTop: space.md },
})
