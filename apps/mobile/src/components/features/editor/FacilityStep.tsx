import type { ReactElement } from 'react'
import { facilityList } from '@/components/features/facilities/facilityList'
import { BoundChooser } from '@/components/react-hook-form/BoundChooser'
import { Fact } from '@/components/ui/Fact'
import { Notice } from '@/components/ui/Notice'
import { valueInWords } from '@/constants/caseFields'
import { useDraft } from '@/hooks/useEditor'
import { useReference } from '@/hooks/useReference'
import { useWorkspaceState } from '@/hooks/useWorkspace'
import { useCaseField } from './CaseFields'
import { FieldPanel } from './FieldPanel'

export function FacilityStep(): ReactElement {
  const { facilities, activeFacilityId, fullName } = useWorkspaceState(state => state.user)
  const reference = useReference()
  const facilityId = useDraft(({ values }) => values.facilityId)
  const facility = reference.facilityById(facilityId)
  const hint = facilityId === activeFacilityId ? 'Your home facility.' : 'For this case only.'
  return (
    <>
      {facilities.every(linked => linked.id !== facilityId) && (
        <Notice
          tone="warning"
          icon="unlink-outline"
          title="You are not linked to this facility."
          message="Choose another, or request a link on your Profile."
        />
      )}
      <FieldPanel title="Where was it diagnosed?">
        <BoundChooser
          {...useCaseField('facilityId', hint)}
          {...facilityList(facilities)}
          title="Your facilities"
          describe={id => ({ text: valueInWords('facilityId', id, reference) })}
        />
        <Fact label="District" value={facility?.district} />
        <Fact label="Province" value={facility?.province} />
        <Fact label="Notified by" value={fullName} />
      </FieldPanel>
    </>
  )
}
