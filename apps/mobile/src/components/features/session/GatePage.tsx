import type { PropsWithChildren, ReactElement } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import emblem from '@/assets/images/icon.png'
import { Notice } from '@/components/ui/Notice'
import { Page } from '@/components/ui/Page'
import { PageScroll } from '@/components/ui/PageScroll'
import { Typography } from '@/components/ui/Typography'
import { radius, space } from '@/constants/theme'
import { useDeviceState } from '@/hooks/useDevice'
import { ClockNotice } from './ClockNotice'
import { DemoNotice } from './DemoNotice'
import { UpdateNotice } from './UpdateNotice'

interface Props extends PropsWithChildren {
  title: string
  advice: string
}

/** The frame of Sign-in and Unlock. */
export function GatePage({ title, advice, children }: Props): ReactElement {
  const notice = useDeviceState(state => state.notice)
  return (
    <Page>
      <PageScroll contentContainerStyle={styles.stack}>
        <View style={styles.head}>
          <Image source={emblem} style={styles.emblem} aria-hidden alt="" />
          <Typography kind="title" role="heading" aria-level={1} style={styles.centred}>
            {title}
          </Typography>
          <Typography muted style={styles.centred}>
            {advice}
          </Typography>
        </View>
        {notice && <Notice tone="warning" icon="information-circle-outline" message={notice} />}
        <ClockNotice />
        {children}
        <UpdateNotice />
        <DemoNotice />
      </PageScroll>
    </Page>
  )
}

const styles = StyleSheet.create({
  stack: { maxWidth: 460, paddingTop: 56 },
  head: { alignItems: 'center', gap: space.xs, marginBottom: space.md },
  emblem: { width: 72, height: 72, marginBottom: space.md, borderRadius: radius.card },
  centred: { textAlign: 'center' },
})
