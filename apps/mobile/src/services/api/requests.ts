import {
  accessRequestSchema,
  pageSchema,
  type AccessRequest,
  type NewRequest,
  type RequestType,
} from '@mcr/domain'
import type { Workspace } from '@mcr/offline'
import { z } from 'zod'
import { callBackend } from './backend'

const requestPageSchema = pageSchema(accessRequestSchema).extend({ total: z.number() })

export interface RequestFilter {
  view: 'mine' | 'toDecide'
  status?: AccessRequest['status']
  type?: RequestType
  facilityId?: string
}

export type RequestOutcome = { verb: 'approve' | 'withdraw' } | { verb: 'reject'; reason: string }

export const fetchRequests = (
  workspace: Workspace,
  params: RequestFilter & { cursor?: string },
): Promise<z.infer<typeof requestPageSchema>> =>
  callBackend(workspace, requestPageSchema, { url: '/requests', params })

export const fetchRequest = (workspace: Workspace, id: string): Promise<AccessRequest> =>
  callBackend(workspace, accessRequestSchema, { url: `/requests/${encodeURIComponent(id)}` })

export const sendRequest = (workspace: Workspace, data: NewRequest): Promise<AccessRequest> =>
  callBackend(workspace, accessRequestSchema, { method: 'POST', url: '/requests', data })

export const closeRequest = (
  workspace: Workspace,
  id: string,
  { verb, ...data }: RequestOutcome,
): Promise<AccessRequest> =>
  callBackend(workspace, accessRequestSchema, {
    method: 'POST',
    url: `/requests/${id}/${verb}`,
    data,
  })
