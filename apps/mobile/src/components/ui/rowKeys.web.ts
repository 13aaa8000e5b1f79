import type { KeyboardEvent } from 'react'
import type { RowKeyActions } from './rowKeys'

const MOVES: Record<string, number> = {
  ArrowDown: 1,
  ArrowUp: -1,
  PageDown: 10,
  PageUp: -10,
  End: Infinity,
  Home: -Infinity,
}

/** The arrow keys take the focus to the same control in another row. */
export const rowKeys = ({ onMove, onEscape }: RowKeyActions): object => ({
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    if (event.key === 'Escape') onEscape()
    const move = MOVES[event.key]
    if (move === undefined) return
    event.preventDefault()
    const target = event.target as HTMLElement
    const rows = [...event.currentTarget.querySelectorAll('[role=row][tabindex]')]
    const from = rows.findIndex(row => row.contains(target))
    const place = Math.max(0, Math.min(rows.length - 1, from + move))
    const control = (role: string | null): HTMLElement | null | undefined =>
      rows[place]?.querySelector<HTMLElement>(`[role=${role}]`)
    ;(control(target.getAttribute('role')) ?? control('button'))?.focus()
    onMove(place)
  },
})
