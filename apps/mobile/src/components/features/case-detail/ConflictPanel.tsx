import { withEdits, type CaseForm, type FieldPath } from '@mcr/domain'
import { canEdit, editsIn, type Conflict, type LocalCase } from '@mcr/offline'
import { useMutation } from '@tanstack/react-query'
import { useRouter } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { ActionButton } from '@/components/ui/ActionButton'
import { ActionRow } from '@/components/ui/ActionRow'
import { ConfirmModal } from '@/components/ui/ConfirmModal'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { Panel } from '@/components/ui/Panel'
import { showSnackbar } from '@/components/ui/showSnackbar'
import { Typography } from '@/components/ui/Typography'
import { space } from '@/constants/theme'
import { useToday } from '@/hooks/useDevice'
import { useWorkspace } from '@/hooks/useWorkspace'
import { ConflictRow } from './ConflictRow'

/** The user's edits beside the server's copy. Those that she re-applies go to Review, unsent. */
export function ConflictPanel({ item }: { item: LocalCase }): ReactElement | null {
  const { conflict, lineage } = item
  // Choices made against one copy say nothing about the next.
  return (
    conflict && <Choices key={`${lineage} ${conflict.lineage}`} item={item} conflict={conflict} />
  )
}

function Choices({ item, conflict }: { item: LocalCase; conflict: Conflict }): ReactElement {
  const workspace = useWorkspace()
  const router = useRouter()
  const edits = editsIn(conflict, item.form, useToday())
  const [choices, setChoices] = useState<Partial<Record<FieldPath, boolean>>>({})
  // Where both sides changed a field, the server's value stands until she picks her own.
  const chosen = edits.filter(({ key, clashes }) => choices[key] ?? !clashes)
  const [discarding, setDiscarding] = useState(false)

  const { mutate, isPending, error } = useMutation({
    async mutationFn(merged: CaseForm | null) {
      setDiscarding(false)
      await workspace.resolveConflict(item.id, merged)
      if (!merged) return showSnackbar('Edits discarded')
      const resolved = await workspace.findCase(item.id)
      if (resolved?.edited && canEdit(resolved)) router.navigate(`/record/${item.id}`)
    },
  })

  return (
    <Panel title="Changed on the server" style={styles.panel}>
      <Typography kind="detail" muted>
        Your edits are not sent, since the server has another version of this case. Choose what
        should stand. You will see the result before it is sent.
      </Typography>
      {edits.map(edit => (
        <ConflictRow
          key={edit.key}
          edit={edit}
          isChosen={chosen.includes(edit)}
          onChoose={keep => setChoices({ ...choices, [edit.key]: keep })}
        />
      ))}
      <ErrorNotice message={error?.message} />
      <ActionRow>
        <ActionButton grow look="quiet" label="Discard mine" onPress={() => setDiscarding(true)} />
        <ActionButton
          grow
          label="Re-apply"
          disabled={!chosen.length}
          busy={isPending}
          onPress={() => mutate(withEdits(item.form, conflict.form, chosen))}
        />
      </ActionRow>
      {discarding && (
        <ConfirmModal
          destructive
          title="Discard your edits?"
          message="The case stays as the server has it."
          confirmLabel="Discard edits"
          onConfirm={() => mutate(null)}
          onCancel={() => setDiscarding(false)}
        />
      )}
    </Panel>
  )
}

const styles = StyleSheet.create({ panel: { gap: space.md } })
