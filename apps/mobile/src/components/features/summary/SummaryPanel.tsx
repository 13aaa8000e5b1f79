import type { Summary, SummaryQuery } from '@mcr/domain/summary'
import type { PropsWithChildren, ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Panel } from '@/components/ui/Panel'
import { Tappable } from '@/components/ui/Tappable'
import { Typography } from '@/components/ui/Typography'
import { palette, size, space } from '@/constants/theme'
import { figure } from '@/utils/figures'
import type { TableCell } from './CountTable'

export interface PartProps {
  /** The question that `summary` answers. */
  query: SummaryQuery
  summary: Summary
  onChange: (change: SummaryQuery) => void
}

/** A count of none has no list behind it. */
export const countCell = (count: number, openList: () => void): TableCell => ({
  text: figure(count),
  onPress: count ? openList : undefined,
})

interface Props extends PropsWithChildren {
  title: string
  /** Beside the title, or beneath it where there is no room. */
  controls?: ReactNode
}

export function SummaryPanel({ title, controls, children }: Props): ReactElement {
  return (
    <Panel style={styles.panel}>
      <View style={styles.head}>
        <Typography kind="section" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Typography>
        {controls && <View style={[styles.head, styles.controls]}>{controls}</View>}
      </View>
      {children}
    </Panel>
  )
}

/** A small line of text, which is a link when it has somewhere to go. */
export function LinkLine({ text, onPress }: TableCell): ReactElement {
  const Frame = onPress ? Tappable : View
  return (
    <Frame onPress={onPress} style={styles.link}>
      <Typography
        kind={onPress ? 'label' : 'meta'}
        color={palette[onPress ? 'accent' : 'secondary']}
      >
        {text}
      </Typography>
    </Frame>
  )
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  controls: { flexShrink: 1, marginVertical: -space.xs },
  link: { flexShrink: 1, minHeight: size.denseTarget, justifyContent: 'center' },
})
