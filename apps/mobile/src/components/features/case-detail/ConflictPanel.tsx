import type { CaseForm } from '@mcr/domain'
import type { LocalCase } from '@mcr/offline'
import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { ActionButton } from '@/components/ui/ActionButton'
import { ActionRow } from '@/components/ui/ActionRow'
import { showSnackbar } from '@/components/ui/showSnackbar'
import { Panel } from '@/components/ui/Panel'
import { ConfirmModal } from '@/components/ui/ConfirmModal'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { Typography } from '@/components/ui/Typography'
import type { FieldName } from '@/constants/caseFields'
import { space } from '@/constants/theme'
import { useAttempt } from '@/hooks/useAttempt'
import { useToday } from '@/hooks/useDevice'
import { useWorkspace } from '@/hooks/useWorkspace'
import { differences, reapplied } from '@/utils/conflicts'
import { ConflictRow } from './ConflictRow'

/** The server's copy beside the edits that lost to it, to re-apply field by field or discard. */
export function ConflictPanel({ item, edits }: { item: LocalCase; edits: CaseForm }): ReactElement {
  const workspace = useWorkspace()
  const fields = differences(item.form, edits, useToday())
  // The server's value stands until the user picks their own: it may be a newer correction.
  const [kept, setKept] = useState<FieldName[]>([])
  const [discarding, setDiscarding] = useState(false)
  const { attempt, busy, error } = useAttempt()

  const resolve = (merged: CaseForm | null, outcome: string): Promise<void> =>
    attempt(async () => {
      setDiscarding(false)
      await workspace.resolveConflict(item.id, merged)
      showSnackbar(outcome)
    })
  const reapply = (): Promise<void> =>
    resolve(
      reapplied(item.form, edits, kept),
      item.status === 'submitted' ? 'Edits re-applied' : 'Edits re-applied. Open Edit to submit.',
    )

  return (
    <Panel title="Changed on the server" style={styles.panel}>
      <Typography kind="detail" muted>
        Your edits are not sent: this case changed while you were editing it. Tap each edit of yours
        that should stand.
      </Typography>
      {fields.map(field => (
        <ConflictRow
          key={field.name}
          field={field}
          keepsEdit={kept.includes(field.name)}
          onChoose={keep =>
            setKept([...kept.filter(name => name !== field.name), ...(keep ? [field.name] : [])])
          }
        />
      ))}
      <ErrorNotice message={error} />
      <ActionRow>
        <ActionButton grow look="quiet" label="Discard mine" onPress={() => setDiscarding(true)} />
        <ActionButton grow label="Re-apply" disabled={!kept.length} busy={busy} onPress={reapply} />
      </ActionRow>
      {discarding && (
        <ConfirmModal
          destructive
          title="Discard your edits?"
          message="The case stays as the server has it."
          confirmLabel="Discard edits"
          onConfirm={() => resolve(null, 'Edits discarded')}
          onCancel={() => setDiscarding(false)}
        />
      )}
    </Panel>
  )
}

const styles = StyleSheet.create({ panel: { gap: space.md } })
