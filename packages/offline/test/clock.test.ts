import { dayOf } from '@mcr/domain'
import { describe, expect, it } from 'vitest'
import { DAY, HOUR, MINUTE } from '../src/time'
import { holdAnswers, START, ward } from './ward'

describe('a clock that goes back', () => {
  it('to 1970 keeps the order and the date, warns, and lets capture go on', async () => {
    const { phone, server, pass } = await ward()
    const [first] = await phone.queue(1)
    phone.clock.setWall(0)
    await phone.start()
    expect(phone.shows()).toMatchObject({ clockSuspect: true, passwordOnly: true })
    await expect(phone.device.unlockWithScreenLock(server.accounts.nurse.id)).rejects.toThrow(
      'Enter your password',
    )
    await phone.unlock()
    expect(dayOf(phone.device.now())).toBe('2027-01-06')
    await pass(DAY)
    const second = await phone.notify('Zulu', { diagnosisDate: '8/1/2027' })

    await pass(DAY)
    await phone.connect()
    await phone.signIn()
    expect(phone.shows().clockSuspect).toBe(false)
    expect([...server.cases.keys()]).toEqual([first, second])
  })

  it('to 1970 and is then put right does not leap 57 years ahead', async () => {
    const { phone, pass, now } = await ward()
    await phone.disconnect()
    phone.clock.setWall(0)
    await phone.start()
    phone.kill()
    await pass(DAY)
    phone.clock.setWall(now())
    await phone.restart()
    expect(phone.device.now()).toBe(now())
  })

  it('does not unlock again once day 8 was seen', async () => {
    const { phone, pass } = await ward()
    await phone.disconnect()
    phone.kill()
    await pass(8 * DAY)
    await phone.start()
    phone.kill()
    phone.clock.setWall(START + DAY)
    await expect(phone.restart()).rejects.toThrow('Offline unlock has ended')
  })

  it('does not lengthen the 7 days', async () => {
    const { phone, pass } = await ward()
    await phone.disconnect()
    await pass(3 * DAY)
    phone.clock.setWall(START + DAY)
    await phone.restart()
    phone.kill()
    await pass(4 * DAY)
    await expect(phone.restart()).rejects.toThrow('Offline unlock has ended')
  })

  it('while the user is away locks the app', async () => {
    const { phone } = await ward()
    await phone.disconnect()
    phone.device.movedToBackground()
    phone.clock.setWall(START - HOUR)
    phone.device.movedToForeground()
    expect(phone.shows().gate).toBe('unlock')
  })

  it('by a minute is an ordinary correction', async () => {
    const { phone } = await ward()
    await phone.disconnect()
    phone.clock.setWall(START - MINUTE)
    await phone.restart()
    expect(phone.shows().clockSuspect).toBe(false)
  })
})

it('does not set the time by an answer that was hours on its way', async () => {
  const { phone, server, pass, now } = await ward()
  const release = holdAnswers(server, 'syncState')
  phone.device.movedToBackground()
  await phone.does(void phone.workspace().refresh())
  await pass(5 * HOUR)
  await release()
  expect(phone.device.now()).toBe(now())
})

describe('which day it is', () => {
  async function setAheadAndBack() {
    const scene = await ward()
    await scene.phone.disconnect()
    scene.phone.clock.setWall(START + 2 * DAY)
    await scene.phone.restart()
    scene.phone.clock.setWall(START)
    await scene.phone.restart()
    return scene
  }

  it('is asked after a date was set ahead and put right, and her answer outlasts a restart', async () => {
    const { phone } = await setAheadAndBack()
    expect(phone.device.possibleDays()).toEqual(['2027-01-06', '2027-01-08'])
    await phone.does(phone.device.confirmDay('2027-01-06'))
    await phone.restart()
    expect(phone.device.possibleDays()).toEqual([])
    expect(dayOf((await phone.find(await phone.draft())).createdAt)).toBe('2027-01-06')
  })

  it('does not lengthen the 7 days, whatever she answers', async () => {
    const { phone, pass } = await setAheadAndBack()
    await phone.does(phone.device.confirmDay('2027-01-06'))
    expect(phone.holds().unlockEndsAt).toBe(START + 5 * DAY)
    await pass(5 * DAY)
    await phone.does(phone.device.confirmDay('2027-01-01'))
    await expect(phone.restart()).rejects.toThrow('Offline unlock has ended')
  })

  it('can be a day that the phone never saw, after a flat battery', async () => {
    const { phone, pass } = await ward()
    await phone.disconnect()
    phone.clock.setWall(0)
    await phone.restart()
    expect(phone.device.possibleDays()).toEqual(['2027-01-06'])
    phone.device.confirmDay('2027-01-09')
    expect(dayOf(phone.device.now())).toBe('2027-01-09')
    await pass(DAY)
    expect(phone.device.possibleDays()).toEqual(['2027-01-10'])
  })

  it('is asked when a clock that was known to be slow is put right offline', async () => {
    const { phone } = await ward()
    phone.clock.setWall(START - 2 * DAY)
    await phone.restart()
    expect(phone.device.possibleDays()).toEqual([])
    await phone.disconnect()
    phone.kill()
    phone.clock.setWall(START + HOUR)
    await phone.restart()
    expect(phone.device.possibleDays()).toEqual(['2027-01-06', '2027-01-08'])
  })

  it("is settled by the server, over the user's answer", async () => {
    const { phone } = await setAheadAndBack()
    phone.device.confirmDay('2027-01-03')
    await phone.connect()
    expect([phone.device.now(), phone.device.possibleDays()]).toEqual([START, []])
  })

  it('is not asked during ordinary days offline', async () => {
    const { phone, pass } = await ward()
    await phone.disconnect()
    await pass(3 * DAY)
    expect(phone.device.possibleDays()).toEqual([])
  })
})
