import { AGE_RANGES, SEXES } from '@mcr/domain'
import type { ReactElement } from 'react'
import { CountTable } from './CountTable'
import { countCell, SummaryPanel, type PartProps } from './SummaryPanel'
import { useOpenList } from './useOpenList'

const HEADINGS = { female: 'Female', male: 'Male', unknown: 'Sex not known' }

/** The row and the column of unknowns show whenever they have a case, so the table always adds up. */
export function AgeTable({ query, summary: { byAge } }: PartProps): ReactElement {
  const openList = useOpenList(query)
  const sexes = SEXES.filter(sex => sex !== 'unknown' || byAge.some(row => row.unknown))
  const ages = byAge.filter(row => row.ageGroup !== 'unknown' || SEXES.some(sex => row[sex]))
  return (
    <SummaryPanel title="Age and sex">
      <CountTable
        label="Age and sex"
        head={{
          names: [{ text: 'Age' }],
          figures: [...sexes.map(sex => ({ text: HEADINGS[sex] })), { text: 'Deaths' }],
        }}
        rows={ages.map(({ ageGroup, deaths, ...cases }) => ({
          names: [{ text: AGE_RANGES[ageGroup]?.label ?? ageGroup }],
          figures: [
            ...sexes.map(sex => countCell(cases[sex], () => openList({ ageGroup, sex }))),
            countCell(deaths, () => openList({ ageGroup, death: true })),
          ],
        }))}
      />
    </SummaryPanel>
  )
}
