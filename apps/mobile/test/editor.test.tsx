import { addToDay, dayOf } from '@mcr/domain'
import { STAND_IN_PASSWORD } from '@mcr/offline/testing'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native'
import { device } from '@/lib/device'
import * as app from './app'
import { pass, signIn, tap, type } from './app'

const drafts = () => device.state.getState().workspace!.state.getState().open

async function pickFromCalendar(moment: Date) {
  if (Platform.OS === 'android') {
    const answer = { action: 'dateSetAction', timestamp: moment.getTime() }
    jest.spyOn(NativeModules.RNCDatePicker, 'open').mockResolvedValueOnce(answer)
    return tap('Open the calendar')
  }
  await tap('Open the calendar')
  const calendar = screen.UNSAFE_getByType('RNDateTimePicker' as never)
  fireEvent(calendar, 'change', { nativeEvent: { timestamp: moment.getTime() } })
  await tap('Done')
}

beforeEach(async () => {
  await app.openApp()
  await signIn()
  for (const name of ['New case', 'Next', 'New patient']) await tap(name)
})
afterEach(app.closeApp)

it("takes the day that the system's calendar shows, at either end of that day", async () => {
  await pickFromCalendar(new Date(2017, 10, 1, 0, 1))
  expect(screen.getByLabelText('Date of birth')).toHaveDisplayValue('01/11/2017')
  await pickFromCalendar(new Date(2017, 10, 2, 23, 59))
  expect(screen.getByLabelText('Date of birth')).toHaveDisplayValue('02/11/2017')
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
  await type('Password', STAND_IN_PASSWORD)
  await tap('Unlock')
  await tap(/No name yet/)
  expect(await screen.findByText(/Date of birth is ahead of this phone's clock/)).toBeVisible()
  expect(screen.queryByRole('alert')).toBeNull()
})

if (Platform.OS === 'android')
  it('walks back through the steps with the back button, and keeps the typing', async () => {
    const pressBack = async () => {
      act(() => void DeviceEventEmitter.emit('hardwareBackPress'))
      await pass()
    }
    await type('Surname', 'Mokoena')
    await pressBack()
    expect(screen.getByRole('tab', { name: '1 Facility' })).toBeSelected()
    await pressBack()
    expect(screen.getByRole('button', { name: 'Drafts 1' })).toBeVisible()
    expect(drafts()[0]?.form.patient.surname).toBe('Mokoena')
  })
