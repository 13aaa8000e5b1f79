import { pageSchema, type Page } from '@mcr/domain'
import {
  resetCodeSchema,
  staffDetailSchema,
  staffMemberSchema,
  type ResetCode,
  type StaffDetail,
  type StaffMember,
} from '@mcr/domain/staff'
import type { Workspace } from '@mcr/offline'
import { z } from 'zod'
import { callBackend } from './backend'

export interface StaffFilter {
  q?: string
  facilityId?: string
}

const pathOf = (id: string): string => `/users/${encodeURIComponent(id)}`

export const fetchStaff = (
  workspace: Workspace,
  params: StaffFilter & { cursor?: string },
): Promise<Page<StaffMember>> =>
  callBackend(workspace, pageSchema(staffMemberSchema), { url: '/users', params })

export const fetchStaffMember = (workspace: Workspace, id: string): Promise<StaffDetail> =>
  callBackend(workspace, staffDetailSchema, { url: pathOf(id) })

export const removeLink = (
  workspace: Workspace,
  id: string,
  facilityId: string,
): Promise<unknown> =>
  callBackend(workspace, z.object({}), {
    method: 'POST',
    url: `${pathOf(id)}/unlink`,
    data: { facilityId },
  })

export const giveResetCode = (workspace: Workspace, id: string): Promise<ResetCode> =>
  callBackend(workspace, resetCodeSchema, {
    method: 'POST',
    url: `${pathOf(id)}/reset-code`,
    data: {},
  })
