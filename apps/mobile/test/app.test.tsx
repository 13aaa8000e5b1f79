import { addToDay, dayOf, longDay, typedDateOf } from '@mcr/domain'
import { act, screen } from '@testing-library/react-native'
import { device } from '@/lib/device'
import * as app from './app'
import { DAY, MINUTE, pass, sees, signIn, submitCase, tap, type } from './app'
import { phone } from './native/phone'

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

it('names the nearest deadline on Home, whichever case was queued first', async () => {
  await signIn()
  await app.setConnected(false)
  await submitCase()
  await submitCase(dayOf(Date.now() - DAY))
  await sees(/First: Measles, due today/)
  await sees(/The first is due today/)
})

it('stops saying that the work is safe once a suspension has wiped it', async () => {
  await signIn()
  await app.setConnected(false)
  await app.reopenApp(7 * DAY + MINUTE)
  await sees('Your work is safe on this phone.')
  phone.server.suspend('nurse')
  await app.setConnected(true)
  await sees(/was suspended/)
  expect(screen.queryByText('Your work is safe on this phone.')).toBeNull()
})

describe('the editor', () => {
  const drafts = () => device.state.getState().workspace!.state.getState().open

  beforeEach(async () => {
    await signIn()
    for (const name of ['New case', 'Next', 'New patient']) await tap(name)
  })

  it('stores what was typed as soon as the app leaves the front', async () => {
    await type('Surname', 'Mokoena')
    expect(drafts()).toEqual([])
    await app.leaveAppFor(0)
    expect(drafts()).toMatchObject([{ step: 'patient', form: { patient: { surname: 'Mokoena' } } }])
  })

  it('only hints at a date that seems to be ahead while the clock is in doubt', async () => {
    const nextMonth = addToDay(dayOf(Date.now()), 30)
    await type('Date of birth', nextMonth)
    expect(screen.getByRole('alert')).toHaveTextContent('Date of birth cannot be in the future')

    await app.leaveAppFor(0)
    await app.setConnected(false)
    await app.reopenApp(-3 * app.DAY)
    await app.unlock()
    await tap(/No name yet/)
    expect(await screen.findByText(/Date of birth is ahead of this phone's clock/)).toBeVisible()
    expect(screen.queryByRole('alert')).toBeNull()
  })
})

it('asks which day it is before Today fills in a date from a clock that was changed', async () => {
  const today = dayOf(Date.now())
  await signIn()
  await app.setConnected(false)
  await app.reopenApp(2 * DAY)
  await app.reopenApp(-2 * DAY)
  await app.unlock()
  for (const name of ['New case', 'Next', 'New patient', 'Next', 'Today']) await tap(name)
  await sees('Which day is it today?')
  await tap(longDay(today))
  expect(screen.getByLabelText('Diagnosis date')).toHaveDisplayValue(typedDateOf(today))
  await tap('Yesterday')
  expect(screen.queryByText('Which day is it today?')).toBeNull()
})

it("discards edits that lost to the server's copy only after a question", async () => {
  await signIn()
  const id = await submitCase()
  const workspace = device.state.getState().workspace!
  const opened = (await workspace.findCase(id))!
  const { form } = opened
  phone.server.cases.get(id)!.notes = 'From her other phone'
  phone.server.returnCase(id, 'Check the notes')
  await pass(MINUTE)
  const edits = { ...form, notes: 'Typed meanwhile', diagnosisDate: ` ${form.diagnosisDate}` }
  await act(() => workspace.saveEdit(id, edits, 'review', opened))

  await tap(/Compare the two/)
  expect(screen.getAllByText('Your edit')).toHaveLength(1)
  await tap('Discard mine')
  expect((await workspace.findCase(id))?.conflict).not.toBeNull()
  await tap('Discard edits')
  expect(await workspace.findCase(id)).toMatchObject({
    conflict: null,
    form: { notes: 'From her other phone' },
  })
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
  await app.unlock()
  expect(screen.getByRole('button', { name: 'Queued 1' })).toBeVisible()
})
