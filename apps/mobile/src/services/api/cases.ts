import {
  attentionStateSchema,
  caseRecordSchema,
  serverCaseSchema,
  pageSchema,
  type AttentionState,
  type CaseFilter,
  type CaseRecord,
  type ServerCase,
  type Page,
} from '@mcr/domain'
import type { Workspace } from '@mcr/offline'
import { callBackend } from './backend'

export const fetchCases = (
  workspace: Workspace,
  params: CaseFilter & { limit?: number; cursor?: string },
): Promise<Page<ServerCase>> =>
  callBackend(workspace, pageSchema(serverCaseSchema), { url: '/cases', params })

export const returnCase = (
  workspace: Workspace,
  id: string,
  data: { reason: string; version: number },
): Promise<CaseRecord> =>
  callBackend(workspace, caseRecordSchema, { method: 'POST', url: `/cases/${id}/return`, data })

export const fetchCase = (workspace: Workspace, id: string): Promise<CaseRecord> =>
  callBackend(workspace, caseRecordSchema, { url: `/cases/${encodeURIComponent(id)}` })

export const fetchAttentionState = (workspace: Workspace): Promise<AttentionState> =>
  callBackend(workspace, attentionStateSchema, { url: '/attention' })
