import {
  duplicateNoticeSchema,
  knownPatientSchema,
  pageSchema,
  type DuplicateNotice,
  type DuplicateProbe,
  type KnownPatient,
} from '@mcr/domain'
import type { Workspace } from '@mcr/offline'
import { callBackend } from './backend'

const patientPage = pageSchema(knownPatientSchema)
const duplicatePage = pageSchema(duplicateNoticeSchema)

export async function fetchPatients(workspace: Workspace, typed: string): Promise<KnownPatient[]> {
  const page = await callBackend(workspace, patientPage, { url: '/patients', params: { q: typed } })
  return page.items
}

export async function fetchDuplicates(
  workspace: Workspace,
  id: string,
  probe: DuplicateProbe,
): Promise<DuplicateNotice[]> {
  const page = await callBackend(workspace, duplicatePage, {
    method: 'post',
    url: '/cases/duplicates',
    data: { ...probe, id },
  })
  return page.items
}
