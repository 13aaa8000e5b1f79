import { useState } from 'react'
import type { ViewProps } from 'react-native'
import { useSettled } from './useSettled'

/** A finger that has just left the list is likely to come back. */
const LINGER_MS = 3000

export interface SteadyRows<Item> {
  rows: Item[]
  /** True for a row that is no longer among the items, and only stays so that the others do not move. */
  hasLeft: (id: string) => boolean
  /** True while some row is shown below where it belongs. */
  outOfOrder: boolean
  /** How many of those are new. */
  newCount: number
  /** Puts the rows in their true order. */
  reorder: () => void
  /** Spread this on the view that holds the list. */
  pointerWatch: ViewProps
}

const idsOf = (rows: { id: string }[]): string => rows.map(row => row.id).join()

interface Options {
  /** Changes when the user asks for another list. */
  listKey: string
  /** Holds the rows still wherever the pointer is. */
  inUse?: boolean
  /** Lets the rows move, as when the user has asked for a refresh. */
  off?: boolean
}

/** Keeps the rows of a list that refreshes itself from moving under a pointer or a finger. */
export function useSteadyRows<Item extends { id: string }>(
  items: Item[],
  { listKey, inUse, off }: Options,
): SteadyRows<Item> {
  const [pointerOver, setPointerOver] = useState(false)
  const [visits, setVisits] = useState(0)
  const justLeft = useSettled(visits, LINGER_MS) !== visits
  const [before, setBefore] = useState({ listKey, rows: items, newIds: [] as string[] })

  const steady = (pointerOver || justLeft || inUse) && !off && before.listKey === listKey
  const kept = steady && items.length > 0 ? before.rows : []
  const current = new Map(items.map(item => [item.id, item]))
  const keptIds = new Set(kept.map(row => row.id))
  const rows = [
    ...kept.map(row => current.get(row.id) ?? row),
    ...items.filter(item => !keptIds.has(item.id)),
  ]
  const tooLow = shownTooLow(rows, items).map(row => row.id)
  const newIds = tooLow.filter(id => !keptIds.has(id) || before.newIds.includes(id))
  if (before.listKey !== listKey || idsOf(before.rows) !== idsOf(rows))
    setBefore({ listKey, rows, newIds })

  const enter = (): void => setPointerOver(true)
  const leave = (): void => {
    setPointerOver(false)
    setVisits(count => count + 1)
  }
  return {
    rows,
    hasLeft: id => !current.has(id),
    outOfOrder: tooLow.length > 0,
    newCount: newIds.length,
    reorder: () => setBefore({ listKey, rows: [], newIds: [] }),
    pointerWatch: {
      onPointerEnter: enter,
      onPointerLeave: leave,
      onTouchStart: enter,
      onTouchEnd: leave,
      onTouchCancel: leave,
    },
  }
}

/** The rows that are shown below one that they should come before. */
function shownTooLow<Item extends { id: string }>(rows: Item[], inTrueOrder: Item[]): Item[] {
  const places = new Map(inTrueOrder.map((item, place) => [item.id, place]))
  let lowest = -1
  return rows.filter(({ id }) => {
    const place = places.get(id) ?? lowest
    lowest = Math.max(lowest, place)
    return place < lowest
  })
}
