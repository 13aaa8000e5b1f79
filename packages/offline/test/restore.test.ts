import { describe, expect, it } from 'vitest'
import { editsIn } from '../src'
import { MINUTE } from '../src/time'
import { holdAnswers, ward } from './ward'

const DEATH = { outcome: 'died', dateOfDeath: '6/1/2027' } as const

/** One case is in the backup. Its patient's death is acknowledged after it, and then lost. */
async function withLostDeath() {
  const scene = await ward()
  const id = await scene.phone.notify()
  const other = await scene.addPhone()
  await other.disconnect()
  scene.server.reachable = true
  other.kill()
  const restore = scene.server.backUp()
  await scene.pass(MINUTE)
  await scene.phone.amend(id, DEATH)
  const wakeOther = async () => {
    await other.start()
    await other.connect()
    await other.signIn()
    return other
  }
  return { ...scene, id, wakeOther, restore: () => scene.pass(MINUTE).then(restore) }
}

describe('after the server is restored', () => {
  it('a phone sends back a lost case and a lost death, under their references and times', async () => {
    const { phone, server, id, restore } = await withLostDeath()
    const lost = await phone.notify()
    const promised = [id, lost].map(at => {
      const { reference, submittedAt, acceptedAt, outcome } = server.cases.get(at)
      return { reference, submittedAt, acceptedAt, outcome }
    })
    await restore()
    await phone.signIn()
    expect([...server.cases.values()]).toMatchObject(promised)
    expect(phone.holds().open).toEqual([])
  })

  it('a return shows although the phone has a higher version, and her later content stays', async () => {
    const { phone, server, id, restore } = await withLostDeath()
    await phone.amend(id, { notes: 'At home' })
    await restore()
    server.returnCase(id, 'Check the date')
    await phone.signIn()
    expect(server.cases.get(id)).toMatchObject({ status: 'returned', outcome: 'died' })
    expect(phone.holds().open).toMatchObject([
      { status: 'returned', form: { outcome: 'died', notes: 'At home' }, conflict: null },
    ])
  })

  it('queued and unsent changes stay on top of what is sent back', async () => {
    const { phone, server, id, restore } = await withLostDeath()
    const lost = await phone.notify()
    await phone.disconnect()
    await phone.amend(id, { notes: 'queued' })
    await phone.edit(lost, { notes: 'unsent' })
    await restore()
    await phone.connect()
    await phone.signIn()
    expect([...server.cases.values()]).toMatchObject([
      { outcome: 'died', notes: 'queued' },
      { id: lost, notes: '' },
    ])
    expect(phone.holds().open).toMatchObject([{ id: lost, edited: true, conflict: null }])
  })

  it('a case whose update was refused is still sent back', async () => {
    const { phone, server, id, restore } = await withLostDeath()
    server.answerNext(422, 'ok', 422)
    await phone.amend(id, { notes: 'refused' })
    await restore()
    await phone.signIn()
    expect(server.cases.get(id)).toMatchObject({ outcome: 'died', notes: '' })
    expect(phone.statuses()).toEqual(['failed'])
  })

  it('a stale phone undoes nothing, and is asked nothing', async () => {
    const { phone, server, id, restore, wakeOther } = await withLostDeath()
    await restore()
    await phone.signIn()
    const other = await wakeOther()
    expect(server.cases.get(id)).toMatchObject({ version: 2, outcome: 'died' })
    expect(await other.find(id)).toMatchObject({ form: { outcome: 'died' }, conflict: null })
  })

  it('lost content is a conflict when the case has since changed under the same number', async () => {
    const { phone, server, id, restore, wakeOther } = await withLostDeath()
    await restore()
    await (await wakeOther()).amend(id, { notes: 'since' })
    await phone.signIn()
    expect(server.cases.get(id)).toMatchObject({ version: 2, notes: 'since' })
    const { conflict, form } = await phone.find(id)
    expect(editsIn(conflict, form, '2027-01-06')).toMatchObject([
      { key: 'outcome', clashes: true },
      { key: 'notes', clashes: true },
    ])
  })

  it('a case is sent back before it is dropped for a link that has gone', async () => {
    const { phone, server } = await ward()
    const { doctor } = server.accounts
    const restore = server.backUp()
    await phone.signIn('doctor')
    const id = await phone.notify('Mokoena', { facilityId: doctor.facilities[1].id })
    restore()
    doctor.facilities = doctor.facilities.slice(0, 1)
    await phone.signIn('doctor')
    expect(server.cases.has(id)).toBe(true)
    expect(await phone.find(id)).toBeUndefined()
  })

  it('lost content becomes a proposed change when the case has since been reassigned', async () => {
    const { phone, server, id, restore } = await withLostDeath()
    await restore()
    server.reassign(id, 'doctor')
    await phone.signIn()
    expect(server.cases.get(id).proposals[0].changes[0]).toMatchObject({ to: 'died' })
    expect(phone.holds()).toMatchObject({ open: [], reassigned: [{ id, proposed: true }] })
  })

  it('a loss that the server has not noticed is made good from its next whole list', async () => {
    const { phone, server, pass } = await ward()
    const id = await phone.notify()
    const snapshot = server.cases.get(id)
    await pass(MINUTE)
    await phone.amend(id, DEATH)
    const lost = await phone.notify()
    server.cases.set(id, snapshot).delete(lost)
    server.accounts.nurse.facilities.push(server.reference.facilities[1])
    await phone.refresh()
    expect([...server.cases.values()]).toMatchObject([{ id, outcome: 'died' }, { id: lost }])
  })

  it('a receipt that was slow to come is not believed', async () => {
    const { phone, server } = await ward()
    const [restore, release] = [server.backUp(), holdAnswers(server, 'sendCase')]
    const id = await phone.notify()
    restore()
    await phone.signIn()
    await release()
    expect((await phone.find(id)).reference).toBe(server.cases.get(id).reference)
  })

  it('nothing is lost, whichever write the app dies at', async () => {
    for (let writes = 0, died = true; died; writes++) {
      const { phone, server, id, restore } = await withLostDeath()
      const lost = await phone.notify()
      await restore()
      phone.killAfterWrites(writes)
      await phone.does(void phone.signIn())
      died = !phone.isAlive()
      await phone.start()
      await phone.signIn()
      expect([...server.cases.values()]).toMatchObject([{ id, outcome: 'died' }, { id: lost }])
    }
  })
})
