import {
  attentionStateSchema,
  casePageSchema,
  caseRecordSchema,
  type AttentionState,
  type CaseFilter,
  type CaseOrder,
  type CasePage,
  type CaseRecord,
} from '@mcr/domain'
import type { Workspace } from '@mcr/offline'
import { callBackend } from './backend'

export type CaseListParams = CaseFilter & CaseOrder & { limit?: number; cursor?: string }

export const fetchCases = (workspace: Workspace, params: CaseListParams): Promise<CasePage> =>
  callBackend(workspace, casePageSchema, { url: '/cases', params })

export const fetchCase = (workspace: Workspace, id: string): Promise<CaseRecord> =>
  callBackend(workspace, caseRecordSchema, { url: `/cases/${encodeURIComponent(id)}` })

export const fetchAttentionState = (workspace: Workspace): Promise<AttentionState> =>
  callBackend(workspace, attentionStateSchema, { url: '/attention' })
