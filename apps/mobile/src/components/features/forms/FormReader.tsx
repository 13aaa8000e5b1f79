import { countOf } from '@mcr/domain'
import { openBrowserAsync } from 'expo-web-browser'
import { useState, type ComponentType, type PropsWithChildren, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { showSnackbar } from '@/components/ui/showSnackbar'
import { Notice } from '@/components/ui/Notice'
import { IconButton } from '@/components/ui/IconButton'
import { Typography } from '@/components/ui/Typography'
import { column, palette, space } from '@/constants/theme'
import type { PdfPagesProps } from './PdfPages'

const MAX_ZOOM = 4
const ZOOM_STEP = 1
// The page scrolls inside the web view, and the screen has already cleared the safe areas.
const WEB_VIEW = { bounces: false, contentInsetAdjustmentBehavior: 'never' } as const
// In a browser, the linked site gets no handle on the app's window.
const NO_WAY_BACK = { windowFeatures: { noopener: true, noreferrer: true } }

const FAULT_ADVICE = {
  file: 'Its file is damaged or needs a password. Ask your administrator to add it again.',
  unknown:
    'Update this phone’s browser, or Android System WebView. If that does not help, tell your administrator.',
}

interface Props extends PropsWithChildren {
  title: string
  /** Base64. */
  pdf: string
  Pages: ComponentType<PdfPagesProps>
}

async function openLink(url: string): Promise<void> {
  await openBrowserAsync(url, NO_WAY_BACK).catch(() =>
    showSnackbar('This phone has no browser to open the link'),
  )
}

export function FormReader({ title, pdf, Pages, children }: Props): ReactElement {
  const [zoom, setZoom] = useState(1)
  const [pageCount, setPageCount] = useState<number>()
  const [fault, setFault] = useState<keyof typeof FAULT_ADVICE>()
  return (
    <>
      <View style={styles.notices}>
        {children}
        {fault && (
          <Notice
            tone="danger"
            icon="alert-circle-outline"
            title="This form cannot be shown"
            message={FAULT_ADVICE[fault]}
          />
        )}
      </View>
      <View style={styles.pages}>
        <Pages
          title={title}
          zoom={zoom}
          readPdf={async () => pdf}
          onOpen={async count => setPageCount(count)}
          onLink={openLink}
          onUnreadable={async cause => setFault(cause)}
          dom={WEB_VIEW}
        />
      </View>
      <View style={styles.bar}>
        <View style={styles.tools}>
          <Typography kind="detail" muted style={styles.count}>
            {pageCount ? countOf(pageCount, 'page') : !fault && 'Opening…'}
          </Typography>
          <IconButton
            label="Zoom out"
            icon="remove"
            disabled={zoom <= 1}
            onPress={() => setZoom(zoom - ZOOM_STEP)}
          />
          <Typography kind="control" aria-live="polite">{`${zoom * 100}%`}</Typography>
          <IconButton
            label="Zoom in"
            icon="add"
            disabled={zoom >= MAX_ZOOM}
            onPress={() => setZoom(zoom + ZOOM_STEP)}
          />
        </View>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  notices: { ...column, gap: space.sm, padding: space.sm, paddingBottom: 0 },
  pages: { flex: 1 },
  bar: { backgroundColor: palette.card },
  tools: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  count: { flex: 1 },
})
