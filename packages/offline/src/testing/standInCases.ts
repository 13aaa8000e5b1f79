import {
  caseEnvelopeSchema,
  changesBetween,
  checkCase,
  classificationOf,
  dayOf,
  nextContent,
  PROBLEM_CODES,
  returnStands,
  verdictOn,
  type CaseContent,
  type CaseEnvelope,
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
  /** False when the case is refused. */
  handIn(user: User, submission: CaseSubmission): boolean
  returnCase(id: string, reason: string, official: User): void
  reassign(id: string, to: User, official: User): void
  wasOnceWith(user: User, record: CaseRecord): boolean
  backUp(): () => void
  era(): number
  syncPoint(user: User): string
  /** False for a point from before a restore or a change of links. Every case then counts as changed. */
  isUsable(user: User, point: string): boolean
  changedSince(user: User, point: string): CaseRecord[]
}

export const isLinked = (user: User, facilityId: string): boolean =>
  user.facilities.some(({ id }) => id === facilityId)

export const invalidCase = (fields: FieldErrors): ApiError =>
  new ApiError(422, { code: 'invalid', message: 'Check the case', fields })

const forbidden = (code: string, message: string): ApiError => new ApiError(403, { code, message })

function receiptOf(record: CaseRecord): CaseReceipt {
  const { reference, version, status, era, acceptedAt, receipt } = record
  return { reference, version, status, era, acceptedAt, receipt: receipt ?? '' }
}

/** What a receipt vouches for. The stand-in's are not signed. */
function promiseIn(receipt: string | null): Partial<CaseRecord> {
  const [reference, submittedAt, acceptedAt] = receipt?.split(' ') ?? []
  return receipt ? { reference, submittedAt, acceptedAt } : {}
}

const assigneeOf = ({ id, fullName, phone }: User) => ({
  assigneeId: id,
  assignee: { fullName, phone, reachable: true },
})

const wasOnceWith = (user: User, record: CaseRecord): boolean =>
  record.assigneeId !== user.id &&
  (record.createdBy === user.id || record.events.some(e => e.assigneeName === user.fullName))

export function createStandInCases(reference: Reference, now: () => number): StandInCases {
  const cases = new Map<string, CaseRecord>()
  const changeLog: string[] = []
  let [era, serial] = [0, 0]

  function store(record: CaseRecord, by: User, details: Partial<CaseEvent>): CaseRecord {
    const { id: caseId, status, version, reference, submittedAt, acceptedAt } = record
    const event: CaseEvent = {
      id: randomId(),
      caseId,
      fromStatus: 'submitting',
      toStatus: status,
      at: instantOf(now()),
      byUserId: by.id,
      byName: by.fullName,
      note: '',
      version,
      ...details,
    }
    const receipt = [reference, submittedAt, acceptedAt].join(' ')
    const stored = { ...record, receipt, events: [...record.events, event] }
    cases.set(caseId, stored)
    changeLog.push(caseId)
    return stored
  }

  const versionZero = (user: User, sent: CaseEnvelope, content: CaseContent): CaseRecord => ({
    ...content,
    ...assigneeOf(user),
    id: sent.id,
    reference: `270106-${String(++serial).padStart(6, '0')}`,
    formerReference: sent.receipt ? null : sent.reference,
    version: 0,
    status: 'submitted',
    era,
    receipt: null,
    patientId: content.patient.id,
    createdBy: user.id,
    createdAt: sent.createdAt ?? instantOf(now()),
    submittedAt: instantOf(now()),
    notifier: { fullName: user.fullName, phone: user.phone, practiceNumber: user.practiceNumber },
    classification: 'suspected',
    counted: true,
    handoff: 'off',
    attention: null,
    seen: null,
    decision: null,
    duplicateOf: null,
    linkedCases: [],
    proposals: [],
    events: [],
    ...promiseIn(sent.receipt),
    acceptedAt: instantOf(0),
  })

  function accept(user: User, submission: CaseSubmission, handedIn = false): CaseReceipt {
    const sent = caseEnvelopeSchema.parse(submission)
    const checked = checkCase(submission, {
      today: dayOf(now()),
      conditionById: wanted => reference.conditions.find(known => known.id === wanted),
    })
    if (!checked.content) throw invalidCase(checked.errors)
    const stored = cases.get(sent.id)
    const content = stored
      ? nextContent(checked.content, sent.format, stored, submission)
      : checked.content
    const promisedAt = Date.parse(promiseIn(sent.receipt).acceptedAt ?? '') || undefined
    const lastReturn = stored?.events.filter(({ kind }) => kind === 'returned').at(-1)
    const table = [
      { ...sent, authorId: user.id, content, acceptedAt: promisedAt },
      stored && {
        authorId: stored.assigneeId,
        formerAuthorIds: wasOnceWith(user, stored) ? [user.id] : [],
        version: stored.version,
        content: stored,
        acceptedAt: Date.parse(stored.acceptedAt),
        returnedAt: stored.status === 'returned' ? Date.parse(lastReturn?.at ?? '') : undefined,
      },
      era,
    ] as const

    const verdict = verdictOn(...table)
    if (verdict === 'foreign') throw forbidden('forbidden', 'Someone else notified this case.')
    if (stored && verdict === 'repeat') return receiptOf(stored)
    if (stored && (verdict === 'propose' || handedIn)) {
      const changes = changesBetween(stored, content)
      const proposal = { id: randomId(), byName: user.fullName, at: instantOf(now()), changes }
      if (changes.length)
        cases.set(sent.id, { ...stored, proposals: [...stored.proposals, proposal] })
      const code = changes.length ? 'changeProposed' : 'caseReassigned'
      throw forbidden(PROBLEM_CODES[code], 'Someone else has this case now.')
    }
    const before = stored ?? versionZero(user, sent, content)
    const wasLost = (promisedAt ?? 0) > Date.parse(before.acceptedAt)
    if (!wasLost && ![content, before].every(({ facilityId }) => isLinked(user, facilityId)))
      throw forbidden(
        PROBLEM_CODES.notLinked,
        'You are not linked to this facility. Request a link on your profile.',
      )
    if (Object.keys(checked.errors).length) throw invalidCase(checked.errors)
    if (verdict === 'conflict') {
      const problem = { code: PROBLEM_CODES.caseExists, message: 'The case has changed.' }
      throw new ApiError(409, Object.assign(problem, { reference: before.reference, case: before }))
    }

    const moves = sent.events
      .filter(move => !/submitted|returned/.test(move.toStatus))
      .filter(move => before.events.every(known => known.id !== move.id))
      .map((move): CaseEvent => ({
        ...move,
        kind: 'moved',
        caseId: sent.id,
        byUserId: user.id,
        version: null,
      }))
    const latest = Math.max(now(), Date.parse(before.acceptedAt) + 1, (promisedAt ?? 0) + 1)
    const record: CaseRecord = {
      ...before,
      ...content,
      version: before.version + 1,
      status: table[1] && returnStands(table[0], table[1], era) ? 'returned' : 'submitted',
      acceptedAt: instantOf((sent.resend && promisedAt) || latest),
      patientId: content.patient.id,
      classification: handedIn ? 'unverified' : classificationOf(content),
      counted: !handedIn && !content.withdrawalReason,
      events: [...before.events, ...moves],
    }
    const kind = sent.resend ? 'restored' : stored ? 'updated' : 'notified'
    return receiptOf(store(record, user, { kind, changes: changesBetween(before, content) }))
  }

  function caseWith(id: string): CaseRecord {
    const found = cases.get(id)
    if (!found) throw new Error(`No case has the id ${id}`)
    return found
  }

  const basisFor = ({ facilities }: User): string =>
    `${era}/${facilities.length}/${facilities.at(-1)?.id}`
  const isUsable = (user: User, point: string): boolean => point.startsWith(`${basisFor(user)} `)

  return {
    cases,
    accept,
    wasOnceWith,
    isUsable,
    era: () => era,
    syncPoint: user => `${basisFor(user)} ${changeLog.length}`,

    handIn(user, submission) {
      try {
        return Boolean(accept(user, submission, true))
      } catch (error) {
        if (!(error instanceof ApiError)) throw error
        const { code } = error.problem
        return code === PROBLEM_CODES.changeProposed || code === PROBLEM_CODES.caseReassigned
      }
    },

    returnCase(id, note, official) {
      const before = caseWith(id)
      if (before.status !== 'submitted') throw new Error(`The case ${id} is returned already`)
      const returned = { ...before, status: 'returned', version: before.version + 1 } as const
      store(returned, official, { kind: 'returned', fromStatus: 'submitted', note })
    },

    reassign(id, to, official) {
      const record = { ...caseWith(id), ...assigneeOf(to) }
      store(record, official, {
        kind: 'reassigned',
        fromStatus: record.status,
        version: null,
        assigneeName: to.fullName,
      })
    },

    backUp() {
      const backup = [...cases.values()]
      return () => {
        era = Math.max(now(), era + 1)
        cases.clear()
        for (const record of backup) cases.set(record.id, { ...record, era })
      }
    },

    changedSince(user, point) {
      const changed = new Set(
        changeLog.slice(isUsable(user, point) ? Number(point.split(' ')[1]) : 0),
      )
      return [...cases.values()].filter(({ id }) => changed.has(id))
    },
  }
}
