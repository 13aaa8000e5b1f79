import { describe, expect, it, vi } from 'vitest'
import { MINUTE } from '../src/time'
import { ward } from './ward'

async function district() {
  const scene = await ward()
  return { ...scene, nurse: scene.phone, official: await scene.addPhone('official') }
}

const attention = (count: number) => ({ kind: 'attention', count })

describe('cases that need attention', () => {
  it('reach an official who is not looking, once, however often a late batch arrives', async () => {
    const { nurse, official, server, pass } = await district()
    official.device.movedToBackground()
    await nurse.queue(3)
    server.answerNext('ok', 'ok', 'lostAnswer')
    await nurse.connect()
    for (let minutes = 0; minutes < 3; minutes++) await pass(MINUTE)
    expect(nurse.statuses()).toEqual([])
    expect(official.announcements).toEqual([attention(3)])

    await nurse.notify()
    await pass(MINUTE)
    expect(official.announcements).toEqual([attention(3), attention(4)])
  })

  it('reach her from the background task, and not again after a restart or a sign-in', async () => {
    const { nurse, official, pass } = await district()
    await nurse.notify()
    await official.launch().sendInBackground()
    expect(official.announcements).toEqual([attention(1)])
    await official.restart('official')
    await official.device.switchUser()
    await pass(MINUTE)
    expect(official.announcements).toHaveLength(1)
  })

  it('wait while a colleague has her phone, and reach her once it is locked', async () => {
    const { nurse, official, pass } = await district()
    await official.signIn('doctor')
    official.device.movedToBackground()
    await nurse.notify()
    await pass(MINUTE)
    expect(official.announcements).toEqual([])
    await official.device.switchUser()
    await pass(MINUTE)
    expect(official.announcements).toEqual([attention(1)])
  })

  it('are not asked for while she has the app in sight, or by a nurse', async () => {
    const { nurse, server, pass } = await district()
    const asking = vi.spyOn(server, 'fetchAttention')
    nurse.device.movedToBackground()
    await pass(MINUTE)
    expect(asking).not.toHaveBeenCalled()
  })
})
