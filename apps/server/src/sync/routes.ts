import { FROM_THE_START, syncStateSchema } from '@mcr/domain'
import { and, or, sql, type SQL } from 'drizzle-orm'
import { z } from 'zod'
import { caseInView, ownCase } from '../access/rules'
import { reassignedFrom } from '../cases/changes'
import { cases, patients } from '../db/schema'
import { digest } from '../digest'
import type { Routes } from '../http/api'
import { isRecentAtHome } from '../patients/recent'
import { referenceTagOf } from '../reference/routes'
import { basisOf, changedBetween, changedSinceField, syncPointNow } from './syncPoint'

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
        ${anyRow(cases, and(newCases, or(and(ownCase(actor), caseInView(actor)), reassignedFrom(actor))))} as cases,
        ${anyRow(patients, and(newPatients, isRecentAtHome(actor, now())))} as patients`)
      const [found] = rows
      const { account, role, referenceData } = actor
      return {
        time: now().toISOString(),
        era: app.era(),
        userTag: digest([account, role, referenceData.tag, basisOf(point)]),
        referenceTag: referenceTagOf(referenceData, settings),
        // With no usable point, the phone needs a download to get one.
        casesChanged: !newCases || Boolean(found?.cases),
        patientsChanged: !newPatients || Boolean(found?.patients),
      }
    },
  )
}
