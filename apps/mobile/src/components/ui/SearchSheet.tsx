import { useRef, useState, type ReactElement } from 'react'
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
} from 'react-native'
import { size, space } from '@/constants/theme'
import { FoundRows } from './FoundRows'
import type { RowFace } from './ListRow'
import { SearchBox } from './SearchBox'
import { Sheet } from './Sheet'
import type { Focusable } from './useFocusTarget'
import { EmptyMessage } from './EmptyMessage'

interface Props<Item> {
  title: string
  /** What can be searched for. */
  placeholder?: string
  /** Blank text gives the whole list. */
  search: (typed: string) => readonly Item[]
  faceOf: (item: Item, typed: string) => RowFace
  onPick: (item: Item) => void
  /** Also called after a pick. */
  onClose: () => void
}

/** What a field or a filter needs to offer a sheet, and to hold the key of what is picked. */
export interface KeyedList<Item> extends Omit<Props<Item>, 'onPick' | 'onClose'> {
  keyOf: (item: Item) => string
}

// The sheet's title and its search box take the room of at least this many rows.
const ROWS_OF_HEAD = 2

const nearEnd = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean =>
  contentOffset.y > 0 && contentOffset.y + 2 * layoutMeasurement.height > contentSize.height

/**
 * A long list to pick one thing from, open for as long as it is rendered. It draws one screenful,
 * and more as it is scrolled: a recycling list measures and draws its rows over again at each key.
 */
export function SearchSheet<Item>(props: Props<Item>): ReactElement {
  const { title, placeholder = 'Search', search, faceOf, onPick, onClose } = props
  const box = useRef<Focusable>(null)
  const list = useRef<ScrollView>(null)
  const [typed, setTyped] = useState('')
  const [screenfuls, setScreenfuls] = useState(1)
  const rowsOnScreen = Math.ceil(useWindowDimensions().height / size.field) - ROWS_OF_HEAD
  const found = search(typed)
  const shown = found.slice(0, screenfuls * rowsOnScreen)
  const pick = (item: Item): void => {
    Keyboard.dismiss()
    onPick(item)
    onClose()
  }
  return (
    // Android opens no keyboard for a field that takes the focus before its dialog shows.
    <Sheet tall title={title} onShow={() => box.current?.focus()} onClose={onClose}>
      <View style={styles.search}>
        <SearchBox
          ref={box}
          placeholder={placeholder}
          value={typed}
          onChangeText={text => {
            setTyped(text)
            setScreenfuls(1)
            list.current?.scrollTo({ y: 0, animated: false })
          }}
          // Enter picks only where there is no doubt.
          onSubmitEditing={() => found.length === 1 && found.forEach(pick)}
        />
      </View>
      <ScrollView
        ref={list}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          if (shown.length < found.length && nearEnd(nativeEvent)) setScreenfuls(screenfuls + 1)
        }}
      >
        <FoundRows items={shown} faceOf={item => faceOf(item, typed)} onPick={pick} />
        {!found.length && (
          <EmptyMessage
            icon="search-outline"
            title="Nothing found"
            advice="Check the spelling, or type less."
          />
        )}
      </ScrollView>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.md },
})
