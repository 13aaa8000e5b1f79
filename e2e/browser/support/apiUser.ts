import { randomUUID } from 'node:crypto'
import { dayOf } from '@mcr/domain'
import { ask, signIn } from '../../support/http'
import { PASSWORD } from './demoServer'

/** A demo user who talks to the API directly, to set a scene or to check what the server holds. */
export async function apiUser(url: string, username: string) {
  const { accessToken, user } = await signIn(url, username, PASSWORD)
  const get = (path: string) => ask<any>(url + path, accessToken)
  const post = (path: string, body: object = {}) => ask<any>(url + path, accessToken, body)
  const reference = await get('/reference')
  const facilityId = (code: string) => reference.facilities.find((f: any) => f.code === code).id
  const conditionId = (name: string) => reference.conditions.find((c: any) => c.name === name).id

  /** Notifies a measles case at the home facility, and gives what was sent with its receipt. */
  async function notify({ patient, ...changes }: Record<string, any> = {}) {
    const sent = {
      id: randomUUID(),
      version: 0,
      facilityId: user.activeFacilityId,
      conditionId: conditionId('Measles'),
      patient: {
        id: randomUUID(),
        surname: 'Mokoena',
        sex: 'female',
        dateOfBirth: '1990-03-14',
        ...patient,
      },
      diagnosisDate: dayOf(Date.now()),
      specimenTaken: false,
      outcome: 'alive',
      ...changes,
    }
    return { ...sent, ...(await post('/cases', sent)) }
  }

  return { user, reference, facilityId, conditionId, get, post, notify }
}
