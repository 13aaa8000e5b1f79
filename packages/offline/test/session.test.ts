import { describe, expect, it } from 'vitest'
import { DAY, HOUR, MINUTE, SECOND } from '../src/time'
import { holdAnswers, START, ward } from './ward'

const byScreenLock = ({ phone, server }) =>
  phone.does(phone.device.unlockWithScreenLock(server.accounts.nurse.id))

describe('signing in', () => {
  it('opens an empty workspace with the reference data in it', async () => {
    const { addPhone, server } = await ward()
    const phone = await addPhone(null)
    expect(phone.shows()).toMatchObject({ ready: true, gate: 'signIn', notice: null })
    await phone.does(phone.device.signIn({ username: ' Nurse', password: 'stand-in password' }))
    expect(phone.shows()).toMatchObject({ gate: null, online: true, demo: true })
    expect(phone.holds()).toMatchObject({
      user: server.accounts.nurse,
      reference: server.reference,
      open: [],
    })
  })

  it('to a demo is still known to be one after a restart offline', async () => {
    const { phone } = await ward()
    await phone.disconnect()
    await phone.start()
    expect(phone.shows()).toMatchObject({ online: false, demo: true })
  })

  it('shows no other gate on the way in', async () => {
    const phone = await (await ward()).addPhone(null)
    const gates = new Set()
    phone.device.state.subscribe(({ gate }) => gates.add(gate))
    await phone.signIn()
    expect([...gates]).toEqual(['signIn', null])
  })

  it('tells a wrong password from a dead server', async () => {
    const phone = await (await ward()).addPhone(null)
    await expect(phone.signIn('nurse', 'wrong')).rejects.toThrow('Username or password incorrect')
    await phone.disconnect()
    await expect(phone.signIn()).rejects.toThrow('No connection')
  })
})

describe('offline unlock', () => {
  it('lasts 7 days, after which cases stay until the next sign-in sends them', async () => {
    const scene = await ward()
    const { phone, server, pass } = scene
    await phone.queue(1)
    await pass(7 * DAY - SECOND)
    await phone.start()
    expect(phone.shows()).toMatchObject({ gate: 'unlock', workspace: null, passwordOnly: false })
    await byScreenLock(scene)
    expect(phone.holds().unlockEndsAt).toBe(START + 7 * DAY)

    await pass(SECOND)
    await phone.start()
    expect(phone.shows()).toMatchObject({ gate: 'signIn', accounts: [{ canUnlock: false }] })
    await expect(byScreenLock(scene)).rejects.toThrow('Offline unlock has ended')
    await expect(phone.unlock()).rejects.toThrow('Offline unlock has ended')
    await phone.connect()
    expect(server.cases.size).toBe(0)
    await phone.signIn()
    expect(server.cases.size).toBe(1)
  })

  it('is asked for after 5 minutes away, over the same workspace', async () => {
    const { phone, pass } = await ward()
    const workspace = phone.workspace()
    for (const [away, gate] of [
      [5 * MINUTE - SECOND, null],
      [5 * MINUTE, 'unlock'],
    ] as const) {
      phone.device.movedToBackground()
      await pass(away)
      phone.device.movedToForeground()
      expect(phone.shows().gate).toBe(gate)
    }
    phone.device.askToSignIn()
    phone.device.dismissSignIn()
    expect(phone.shows().gate).toBe('unlock')
    await phone.unlock()
    expect(phone.workspace()).toBe(workspace)
  })

  it('slows down guesses, also across a restart', async () => {
    const { phone, pass } = await ward()
    await phone.disconnect()
    await phone.start()
    const guess = () => expect(phone.unlock('nurse', 'wrong')).rejects.toThrow('incorrect')
    for (let count = 0; count < 5; count++) await guess()
    await phone.start()
    await expect(phone.unlock()).rejects.toThrow('Try again in 30 seconds')
    await pass(30 * SECOND)
    await guess()
    await expect(phone.unlock()).rejects.toThrow('Try again in 60 seconds')
    await pass(MINUTE)
    await phone.unlock()
    expect(phone.shows().gate).toBeNull()
  })

  it('keeps no password', async () => {
    const { phone } = await ward()
    expect([...phone.secrets.values].join()).not.toContain('stand-in password')
  })
})

describe('an expired token', () => {
  async function expired() {
    const scene = await ward()
    await scene.phone.queue(2)
    await scene.pass(12 * HOUR)
    return scene
  }

  it('stops neither capture nor the user, and asks once to sign in to send', async () => {
    const { phone, server, pass } = await expired()
    await phone.notify()
    await phone.connect()
    await pass(5 * MINUTE)
    await phone.launch().sendInBackground()
    expect(phone.shows().gate).toBeNull()
    expect(phone.holds().needsSignIn).toBe(true)
    expect(phone.announcements).toEqual([{ kind: 'signInToSend', count: 3 }])
    expect(server.cases.size).toBe(0)
  })

  it('is renewed by an unlock with the password, which sends in one step', async () => {
    const { phone, server } = await expired()
    await phone.connect()
    await phone.restart()
    expect(phone.holds()).toMatchObject({ needsSignIn: false, open: [] })
    expect(server.cases.size).toBe(2)
  })

  it('is not renewed for a user who signed out meanwhile', async () => {
    const { phone, server } = await expired()
    await phone.connect()
    const release = holdAnswers(server, 'signIn')
    await phone.restart()
    await phone.device.signOut()
    await release()
    await phone.start()
    expect(phone.shows().accounts).toEqual([])
  })

  it("sends the user's own call to Sign-in, from which they can go back", async () => {
    const { phone, server } = await expired()
    await phone.connect()
    await expect(phone.workspace().withToken(server.me)).rejects.toMatchObject({ status: 401 })
    expect(phone.shows().gate).toBe('signIn')
    phone.device.dismissSignIn()
    expect(phone.shows().gate).toBeNull()
  })

  it('does not spoil the next session when its 401 comes late', async () => {
    const { phone, server } = await ward()
    const release = holdAnswers(server, 'sendCase')
    server.answerNext(401)
    await phone.notify()
    await phone.signIn()
    await release()
    expect(phone.shows().gate).toBeNull()
    expect(server.cases.size).toBe(1)
  })

  it("is judged by the server's clock", async () => {
    const { phone, server } = await ward()
    phone.clock.setWall(START + 3 * DAY)
    await phone.restart()
    await phone.notify()
    expect(phone.device.now()).toBe(START)
    expect(server.cases.size).toBe(1)
  })
})

describe('a shared phone', () => {
  it('shows and sends nothing of a user who signed out, and gives it all back to them', async () => {
    const { phone, server } = await ward()
    await phone.notify('Dlamini')
    const [queued] = await phone.queue(1)
    await phone.device.signOut()
    expect(phone.shows()).toMatchObject({ gate: 'signIn', workspace: null, accounts: [] })
    await expect(phone.unlock()).rejects.toThrow('Sign in')

    await phone.connect()
    await phone.signIn('doctor')
    await Promise.all([phone.workspace().loadNotified(), phone.workspace().loadPatients()])
    await phone.does(phone.workspace().submitAll())
    expect(phone.holds()).toMatchObject({ open: [], notified: [] })
    expect(phone.workspace().searchPatients('')).toEqual([])
    expect(await phone.find(queued)).toBeUndefined()
    expect(server.cases.has(queued)).toBe(false)

    await phone.device.signOut()
    await phone.signIn()
    await phone.workspace().loadPatients()
    expect(phone.workspace().searchPatients('dlamini')).toHaveLength(1)
    expect(server.cases.get(queued).createdBy).toBe(server.accounts.nurse.id)
  })

  it('lets colleagues take turns offline, by password, each with their own 7 days', async () => {
    const scene = await ward()
    const { phone, pass } = scene
    await pass(2 * DAY)
    await phone.device.switchUser()
    await phone.signIn('doctor')
    await phone.queue(1)
    await phone.device.switchUser()
    expect(phone.shows()).toMatchObject({ gate: 'unlock', workspace: null, passwordOnly: true })
    await expect(byScreenLock(scene)).rejects.toThrow('Enter your password')
    await phone.unlock('nurse')
    expect(phone.statuses()).toEqual([])

    await pass(6 * DAY)
    await phone.restart('doctor')
    expect(phone.statuses()).toEqual(['queued'])
    expect(phone.shows().accounts).toMatchObject([
      { username: 'doctor', canUnlock: true },
      { username: 'nurse', canUnlock: false },
    ])
  })

  it('does not take its passcode even when the colleague has signed out', async () => {
    const scene = await ward()
    await scene.phone.signIn('doctor')
    await scene.phone.device.signOut()
    await scene.phone.start()
    expect(scene.phone.shows()).toMatchObject({ gate: 'unlock', passwordOnly: true })
    await expect(byScreenLock(scene)).rejects.toThrow('Enter your password')
  })

  it("sends a locked colleague's cases under that colleague's name", async () => {
    const { phone, server } = await ward()
    await phone.signIn('doctor')
    const [id] = await phone.queue(1)
    await phone.restart('nurse')
    await phone.connect()
    expect(server.cases.get(id).createdBy).toBe(server.accounts.doctor.id)
    expect(await phone.find(id)).toBeUndefined()
  })

  it('gives another user who signs in over a 401 a workspace of their own', async () => {
    const { phone, server } = await ward()
    server.answerNext(401)
    await phone.notify()
    await phone.signIn('doctor')
    expect(phone.holds()).toMatchObject({ user: { username: 'doctor' }, open: [] })
    expect(server.cases.size).toBe(0)
  })
})

describe('a token from before a restore of the server', () => {
  it('brings up Sign-in with the reason, and keeps the cases and offline unlock', async () => {
    const { phone, server } = await ward()
    const [id] = await phone.queue(1)
    server.restore(server.backUp())
    await phone.connect()
    const notice = expect.stringContaining('restored from a backup')
    expect(phone.shows()).toMatchObject({ gate: 'signIn', notice, canDismissSignIn: true })

    await phone.disconnect()
    await phone.start()
    expect(phone.shows()).toMatchObject({ gate: 'unlock', accounts: [{ notice }] })
    await phone.unlock()
    expect(phone.holds()).toMatchObject({ needsSignIn: true, open: [{ status: 'queued' }] })
    await phone.connect()
    await phone.signIn()
    expect(server.cases.has(id)).toBe(true)
    expect(phone.shows().accounts).toMatchObject([{ notice: null }])
  })
})

it('offers Sign-in to the user at work, and to nobody in particular from Unlock', async () => {
  const { phone, pass } = await ward()
  phone.device.askToSignIn()
  expect(phone.shows().returningUser).toBe('nurse')
  phone.device.movedToBackground()
  await pass(HOUR)
  phone.device.movedToForeground()
  phone.device.askToSignIn()
  expect(phone.shows()).toMatchObject({ gate: 'signIn', returningUser: null })
})

it('writes nothing once stopped, and can start again', async () => {
  const { phone, server, pass } = await ward()
  const release = holdAnswers(server, 'sendCase')
  const id = await phone.notify()
  const workspace = phone.workspace()
  await phone.device.stop()
  const before = [...phone.storage.values, ...phone.secrets.values]
  await release()
  await pass(HOUR)
  phone.device.movedToBackground()
  await expect(
    workspace.saveEdit(crypto.randomUUID(), (await workspace.findCase(id)).form, 'review'),
  ).rejects.toThrow('Not saved')
  await expect(phone.signIn()).rejects.toThrow()
  expect([...phone.storage.values, ...phone.secrets.values]).toEqual(before)

  await phone.does(phone.device.start())
  await phone.unlock()
  expect(await phone.find(id)).toMatchObject({ status: 'submitted', version: 1 })
})
