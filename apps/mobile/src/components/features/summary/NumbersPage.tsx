import { momentInWords } from '@mcr/domain'
import { Redirect } from 'expo-router'
import type { ComponentProps, PropsWithChildren, ReactElement, ReactNode } from 'react'
import { RefreshControl, StyleSheet, useWindowDimensions, View } from 'react-native'
import { ConnectionTag } from '@/components/features/connection/ConnectionTag'
import { RefreshAction } from '@/components/features/connection/RefreshAction'
import { ServerWait } from '@/components/features/connection/ServerWait'
import { AreaNotice } from '@/components/features/profile/AccountNotices'
import { ActionButton } from '@/components/ui/ActionButton'
import { ActionRow } from '@/components/ui/ActionRow'
import { Page } from '@/components/ui/Page'
import { PageHead } from '@/components/ui/PageHead'
import { PageScroll } from '@/components/ui/PageScroll'
import { Typography } from '@/components/ui/Typography'
import { cacheKeys } from '@/constants/cacheKeys'
import { size, space } from '@/constants/theme'
import { useToday } from '@/hooks/useDevice'
import { useGoBack } from '@/hooks/useGoBack'
import { useIsWide } from '@/hooks/useIsWide'
import type { Numbers } from '@/hooks/useNumbers'
import { usePermission } from '@/hooks/usePermission'
import { useScreenRefresh } from '@/hooks/useScreenRefresh'

interface Props extends PropsWithChildren {
  title: string
  inTabs?: boolean
  numbers: Numbers<unknown, unknown>
  filters: ReactNode
  actions: ComponentProps<typeof ActionButton>[]
}

const WIDTH_FOR_FILTERS_IN_HEAD = 1200

/** A laptop has the filters and actions beside the title; a phone has them above and below. */
export function NumbersPage(props: Props): ReactElement {
  const { title, inTabs, numbers, filters, actions, children } = props
  const { counted, outdated, error, retry } = numbers
  const isWide = useIsWide()
  const filtersInHead = useWindowDimensions().width >= WIDTH_FOR_FILTERS_IN_HEAD && isWide
  const goBack = useGoBack()
  const today = useToday()
  const refresh = useScreenRefresh(cacheKeys.cases)
  if (!usePermission('oversee')) return <Redirect href="/" />

  const buttons = actions.map(({ icon, ...action }) =>
    isWide ? (
      <ActionButton key={action.label} look="raised" icon={icon} {...action} style={styles.dense} />
    ) : (
      <ActionButton key={action.label} look="quiet" grow {...action} style={styles.narrow} />
    ),
  )
  return (
    <Page
      fullWidth={isWide}
      inTabs={isWide || inTabs}
      head={
        <PageHead title={title} onBack={isWide ? undefined : goBack}>
          {filtersInHead && filters}
          {isWide && buttons}
          {/* A small phone has no room for it beside the weekly report's title. */}
          {(isWide || inTabs) && <RefreshAction {...refresh} />}
          {!isWide && <ConnectionTag />}
        </PageHead>
      }
      foot={!isWide && <ActionRow>{buttons}</ActionRow>}
    >
      <PageScroll refreshControl={<RefreshControl {...refresh} />}>
        {!filtersInHead && filters}
        <AreaNotice />
        <ServerWait
          purpose={`${counted ? 'refresh' : 'see'} these numbers`}
          waiting={!counted}
          error={error}
          retry={retry}
        />
        <View aria-busy={outdated} style={[styles.stack, outdated && styles.outdated]}>
          {children}
        </View>
        {counted && (
          <Typography kind="meta" muted>
            Counted: {momentInWords(counted.at, today)}. A case counts at the facility that notified
            it, on its diagnosis date. Later notifications can change any figure.
          </Typography>
        )}
      </PageScroll>
    </Page>
  )
}

const styles = StyleSheet.create({
  dense: { minHeight: size.denseTarget },
  narrow: { paddingHorizontal: space.sm },
  stack: { gap: space.md },
  outdated: { opacity: 0.5 },
})
