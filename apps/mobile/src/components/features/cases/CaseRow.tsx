import { useRouter } from 'expo-router'
import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Panel } from '@/components/ui/Panel'
import { Tappable } from '@/components/ui/Tappable'
import { TitleLine } from '@/components/ui/TitleLine'
import { Typography } from '@/components/ui/Typography'
import { CASE_STATUS, caseTag, WITHDRAWN } from '@/constants/caseStatus'
import { classificationLook } from '@/constants/classifications'
import { space, type Tone } from '@/constants/theme'
import { usePermission } from '@/hooks/usePermission'
import { listedName } from '@/utils/caseFacts'
import { fieldsOf, type ListedCase } from '@/utils/caseOrder'
import { CaseLine } from './CaseLine'
import { CaseRemark } from './CaseRemark'

interface Props extends PropsWithChildren {
  item: ListedCase
  /** Where and by whom a colleague's case was notified. */
  origin?: string
  /** In place of opening Case Detail. */
  onPress?: () => void
}

/** Nearly all of the cases that an official sees are submitted, so hers show their classification. */
export function useCaseTag(): (item: ListedCase) => { label: string; tone: Tone } {
  const oversees = usePermission('oversee')
  return item => {
    if ('form' in item) return caseTag(item)
    if (item.withdrawalReason) return WITHDRAWN
    return oversees && item.status === 'submitted'
      ? classificationLook(item.classification)
      : CASE_STATUS[item.status]
  }
}

/** A case in a list. Children, such as buttons, sit beneath the part that opens it. */
export function CaseRow({ item, origin, onPress, children }: Props): ReactElement {
  const router = useRouter()
  const tagOf = useCaseTag()
  return (
    <Panel>
      <Tappable
        onPress={onPress ?? (() => router.navigate(`/case/${item.id}`))}
        style={styles.summary}
      >
        <TitleLine title={listedName(fieldsOf(item).patient)} tag={tagOf(item)} />
        <CaseLine item={item} />
        {'form' in item && <CaseRemark item={item} />}
        {origin !== undefined && <Typography kind="detail">{origin}</Typography>}
      </Tappable>
      {children}
    </Panel>
  )
}

const styles = StyleSheet.create({
  // The card's padding takes the tap too.
  summary: { gap: space.xs, margin: -space.lg, padding: space.lg },
})
