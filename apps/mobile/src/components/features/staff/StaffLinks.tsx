import { countOf, type Facility } from '@mcr/domain'
import type { StaffDetail } from '@mcr/domain/staff'
import { useState, type ReactElement } from 'react'
import { facilityList } from '@/components/features/facilities/facilityList'
import { FacilityLines } from '@/components/features/profile/FacilityLines'
import { ActionButton } from '@/components/ui/ActionButton'
import { ConfirmModal } from '@/components/ui/ConfirmModal'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { Panel } from '@/components/ui/Panel'
import { SearchSheet } from '@/components/ui/SearchSheet'
import { showSnackbar } from '@/components/ui/showSnackbar'
import { Typography } from '@/components/ui/Typography'
import { useReference } from '@/hooks/useReference'
import { useServerAccess } from '@/hooks/useServerAccess'
import { useRemoveLink } from '@/hooks/useStaff'

const TITLE = 'Linked facilities'

interface Props {
  member: StaffDetail
  /** With no link left in the approver's scope, the person may be out of her view. */
  onLastRemoved: () => void
}

export function StaffLinks({ member, onLastRemoved }: Props): ReactElement {
  const { facilityById } = useReference()
  const access = useServerAccess()
  const remove = useRemoveLink(member.id)
  const [choosing, setChoosing] = useState(false)
  const [chosen, setChosen] = useState<Facility>()
  const facilities = member.facilityIds.flatMap(id => facilityById(id) ?? [])
  const elsewhere = member.linkCount - member.facilityIds.length
  function begin(): void {
    remove.reset()
    if (facilities.length > 1) setChoosing(true)
    else setChosen(facilities[0])
  }
  function onSuccess(): void {
    setChosen(undefined)
    showSnackbar('Link removed')
    if (member.facilityIds.length === 1) onLastRemoved()
  }
  return (
    <Panel title={TITLE}>
      <FacilityLines title={TITLE} facilities={facilities} />
      {elsewhere > 0 && (
        <Typography kind="detail" muted>
          {countOf(elsewhere, 'link')} outside your scope
        </Typography>
      )}
      {member.linkCount === 0 && <Typography muted>None</Typography>}
      {member.mayUnlink && facilities.length > 0 && (
        <ActionButton
          look="quiet"
          label="Remove a link"
          disabled={access !== 'open'}
          onPress={begin}
        />
      )}
      {choosing && (
        <SearchSheet
          title="Remove a link"
          {...facilityList(facilities)}
          onPick={setChosen}
          onClose={() => setChoosing(false)}
        />
      )}
      {chosen && (
        <ConfirmModal
          destructive
          title={`Remove the link to ${chosen.name}?`}
          message={`${member.fullName} will no longer see or send cases there, so let them empty their Outbox first. Their returned cases go to an official to reassign.`}
          confirmLabel="Remove link"
          busy={remove.isPending}
          onConfirm={() => remove.mutate(chosen.id, { onSuccess })}
          onCancel={() => setChosen(undefined)}
        >
          <ErrorNotice message={remove.error?.message} />
        </ConfirmModal>
      )}
    </Panel>
  )
}
