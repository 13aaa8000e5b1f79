import { addToDay, type CaseFilter } from '@mcr/domain'
import { COUNTED_CLASSIFICATIONS, filterOfBar, type Bar, type Summary } from '@mcr/domain/summary'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '@/components/ui/IconButton'
import { MenuChip } from '@/components/ui/MenuChip'
import { Typography } from '@/components/ui/Typography'
import { classificationLook } from '@/constants/classifications'
import { chartInks, space } from '@/constants/theme'
import { useIsWide } from '@/hooks/useIsWide'
import { casesInWords, figure } from '@/utils/figures'
import { CountTable } from './CountTable'
import { curveTitle, EpidemicCurve } from './EpidemicCurve'
import { barInWords } from './numberWords'
import { countCell, LinkLine, SummaryPanel, type PartProps } from './SummaryPanel'
import { useOpenList } from './useOpenList'

const DATES = [
  { value: 'diagnosis', label: 'Diagnosis' },
  { value: 'onset', label: 'Onset' },
] as const

const SPANS = [
  { value: 'day', label: 'Days' },
  { value: 'week', label: 'Weeks' },
] as const

type OpenBar = (bar: Bar, narrower?: CaseFilter) => void

function CurveTable({ summary, openBar }: { summary: Summary; openBar: OpenBar }): ReactElement {
  const kinds = COUNTED_CLASSIFICATIONS.map(kind => classificationLook(kind).label)
  return (
    <CountTable
      label={curveTitle(summary)}
      figureWidth={76}
      head={{
        names: [{ text: 'Latest first' }],
        figures: [...kinds, 'Cases'].map(text => ({ text })),
      }}
      rows={[...summary.curve].reverse().map(bar => ({
        names: [
          { text: barInWords(bar.start, summary.per) + (bar.arriving ? ' (still arriving)' : '') },
        ],
        figures: [
          ...COUNTED_CLASSIFICATIONS.map(classification =>
            countCell(bar[classification], () => openBar(bar, { classification })),
          ),
          countCell(bar.total, () => openBar(bar)),
        ],
      }))}
    />
  )
}

/** With a bar, it also gives that bar's figures. */
function Legend({ bar }: { bar?: Bar }): ReactElement {
  return (
    <View style={styles.line}>
      {COUNTED_CLASSIFICATIONS.map(kind => (
        <View key={kind} style={styles.key}>
          <View style={[styles.swatch, { backgroundColor: chartInks[kind] }]} />
          <Typography kind="meta" muted>
            {classificationLook(kind).label} {bar && figure(bar[kind])}
          </Typography>
        </View>
      ))}
    </View>
  )
}

export function CurvePanel({ query, summary, onChange }: PartProps): ReactElement {
  const { per, dateOf, offCurve, undated } = summary
  const openList = useOpenList(query)
  const isWide = useIsWide()
  const [asTable, setAsTable] = useState(false)
  const [pickedStart, setPickedStart] = useState<string>()
  const picked = summary.curve.find(bar => bar.start === pickedStart)
  const pick = (bar: Bar): void => setPickedStart(bar.start)
  const openBar: OpenBar = (bar, narrower) =>
    openList({ ...filterOfBar(query, summary, bar.start), ...narrower })
  const earlier = offCurve - undated
  const [first, last] = [summary.curve[0], summary.curve.at(-1)]
  // Such a week's low bar would otherwise pass for a quiet one.
  const partWeeks = [
    first && query.from && query.from > first.start && 'first',
    per === 'week' && last && !last.arriving && query.to !== addToDay(last.start, 6) && 'last',
  ].filter(Boolean)

  return (
    <SummaryPanel
      title={curveTitle(summary)}
      controls={
        <>
          <MenuChip
            name="Date"
            options={DATES}
            value={dateOf}
            onChange={dateOf => onChange({ dateOf })}
          />
          <MenuChip name="Bars" options={SPANS} value={per} onChange={per => onChange({ per })} />
          <IconButton
            label={asTable ? 'Show as a chart' : 'Show as a table'}
            icon={asTable ? 'bar-chart-outline' : 'list-outline'}
            onPress={() => setAsTable(!asTable)}
          />
        </>
      }
    >
      {asTable ? (
        <CurveTable summary={summary} openBar={openBar} />
      ) : (
        <>
          <EpidemicCurve
            summary={summary}
            height={isWide ? 236 : 180}
            picked={picked}
            onHover={pick}
            // A finger cannot hover, so its first tap shows the figures and its second the cases.
            onPress={bar => (bar === picked && bar.total ? openBar(bar) : pick(bar))}
          />
          <Legend bar={picked} />
        </>
      )}
      <View style={[styles.line, styles.foot]}>
        {!asTable && (
          <LinkLine
            text={
              picked
                ? `${barInWords(picked.start, per)}: ${casesInWords(picked.total)}`
                : 'Choose a bar to see its cases'
            }
            onPress={picked?.total ? () => openBar(picked) : undefined}
          />
        )}
        <View style={styles.line}>
          {partWeeks.length > 0 && (
            <LinkLine text={`Only part of the ${partWeeks.join(' and ')} week is counted`} />
          )}
          {undated > 0 && (
            <LinkLine
              text={`${figure(undated)} more ${undated === 1 ? 'has' : 'have'} no onset date`}
              onPress={() => openList({ hasOnset: false })}
            />
          )}
          {earlier > 0 && first && (
            <LinkLine
              text={`${figure(earlier)} more ${dateOf === 'onset' ? 'began' : 'came'} earlier`}
              onPress={() =>
                openList({ [dateOf === 'onset' ? 'onsetTo' : 'to']: addToDay(first.start, -1) })
              }
            />
          )}
        </View>
      </View>
    </SummaryPanel>
  )
}

const styles = StyleSheet.create({
  line: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  foot: { justifyContent: 'space-between', marginVertical: -space.sm },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  swatch: { width: 10, height: 10, borderRadius: 3 },
})
