import type { KeyboardEvent } from 'react'

const MOVES: Record<string, number> = {
  ' ': 0,
  ArrowRight: 1,
  ArrowDown: 1,
  ArrowLeft: -1,
  ArrowUp: -1,
}

/** Space and the arrow keys choose, as they do among a browser's own radio buttons. */
export const radioKeys = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const move = MOVES[event.key]
    if (move === undefined) return
    event.preventDefault()
    const radios = [...event.currentTarget.children] as HTMLElement[]
    const radio = radios.at((radios.indexOf(event.target as HTMLElement) + move) % radios.length)
    radio?.focus()
    radio?.click()
  },
}

/** `Pressable` takes the space bar on a button alone. A tick box or a tab needs it too. */
export const spaceKey = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const { key, target, currentTarget } = event
    if (key !== ' ' || target !== currentTarget) return
    if (!['checkbox', 'switch', 'tab'].includes(currentTarget.role ?? '')) return
    event.preventDefault()
    currentTarget.click()
  },
}
