import type { ReactElement } from 'react'
import { ListRow, type RowFace } from './ListRow'

interface Props<Item> {
  items: readonly Item[]
  faceOf: (item: Item) => RowFace
  onPick: (item: Item) => void
}

/** Search results, keyed by place: rewording a row at each key costs far less than building one. */
export function FoundRows<Item>({ items, faceOf, onPick }: Props<Item>): ReactElement[] {
  return items.map((item, place) => (
    <FoundRow key={place} {...faceOf(item)} item={item} onPick={onPick} />
  ))
}

type RowProps<Item> = RowFace & { item: Item; onPick: (item: Item) => void }

/** Takes plain values, so that a row which a key leaves as it was is not drawn again. */
function FoundRow<Item>(props: RowProps<Item>): ReactElement {
  const { title, detail, end, chosen, item, onPick } = props
  return (
    <ListRow title={title} detail={detail} end={end} chosen={chosen} onPress={() => onPick(item)} />
  )
}
