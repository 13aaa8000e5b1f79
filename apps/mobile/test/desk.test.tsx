import { act, fireEvent, screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import * as app from './app'
import { pass, sees, signIn, submitCase, tap } from './app'
import { phone } from './native/phone'

const turnTo = (width: number, height: number) =>
  act(() => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }))

beforeEach(app.openApp)
afterEach(app.closeApp)

it('shows an official’s cases as cards on a tablet held upright, and as a table on its side', async () => {
  turnTo(800, 1280)
  await signIn()
  const record = phone.server.cases.get(await submitCase())!
  record.attention = { since: record.submittedAt, reasons: ['category1'] }
  await app.openTab('Profile')
  await tap('Sign out')
  await signIn('official')
  await sees('1 needs attention')
  await tap('See all')
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Select Mokoena' }))

  turnTo(1280, 800)
  await sees('Waiting')
  await sees('Acknowledge 1')
  await tap(/Mokoena/)
  await sees(record.reference)
  await sees('Classification')

  fireEvent.press(screen.getByRole('link', { name: /Cases/ }))
  await pass()
  await sees('1 case')
})
