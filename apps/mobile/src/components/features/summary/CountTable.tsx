import { useState, type PropsWithChildren, type ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native'
import { ActionButton } from '@/components/ui/ActionButton'
import { Tappable } from '@/components/ui/Tappable'
import { Typography } from '@/components/ui/Typography'
import { palette, size, space } from '@/constants/theme'
import { useIsWide } from '@/hooks/useIsWide'

export interface TableCell {
  text: string
  onPress?: () => void
  strong?: boolean
}

export interface TableRow {
  /** The first names the row. */
  names: TableCell[]
  figures: TableCell[]
}

interface Props {
  label: string
  head: TableRow
  rows: TableRow[]
  /** How many rows show before the user asks for more. */
  firstRows?: number
  /** The least room that a figure and its heading need. */
  figureWidth?: number
}

const MORE_ROWS = 100
const NAME_WIDTH = 96

interface LineProps {
  row: TableRow
  head: TableRow
  figureWidth: number
}

function Line({ row, head, figureWidth }: LineProps): ReactElement {
  const { fontScale } = useWindowDimensions()
  const isHead = row === head
  const widthOf = (cells: TableCell[], each: number): number => cells.length * each * fontScale
  const [names, figures] = useIsWide()
    ? [{ flexBasis: widthOf(row.names, NAME_WIDTH) }, styles.growing]
    : [styles.overFigures, styles.atEnd]
  return (
    <View role="row" style={styles.row}>
      <View style={[styles.group, styles.growing, names]}>
        {row.names.map((cell, index) => (
          <Cell
            key={index}
            role={isHead ? 'columnheader' : index ? 'cell' : 'rowheader'}
            style={row.names.length > 1 ? styles.equal : styles.fitting}
            {...cell}
          >
            <Typography
              kind={isHead ? 'label' : cell.strong ? 'emphasis' : 'detail'}
              muted={isHead}
            >
              {cell.text}
            </Typography>
          </Cell>
        ))}
      </View>
      <View style={[styles.group, { flexBasis: widthOf(row.figures, figureWidth) }, figures]}>
        {row.figures.map((cell, index) => {
          // A phone's screen reader knows nothing of tables, so a figure says what it counts.
          const heading = head.figures[index]?.text.replace(/ [↑↓]/, '')
          const spoken = isHead ? undefined : `${row.names[0]?.text}, ${heading}: ${cell.text}`
          return (
            <Cell
              key={index}
              role={isHead ? 'columnheader' : 'cell'}
              spoken={spoken}
              style={styles.equal}
              {...cell}
            >
              <Typography
                kind={isHead ? 'label' : cell.strong ? 'emphasis' : 'detail'}
                muted={isHead && !cell.strong}
                style={styles.figure}
              >
                {cell.text}
              </Typography>
            </Cell>
          )
        })}
      </View>
    </View>
  )
}

interface CellProps extends PropsWithChildren, TableCell {
  role: 'columnheader' | 'rowheader' | 'cell'
  spoken?: string
  style: ViewStyle
}

function Cell({ role, spoken, style, onPress, children }: CellProps): ReactElement {
  if (!onPress)
    return (
      <View accessible role={role} aria-label={spoken} style={[style, styles.face]}>
        {children}
      </View>
    )
  return (
    <View role={role} style={style}>
      <Tappable aria-label={spoken} onPress={onPress} style={styles.face}>
        {children}
      </Tappable>
    </View>
  )
}

export function CountTable(props: Props): ReactElement {
  const { label, head, rows, firstRows = 12, figureWidth = 54 } = props
  const [shown, setShown] = useState(firstRows)
  const hidden = rows.length - shown
  return (
    <>
      <View role="table" aria-label={label} style={styles.table}>
        {[head, ...rows.slice(0, shown)].map((row, index) => (
          <Line key={index} row={row} head={head} figureWidth={figureWidth} />
        ))}
      </View>
      {hidden > 0 && (
        <ActionButton
          look="link"
          label={hidden > MORE_ROWS ? `Show ${MORE_ROWS} more` : `Show the other ${hidden}`}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  // The gaps between the rows are the rules.
  table: { gap: 1, backgroundColor: palette.line },
  row: { flexDirection: 'row', flexWrap: 'wrap', backgroundColor: palette.card },
  group: { flexShrink: 1, flexDirection: 'row' },
  growing: { flexGrow: 1 },
  // On a phone, a long name takes a line of its own, and the figures keep their columns beneath it.
  overFigures: { alignSelf: 'flex-start', marginBottom: -space.md },
  atEnd: { marginLeft: 'auto' },
  equal: { flex: 1 },
  fitting: { flexGrow: 1, flexShrink: 1 },
  face: {
    flexGrow: 1,
    minHeight: size.denseTarget,
    minWidth: 0,
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
})
