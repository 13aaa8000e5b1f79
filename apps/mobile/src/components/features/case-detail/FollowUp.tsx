import { isEditable, requiredTextField, TEXT_LIMITS, type FieldPath } from '@mcr/domain'
import { canEdit, canTakeBack, type LocalCase } from '@mcr/offline'
import { useRouter } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { z } from 'zod'
import { ReasonModal } from '@/components/react-hook-form/ReasonModal'
import { Notice } from '@/components/ui/Notice'
import { showFailure, showSnackbar } from '@/components/ui/showSnackbar'
import { Tile, TilePanel } from '@/components/ui/Tile'
import { usePrintCase } from '@/hooks/usePrintCase'
import { useReference } from '@/hooks/useReference'
import type { ShownCase } from '@/hooks/useShownCase'
import { useWorkspace } from '@/hooks/useWorkspace'
import { ReportDeath } from './ReportDeath'

const withdrawalSchema = z.object({
  reason: requiredTextField(TEXT_LIMITS.longText, 'Say why you withdraw it'),
})

/** What a reporter can do about her own case. */
export function FollowUp({ shown, item }: { shown: ShownCase; item: LocalCase }): ReactElement {
  const router = useRouter()
  const workspace = useWorkspace()
  const print = usePrintCase(shown)
  const [dialog, setDialog] = useState<'death' | 'withdrawal'>()
  const { id, form, status } = item
  const urgent = useReference().conditionById(form.conditionId)?.category === 'category1'
  const traced = urgent && item.facts?.counted !== false

  const mayHaveArrived = item.reference !== null || (status !== 'draft' && !canTakeBack(item))
  const amendable = mayHaveArrived && !item.conflict && !item.reassigned
  const standing = amendable && !form.withdrawalReason
  // A failed or returned case has Edit at the foot instead.
  const followable = standing && !isEditable(status)
  const updatable = followable && canEdit(item)
  const awaitsResult = !form.labResult || form.labResult === 'pending'
  const update = (field?: FieldPath): void =>
    router.navigate({ pathname: '/record/[id]', params: { id, field } })
  const close = (): void => setDialog(undefined)

  return (
    <>
      <TilePanel>
        {canTakeBack(item) && (
          <Tile
            label="Take back"
            icon="arrow-undo-outline"
            onPress={() =>
              workspace.takeBack(id).then(() => showSnackbar('Taken back'), showFailure)
            }
          />
        )}
        {updatable && <Tile label="Update" icon="create-outline" onPress={() => update()} />}
        {updatable && awaitsResult && (
          <Tile label="Add result" icon="flask-outline" onPress={() => update('labResult')} />
        )}
        {followable && form.outcome !== 'died' && (
          <Tile label="Report a death" icon="pulse-outline" onPress={() => setDialog('death')} />
        )}
        <Tile label="Print" icon="print-outline" onPress={print} />
        {standing && (
          <Tile
            label="Withdraw"
            icon="close-circle-outline"
            onPress={() => setDialog('withdrawal')}
          />
        )}
        {amendable && !standing && (
          <Tile
            label="Undo withdrawal"
            icon="refresh-outline"
            onPress={() => workspace.amend(id, { withdrawalReason: '' }).catch(showFailure)}
          />
        )}
      </TilePanel>
      {updatable && traced && !form.patient.institution && !form.travelHistory && (
        <Notice
          tone="info"
          icon="information-circle-outline"
          title="Help the team trace contacts"
          message="Add the patient’s school or workplace, and any travel."
          onPress={() => update('patient.institution')}
        />
      )}
      {dialog === 'death' && <ReportDeath item={item} onClose={close} />}
      <ReasonModal
        open={dialog === 'withdrawal'}
        title="Withdraw this case?"
        message="It stays on record, marked as withdrawn, and is no longer counted. You can undo this."
        confirmLabel="Withdraw case"
        schema={withdrawalSchema}
        send={withdrawalReason => workspace.amend(id, { withdrawalReason })}
        onClose={close}
      />
    </>
  )
}
