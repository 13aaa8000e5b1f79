import { CLASSIFICATIONS, type CaseFilter } from '@mcr/domain'
import type { ReactElement } from 'react'
import { MenuChip } from '@/components/ui/MenuChip'
import type { CaseFiltersProps } from './CaseFilters'
import { otherFiltersOf } from './filterWords'

const OFFERED: CaseFilter[] = [
  { category: 'category1' },
  { outcome: 'died' },
  { status: 'returned' },
  { withdrawn: true },
  ...CLASSIFICATIONS.map(classification => ({ classification })),
  { counted: true },
  { counted: false },
  { onTime: false },
  { livesElsewhere: true },
]

/** Adds one of the filters that are needed too seldom for a chip of their own. */
export function MoreFilters({ filter, onChange }: CaseFiltersProps): ReactElement {
  return (
    <MenuChip
      name="More"
      options={OFFERED.flatMap(value =>
        otherFiltersOf(value).map(({ label }) => ({ label, value })),
      )}
      onChange={added => onChange({ ...filter, ...added })}
    />
  )
}
