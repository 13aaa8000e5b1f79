import { FIELDS, maskId, valueAt, valueInWords, type FieldPath, type ServerCase } from '@mcr/domain'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Typography } from '@/components/ui/Typography'
import { classificationLook } from '@/constants/classifications'
import { palette, space, tones } from '@/constants/theme'
import { useIsWide } from '@/hooks/useIsWide'
import { useReference } from '@/hooks/useReference'
import { listedName } from '@/utils/caseFacts'

/** What tells two patients apart, and then two illnesses of one patient. */
const COMPARED: FieldPath[] = [
  'patient.sex',
  'patient.dateOfBirth',
  'patient.estimatedAgeYears',
  'patient.estimatedAgeDays',
  'patient.idNumber',
  'patient.folderNumber',
  'patient.address',
  'patient.phone',
  'facilityId',
  'conditionId',
  'onsetDate',
  'diagnosisDate',
  'labResult',
  'outcome',
  'withdrawalReason',
]

/** Two cases in two columns. A row in which they differ is tinted, and says so. */
export function SideBySide({ cases }: { cases: [ServerCase, ServerCase] }): ReactElement {
  const lookUps = useReference()
  const labelWidth = useIsWide() ? styles.beside : styles.above
  const rowOf = (
    label: string,
    wordsOf: (item: ServerCase) => string,
    shown = (words: string) => words,
  ) => {
    const values = cases.map(wordsOf)
    return {
      label,
      values: values.map(words => words && shown(words)),
      differs: values.every(Boolean) && values[0] !== values[1],
    }
  }
  const rows = [
    rowOf('Name', item => listedName(item.patient)),
    ...COMPARED.map(path =>
      rowOf(
        FIELDS[path].label,
        item => valueInWords(path, valueAt(item, path), lookUps),
        path === 'patient.idNumber' ? maskId : undefined,
      ),
    ),
    rowOf('Classification', item => classificationLook(item.classification).label),
  ].filter(({ values }) => values.some(Boolean))

  return (
    <View role="table" aria-label="The two cases">
      <View role="row" style={styles.row}>
        <View role="cell" style={labelWidth} />
        {cases.map(({ id, reference }, place) => (
          <View key={id} role="columnheader" style={styles.value}>
            <Typography kind="emphasis">{place ? 'The other' : 'This case'}</Typography>
            <Typography kind="meta" muted>
              {reference}
            </Typography>
          </View>
        ))}
      </View>
      {rows.map(({ label, values, differs }, row) => (
        <View key={row} role="row" style={[styles.row, differs && styles.differs]}>
          <Typography
            role="rowheader"
            kind="meta"
            muted
            color={differs ? tones.warning.ink : undefined}
            style={labelWidth}
          >
            {differs ? `${label} differs` : label}
          </Typography>
          {values.map((words, place) => (
            <Typography key={place} role="cell" kind="detail" muted={!words} style={styles.value}>
              {words || 'Not given'}
            </Typography>
          ))}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
  },
  differs: { backgroundColor: tones.warning.fill },
  above: { width: '100%' },
  beside: { width: '30%' },
  value: { flex: 1 },
})
