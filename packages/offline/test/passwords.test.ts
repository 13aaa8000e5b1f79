import { describe, expect, it } from 'vitest'
import { STAND_IN_PASSWORD } from '../src/testing'
import { holdAnswers, ward } from './ward'

const WAS_CHANGED = expect.stringContaining('Your password was changed')

describe('a password reset', () => {
  async function reset() {
    const scene = await ward()
    await scene.phone.queue(1)
    scene.server.resetPassword('nurse', 'new')
    return scene
  }

  it('ends offline unlock once it is known, and keeps the cases', async () => {
    const { phone, server } = await reset()
    await phone.connect()
    expect(phone.shows()).toMatchObject({ gate: 'signIn', canDismissSignIn: false })
    await phone.disconnect()
    await expect(phone.restart()).rejects.toThrow('Your password was changed')
    await phone.connect()
    await phone.unlock('nurse', 'new')
    expect(server.cases.size).toBe(1)
  })

  it('is named as the reason when it came while the app was closed, also after a restart', async () => {
    const { phone, server } = await reset()
    server.reachable = true
    await phone.launch().sendInBackground()
    await phone.start()
    expect(phone.shows()).toMatchObject({ returningUser: 'nurse', notice: WAS_CHANGED })
  })

  it('is told to its own account on a shared phone', async () => {
    const { phone, server } = await ward()
    await phone.signIn('doctor')
    server.resetPassword('nurse', 'new')
    await phone.start()
    expect(phone.shows()).toMatchObject({ gate: 'unlock', notice: null })
    expect(Object.fromEntries(phone.shows().accounts.map(a => [a.username, a.notice]))).toEqual({
      doctor: null,
      nurse: WAS_CHANGED,
    })
    phone.device.askToSignIn()
    await expect(phone.signIn()).rejects.toThrow('incorrect')
    expect(phone.shows().notice).toEqual(WAS_CHANGED)
  })

  it('locks out the old password when it is learned just after an unlock', async () => {
    const { phone, server } = await reset()
    holdAnswers(server, 'syncState')
    holdAnswers(server, 'sendCase')
    await phone.connect()
    await phone.restart()
    expect(phone.shows()).toMatchObject({ gate: 'signIn', accounts: [{ canUnlock: false }] })
  })
})

describe('changing her password', () => {
  const change = { current: STAND_IN_PASSWORD, next: 'a better password' }

  it('lets her carry on, and only the new one unlocks offline', async () => {
    const { phone, server } = await ward()
    await phone.device.changePassword(change)
    expect(server.cases.has(await phone.notify())).toBe(true)
    await phone.disconnect()
    await expect(phone.restart()).rejects.toThrow('incorrect')
    await phone.unlock('nurse', change.next)
    expect(phone.shows().gate).toBeNull()
  })

  it('does not lock her out when a send is refused before its answer comes', async () => {
    const { phone, server } = await ward()
    const release = holdAnswers(server, 'changePassword')
    await phone.does(void phone.device.changePassword(change))
    const id = await phone.notify()
    await release()
    expect(phone.shows().gate).toBeNull()
    expect(server.cases.has(id)).toBe(true)
  })

  it('changes nothing when it is refused, and says which field is wrong', async () => {
    const { phone } = await ward()
    const refused = phone.device.changePassword({ ...change, current: 'a guess' })
    await expect(refused).rejects.toMatchObject({ fields: { current: expect.any(String) } })
    await phone.disconnect()
    await phone.restart()
    expect(phone.shows().gate).toBeNull()
  })

  it('has her other phone ask for the new one, and lose nothing', async () => {
    const { phone, addPhone, server } = await ward()
    const other = await addPhone()
    const [queued] = await other.queue(1)
    await other.draft()
    server.reachable = true
    await phone.device.changePassword(change)
    await other.connect()
    expect(other.shows()).toMatchObject({ gate: 'signIn', notice: WAS_CHANGED })
    await other.signIn('nurse', change.next)
    expect([server.cases.has(queued), other.statuses()]).toEqual([true, ['draft']])
  })
})

it('sets a forgotten password by a reset code, signs in, and sends what waited', async () => {
  const { phone, server } = await ward()
  const [queued] = await phone.queue(1)
  await phone.device.signOut()
  await phone.connect()
  server.resetCodes.set('nurse', '12345678')
  const reset = (code: string) =>
    phone.does(phone.device.resetPassword({ username: 'nurse', code, next: 'a new password' }))
  await expect(reset('87654321')).rejects.toMatchObject({ fields: { code: expect.any(String) } })
  await reset('12345678')
  expect([phone.shows().gate, server.cases.has(queued)]).toEqual([null, true])
})
