import type { PropsWithChildren, ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SafeAreaInsetsContext } from 'react-native-safe-area-context'
import { z } from 'zod'
import { CaseDetail } from '@/components/features/case-detail/CaseDetail'
import { Page, PaneContext } from '@/components/ui/Page'
import { Panel } from '@/components/ui/Panel'
import { PageHead } from '@/components/ui/PageHead'
import { cardShadow, palette, radius, size, space } from '@/constants/theme'
import { useAddressState } from '@/hooks/useAddressState'

const openSchema = z.object({ open: z.guid() })
const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 }

/** The case that is open beside the table. */
export function useOpenCase(): [string | undefined, (id: string | undefined) => void] {
  const [{ open }, setAddress] = useAddressState(openSchema)
  return [open, id => setAddress({ open: id })]
}

interface Props extends PropsWithChildren {
  title: string
  onBack?: () => void
  /** Between the title and the find box. */
  controls?: ReactNode
  findBox: ReactNode
  notice: ReactNode
}

/** A table on a card, with the open case beside it. */
export function DeskPage({
  title,
  onBack,
  controls,
  findBox,
  notice,
  children,
}: Props): ReactElement {
  const [openId, setOpenId] = useOpenCase()
  return (
    <Page
      inTabs
      fullWidth
      head={
        <PageHead title={title} onBack={onBack}>
          {controls}
          <View style={styles.findBox}>{findBox}</View>
        </PageHead>
      }
    >
      <View style={styles.desk}>
        <View style={styles.list}>
          {notice}
          <Panel style={styles.card}>{children}</Panel>
        </View>
        {openId && (
          <View role="region" aria-label="Open case" style={styles.pane}>
            <SafeAreaInsetsContext value={NO_INSETS}>
              <PaneContext value>
                <CaseDetail id={openId} onClose={() => setOpenId(undefined)} />
              </PaneContext>
            </SafeAreaInsetsContext>
          </View>
        )}
      </View>
    </Page>
  )
}

/** The line above a table. */
export function Toolbar({ children, end }: PropsWithChildren<{ end: ReactNode }>): ReactElement {
  return (
    <View style={styles.toolbar}>
      {children}
      <View style={styles.end}>{end}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  findBox: { width: size.pane },
  desk: { flex: 1, flexDirection: 'row', gap: space.md, padding: space.lg, paddingTop: 0 },
  list: { flex: 1, gap: space.sm },
  card: { flex: 1, gap: 0, paddingTop: space.md, paddingBottom: 0 },
  pane: {
    ...cardShadow,
    width: size.pane,
    maxWidth: '50%',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  toolbar: {
    minHeight: size.target,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  end: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.md,
  },
})
