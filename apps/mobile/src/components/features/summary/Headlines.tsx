import { countOf } from '@mcr/domain'
import { filterOfLeftOut } from '@mcr/domain/summary'
import { useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { ListRow } from '@/components/ui/ListRow'
import { Sheet } from '@/components/ui/Sheet'
import { Tappable } from '@/components/ui/Tappable'
import { Typography } from '@/components/ui/Typography'
import { classificationLook } from '@/constants/classifications'
import { cardShadow, palette, radius, space } from '@/constants/theme'
import { casesInWords, figure } from '@/utils/figures'
import { FacilitiesSheet } from './FacilitiesSheet'
import { outOfContactInWords, share } from './numberWords'
import type { PartProps } from './SummaryPanel'
import { useOpenList } from './useOpenList'

export interface Headline {
  label: string
  value: string
  note: string
  onPress: () => void
  /** Makes the note a link of its own. */
  onPressNote?: () => void
}

const TILE_WIDTH = 136

function HeadlineTile({ label, value, note, onPress, onPressNote }: Headline): ReactElement {
  const { fontScale } = useWindowDimensions()
  const noteLine = (
    <Typography kind="meta" color={onPressNote ? palette.accent : palette.secondary}>
      {note}
    </Typography>
  )
  return (
    <View style={[styles.tile, { flexBasis: TILE_WIDTH * fontScale }]}>
      <Tappable
        aria-label={`${label}: ${value}${onPressNote ? '' : `. ${note}`}`}
        onPress={onPress}
        style={[styles.figure, !onPressNote && styles.last]}
      >
        <Typography kind="meta" muted>
          {label}
        </Typography>
        <Typography kind="figure">{value}</Typography>
        {!onPressNote && noteLine}
      </Tappable>
      {onPressNote && (
        <Tappable onPress={onPressNote} style={[styles.note, styles.last]}>
          {noteLine}
        </Tappable>
      )}
    </View>
  )
}

/** Four tiles in a row, or two and two: never three and one. */
export function HeadlineTiles({ headlines }: { headlines: Headline[] }): ReactElement {
  return (
    <View style={styles.row}>
      {[headlines.slice(0, 2), headlines.slice(2)].map((pair, index) => (
        <View key={index} style={[styles.row, styles.pair]}>
          {pair.map(headline => (
            <HeadlineTile key={headline.label} {...headline} />
          ))}
        </View>
      ))}
    </View>
  )
}

const WHY_LEFT_OUT: Record<string, string> = {
  withdrawn: 'The reporter withdrew it',
  notACase: 'An official ruled it out',
  duplicate: 'Another notification counts in its place',
  unverified: 'It came from a suspended account, and waits to be classified',
}

function medianInWords(days: number | null): string {
  if (days === null) return 'No cases'
  return `Median: ${days > 0 ? `after ${countOf(days, 'day')}` : 'the same day'}`
}

export function Headlines({ query, summary }: PartProps): ReactElement {
  const { total, deaths, onTime, leftOut, facilities } = summary
  const openList = useOpenList(query)
  const [sheet, setSheet] = useState<'leftOut' | 'facilities'>()
  const close = (): void => setSheet(undefined)
  return (
    <>
      <HeadlineTiles
        headlines={[
          {
            label: 'Cases',
            value: figure(total),
            note: leftOut ? `${figure(leftOut)} more left out: see\u00a0why` : 'None left out',
            onPress: () => openList(),
            onPressNote: leftOut ? () => setSheet('leftOut') : undefined,
          },
          {
            label: 'Deaths',
            value: figure(deaths),
            note: total ? `${share(deaths, total, 1)} of cases` : 'No cases',
            onPress: () => openList({ death: true }),
          },
          {
            label: 'Notified on time',
            value: share(onTime, total),
            note: medianInWords(summary.medianDaysToNotify),
            // The late ones are those to look into, where there are any.
            onPress: () => openList({ onTime: onTime === total }),
          },
          {
            label: 'Facilities notifying',
            value: `${figure(facilities.notifying)} of ${figure(facilities.total)}`,
            note: outOfContactInWords(facilities.outOfContact),
            onPress: () => setSheet('facilities'),
          },
        ]}
      />
      {sheet === 'facilities' && <FacilitiesSheet filter={query} onClose={close} />}
      {sheet === 'leftOut' && (
        <Sheet title="Left out of the counts" onClose={close}>
          <ScrollView>
            {summary.leftOutAs.map(({ reason, total }) => (
              <ListRow
                key={reason}
                title={reason === 'withdrawn' ? 'Withdrawn' : classificationLook(reason).label}
                detail={WHY_LEFT_OUT[reason]}
                end={<Typography kind="control">{casesInWords(total)}</Typography>}
                onPress={() => {
                  close()
                  openList(filterOfLeftOut(reason))
                }}
              />
            ))}
          </ScrollView>
        </Sheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  pair: { flexGrow: 1, flexShrink: 1, flexBasis: 300, alignContent: 'stretch' },
  tile: {
    ...cardShadow,
    flexGrow: 1,
    flexShrink: 1,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  figure: { justifyContent: 'flex-start', paddingHorizontal: space.lg, paddingTop: space.md },
  // It reaches up under the figure, so that a thumb can hit it.
  note: {
    justifyContent: 'flex-start',
    minHeight: 0,
    marginTop: -14,
    paddingTop: 14,
    paddingHorizontal: space.lg,
  },
  last: { flexGrow: 1, paddingBottom: space.md },
})
