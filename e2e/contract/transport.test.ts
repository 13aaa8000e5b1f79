import { dayOf, FROM_THE_START, SESSION_SECONDS, type CaseSubmission } from '@mcr/domain'
import { ApiError, createHttpTransport, type Transport } from '@mcr/offline'
import { createStandIn, STAND_IN_PASSWORD } from '@mcr/offline/testing'
import axios from 'axios'
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest'
import { hashPassword } from '../../apps/server/src/auth/passwords'
import { PASSWORD, startTestServer } from '../../apps/server/src/test/harness'

/** A server with a nurse of the clinic and a doctor of the hospital, who have no cases yet. */
interface Scene {
  transport: Transport
  nurse: string
  doctor: string
  password: string
  now(): number
  advance(milliseconds: number): void
  returnCase(id: string, version: number): unknown
  unlinkDoctorFromClinic(): unknown
  suspendNurse(): unknown
  reassignToDoctor(id: string): unknown
  backUp(): Promise<() => unknown>
  resetNursesPassword(): unknown
}

async function standIn() {
  const scene = async (): Promise<Scene> => {
    let time = Date.now()
    const server = createStandIn(() => time)
    return {
      transport: server,
      nurse: 'nurse',
      doctor: 'doctor',
      password: STAND_IN_PASSWORD,
      now: () => time,
      advance: milliseconds => void (time += milliseconds),
      returnCase: id => server.returnCase(id, 'Check the date'),
      unlinkDoctorFromClinic: () => server.accounts.doctor.facilities.pop(),
      suspendNurse: () => server.suspend('nurse'),
      reassignToDoctor: id => server.reassign(id, 'doctor'),
      backUp: async () => server.backUp(),
      resetNursesPassword: () => server.resetPassword('nurse', 'another'),
    }
  }
  return { scene, close: async () => undefined }
}

async function realServer() {
  const server = await startTestServer()
  const transport = createHttpTransport(
    axios.create({ baseURL: await server.listen(), proxy: false }),
  )
  const scene = async (): Promise<Scene> => {
    const nurse = await server.addUser('nurse', ['DEMO-CLINIC'])
    const doctor = await server.addUser('clinician', ['DEMO-HOSP', 'DEMO-CLINIC'])
    return {
      transport,
      nurse,
      doctor,
      password: PASSWORD,
      now: () => server.context.now().getTime(),
      advance: server.advance,
      returnCase: async (id, version) =>
        (await server.as('official')).post(`/cases/${id}/return`, {
          reason: 'Check the date',
          version,
        }),
      unlinkDoctorFromClinic: async () =>
        server.unlink((await server.as(doctor)).id, 'DEMO-CLINIC'),
      reassignToDoctor: async id =>
        (await server.as('official')).post(`/cases/${id}/reassign`, {
          userId: (await server.as(doctor)).id,
        }),
      backUp: server.backUp,
      suspendNurse: () => server.setUser(nurse, { status: 'suspended' }),
      resetNursesPassword: async () =>
        server.setUser(nurse, { passwordHash: await hashPassword('another') }),
    }
  }
  return { scene, close: server.close }
}

const refused = (status: number, code?: string) => ({ status, ...(code && { problem: { code } }) })

describe.each([
  ['the stand-in', standIn],
  ['the real server over HTTP', realServer],
])('%s', (_, open) => {
  let opened: Awaited<ReturnType<typeof open>>
  let scene: Scene
  let api: Transport
  let token: string
  let newCase: (changes?: object) => CaseSubmission

  const signIn = (username: string) => api.signIn({ username, password: scene.password })
  const send = (submission: CaseSubmission) => api.sendCase(token, submission)

  beforeAll(async () => void (opened = await open()))
  afterAll(() => opened.close())
  beforeEach(async () => {
    scene = await opened.scene()
    api = scene.transport
    const { accessToken, user } = await signIn(scene.nurse)
    token = accessToken
    const { conditions } = await api.fetchReference(token)
    newCase = changes => ({
      id: crypto.randomUUID(),
      version: 0,
      facilityId: user.activeFacilityId,
      conditionId: conditions.find(({ code }) => code === 'MEASLES')!.id,
      patient: {
        id: crypto.randomUUID(),
        surname: 'Muḓau',
        sex: 'female',
        dateOfBirth: '1990-03-14',
      },
      diagnosisDate: dayOf(scene.now()),
      specimenTaken: false,
      ...changes,
    })
  })

  it('tells the time, and who the bearer is', async () => {
    expect(Date.parse((await api.health()).time)).toBeCloseTo(scene.now(), -4)
    expect(await api.me(token)).toMatchObject({ username: scene.nurse, permissions: ['report'] })
  })

  it('refuses a wrong password and a made-up token with 401', async () => {
    const wrong = api.signIn({ username: scene.nurse, password: 'wrong' })
    await expect(wrong).rejects.toMatchObject(refused(401))
    await expect(api.me('made-up')).rejects.toMatchObject(refused(401))
  })

  it('stores a case once, however often it is sent', async () => {
    const sent = newCase()
    const receipt = await send(sent)
    expect(receipt).toEqual({
      reference: expect.stringMatching(/^\d{6}-\d{6}$/),
      version: 1,
      status: 'submitted',
      era: 0,
      acceptedAt: expect.any(String),
      receipt: expect.any(String),
    })
    expect(await send(sent)).toEqual(receipt)
    const { items } = await api.caseChanges(token, FROM_THE_START, null)
    expect(items).toMatchObject([{ ...sent, ...receipt }])
  })

  it('takes the next version under the same reference', async () => {
    const sent = newCase()
    const { reference } = await send(sent)
    expect(await send({ ...sent, version: 1, notes: 'more' })).toMatchObject({
      reference,
      version: 2,
    })
    expect((await api.fetchCase(token, sent.id)).notes).toBe('more')
  })

  it('answers other content on a stale version with 409 and its own copy', async () => {
    const sent = newCase({ notes: 'first' })
    const { reference } = await send(sent)
    await expect(send({ ...sent, notes: 'second' })).rejects.toMatchObject({
      status: 409,
      problem: { code: 'case_exists', reference, case: { version: 1, notes: 'first' } },
    })
  })

  it('answers a repeat of a returned case with the return, which stands', async () => {
    const sent = newCase()
    await send(sent)
    await scene.returnCase(sent.id, 1)
    expect(await send(sent)).toMatchObject({ status: 'returned', version: 2 })
    expect(await send({ ...sent, version: 2 })).toMatchObject({ status: 'submitted', version: 3 })
  })

  it("keeps the phone's events once, and adds its own with their versions", async () => {
    const at = new Date(scene.now()).toISOString()
    const sent = newCase({ events: [{ id: crypto.randomUUID(), toStatus: 'draft', at }] })
    await send(sent)
    await scene.returnCase(sent.id, 1)
    await send({ ...sent, version: 2 })
    expect((await api.fetchCase(token, sent.id)).events).toMatchObject([
      { toStatus: 'draft', version: null },
      { toStatus: 'submitted', version: 1 },
      { toStatus: 'returned', version: 2, note: 'Check the date' },
      { toStatus: 'submitted', version: 3 },
    ])
  })

  it('names the field of an invalid case', async () => {
    await expect(send(newCase({ diagnosisDate: '2999-01-01' }))).rejects.toMatchObject({
      status: 422,
      fields: { diagnosisDate: 'Diagnosis date cannot be in the future' },
    })
  })

  it("neither shows nor takes another author's case", async () => {
    const sent = newCase()
    await send(sent)
    token = (await signIn(scene.doctor)).accessToken
    await expect(send(sent)).rejects.toMatchObject(refused(403))
    await expect(api.fetchCase(token, sent.id)).rejects.toMatchObject(refused(404))
    expect((await api.caseChanges(token, FROM_THE_START, null)).items).toEqual([])
  })

  it('refuses a new case once its link is gone, but still acknowledges a repeat', async () => {
    token = (await signIn(scene.doctor)).accessToken
    const sent = newCase()
    const receipt = await send(sent)
    await scene.unlinkDoctorFromClinic()
    await expect(send(newCase())).rejects.toMatchObject(refused(403, 'not_linked'))
    expect(await send(sent)).toEqual(receipt)
  })

  it('answers each case of a batch on its own, in order', async () => {
    const [first, last] = [newCase(), newCase()]
    const batch = [
      first,
      newCase({ diagnosisDate: null }),
      first,
      { ...first, notes: 'other' },
      last,
    ]
    const answers = await api.sendBatch(token, batch)
    expect(answers.map(({ status }) => status)).toEqual([
      'submitted',
      422,
      'submitted',
      409,
      'submitted',
    ])
    expect(answers[1]).toBeInstanceOf(ApiError)
    expect(answers[2]).toEqual(answers[0])
  })

  it('says what changed since a sync point, and gives only that', async () => {
    const [returned, untouched] = [newCase(), newCase()]
    await api.sendBatch(token, [returned, untouched])
    const patients = await api.patientChanges(token, FROM_THE_START)
    expect(patients.items.map(({ id }) => id)).toContain(returned.patient.id)
    const cases = await api.caseChanges(token, FROM_THE_START, null)
    const points = { cases: cases.syncPoint, patients: patients.syncPoint }
    const quiet = await api.syncState(token, points)
    expect(quiet).toMatchObject({ casesChanged: false, patientsChanged: false })

    await scene.returnCase(returned.id, 1)
    const { userTag, referenceTag } = quiet
    expect(await api.syncState(token, points)).toMatchObject({
      casesChanged: true,
      userTag,
      referenceTag,
    })
    const { items } = await api.caseChanges(token, points.cases, null)
    expect(items).toMatchObject([{ id: returned.id, status: 'returned' }])
  })

  it('brings the changes with a receipt, after which there is nothing left to fetch', async () => {
    const since = {
      cases: (await api.caseChanges(token, FROM_THE_START, null)).syncPoint,
      patients: (await api.patientChanges(token, FROM_THE_START)).syncPoint,
    }
    const sent = newCase()
    const { cases, patients } = (await api.sendCase(token, sent, since)).changes!
    expect([cases.items, patients.items]).toMatchObject([[{ id: sent.id }], [sent.patient]])
    const points = { cases: cases.syncPoint, patients: patients.syncPoint }
    expect(await api.syncState(token, points)).toMatchObject({
      casesChanged: false,
      patientsChanged: false,
    })
  })

  it('lets an older format empty a newer field only by naming it, and says what changed', async () => {
    const sent = newCase()
    await send({ ...sent, format: 2, ward: 'B', withdrawalReason: 'Mistake' })
    await send({ ...sent, version: 1, withdrawalReason: null })
    const { ward, events } = await api.fetchCase(token, sent.id)
    expect(ward).toBe('B')
    expect(events.at(-1)!.changes).toEqual([
      { path: 'withdrawalReason', from: 'Mistake', to: null },
    ])
  })

  it('moves a reassigned case between feeds, and tells its first reporter nothing more', async () => {
    const sent = newCase()
    await send(sent)
    await scene.reassignToDoctor(sent.id)
    const feed = (bearer: string) => api.caseChanges(bearer, FROM_THE_START, null)
    expect(await feed(token)).toMatchObject({ items: [], gone: [sent.id] })
    const { accessToken } = await signIn(scene.doctor)
    expect(await feed(accessToken)).toMatchObject({ items: [{ id: sent.id }], gone: [] })
    await expect(send(sent)).rejects.toMatchObject(refused(403, 'case_reassigned'))
    const refusal = await send({ ...sent, version: 1, notes: 'more' }).catch(error => error)
    expect(refusal.problem).toEqual({ code: 'change_proposed', message: expect.any(String) })
  })

  it('after a restore refuses earlier tokens, and takes back what has a later receipt', async () => {
    const [changed, lost] = [newCase(), newCase()]
    const stale = { ...changed, ...(await send(changed)), resend: true }
    const restore = await scene.backUp()
    const later = [{ ...changed, version: 1, notes: 'later' }, lost]
    const receipts = [await send(later[0]!), await send(lost)]
    const { syncPoint } = await api.caseChanges(token, FROM_THE_START, null)
    scene.advance(1000)
    await restore()
    await expect(api.me(token)).rejects.toMatchObject(refused(401, 'server_restored'))

    token = (await signIn(scene.nurse)).accessToken
    const feed = await api.caseChanges(token, syncPoint, null)
    expect(feed).toMatchObject({ whole: true, items: [{ id: changed.id, version: 1 }] })
    await scene.returnCase(changed.id, 1)
    for (const [at, status] of ['returned', 'submitted'].entries()) {
      const { reference, acceptedAt, era } = receipts[at]!
      const answer = await send({ ...later[at]!, ...receipts[at], resend: true })
      expect(answer).toMatchObject({ reference, acceptedAt, status })
      expect(answer.era).toBeGreaterThan(era)
    }
    await expect(send(stale)).rejects.toMatchObject(refused(409, 'case_exists'))
  })

  it('takes a hand-in from a suspended account alone', async () => {
    const handIn = () => api.handIn(token, { cases: [newCase()], leftBehind: 0 })
    await expect(handIn()).rejects.toMatchObject(refused(403))
    await scene.suspendNurse()
    expect(await handIn()).toEqual({ taken: 1 })
  })

  it("changes the user's tag with their links", async () => {
    token = (await signIn(scene.doctor)).accessToken
    const points = { cases: FROM_THE_START, patients: FROM_THE_START }
    const { userTag } = await api.syncState(token, points)
    await scene.unlinkDoctorFromClinic()
    expect((await api.syncState(token, points)).userTag).not.toBe(userTag)
  })

  it('refuses a token after 12 hours, yet still tells it of a reset and a suspension', async () => {
    scene.advance(SESSION_SECONDS * 1000)
    await expect(send(newCase())).rejects.toMatchObject(refused(401))
    await scene.resetNursesPassword()
    await expect(api.me(token)).rejects.toMatchObject(refused(401, 'password_reset'))
    await scene.suspendNurse()
    await expect(api.me(token)).rejects.toMatchObject(refused(403, 'account_suspended'))
    const signingIn = api.signIn({ username: scene.nurse, password: 'another' })
    await expect(signingIn).rejects.toMatchObject(refused(403, 'account_suspended'))
  })
})
