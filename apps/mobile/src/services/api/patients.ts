import {
  earlierCasesSchema,
  patientsFoundSchema,
  type DuplicateProbe,
  type EarlierCases,
  type PatientsFound,
} from '@mcr/domain'
import type { Workspace } from '@mcr/offline'
import { callBackend } from './backend'

export const fetchPatients = (workspace: Workspace, typed: string): Promise<PatientsFound> =>
  callBackend(workspace, patientsFoundSchema, { url: '/patients', params: { q: typed } })

export const fetchEarlierCases = (
  workspace: Workspace,
  id: string,
  probe: DuplicateProbe,
): Promise<EarlierCases> =>
  callBackend(workspace, earlierCasesSchema, {
    method: 'post',
    url: '/cases/duplicates',
    data: { ...probe, id },
  })
