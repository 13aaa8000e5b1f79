import { desc, eq } from 'drizzle-orm'
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest'
import { createDatabase as createInCluster } from '../../../../e2e/support/postgres'
import { openPostgres } from '../db/postgres'
import { auditEntries } from '../db/schema'
import { DIED, useCasework } from '../test/casework'
import { createDatabase, onPostgres } from '../test/database'
import { startTestServer } from '../test/harness'

const { server, cast, signInAll, caseOf, notify } = useCasework()
beforeEach(signInAll)

async function backUp() {
  const restore = await server.backUp()
  return () => restore().then(signInAll)
}

/** Sends a case as its phone last had it acknowledged, or with an edit on top of that. */
const sendAgain = (
  { sent, answer }: { sent: object; answer: object },
  edit?: object,
  by = cast.nurse,
) => by.post('/cases', { ...sent, ...answer, resend: !edit, ...edit })

describe('after a restore', () => {
  it('a lost case and a lost death come back under their references and times', async () => {
    const older = await notify()
    const restore = await backUp()
    const lost = await notify()
    await lost.update({ notes: 'Rash' })
    await older.update(DIED)
    const before = [await lost.read(), await older.read()]
    await restore()
    expect([await lost.read(), await older.read()]).toMatchObject([
      { code: 'not_found' },
      { outcome: 'alive' },
    ])

    for (const one of [lost, older, lost, older])
      expect((await sendAgain(one)).body.receipt).toBe(one.answer.receipt)
    expect([await lost.read(), await older.read()]).toMatchObject(
      before.map(({ reference, submittedAt, acceptedAt, outcome, notes }) => ({
        reference,
        submittedAt,
        acceptedAt,
        outcome,
        notes,
      })),
    )
    expect(await older.history()).toEqual(['notified', 'restored'])
    expect(await older.reasons()).toContain('death')
  })

  it('a return made since then stands, with the later content, and one that was answered does not', async () => {
    const [returnedSince, answered] = [await notify(), await notify()]
    await answered.sendBack()
    const restore = await backUp()
    for (const one of [returnedSince, answered]) await one.update(DIED)
    await restore()
    await returnedSince.sendBack()

    await sendAgain(returnedSince, { notes: 'And an edit' })
    await sendAgain(answered)
    expect(await returnedSince.read()).toMatchObject({
      ...DIED,
      notes: 'And an edit',
      status: 'returned',
    })
    expect(await answered.read()).toMatchObject({ ...DIED, status: 'submitted' })
  })

  it('a return made since then outlasts every phone that brings a version back', async () => {
    const measles = await notify()
    const restore = await backUp()
    await measles.update({ notes: 'Rash' })
    const otherPhone = { ...measles }
    await measles.update(DIED)
    await restore()
    await measles.sendBack()
    for (const phone of [otherPhone, measles])
      expect((await sendAgain(phone)).body.status).toBe('returned')
  })

  it('a stale phone undoes nothing, even with the right version number', async () => {
    const measles = await notify()
    const restore = await backUp()
    await measles.update({ notes: 'Lost' })
    const stalePhone = { ...measles }
    await restore()
    await measles.update(DIED, cast.nurse)

    expect(stalePhone.answer.version).toBe(measles.answer.version)
    for (const edit of [undefined, { notes: 'Edited' }])
      expect(await sendAgain(stalePhone, edit)).toMatchObject({ status: 409, body: { case: DIED } })
  })

  it('no reference is given twice, however often it happens in a day, and they are short again the next', async () => {
    const restore = await backUp()
    const references = []
    for (let times = 0; times < 3; times++) {
      references.push((await notify()).answer.reference, (await notify()).answer.reference)
      // Restores are told apart by tenths of a second, and only a pretended one is quicker.
      server.advance(100)
      await restore()
    }
    expect(new Set(references).size).toBe(6)
    server.advance(24 * 60 * 60_000)
    await signInAll()
    expect((await notify()).answer.reference).toMatch(/^\d{6}-\d{6}$/)
  })

  it('earlier tokens are refused but still learn of a suspension, and the operator is told', async () => {
    const { official } = cast
    const [last] = await server.db
      .select()
      .from(auditEntries)
      .orderBy(desc(auditEntries.id))
      .limit(1)
    const backupAt = last!.at.toISOString()
    const restore = await server.backUp()
    await server.setUser('official', { status: 'suspended' })
    await restore()

    expect(await official.get('/patients?q=mokoena')).toMatchObject({
      status: 401,
      body: { code: 'server_restored' },
    })
    expect(server.logs.join('')).toContain(
      `restored from a backup. Its last activity was ${backupAt}.`,
    )
    expect(await server.db.$count(auditEntries, eq(auditEntries.detail, { backupAt }))).toBe(1)
    await server.setUser('official', { status: 'suspended' })
    expect((await official.get('/me')).body.code).toBe('account_suspended')
    await server.setUser('official', { status: 'active' })
  })

  it('a case with no receipt gets a new reference, and is still found by the old', async () => {
    const restore = await backUp()
    const lost = await notify()
    const { reference } = lost.answer
    await restore()
    const { body } = await sendAgain({ ...lost, answer: { version: 1, era: 0, reference } })
    expect(body.reference).not.toBe(reference)
    expect((await cast.official.get(`/cases?q=${reference}`)).body.items).toMatchObject([
      { id: lost.id, reference: body.reference, formerReference: reference },
    ])
  })

  it('a case comes back to its own facility though the link was lost too, and to no other', async () => {
    const restore = await backUp()
    await server.link(cast.nurse.id, 'DEMO-HOSP')
    const lost = await notify({ facilityId: server.facilityId('DEMO-HOSP') })
    await restore()
    expect((await sendAgain(lost, { facilityId: server.facilityId('DEMO-FAR') })).body.code).toBe(
      'not_linked',
    )
    expect((await sendAgain(lost)).status).toBe(201)
  })

  it('an update whose reassignment was lost waits for an official', async () => {
    const measles = await notify()
    const restore = await backUp()
    await measles.decide('reassign', { userId: cast.doctor.id })
    await measles.update(DIED, cast.doctor)
    await restore()
    expect((await sendAgain(measles, undefined, cast.doctor)).body.code).toBe('change_proposed')
    expect((await measles.read()).proposals[0].changes[0]).toMatchObject({ to: 'died' })
  })

  it('that left no trace, the first receipt for a lost case gives it away', async () => {
    const restore = await server.backUp()
    const lost = await notify()
    await restore({ snapshot: true })
    expect((await sendAgain(lost)).body.reference).toBe(lost.answer.reference)
    expect((await cast.official.get('/me')).body.code).toBe('server_restored')
  })
})

it.runIf(onPostgres)('notices that it was started on a copy made from a template', async () => {
  const original = await createDatabase()
  onTestFinished(original.drop)
  const first = await startTestServer({ connection: await openPostgres(original.url, 2) })
  const { token } = await first.as('nurse').finally(first.close)

  const copy = await createInCluster(process.env.TEST_DATABASE_URL!, original.name)
  onTestFinished(copy.drop)
  const second = await startTestServer({
    connection: await openPostgres(copy.url, 2),
    filled: true,
  })
  const { body } = await second.withToken(token).get('/me').finally(second.close)
  expect(body.code).toBe('server_restored')
})

it('takes a receipt only as it was signed, for its own case, from its own reporter', async () => {
  const restore = await backUp()
  const [first, second, third] = [await notify(), await notify(), await notify()]
  await restore()
  const forged = first.answer.receipt.replace(first.answer.reference, '200101-000001')
  for (const { body } of [
    await sendAgain(first, { receipt: forged }),
    await sendAgain(second, undefined, cast.doctor),
    await sendAgain({ ...third, sent: caseOf(cast.nurse) }),
  ])
    expect(body.reference).toMatch(/^\d{6}-\d{12}$/)
})
