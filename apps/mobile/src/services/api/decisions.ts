import {
  acknowledgedSchema,
  assigneeChoiceSchema,
  caseCountsSchema,
  caseRecordSchema,
  serverCaseSchema,
  type Acknowledged,
  type AssigneeChoice,
  type CaseCounts,
  type CaseFilter,
  type CaseRecord,
  type ServerCase,
} from '@mcr/domain'
import type { Workspace } from '@mcr/offline'
import { z } from 'zod'
import { callBackend } from './backend'

/** A case as it was when the official read it. */
export type CaseSeen = Pick<ServerCase, 'id' | 'version'>

export type CaseDecision =
  | { action: 'return'; reason: string }
  | { action: 'reassign'; userId: string }
  | { action: 'classify'; classification: string; reason?: string; duplicateOf?: string }
  | { action: `proposals/${string}/${'accept' | 'decline'}`; reason?: string }

export const decideOnCase = (
  workspace: Workspace,
  { id, version }: CaseSeen,
  { action, ...data }: CaseDecision,
): Promise<CaseRecord> =>
  callBackend(workspace, caseRecordSchema, {
    method: 'POST',
    url: `/cases/${id}/${action}`,
    data: { ...data, version },
  })

export const acknowledgeCases = (
  workspace: Workspace,
  seen: CaseSeen[],
  note?: string,
): Promise<Acknowledged> =>
  callBackend(workspace, acknowledgedSchema, {
    method: 'POST',
    url: '/cases/acknowledge',
    data: { cases: seen.map(({ id, version }) => ({ id, version })), note },
  })

export const fetchDuplicates = (
  workspace: Workspace,
  id: string,
): Promise<{ items: ServerCase[] }> =>
  callBackend(workspace, z.object({ items: z.array(serverCaseSchema) }), {
    url: `/cases/${id}/duplicates`,
  })

export const fetchAssignees = (
  workspace: Workspace,
  id: string,
  q: string,
): Promise<{ items: AssigneeChoice[] }> =>
  callBackend(workspace, z.object({ items: z.array(assigneeChoiceSchema) }), {
    url: `/cases/${id}/assignees`,
    params: { q: q || undefined },
  })

export const fetchCaseCounts = (workspace: Workspace, params: CaseFilter): Promise<CaseCounts> =>
  callBackend(workspace, caseCountsSchema, { url: '/cases/counts', params })
