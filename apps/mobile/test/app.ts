import { blankCaseForm, dayOf } from '@mcr/domain'
import { STAND_IN_PASSWORD } from '@mcr/offline/testing'
import { act, cleanup, fireEvent, screen } from '@testing-library/react-native'
import { randomUUID } from 'expo-crypto'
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
  renderRouter('./app')
  await setConnected(phone.connected)
}

export async function closeApp() {
  cleanup()
  await device.stop()
}

/** Closes the app, lets time pass, and opens it again. */
export async function reopenApp(after = 0) {
  await closeApp()
  jest.setSystemTime(Date.now() + after)
  await openApp()
}

export async function leaveAppFor(milliseconds: number) {
  act(() => appStateListeners.forEach(listener => listener('background')))
  await pass()
  jest.setSystemTime(Date.now() + milliseconds)
  act(() => appStateListeners.forEach(listener => listener('active')))
  await pass()
}

export async function setConnected(connected: boolean) {
  phone.connected = phone.server.reachable = connected
  act(() => void DeviceEventEmitter.emit('netInfo.networkStatusDidChange', networkState()))
  await pass()
}

export async function tap(name: string | RegExp, role: 'button' | 'radio' = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1)!)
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
    await workspace.saveEdit(id, form, 'review', 0)
    await workspace.submit(id)
  })
  await pass()
  return id
}

export async function openTab(title: string) {
  fireEvent.press(await screen.findByLabelText(title))
  await pass()
}
