import type { Html } from '@/lib/print/html'

/** Opens the browser's print dialog on a hidden frame. */
export async function printHtml({ markup }: Html): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: markup, inert: true })
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden'
  await new Promise(loaded => document.body.appendChild(frame).addEventListener('load', loaded))
  // Chrome on Android fires `afterprint` while its dialog still needs the page, so the frame stays
  // until the user is back in the app.
  const back = new AbortController()
  back.signal.onabort = () => frame.remove()
  for (const sign of ['pointerdown', 'keydown'])
    addEventListener(sign, () => back.abort(), { capture: true, signal: back.signal })
  frame.contentWindow?.print()
}
