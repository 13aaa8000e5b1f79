import {
  caseEnvelopeSchema,
  checkCase,
  dayOf,
  FROM_THE_START,
  PROBLEM_CODES,
  verdictOn,
  type CaseEvent,
  type CaseReceipt,
  type CaseRecord,
  type CaseSubmission,
  type FieldErrors,
  type Reference,
  type User,
} from '@mcr/domain'
import { ApiError } from '../errors'
import { instantOf } from '../time'
import { randomId } from './memoryPorts'

/** The stand-in's record of cases. It decides by the same rules as the real server. */
export interface StandInCases {
  cases: Map<string, CaseRecord>
  accept(user: User, submission: CaseSubmission): CaseReceipt
  returnCase(id: string, reason: string, official: User): void
  changedSince(point: string): CaseRecord[]
  syncPoint(): string
}

export const isLinked = (user: User, facilityId: string): boolean =>
  user.facilities.some(({ id }) => id === facilityId)

export const invalidCase = (fields: FieldErrors): ApiError =>
  new ApiError(422, { code: 'invalid', message: 'Check the case', fields })

const receiptOf = ({ reference, version, status }: CaseRecord): CaseReceipt => ({
  reference,
  version,
  status,
})

export function createStandInCases(reference: Reference, now: () => number): StandInCases {
  const cases = new Map<string, CaseRecord>()
  const changeLog: string[] = []

  function store(record: CaseRecord, by: User, note: string): void {
    const { id: caseId, status, version } = record
    const event: CaseEvent = {
      id: randomId(),
      caseId,
      fromStatus: status === 'returned' ? 'submitted' : 'submitting',
      toStatus: status,
      at: instantOf(now()),
      byUserId: by.id,
      note,
      version,
    }
    cases.set(caseId, { ...record, events: [...record.events, event] })
    changeLog.push(caseId)
  }

  function accept(user: User, submission: CaseSubmission): CaseReceipt {
    const { id, version, createdAt, events } = caseEnvelopeSchema.parse(submission)
    const { content, errors } = checkCase(submission, {
      today: dayOf(now()),
      conditionById: wanted => reference.conditions.find(known => known.id === wanted),
    })
    if (!content) throw invalidCase(errors)
    const held = cases.get(id)
    const verdict = verdictOn(
      { authorId: user.id, version, content },
      held && { authorId: held.createdBy, version: held.version, content: held },
    )
    if (verdict === 'foreign')
      throw new ApiError(403, { code: 'forbidden', message: 'Someone else notified this case.' })
    if (held && verdict === 'repeat') return receiptOf(held)
    if (![content, held ?? content].every(({ facilityId }) => isLinked(user, facilityId))) {
      const message = 'You are not linked to this facility. Request a link on your profile.'
      throw new ApiError(403, { code: PROBLEM_CODES.notLinked, message })
    }
    if (Object.keys(errors).length) throw invalidCase(errors)
    if (held && verdict === 'conflict') {
      const problem = { code: PROBLEM_CODES.caseExists, message: 'The case has changed.' }
      throw new ApiError(409, Object.assign(problem, { reference: held.reference, case: held }))
    }

    const earlier = held?.events ?? []
    const moves = events
      .filter(event => earlier.every(known => known.id !== event.id))
      .map(event => ({ ...event, caseId: id, byUserId: user.id, version: null }))
    const record: CaseRecord = {
      ...content,
      id,
      reference: held?.reference ?? `270106-${String(cases.size + 1).padStart(6, '0')}`,
      version: (held?.version ?? 0) + 1,
      status: 'submitted',
      patientId: content.patient.id,
      createdBy: user.id,
      createdAt: held?.createdAt ?? createdAt ?? instantOf(now()),
      submittedAt: held?.submittedAt ?? instantOf(now()),
      notifier: { fullName: user.fullName, phone: user.phone },
      handoff: 'off',
      events: [...earlier, ...moves],
    }
    store(record, user, '')
    return receiptOf(record)
  }

  return {
    cases,
    accept,
    syncPoint: () => String(changeLog.length),

    returnCase(id, reason, official) {
      const held = cases.get(id)
      if (held?.status !== 'submitted') throw new Error(`No submitted case has the id ${id}`)
      store({ ...held, status: 'returned', version: held.version + 1 }, official, reason)
    },

    changedSince(point) {
      const changed = new Set(changeLog.slice(point === FROM_THE_START ? 0 : Number(point)))
      return [...cases.values()].filter(({ id }) => changed.has(id))
    },
  }
}
