import { foldCompact, TEXT_LIMITS, type KnownPatient } from '@mcr/domain'
import { useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { cacheKeys } from '@/constants/cacheKeys'
import { fetchPatients } from '@/services/api/patients'
import { useServerAccess } from './useServerAccess'
import { useWorkspace, useWorkspaceState } from './useWorkspace'

export interface PatientResults {
  /** Undefined while the phone's own patients are being read. */
  patients: KnownPatient[] | undefined
  /** `phone` means that the server cannot be asked, or failed. */
  source: 'phone' | 'asking' | 'both'
}

const PAUSE_MS = 250

const isAskable = (text: string): boolean =>
  foldCompact(text) !== '' && text.length <= TEXT_LIMITS.search

function usePausedText(typed: string): string {
  const [paused, setPaused] = useState('')
  useEffect(() => {
    const timer = setTimeout(() => setPaused(typed), PAUSE_MS)
    return () => clearTimeout(timer)
  }, [typed])
  return paused
}

function useCachedPatients(typed: string): KnownPatient[] | undefined {
  const workspace = useWorkspace()
  const refreshing = useWorkspaceState(state => state.refreshing)
  const [cache, setCache] = useState<{ search: (typed: string) => KnownPatient[] }>()
  const found = cache?.search(typed)
  // A download may fill an empty list, but never shuffles one that a thumb is about to tap.
  const empty = !found?.length
  useEffect(() => {
    if (empty)
      void workspace
        .loadPatients()
        .finally(() => setCache({ search: text => workspace.searchPatients(text) }))
  }, [workspace, refreshing, empty])
  return found
}

/** The phone's rows keep their places, with the server's newer details; its other rows follow. */
function merged(cached: KnownPatient[], served: KnownPatient[]): KnownPatient[] {
  const rows = new Map(cached.map(patient => [patient.id, patient]))
  for (const patient of served)
    if (patient.updatedAt > (rows.get(patient.id)?.updatedAt ?? '')) rows.set(patient.id, patient)
  return [...rows.values()]
}

/** Searches the phone at once, and the server when typing pauses. Blank text gives recent patients. */
export function usePatientSearch(typed: string): PatientResults {
  const workspace = useWorkspace()
  const open = useServerAccess() === 'open'
  const text = typed.trim()
  const cached = useCachedPatients(text)
  // Keyed by the paused text, so that a keystroke makes no query.
  const asked = usePausedText(open ? text : '')
  const { data, isError } = useQuery({
    queryKey: cacheKeys.patientSearch(asked),
    enabled: open && isAskable(asked),
    queryFn: async () => {
      const served = await fetchPatients(workspace, asked)
      // A full phone costs only the copy for later; the results still show.
      workspace.rememberPatients(served).catch(() => {})
      return served
    },
  })
  const [served, failed] = asked === text ? [data, isError] : [undefined, false]
  return {
    patients: cached && merged(cached, served ?? []),
    source: !open || failed ? 'phone' : isAskable(text) && !served ? 'asking' : 'both',
  }
}
