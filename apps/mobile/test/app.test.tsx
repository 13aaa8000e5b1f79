import { dayOf } from '@mcr/domain'
import { STAND_IN_PASSWORD } from '@mcr/offline/testing'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen } from '@testing-library/react-native'
import { BackHandler, Platform } from 'react-native'
import { device } from '@/lib/device'
import * as app from './app'
import { DAY, HOUR, MINUTE, pass, signIn, submitCase, tap, type } from './app'
import { phone } from './native/phone'

const sees = async (text: string | RegExp) =>
  expect((await screen.findAllByText(text))[0]).toBeVisible()

beforeEach(app.openApp)
afterEach(app.closeApp)

describe('signing in', () => {
  it('shows name, role, facility and no cases, and calls no other host', async () => {
    const outside = jest.spyOn(globalThis, 'fetch')
    await signIn()
    await sees('Thandi Nkosi')
    await sees('Nurse · Demo Clinic')
    for (const count of ['Drafts 0', 'Queued 0', 'Failed 0'])
      expect(screen.getByRole('button', { name: count })).toBeVisible()
    await app.setConnected(true)
    await pass(2 * MINUTE)
    expect(outside).not.toHaveBeenCalled()
  })

  it('tells a wrong password from no connection', async () => {
    await signIn('nurse', 'wrong')
    await sees('Username or password incorrect')
    await app.setConnected(false)
    await signIn()
    await sees('No connection')
  })
})

it('captures a case offline, keeps it encrypted through a restart, and sends it', async () => {
  await signIn()
  await app.setConnected(false)
  await tap('New case')
  await tap('Next')
  await tap('New patient')
  await type('ID number', '9003140123089')
  await type('Surname', 'Mokoena')
  await tap('Next')
  await tap(/^Condition/)
  await tap(/Measles/)
  await tap('Today')
  await tap('Next')
  await tap('Submit')
  await sees('Waiting for a connection.')

  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  expect(JSON.stringify(stored)).not.toMatch(/Mokoena|9003140123089|Thandi|nurse|Measles/)

  await app.reopenApp()
  await type('Password', STAND_IN_PASSWORD)
  await tap('Unlock')
  await tap(/1 urgent case is not sent yet/)
  await app.setConnected(true)

  const [held, ...others] = phone.server.cases.values()
  expect(others).toEqual([])
  expect(held?.patient).toMatchObject({ surname: 'Mokoena', dateOfBirth: '1990-03-14' })
  await sees(held!.reference)
})

it('names the nearest deadline on Home, whichever case was queued first', async () => {
  await signIn()
  await app.setConnected(false)
  await submitCase()
  await submitCase(dayOf(Date.now() - DAY))
  await sees(/First: Measles, due today/)
  await sees(/The first is due today/)
})

it('hides from the app switcher each time it opens', async () => {
  await app.reopenApp()
  const means = Platform.OS === 'ios' ? 'blur' : 'secure window'
  expect(phone.switcherHiddenBy).toEqual([means, means])
})

it('stops saying that the work is safe once a suspension has wiped it', async () => {
  await signIn()
  await app.setConnected(false)
  await app.reopenApp(7 * DAY + MINUTE)
  await sees('Your work is safe on this phone.')
  phone.server.suspend('nurse')
  await app.setConnected(true)
  await sees(/is suspended/)
  expect(screen.queryByText('Your work is safe on this phone.')).toBeNull()
})

describe('the screen lock', () => {
  beforeEach(async () => {
    phone.screenLock = 'passes'
    await signIn()
    await app.setConnected(false)
  })

  it('unlocks offline as soon as the app opens', async () => {
    await app.reopenApp(6 * DAY)
    await sees('Nurse · Demo Clinic')
    expect(phone.screenLockPrompts).toBe(1)
  })

  it('leaves the app locked when cancelled, and the password unlocks instead', async () => {
    phone.screenLock = 'cancelled'
    await app.reopenApp()
    await tap('Use my password')
    await type('Password', STAND_IN_PASSWORD)
    expect(screen.queryByText('New case')).toBeNull()
    await tap('Unlock')
    await sees('New case')
  })

  it('is not asked for on the eighth day', async () => {
    await app.reopenApp(7 * DAY + MINUTE)
    await sees(/Offline unlock has ended/)
    expect(phone.screenLockPrompts).toBe(0)
  })

  it('is not asked for when the phone is being handed on, or holds two accounts', async () => {
    await app.setConnected(true)
    await app.openTab('Profile')
    await tap('Switch user')
    await tap('Use another account')
    await signIn('doctor')
    await app.reopenApp()
    await sees('Who is working?')
    expect(phone.screenLockPrompts).toBe(0)
  })

  it('covers a case and its dialog after five minutes away, and gives both back', async () => {
    await app.setConnected(true)
    await app.setConnected(false)
    await submitCase()
    await tap(/urgent case/)
    await app.setConnected(true)
    await tap('Report a death')
    await type('Date of death', '6/1')

    await app.leaveAppFor(4 * MINUTE)
    expect(phone.screenLockPrompts).toBe(0)
    phone.screenLock = 'cancelled'
    await app.leaveAppFor(5 * MINUTE)
    await sees('Welcome back')
    expect(screen.queryByText(/Mokoena/)).toBeNull()
    expect(screen.queryByText(/It keeps its reference/, { includeHiddenElements: true })).toBeNull()

    phone.screenLock = 'passes'
    await tap('Unlock')
    expect(await screen.findByLabelText('Date of death')).toHaveDisplayValue('6/1')
  })

  it("keeps Android's Back from moving the screens that it covers", async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener')
    const leave = jest.spyOn(BackHandler, 'exitApp').mockImplementation()
    phone.screenLock = 'cancelled'
    await app.leaveAppFor(HOUR)
    expect(listen.mock.lastCall![1]({} as never)).toBe(true)
    expect(leave).toHaveBeenCalled()
  })
})

describe('notifications', () => {
  const titles = () => phone.notifications.map(({ title }) => title)

  it('are asked for with the first Submit, and never again after a refusal', async () => {
    await signIn()
    expect(phone.permissionRequests).toBe(0)
    await app.setConnected(false)
    await submitCase()
    await app.setConnected(true)
    await app.setConnected(false)
    await submitCase()
    expect(phone.permissionRequests).toBe(1)
  })

  it('tell of a failed and a returned case, and name no patient or condition', async () => {
    await signIn()
    phone.server.answerNext(422)
    await submitCase()
    phone.server.returnCase(await submitCase(), 'Add the travel history of Mokoena')
    await pass(MINUTE)
    expect(titles()).toEqual(['1 case could not be sent', '1 case returned to you'])
    expect(JSON.stringify(phone.notifications)).not.toMatch(/Mokoena|Measles/)
  })

  it('ask the user to sign in when cases wait on an expired token', async () => {
    await signIn()
    await app.setConnected(false)
    await submitCase()
    await submitCase()
    await app.closeApp()
    jest.setSystemTime(Date.now() + 13 * HOUR)
    await app.setConnected(true)
    await require('expo-task-manager').runScheduledTasks()
    await pass()
    expect(titles()).toEqual(['Sign in to send 2 cases'])
  })

  it('are left out in Expo Go, where a failed case still shows', async () => {
    phone.expoGo = true
    await signIn()
    phone.server.answerNext(422)
    await submitCase()
    expect(screen.getByRole('button', { name: 'Failed 1' })).toBeVisible()
    expect([phone.permissionRequests, titles()]).toEqual([0, []])
  })
})

it('sends from the background task while the app is closed, and stays locked', async () => {
  await signIn()
  await app.setConnected(false)
  const id = await submitCase()
  await app.closeApp()

  await app.setConnected(true)
  expect(phone.server.cases.size).toBe(0)
  await require('expo-task-manager').runScheduledTasks()
  expect([...phone.server.cases.keys()]).toEqual([id])

  await app.openApp()
  await sees('Welcome back')
})

it("discards edits that lost to the server's copy only after a question", async () => {
  await signIn()
  const id = await submitCase()
  phone.server.returnCase(id, 'Check the notes')
  await pass(MINUTE)
  const workspace = device.state.getState().workspace!
  const { form } = (await workspace.findCase(id))!
  const edits = { ...form, notes: 'Typed meanwhile', diagnosisDate: ` ${form.diagnosisDate}` }
  await act(() => workspace.saveEdit(id, edits, 'review', 1))

  await tap(/Changed on the server/)
  expect(screen.getAllByText('Your edit')).toHaveLength(1)
  await tap('Discard mine')
  expect((await workspace.findCase(id))?.conflict).not.toBeNull()
  await tap('Discard edits')
  expect(await workspace.findCase(id)).toMatchObject({ conflict: null, form: { notes: '' } })
})

it('says so when it crashes, and starts again with its cases', async () => {
  await signIn()
  await app.setConnected(false)
  await submitCase()
  const quiet = jest.spyOn(console, 'error').mockImplementation()
  jest.spyOn(device, 'start').mockRejectedValueOnce(new Error('Out of memory'))
  await app.reopenApp()
  await sees('Out of memory')
  quiet.mockRestore()

  await tap('Try again')
  await type('Password', STAND_IN_PASSWORD)
  await tap('Unlock')
  expect(screen.getByRole('button', { name: 'Queued 1' })).toBeVisible()
})
