import { reviewForm } from '@mcr/domain'
import { afterEach, describe, expect, it, vi } from 'vitest'
import { ApiError, ConnectionError } from '../src'
import { MINUTE, SECOND } from '../src/time'
import { sampleFacility, samplePatient, times } from './samples'
import { holdAnswers, ward } from './ward'

afterEach(() => void vi.unstubAllEnvs())

describe('a refresh', () => {
  it('with nothing new is one call and no write, and stops while the app is away', async () => {
    const { phone, server, pass } = await ward()
    await phone.notify()
    const downloads = ['me', 'fetchReference', 'caseChanges', 'patientChanges', 'health'] as const
    const unused = [
      ...downloads.map(call => vi.spyOn(server, call)),
      vi.spyOn(phone.storage, 'setItem'),
    ]
    const syncState = vi.spyOn(server, 'syncState')
    await pass(MINUTE)
    phone.device.movedToBackground()
    await pass(MINUTE)
    expect(syncState).toHaveBeenCalledOnce()
    for (const spy of unused) expect(spy).not.toHaveBeenCalled()
  })

  it('comes with the receipt of a single case, and needs no call of its own', async () => {
    const { phone, server } = await ward()
    const syncState = vi.spyOn(server, 'syncState')
    const { facts } = await phone.find(await phone.notify())
    expect(facts).toMatchObject({ classification: 'suspected' })
    expect(syncState).not.toHaveBeenCalled()
  })

  it.each(['syncState', 'caseChanges'])(
    'says why it failed at %s, until one succeeds',
    async call => {
      const { phone, server } = await ward()
      server.returnCase(await phone.notify(), 'Check the date')
      vi.spyOn(server, call).mockRejectedValueOnce(
        new ApiError(500, { code: 'x', message: 'Fault' }),
      )
      await phone.refresh()
      expect(phone.holds().refreshError).toBe('Fault')
      await phone.refresh()
      expect(phone.holds().refreshError).toBeNull()
    },
  )

  it('gives a new phone the notified cases, newest first', async () => {
    const { phone, addPhone, pass } = await ward()
    const first = await phone.notify()
    await pass(SECOND)
    const second = await phone.notify()
    const fresh = await addPhone()
    await fresh.workspace().loadNotified()
    expect(fresh.holds()).toMatchObject({
      notified: [{ id: second }, { id: first }],
      notifiedIsWhole: true,
    })
  })

  it('that is cut between two pages takes both again', async () => {
    const { phone, server } = await ward()
    const ids = [await phone.notify(), await phone.notify()]
    for (const id of ids) server.returnCase(id, 'Check the date')
    const { caseChanges } = server
    let cuts = 1
    server.caseChanges = async (token, since, cursor) => {
      const { items, ...rest } = await caseChanges(token, since, null)
      if (!cursor) return { ...rest, items: items.slice(0, 1), nextCursor: 'more' }
      if (cuts--) throw new ConnectionError('lost')
      return { ...rest, items: items.slice(1) }
    }
    await phone.refresh()
    expect(phone.statuses()).toEqual(['returned'])
    await phone.refresh()
    expect(phone.statuses()).toEqual(['returned', 'returned'])
  })

  it('keeps the old reference data when the download is cut, and goes on to the cases', async () => {
    const { phone, server } = await ward()
    const old = structuredClone(server.reference)
    server.returnCase(await phone.notify(), 'Check the date')
    server.reference.facilities.push(sampleFacility())
    vi.spyOn(server, 'fetchReference').mockRejectedValueOnce(new ConnectionError('lost'))
    await phone.refresh()
    expect(phone.holds()).toMatchObject({ reference: old, open: [{}], refreshing: false })
    await phone.refresh()
    expect(phone.holds().reference).toEqual(server.reference)
  })

  it('leaves the old list of facilities or the new, whichever write the app dies at', async () => {
    for (let writes = 0, died = true; died; writes++) {
      const { phone, server } = await ward()
      server.reference.facilities.push(...times(2100, sampleFacility))
      phone.killAfterWrites(writes)
      await phone.does(void phone.workspace().refresh())
      died = !phone.isAlive()
      await phone.disconnect()
      await phone.restart()
      expect([2, 2102]).toContain(phone.holds().reference.facilities.length)
      await phone.connect()
      expect(phone.holds().reference.facilities).toHaveLength(2102)
    }
  })

  it('that withdraws a condition strands neither a draft nor a queued case', async () => {
    const { phone, server } = await ward()
    const draft = await phone.draft()
    await phone.queue(1)
    server.reference.conditions[0].active = false
    await phone.connect()
    expect(phone.holds().reference.conditions[0]).toMatchObject({ name: 'Measles', active: false })
    await phone.submit(draft)
    expect(server.cases.size).toBe(2)
  })
})

describe('a link that is removed', () => {
  async function unlinked(before) {
    const scene = await ward()
    const { doctor } = scene.server.accounts
    await scene.phone.signIn('doctor')
    const atClinic = { facilityId: doctor.facilities[1].id }
    const made = await before(scene, atClinic)
    doctor.facilities = doctor.facilities.slice(0, 1)
    await scene.phone.connect()
    await scene.phone.does(void scene.phone.workspace().refresh())
    return { ...scene, made }
  }

  it('leaves a queued case failed with the cause, and editable', async () => {
    const { phone, server, made } = await unlinked(async ({ phone }, atClinic) => {
      await phone.disconnect()
      return phone.notify('Mokoena', atClinic)
    })
    await phone.refresh()
    expect(await phone.find(made)).toMatchObject({
      status: 'failed',
      lastError: expect.stringMatching(/^Your role does not allow this\. You are not linked/),
    })
    await phone.edit(made, { facilityId: server.accounts.doctor.activeFacilityId })
    await phone.submit(made)
    expect(server.cases.size).toBe(1)
  })

  it("drops that facility's cases and patients, but not an edit", async () => {
    const { phone, made } = await unlinked(async ({ phone, server }, atClinic) => {
      const ids = []
      for (const surname of ['Sent', 'Returned', 'Edited'])
        ids.push(await phone.notify(surname, atClinic))
      for (const id of ids.slice(1)) server.returnCase(id, 'Check the date')
      await phone.refresh()
      await phone.edit(ids[2], { notes: 'corrected' })
      return [ids[2], await phone.notify('Home')]
    })
    expect(phone.holds().accessEpoch).toBe(1)
    await phone.restart('doctor')
    await Promise.all([phone.workspace().loadNotified(), phone.workspace().loadPatients()])
    expect(phone.holds()).toMatchObject({ open: [{ id: made[0] }], notified: [{ id: made[1] }] })
    const surnames = phone
      .workspace()
      .searchPatients('')
      .map(({ surname }) => surname)
    expect(surnames).toEqual(['Edited', 'Home'])
  })

  it('keeps an edit to a returned case that it dropped while the editor was open', async () => {
    const { phone, made } = await unlinked(async ({ phone, server }, atClinic) => {
      const id = await phone.notify('Mokoena', atClinic)
      server.returnCase(id, 'Check the date')
      await phone.refresh()
      return phone.find(id)
    })
    expect(phone.holds().open).toEqual([])
    await phone.workspace().saveEdit(made.id, { ...made.form, notes: 'corrected' }, 'review', made)
    expect(phone.holds().open).toMatchObject([{ status: 'returned', form: { notes: 'corrected' } }])
  })

  it('is not undone by a download that began before it', async () => {
    const { phone, server, made } = await unlinked(async ({ phone, server }, atClinic) => {
      server.returnCase(await phone.notify('Mokoena', atClinic), 'Check the date')
      const release = holdAnswers(server, 'caseChanges')
      await phone.does(void phone.workspace().refresh())
      return release
    })
    await phone.signIn('doctor')
    await made()
    expect(server.cases.size).toBe(1)
    expect(phone.holds().open).toEqual([])
  })
})

describe('patient search', () => {
  const surnamesFor = (phone, typed) =>
    phone
      .workspace()
      .searchPatients(typed)
      .map(p => p.surname)

  it("finds colleagues' patients, those met in searches and those of unsent cases, offline", async () => {
    const { phone, addPhone, server } = await ward()
    const colleague = await addPhone('doctor')
    await colleague.notify('Zulu', { facilityId: server.accounts.nurse.activeFacilityId })
    await phone.refresh()
    await phone.workspace().rememberPatients([samplePatient({ surname: 'Zuma' })])
    await phone.disconnect()
    await phone.notify('Zungu')
    await phone.workspace().saveEdit(crypto.randomUUID(), phone.form('Zu'), 'patient')
    await phone.restart()
    await phone.workspace().loadPatients()
    expect(surnamesFor(phone, 'zu')).toEqual(['Zungu', 'Zulu', 'Zuma'])
    expect(surnamesFor(phone, 'zulu')[0]).toBe('Zulu')
  })

  it('follows patients who come or change after the first search, few or many', async () => {
    const { phone } = await ward()
    const seenOn = (day, surname, id = crypto.randomUUID()) =>
      samplePatient({ id, surname, firstName: 'A', updatedAt: `2027-01-0${day}T08:00:00.000Z` })
    const [renamed, other] = [seenOn(1, 'Zuma'), seenOn(3, 'Zulu')]
    await phone.workspace().rememberPatients([renamed, other])
    expect(surnamesFor(phone, 'zu')).toEqual(['Zulu', 'Zuma'])

    await phone.workspace().rememberPatients([seenOn(4, 'Dube', renamed.id), seenOn(2, 'Zungu')])
    for (const strangers of [0, 300]) {
      await phone.workspace().rememberPatients(times(strangers, () => seenOn(1, 'Nkosi')))
      expect(surnamesFor(phone, 'zu')).toEqual(['Zulu', 'Zungu'])
      expect(surnamesFor(phone, '').slice(0, 3)).toEqual(['Dube', 'Zulu', 'Zungu'])
    }
    expect(surnamesFor(phone, 'nkosi')).toHaveLength(20)
  })

  it('folds apostrophes and accents, and takes wildcards as plain text', async () => {
    const { phone } = await ward()
    const surnames = ["O'Brien", 'O’Brien', 'Zoë']
    await phone.workspace().rememberPatients(surnames.map(surname => samplePatient({ surname })))
    expect(surnamesFor(phone, 'obrien').sort()).toEqual(surnames.slice(0, 2))
    expect(surnamesFor(phone, 'zoe')).toEqual(['Zoë'])
    expect([...surnamesFor(phone, '%'), ...surnamesFor(phone, '_')]).toEqual([])
  })

  it('forgets the patients met longest ago, and not the latest', async () => {
    const { phone, pass } = await ward()
    const inOneBucket = surname =>
      samplePatient({ surname, id: crypto.randomUUID().slice(0, -2) + '00' })
    for (const patients of [
      [inOneBucket('Earliest')],
      times(63, () => inOneBucket('Between')),
      [inOneBucket('Latest')],
    ]) {
      await phone.workspace().rememberPatients(patients)
      await pass(SECOND)
    }
    expect(surnamesFor(phone, 'earliest')).toEqual([])
    expect(surnamesFor(phone, 'latest')).toEqual(['Latest'])
  })
})

it('finds likely duplicates among sent and unsent cases, but not the case itself', async () => {
  const { phone, server } = await ward()
  const sent = await phone.notify()
  await phone.notify('Zulu')
  await phone.queue(1)
  const id = await phone.draft()
  await phone.restart()
  const context = { today: '2027-01-06', conditionById: () => server.reference.conditions[0] }
  const { content } = reviewForm((await phone.find(id)).form, context)
  expect((await phone.workspace().earlierCases(id, content)).items).toEqual([
    { diagnosisDate: '2027-01-06', reference: null },
    { diagnosisDate: '2027-01-06', reference: server.cases.get(sent).reference },
  ])
})

it('remembers the conditions last notified', async () => {
  const { phone, server } = await ward()
  const [measles, tuberculosis] = server.reference.conditions.map(({ id }) => id)
  for (const conditionId of [measles, tuberculosis, measles])
    await phone.notify('Zulu', { conditionId })
  await phone.restart()
  expect(phone.holds().recentConditionIds).toEqual([measles, tuberculosis])
})

it.each(['America/Los_Angeles', 'Africa/Johannesburg', 'Pacific/Kiritimati'])(
  'stores, sends and reads back the same birth date in %s',
  async zone => {
    vi.stubEnv('TZ', zone)
    const { phone, server } = await ward()
    const patient = { ...phone.form().patient, dateOfBirth: '2017-11-01' }
    const id = await phone.notify('Mokoena', { patient })
    await phone.restart()
    expect(server.cases.get(id).patient.dateOfBirth).toBe('2017-11-01')
    expect((await phone.find(id)).form.patient.dateOfBirth).toBe('01/11/2017')
  },
)
