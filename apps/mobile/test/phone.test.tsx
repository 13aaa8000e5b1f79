import { STAND_IN_PASSWORD } from '@mcr/offline/testing'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { File, Paths } from 'expo-file-system'
import {
  BackHandler,
  DeviceEventEmitter,
  Modal,
  NativeModules,
  Platform,
  RefreshControl,
  StyleSheet,
} from 'react-native'
import { device } from '@/lib/device'
import * as app from './app'
import { DAY, HOUR, MINUTE, pass, sees, signIn, submitCase, tap, type } from './app'
import { phone } from './native/phone'
import { FORM_FILE } from './native/server'

// What only a phone has. This file runs under both the iOS and the Android preset.

const ANDROID = Platform.OS === 'android'

const titles = () => phone.notifications.map(({ title }) => title)

beforeEach(app.openApp)
afterEach(app.closeApp)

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
  await app.unlock()
  await tap(/1 urgent case is not sent yet/)
  await app.setConnected(true)

  const [held, ...others] = phone.server.cases.values()
  expect(others).toEqual([])
  expect(held?.patient).toMatchObject({ surname: 'Mokoena', dateOfBirth: '1990-03-14' })
  await sees(held!.reference)
})

describe('storage', () => {
  it('that 0.2.1 left opens offline', async () => {
    const frozen = require('../../../packages/offline/test/frozen/phone-0.2.1.json')
    await app.setConnected(false)
    await app.closeApp()
    await AsyncStorage.multiSet(Object.entries(frozen.storage))
    phone.keychain = new Map(Object.entries(frozen.secrets))
    jest.setSystemTime(Date.parse(frozen.frozenAt))
    await app.openApp()
    await app.unlock()
    await tap(/Muḓau/)
    expect(await screen.findByLabelText('Date of birth')).toHaveDisplayValue('14/0')
  })

  it('whose database the system deletes keeps the queue', async () => {
    await signIn()
    await app.setConnected(false)
    const id = await submitCase()
    await app.closeApp()
    await AsyncStorage.clear()
    await app.openApp()
    await app.unlock()
    await app.setConnected(true)
    expect([...phone.server.cases.keys()]).toEqual([id])
  })

  it('that is full lets her sign out, and takes no new account', async () => {
    await signIn()
    phone.diskFull = true
    await app.openTab('Profile')
    await tap('Sign out')
    await signIn('doctor')
    await sees(/could not store the key/)
  })
})

describe('the app switcher', () => {
  it('is told to hide the app each time it opens', async () => {
    await app.reopenApp()
    const means = ANDROID ? 'secure window' : 'blur'
    expect(phone.switcherHiddenBy).toEqual([means, means])
  })

  it('does not show an open dialog', async () => {
    await signIn()
    await app.setConnected(false)
    await app.openTab('Profile')
    await tap('Sign out')
    const cover = () => within(screen.UNSAFE_getByType(Modal)).queryByTestId('switcher-cover')
    await app.setAppState(ANDROID ? 'background' : 'inactive')
    expect(cover()).toHaveStyle({ position: 'absolute', inset: 0, backgroundColor: '#F3F4F6' })
    await app.setAppState('active')
    expect(cover()).toBeNull()
  })
})

describe('the screen lock', () => {
  beforeEach(async () => {
    phone.screenLock = 'biometrics'
    await signIn()
    await app.setConnected(false)
  })

  it.each(['passcode', 'biometrics'] as const)('unlocks offline by %s at once', async means => {
    phone.screenLock = means
    await app.reopenApp(6 * DAY)
    await sees('Nurse · Demo Clinic')
    expect(phone.screenLockPrompts).toBe(1)
  })

  it('leaves the app locked when cancelled, and the password unlocks instead', async () => {
    phone.screenLockAnswer = 'user_cancel'
    await app.reopenApp()
    await tap('Use my password')
    await type('Password', STAND_IN_PASSWORD)
    expect(screen.queryByText('New case')).toBeNull()
    await tap('Unlock')
    await sees('New case')
  })

  it('leaves the app locked when refused, says so, and can be tried again', async () => {
    phone.screenLockAnswer = ANDROID ? 'lockout' : 'authentication_failed'
    await app.reopenApp()
    await sees(/did not accept that/)
    phone.screenLockAnswer = 'passes'
    await tap('Unlock')
    await sees('New case')
  })

  it('gives way to the password on a phone that has none', async () => {
    phone.screenLock = 'none'
    await app.reopenApp()
    await app.unlock()
    await sees('New case')
    expect(phone.screenLockPrompts).toBe(0)
  })

  it('fetches no fresh token, so a granted role stays "Pending approval"', async () => {
    const { accounts } = phone.server
    accounts.nurse.nextRoleId = accounts.official.roleId
    const signingIn = jest.spyOn(phone.server, 'signIn')
    await app.setConnected(true)
    await app.reopenApp()
    await app.openTab('Profile')
    await sees('Pending approval')
    expect(signingIn).not.toHaveBeenCalled()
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
    phone.screenLockAnswer = 'user_cancel'
    await app.leaveAppFor(5 * MINUTE)
    await sees('Welcome back')
    expect(screen.queryByText(/Mokoena/)).toBeNull()
    expect(screen.queryByText(/It keeps its reference/, { includeHiddenElements: true })).toBeNull()

    phone.screenLockAnswer = 'passes'
    await tap('Unlock')
    expect(await screen.findByLabelText('Date of death')).toHaveDisplayValue('6/1')
  })

  it('hides the editor from eyes, taps and screen readers, and keeps its views', async () => {
    for (const name of ['New case', 'Next', 'New patient']) await tap(name)
    await type('Surname', 'Sithebe')
    phone.screenLockAnswer = 'user_cancel'
    await app.leaveAppFor(HOUR)

    expect(screen.queryByLabelText('Surname')).toBeNull()
    const styles = []
    const field = screen.getByLabelText('Surname', { includeHiddenElements: true })
    for (let view = field.parent; view; view = view.parent)
      styles.push(StyleSheet.flatten(view.props.style))
    expect(styles).toContainEqual(expect.objectContaining({ opacity: 0, pointerEvents: 'none' }))
    expect(styles).not.toContainEqual(expect.objectContaining({ display: 'none' }))

    phone.screenLockAnswer = 'passes'
    await tap('Unlock')
    expect(screen.getByLabelText('Surname')).toHaveDisplayValue('Sithebe')
  })
})

describe('notifications', () => {
  it('are asked for with the first Submit, and never again after a refusal', async () => {
    phone.allowsNotifications = false
    await signIn()
    expect(phone.permissionRequests).toBe(0)
    await app.setConnected(false)
    await submitCase()
    await app.setConnected(true)
    await app.setConnected(false)
    await submitCase()
    expect(phone.permissionRequests).toBe(1)
  })

  it('that are denied leave a failure to the Outbox', async () => {
    phone.allowsNotifications = false
    await signIn()
    phone.server.answerNext(422)
    await submitCase()
    await tap('Failed 1')
    await sees(/Diagnosis date cannot be in the future/)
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
    await app.runBackgroundTask()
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

describe('the background task', () => {
  it('sends while the app is closed, and leaves it locked', async () => {
    await signIn()
    await app.setConnected(false)
    const id = await submitCase()
    await app.closeApp()

    await app.setConnected(true)
    expect(phone.server.cases.size).toBe(0)
    await app.runBackgroundTask()
    expect([...phone.server.cases.keys()]).toEqual([id])

    await app.openApp()
    await sees('Welcome back')
  })

  it('alerts an official once, and names no patient or condition', async () => {
    await signIn()
    await submitCase()
    await app.openTab('Profile')
    await tap('Sign out')
    await signIn('official')
    await app.closeApp()
    await app.runBackgroundTask()
    expect(titles()).toEqual(['1 case needs attention'])
    await app.runBackgroundTask()
    expect(titles()).toHaveLength(1)
    expect(JSON.stringify(phone.notifications)).not.toMatch(/Mokoena|Measles/)
  })

  it('can alert an official who has never submitted, since she is asked at sign-in', async () => {
    await signIn('official')
    expect(phone.permissionRequests).toBe(1)
  })
})

describe('a submitted case', () => {
  let id: string
  beforeEach(async () => {
    phone.server.reference.notifyPhone = '012 555 0100'
    await signIn()
    id = await submitCase()
    await app.goTo(`/case/${id}`)
  })

  it('opens the dialler, or shows the number where there is none', async () => {
    await tap(/^Call/)
    expect(phone.opened).toEqual([expect.stringMatching(/^tel:.*125550100$/)])
    phone.hasDialler = false
    await tap(/^Call/)
    await screen.findByText('Call 012 555 0100 from a phone')
  })

  it('prints from memory, and reports a failure but not a closed dialog', async () => {
    await tap('Print')
    expect(phone.printed).toEqual([expect.stringContaining(phone.server.cases.get(id)!.reference)])
    expect(Paths.cache.list()).toEqual([])
    phone.printing = 'cancelled'
    await tap('Print')
    expect(screen.queryByText(/could not print/)).toBeNull()
    phone.printing = 'fails'
    await tap('Print')
    await screen.findByText(/could not print/)
  })
})

it("hands an official's download to the share sheet, and leaves no file behind", async () => {
  await signIn('official')
  const { reference } = phone.server.cases.get(await submitCase())!
  await app.openTab('My cases')
  fireEvent.press(await screen.findByText('Notified'))
  await tap('Download')
  for (const fault of [{ diskFull: true }, { diskFull: false, sharing: 'fails' }]) {
    Object.assign(phone, fault)
    await tap('Download')
    await sees(/could not save or share/)
  }
  phone.sharing = 'shares'
  await tap('Download')
  const shared = new File(phone.shared[0]!.url)
  expect([shared.extension, await shared.text()]).toEqual(['.xlsx', reference])
  await pass(MINUTE)
  expect(shared.exists).toBe(false)
})

it('opens a form offline after a restart, once it has been opened online', async () => {
  const openForm = async () => {
    await tap('Forms')
    await tap(/Case investigation form/)
    const viewer = await waitFor(() => screen.UNSAFE_getByType('WebView' as never))
    expect(atob(await viewer.props.readPdf())).toBe(FORM_FILE)
  }
  await signIn()
  await openForm()
  await app.setConnected(false)
  await app.reopenApp()
  await app.unlock()
  await openForm()
})

it.each(['My cases', 'Profile'])(
  'refreshes when %s is pulled down, and stops spinning offline too',
  async tab => {
    await signIn()
    await app.openTab(tab)
    const control = () => screen.UNSAFE_getAllByType(RefreshControl).at(-1)!
    for (const connected of [false, true]) {
      await app.setConnected(connected)
      phone.server.accounts.nurse.jobTitle = String(connected)
      fireEvent(control(), 'refresh')
      await pass()
      expect(control().props.refreshing).toBe(false)
    }
    expect(device.state.getState().workspace!.state.getState().user.jobTitle).toBe('true')
  },
)

describe('in the editor', () => {
  const draft = () => device.state.getState().workspace!.state.getState().open[0]

  beforeEach(async () => {
    await signIn()
    for (const name of ['New case', 'Next', 'New patient']) await tap(name)
    await type('Surname', 'Mokoena')
  })

  async function pickFromCalendar(moment: Date | null) {
    const timestamp = moment?.getTime()
    const answer = { action: moment ? 'dateSetAction' : 'dismissedAction', timestamp }
    jest.spyOn(NativeModules.RNCDatePicker, 'open').mockResolvedValueOnce(answer)
    await tap('Open the calendar')
    if (ANDROID) return
    if (!moment) return tap('Close')
    const calendar = screen.UNSAFE_getByType('RNDateTimePicker' as never)
    fireEvent(calendar, 'change', { nativeEvent: { timestamp } })
    await tap('Done')
  }

  it("the system's calendar gives the day that it shows, and nothing when it is closed", async () => {
    for (const [moment, typed] of [
      [new Date(2017, 10, 1, 0, 1), '01/11/2017'],
      [new Date(2017, 10, 2, 23, 59), '02/11/2017'],
      [null, '02/11/2017'],
    ] as const) {
      await pickFromCalendar(moment)
      expect(screen.getByLabelText('Date of birth')).toHaveDisplayValue(typed)
    }
  })

  it("the system's picker gives the admission", async () => {
    for (const name of ['Next', /^Admission/]) await tap(name)
    if (!ANDROID) await tap(/^Admission/)
    const [picker] = screen.UNSAFE_root.findAll(
      ({ type, props }) =>
        typeof type === 'string' && JSON.stringify(props.items ?? '').includes('Inpatient'),
    )
    const position = picker!.props.items.findIndex(({ label }: any) => label === 'Inpatient')
    const nativeEvent = { position, newIndex: position, newValue: String(position) }
    fireEvent(picker!, ANDROID ? 'select' : 'change', { nativeEvent })
    await app.leaveAppFor(0)
    expect(draft()?.form.admission).toBe('inpatient')
  })

  if (!ANDROID) return

  async function pressBack() {
    act(() => void DeviceEventEmitter.emit('hardwareBackPress'))
    await pass()
  }

  it("Android's Back walks through the steps to Home, and keeps the typing", async () => {
    await tap('Next')
    await pressBack()
    expect(screen.getByLabelText('Surname')).toHaveDisplayValue('Mokoena')
    await pressBack()
    await pressBack()
    expect(await screen.findByRole('button', { name: 'Drafts 1' })).toBeVisible()
  })

  it("Android's Back leaves a locked app, and moves nothing behind the lock", async () => {
    const leave = jest.spyOn(BackHandler, 'exitApp').mockImplementation()
    await app.leaveAppFor(HOUR)
    await tap('Forgot password?')
    await pressBack()
    expect(leave).not.toHaveBeenCalled()
    await pressBack()
    expect(leave).toHaveBeenCalled()
    await app.unlock()
    expect(screen.getByLabelText('Surname')).toBeVisible()
  })
})
