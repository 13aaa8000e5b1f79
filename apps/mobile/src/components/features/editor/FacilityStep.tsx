import { valueInWords } from '@mcr/domain'
import type { ReactElement } from 'react'
import { facilityList } from '@/components/features/facilities/facilityList'
import { BoundChooser } from '@/components/react-hook-form/BoundChooser'
import { Fact } from '@/components/ui/Fact'
import { Notice } from '@/components/ui/Notice'
import { useDraft, useEditor } from '@/hooks/useEditor'
import { useReference } from '@/hooks/useReference'
import { useWorkspaceState } from '@/hooks/useWorkspace'
import { useCaseField } from './CaseField'
import { FieldPanel } from './FieldPanel'

export function FacilityStep(): ReactElement {
  const { facilities, activeFacilityId, fullName } = useWorkspaceState(state => state.user)
  const open = facilities.filter(({ active }) => active)
  const list = facilityList(open)
  const reference = useReference()
  const isNew = !useEditor().opening.stored?.version
  const facilityId = useDraft(({ values }) => values.facilityId)
  const facility = reference.facilityById(facilityId)
  // A new case starts with no facility only when the home one is closed.
  const linked = facilities.find(({ id }) => id === (facilityId || activeFacilityId))
  const hint = facilityId === activeFacilityId ? 'Your home facility.' : 'For this case only.'
  return (
    <>
      {(!linked || (isNew && !linked.active)) && (
        <Notice
          tone="warning"
          icon="unlink-outline"
          title={linked ? `${linked.name} is closed.` : 'You are not linked to this facility.'}
          message="Choose another, or request a link on your Profile."
        />
      )}
      <FieldPanel title="Where was it diagnosed?">
        <BoundChooser
          {...useCaseField('facilityId', hint)}
          {...list}
          title="Your facilities"
          describe={id => ({ text: valueInWords('facilityId', id, reference) })}
        />
        <Fact label="District" value={facility?.district} />
        <Fact label="Province" value={facility?.province} />
        <Fact label="Notified by" value={isNew ? fullName : null} />
      </FieldPanel>
    </>
  )
}
