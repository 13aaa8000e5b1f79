import { createHash } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { patientSchema, referenceSchema, userSchema } from '@mcr/domain'
import { describe, expect, it } from 'vitest'
import { aesCryptography } from './aesCryptography'
import { START, ward, type Phone } from './ward'

const frozen = JSON.parse(readFileSync(new URL('frozen/phone-0.2.1.json', import.meta.url), 'utf8'))
const { nurse, doctor, conditions, facilityCount } = frozen.shown

const cryptography = {
  ...aesCryptography(),
  slowHash: async (password: string, salt: string) =>
    createHash('sha256')
      .update(Buffer.alloc(32 * 2 ** 20, salt + password))
      .digest('base64'),
}

/** The frozen phone, offline and locked, and a server that knows its users but none of its cases. */
async function thaw() {
  const { server, addPhone, pass } = await ward(({ accounts, reference }) => {
    conditions.forEach(({ id }, at) => (reference.conditions[at].id = id))
    for (const { id, code } of doctor.user.facilities)
      reference.facilities.find(facility => facility.code === code).id = id
    for (const { user } of [nurse, doctor])
      Object.assign(accounts[user.username], userSchema.parse(user))
  })
  await pass(Date.parse(frozen.frozenAt) - START)
  const phone = await addPhone(null)
  await phone.disconnect()
  phone.kill()
  for (const port of ['storage', 'secrets'])
    for (const [key, value] of Object.entries(frozen[port])) phone[port].values.set(key, value)
  await phone.start({ cryptography })
  return { server, phone, pass }
}

async function expectWhole(phone: Phone, cases) {
  for (const { id, version, reference, status, form, conflict, events } of cases) {
    const found = await phone.find(id)
    expect(found).toMatchObject({
      version,
      reference,
      form,
      conflict: conflict && { form: conflict },
    })
    expect(found.status).toBe(status === 'submitting' ? 'queued' : status)
    expect(found.events.length).toBeGreaterThanOrEqual(events)
    expect(Object.keys(found.form).sort()).toEqual(Object.keys(phone.form()).sort())
    expect(Object.keys(found.form.patient).sort()).toEqual(Object.keys(phone.form().patient).sort())
  }
}

const waiting = ({ cases }) => cases.filter(({ status }) => /queued|submitting/.test(status))

describe('a phone that 0.2.1 left', () => {
  it('unlocks offline with every case, patient and list as it was', async () => {
    const { phone } = await thaw()
    expect(phone.shows()).toMatchObject({ gate: 'unlock', passwordOnly: true, notice: null })
    await phone.unlock()
    await Promise.all([phone.workspace().loadNotified(), phone.workspace().loadPatients()])

    await expectWhole(phone, nurse.cases)
    expect(phone.holds()).toMatchObject({ user: nurse.user, unreadableRecords: 0 })
    expect(phone.holds().open).toHaveLength(8)
    expect(phone.holds().notified).toHaveLength(2)
    expect(phone.holds().reference.conditions).toMatchObject(conditions)
    expect(phone.holds().reference.facilities).toHaveLength(facilityCount)
    expect(phone.workspace().searchPatients('obrien')).toMatchObject([{ surname: 'O’Brien' }])
  })

  it('gives its user, facilities, conditions and patients the keys that were added since', async () => {
    const { phone } = await thaw()
    await phone.unlock()
    const { user, reference } = phone.holds()
    expect(user).toEqual(userSchema.parse(nurse.user))
    expect(reference).toEqual(referenceSchema.parse(reference))
    await phone.workspace().loadPatients()
    const [patient] = phone.workspace().searchPatients('chirwa')
    expect(patient).toMatchObject(patientSchema.parse(patient))
    expect([...user.facilities, ...reference.facilities].every(({ active }) => active)).toBe(true)
  })

  it('sends what each user had queued, and no draft or failed case', async () => {
    const { phone, server, pass } = await thaw()
    await phone.connect()
    await phone.signIn()
    await phone.signIn('doctor')
    await pass(30_000)
    for (const { user, ...shown } of [nurse, doctor])
      for (const { id, form } of waiting(shown))
        expect(server.cases.get(id)).toMatchObject({
          createdBy: user.id,
          outcome: form.outcome,
          patient: { surname: form.patient.surname },
        })
    const unsent = nurse.cases.filter(({ status }) => /draft|failed/.test(status))
    expect(unsent.map(({ id }) => server.cases.has(id))).toEqual([false, false])
  })

  it('loses nothing, whichever write of its first run the app dies at', async () => {
    for (let writes = 0, died = true; died; writes++) {
      const { phone } = await thaw()
      phone.storage.values.set('mcr.format', frozen.storage['mcr.format'])
      const upgrading = phone.launch({ cryptography })
      phone.killAfterWrites(writes)
      await phone.does(
        void upgrading
          .start()
          .then(() => upgrading.unlockWithPassword(nurse.user.id, 'stand-in password')),
      )
      died = !phone.isAlive()
      await phone.start({ cryptography })
      await phone.unlock()
      await expectWhole(phone, nurse.cases)
    }
  })
})
