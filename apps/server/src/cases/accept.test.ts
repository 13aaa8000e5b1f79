import { addToDay, caseRecordSchema, dayOf } from '@mcr/domain'
import { arrayOverlaps, eq, inArray, sql } from 'drizzle-orm'
import { beforeAll, describe, expect, it } from 'vitest'
import { auditEntries, cases, caseVersions, conditions } from '../db/schema'
import { useTestServer, type TestUser } from '../test/harness'

const server = useTestServer()
let nurse: TestUser, official: TestUser, farnurse: TestUser
beforeAll(async () => {
  nurse = await server.as('nurse')
  official = await server.as('official')
  farnurse = await server.as('farnurse')
})

async function notified(by = nurse, overrides = {}) {
  const sent = server.newCase(overrides)
  const { status, body } = await by.post('/cases', sent)
  expect(status).toBe(201)
  return { sent, reference: body.reference }
}
const read = async (id: string, by = nurse) => (await by.get(`/cases/${id}`)).body
const move = (fromStatus: string | null, toStatus: string, at = '2020-01-01T08:00:00+02:00') => ({
  id: crypto.randomUUID(),
  fromStatus,
  toStatus,
  at,
})

describe('a new case', () => {
  it('gets a reference of the day and a serial number', async () => {
    const { status, body } = await nurse.post('/cases', server.newCase())
    const day = dayOf(Date.now()).slice(2).replaceAll('-', '')
    expect(status).toBe(201)
    expect(body).toEqual({
      reference: expect.stringMatching(`^${day}-\\d{6}$`),
      version: 1,
      status: 'submitted',
      era: 0,
      acceptedAt: expect.any(String),
      receipt: expect.any(String),
    })
  })

  it('is read back whole, with what was left out null or empty', async () => {
    const { sent, reference } = await notified(nurse, { patient: { firstName: 'Zoë 😀' } })
    expect(caseRecordSchema.strict().parse(await read(sent.id))).toMatchObject({
      ...sent,
      patient: { ...sent.patient, address: '', phone: null },
      reference,
      version: 1,
      onsetDate: null,
      notes: '',
      handoff: 'off',
      notifier: { fullName: 'Thandi Dlamini' },
      events: [{ toStatus: 'submitted', version: 1, byUserId: nurse.id }],
    })
  })

  it('takes its author, status and reference from the server alone', async () => {
    const { sent, reference } = await notified(nurse, {
      createdBy: official.id,
      status: 'returned',
      reference: 'MINE',
    })
    expect(await read(sent.id)).toMatchObject({
      createdBy: nurse.id,
      status: 'submitted',
      reference,
    })
  })

  it('is a new one even when it was copied from an answer for another', async () => {
    const { events, ...copied } = await read((await notified()).sent.id)
    const { sent, reference } = await notified(nurse, { ...copied, id: crypto.randomUUID() })
    expect(reference).not.toBe(copied.reference)
    expect(await read(sent.id)).toMatchObject({
      formerReference: null,
      events: [{ kind: 'notified' }],
    })
  })

  it('is refused with a message for every field at fault', async () => {
    const today = dayOf(Date.now())
    const { status, body } = await nurse.post(
      '/cases',
      server.newCase({
        id: 'x',
        facilityId: crypto.randomUUID(),
        onsetDate: today,
        diagnosisDate: addToDay(today, -1),
        patient: { surname: ' ', idType: 'nationalId', idNumber: '9003140123088' },
      }),
    )
    expect(status).toBe(422)
    expect(Object.keys(body.fields).sort()).toEqual([
      'facilityId',
      'id',
      'onsetDate',
      'patient.idNumber',
      'patient.surname',
    ])
  })

  it('is refused at an unlinked facility, which the message names', async () => {
    const { status, body } = await farnurse.post('/cases', server.newCase())
    expect([status, body.code]).toEqual([403, 'not_linked'])
    expect(body.message).toMatch(/Umoya Clinic. Request a link/)
  })

  it('may name a condition that has since been withdrawn', async () => {
    const conditionId = server.conditionId('MPOX')
    await server.db.update(conditions).set({ active: false }).where(eq(conditions.id, conditionId))
    expect((await nurse.post('/cases', server.newCase({ conditionId }))).status).toBe(201)
  })

  it('keeps every digit of a serial number past a million', async () => {
    await server.db.execute(sql`select setval('case_serials', 1234566)`)
    expect((await notified()).reference).toMatch(/-1234567$/)
  })
})

describe('a case that is sent again', () => {
  it('is acknowledged with the same reference, and nothing changes', async () => {
    const { sent, reference } = await notified()
    const before = await read(sent.id)
    const again = await nurse.post('/cases', { ...sent, events: [move('queued', 'submitting')] })
    expect([again.status, again.body]).toMatchObject([
      200,
      { reference, version: 1, status: 'submitted' },
    ])
    expect(await read(sent.id)).toEqual(before)
  })

  it('is acknowledged after the link is gone, though no longer shown or changed', async () => {
    const locum = await server.asNew('nurse', ['DEMO-HOSP', 'DEMO-CLINIC'])
    const { sent } = await notified(locum)
    await server.unlink(locum.id, 'DEMO-CLINIC')
    const moved = { ...sent, facilityId: server.facilityId('DEMO-HOSP') }
    expect((await locum.post('/cases', sent)).status).toBe(200)
    for (const attempt of [
      { ...sent, notes: 'x' },
      { ...sent, version: 1 },
      moved,
      { ...moved, version: 1 },
    ])
      expect((await locum.post('/cases', attempt)).body).toEqual({
        code: 'not_linked',
        message: expect.any(String),
      })
  })

  it('reveals nothing and changes nothing when someone else sends its id', async () => {
    const { sent, reference } = await notified()
    for (const version of [0, 1]) {
      const { status, raw } = await official.post('/cases', { ...sent, version, notes: 'Mine now' })
      expect(status).toBe(403)
      expect(String(raw)).not.toContain(reference)
    }
    expect(await read(sent.id)).toMatchObject({ version: 1, notes: '' })
  })

  it('becomes the next version when its version is current, and the earlier one is kept', async () => {
    const { sent, reference } = await notified()
    const { status, body } = await nurse.post('/cases', { ...sent, version: 1, notes: 'Rash' })
    expect([status, body]).toMatchObject([200, { reference, version: 2, status: 'submitted' }])
    const kept = await server.db
      .select()
      .from(caseVersions)
      .where(eq(caseVersions.caseId, sent.id))
      .orderBy(caseVersions.version)
    expect(kept.map(row => row.content.notes)).toEqual(['', 'Rash'])
  })

  it("answers a stale edit with the server's copy", async () => {
    const { sent, reference } = await notified()
    const { status, body } = await nurse.post('/cases', { ...sent, notes: 'Rash' })
    expect(status).toBe(409)
    expect(body).toMatchObject({ code: 'case_exists', reference, case: await read(sent.id) })
    expect(body.case.notes).toBe('')
  })

  it('is validated before it is stored or shown', async () => {
    const { sent } = await notified()
    for (const version of [0, 1])
      expect((await nurse.post('/cases', { ...sent, version, outcome: 'died' })).status).toBe(422)
  })

  it('is stored once when many copies arrive together', async () => {
    const sent = server.newCase()
    const answers = await Promise.all(Array.from({ length: 16 }, () => nurse.post('/cases', sent)))
    expect(answers.filter(({ status }) => status === 201)).toHaveLength(1)
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(15)
    expect(new Set(answers.map(({ body }) => body.reference)).size).toBe(1)
    expect((await read(sent.id)).events).toHaveLength(1)
  })

  it('lets one of several simultaneous edits win', async () => {
    const { sent } = await notified()
    const answers = await Promise.all(
      [...'abcdefgh'].map(notes => nurse.post('/cases', { ...sent, version: 1, notes })),
    )
    expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(7).fill(409)])
    expect((await read(sent.id)).version).toBe(2)
  })
})

describe('new cases that arrive together', () => {
  const together = (sends: [TestUser, any][]) =>
    Promise.all(sends.map(([by, sent]) => by.post('/cases', sent)))
  const statusesOf = async (sends: [TestUser, any][]) =>
    (await together(sends)).map(({ status }) => status)
  const faraway = (overrides = {}) =>
    server.newCase({ facilityId: server.facilityId('DEMO-FAR'), ...overrides })

  it('share a commit, and each keeps its own author, content, events and audit entry', async () => {
    const sends: [TestUser, any][] = [
      [nurse, server.newCase({ notes: 'One', events: [move(null, 'draft')] })],
      [farnurse, faraway({ notes: 'Two', events: [move(null, 'queued')] })],
    ]
    const answers = await together([...sends, [nurse, faraway()]])
    expect(answers.map(({ status }) => status)).toEqual([201, 201, 403])
    for (const [n, [by, { id, notes, events }]] of sends.entries()) {
      expect(
        await server.db
          .select()
          .from(auditEntries)
          .where(arrayOverlaps(auditEntries.caseIds, [id])),
      ).toMatchObject([{ userId: by.id }])
      expect(await read(id, by)).toMatchObject({
        reference: answers[n]!.body.reference,
        createdBy: by.id,
        notes,
        events: [{ id: events[0].id }, { toStatus: 'submitted' }],
      })
    }
    const ids = sends.map(([, { id }]) => id)
    expect(
      await server.db
        .selectDistinct({ commit: cases.changedIn })
        .from(cases)
        .where(inArray(cases.id, ids)),
    ).toHaveLength(1)
  })

  it('are all stored when two are of one patient', async () => {
    const first = server.newCase()
    const sends = [first, server.newCase({ patient: first.patient }), server.newCase()]
    expect(await statusesOf(sends.map(sent => [nurse, sent]))).toEqual([201, 201, 201])
  })

  it("give nothing of one author's to another who sends the same id", async () => {
    const own = server.newCase({ notes: 'Own' })
    const unlinked = server.newCase({ id: own.id, notes: 'Borrowed' })
    expect(
      await statusesOf([
        [farnurse, unlinked],
        [nurse, own],
      ]),
    ).toEqual([403, 201])
    expect(await read(own.id)).toMatchObject({ notes: 'Own', createdBy: nurse.id })
  })
})

describe("a phone's events", () => {
  it('are kept once each, in the order sent, whatever their clock says', async () => {
    const events = [
      move(null, 'draft', '2020-01-01T08:00:00Z'),
      move('draft', 'queued', '1970-01-01T00:00:00Z'),
      move('queued', 'submitting', '1900-01-01T00:00:00+23:59'),
    ]
    const { sent } = await notified(nurse, { events })
    await nurse.post('/cases', {
      ...sent,
      version: 1,
      events: [...events, move('submitted', 'queued')],
    })
    const history = (await read(sent.id)).events.map(
      (event: any) => `${event.toStatus} ${event.version}`,
    )
    expect(history).toEqual([
      'draft null',
      'queued null',
      'submitting null',
      'submitted 1',
      'queued null',
      'submitted 2',
    ])
  })

  it("cannot stand in for the server's, nor touch another case's", async () => {
    const { sent: theirs } = await notified(farnurse, { facilityId: server.facilityId('DEMO-FAR') })
    const before = await read(theirs.id, farnurse)
    const borrowed = { ...move(null, 'draft'), id: before.events[0].id, caseId: theirs.id }
    const { sent } = await notified(nurse, { events: [borrowed, move('submitted', 'returned')] })
    expect((await read(sent.id)).events.map((event: any) => event.toStatus)).toEqual([
      'draft',
      'submitted',
    ])
    expect(await read(theirs.id, farnurse)).toEqual(before)
  })
})

describe('a batch', () => {
  it('answers for each case in order, and a bad one costs the others nothing', async () => {
    const [first, last] = [server.newCase(), server.newCase()]
    const unlinked = server.newCase({ facilityId: server.facilityId('DEMO-FAR') })
    const cases = [first, 'nonsense', unlinked, first, { ...first, notes: 'x' }, last]
    const { results } = (await nurse.post('/cases/batch', { cases })).body
    expect(results.map(({ id, status }: any) => [id, status])).toEqual([
      [first.id, 201],
      [null, 422],
      [unlinked.id, 403],
      [first.id, 200],
      [first.id, 409],
      [last.id, 201],
    ])
    expect(results[4].body).toEqual((await nurse.post('/cases', cases[4])).body)
  })

  it('of more than 50 is refused whole', async () => {
    const cases = Array.from({ length: 51 }, () => server.newCase())
    const { status, body } = await nurse.post('/cases/batch', { cases })
    expect([status, body.message]).toEqual([422, 'Send at most 50 cases at a time'])
    expect((await nurse.get(`/cases/${cases[0].id}`)).status).toBe(404)
  })
})

describe('returning a case', () => {
  const sendBack = (id: string, version = 1, reason = 'Add the address') =>
    official.post(`/cases/${id}/return`, { reason, version })

  it('raises its version, and the reporter resubmits under the same reference', async () => {
    const { sent, reference } = await notified()
    const { body } = await sendBack(sent.id)
    expect(body).toMatchObject({ status: 'returned', version: 2 })
    expect(body.events[1]).toMatchObject({
      toStatus: 'returned',
      note: 'Add the address',
      byUserId: official.id,
      version: 2,
    })
    expect((await nurse.post('/cases', { ...sent, version: 2, notes: 'Done' })).body).toMatchObject(
      {
        reference,
        version: 3,
        status: 'submitted',
      },
    )
    expect((await read(sent.id)).notes).toBe('Done')
  })

  it('is not undone by a late repeat of the first send', async () => {
    const { sent } = await notified()
    await sendBack(sent.id)
    expect((await nurse.post('/cases', sent)).body).toMatchObject({
      status: 'returned',
      version: 2,
    })
  })

  it('needs a reason and the current version, and happens once', async () => {
    const { sent } = await notified()
    expect((await sendBack(sent.id, 1, ' ')).status).toBe(422)
    expect((await sendBack(sent.id, 0)).body.code).toBe('stale_version')
    const both = await Promise.all([sendBack(sent.id), sendBack(sent.id)])
    expect(both.map(({ status }) => status).sort()).toEqual([200, 409])
    expect((await sendBack(sent.id, 2)).body.code).toBe('conflict')
  })
})

describe('the duplicate check', () => {
  const patient = { surname: 'O’Brien', firstName: 'Zoë', dateOfBirth: '2011-02-03' }
  const probe = async (by: TestUser, overrides = {}) =>
    (
      await by.post(
        '/cases/duplicates',
        server.newCase({ patient: { ...patient, surname: 'obrien' }, ...overrides }),
      )
    ).body.items

  it("gives only the date and reference of a colleague's like case at a linked facility", async () => {
    const diagnosisDate = addToDay(dayOf(Date.now()), -30)
    const { sent, reference } = await notified(await server.as('doctor'), {
      patient,
      diagnosisDate,
    })
    expect(await probe(nurse)).toEqual([{ diagnosisDate, reference }])
    expect(await probe(farnurse)).toEqual([])
    expect(await probe(nurse, { id: sent.id })).toEqual([])
    expect(await probe(nurse, { conditionId: server.conditionId('MALARIA') })).toEqual([])
    expect(await probe(nurse, { diagnosisDate: addToDay(diagnosisDate, -31) })).toEqual([])
  })
})
