import { withEdits } from '@mcr/domain'
import { describe, expect, it, vi } from 'vitest'
import { ConnectionError, editsIn, MAX_TRIES } from '../src'
import { MINUTE } from '../src/time'
import { holdAnswers, ward } from './ward'

const serversMoves = ({ events }) =>
  events.filter(({ version }) => version).map(({ toStatus, version }) => `${toStatus} ${version}`)

const editsOn = ({ conflict, form }) => editsIn(conflict, form, '2027-01-06')

async function reapplyAll(phone, id: string) {
  const item = await phone.find(id)
  await phone
    .workspace()
    .resolveConflict(id, withEdits(item.form, item.conflict.form, editsOn(item)))
}

/** The server has stored the case, but the phone heard nothing and has given up. */
async function withEveryAnswerLost() {
  const scene = await ward()
  const refreshes = vi
    .spyOn(scene.server, 'syncState')
    .mockRejectedValue(new ConnectionError('unanswered'))
  const allowRefresh = () => refreshes.mockRestore()
  scene.server.answerNext(...Array(MAX_TRIES).fill('lostAnswer'))
  const id = await scene.phone.notify('Mokoena', { notes: 'first' })
  for (let wait = 1; wait < MAX_TRIES; wait++) await scene.pass(10 * MINUTE)
  expect(scene.phone.statuses()).toEqual(['failed'])
  return { ...scene, id, allowRefresh, refresh: () => (allowRefresh(), scene.phone.refresh()) }
}

/** The nurse has a returned case on each of two phones. */
async function withReturnedCase() {
  const scene = await ward()
  const id = await scene.phone.notify('Mokoena', { notes: 'first' })
  scene.server.returnCase(id, 'Check the date')
  await scene.phone.refresh()
  const other = await scene.addPhone()
  const resubmitElsewhere = async (notes: string) => {
    await other.refresh()
    await other.edit(id, { notes })
    await other.submit(id)
  }
  return { ...scene, id, other, resubmitElsewhere }
}

describe('a case whose answers were all lost', () => {
  it('ends as one case with one reference and the edited content', async () => {
    const { phone, server, id } = await withEveryAnswerLost()
    const { reference } = server.cases.get(id)
    await phone.edit(id, { notes: 'second' })
    await phone.restart()
    await phone.retry(id)
    expect([...server.cases.values()]).toMatchObject([{ reference, version: 2, notes: 'second' }])
    expect(await phone.find(id)).toMatchObject({ status: 'submitted', reference, conflict: null })
  })

  it('can be edited back to what it first said', async () => {
    const { phone, server, id, pass } = await withEveryAnswerLost()
    await phone.edit(id, { notes: 'second' })
    server.answerNext('ok', ...Array(MAX_TRIES).fill('lostAnswer'))
    await phone.submit(id)
    for (let wait = 1; wait < MAX_TRIES; wait++) await pass(10 * MINUTE)
    await phone.edit(id, { notes: 'first' })
    await phone.submit(id)
    expect(server.cases.get(id)).toMatchObject({ version: 3, notes: 'first' })
  })

  it('is submitted, with its reference, once a refresh finds it', async () => {
    const { phone, server, id, refresh } = await withEveryAnswerLost()
    await refresh()
    const { reference } = server.cases.get(id)
    expect(await phone.find(id)).toMatchObject({ status: 'submitted', reference, lastError: null })
    expect(phone.holds().open).toEqual([])
  })

  it('keeps an edit as an unsent update when a refresh finds it', async () => {
    const { phone, id, refresh } = await withEveryAnswerLost()
    await phone.edit(id, { notes: 'second' })
    await refresh()
    expect(await phone.find(id)).toMatchObject({
      status: 'submitted',
      edited: true,
      base: { notes: 'first' },
      form: { notes: 'second' },
    })
  })

  it('does not go on top of a later version that says the same as its first send', async () => {
    const { phone, server, id, addPhone, allowRefresh } = await withEveryAnswerLost()
    server.returnCase(id, 'Is the note right?')
    allowRefresh()
    await (await addPhone()).submit(id)
    await phone.edit(id, { notes: 'second' })
    await phone.submit(id)
    expect(server.cases.get(id)).toMatchObject({ version: 3, notes: 'first' })
    expect((await phone.find(id)).conflict.form.notes).toBe('second')
  })

  it('learns from a refresh that it was returned meanwhile, and why', async () => {
    const { phone, server, id, refresh } = await withEveryAnswerLost()
    server.returnCase(id, 'Check the date')
    await refresh()
    const returned = await phone.find(id)
    expect(returned).toMatchObject({ status: 'returned', version: 2, conflict: null })
    expect(returned.events.at(-1).note).toBe('Check the date')
    expect(serversMoves(returned)).toEqual(['submitted 1', 'returned 2'])
  })

  it('does not undo a return with its edit, but keeps the edit', async () => {
    const { phone, server, id } = await withEveryAnswerLost()
    server.returnCase(id, 'Check the date')
    await phone.edit(id, { notes: 'second' })
    await phone.submit(id)
    expect(server.cases.get(id)).toMatchObject({ status: 'returned', notes: 'first' })
    expect(await phone.find(id)).toMatchObject({
      status: 'returned',
      form: { notes: 'first' },
      conflict: { form: { notes: 'second' } },
    })
  })
})

describe('a returned case', () => {
  it('is announced once, and resubmitted under the same reference', async () => {
    const { phone, server, id } = await withReturnedCase()
    const { reference } = await phone.find(id)
    await phone.edit(id, { notes: 'corrected' })
    await phone.refresh()
    expect(phone.statuses()).toEqual(['returned'])
    expect((await phone.whyNotSent(id)).code).toBe('edited')
    await phone.submit(id)
    expect(server.cases.get(id)).toMatchObject({ reference, version: 3, notes: 'corrected' })
    expect(serversMoves(await phone.find(id))).toEqual(['submitted 1', 'returned 2', 'submitted 3'])
    expect(phone.announcements).toEqual([{ kind: 'returned', count: 1 }])
  })

  it('is noticed within a minute while the app is open', async () => {
    const { phone, server, pass } = await ward()
    server.returnCase(await phone.notify(), 'Check the date')
    await pass(MINUTE)
    expect(phone.statuses()).toEqual(['returned'])
  })

  it('is noticed when the return overtakes the receipt', async () => {
    const { phone, server } = await ward()
    const release = holdAnswers(server, 'sendCase')
    server.returnCase(await phone.notify(), 'Check the date')
    await phone.refresh()
    expect(phone.statuses()).toEqual(['submitting'])
    await release()
    expect(phone.holds().open).toMatchObject([{ status: 'returned', version: 2 }])
  })

  it('is not brought back by a slow refresh that predates its resubmission', async () => {
    const { phone, server, id } = await withReturnedCase()
    const release = holdAnswers(server, 'caseChanges')
    server.reassign(id, 'nurse')
    await phone.does(void phone.workspace().refresh())
    await phone.submit(id)
    vi.spyOn(server, 'syncState').mockRejectedValue(new ConnectionError('unanswered'))
    await release()
    expect(await phone.find(id)).toMatchObject({ status: 'submitted', version: 3 })
  })

  it('is not missed when storage was full as it arrived', async () => {
    const { phone, server } = await ward()
    server.returnCase(await phone.notify(), 'Check the date')
    phone.storage.limits.value = 500
    await phone.refresh()
    phone.storage.limits.value = Infinity
    await phone.restart()
    expect(phone.statuses()).toEqual(['returned'])
  })

  it('follows a resubmission from another phone when it was only looked at', async () => {
    const { phone, other, id, resubmitElsewhere } = await withReturnedCase()
    const opened = await phone.find(id)
    await phone.workspace().saveEdit(id, opened.form, 'patient', opened)
    await resubmitElsewhere('theirs')
    await phone.refresh()
    const followed = await phone.find(id)
    expect(followed).toMatchObject({
      status: 'submitted',
      form: { notes: 'theirs' },
      conflict: null,
    })
    expect(followed.events).toEqual((await other.find(id)).events)
  })
})

describe('an edit that loses to the server', () => {
  const LOST = {
    status: 'submitted',
    form: { notes: 'theirs' },
    conflict: { form: { notes: 'mine' } },
  }

  async function withConflict() {
    const scene = await withReturnedCase()
    const opened = await scene.phone.find(scene.id)
    await scene.phone.edit(scene.id, { notes: 'mine' })
    await scene.resubmitElsewhere('theirs')
    await scene.phone.refresh()
    return { ...scene, opened }
  }

  it('is kept when a refresh finds the change, also after a restart', async () => {
    const { phone } = await withConflict()
    await phone.restart()
    expect(phone.holds().open).toMatchObject([LOST])
  })

  it('is kept when a send finds the change', async () => {
    const { phone, server, id, resubmitElsewhere } = await withReturnedCase()
    await resubmitElsewhere('theirs')
    await phone.edit(id, { notes: 'mine' })
    await phone.submit(id)
    expect(await phone.find(id)).toMatchObject(LOST)
    expect(server.cases.get(id).notes).toBe('theirs')
  })

  it('keeps up with an editor that is still open on the older version', async () => {
    const { phone, id, opened } = await withConflict()
    await phone
      .workspace()
      .saveEdit(id, { ...opened.form, notes: 'mine, longer' }, 'review', opened)
    expect(await phone.find(id)).toMatchObject({
      ...LOST,
      conflict: { form: { notes: 'mine, longer' } },
    })
    await phone.workspace().resolveConflict(id, null)
    expect(phone.holds().open).toEqual([])
  })

  it('becomes the next version when it is re-applied and submitted', async () => {
    const { phone, server, id } = await withConflict()
    await reapplyAll(phone, id)
    expect(server.cases.get(id).notes).toBe('theirs')
    await phone.submit(id)
    expect(server.cases.get(id)).toMatchObject({ version: 4, notes: 'mine' })
    expect(phone.holds().open).toEqual([])
  })

  it('waits for Submit when it is re-applied to a case that was returned again', async () => {
    const { phone, server, id } = await withConflict()
    server.returnCase(id, 'Again')
    await phone.refresh()
    await expect(phone.submit(id)).rejects.toThrow('changed on the server')
    await reapplyAll(phone, id)
    expect(await phone.find(id)).toMatchObject({ status: 'returned', form: { notes: 'mine' } })
  })

  it('is not displaced by a second edit that loses too', async () => {
    const { phone, server, id, resubmitElsewhere } = await withConflict()
    server.returnCase(id, 'Again')
    await phone.refresh()
    await phone.edit(id, { notes: 'mine again' })
    await resubmitElsewhere('theirs again')
    await phone.refresh()
    expect((await phone.find(id)).conflict.form.notes).toBe('mine again')
    await Promise.all([1, 2].map(() => phone.workspace().resolveConflict(id, null)))
    expect((await phone.find(id)).conflict.form.notes).toBe('mine')
  })

  it('offers only what she changed, so that re-applying it cannot undo a death', async () => {
    const { phone, other, server, id } = await withReturnedCase()
    await phone.edit(id, { notes: 'mine' })
    await other.edit(id, { outcome: 'died', dateOfDeath: '6/1/2027' })
    await other.submit(id)
    await phone.refresh()
    await phone.restart()
    expect(editsOn(await phone.find(id))).toMatchObject([{ key: 'notes', clashes: false }])
    expect((await phone.whyNotSent(id)).code).toBe('conflict')
    await reapplyAll(phone, id)
    await phone.submit(id)
    expect(server.cases.get(id)).toMatchObject({ notes: 'mine', outcome: 'died' })
  })

  it('moves a death and its date together', async () => {
    const { phone, server } = await ward()
    const id = await phone.notify()
    await phone.disconnect()
    await phone.amend(id, { outcome: 'died', dateOfDeath: '6/1/2027' })
    server.returnCase(id, 'Check the date')
    await phone.connect()
    expect(editsOn(await phone.find(id))).toMatchObject([{ paths: ['outcome', 'dateOfDeath'] }])
    await reapplyAll(phone, id)
    await phone.submit(id)
    expect(server.cases.get(id)).toMatchObject({ outcome: 'died', dateOfDeath: '2027-01-06' })
  })

  it('is no conflict when it had arrived, and another phone has built on it', async () => {
    const { phone, id, addPhone, allowRefresh } = await withEveryAnswerLost()
    allowRefresh()
    await (await addPhone()).amend(id, { outcome: 'died', dateOfDeath: '6/1/2027' })
    await phone.retry(id)
    expect(await phone.find(id)).toMatchObject({ form: { outcome: 'died' }, conflict: null })
  })

  it('is no conflict when both say the same', async () => {
    const { phone, id, resubmitElsewhere } = await withReturnedCase()
    await phone.edit(id, { notes: ' same ', diagnosisDate: '6 Jan 2027' })
    await resubmitElsewhere('same')
    await phone.refresh()
    expect(phone.holds().open).toEqual([])
  })
})

describe('an autosave', () => {
  it('that trails Submit changes nothing', async () => {
    const { phone, server } = await ward()
    const id = await phone.draft('Mokoena', {
      diagnosisDate: '6-1-27',
      notes: ' cough\r\n  and fever ',
      icd10: 'b05',
      patient: { ...phone.form().patient, idNumber: '900314 0123 08 9', phone: '082  555 0100' },
    })
    const { form } = await phone.find(id)
    const release = holdAnswers(server, 'sendCase')
    await phone.submit(id)
    await phone.workspace().saveEdit(id, form, 'review')
    await release()
    await phone.workspace().saveEdit(id, form, 'review')
    expect(await phone.find(id)).toMatchObject({ status: 'submitted', conflict: null })
    expect(phone.holds().open).toEqual([])
  })

  it('never changes what is queued', async () => {
    const { phone, server } = await ward()
    const [id] = await phone.queue(1)
    await phone.edit(id, { notes: 'late' })
    await phone.connect()
    expect(server.cases.get(id).notes).toBe('')
    expect(await phone.find(id)).toMatchObject({ edited: true, form: { notes: 'late' } })
  })

  it('that trails a delete does not bring the draft back', async () => {
    const { phone } = await ward()
    const id = await phone.draft()
    const workspace = phone.workspace()
    await Promise.all([workspace.deleteDraft(id), workspace.saveEdit(id, phone.form(), 'review')])
    await phone.restart()
    expect(phone.holds().open).toEqual([])
  })

  it('is never overtaken by an earlier one, and Submit sends the last', async () => {
    const { phone, server } = await ward()
    const { setItem } = phone.storage
    let delay = 20
    phone.storage.setItem = (key, value) =>
      new Promise(resolve => setTimeout(resolve, Math.max(0, (delay -= 5)))).then(() =>
        setItem(key, value),
      )
    const [id, form] = [crypto.randomUUID(), phone.form()]
    for (const notes of ['c', 'co', 'cough'])
      void phone.workspace().saveEdit(id, { ...form, notes }, 'review')
    await phone.submit(id)
    await vi.waitFor(() => expect(server.cases.get(id)?.notes).toBe('cough'))
  })
})

it('deletes only a draft', async () => {
  const { phone } = await ward()
  const [id] = await phone.queue(1)
  await expect(phone.workspace().deleteDraft(id)).rejects.toThrow('Only a draft can be deleted')
})
