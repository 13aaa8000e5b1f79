import { execFileSync } from 'node:child_process'
import { postgresProgram } from '../support/postgres'
import { button, enterCredentials, expect, shown, signIn, test } from './support/fixtures'
import { expectCounts, expectShown, goOffline, goOnline, openTab, REFERENCE } from './support/phone'
import { recordCase } from './support/recordCase'

test('after a plain pg_restore the phone sends back a lost case and a lost death', async ({
  page,
  server,
  api,
}) => {
  test.skip(!server.databaseUrl, 'pg_dump needs PostgreSQL')
  const database = `--dbname=${server.databaseUrl}`
  let nurse = await api('nurse')
  const older = await nurse.notify({ patient: { surname: 'Zulu' } })
  await signIn(page, 'nurse')
  const backup = execFileSync(await postgresProgram('pg_dump'), ['--format=custom', database], {
    maxBuffer: Infinity,
  })

  const id = await recordCase(page)
  const reference = await shown(page, REFERENCE).innerText()
  const { submittedAt } = await nurse.get(`/cases/${id}`)
  await button(page, 'Back').click()
  await openTab(page, 'My cases')
  await shown(page, /^Notified$/).click()
  await page.getByRole('button', { name: /Zulu/ }).click()
  await button(page, 'Report a death').click()
  await button(page, 'Today').click()
  await button(page, 'Report').click()
  await expect.poll(() => nurse.get(`/cases/${older.id}`)).toMatchObject({ outcome: 'died' })
  await expectShown(page, /^Submitted$/)
  await button(page, 'Back').click()
  await openTab(page, 'Home')

  await goOffline(page)
  await server.stop()
  execFileSync(await postgresProgram('pg_restore'), ['--clean', database], { input: backup })
  await server.start()
  nurse = await api('nurse')
  expect((await nurse.get('/cases')).items).toMatchObject([{ id: older.id, outcome: 'alive' }])
  const official = await api('official')
  await official.post(`/cases/${older.id}/return`, { reason: 'Add the address.', version: 1 })

  await goOnline(page)
  await expectShown(page, 'restored from a backup')
  await enterCredentials(page, 'nurse')
  await expectShown(page, '“Add the address.”')
  await expect(page.getByRole('button', { name: /Zulu/ })).toContainText('died')
  await expectCounts(page, {})
  expect((await nurse.get('/cases')).items).toMatchObject([
    { id, reference, submittedAt },
    { reference: older.reference, status: 'returned', outcome: 'died' },
  ])
})
