import { once } from 'node:events'
import { createWriteStream } from 'node:fs'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { resolve } from 'node:path'
import type { Page } from '@playwright/test'
import PDFDocument from 'pdfkit'
import {
  button,
  expect,
  expectAccessible,
  FOR_ROUTES,
  shown,
  signIn,
  test,
} from './support/fixtures'
import { unlock } from './support/phone'
import { expectRoomForLargeText } from './support/roomy'

// Four pages, each one picture that is black below its middle: JPEG, JPEG 2000, CCITT and JBIG2.
const SCANNED = resolve(import.meta.dirname, 'files/scanned.pdf')
const SAMPLE = 'Case notification form (sample)'
const FILE_CALL = '**/forms/*/file'

const formRow = (page: Page, title: string) => page.getByRole('button', { name: title })
const sheet = (page: Page, number: number) => page.getByLabel(`Page ${number} of`)

/** The share of a page's pixels that are dark; 0 while it holds none. */
const inkOn = (page: Page, number: number) =>
  sheet(page, number)
    .locator('canvas')
    .evaluate((canvas: any) => {
      if (!canvas.width) return 0
      const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height)
      const dark = data.filter((red: number, at: number) => !(at % 4) && red < 128 && data[at + 3])
      return dark.length / (data.length / 4)
    })

async function expectDrawn(page: Page, number: number) {
  await sheet(page, number).scrollIntoViewIfNeeded()
  await expect.poll(() => inkOn(page, number)).toBeGreaterThan(0.0005)
}

async function writePdf(name: string, draw: (pdf: PDFKit.PDFDocument) => void, options = {}) {
  const path = test.info().outputPath(name)
  const pdf = new PDFDocument(options)
  const written = once(pdf.pipe(createWriteStream(path)), 'finish')
  draw(pdf)
  pdf.end()
  await written
  return path
}

/** Leaves the browser with only an older release's viewer, and installs this release's worker. */
const updateFromAnOlderRelease = (page: Page) =>
  page.evaluate(`(async () => {
    const cache = await caches.open('on-demand')
    for (const request of await cache.keys()) await cache.delete(request)
    await cache.put('/app/_expo/static/js/web/PdfPages-older.js', new Response(''))
    const taken = new Promise(resolve => (navigator.serviceWorker.oncontrollerchange = resolve))
    await navigator.serviceWorker.register('/app/sw.js?release=next')
    await taken
  })()`)

test('a form opened once shows offline, even after an update and a reload, and no other does', async ({
  page,
  context,
}) => {
  const scripts: string[] = []
  page.on('request', request => scripts.push(request.url()))
  await signIn(page, 'nurse')
  await button(page, 'Forms').click()
  await expect(page.getByRole('heading', { name: 'Investigation' })).toBeVisible()
  await expect(formRow(page, SAMPLE)).toContainText('Available when online')
  await expectAccessible(page)
  expect(scripts.join()).not.toContain('PdfPages')

  await page.waitForFunction('navigator.serviceWorker.controller')
  await formRow(page, SAMPLE).click()
  await expect(shown(page, '3 pages')).toBeVisible()
  await expectDrawn(page, 1)
  expect(scripts.join()).toContain('PdfPages')
  await expectAccessible(page)
  await button(page, 'Back').click()
  await expect(formRow(page, SAMPLE)).toContainText('Available offline')
  await expectRoomForLargeText(page)

  await updateFromAnOlderRelease(page)
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache')
  await context.setOffline(true)
  await page.goto('/app/')
  await unlock(page)
  await button(page, 'Forms').click()
  await formRow(page, SAMPLE).click()
  for (const number of [1, 2, 3]) await expectDrawn(page, number)
  await expect(sheet(page, 2)).toContainText('Clinical details')
  await expectRoomForLargeText(page)

  await button(page, 'Back').click()
  await formRow(page, 'Death notification').click()
  await expect(shown(page, 'Available when online')).toBeVisible()
  await expectAccessible(page)
  await context.setOffline(false)
  await expectDrawn(page, 1)
})

test('an old web view draws fonts and every kind of scan, a long form only near the screen, and opens links', async ({
  page,
  context,
  server,
}) => {
  const link = `${server.url}/health`
  const long = await writePdf('Long.pdf', pdf => {
    pdf.fontSize(40).text('Guidance', { link })
    for (let number = 2; number <= 30; number++) pdf.addPage().text(`Page ${number}`)
  })
  await server.mcr('forms', 'add', SCANNED, '--title', 'Scanned')
  await server.mcr('forms', 'add', long)
  await page.addInitScript(`
    delete Promise.withResolvers
    delete ArrayBuffer.prototype.transferToFixedLength
    delete ReadableStream.prototype[Symbol.asyncIterator]
    delete Response.prototype.bytes
    delete AbortSignal.any`)
  await signIn(page, 'nurse')
  await button(page, 'Forms').click()

  await formRow(page, SAMPLE).click()
  await expectDrawn(page, 1)
  await expect(sheet(page, 1)).toContainText('Muḓau')
  await button(page, 'Back').click()

  await formRow(page, 'Scanned').click()
  for (const number of [1, 2, 3, 4]) {
    await sheet(page, number).scrollIntoViewIfNeeded()
    await expect.poll(() => inkOn(page, number)).toBeCloseTo(0.5, 1)
  }
  await button(page, 'Back').click()

  await formRow(page, 'Long').click()
  await expectDrawn(page, 1)
  expect(await inkOn(page, 30)).toBe(0)
  const opened = context.waitForEvent('page')
  await page.getByRole('link', { name: link }).click()
  await expect(await opened).toHaveURL(link)
  await page.bringToFront()

  await expectDrawn(page, 30)
  await expect.poll(() => inkOn(page, 1)).toBe(0)
  const fitted = (await sheet(page, 30).boundingBox())!.width
  await button(page, 'Zoom in').click()
  await expect.poll(async () => (await sheet(page, 30).boundingBox())!.width).toBe(2 * fitted)
  await expect(sheet(page, 29)).toBeInViewport()
  await expectDrawn(page, 30)
})

test.describe('with downloads that go wrong', () => {
  test.use(FOR_ROUTES)

  test('only a whole download of a new version replaces the copy on the phone', async ({
    page,
    context,
    server,
  }) => {
    await signIn(page, 'nurse')
    await button(page, 'Forms').click()
    await context.route(FILE_CALL, async route => {
      const response = await route.fetch()
      await route.fulfill({ response, body: (await response.body()).subarray(0, -200) })
    })
    await formRow(page, SAMPLE).click()
    await expect(shown(page, 'The download was damaged')).toBeVisible()
    await context.unroute(FILE_CALL)
    await button(page, 'Try again').click()
    await expectDrawn(page, 1)
    await button(page, 'Back').click()
    await button(page, 'Back').click()

    const revised = await writePdf('revised.pdf', pdf => pdf.fontSize(40).text('Revised form'))
    await server.mcr('forms', 'add', revised, '--title', SAMPLE, '--version', '2027b')
    await button(page, 'Forms').click()
    await expect(formRow(page, SAMPLE)).toContainText('Version 2027b')

    for (const answer of [
      { contentType: 'application/pdf', body: '%PDF-1.3 and no more' },
      { contentType: 'text/html', body: '<h1>Sign in to the Wi-Fi</h1>' },
    ]) {
      await context.route(FILE_CALL, route => route.fulfill(answer), { times: 1 })
      await formRow(page, SAMPLE).click()
      await expect(shown(page, 'This is an older version')).toBeVisible()
      await expect(shown(page, '3 pages')).toBeVisible()
      await button(page, 'Back').click()
      await expect(formRow(page, SAMPLE)).toContainText('Older version on this phone')
      await expect(shown(page, /^Online$/)).toBeVisible()
    }

    await formRow(page, SAMPLE).click()
    await expect(sheet(page, 1)).toContainText('Revised form')
    await button(page, 'Back').click()
    await expect(formRow(page, SAMPLE)).toContainText('Available offline')
  })

  test('a download that hangs shows its progress beside the older copy, and can be tried again', async ({
    page,
    context,
    server,
  }) => {
    const stalling = createServer((_request, response) => {
      response.writeHead(200, { 'content-type': 'application/pdf', 'content-length': 100_000 })
      response.write(Buffer.alloc(40_000))
    }).listen(0, '127.0.0.1')
    await once(stalling, 'listening')
    page.on('close', () => stalling.close().closeAllConnections())
    const url = `http://127.0.0.1:${(stalling.address() as AddressInfo).port}`
    async function openWhileItHangs() {
      await context.route(FILE_CALL, route => route.continue({ url }), { times: 1 })
      await formRow(page, SAMPLE).click()
      await expect(page.getByRole('progressbar')).toContainText('Downloading… 40%')
    }

    await signIn(page, 'nurse')
    await button(page, 'Forms').click()
    await openWhileItHangs()
    await button(page, 'Back').click()
    await formRow(page, SAMPLE).click()
    await expectDrawn(page, 1)
    await button(page, 'Back').click()
    await button(page, 'Back').click()

    const revised = await writePdf('revised.pdf', pdf => pdf.fontSize(40).text('Revised form'))
    await server.mcr('forms', 'add', revised, '--title', SAMPLE)
    await button(page, 'Forms').click()
    await expect(formRow(page, SAMPLE)).toContainText('Version 2')
    await openWhileItHangs()
    await expect(shown(page, 'This is an older version')).toBeVisible()
    await expectDrawn(page, 1)
    await expectAccessible(page)
    await button(page, 'Try again').click()
    await expect(sheet(page, 1)).toContainText('Revised form')
    await expect(shown(page, 'This is an older version')).toBeHidden()
  })

  test('a form is not called available offline while its viewer is missing', async ({
    page,
    context,
  }) => {
    await context.route('**/PdfPages-*', route => route.abort())
    await signIn(page, 'nurse')
    await button(page, 'Forms').click()
    await formRow(page, SAMPLE).click()
    await expect(shown(page, 'The part of the app that shows forms did not load.')).toBeVisible()
    await button(page, 'Back').click()
    await expect(formRow(page, SAMPLE)).toContainText('Available when online')

    await context.unroute('**/PdfPages-*')
    await formRow(page, SAMPLE).click()
    await expectDrawn(page, 1)
    await button(page, 'Back').click()
    await expect(formRow(page, SAMPLE)).toContainText('Available offline')
  })
})
