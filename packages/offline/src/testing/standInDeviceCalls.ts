import { PROBLEM_CODES, type SignInAnswer } from '@mcr/domain'
import { ApiError } from '../errors'
import type { DeviceCalls, HandIn } from '../transport/deviceCalls'
import type { StandIn } from './standIn'
import type { StandInUsername } from './standInData'

export interface StandInDeviceCalls extends DeviceCalls {
  handIns: HandIn[]
  /** The reset code that each username may use once. */
  resetCodes: Map<string, string>
}

const invalid = (field: string, message: string): ApiError =>
  new ApiError(422, { code: 'invalid', message, fields: { [field]: message } })

export function standInDeviceCalls(standIn: () => StandIn): StandInDeviceCalls {
  const handIns: HandIn[] = []
  const resetCodes = new Map<string, string>()

  function setPassword(username: string, password: string): Promise<SignInAnswer> {
    standIn().resetPassword(username as StandInUsername, password)
    return standIn().signIn({ username, password })
  }

  return {
    handIns,
    resetCodes,

    async changePassword(token, { current, next }) {
      const { username } = await standIn().me(token)
      await standIn()
        .signIn({ username, password: current })
        .catch(() => Promise.reject(invalid('current', 'This is not your password')))
      return setPassword(username, next)
    },

    async redeemResetCode({ username, code, next }) {
      await standIn().health()
      if (resetCodes.get(username) !== code) throw invalid('code', 'This code is not right')
      resetCodes.delete(username)
      return setPassword(username, next)
    },

    fetchConditions: async token => ({
      ...(await standIn().fetchReference(token)),
      facilities: [],
    }),

    async fetchAttention(token) {
      await standIn().me(token)
      const { cases, reference } = standIn()
      const urgent = reference.conditions.filter(({ category }) => category === 'category1')
      const waiting = [...cases.values()].filter(
        ({ outcome, conditionId }) =>
          outcome === 'died' || urgent.some(({ id }) => id === conditionId),
      )
      const latest = waiting.at(-1)?.submittedAt ?? null
      const deaths = waiting.filter(({ outcome }) => outcome === 'died').length
      const tag = `${waiting.length} ${latest}`
      return { count: waiting.length, deaths, latest, tag, casesTag: String(cases.size) }
    },

    async handIn(token, handIn) {
      const refusal = await standIn()
        .me(token)
        .then(
          () => new ApiError(403, { code: 'forbidden', message: 'This account is not suspended.' }),
          (error: unknown) => error,
        )
      if (!(refusal instanceof ApiError) || refusal.problem.code !== PROBLEM_CODES.accountSuspended)
        throw refusal
      handIns.push(handIn)
      return { taken: handIn.cases.length }
    },
  }
}
