import { describe, expect, it } from 'vitest'
import { editsIn } from '../src'
import { enqueue } from '../src/cases/edits'
import { takeAbsence } from '../src/cases/restore'
import { takeCopy } from '../src/cases/serverCopies'
import { upgradeCase } from '../src/cases/upgradeCase'
import { handInOf as latestSubmission } from '../src/queue/submission'
import { STAND_IN_PASSWORD } from '../src/testing'
import { START, ward } from './ward'

const stamp = { userId: crypto.randomUUID(), now: START, newId: () => crypto.randomUUID() }

/** A newer phone notified a case with its ward, a field that 0.2.1's copy of it lacks. */
async function cachedBy021(changes: object = {}, typed: object = {}) {
  const { phone, server } = await ward()
  const restore = server.backUp()
  const id = await phone.notify('Mokoena', { ward: 'B' })
  const { form, status, version, reference, createdAt } = await phone.find(id)
  const item = upgradeCase({
    ...{ id, status, version, reference, createdAt, events: [], sends: [], heldEdits: [] },
    form: { ...form, ward: '', ...typed },
    ...changes,
  })
  async function send(queued) {
    const { accessToken } = await server.signIn({ username: 'nurse', password: STAND_IN_PASSWORD })
    await server.sendCase(accessToken, latestSubmission(queued))
    return server.cases.get(id)
  }
  return { item, copy: server.cases.get(id), send, restore }
}

describe('a copy that 0.2.1 cached', () => {
  it('is withdrawn and reinstated without emptying a field that it lacks', async () => {
    const { item, copy, send } = await cachedBy021()
    const content = { ...copy, ward: null }
    const withdrawn = await send(enqueue(item, { ...content, withdrawalReason: 'Mistake' }, stamp))
    expect(withdrawn).toMatchObject({ ward: 'B', withdrawalReason: 'Mistake' })

    const acknowledged = {
      ...item,
      version: 2,
      form: { ...item.form, withdrawalReason: 'Mistake' },
    }
    const reinstated = await send(enqueue(acknowledged, content, stamp))
    expect(reinstated).toMatchObject({ ward: 'B', withdrawalReason: null })
  })

  it('takes the newer format, its fields and a receipt when it is fetched again', async () => {
    const { item, copy } = await cachedBy021()
    expect(takeCopy(item, copy, stamp, true)).toMatchObject({
      format: 2,
      form: { ward: 'B' },
      receipt: copy.receipt,
      conflict: null,
    })
  })

  it('offers her edit of it, and not the field that it lacked', async () => {
    const { item, copy } = await cachedBy021({ edited: true }, { notes: 'mine' })
    const { conflict, form } = takeCopy(item, copy, stamp, true)
    expect(editsIn(conflict, form, '2027-01-06')).toMatchObject([{ key: 'notes' }])
  })

  it('is sent back after a restore, and can be found by its old reference', async () => {
    const { item, send, restore } = await cachedBy021()
    restore()
    const back = await send(takeAbsence(item, { era: START, isLinked: () => true }, stamp))
    expect(back.formerReference).toBe(item.reference)
  })
})
