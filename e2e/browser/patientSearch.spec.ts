import type { Page } from '@playwright/test'
import { button, expect, field, FOR_ROUTES, shown, signIn, test } from './support/fixtures'
import { goToStep } from './support/recordCase'

const rows = (page: Page) => page.getByRole('button', { name: /(Female|Male) ·/ })

test.use(FOR_ROUTES)

test('one box finds a patient however the name or number is typed, online and offline alike', async ({
  page,
  context,
  api,
}) => {
  await (
    await api('nurse')
  ).notify({
    patient: {
      surname: "O'Brien",
      firstName: 'Sean',
      sex: 'male',
      idType: 'passport',
      idNumber: 'FN123456',
      folderNumber: 'UC-4410',
    },
  })
  await signIn(page, 'nurse')
  await button(page, 'Search patients').click()
  await expect(rows(page).first()).toHaveText("O'Brien, SeanMale · 14 Mar 1990 · ••••3456")

  for (const offline of [false, true]) {
    await context.setOffline(offline)
    for (const [typed, names] of Object.entries({
      obrien: [/Sean/, /Zoë/],
      'zoe o’brien': [/Zoë/],
      MUDAU: [/Muḓau/],
      zuul: [/Zulu/],
      '850720 5123 280': [/Zulu/],
      fn123456: [/Sean/],
      'uc 4410': [/Sean/],
      '30/8/2021': [/Zoë/],
      '%': [],
      _: [],
    })) {
      await field(page, 'Search').fill(typed)
      await expect(shown(page, `${names.length || 'None'} found`)).toBeVisible()
      await expect(shown(page, 'Asking the server')).toBeHidden()
      await expect(rows(page)).toHaveText(names)
    }
    await expect(shown(page, 'Offline results')).toBeVisible({ visible: offline })
  }

  await field(page, 'Search').fill('khumalo')
  await button(page, 'Add with this surname').click()
  await expect(field(page, 'Surname')).toHaveValue('Khumalo')
  await button(page, 'Find another patient').click()
  await expect(field(page, 'Search')).toBeFocused()
  await field(page, 'Search').fill('9003140123089')
  await button(page, 'Add with this ID').click()
  await button(page, 'Replace').click()
  await expect(field(page, 'Surname')).toBeFocused()
  await expect(field(page, 'Date of birth')).toHaveValue('14/03/1990')

  await goToStep(page, 'Review')
  await expect(shown(page, '•••••••••3089')).toBeVisible()
  await button(page, 'Show the whole number').click()
  await expect(shown(page, '9003140123089')).toBeVisible()
})

test("the server's results join beneath the phone's, and are kept for when it fails", async ({
  page,
  api,
}) => {
  const doctor = await api('doctor')
  for (let made = 0; made < 22; made++)
    await doctor.notify(made === 12 ? { patient: { surname: 'Zuluboy' } } : {})
  await signIn(page, 'doctor')
  await button(page, 'Search patients').click()
  await expect(rows(page)).toHaveCount(8)
  await button(page, 'Show more').click()
  await expect(shown(page, 'Zuluboy')).toBeVisible()

  await field(page, 'Search').fill('mokoena 1990')
  await expect(shown(page, 'There are more.')).toBeVisible()

  let answer = () => {}
  const mayAnswer = new Promise<void>(resolve => (answer = resolve))
  await page.route('**/patients?q=*', route => mayAnswer.then(() => route.continue()))
  await field(page, 'Search').fill('sipho zulu')
  await expect(shown(page, 'Still looking')).toBeVisible()
  await field(page, 'Search').fill('zulu')
  await expect(rows(page)).toHaveText([/Zuluboy/])
  const place = await rows(page).first().boundingBox()
  answer()
  await expect(rows(page)).toHaveText([/Zuluboy/, /Zulu, Sipho/])
  expect(await rows(page).first().boundingBox()).toEqual(place)

  await page.route('**/patients?q=*', route =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'Something went wrong' } }),
  )
  await field(page, 'Search').fill('sipho')
  await expect(shown(page, 'Offline results')).toBeVisible()
  await expect(rows(page)).toHaveText([/Zulu, Sipho/])
})
