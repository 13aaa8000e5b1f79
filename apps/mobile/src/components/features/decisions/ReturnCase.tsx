import type { CaseRecord } from '@mcr/domain'
import { useState, type ReactElement } from 'react'
import type { ViewStyle } from 'react-native'
import { ActionButton } from '@/components/ui/ActionButton'
import { useServerAccess } from '@/hooks/useServerAccess'
import { NoteModal } from './NoteModal'
import { ReassignSheet } from './ReassignSheet'
import { useDecision } from './useDecision'

/** Sends a case back to its reporter, or first to a colleague if she can no longer receive it. */
export function ReturnCase({
  record,
  style,
}: {
  record: CaseRecord
  style: ViewStyle
}): ReactElement {
  const decide = useDecision()
  const access = useServerAccess()
  // A version that arrives behind the dialog has not been read, so it is not the one returned.
  const [seen, setSeen] = useState<CaseRecord | null>(null)
  const { fullName, reachable } = record.assignee
  return (
    <>
      <ActionButton
        grow
        look="quiet"
        label="Return case"
        disabled={access !== 'open'}
        onPress={() => setSeen(record)}
        style={style}
      />
      {seen && !reachable && (
        <ReassignSheet
          seen={seen}
          message={`${fullName} can no longer receive this case. Choose who should correct it.`}
          onClose={setSeen}
        />
      )}
      <NoteModal
        open={seen !== null && reachable}
        destructive
        title="Return this case?"
        message={`${fullName} sees your reason, corrects the case and submits it again.`}
        confirmLabel="Return"
        field="reason"
        whenMissing="Say what must be corrected"
        send={(reason = '') =>
          decide({
            seen: seen ?? record,
            decision: { action: 'return', reason },
            words: ['Case returned', 'Not returned'],
          })
        }
        onClose={() => setSeen(null)}
      />
    </>
  )
}
