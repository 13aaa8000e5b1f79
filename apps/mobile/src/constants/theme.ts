import type { TextStyle, ViewStyle } from 'react-native'

export const palette = {
  accent: '#15803D',
  accentTint: '#DCFCE7',
  /** The open row of a table. */
  accentWash: '#F0FDF4',
  page: '#F3F4F6',
  card: '#FFFFFF',
  line: '#E5E7EB',
  chipEdge: '#D1D5DB',
  /** A field's edge needs 3:1 against the card to be seen in sunlight. */
  fieldEdge: '#8B93A1',
  text: '#111827',
  secondary: '#4B5563',
  error: '#B91C1C',
  onAccent: '#FFFFFF',
  scrim: 'rgba(17, 24, 39, 0.5)',
} as const

/** Ink on fill, each pair at 4.5:1 or more. */
export const tones = {
  neutral: { ink: '#374151', fill: '#E5E7EB' },
  good: { ink: '#166534', fill: '#DCFCE7' },
  warning: { ink: '#92400E', fill: '#FEF3C7' },
  danger: { ink: '#991B1B', fill: '#FEE2E2' },
  info: { ink: '#1E40AF', fill: '#DBEAFE' },
  attention: { ink: '#5B21B6', fill: '#EDE9FE' },
} as const

export type Tone = keyof typeof tones

/** Three steps of lightness, which stay apart without colour. */
export const chartInks = {
  confirmed: '#14532D',
  probable: '#22A355',
  suspected: '#A7D9B8',
} as const

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
} as const

export const typeScale = {
  figure: { fontFamily: fonts.semibold, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: fonts.semibold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  section: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  control: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  emphasis: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  meta: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const
export const radius = { control: 12, card: 16, dialog: 24, round: 999 } as const
export const size = {
  target: 48,
  /** A table's row, or a chip beside it. */
  denseTarget: 44,
  field: 56,
  column: 640,
  sideNavigation: 228,
  /** The open case beside a table. */
  pane: 392,
  /** The smallest window that has side navigation. */
  wide: { width: 900, height: 480 },
} as const

export const cardShadow: ViewStyle = { boxShadow: '0 4px 10px rgba(0, 0, 0, 0.04)' }

/** Keeps content to a readable width on a tablet or desktop. */
export const column: ViewStyle = { width: '100%', maxWidth: size.column, alignSelf: 'center' }
