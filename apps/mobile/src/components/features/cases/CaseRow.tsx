import type { ServerCase } from '@mcr/domain'
import type { LocalCase } from '@mcr/offline'
import { useRouter } from 'expo-router'
import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Panel } from '@/components/ui/Panel'
import { Tappable } from '@/components/ui/Tappable'
import { TitleLine } from '@/components/ui/TitleLine'
import { Typography } from '@/components/ui/Typography'
import { CASE_STATUS } from '@/constants/caseStatus'
import { space } from '@/constants/theme'
import { listedName, returnReason } from '@/utils/caseFacts'
import { CaseLine } from './CaseLine'

interface Props extends PropsWithChildren {
  item: LocalCase | ServerCase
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

/** A case in a list. Children, such as buttons, sit beneath the part that opens it. */
export function CaseRow({ item, remark, onPress, children }: Props): ReactElement {
  const router = useRouter()
  const local = 'form' in item
  const lastLine = remark ?? (local ? ownRemark(item) : undefined)
  return (
    <Panel>
      <Tappable
        onPress={onPress ?? (() => router.navigate(`/case/${item.id}`))}
        style={styles.summary}
      >
        <TitleLine
          title={listedName((local ? item.form : item).patient)}
          tag={CASE_STATUS[item.status]}
        />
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
