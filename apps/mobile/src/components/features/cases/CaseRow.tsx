import type { LocalCase } from '@mcr/offline'
import { useRouter } from 'expo-router'
import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Panel } from '@/components/ui/Panel'
import { Tappable } from '@/components/ui/Tappable'
import { TitleLine } from '@/components/ui/TitleLine'
import { Typography } from '@/components/ui/Typography'
import { CASE_STATUS } from '@/constants/caseStatus'
import { classificationLook } from '@/constants/classifications'
import { space, type Tone } from '@/constants/theme'
import { usePermission } from '@/hooks/usePermission'
import { listedName, returnReason } from '@/utils/caseFacts'
import { fieldsOf, type ListedCase } from '@/utils/caseOrder'
import { CaseLine } from './CaseLine'

interface Props extends PropsWithChildren {
  item: ListedCase
  /** One more line, such as why the case waits. A returned case shows its reason by itself. */
  remark?: string
  /** In place of opening Case Detail. */
  onPress?: () => void
}

function ownRemark(item: LocalCase): string | undefined {
  if (item.conflict) return 'Changed on the server. Open it to compare your edits.'
  const reason = item.status === 'returned' && returnReason(item.events)
  return reason ? `“${reason}”` : undefined
}

/** Nearly all of the cases that an official sees are submitted, so hers show their classification. */
export function useCaseTag(): (item: ListedCase) => { label: string; tone: Tone } {
  const oversees = usePermission('oversee')
  return item => {
    if ('form' in item) return CASE_STATUS[item.status]
    if (item.withdrawalReason) return { label: 'Withdrawn', tone: 'neutral' }
    return oversees && item.status === 'submitted'
      ? classificationLook(item.classification)
      : CASE_STATUS[item.status]
  }
}

/** A case in a list. Children, such as buttons, sit beneath the part that opens it. */
export function CaseRow({ item, remark, onPress, children }: Props): ReactElement {
  const router = useRouter()
  const tagOf = useCaseTag()
  const local = 'form' in item
  const lastLine = remark ?? (local ? ownRemark(item) : undefined)
  return (
    <Panel>
      <Tappable
        onPress={onPress ?? (() => router.navigate(`/case/${item.id}`))}
        style={styles.summary}
      >
        <TitleLine title={listedName(fieldsOf(item).patient)} tag={tagOf(item)} />
        <CaseLine item={item} />
        {lastLine !== undefined && (
          <Typography kind="detail" numberOfLines={6}>
            {lastLine}
          </Typography>
        )}
      </Tappable>
      {children}
    </Panel>
  )
}

const styles = StyleSheet.create({
  // The card's padding takes the tap too.
  summary: { gap: space.xs, margin: -space.lg, padding: space.lg },
})
