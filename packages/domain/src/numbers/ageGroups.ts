export const AGE_GROUPS = [
  'under1',
  '1to4',
  '5to14',
  '15to44',
  '45to64',
  '65plus',
  'unknown',
] as const

export type AgeGroup = (typeof AGE_GROUPS)[number]

/** Whole years at diagnosis, both ends included. Only `unknown` has neither end. */
export const AGE_RANGES: Record<AgeGroup, { label: string; from?: number; to?: number }> = {
  under1: { label: 'Under 1', to: 0 },
  '1to4': { label: '1 to 4', from: 1, to: 4 },
  '5to14': { label: '5 to 14', from: 5, to: 14 },
  '15to44': { label: '15 to 44', from: 15, to: 44 },
  '45to64': { label: '45 to 64', from: 45, to: 64 },
  '65plus': { label: '65 and over', from: 65 },
  unknown: { label: 'Age not known' },
}
