import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useRef, useState, type ReactElement } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { size, space } from '@/constants/theme'
import { ListCell } from './ListCell'
import { ListRow, type RowFace } from './ListRow'
import { SearchBox } from './SearchBox'
import { Sheet } from './Sheet'
import type { Focusable } from './useFocusTarget'
import { Vacancy } from './Vacancy'

export interface SearchSheetProps<Item> {
  title: string
  /** What can be searched for. */
  placeholder?: string
  /** Blank text gives the whole list. */
  search: (typed: string) => readonly Item[]
  keyOf: (item: Item) => string
  faceOf: (item: Item, typed: string) => RowFace
  onPick: (item: Item) => void
  /** Also called after a pick. */
  onClose: () => void
}

// Laying out thousands of matches at each key would cost more than finding them.
const MOST_MATCHES = 60
const MORE_FOUND = (
  <Vacancy glyph="search-outline" title="More were found" advice="Type more to see them." />
)

/** A long list to pick one thing from, open for as long as it is rendered. */
export function SearchSheet<Item>(props: SearchSheetProps<Item>): ReactElement {
  const { title, placeholder = 'Search', search, keyOf, faceOf, onPick, onClose } = props
  const box = useRef<Focusable>(null)
  const list = useRef<FlashListRef<Item>>(null)
  const [typed, setTyped] = useState('')
  const found = search(typed)
  const shown = typed ? found.slice(0, MOST_MATCHES) : found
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
            if (list.current?.getAbsoluteLastScrollOffset()) list.current.scrollToTop()
          }}
          // Enter picks only where there is no doubt.
          onSubmitEditing={() => found.length === 1 && found.forEach(pick)}
        />
      </View>
      <FlashList
        ref={list}
        data={shown}
        CellRendererComponent={ListCell}
        keyExtractor={keyOf}
        keyboardShouldPersistTaps="handled"
        drawDistance={size.field}
        // Else the list would follow a row that stays in the results, away from the best ones.
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <FoundRow {...faceOf(item, typed)} item={item} onPick={pick} />}
        ListEmptyComponent={
          <Vacancy
            glyph="search-outline"
            title="Nothing found"
            advice="Check the spelling, or type less."
          />
        }
        ListFooterComponent={found.length > shown.length ? MORE_FOUND : null}
      />
    </Sheet>
  )
}

type FoundRowProps<Item> = RowFace & { item: Item; onPick: (item: Item) => void }

/** Takes plain values, so that a row which a key leaves as it was is not drawn again. */
function FoundRow<Item>({
  title,
  detail,
  end,
  chosen,
  item,
  onPick,
}: FoundRowProps<Item>): ReactElement {
  return (
    <ListRow title={title} detail={detail} end={end} chosen={chosen} onPress={() => onPick(item)} />
  )
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.md },
})
