import { gt, max, sql } from 'drizzle-orm'
import { describe, expect, it, onTestFinished } from 'vitest'
import { auditEntries } from '../db/schema'
import { PASSWORD, useTestServer } from '../test/harness'

const server = useTestServer()
const PATIENT = {
  surname: 'Qwabe',
  idType: 'nationalId',
  idNumber: '9003140123089',
  address: 'Hidden Lane',
}
const SECRETS = new RegExp(`qwabe|9003140123089|hidden lane|1990-03-14|${PASSWORD}|eyJ`, 'i')

async function entriesDuring(work: () => Promise<unknown>) {
  const [before] = await server.db.select({ id: max(auditEntries.id) }).from(auditEntries)
  await work()
  return server.db
    .select()
    .from(auditEntries)
    .where(gt(auditEntries.id, before!.id ?? 0))
    .orderBy(auditEntries.id)
}

describe('the audit trail', () => {
  it('records sign-ins with the address that the proxy saw', async () => {
    const { id } = await server.as('nurse')
    const attempt = (username: string, password: string) =>
      server.anonymous.post(
        '/auth/login',
        { username, password },
        { 'x-forwarded-for': '203.0.113.7, 192.0.2.1' },
      )
    const entries = await entriesDuring(async () => {
      await attempt('nurse', PASSWORD)
      await attempt('nurse', 'wrong')
      await attempt(PASSWORD, 'nurse')
    })
    expect(entries).toMatchObject([
      { action: 'signIn.accepted', userId: id, address: '192.0.2.1' },
      { action: 'signIn.refused', userId: id },
      { action: 'signIn.refused', userId: null },
    ])
    expect(JSON.stringify(entries)).not.toMatch(SECRETS)
  })

  it('says who saw or changed a record, by id alone', async () => {
    const official = await server.as('official')
    const sent = server.newCase({ patient: PATIENT, facilityId: server.facilityId('DEMO-HOSP') })
    const entries = await entriesDuring(async () => {
      await official.post('/cases', sent)
      for (const path of [
        `/cases/${sent.id}`,
        '/cases',
        '/cases?changedSince=start',
        '/patients?q=Qwabe',
        '/patients/recent',
      ])
        await official.get(path)
      await official.post('/cases', { ...sent, notes: 'Stale' })
      await official.post('/cases/duplicates', { ...sent, id: crypto.randomUUID() })
      await official.post(`/cases/${sent.id}/return`, { reason: 'Is it Qwabe?', version: 1 })
    })
    expect(entries.map(({ action }) => action)).toEqual([
      'case.submit',
      'case.read',
      'case.list',
      'case.list',
      'patient.search',
      'patient.list',
      'case.read',
      'case.checkDuplicates',
      'case.return',
    ])
    for (const entry of entries)
      expect(entry).toMatchObject({ userId: official.id, patientIds: [sent.patient.id] })
    expect(JSON.stringify(entries)).not.toMatch(SECRETS)
  })

  it.each([
    "update audit_entries set action = 'x'",
    'delete from audit_entries',
    'truncate audit_entries',
  ])('is kept by the database from: %s', async statement => {
    await expect(server.db.execute(statement)).rejects.toHaveProperty(
      'cause.message',
      'The audit trail is append-only',
    )
  })
})

describe('the log', () => {
  it('holds no patient detail, search text, password or token, even of what fails', async () => {
    const nurse = await server.as('nurse')
    const sent = server.newCase({ patient: PATIENT })
    await nurse.get('/patients?q=Qwabe')
    await nurse.get('/Qwabe?q=Qwabe')
    await nurse.get('/cases/Qwabe%E0')
    await nurse.post('/cases', '{"surname": Qwabe}', { 'content-type': 'application/json' })
    await server.db.execute(
      sql`alter table case_versions add check (content ->> 'notes' <> 'fail')`,
    )
    const failed = await nurse.post('/cases', { ...sent, notes: 'fail' })

    expect([failed.status, failed.body]).toEqual([
      500,
      { code: 'internal', message: expect.not.stringMatching(SECRETS) },
    ])
    expect((await nurse.get(`/cases/${sent.id}`)).status).toBe(404)
    const log = server.logs.join('')
    expect(log).toMatch(/"route":"\/patients"/)
    expect(log).toMatch(/"message":"23514"/)
    expect(log).not.toMatch(SECRETS)
  })

  it('holds no search text of a compressed download whose query fails', async () => {
    const official = await server.as('official')
    await server.db.execute(sql`alter table case_versions rename to away`)
    onTestFinished(async () => {
      await server.db.execute(sql`alter table away rename to case_versions`)
    })
    await official
      .post('/cases/export', { type: 'csv', q: 'Qwabe' }, { 'accept-encoding': 'gzip' })
      .catch(() => 'The connection is broken on purpose')
    await expect.poll(() => server.logs.join('')).toMatch(/"message":"42P01"/)
    expect(server.logs.join('')).not.toMatch(SECRETS)
  })

  it('holds no escape code from a forwarded address', async () => {
    await server.anonymous.get('/me', { 'x-forwarded-for': '\u009b2J' })
    await expect.poll(() => server.logs.join('')).toMatch(/"route":"\/me".*"address":"unknown"/)
  })
})
