import { blankCaseForm, dayOf } from '@mcr/domain'
import { STAND_IN_PASSWORD } from '@mcr/offline/testing'
import { act, cleanup, fireEvent, screen } from '@testing-library/react-native'
import { randomUUID } from 'expo-crypto'
import { router, type Href } from 'expo-router'
import { renderRouter } from 'expo-router/testing-library'
import { AppState, DeviceEventEmitter, type AppStateStatus } from 'react-native'
import { device } from '@/lib/device'
import { networkState, phone } from './native/phone'

export const MINUTE = 60_000
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

const appStateListeners = new Set<(state: AppStateStatus) => void>()
AppState.addEventListener = (_, listener) => {
  appStateListeners.add(listener)
  return { remove: () => void appStateListeners.delete(listener) }
}

export const pass = (milliseconds = 0) => act(() => jest.advanceTimersByTimeAsync(milliseconds))

/** Starts the app on its real routes. */
export async function openApp() {
  AppState.currentState = 'active'
  renderRouter('./app')
  await setConnected(phone.connected)
}

export async function closeApp() {
  cleanup()
  await device.stop()
  phone.keychain = new Map(phone.keychainOnDisk)
}

/** Closes the app, lets time pass, and opens it again. */
export async function reopenApp(after = 0) {
  await closeApp()
  jest.setSystemTime(Date.now() + after)
  await openApp()
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state
  act(() => appStateListeners.forEach(listener => listener(state)))
  await pass()
}

export async function leaveAppFor(milliseconds: number) {
  await setAppState('background')
  jest.setSystemTime(Date.now() + milliseconds)
  await setAppState('active')
}

/** The system may stop the app as soon as this resolves. */
export const runBackgroundTask = () => require('expo-task-manager').runScheduledTasks()

export const sees = async (text: string | RegExp) =>
  expect((await screen.findAllByText(text))[0]).toBeVisible()

export async function setConnected(connected: boolean) {
  phone.connected = phone.server.reachable = connected
  act(() => void DeviceEventEmitter.emit('netInfo.networkStatusDidChange', networkState()))
  await pass()
}

export async function tap(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!)
  await pass()
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text)
  await pass()
}

export async function signIn(username = 'nurse', password = STAND_IN_PASSWORD) {
  await type('Username', username)
  await type('Password', password)
  await tap('Sign in')
}

export async function unlock() {
  await type('Password', STAND_IN_PASSWORD)
  await tap('Unlock')
}

/** Submits a measles case without the editor, for tests that are about what happens next. */
export async function submitCase(diagnosisDate = dayOf(Date.now())) {
  const workspace = device.state.getState().workspace!
  const id = randomUUID()
  const blank = blankCaseForm(workspace.state.getState().user.activeFacilityId, randomUUID())
  const form = {
    ...blank,
    patient: { ...blank.patient, surname: 'Mokoena', sex: 'female', estimatedAgeYears: '36' },
    conditionId: phone.server.reference.conditions[0]!.id,
    diagnosisDate,
  } as const
  await act(async () => {
    await workspace.saveEdit(id, form, 'review')
    await workspace.submit(id)
  })
  await pass()
  return id
}

export async function goTo(href: Href) {
  act(() => router.push(href))
  await pass()
}

export async function openTab(title: string) {
  fireEvent.press((await screen.findAllByLabelText(title)).at(-1)!)
  await pass()
}
