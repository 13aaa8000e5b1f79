import { describe, expect, it } from 'vitest'
import { DIED, POSITIVE, useCasework } from '../test/casework'

const { cast, caseOf, notify } = useCasework()

describe('a phone with an older copy of a case', () => {
  /** Gives the body as a format 1 phone has it, after a newer phone has added to the case. */
  async function completedElsewhere() {
    const measles = await notify({ specimenTaken: true })
    const older = { ...measles.sent, format: undefined }
    await measles.update({ ...POSITIVE, symptoms: 'rash', patient: { locality: 'Kanana' } })
    const send = async (changes: object) =>
      (await cast.nurse.post('/cases', { ...older, ...changes })).body
    return { measles, older, send }
  }

  it('blanks no newer field, and its repeat is still a repeat', async () => {
    const { measles, send } = await completedElsewhere()
    expect(await send({ version: 0 })).toMatchObject({ version: 2 })
    for (let times = 0; times < 2; times++)
      expect(await send({ ...DIED, version: 2 })).toMatchObject({ version: 3 })
    expect(await measles.read()).toMatchObject({
      ...DIED,
      labResult: 'positive',
      symptoms: 'rash',
      patient: { locality: 'Kanana' },
      classification: 'confirmed',
    })
  })

  it('takes a newer field away with its patient, or with the answer that revealed it', async () => {
    const { measles, send } = await completedElsewhere()
    await send({ version: 2, specimenTaken: false, patient: caseOf(cast.nurse).patient })
    expect(await measles.read()).toMatchObject({
      labResult: null,
      symptoms: 'rash',
      patient: { locality: null },
    })
  })

  it('empties what it leaves out once its format has the field, and an unknown format is refused', async () => {
    const { measles, send } = await completedElsewhere()
    expect((await send({ version: 2, format: 99 })).fields).toHaveProperty('format')
    await send({ version: 2, format: 2 })
    expect(await measles.read()).toMatchObject({ labResult: null, symptoms: null })
  })
})

it('knows the repeat of a case that was phoned in, and of a later death', async () => {
  const measles = await notify({ phonedAt: new Date().toISOString() })
  expect((await cast.nurse.post('/cases', measles.sent)).body).toEqual(measles.answer)
  await measles.update(DIED)
  expect((await cast.nurse.post('/cases', measles.sent)).body).toEqual(measles.answer)
})

it('keeps a withdrawn case, uncounted, and its history names each person and change', async () => {
  const plague = await notify({ condition: 'PLAGUE' })
  await plague.update({ patient: { address: 'Behind the school' } })
  await plague.sendBack()
  await plague.update({ withdrawalReason: 'Wrong condition' })
  expect(await plague.read(cast.nurse)).toMatchObject({ status: 'submitted', counted: false })
  await plague.update({ withdrawalReason: ' ' })

  expect(await plague.read(cast.nurse)).toMatchObject({
    counted: true,
    events: [
      { kind: 'notified', byName: 'Thandi Dlamini' },
      {
        kind: 'updated',
        changes: [{ path: 'patient.address', from: '', to: 'Behind the school' }],
      },
      { kind: 'returned', byName: cast.official.user.fullName, note: 'Add the address' },
      { kind: 'withdrawn', note: 'Wrong condition', version: 4 },
      { kind: 'reinstated', changes: [{ path: 'withdrawalReason', to: null }] },
    ],
  })
})
