'use dom'

import type { DOMProps } from 'expo/dom'
import type { PDFPageProxy } from 'pdfjs-dist'
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react'
import type { CSSProperties, ReactElement } from 'react'
import { space } from '@/constants/theme'
import { openPdf } from './openPdf'
import { PdfSheet } from './PdfSheet'

const WIDEST_FIT = 800
const FILE_FAULTS = ['PasswordException', 'InvalidPDFException']

export interface PdfPagesProps {
  title: string
  /** 1 fits a page to the screen's width. */
  zoom: number
  /** Gives base64. It is a call because a phone sends every prop again whenever one changes. */
  readPdf: () => Promise<string>
  onOpen: (pageCount: number) => Promise<void>
  onLink: (url: string) => Promise<void>
  onUnreadable: (cause: 'file' | 'unknown') => Promise<void>
  dom?: DOMProps
}

/** Runs in a web view on a phone. Expo requires the default export. */
export default function PdfPages(props: PdfPagesProps): ReactElement {
  const { title, zoom, onLink, onUnreadable } = props
  const scroller = useRef<HTMLDivElement>(null)
  const shownZoom = useRef(zoom)
  const [fit, setFit] = useState(0)
  const [pages, setPages] = useState<PDFPageProxy[]>([])

  const read = useEffectEvent(() => props.readPdf())
  const failed = useEffectEvent(({ name }: Error) =>
    onUnreadable(FILE_FAULTS.includes(name) ? 'file' : 'unknown'),
  )
  const opened = useEffectEvent((all: PDFPageProxy[]) => {
    setPages(all)
    void props.onOpen(all.length)
  })

  useEffect(() => {
    const opening = read().then(openPdf)
    opening
      .then(task => task.promise)
      .then(pdf => Promise.all(Array.from({ length: pdf.numPages }, (_, n) => pdf.getPage(n + 1))))
      .then(opened, failed)
    return () => void opening.then(task => task.destroy())
  }, [])

  useEffect(() => {
    const view = scroller.current
    if (!view) return
    const observer = new ResizeObserver(() => {
      // Behind the lock it has no width, and the pages must keep their places.
      if (view.clientWidth) setFit(Math.min(view.clientWidth - 2 * space.sm, WIDEST_FIT))
    })
    observer.observe(view)
    return () => observer.disconnect()
  }, [])

  // Zooming keeps the reader's place.
  const place = useRef({ left: 0, top: 0 })
  useLayoutEffect(() => {
    const growth = zoom / shownZoom.current
    shownZoom.current = zoom
    scroller.current?.scrollTo(place.current.left * growth, place.current.top * growth)
  }, [zoom])

  return (
    <div
      ref={scroller}
      role="document"
      aria-label={title}
      tabIndex={0}
      style={styles.scroller}
      onScroll={({ currentTarget }) => {
        place.current = { left: currentTarget.scrollLeft, top: currentTarget.scrollTop }
      }}
    >
      {fit > 0 &&
        pages.map(page => (
          <PdfSheet
            key={page.pageNumber}
            page={page}
            label={`Page ${page.pageNumber} of ${pages.length}`}
            width={fit * zoom}
            onLink={onLink}
            onUnreadable={() => onUnreadable('unknown')}
          />
        ))}
    </div>
  )
}

const styles = {
  scroller: {
    position: 'absolute',
    inset: 0,
    padding: space.sm,
    overflowX: 'auto',
    overflowY: 'scroll',
    overflowAnchor: 'none',
  },
} satisfies Record<string, CSSProperties>
