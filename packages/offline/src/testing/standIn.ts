import {
  normalUsername,
  PROBLEM_CODES,
  ROLE_DOES_NOT_ALLOW,
  SESSION_SECONDS,
  WRONG_CREDENTIALS,
  type CaseChanges,
  type CaseReceipt,
  type CaseRecord,
  type CaseSubmission,
  type KnownPatient,
  type PatientChanges,
  type Reference,
  type TokenClaims,
  type User,
} from '@mcr/domain'
import { jwtDecode } from 'jwt-decode'
import { ApiError, ConnectionError } from '../errors'
import { instantOf, SECOND } from '../time'
import type { Transport } from '../transport/transport'
import { randomId } from './memoryPorts'
import { createStandInCases, invalidCase, isLinked } from './standInCases'
import { STAND_IN_PASSWORD, standInData, type StandInUsername } from './standInData'
import { standInDeviceCalls, type StandInDeviceCalls } from './standInDeviceCalls'

/**
 * 409 stores the case and answers as if it were known already. `timeout` stores nothing, and
 * `lostAnswer` stores the case and then times out.
 */
export type ScriptedAnswer = 'ok' | 401 | 403 | 409 | 422 | 429 | 500 | 'timeout' | 'lostAnswer'

/** A server in memory. A test may change its accounts and reference data in place. */
export interface StandIn extends Transport, StandInDeviceCalls {
  accounts: Record<StandInUsername, User>
  reference: Reference
  cases: Map<string, CaseRecord>
  reachable: boolean
  /** Each answer serves one case. In a batch, a 401, a 429 or a timeout ends the whole request. */
  answerNext(...answers: ScriptedAnswer[]): void
  returnCase(id: string, reason: string): void
  reassign(id: string, to: StandInUsername): void
  /** Gives the call that restores the cases to how they are now. */
  backUp(): () => void
  /** Restores a backup that is up to date. */
  restore(): void
  suspend(username: StandInUsername): void
  resetPassword(username: StandInUsername, password: string): void
}

const refusal = (status: number, code: string, message: string): ApiError =>
  new ApiError(status, { code, message })

const suspended = (): ApiError =>
  refusal(403, PROBLEM_CODES.accountSuspended, 'This account is suspended.')

const SCRIPTED_FAILURES: Record<Exclude<ScriptedAnswer, 'ok'>, () => Error> = {
  401: () => refusal(401, 'unauthorised', 'Sign in again.'),
  403: () => refusal(403, 'forbidden', ROLE_DOES_NOT_ALLOW),
  409: () => refusal(409, PROBLEM_CODES.caseExists, 'The server holds this case.'),
  422: () => invalidCase({ diagnosisDate: 'Diagnosis date cannot be in the future' }),
  429: () => new ApiError(429, { code: 'too_many', message: 'Too many requests.' }, 120),
  500: () => refusal(500, 'server_fault', 'The server had a fault.'),
  timeout: () => new ConnectionError('unanswered'),
  lostAnswer: () => new ConnectionError('unanswered'),
}

/** A phone needs only that a tag changes with the value. */
const tagOf = (value: unknown): string =>
  String([...JSON.stringify(value)].reduce((sum, c) => (sum * 31 + c.charCodeAt(0)) | 0, 0))

export function createStandIn(now: () => number = Date.now): StandIn {
  const { accounts, reference } = standInData()
  const stored = createStandInCases(reference, now)
  const passwords = new Map<string, string>()
  const issued = new Map<string, { user: User; password: string; era: number }>()
  const script: ScriptedAnswer[] = []

  const passwordOf = (user: User): string => passwords.get(user.id) ?? STAND_IN_PASSWORD

  /** Answers are copies, as they would be after crossing a network. */
  async function answer<Body>(give: () => Body): Promise<Body> {
    if (!standIn.reachable) throw new ConnectionError('lost')
    return JSON.parse(JSON.stringify(give())) as Body
  }

  function bearerOf(token: string): User {
    const { user, password, era } = issued.get(token) ?? {}
    if (!user) throw SCRIPTED_FAILURES[401]()
    if (user.status === 'suspended') throw suspended()
    if (password !== passwordOf(user))
      throw refusal(
        401,
        PROBLEM_CODES.passwordReset,
        'Your password was changed. Sign in with the new one.',
      )
    if (era !== stored.era())
      throw refusal(401, PROBLEM_CODES.serverRestored, 'The server was restored from a backup.')
    if (jwtDecode<TokenClaims>(token).exp * SECOND <= now()) throw SCRIPTED_FAILURES[401]()
    return user
  }

  function receive(user: User, submission: CaseSubmission): CaseReceipt {
    const scripted = script.shift() ?? 'ok'
    if (scripted === 'ok') return stored.accept(user, submission)
    if (scripted === 409 || scripted === 'lostAnswer') stored.accept(user, submission)
    throw SCRIPTED_FAILURES[scripted]()
  }

  function receiveInBatch(user: User, submission: CaseSubmission): CaseReceipt | ApiError {
    try {
      return receive(user, submission)
    } catch (error) {
      if (error instanceof ApiError && ![401, 429].includes(error.status)) return error
      throw error
    }
  }

  const ownCases = (user: User, since: string): CaseRecord[] =>
    stored
      .changedSince(user, since)
      .filter(c => c.assigneeId === user.id && isLinked(user, c.facilityId))

  const homePatients = (user: User, since: string): KnownPatient[] =>
    stored
      .changedSince(user, since)
      .filter(({ facilityId }) => facilityId === user.activeFacilityId)
      .map(c => ({ ...c.patient, facilityId: c.facilityId, updatedAt: c.submittedAt }))

  const changes = <Item>(user: User, items: Item[]) => ({
    items,
    nextCursor: null,
    syncPoint: stored.syncPoint(user),
  })

  function patientChanges(user: User, since: string): PatientChanges {
    const inUse = [...stored.cases.values()].map(({ patientId }) => patientId)
    const removed = stored
      .changedSince(user, since)
      .flatMap(({ events }) => events.flatMap(event => event.changes ?? []))
      .flatMap(({ path, from }) => (path === 'patient.id' ? String(from) : []))
      .filter(id => !inUse.includes(id))
    return { ...changes(user, homePatients(user, since)), removed }
  }

  const caseChanges = (user: User, since: string): CaseChanges => ({
    ...changes(user, ownCases(user, since)),
    whole: !stored.isUsable(user, since),
    gone: stored
      .changedSince(user, since)
      .flatMap(record => (stored.wasOnceWith(user, record) ? record.id : [])),
  })

  const deviceCalls = standInDeviceCalls(() => standIn)
  const standIn: StandIn = {
    ...deviceCalls,
    accounts,
    reference,
    cases: stored.cases,
    reachable: true,
    answerNext: (...answers) => void script.push(...answers),
    returnCase: (id, reason) => stored.returnCase(id, reason, accounts.official),
    reassign: (id, to) => stored.reassign(id, accounts[to], accounts.official),
    backUp: stored.backUp,
    restore: () => stored.backUp()(),
    suspend: username => void (accounts[username].status = 'suspended'),
    resetPassword: (username, password) => void passwords.set(accounts[username].id, password),

    health: () =>
      answer(() => ({ status: 'ok', time: instantOf(now()), demo: true, helpPhone: null })),
    me: token => answer(() => bearerOf(token)),
    fetchReference: token => answer(() => bearerOf(token) && reference),
    caseChanges: (token, since) => answer(() => caseChanges(bearerOf(token), since)),
    patientChanges: (token, since) => answer(() => patientChanges(bearerOf(token), since)),

    sendCase: (token, submission, since) =>
      answer(() => {
        const user = bearerOf(token)
        const receipt = receive(user, submission)
        if (!since || !stored.isUsable(user, since.cases)) return receipt
        const patients = patientChanges(user, since.patients)
        return { ...receipt, changes: { cases: caseChanges(user, since.cases), patients } }
      }),

    async handIn(token, handIn) {
      await deviceCalls.handIn(token, handIn)
      const user = issued.get(token)?.user
      return { taken: handIn.cases.filter(sent => user && stored.handIn(user, sent)).length }
    },

    async sendBatch(token, submissions) {
      const user = await answer(() => bearerOf(token))
      return submissions.map(submission => receiveInBatch(user, submission))
    },

    signIn: ({ username, password }) =>
      answer(() => {
        const user = Object.values(accounts).find(u => u.username === normalUsername(username))
        if (!user || password !== passwordOf(user))
          throw refusal(401, 'wrong_credentials', WRONG_CREDENTIALS)
        if (user.status === 'suspended') throw suspended()
        const iat = Math.floor(now() / SECOND)
        const claims = { sub: user.id, iat, exp: iat + SESSION_SECONDS }
        const payload = btoa(JSON.stringify({ ...claims, permissions: user.permissions }))
        const accessToken = `stand-in.${payload}.${randomId()}`
        issued.set(accessToken, { user, password, era: stored.era() })
        return { accessToken, expiresIn: SESSION_SECONDS, user }
      }),

    syncState: (token, points) =>
      answer(() => {
        const user = bearerOf(token)
        const { whole, items, gone } = caseChanges(user, points.cases)
        return {
          time: instantOf(now()),
          era: stored.era(),
          userTag: tagOf(user),
          referenceTag: tagOf(reference),
          casesChanged: whole || items.length + gone.length > 0,
          patientsChanged: homePatients(user, points.patients).length > 0,
        }
      }),

    fetchCase: (token, id) =>
      answer(() => {
        const [user, record] = [bearerOf(token), stored.cases.get(id)]
        if (record?.assigneeId === user.id && isLinked(user, record.facilityId)) return record
        throw refusal(404, 'not_found', 'There is no such case.')
      }),
  }
  return standIn
}
