import type { DuplicateProbe, EarlierCases, PartialContent } from '@mcr/domain'
import { skipToken, useQuery } from '@tanstack/react-query'
import { cacheKeys } from '@/constants/cacheKeys'
import { fetchEarlierCases } from '@/services/api/patients'
import { useServerAccess } from './useServerAccess'
import { useWorkspace } from './useWorkspace'

interface Findings extends EarlierCases {
  /** Whether colleagues' cases, which only the server has, were looked at. */
  colleagues: 'checked' | 'checking' | 'notChecked'
}

function probeOf(fields: PartialContent): DuplicateProbe | null {
  const { facilityId, conditionId, diagnosisDate } = fields
  const { id, surname, firstName, sex, idNumber, dateOfBirth, folderNumber } = fields.patient
  if (!facilityId || !conditionId || !diagnosisDate || !surname) return null
  const patient = { id, surname, firstName, sex, idNumber, dateOfBirth, folderNumber }
  return { facilityId, conditionId, diagnosisDate, patient }
}

/** What other cases say of this one's patient. Null until enough is entered to ask. */
export function useEarlierCases(id: string, fields: PartialContent): Findings | null {
  const workspace = useWorkspace()
  const open = useServerAccess() === 'open'
  const probe = probeOf(fields)
  const { data: own } = useQuery({
    queryKey: cacheKeys.duplicates('phone', id, probe),
    queryFn: probe ? () => workspace.earlierCases(id, probe) : skipToken,
    gcTime: 0,
  })
  const { data: served, isError } = useQuery({
    queryKey: cacheKeys.duplicates('server', id, probe),
    queryFn: probe && open ? () => fetchEarlierCases(workspace, id, probe) : skipToken,
    gcTime: 0,
  })
  if (!probe) return null
  const ownItems = own?.items ?? []
  const others = (served?.items ?? []).filter(({ reference }) =>
    ownItems.every(known => known.reference !== reference),
  )
  return {
    items: [...ownItems, ...others],
    death: own?.death ?? served?.death,
    colleagues: served ? 'checked' : open && !isError ? 'checking' : 'notChecked',
  }
}
