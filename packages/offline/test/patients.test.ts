import { dayOf, withPatient } from '@mcr/domain'
import { expect, it } from 'vitest'
import { samplePatient } from './samples'
import { START, ward, type Phone } from './ward'

const search = (phone: Phone, typed: string) => phone.workspace().searchPatients(typed)

it('lets a submitted case speak for its patient, but never a draft', async () => {
  const { phone } = await ward()
  await phone.notify('Chirwa')
  await phone.disconnect()
  const [known] = search(phone, 'chirwa')
  const picked = withPatient(phone.form(), { known: known! }, '', dayOf(START))
  const id = await phone.draft('', { ...picked, patient: { ...picked.patient, surname: 'Banda' } })
  expect([search(phone, 'chirwa'), search(phone, 'banda')]).toEqual([[known], []])

  await phone.submit(id)
  expect([search(phone, 'chirwa'), search(phone, 'banda')]).toMatchObject([[], [{ id: known!.id }]])
})

it.each([
  ['keeps the record', {}],
  ['makes a new record, as 0.2.1 does', { id: crypto.randomUUID() }],
])('shows one patient on every phone after a correction that %s', async (_, record) => {
  const { phone, addPhone, pass } = await ward()
  const patient = {
    ...phone.form('Moyo').patient,
    idType: 'passport',
    idNumber: 'FN111111',
  } as const
  const id = await phone.notify('', { patient })
  const other = await addPhone()
  expect(search(other, 'fn111111')).toHaveLength(1)

  await pass(1000)
  await phone.edit(id, { patient: { ...patient, ...record, idNumber: 'FN222222' } })
  await phone.submit(id)
  for (const each of [phone, other]) {
    await each.refresh()
    expect(search(each, 'moyo')).toMatchObject([{ idNumber: 'FN222222' }])
  }
})

it("keeps each facility's folder number, in whichever order the records come", async () => {
  const { phone } = await ward()
  const atClinic = samplePatient({ folderNumber: 'UC-1', updatedAt: '2027-01-01T08:00:00.000Z' })
  const atHospital = {
    ...atClinic,
    facilityId: crypto.randomUUID(),
    folderNumber: 'LH-2',
    updatedAt: '2027-01-02T08:00:00.000Z',
  }
  for (const met of [atClinic, atHospital, atClinic])
    await phone.workspace().rememberPatients([met])
  expect(search(phone, '')).toEqual([{ ...atHospital, folders: { [atClinic.facilityId]: 'UC-1' } }])
})

it("lists a facility's suburbs, the most used first and each in one spelling", async () => {
  const { phone } = await ward()
  const facilityId = crypto.randomUUID()
  const living = (locality: string, day: number) =>
    samplePatient({ facilityId, locality, updatedAt: `2027-01-0${day + 1}T08:00:00.000Z` })
  await phone
    .workspace()
    .rememberPatients([
      ...['mamelodi east', 'Mamelodi East', 'Nellmapius'].map(living),
      samplePatient({ locality: 'Elsewhere' }),
    ])
  expect(phone.workspace().localitiesAt(facilityId)).toEqual(['Mamelodi East', 'Nellmapius'])
})
