import { randomUUID } from 'node:crypto'
import { button, expect, field, signIn, test } from './support/fixtures'
import { expectNotShown, expectShown, unlock } from './support/phone'
import { goToStep, recordCase, submitCase } from './support/recordCase'

test('an update that was half made when its case was reassigned can still be sent', async ({
  page,
  api,
}) => {
  const [doctor, official] = [await api('doctor'), await api('official')]
  await signIn(page, 'nurse')
  const id = await recordCase(page)
  await expectShown(page, /^Submitted$/)
  await button(page, 'Update').click()
  await field(page, 'Notes').fill('Her brother has a rash too')
  await expectShown(page, /^Saved$/)

  await official.post(`/cases/${id}/reassign`, { userId: doctor.user.id })
  await page.goto(`/app/case/${id}`)
  await unlock(page)
  await expectShown(page, 'A colleague has this case now')
  await button(page, 'Finish update').click()
  await goToStep(page, 'Review')
  await submitCase(page)

  await expectShown(page, 'Your update is kept as a proposed change')
  await expectNotShown(page, 'Mokoena')
  const { proposals } = await official.get(`/cases/${id}`)
  expect(JSON.stringify(proposals)).toContain('Her brother has a rash too')
})

test('what a suspended phone handed in is not lost in acknowledging all', async ({
  page,
  api,
  server,
}) => {
  const nurse = await api('nurse')
  const sent = await nurse.notify()
  const patient = { ...sent.patient, id: randomUUID(), surname: 'Zulu' }
  await server.mcr('users', 'suspend', 'nurse', '--yes')
  await nurse.post('/cases/hand-in', {
    cases: [
      { ...sent, id: randomUUID(), version: 0, receipt: undefined, patient },
      { ...sent, outcome: 'died', dateOfDeath: sent.diagnosisDate },
    ],
  })

  await signIn(page, 'official')
  await button(page, 'See all').click()
  const row = (name: string) => page.getByRole('button', { name })
  await row('Zulu').waitFor()
  await page.getByRole('checkbox', { name: 'Select all' }).click()
  await page.getByRole('button', { name: /^Acknowledge \d/ }).click()
  await button(page, 'Acknowledge').click()
  await expectShown(page, 'cases acknowledged')
  const { items } = await (await api('official')).get('/cases?attention=true')
  expect(items.map((item: any) => item.patient.surname).sort()).toEqual(['Mokoena', 'Zulu'])

  await row('Mokoena').click()
  await expectShown(page, 'A proposed change reports a death')
})
