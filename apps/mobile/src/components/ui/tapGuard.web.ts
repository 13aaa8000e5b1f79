import type { DoubleTap, TapGuard } from './tapGuard'

/** An invisible disc over the tapped spot takes the second tap, so it misses text fields too. */
function cover({ clientX, clientY }: MouseEvent, { withinMs, withinPoints }: DoubleTap): void {
  const disc = document.body.appendChild(document.createElement('div'))
  disc.style.cssText = `position: fixed; z-index: 99999; border-radius: 50%;
    left: ${clientX - withinPoints}px; top: ${clientY - withinPoints}px; padding: ${withinPoints}px;
    touch-action: manipulation; -webkit-tap-highlight-color: transparent`
  // The focus stays where the first tap put it.
  disc.onmousedown = event => event.preventDefault()
  // An animation counts from the next frame, so a slow screen does not use the time up.
  void disc.animate(null, withinMs).finished.then(() => disc.remove())
}

export const tapGuard =
  (doubleTap: DoubleTap): TapGuard =>
  press =>
  event => {
    const click: unknown = event?.nativeEvent
    // A click made by a key has a count of 0.
    if (click instanceof MouseEvent && click.detail) cover(click, doubleTap)
    press()
  }
