import { MAX_HAND_IN_CASES } from '@mcr/domain'
import { describe, expect, it, vi } from 'vitest'
import { ApiError, ConnectionError } from '../src'
import { DAY, HOUR } from '../src/time'
import { holdAnswers, ward, type Phone } from './ward'

const recordsOn = (phone: Phone) =>
  [...phone.storage.values.keys()].filter(key => key !== 'mcr.format')

describe('a suspension', () => {
  it("wipes that user's data and key alone, even on an expired token", async () => {
    const { phone, server, pass } = await ward()
    await phone.signIn('doctor')
    await phone.draft()
    const doctors = recordsOn(phone)
      .find(key => key.includes('.case.'))
      .split('.')[1]
    await phone.unlock('nurse')
    await phone.queue(2)
    await pass(2 * DAY)
    server.suspend('nurse')
    await phone.connect()

    expect(phone.shows()).toMatchObject({ gate: 'signIn', workspace: null })
    expect(phone.wiped).toEqual([server.accounts.nurse.id])
    const left = [...recordsOn(phone), ...phone.secrets.values.keys()]
    expect(left.filter(key => !key.includes(doctors)).sort()).toEqual(
      ['demo', 'slots', 'time', 'wipes'].map(name => `mcr.${name}`),
    )
    await phone.restart('doctor')
    expect(phone.statuses()).toEqual(['draft'])
  })

  it('is wiped in full, whichever write the app dies at', async () => {
    for (let writes = 0, died = true; died; writes++) {
      const { phone, server } = await ward()
      await phone.draft()
      server.suspend('nurse')
      phone.killAfterWrites(writes)
      await phone.does(void phone.workspace().refresh())
      died = !phone.isAlive()
      // From its first write on, it needs no further word from the server.
      await phone.connect(writes === 0)
      await phone.start()
      expect(recordsOn(phone)).toEqual([])
      expect([...phone.secrets.values].join()).not.toMatch(/owner|session/)
      expect(phone.wiped).toContain(server.accounts.nurse.id)
    }
  })

  it('is not read into any other 403', async () => {
    const { phone, server } = await ward()
    await phone.draft()
    const refusal = new ApiError(403, { code: 'forbidden', message: 'No' })
    vi.spyOn(server, 'syncState').mockRejectedValue(refusal)
    await phone.refresh()
    expect(phone.statuses()).toEqual(['draft'])
  })
})

describe('the hand-in', () => {
  async function suspendedWith(queued: number) {
    const scene = await ward()
    const ids = await scene.phone.queue(queued)
    scene.server.suspend('nurse')
    return { ...scene, ids }
  }

  it('carries the Outbox once, failed cases too, and counts the drafts', async () => {
    const { phone, server, pass } = await ward()
    server.answerNext(422)
    const ids = [await phone.notify(), ...(await phone.queue(1))]
    await phone.draft()
    await pass(2 * DAY)
    server.suspend('nurse')
    await phone.connect()
    expect(server.handIns).toMatchObject([{ cases: ids.map(id => ({ id })), leftBehind: 1 }])
    expect(phone.shows().notice).toMatch(/handed in 2 unsent cases.* 1 unsent case could not/)
  })

  it('holds up neither the lock, the wipe nor a colleague, and is not tried again after a kill', async () => {
    const { phone, server } = await suspendedWith(2)
    holdAnswers(server, 'handIn')
    await phone.connect()
    expect(phone.shows()).toMatchObject({ gate: 'signIn', workspace: null })
    expect(recordsOn(phone)).toEqual([])
    await phone.signIn('doctor')

    await phone.start()
    await expect(phone.signIn()).rejects.toThrow('suspended')
    expect(phone.shows().notice).toContain('tried to hand in 2 unsent cases, and has had no answer')
    expect(server.handIns).toHaveLength(1)
  })

  it.each([
    [new ConnectionError('lost'), 'has had no answer'],
    [new ApiError(401, { code: 'password_reset', message: '' }), '1 unsent case could not be'],
  ])('is never said to have worked after "%s"', async (failure, words) => {
    const { phone, server } = await suspendedWith(1)
    vi.spyOn(server, 'handIn').mockRejectedValue(failure)
    await phone.connect()
    expect(phone.shows().notice).toContain(words)
    expect(recordsOn(phone)).toEqual([])
  })

  it('keeps to its limit, oldest first', async () => {
    const { phone, server, ids } = await suspendedWith(MAX_HAND_IN_CASES + 2)
    await phone.connect()
    const [{ cases, leftBehind }] = server.handIns
    expect([cases.map(({ id }) => id), leftBehind]).toEqual([ids.slice(0, -2), 2])
  })

  it('is finished before a background task ends', async () => {
    const { phone, server } = await suspendedWith(1)
    server.reachable = true
    const closed = phone.launch()
    await closed.sendInBackground()
    expect(closed.state.getState().notice).toContain('handed in 1 unsent case')
  })

  it('is not open to a user who had signed out', async () => {
    const { phone, server } = await suspendedWith(1)
    await phone.device.signOut()
    await phone.connect()
    await expect(phone.signIn()).rejects.toThrow('suspended')
    expect(phone.shows().notice).toContain('1 unsent case could not be handed in')
    expect([server.handIns, recordsOn(phone)]).toEqual([[], []])
  })
})

describe('the notice of a wipe', () => {
  async function suspendedWhileAway() {
    const scene = await ward()
    await scene.phone.draft()
    await scene.phone.signIn('doctor')
    scene.server.suspend('nurse')
    await scene.phone.restart('doctor')
    expect(scene.phone.wiped).toHaveLength(1)
    return scene
  }

  it('is not shown to a colleague, and waits for its owner', async () => {
    const { phone } = await suspendedWhileAway()
    expect(phone.shows().notice).toBeNull()
    await phone.start()
    expect(phone.shows()).toMatchObject({ gate: 'unlock', notice: null })
    await expect(phone.signIn('nurse', 'a guess')).rejects.toThrow('incorrect')
    expect(phone.shows().notice).toBeNull()

    await expect(phone.signIn()).rejects.toThrow('suspended')
    expect(phone.shows().notice).toContain('1 unsent case')
    phone.device.dismissSignIn()
    expect(phone.shows().notice).toBeNull()
  })

  it('reaches an owner who was reinstated, until she dismisses it', async () => {
    const { phone, server } = await suspendedWhileAway()
    server.accounts.nurse.status = 'active'
    await phone.signIn()
    expect(phone.shows()).toMatchObject({ gate: null, notice: expect.stringMatching(/1 unsent/) })
    phone.device.askToSignIn()
    expect(phone.shows().notice).toBeNull()
    phone.device.dismissSignIn()
    await phone.device.dismissNotice()
    await phone.restart()
    expect(phone.shows().notice).toBeNull()
  })

  it('is not left on the screen of a shared phone that was put down', async () => {
    const { phone, server, pass } = await ward()
    await phone.signIn('doctor')
    server.suspend('doctor')
    await phone.refresh()
    expect(phone.shows().notice).toContain('doctor was suspended')
    phone.device.movedToBackground()
    await pass(HOUR)
    phone.device.movedToForeground()
    expect(phone.shows()).toMatchObject({ gate: 'unlock', notice: null })
  })

  it('stays through a restart on a phone that was hers alone', async () => {
    const { phone, server } = await ward()
    server.suspend('nurse')
    await phone.start()
    await phone.start()
    expect(phone.shows().notice).toMatch(/nurse was suspended.*no unsent cases/)
  })
})
