import type { PDFPageProxy } from 'pdfjs-dist'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import type { CSSProperties, ReactElement } from 'react'
import { cardShadow, palette } from '@/constants/theme'

// Sharp at every zoom on a phone, and well under the 16 million pixels that iOS gives a canvas.
const MAX_CANVAS_PIXELS = 8_000_000

interface WebLink {
  url: string
  frame: CSSProperties
}

interface Props {
  page: PDFPageProxy
  label: string
  /** In CSS pixels. */
  width: number
  onLink: (url: string) => void
  onUnreadable: () => void
}

async function webLinksOf(page: PDFPageProxy): Promise<WebLink[]> {
  const view = page.getViewport({ scale: 1 })
  const annotations: { url?: string; rect: [number, number, number, number] }[] =
    await page.getAnnotations()
  return annotations.flatMap(({ url, rect }) => {
    if (url === undefined || !/^https?:/i.test(url)) return []
    const [x1, y1] = view.convertToViewportPoint(rect[0], rect[1])
    const [x2, y2] = view.convertToViewportPoint(rect[2], rect[3])
    const frame = {
      left: `${(100 * Math.min(x1, x2)) / view.width}%`,
      top: `${(100 * Math.min(y1, y2)) / view.height}%`,
      width: `${(100 * Math.abs(x2 - x1)) / view.width}%`,
      height: `${(100 * Math.abs(y2 - y1)) / view.height}%`,
    }
    return [{ url, frame }]
  })
}

async function textOf(page: PDFPageProxy): Promise<string> {
  const { items } = await page.getTextContent()
  return items.map(item => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : '')).join('')
}

/** One page. It holds pixels only while it is near the screen, so a long scan fits a cheap phone. */
export function PdfSheet({ page, label, width, onLink, onUnreadable }: Props): ReactElement {
  const sheet = useRef<HTMLCanvasElement>(null)
  const [near, setNear] = useState(false)
  const [text, setText] = useState('')
  const [links, setLinks] = useState<WebLink[]>([])
  const natural = page.getViewport({ scale: 1 })
  const height = (width * natural.height) / natural.width
  const failed = useEffectEvent((error: Error) => {
    if (error.name !== 'RenderingCancelledException') onUnreadable()
  })

  useEffect(() => {
    const canvas = sheet.current
    if (!canvas) return
    const observer = new IntersectionObserver(
      changes => setNear(changes.at(-1)?.isIntersecting ?? false),
      { root: canvas.closest('[role=document]'), rootMargin: '50%' },
    )
    observer.observe(canvas)
    return () => observer.disconnect()
  }, [])

  useEffect(() => {
    const canvas = sheet.current
    if (!canvas || !near) return
    const density = Math.min(devicePixelRatio, Math.sqrt(MAX_CANVAS_PIXELS / (width * height)))
    const viewport = page.getViewport({ scale: (density * width) / natural.width })
    canvas.width = viewport.width
    canvas.height = viewport.height
    const drawing = page.render({ canvas, viewport })
    drawing.promise
      .then(async () => {
        setText(await textOf(page))
        setLinks(await webLinksOf(page))
      })
      .catch(failed)
    return () => {
      drawing.cancel()
      canvas.width = 0
      page.cleanup()
    }
  }, [page, near, width, height, natural.width])

  return (
    <section aria-label={label} style={{ ...styles.sheet, width, height }}>
      {/* A screen reader reads a canvas's children. */}
      <canvas ref={sheet} style={styles.canvas}>
        {text}
      </canvas>
      {links.map(({ url, frame }, index) => (
        <button
          key={index}
          role="link"
          aria-label={url}
          style={{ ...styles.link, ...frame }}
          onClick={() => onLink(url)}
        />
      ))}
    </section>
  )
}

const styles = {
  sheet: {
    position: 'relative',
    margin: '0 auto 12px',
    background: palette.card,
    boxShadow: String(cardShadow.boxShadow),
  },
  canvas: { display: 'block', width: '100%', height: '100%' },
  link: { position: 'absolute', padding: 0, border: 0, background: 'none', cursor: 'pointer' },
} satisfies Record<string, CSSProperties>
