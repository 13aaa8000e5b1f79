import { pageSchema, TEXT_LIMITS, textField, uuidField } from '@mcr/domain'
import {
  resetCodeSchema,
  staffDetailSchema,
  staffMemberSchema,
  type StaffDetail,
} from '@mcr/domain/staff'
import { and, sql } from 'drizzle-orm'
import { z } from 'zod'
import type { Actor } from '../access/actor'
import { linkedTo } from '../access/rules'
import { removeLinks } from '../accounts/links'
import { auditedChange } from '../audit/auditedChange'
import { recordAudit } from '../audit/trail'
import { inPasswordQueue } from '../auth/passwordQueue'
import { issueResetCode } from '../auth/resetCodes'
import { users } from '../db/schema'
import type { Routes } from '../http/api'
import { cursorField, idParams, limitField, pageOf } from '../http/paging'
import { problems } from '../http/problems'
import { entryOf } from '../reference/referenceData'
import { findStaff, findStaffMember, namedLike } from './queries'

const listQuery = z.object({
  q: textField(TEXT_LIMITS.search).default(''),
  facilityId: uuidField().optional(),
  limit: limitField(),
  cursor: cursorField(uuidField()),
})

export const staffRoutes: Routes = (app, { db }) => {
  const config = { access: 'approve' } as const

  async function visibleMember(actor: Actor, id: string): Promise<StaffDetail> {
    const member = await findStaffMember(db, actor, id)
    if (!member) throw problems.notFound('user')
    return member
  }

  app.get(
    '/users',
    {
      config,
      schema: {
        summary: "List the people in an approver's scope, by name",
        querystring: listQuery,
        response: { 200: pageSchema(staffMemberSchema) },
      },
    },
    async ({ actor, query: { q, facilityId, cursor, limit }, stamp }) => {
      const where = and(
        namedLike(q),
        facilityId ? linkedTo(users.id, sql`${facilityId}`) : undefined,
        cursor
          ? sql`(${users.fullName}, ${users.id}) > (select full_name, id from ${users} where id = ${cursor})`
          : undefined,
      )
      const page = pageOf(await findStaff(db, actor, where, limit + 1), limit, last => last.id)
      const usernames = page.items.map(({ username }) => username)
      if (usernames.length)
        await recordAudit(db, { ...stamp, action: 'staff.list', detail: { usernames } })
      return page
    },
  )

  app.get(
    '/users/:id',
    {
      config,
      schema: {
        summary: 'Read one of them, and what the approver may do',
        params: idParams,
        response: { 200: staffDetailSchema },
      },
    },
    async ({ actor, params, stamp }) => {
      const member = await visibleMember(actor, params.id)
      await recordAudit(db, {
        ...stamp,
        action: 'staff.read',
        detail: { username: member.username },
      })
      return member
    },
  )

  app.post(
    '/users/:id/unlink',
    {
      config,
      schema: {
        summary: "Remove someone's link to a facility in the approver's scope",
        params: idParams,
        body: z.object({ facilityId: uuidField() }),
        response: { 200: z.object({}) },
      },
    },
    async ({ actor, params, body: { facilityId }, stamp }) => {
      const member = await visibleMember(actor, params.id)
      if (!member.facilityIds.includes(facilityId)) throw problems.notFound('link')
      if (!member.mayUnlink)
        throw problems.forbidden('You cannot remove your own links, or those of a wider role.')
      const { code } = entryOf(actor.referenceData.facilities, facilityId)
      const detail = { username: member.username, named: [code] }
      await auditedChange(db, { ...stamp, action: 'user.unlinked', detail }, tx =>
        removeLinks(tx, member.id, { facilityIds: [facilityId] }),
      )
      return {}
    },
  )

  app.post(
    '/users/:id/reset-code',
    {
      config,
      schema: {
        summary: 'Give a code with which someone can choose a new password, once',
        params: idParams,
        response: { 200: resetCodeSchema },
      },
    },
    async request => {
      const { actor, params, stamp } = request
      const member = await visibleMember(actor, params.id)
      if (member.whyNoResetCode) throw problems.forbidden(member.whyNoResetCode)
      return inPasswordQueue(request, () => issueResetCode(db, actor, member, stamp))
    },
  )
}
