import { epidemiologicalWeek, midnightOf } from '@mcr/domain'
import { COUNTED_CLASSIFICATIONS, type Bar, type Summary } from '@mcr/domain/summary'
import { scaleBand, scaleLinear } from 'd3-scale'
import { Fragment, useState, type ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import Svg, { Line, Rect, Text as SvgText, type RectProps } from 'react-native-svg'
import { chartInks, fonts, palette } from '@/constants/theme'
import { casesInWords, figure } from '@/utils/figures'
import { barInWords, dayAndMonth } from './numberWords'

interface Props {
  summary: Pick<Summary, 'curve' | 'per' | 'dateOf'>
  height: number
  picked?: Bar
  /** With these, the bars answer a pointer. */
  onHover?: (bar: Bar) => void
  onPress?: (bar: Bar) => void
}

const LABEL = { fontFamily: fonts.regular, fontSize: 11, fill: palette.secondary }
const OUTLINE = { fill: 'none', stroke: palette.text, strokeWidth: 2 }
const LINE_HEIGHT = 14
const DIGIT_WIDTH = 7
const DATE_WIDTH = 56
const GAP = 8

export const curveTitle = ({ per, dateOf }: Props['summary']): string =>
  `Cases by ${per} of ${dateOf}`

function curveInWords(summary: Props['summary']): string {
  const [highest] = [...summary.curve].sort((first, second) => second.total - first.total)
  const peak = highest?.total
    ? `Highest: ${barInWords(highest.start, summary.per)}, with ${casesInWords(highest.total)}`
    : 'No cases'
  return `Bar chart. ${curveTitle(summary)}. ${peak}.`
}

/** Whole weeks apart where days are too narrow to name each, and starting on a Monday. */
function namedBars({ curve, per }: Props['summary'], barWidth: number): Bar[] {
  const apart = Math.ceil(DATE_WIDTH / barWidth)
  if (per === 'week' || apart <= 2) return curve.filter((_, index) => index % apart === 0)
  const mondays = curve.filter(bar => midnightOf(bar.start).day() === 1)
  return mondays.filter((_, index) => index % Math.ceil(apart / 7) === 0)
}

/** Touching bars, stacked from confirmed up to suspected, and so from dark to light. */
export function EpidemicCurve({ summary, height, picked, onHover, onPress }: Props): ReactElement {
  const { curve, per } = summary
  const [width, setWidth] = useState(0)
  const most = Math.max(4, ...curve.map(bar => bar.total))
  const left = figure(most).length * DIGIT_WIDTH + GAP
  const foot = height - GAP - LINE_HEIGHT * (per === 'week' ? 2 : 1)
  const y = scaleLinear([0, most], [foot, LINE_HEIGHT + GAP])
  const x = scaleBand(
    curve.map(bar => bar.start),
    [left, Math.max(left + 1, width)],
  )
  const leftOf = (bar: Bar): number => x(bar.start) ?? 0
  const seam = Math.min(1, x.step() / 6)
  const spansYears = curve.length > (per === 'week' ? 54 : 366)
  const arriving = curve.find(bar => bar.arriving)

  const boxOf = (bar: Bar, from: number, to: number): RectProps => ({
    x: leftOf(bar),
    y: y(to),
    width: x.step() - seam,
    height: y(from) - y(to),
  })

  const stackOf = (bar: Bar): ReactElement[] =>
    COUNTED_CLASSIFICATIONS.filter(kind => bar[kind]).map((kind, index, kinds) => {
      const below = kinds.slice(0, index).reduce((sum, lower) => sum + bar[lower], 0)
      const box = boxOf(bar, below, below + bar[kind])
      return <Rect key={bar.start + kind} {...box} fill={chartInks[kind]} />
    })

  function nameOf(bar: Bar): ReactElement[] {
    const middle = leftOf(bar) + x.step() / 2
    const week = per === 'week' ? [`Week ${epidemiologicalWeek(bar.start).week}`] : []
    const date = spansYears ? midnightOf(bar.start).format('MMM YYYY') : dayAndMonth(bar.start)
    const half = DATE_WIDTH * 0.45
    return [...week, date].map((line, index) => (
      <SvgText
        key={bar.start + line}
        {...LABEL}
        x={Math.min(Math.max(middle, half), width - half)}
        y={foot + (index + 1) * LINE_HEIGHT + 2}
        textAnchor="middle"
      >
        {line}
      </SvgText>
    ))
  }

  return (
    <View
      accessible
      role="img"
      aria-label={curveInWords(summary)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height }}
    >
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {arriving && (
          <>
            <Rect x={leftOf(arriving)} width={width} height={foot} fill={palette.page} />
            <SvgText {...LABEL} x={width - 4} y={LINE_HEIGHT} textAnchor="end">
              Still arriving
            </SvgText>
          </>
        )}
        {y.ticks(3).map(tick => (
          <Fragment key={tick}>
            <Line x1={left} x2={width} y1={y(tick)} y2={y(tick)} stroke={palette.line} />
            <SvgText {...LABEL} x={left - GAP} y={y(tick) + 4} textAnchor="end">
              {figure(tick)}
            </SvgText>
          </Fragment>
        ))}
        {curve.flatMap(stackOf)}
        {picked && <Rect {...boxOf(picked, 0, picked.total)} {...OUTLINE} />}
        {namedBars(summary, x.step()).flatMap(nameOf)}
      </Svg>
      {onPress && (
        // For pointers alone. A keyboard or a screen reader has the same figures as a table.
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.targets, { left }]}>
          {curve.map(bar => (
            <Pressable
              key={bar.start}
              tabIndex={-1}
              onHoverIn={() => onHover?.(bar)}
              onPress={() => onPress(bar)}
              style={styles.target}
            />
          ))}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  targets: { flexDirection: 'row' },
  target: { flex: 1 },
})
