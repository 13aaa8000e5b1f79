import { ageOn, daysBetween, factsFromId, type ServerCase } from '@mcr/domain'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Tag } from '@/components/ui/Tag'
import { Typography } from '@/components/ui/Typography'
import { fonts, type Tone } from '@/constants/theme'
import { useReference } from '@/hooks/useReference'
import { listedName } from '@/utils/caseFacts'
import { fieldsOf, type ListedCase } from '@/utils/caseOrder'

const DAYS_IN_A_MONTH = 365 / 12

/** The age at diagnosis, in months or days for a baby. */
function ageOf({ patient, diagnosisDate }: ServerCase): string {
  const years = ageOn(diagnosisDate, patient)
  const born = patient.dateOfBirth ?? factsFromId(patient, diagnosisDate)?.dateOfBirth
  const days = born ? daysBetween(born, diagnosisDate) : patient.estimatedAgeDays
  if (years !== 0 || days === null) return String(years ?? '')
  // An estimate in months was rounded to whole days.
  const months = Math.floor((days + 0.5) / DAYS_IN_A_MONTH)
  return months ? `${months} mo` : `${days} d`
}

/** M 34, F 9 mo */
export function sexAndAge(item: ServerCase): string {
  const sex = { female: 'F', male: 'M', unknown: '' }[item.patient.sex]
  return [sex, ageOf(item)].filter(Boolean).join(' ').replace(/ /g, '\u00a0')
}

export function PatientCell({ item }: { item: ListedCase }): ReactElement {
  return (
    <Typography kind="detail" numberOfLines={2} style={styles.name}>
      {listedName(fieldsOf(item).patient)}{' '}
      <Typography kind="meta" muted>
        {'patient' in item && sexAndAge(item)}
      </Typography>
    </Typography>
  )
}

export function TextCell({
  main,
  beneath,
}: {
  main?: string | null
  beneath?: string
}): ReactElement {
  return (
    <>
      <Typography kind="detail" numberOfLines={beneath ? 1 : 2}>
        {main}
      </Typography>
      {Boolean(beneath) && (
        <Typography kind="meta" muted numberOfLines={1}>
          {beneath}
        </Typography>
      )}
    </>
  )
}

export function TagCell(look: { label: string; tone: Tone }): ReactElement {
  return <Tag label={look.label} tone={look.tone} style={styles.tag} />
}

/** The server may know of a condition or facility before this app has fetched it. */
export function useNames(): (item: ListedCase) => { condition: string; facility: string } {
  const { conditionById, facilityById } = useReference()
  return item => ({
    condition:
      conditionById(fieldsOf(item).conditionId)?.name ??
      ('form' in item ? 'No condition yet' : 'Unlisted condition'),
    facility: facilityById(fieldsOf(item).facilityId)?.name ?? 'Unlisted facility',
  })
}

const styles = StyleSheet.create({
  name: { fontFamily: fonts.medium },
  tag: { alignSelf: 'flex-start', maxWidth: '100%' },
})
