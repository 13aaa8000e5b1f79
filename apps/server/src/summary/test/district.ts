import { dayOf } from '@mcr/domain'
import { parse } from 'csv-parse/sync'
import { expect } from 'vitest'
import { facilities } from '../../db/schema'
import type { TestServer, TestUser } from '../../test/harness'

/** A Thursday. */
export const NOW = Date.parse('2027-01-07T09:00:00+02:00')
export const TODAY = dayOf(NOW)

function asViewer(user: TestUser) {
  async function ask(path: string, query = {}) {
    const { status, body } = await user.get(`${path}?${new URLSearchParams(query)}`)
    expect(status, body.message).toBe(200)
    return body
  }
  return {
    ...user,
    ask,
    /** The total of the list behind a figure. */
    listed: async (filter = {}) =>
      (await ask('/cases', { counted: true, ...filter, limit: 1 })).total,
    download: async (filter = {}) =>
      parse<Record<string, string>>(
        (await user.post('/cases/export', { ...filter, type: 'csv' })).raw,
        {
          columns: true,
          bom: true,
        },
      ),
  }
}

/** Three clinics that no other test shares, with a nurse and an official linked to them all. */
export async function districtOn(server: TestServer) {
  const sites: any[] = await server.db
    .insert(facilities)
    .values(
      ['A', 'B', 'C'].map(letter => ({
        ...{ code: crypto.randomUUID(), name: `Clinic ${letter}`, type: 'clinic' as const },
        ...{ province: 'Limpopo', district: 'Vhembe', subDistrict: letter < 'C' ? 'North' : null },
      })),
    )
    .returning()
  const ids = sites.map(site => site.id)
  const nurse = await server.asNew('nurse', ids)
  const viewer = async (role: string, linkedTo = ids) =>
    asViewer(await server.asNew(role, linkedTo))

  async function notify(content = {}, site = 0) {
    const sent = server.newCase({ format: 2, facilityId: ids[site], ...content })
    async function update(changes = {}) {
      const { body } = await nurse.post('/cases', Object.assign(sent, changes))
      expect(body).toHaveProperty('version')
      sent.version = body.version
    }
    await update()
    return { id: sent.id as string, sent, update }
  }
  return { sites, nurse, notify, viewer, official: await viewer('district-official') }
}
