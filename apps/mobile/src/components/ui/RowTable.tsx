import { useState, type ReactElement, type ReactNode } from 'react'
import { Pressable, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native'
import { palette, size, space } from '@/constants/theme'
import { Icon } from './Icon'
import { rowKeys } from './rowKeys'
import { Tappable } from './Tappable'
import { TickBox, type TickBoxProps } from './TickBox'
import { Typography } from './Typography'

export interface Column<Item> {
  title: string
  /** The narrowest that it can be. */
  width: number
  /** Takes a share of the room that is left over. */
  grows?: boolean
  alignEnd?: boolean
  /** Where not all fit, the columns with the highest of these go first. The others always stay. */
  dispensable?: number
  cell: (item: Item) => ReactNode
  sorted?: 'asc' | 'desc'
  onSort?: () => void
}

interface Props<Item> {
  label: string
  /** The first names the row, and opens it. */
  columns: Column<Item>[]
  items: Item[]
  openId: string | undefined
  /** Undefined closes the open row. */
  onOpen: (id: string | undefined) => void
  /** Puts a box to tick before the headings and before each row. */
  ticks?: { all: TickBoxProps; of: (item: Item) => TickBoxProps }
  onEndReached?: () => void
  /** What is loading, missing or wrong. */
  below?: ReactNode
}

const ROWS_AT_A_TIME = 50

function columnsThatFit<Item>(columns: Column<Item>[], room: number): Column<Item>[] {
  const needed = columns.reduce((sum, { width }) => sum + width, 0)
  const first = Math.max(...columns.map(({ dispensable = 0 }) => dispensable))
  if (needed <= room || first === 0) return columns
  return columnsThatFit(
    columns.filter(({ dispensable }) => dispensable !== first),
    room,
  )
}

const frameOf = <Item,>({ width, grows, alignEnd }: Column<Item>): ViewStyle => ({
  flexBasis: width,
  flexGrow: grows ? 1 : 0,
  flexShrink: grows ? 1 : 0,
  alignItems: alignEnd ? 'flex-end' : 'stretch',
})

/** A long table whose rows open. Tab passes through one row, and the arrow keys reach the others. */
export function RowTable<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { label, items, openId, onOpen, ticks, onEndReached, below } = props
  const [room, setRoom] = useState(Infinity)
  const [drawn, setDrawn] = useState(ROWS_AT_A_TIME)
  const [focusedId, setFocusedId] = useState<string>()
  const columns = columnsThatFit(props.columns, room - (ticks ? size.denseTarget : 0))
  const rows = items.slice(0, drawn)
  const tabStop = rows.find(({ id }) => id === (openId ?? focusedId)) ?? rows[0]
  const keys = rowKeys({
    onMove: place => openId && onOpen(rows[place]?.id),
    onEscape: () => onOpen(undefined),
  })
  return (
    <View
      style={styles.fill}
      // A browser gives a hidden screen no width.
      onLayout={({ nativeEvent }) => setRoom(before => nativeEvent.layout.width || before)}
    >
      <View role="table" aria-label={label} style={styles.table}>
        <View role="row" style={styles.row}>
          {ticks && (
            <View role="columnheader">
              <TickBox {...ticks.all} />
            </View>
          )}
          {columns.map(column => (
            <Heading key={column.title} column={column} />
          ))}
        </View>
        <ScrollView
          role="rowgroup"
          {...keys}
          scrollEventThrottle={100}
          onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
            if (contentOffset.y + 2 * layoutMeasurement.height <= contentSize.height) return
            setDrawn(rows.length + ROWS_AT_A_TIME)
            if (rows.length === items.length) onEndReached?.()
          }}
        >
          {rows.map(item => {
            const tabIndex = item === tabStop ? 0 : -1
            const open = (): void => onOpen(item.id)
            return (
              <Pressable
                key={item.id}
                role="row"
                accessible={false}
                tabIndex={-1}
                onPress={open}
                style={[styles.row, item.id === openId && styles.open]}
              >
                {ticks && (
                  <View role="cell">
                    <TickBox
                      {...ticks.of(item)}
                      tabIndex={tabIndex}
                      onFocus={() => setFocusedId(item.id)}
                    />
                  </View>
                )}
                {columns.map((column, place) => (
                  <View key={column.title} role="cell" style={[styles.cell, frameOf(column)]}>
                    {place === 0 ? (
                      <Tappable
                        aria-current={item.id === openId}
                        tabIndex={tabIndex}
                        onFocus={() => setFocusedId(item.id)}
                        onPress={open}
                        style={styles.opener}
                      >
                        {column.cell(item)}
                      </Tappable>
                    ) : (
                      column.cell(item)
                    )}
                  </View>
                ))}
              </Pressable>
            )
          })}
          {rows.length > 0 && (
            <View role="row">
              <View role="cell">{below}</View>
            </View>
          )}
        </ScrollView>
      </View>
      {rows.length === 0 && below}
    </View>
  )
}

function Heading<Item>({ column }: { column: Column<Item> }): ReactElement {
  const { title, sorted, onSort } = column
  const words = (
    <Typography kind="label" muted={!sorted}>
      {title}
    </Typography>
  )
  return (
    <View
      role="columnheader"
      aria-sort={sorted && `${sorted}ending`}
      style={[styles.cell, frameOf(column)]}
    >
      {onSort ? (
        <Tappable
          repeatable
          aria-label={`Sort by ${title.toLowerCase()}`}
          onPress={onSort}
          style={styles.sorter}
        >
          {words}
          {sorted && <Icon name={sorted === 'asc' ? 'arrow-up' : 'arrow-down'} size={14} />}
        </Tappable>
      ) : (
        words
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1, gap: space.sm },
  table: { flexShrink: 1 },
  row: {
    minHeight: size.denseTarget,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
  },
  open: { backgroundColor: palette.accentWash },
  cell: { paddingHorizontal: space.sm },
  opener: { minHeight: size.denseTarget },
  sorter: {
    minHeight: size.denseTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
  },
})
