import { describe, expect, it, vi } from 'vitest'
import { StorageError, withSpareCopy } from '../src'
import { memorySpare } from '../src/testing'
import { sampleFacility, samplePatient, times } from './samples'
import { holdAnswers, ward, type Phone } from './ward'

const MEGABYTE = 1_000_000

const keysOf = (phone: Phone, part: string) =>
  [...phone.storage.values.keys()].filter(key => key.includes(part))

const fill = (phone: Phone) => (phone.storage.limits.total = phone.storage.used())

describe('what is stored', () => {
  it('says nothing readable of a user or a patient, in keys or values', async () => {
    const { phone, server } = await ward()
    const sent = await phone.notify('Mokoena', { notes: 'Köplik spots' })
    const [queued] = await phone.queue(1)
    const { id, username, fullName, activeFacilityId } = server.accounts.nurse
    const patientIds = [(await phone.find(sent)).form.patient.id]
    const entries = [...phone.storage.values]
    const stored = entries.map(([key, value]) => key + value + Buffer.from(value, 'base64')).join()
    for (const fact of [id, username, fullName, activeFacilityId, ...patientIds])
      expect(stored).not.toContain(fact)
    expect(stored).not.toMatch(/Mokoena|Measles|Clinic|queued|stand-in/)

    await phone.restart()
    expect((await phone.find(sent)).form.notes).toBe('Köplik spots')
    expect((await phone.find(queued)).form.patient.surname).toBe('Mokoena')
  })

  it('keeps any text exactly, however long', async () => {
    const { phone } = await ward()
    const notes = 'Muḓau 😷 \ud83d \u0000 "\\ '.repeat(400)
    const id = await phone.draft('Zoë', { notes })
    await phone.restart()
    expect((await phone.find(id)).form).toMatchObject({ notes, patient: { surname: 'Zoë' } })
  })

  it('is read at unlock without the history, and an autosave is one write', async () => {
    const { phone } = await ward()
    await phone.queue(60)
    await phone.connect()
    await phone.queue(10)
    const id = await phone.draft()
    const [getItem, setItem] = [
      vi.spyOn(phone.storage, 'getItem'),
      vi.spyOn(phone.storage, 'setItem'),
    ]
    await phone.restart()
    expect(getItem.mock.calls.join()).not.toMatch(/history|patients/)
    setItem.mockClear()
    await phone.edit(id, { notes: 'cough' })
    expect(setItem).toHaveBeenCalledOnce()
  })

  it('is whole, and sent once, whichever write the app dies at', async () => {
    for (let writes = 0, died = true; died; writes++) {
      const { phone, server } = await ward()
      const ids = await phone.queue(2)
      phone.killAfterWrites(writes)
      await phone.connect()
      died = !phone.isAlive()
      await phone.restart()
      expect([...server.cases.values()]).toMatchObject(ids.map(id => ({ id, version: 1 })))
      for (const id of ids) expect((await phone.find(id)).status).toBe('submitted')
    }
  })
})

describe('a full phone', () => {
  it("evicts caches, a colleague's too, before it refuses an autosave or Submit", async () => {
    const { phone } = await ward()
    await phone.workspace().rememberPatients(times(200, samplePatient))
    await phone.signIn('doctor')
    await phone.disconnect()
    fill(phone)
    const id = await phone.notify()
    expect(keysOf(phone, 'cache.patients')).toEqual([])
    await phone.restart('doctor')
    expect((await phone.find(id)).status).toBe('queued')
  })

  it('says "Not saved" when that is not enough, and keeps what it had', async () => {
    const { phone } = await ward()
    const id = await phone.draft('Mokoena', { notes: 'cough' })
    phone.storage.limits.total = 0
    await expect(phone.edit(id, { notes: 'cough, fever' })).rejects.toThrow(/^Not saved/)
    await expect(phone.submit(id)).rejects.toBeInstanceOf(StorageError)
    const kept = [{ status: 'draft', form: { notes: 'cough' } }]
    expect(phone.holds().open).toMatchObject(kept)

    await phone.disconnect()
    await phone.restart()
    expect(phone.holds().open).toMatchObject(kept)
    phone.storage.limits.total = Infinity
    await phone.submit(id)
    expect(phone.statuses()).toEqual(['queued'])
  })

  it('can still sign in and send its queue', async () => {
    const { phone, server } = await ward()
    await phone.queue(3)
    await phone.device.signOut()
    phone.storage.limits.total = 0
    await phone.connect()
    await phone.signIn()
    expect(server.cases.size).toBe(3)
    expect(keysOf(phone, '.case.')).toEqual([])
  })

  it('admits that its list of notified cases is no longer whole', async () => {
    const { phone } = await ward()
    await phone.notify()
    await phone.workspace().loadNotified()
    expect(phone.holds().notifiedIsWhole).toBe(true)
    phone.storage.limits.total = 0
    await phone.draft().catch(() => undefined)
    phone.storage.limits.total = Infinity
    await phone.restart()
    await phone.workspace().loadNotified()
    expect(phone.holds()).toMatchObject({ notified: [], notifiedIsWhole: false })
  })

  it('within 2 MB a value and 6 MB in all, holds the country, 20,000 patients met and 500 cases', async () => {
    const { addPhone, server } = await ward()
    server.reference.facilities.push(...times(9300, sampleFacility))
    server.accounts.official.facilities = server.reference.facilities
    const phone = await addPhone(null)
    Object.assign(phone.storage.limits, { value: 2 * MEGABYTE, total: 6 * MEGABYTE })
    await phone.signIn('official')
    for (let page = 0; page < 2; page++)
      await phone.workspace().rememberPatients(times(10_000, samplePatient))
    await phone.queue(500)

    await phone.restart('official')
    await phone.workspace().loadPatients()
    expect(phone.holds().open).toHaveLength(500)
    expect(phone.holds().user.facilities).toHaveLength(9302)
    expect(phone.holds().reference.facilities).toHaveLength(9302)
    expect(keysOf(phone, 'cache.patients.')).toHaveLength(128)
    for (const value of phone.storage.values.values()) expect(value.length).toBeLessThan(200_000)
  })
})

describe('long lists of facilities', () => {
  const country = ({ reference, accounts }) => {
    reference.facilities.push(...times(1500, sampleFacility))
    for (const name of ['doctor', 'official']) accounts[name].facilities = reference.facilities
  }

  it('give way to a Submit, even the links of users who signed out or are locked', async () => {
    const { phone, server } = await ward(country)
    await phone.signIn('doctor')
    await phone.device.signOut()
    await phone.signIn('official')
    await phone.unlock()
    phone.storage.limits.total = 40_000
    await phone.queue(3)

    await phone.restart('official')
    expect(phone.holds().user.facilities).toEqual(server.reference.facilities.slice(0, 2).reverse())
    await phone.notify()
    phone.storage.limits.total = Infinity
    await phone.connect()
    expect(server.cases.size).toBe(4)
    expect(phone.holds().user.facilities).toHaveLength(1502)
  })

  it("of earlier users give way to the present user's", async () => {
    const { phone } = await ward(country)
    await phone.signIn('doctor')
    await phone.device.signOut()
    fill(phone)
    phone.storage.limits.total += 10_000
    await phone.signIn('official')
    await phone.disconnect()
    await phone.restart('official')
    expect(phone.holds().user.facilities).toHaveLength(1502)
    expect(phone.holds().reference.facilities).toHaveLength(1502)
  })

  it('hold up neither a first sign-in nor its first case', async () => {
    const { addPhone, server } = await ward(country)
    const phone = await addPhone(null)
    server.fetchConditions = async () => ({ ...server.reference, facilities: [] })
    const release = holdAnswers(server, 'fetchReference')
    await phone.signIn()
    expect(phone.shows().gate).toBeNull()
    expect(phone.holds().reference).toMatchObject({ ownFacilitiesOnly: true, facilities: [{}] })
    expect(server.cases.has(await phone.notify())).toBe(true)
    await release()
    expect(phone.holds().reference).toEqual(server.reference)
  })

  it('do not hold up an unlock', async () => {
    const { phone, server } = await ward(country)
    await phone.signIn('official')
    const { getItem } = phone.storage
    phone.storage.getItem = key =>
      /(facilities|links)\./.test(key) ? new Promise(() => {}) : getItem(key)
    await phone.disconnect()
    await phone.restart('official')
    expect(phone.shows().gate).toBeNull()
    expect(phone.holds().reference.conditions).toEqual(server.reference.conditions)

    await phone.workspace().keepUser(server.accounts.official)
    expect(phone.holds().accessEpoch).toBe(0)
  })
})

describe("a full Android phone's keychain", () => {
  /** Changes reach only memory, and only a removal says so. Gives a function that loses them. */
  function fillKeychain({ secrets }: Phone) {
    const [onDisk, { remove }] = [[...secrets.values], secrets]
    secrets.remove = name => remove(name).then(() => Promise.reject(new Error('Could not delete')))
    return () => {
      secrets.remove = remove
      secrets.values.clear()
      for (const [name, value] of onDisk) secrets.values.set(name, value)
    }
  }

  it('lets her sign out for good, and in again', async () => {
    const { phone } = await ward()
    const reboot = fillKeychain(phone)
    await phone.device.signOut()
    expect(phone.shows()).toMatchObject({ gate: 'signIn', workspace: null, notice: null })
    reboot()
    await phone.start()
    expect(phone.shows().accounts).toEqual([])
    await phone.signIn()
    await phone.restart()
    expect(phone.shows().gate).toBeNull()
  })

  it('signs her out, and admits that it may not last, when storage is full too', async () => {
    const { phone } = await ward()
    fillKeychain(phone)
    phone.storage.limits.total = 0
    await phone.device.signOut()
    expect(phone.shows()).toMatchObject({
      workspace: null,
      notice: expect.stringMatching(/too full/),
    })
  })

  it('has no record written under a key that it did not keep', async () => {
    const { phone } = await ward()
    const before = [...phone.storage.values.keys()]
    const reboot = fillKeychain(phone)
    for (let tries = 0; tries < 2; tries++)
      await expect(phone.signIn('doctor')).rejects.toThrow('Free some space')
    expect([...phone.storage.values.keys()]).toEqual(before)
    reboot()
    await phone.signIn('doctor')
    expect(phone.holds().user.username).toBe('doctor')
  })
})

describe('a database that the system deleted', () => {
  async function lose(prepare?: (phone: Phone) => Promise<unknown>) {
    const scene = await ward()
    const { phone } = scene
    const spare = memorySpare()
    const start = () => phone.start({ storage: withSpareCopy(phone.storage, spare) })
    const [fromBeforeTheSpare] = await phone.queue(1)
    await start()
    await phone.unlock()
    await prepare?.(phone)
    phone.storage.values.clear()
    await start()
    return { ...scene, spare, fromBeforeTheSpare }
  }

  it('takes no unsent case with it, and the phone still unlocks offline', async () => {
    const { phone, server, fromBeforeTheSpare } = await lose(async phone => {
      await phone.edit(await phone.draft(), { notes: 'Her last words' })
      await phone.workspace().deleteDraft(await phone.draft())
    })
    await phone.unlock()
    expect(phone.holds().open).toMatchObject([
      { status: 'queued' },
      { status: 'draft', form: { notes: 'Her last words' } },
    ])
    await phone.connect()
    expect([...server.cases.keys()]).toEqual([fromBeforeTheSpare])
  })

  it('has its submitted cases fetched again, and none sent again', async () => {
    const { phone } = await lose(phone => phone.connect())
    await phone.unlock()
    await phone.workspace().loadNotified()
    expect(phone.holds()).toMatchObject({ open: [], notified: [{ version: 1 }] })
  })

  it('leaves no spare copy behind a wipe', async () => {
    const { phone, server, spare } = await lose()
    server.suspend('nurse')
    await phone.connect()
    expect(await spare.keys()).toEqual(['mcr.format'])
  })
})

describe('damage', () => {
  it('to one case is reported, and leaves the rest readable and that record untouched', async () => {
    const { phone, server } = await ward()
    const ids = await phone.queue(3)
    const [key] = keysOf(phone, ids[1])
    phone.storage.values.set(key, 'garbled')
    await phone.restart()
    await phone.connect()
    expect(phone.holds().unreadableRecords).toBe(1)
    expect([...server.cases.keys()]).toEqual([ids[0], ids[2]])
    expect(phone.storage.values.get(key)).toBe('garbled')
  })

  it("is set aside when the server's copy needs its place", async () => {
    const { phone, server } = await ward()
    const id = await phone.notify()
    server.returnCase(id, 'Check the date')
    phone.storage.values.set(keysOf(phone, 'notes')[0].replace('notes', `case.${id}`), 'garbled')
    await phone.restart()
    await phone.restart()
    expect(phone.holds()).toMatchObject({ open: [{ status: 'returned' }], unreadableRecords: 1 })
    expect([...phone.storage.values.values()]).toContain('garbled')
  })

  it('is what a record moved to another name counts as', async () => {
    const { phone } = await ward()
    const [first, second] = (await phone.queue(2)).map(id => keysOf(phone, id)[0])
    phone.storage.values.set(first, phone.storage.values.get(second))
    await phone.restart()
    expect(phone.holds().unreadableRecords).toBe(1)
  })

  it("to the user's details is mended by signing in", async () => {
    const { phone, server } = await ward()
    await phone.queue(1)
    for (const key of keysOf(phone, '.user')) phone.storage.values.set(key, 'garbled')
    await expect(phone.restart()).rejects.toThrow('Sign in with a connection')
    await phone.connect()
    await phone.unlock()
    expect(server.cases.size).toBe(1)
  })

  it('to part of the history shows that the list is not whole', async () => {
    const { phone } = await ward()
    await phone.notify()
    phone.storage.values.set(keysOf(phone, 'history.')[0], 'garbled')
    await phone.restart()
    await phone.workspace().loadNotified()
    expect(phone.holds()).toMatchObject({ notified: [], notifiedIsWhole: false })
  })

  it('to a cache alarms no one', async () => {
    const { phone } = await ward()
    await phone.notify()
    for (const key of keysOf(phone, 'cache.')) phone.storage.values.set(key, 'garbled')
    await phone.restart()
    await phone.workspace().loadPatients()
    expect(phone.holds().unreadableRecords).toBe(0)
    expect(phone.workspace().searchPatients('Mokoena')).toHaveLength(1)
  })
})

describe('a key that is gone', () => {
  it('is reported, sign-in works, and nothing is overwritten', async () => {
    const { phone } = await ward()
    await phone.queue(2)
    const before = [...phone.storage.values]
    phone.secrets.values.clear()
    await phone.start()
    expect(phone.shows()).toMatchObject({
      gate: 'signIn',
      notice: expect.stringMatching(/key is gone/),
    })
    await phone.connect()
    await phone.signIn()
    expect((await phone.find(await phone.notify())).status).toBe('submitted')
    expect([...phone.storage.values]).toEqual(expect.arrayContaining(before))
  })

  it('gives its cases back if it returns', async () => {
    const { phone, server } = await ward()
    const [stranded] = await phone.queue(1)
    const { read } = phone.secrets
    const owner = [...phone.secrets.values.keys()].find(name => name.endsWith('owner'))
    phone.secrets.read = name => (name === owner ? Promise.reject(new Error('Busy')) : read(name))
    await phone.start()
    await phone.connect()
    await phone.signIn()
    const draft = await phone.draft()

    phone.secrets.read = read
    await phone.restart()
    expect(server.cases.has(stranded)).toBe(true)
    expect(phone.holds().open).toMatchObject([{ id: draft }])
    expect(phone.secrets.values.has(owner)).toBe(false)
  })

  it('only until the phone is unlocked is found when the app comes forward', async () => {
    const { phone } = await ward()
    const read = vi.spyOn(phone.secrets, 'read').mockRejectedValue(new Error('Locked'))
    await phone.start()
    read.mockRestore()
    await phone.does(phone.device.movedToForeground())
    expect(phone.shows()).toMatchObject({ gate: 'unlock', notice: null })
  })
})

it('forgets the sessions that the keychain kept through a reinstall', async () => {
  const { phone } = await ward()
  phone.storage.values.clear()
  await phone.start()
  expect(phone.shows()).toMatchObject({ gate: 'signIn', accounts: [], notice: null })
  expect([...phone.secrets.values].join()).not.toContain('nurse')
})

it('refuses a store of a newer format, and touches nothing', async () => {
  const { phone } = await ward()
  await phone.draft()
  phone.storage.values.set('mcr.format', '99')
  const before = [...phone.storage.values]
  await phone.start()
  expect(phone.shows().notice).toContain('Update the app')
  await expect(phone.signIn()).rejects.toThrow('Update the app')
  expect([...phone.storage.values]).toEqual(before)
})
