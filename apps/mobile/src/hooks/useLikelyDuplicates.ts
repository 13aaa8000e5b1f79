import type { DuplicateNotice, DuplicateProbe, PartialContent } from '@mcr/domain'
import { skipToken, useQuery } from '@tanstack/react-query'
import { cacheKeys } from '@/constants/cacheKeys'
import { fetchDuplicates } from '@/services/api/patients'
import { useServerAccess } from './useServerAccess'
import { useWorkspace } from './useWorkspace'

function probeOf({
  facilityId,
  conditionId,
  diagnosisDate,
  patient,
}: PartialContent): DuplicateProbe | null {
  const {
    surname,
    firstName = '',
    idNumber = null,
    dateOfBirth = null,
    folderNumber = null,
  } = patient
  if (!facilityId || !conditionId || !diagnosisDate || !surname) return null
  return {
    facilityId,
    conditionId,
    diagnosisDate,
    patient: { surname, firstName, idNumber, dateOfBirth, folderNumber },
  }
}

/** Earlier cases of this condition and patient: the phone's, and the linked facilities' if online. */
export function useLikelyDuplicates(id: string, fields: PartialContent): DuplicateNotice[] {
  const workspace = useWorkspace()
  const open = useServerAccess() === 'open'
  const probe = probeOf(fields)
  const { data: own = [] } = useQuery({
    queryKey: cacheKeys.duplicates('phone', id, probe),
    queryFn: probe ? () => workspace.localDuplicates(id, probe) : skipToken,
    gcTime: 0,
  })
  const { data: served = [] } = useQuery({
    queryKey: cacheKeys.duplicates('server', id, probe),
    queryFn: probe && open ? () => fetchDuplicates(workspace, id, probe) : skipToken,
    gcTime: 0,
  })
  return [
    ...own,
    ...served.filter(({ reference }) => own.every(known => known.reference !== reference)),
  ]
}
