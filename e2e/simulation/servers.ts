import { gunzipSync } from 'node:zlib'
import { RECORD_FORMAT, type CaseRecord } from '@mcr/domain'
import { ApiError } from '@mcr/offline'
import { createStandIn, STAND_IN_PASSWORD } from '@mcr/offline/testing'
import axios, { type InternalAxiosRequestConfig as Request } from 'axios'

export const PASSWORD = STAND_IN_PASSWORD

/** The nurse works at the clinic and the hospital. The doctor works far away, and at the clinic. */
export type Username = 'nurse' | 'doctor'

export interface Reply {
  status: number
  data: any
  headers?: Record<string, unknown>
}

/** A server with no cases, and what officials and administrators can do to it. */
export interface Server {
  userIds: Record<Username, string>
  clinicId: string
  serve(request: Request): Promise<Reply>
  /** As an official reads it. */
  read(id: string): Promise<CaseRecord | undefined>
  returnCase(record: CaseRecord, reason: string): unknown
  /** The nurse sends it again as it stands, from a phone that is not simulated. */
  resubmit(record: CaseRecord): Promise<unknown>
  reassign(id: string, to: Username): unknown
  linkNurseToHospital(linked: boolean): unknown
  suspendNurse(): unknown
  backUp(): Promise<() => unknown>
}

export interface Stage {
  time: { now: number }
  freshServer(): Promise<Server>
  close(): Promise<void>
}

export const isGzipped = ({ data }: Request) => data instanceof ArrayBuffer

export const bodyOf = (request: Request) =>
  request.data && JSON.parse(isGzipped(request) ? gunzipSync(request.data) : request.data)

const unchanged = ({ events, ...record }: CaseRecord) => ({ ...record, format: RECORD_FORMAT })

export async function realStage(): Promise<Stage> {
  const { startTestServer } = await import('../../apps/server/src/test/harness')
  const { hash } = await import('@node-rs/argon2')
  const time = { now: Date.now() }
  const real = await startTestServer({ now: () => time.now })
  const passwordHash = await hash(PASSWORD, { memoryCost: 8, timeCost: 1 })
  for (const username of ['nurse', 'doctor'])
    await real.setUser(username, { username: `demo-${username}` })
  const add = async (username: string, role: string, linkedTo: string[]) =>
    real.as(await real.addUser(role, linkedTo, { username, passwordHash }), PASSWORD)
  const nurse = await add('nurse', 'nurse', ['DEMO-CLINIC', 'DEMO-HOSP'])
  const doctor = await add('doctor', 'clinician', ['DEMO-FAR', 'DEMO-CLINIC'])
  let official = await add('national', 'national-official', [
    'DEMO-CLINIC',
    'DEMO-HOSP',
    'DEMO-FAR',
  ])
  const empty = await real.backUp()

  async function asOfficial(method: string, url: string, body?: object) {
    const answer = await official.call(method, url, body)
    if (answer.status !== 401) return answer
    official = await real.as('national', PASSWORD)
    return official.call(method, url, body)
  }

  const server: Server = {
    userIds: { nurse: nurse.id, doctor: doctor.id },
    clinicId: real.facilityId('DEMO-CLINIC'),
    async serve(request) {
      const served = await real.app.inject({
        method: request.method!.toUpperCase() as 'GET',
        url: axios.getUri(request),
        headers: request.headers.toJSON() as Record<string, string>,
        payload: isGzipped(request) ? Buffer.from(request.data) : request.data,
      })
      if (served.statusCode >= 500) throw new Error(`The server failed: ${real.logs.at(-2)}`)
      return { status: served.statusCode, data: served.json(), headers: served.headers }
    },
    async read(id) {
      const { status, body } = await asOfficial('GET', `/cases/${id}`)
      return status === 404 ? undefined : body
    },
    returnCase: ({ id, version }, reason) =>
      asOfficial('POST', `/cases/${id}/return`, { reason, version }),
    resubmit: async record => (await real.as('nurse', PASSWORD)).post('/cases', unchanged(record)),
    reassign: (id, to) =>
      asOfficial('POST', `/cases/${id}/reassign`, { userId: server.userIds[to] }),
    async linkNurseToHospital(linked) {
      // A restore may have brought the link back.
      await real.unlink(nurse.id, 'DEMO-HOSP')
      if (linked) await real.link(nurse.id, 'DEMO-HOSP')
    },
    suspendNurse: () => real.setUser('nurse', { status: 'suspended' }),
    backUp: real.backUp,
  }

  async function freshServer() {
    real.logs.length = 0
    await empty({ snapshot: true })
    return server
  }
  return { time, freshServer, close: real.close }
}

/** Many times quicker, for the phone's side. The contract test holds it to the real server. */
export async function standInStage(): Promise<Stage> {
  const time = { now: Date.now() }

  async function freshServer(): Promise<Server> {
    const standIn = createStandIn(() => time.now)
    const { nurse, doctor } = standIn.accounts
    const [clinic, hospital] = standIn.reference.facilities
    const far = { ...hospital!, id: crypto.randomUUID() }
    nurse.facilities = [clinic!, hospital!]
    Object.assign(doctor, { facilities: [far, clinic], activeFacilityId: far.id })

    async function answer(request: Request): Promise<unknown> {
      const token = String(request.headers.Authorization).slice('Bearer '.length)
      const [query, body] = [request.params, bodyOf(request)]
      const routes: Record<string, () => Promise<unknown>> = {
        '/auth/login': () => standIn.signIn(body),
        '/sync': () => standIn.syncState(token, query),
        '/me': () => standIn.me(token),
        '/reference': () => standIn.fetchReference(token),
        '/patients/recent': () => standIn.patientChanges(token, query.changedSince),
        '/cases/hand-in': () => standIn.handIn(token, body),
        '/cases': () =>
          body
            ? standIn.sendCase(token, body, body.since)
            : standIn.caseChanges(token, query.changedSince, null),
        '/cases/batch': async () => ({
          results: (await standIn.sendBatch(token, body.cases)).map((result, at) => ({
            id: body.cases[at].id,
            status: result instanceof ApiError ? result.status : 200,
            body: result instanceof ApiError ? result.problem : result,
          })),
        }),
      }
      return routes[request.url!]!()
    }

    return {
      userIds: { nurse: nurse.id, doctor: doctor.id },
      clinicId: clinic!.id,
      serve: request =>
        answer(request).then(
          data => ({ status: 200, data }),
          error => {
            if (!(error instanceof ApiError)) throw error
            return { status: error.status, data: error.problem }
          },
        ),
      read: async id => standIn.cases.get(id),
      returnCase: ({ id }, reason) => standIn.returnCase(id, reason),
      async resubmit(record) {
        const { accessToken } = await standIn.signIn({ username: 'nurse', password: PASSWORD })
        return standIn.sendCase(accessToken, unchanged(record))
      },
      reassign: standIn.reassign,
      linkNurseToHospital: linked => (nurse.facilities = linked ? [clinic!, hospital!] : [clinic!]),
      suspendNurse: () => standIn.suspend('nurse'),
      backUp: async () => standIn.backUp(),
    }
  }
  return { time, freshServer, close: async () => undefined }
}
