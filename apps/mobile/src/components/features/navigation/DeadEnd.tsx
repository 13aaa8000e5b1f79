import type { ComponentProps, ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Page } from '@/components/ui/Page'
import { PageScroll } from '@/components/ui/PageScroll'
import { EmptyMessage } from '@/components/ui/EmptyMessage'

/** A whole page that says why the user can go no further, and what to do. */
export function DeadEnd(props: ComponentProps<typeof EmptyMessage>): ReactElement {
  return (
    <Page>
      <PageScroll contentContainerStyle={styles.centre}>
        <EmptyMessage {...props} />
      </PageScroll>
    </Page>
  )
}

const styles = StyleSheet.create({ centre: { flexGrow: 1, justifyContent: 'center' } })
