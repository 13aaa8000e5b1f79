import { callAbout } from '@mcr/domain'
import { describe, expect, it } from 'vitest'
import { canEdit, canTakeBack, editsIn } from '../src'
import { holdAnswers, ward, type Phone } from './ward'

const DEATH = { outcome: 'died', dateOfDeath: '6/1/2027' } as const
const WITHDRAWAL = { withdrawalReason: 'Wrong patient' }
const UNDO = { withdrawalReason: '' }
const PHONED_AT = '2027-01-06T08:05:00.000Z'

const twice = (press: () => Promise<unknown>) => Promise.all([press(), press()])

const phoneIn = async (phone: Phone, id: string) =>
  phone.amend(id, callAbout((await phone.find(id)).form, PHONED_AT))

/** The server has the case, and the phone went offline before it heard so. */
async function withLostAnswer() {
  const scene = await ward()
  const release = holdAnswers(scene.server, 'sendCase')
  const id = await scene.phone.notify()
  await scene.phone.disconnect()
  await release()
  return { ...scene, id }
}

describe('Take back', () => {
  it('makes a queued case a draft again, also after a restart', async () => {
    const { phone, server } = await ward()
    const [id] = await phone.queue(1)
    await phone.restart()
    expect(canEdit(await phone.find(id))).toBe(false)
    await twice(() => phone.takeBack(id))
    await phone.connect()
    expect(phone.statuses()).toEqual(['draft'])
    expect(server.cases.size).toBe(0)
  })

  it.each([
    [422, true],
    [429, true],
    [500, false],
    ['timeout', false],
  ] as const)('after an answer of %s is offered: %s', async (answer, offered) => {
    const { phone, server } = await ward()
    server.answerNext(answer)
    expect(canTakeBack(await phone.find(await phone.notify()))).toBe(offered)
  })

  it('is refused once any try may have arrived, whatever later ones met', async () => {
    const { phone, server } = await ward()
    server.answerNext('timeout', 422)
    const id = await phone.notify()
    await phone.retry(id)
    await phone.restart()
    await expect(phone.takeBack(id)).rejects.toThrow('may have reached the server')
  })

  it('is refused when the case went just before the tap', async () => {
    const { phone } = await ward()
    await expect(phone.takeBack(await phone.notify())).rejects.toThrow('may have reached')
  })

  it('is not offered after a try that a full phone could not store', async () => {
    const { phone, server } = await ward()
    const [id] = await phone.queue(1)
    phone.storage.limits.value = 0
    holdAnswers(server, 'sendCase')
    await phone.connect()
    phone.kill()
    phone.storage.limits.value = Infinity
    await phone.disconnect()
    await phone.restart()
    expect(server.cases.has(id)).toBe(true)
    expect(canTakeBack(await phone.find(id))).toBe(false)
  })

  it("leaves an update's case as the server has it, with her changes unsent", async () => {
    const { phone, server } = await ward()
    const ids = [await phone.notify(), await phone.notify()]
    server.returnCase(ids[1], 'Check the date')
    await phone.refresh()
    await phone.disconnect()
    for (const id of ids) {
      await phone.edit(id, { notes: 'more' })
      await phone.submit(id)
      await phone.takeBack(id)
    }
    await phone.connect()
    const unsent = { edited: true, form: { notes: 'more' } }
    expect(phone.holds().open).toMatchObject([
      { status: 'submitted', ...unsent },
      { status: 'returned', ...unsent },
    ])
    expect([...server.cases.values()]).toMatchObject([{ notes: '' }, { notes: '' }])
  })
})

describe('an update', () => {
  it('stays unsent through a restart and a refresh, and goes once on Submit', async () => {
    const { phone, server } = await ward()
    const id = await phone.notify()
    await phone.edit(id, { symptoms: 'fever' })
    await phone.restart()
    expect(phone.holds().open).toMatchObject([{ status: 'submitted', base: { symptoms: '' } }])
    expect(server.cases.get(id).version).toBe(1)
    await twice(() => phone.submit(id))
    await phone.submit(id)
    expect(server.cases.get(id)).toMatchObject({ version: 2, symptoms: 'fever' })
    expect(phone.holds().open).toEqual([])
  })

  it('is gone when it is discarded, or typed back', async () => {
    const { phone } = await ward()
    const ids = [await phone.notify(), await phone.notify()]
    for (const id of ids) await phone.edit(id, { notes: 'more' })
    await twice(() => phone.workspace().discardEdit(ids[0]))
    await phone.edit(ids[1], { notes: '' })
    await phone.restart()
    expect(phone.holds().open).toEqual([])
    expect((await phone.find(ids[0])).form.notes).toBe('')
  })

  it('that takes back what an unanswered send said is kept when the case is returned', async () => {
    const { phone, server } = await ward()
    const id = await phone.notify('Mokoena', { notes: 'cough' })
    const release = holdAnswers(server, 'sendCase')
    await phone.amend(id, { notes: 'rash' })
    const opened = await phone.find(id)
    await release()
    server.returnCase(id, 'Is the note right?')
    await phone.refresh()
    await phone.workspace().saveEdit(id, { ...opened.form, notes: 'cough' }, 'review', opened)
    expect(await phone.find(id)).toMatchObject({ conflict: { form: { notes: 'cough' } } })
  })

  it('does not push a queued death out of the conflict that both end up in', async () => {
    const { phone, server, id } = await withLostAnswer()
    await phone.amend(id, DEATH)
    const opened = await phone.find(id)
    server.returnCase(id, 'Add the address')
    await phone.connect()
    await phone.workspace().saveEdit(id, { ...opened.form, notes: 'At home' }, 'review', opened)
    const { conflict, form } = await phone.find(id)
    expect(editsIn(conflict, form, '2027-01-06')).toMatchObject([
      { key: 'outcome' },
      { key: 'notes' },
    ])
  })

  it('that was begun before the reference came is no conflict', async () => {
    const { phone, server, id } = await withLostAnswer()
    const opened = await phone.find(id)
    expect(canEdit(opened)).toBe(true)
    const type = (notes: string) =>
      phone.workspace().saveEdit(id, { ...opened.form, notes }, 'clinical', opened)
    await type('cou')
    await phone.connect()
    await type('cough')
    await phone.submit(id)
    expect(server.cases.get(id)).toMatchObject({ version: 2, notes: 'cough' })
  })
})

describe('an amendment', () => {
  it('is queued offline as the next version, once however often it is made', async () => {
    const { phone, server } = await ward()
    const id = await phone.notify()
    await phone.disconnect()
    await twice(() => phone.amend(id, DEATH))
    await phone.restart()
    await phone.connect()
    await phone.amend(id, DEATH)
    expect(server.cases.get(id)).toMatchObject({ version: 2, dateOfDeath: '2027-01-06' })
  })

  it('leaves a half-made update unsent', async () => {
    const { phone, server } = await ward()
    const id = await phone.notify()
    await phone.edit(id, { onsetDate: '31/' })
    await phone.amend(id, DEATH)
    expect(server.cases.get(id)).toMatchObject({ outcome: 'died', onsetDate: null })
    expect(await phone.find(id)).toMatchObject({
      edited: true,
      form: { outcome: 'died', onsetDate: '31/' },
    })
  })

  it('follows a send that is under way', async () => {
    const { phone, server } = await ward()
    const release = holdAnswers(server, 'sendCase')
    const id = await phone.notify()
    await phone.amend(id, WITHDRAWAL)
    await release()
    expect([...server.cases.values()]).toMatchObject([{ version: 2, ...WITHDRAWAL }])
  })

  it('follows a send whose answer was lost', async () => {
    const { phone, server, id } = await withLostAnswer()
    await phone.amend(id, WITHDRAWAL)
    await phone.restart()
    await phone.connect()
    expect([...server.cases.values()]).toMatchObject([{ version: 2, ...WITHDRAWAL }])
    await phone.amend(id, UNDO)
    expect(server.cases.get(id)).toMatchObject({ version: 3, withdrawalReason: null })
  })

  it('is refused when it does not fit the case', async () => {
    const { phone } = await ward()
    const id = await phone.notify('Mokoena', { onsetDate: '5/1/2027' })
    await expect(phone.amend(id, { ...DEATH, dateOfDeath: '4/1/2027' })).rejects.toMatchObject({
      fields: { dateOfDeath: 'Date of death must be on or after the onset date' },
    })
    expect(phone.holds().open).toEqual([])
  })

  it("is made to the server's copy of an own case that the phone lacks, and no other", async () => {
    const { phone, server, addPhone } = await ward()
    const [second, colleague] = [await addPhone(), await addPhone('doctor')]
    const id = await phone.notify()
    for (const other of [second, colleague]) await other.workspace().keepCase(server.cases.get(id))
    await expect(colleague.amend(id, DEATH)).rejects.toThrow('no longer on this phone')
    await second.amend(id, DEATH)
    expect(server.cases.get(id)).toMatchObject({ version: 2, outcome: 'died' })
  })

  it('withdraws a returned case, which stays returned if that is undone before it goes', async () => {
    const { phone, server } = await ward()
    const id = await phone.notify()
    server.returnCase(id, 'Is this measles?')
    await phone.refresh()
    await phone.disconnect()
    await phone.amend(id, WITHDRAWAL)
    await phone.amend(id, UNDO)
    await phone.connect()
    expect(await phone.find(id)).toMatchObject({ status: 'returned', version: 2, edited: false })
    await phone.amend(id, WITHDRAWAL)
    expect(server.cases.get(id)).toMatchObject({ version: 3, ...WITHDRAWAL })
  })
})

describe('I phoned', () => {
  it('goes with a queued case, and as the next version of a submitted one', async () => {
    const { phone, server } = await ward()
    const ids = [await phone.notify(), ...(await phone.queue(1))]
    for (const id of ids) await phoneIn(phone, id)
    await phone.connect()
    expect([...server.cases.values()]).toMatchObject([
      { version: 2, phonedAt: PHONED_AT },
      { version: 1, phonedAt: PHONED_AT },
    ])
  })

  it.each([true, false])('never resubmits a returned case (she knew of it: %s)', async knew => {
    const { phone, server } = await ward()
    const id = await phone.notify()
    server.returnCase(id, 'Add the address')
    if (knew) await phone.refresh()
    await phoneIn(phone, id)
    expect(server.cases.get(id)).toMatchObject({ status: 'returned', version: 2 })
    expect(await phone.find(id)).toMatchObject({ status: 'returned', conflict: null })
    await phone.submit(id)
    expect(server.cases.get(id).phonedAt).toBe(PHONED_AT)
  })
})

describe('a case that is reassigned', () => {
  it("leaves the reporter's phone for good, and arrives on her colleague's", async () => {
    const { phone, server, addPhone } = await ward()
    const colleague = await addPhone('doctor')
    const id = await phone.notify()
    server.reassign(id, 'doctor')
    await Promise.all([phone.refresh(), colleague.refresh()])
    await phone.restart()
    expect(await phone.find(id)).toBeUndefined()
    await colleague.disconnect()
    await colleague.restart('doctor')
    expect(await colleague.find(id)).toMatchObject({
      facts: { notifier: { fullName: 'Thandi Nkosi' }, classification: 'suspected' },
      events: expect.arrayContaining([
        expect.objectContaining({ kind: 'reassigned', byName: 'Ayesha Naidoo' }),
      ]),
    })
  })

  it('takes her queued update as a proposed change, and she is told until she has read it', async () => {
    const { phone, server } = await ward()
    const id = await phone.notify()
    await phone.disconnect()
    await phone.amend(id, DEATH)
    server.reassign(id, 'doctor')
    await phone.connect()
    await phone.restart()
    const { reference } = server.cases.get(id)
    expect(phone.holds()).toMatchObject({
      open: [],
      reassigned: [{ id, reference, proposed: true }],
    })
    expect(await phone.find(id)).toBeUndefined()
    await phone.workspace().dismissReassigned(id)
    expect(phone.holds().reassigned).toEqual([])
  })

  it('stays while she has an unsent edit of it', async () => {
    const { phone, server } = await ward()
    const id = await phone.notify()
    await phone.edit(id, { notes: 'more' })
    server.reassign(id, 'doctor')
    await phone.refresh()
    expect((await phone.whyNotSent(id)).message).toMatch(/^A colleague has this case now/)
    await phone.workspace().discardEdit(id)
    expect(await phone.find(id)).toBeUndefined()
  })
})
