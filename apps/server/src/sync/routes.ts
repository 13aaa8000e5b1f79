import { FROM_THE_START, syncStateSchema } from '@mcr/domain'
import { and, eq, sql, type SQL } from 'drizzle-orm'
import { z } from 'zod'
import { caseInView } from '../access/rules'
import { cases, patients } from '../db/schema'
import { digest } from '../digest'
import type { Routes } from '../http/api'
import { isRecentAtHome } from '../patients/recent'
import { referenceTagOf } from '../reference/routes'
import { changedBetween, changedSinceField, eraOf, syncPointNow } from './syncPoint'

const anyRow = (table: typeof cases | typeof patients, where: SQL | undefined): SQL =>
  sql`exists (select from ${table} where ${where})`

export const syncRoutes: Routes = (app, { db, now, settings }) => {
  app.get(
    '/sync',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: "Which of a phone's downloads are out of date",
        querystring: z.object({
          cases: changedSinceField.default(FROM_THE_START),
          patients: changedSinceField.default(FROM_THE_START),
        }),
        response: { 200: syncStateSchema },
      },
    },
    async ({ actor, query }) => {
      const point = await syncPointNow(db, actor)
      const newCases = changedBetween(cases.changedIn, query.cases, point)
      const newPatients = changedBetween(patients.changedIn, query.patients, point)
      const { rows } = await db.execute<{
        cases: boolean
        patients: boolean
      }>(sql`select
        ${anyRow(cases, and(newCases, eq(cases.createdBy, actor.id), caseInView(actor)))} as cases,
        ${anyRow(patients, and(newPatients, isRecentAtHome(actor, now())))} as patients`)
      const [found] = rows
      const { account, role, referenceData } = actor
      return {
        time: now().toISOString(),
        userTag: digest([account, role, referenceData.tag, eraOf(point)]),
        referenceTag: referenceTagOf(referenceData, settings),
        // With no usable point, the phone needs a download to get one.
        casesChanged: !newCases || Boolean(found?.cases),
        patientsChanged: !newPatients || Boolean(found?.patients),
      }
    },
  )
}
