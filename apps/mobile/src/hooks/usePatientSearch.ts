import {
  foldCompact,
  onePerPerson,
  PATIENT_RESULTS,
  TEXT_LIMITS,
  type KnownPatient,
  type PatientsFound,
} from '@mcr/domain'
import type { Workspace } from '@mcr/offline'
import { useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { cacheKeys } from '@/constants/cacheKeys'
import { fetchPatients } from '@/services/api/patients'
import { useServerAccess } from './useServerAccess'
import { useWorkspace, useWorkspaceState } from './useWorkspace'

export interface PatientResults {
  /** Undefined while the phone's own patients are being read. */
  patients: KnownPatient[] | undefined
  /** Others match too, beyond those given. */
  more: boolean
  /** `phone` means that the server cannot be asked, or failed. */
  source: 'phone' | 'asking' | 'both'
}

type CachedPatients = Pick<Workspace, 'searchPatients' | 'localitiesAt'>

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

/** A list read from the patients that the phone keeps; undefined until they are loaded. */
export function useCachedPatients<Item>(
  read: (patients: CachedPatients) => Item[],
): Item[] | undefined {
  const workspace = useWorkspace()
  const refreshing = useWorkspaceState(state => state.refreshing)
  // A new object after each load, so that the list is read again.
  const [loaded, setLoaded] = useState<CachedPatients>()
  const found = loaded && read(loaded)
  // A download may fill an empty list, but never shuffles one that a thumb is about to tap.
  const empty = !found?.length
  useEffect(() => {
    if (empty) void workspace.loadPatients().finally(() => setLoaded({ ...workspace }))
  }, [workspace, refreshing, empty])
  return found
}

/** Asks the server, and brings the phone's copies into line with its answer. */
async function askServer(workspace: Workspace, typed: string): Promise<PatientsFound> {
  const cached = workspace.searchPatients(typed).map(({ id }) => id)
  const found = await fetchPatients(workspace, typed)
  const gone = found.more ? [] : cached.filter(id => found.items.every(item => item.id !== id))
  // A full phone costs only the copies for later; the results still show.
  void Promise.allSettled([workspace.rememberPatients(found.items), workspace.forgetPatients(gone)])
  return found
}

/** Searches the phone at once, and the server when typing pauses. Blank text gives recent patients. */
export function usePatientSearch(typed: string): PatientResults {
  const workspace = useWorkspace()
  const open = useServerAccess() === 'open'
  const text = typed.trim()
  const cached = useCachedPatients(patients => patients.searchPatients(text, PATIENT_RESULTS + 1))
  // Keyed by the paused text, so that a keystroke makes no query.
  const asked = usePausedText(open ? text : '')
  const { data, isError } = useQuery({
    queryKey: cacheKeys.patientSearch(asked),
    enabled: open && isAskable(asked),
    queryFn: () => askServer(workspace, asked),
    // An earlier answer may list a patient who has been corrected since.
    gcTime: 0,
  })
  const [served, failed] = asked === text ? [data, isError] : [undefined, false]
  const unsent = useWorkspaceState(state => state.open)
  const isCurrent = ({ id }: KnownPatient): boolean =>
    !served ||
    served.more ||
    served.items.some(item => item.id === id) ||
    unsent.some(({ form }) => form.patient.id === id)
  // The phone's rows keep their places, and the server's others follow.
  const own = cached?.slice(0, PATIENT_RESULTS).filter(isCurrent)
  return {
    patients: own && onePerPerson([...own, ...(served?.items ?? [])]),
    more: served?.more ?? (cached?.length ?? 0) > PATIENT_RESULTS,
    source: !open || failed ? 'phone' : isAskable(text) && !served ? 'asking' : 'both',
  }
}
