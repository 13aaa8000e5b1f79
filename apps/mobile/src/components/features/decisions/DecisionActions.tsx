import type { CaseRecord } from '@mcr/domain'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { NOTE_ADVICE } from '@/components/features/attention/AttentionParts'
import { clearsOnAcknowledging, mustBeClassified } from '@/components/features/attention/reasons'
import { useAcknowledge } from '@/components/features/attention/useAcknowledge'
import { ActionButton } from '@/components/ui/ActionButton'
import { IconButton } from '@/components/ui/IconButton'
import { showSnackbar } from '@/components/ui/showSnackbar'
import { space } from '@/constants/theme'
import { useServerAccess } from '@/hooks/useServerAccess'
import { useSettled } from '@/hooks/useSettled'
import { useWorkspaceState } from '@/hooks/useWorkspace'
import type { CaseSeen } from '@/services/api/decisions'
import { NoteModal } from './NoteModal'
import { ReturnCase } from './ReturnCase'
import { useCaseRecord, useMayDecide } from './useDecision'

/** A version that came more recently than this may have arrived as she reached for the button. */
const TIME_TO_READ_MS = 2000

export function DecisionActions({ id }: { id: string }): ReactElement | null {
  const record = useCaseRecord(id)
  const decides = useMayDecide(record)
  const userId = useWorkspaceState(state => state.user.id)
  if (!record || !decides) return null
  const unseen = !mustBeClassified(record) && (clearsOnAcknowledging(record) || !record.seen)
  const returnable =
    record.status === 'submitted' && !record.withdrawalReason && record.assigneeId !== userId
  return (
    <View style={styles.row}>
      {returnable && <ReturnCase record={record} style={styles.button} />}
      {unseen && <AcknowledgeCase record={record} />}
    </View>
  )
}

function AcknowledgeCase({ record }: { record: CaseRecord }): ReactElement {
  const { mutate, mutateAsync, isPending } = useAcknowledge()
  const offline = useServerAccess() !== 'open'
  const seen = { id: record.id, version: useSettled(record.version, TIME_TO_READ_MS) }
  const [noting, setNoting] = useState<CaseSeen>()
  return (
    <>
      <IconButton
        label="Add a note for the reporter"
        icon="chatbubble-ellipses-outline"
        disabled={offline}
        onPress={() => setNoting(seen)}
      />
      <ActionButton
        grow
        label="Acknowledge"
        busy={isPending}
        disabled={offline}
        onPress={() =>
          mutate(
            { cases: [seen] },
            { onError: ({ message }) => showSnackbar(`Acknowledgement not confirmed. ${message}`) },
          )
        }
        style={styles.button}
      />
      <NoteModal
        open={noting !== undefined}
        title="Acknowledge with a note"
        message={NOTE_ADVICE}
        field="note"
        confirmLabel="Acknowledge"
        send={note =>
          mutateAsync({ cases: [noting ?? seen], note }).then(([taken]) => taken ?? null)
        }
        onClose={() => setNoting(undefined)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  // Narrow enough for all three to share a line on a small phone.
  button: { flexBasis: 'auto', paddingHorizontal: space.sm },
})
