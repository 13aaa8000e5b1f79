import { createHash, randomBytes } from 'node:crypto'
import { buffer } from 'node:stream/consumers'
import PdfDocument from 'pdfkit'
import { expect, it, onTestFinished, vi } from 'vitest'
import { commandLineOf, fileOf } from '../cli/test/commandLine'
import { forms } from '../db/schema'
import { useTestServer } from '../test/harness'
import { addSampleForms } from './samples'

const server = useTestServer()
const mcr = commandLineOf(server)

function pdfOf(options: PDFKit.PDFDocumentOptions = {}, scan?: Buffer) {
  const pdf = new PdfDocument(options).text(crypto.randomUUID())
  if (scan) pdf.file(scan, { name: 'scan' })
  pdf.end()
  return buffer(pdf)
}
const [FIRST, SECOND] = [await pdfOf(), await pdfOf()]
const add = async (content, ...options) =>
  mcr(['forms', 'add', await fileOf(content, 'Malaria_form.PDF'), ...options])

async function published() {
  const nurse = await server.as('nurse')
  const { items } = (await nurse.get('/forms')).body
  return Promise.all(
    items.map(async form => ({ ...form, ...(await nurse.get(`/forms/${form.id}/file`)) })),
  )
}
const formTitled = async title => (await published()).find(form => form.title === title)

it('serves samples that say so, each matching its key, one of them with several pages', async () => {
  await addSampleForms(server.db)
  const samples = await published()
  for (const { title, fileKey, raw, headers } of samples) {
    expect(title).toContain('(sample)')
    expect(headers['content-type']).toBe('application/pdf')
    expect(createHash('sha256').update(raw).digest('hex')).toBe(fileKey)
    expect(raw.includes('Inter-Regular')).toBe(true)
  }
  const pageCounts = samples.map(({ raw }) => String(raw).match(/\/Type \/Page\b/g)!.length)
  expect(pageCounts.sort()).toEqual([1, 1, 3])
})

it('gives a form a new version only when its file changes', async () => {
  await add(FIRST, '--category', 'Investigation')
  await add(FIRST)
  const first = await formTitled('Malaria form')
  expect(first).toMatchObject({ version: '1', raw: FIRST })

  await add(SECOND)
  expect(await formTitled('Malaria form')).toMatchObject({
    id: first.id,
    version: '2',
    category: 'Investigation',
    raw: SECOND,
  })
})

it('refuses another file under the version that phones already keep', async () => {
  const options = ['--title', 'Cholera', '--version', '2025-03']
  await add(FIRST, ...options)
  expect((await add(SECOND, ...options)).err).toContain('Give a new --version')
  expect((await add(SECOND, '--title', 'Cholera')).code).toBe(1)
  expect(await formTitled('Cholera')).toMatchObject({ version: '2025-03', raw: FIRST })
})

it.each([
  ['is not a PDF', '<html>Not found</html>'],
  ['is cut short', '%PDF-1.4 and no more'],
  ['is empty', ''],
  ['is damaged', '%PDF-1.4 and nothing between\n%%EOF'],
  ['is larger than the limit', Buffer.alloc(21 * 1024 * 1024)],
])('refuses a file that %s', async (cause, content) => {
  expect(await add(content)).toMatchObject({ code: 1, err: expect.stringContaining(cause) })
})

it('keeps a good form when its replacement needs a password, but takes one that only bars editing', async () => {
  await add(FIRST, '--title', 'Rabies')
  const locked = await add(await pdfOf({ userPassword: 'secret' }), '--title', 'Rabies')
  expect(locked).toMatchObject({ code: 1, err: expect.stringContaining('needs a password') })
  expect(await formTitled('Rabies')).toMatchObject({ version: '1', raw: FIRST })
  await add(await pdfOf({ ownerPassword: 'secret', pdfVersion: '1.7ext3' }), '--title', 'Rabies')
  expect(await formTitled('Rabies')).toMatchObject({ version: '2' })
})

it('lists forms together whose category was typed in different ways', async () => {
  await add(FIRST, '--title', 'Typhoid', '--category', 'Contact tracing')
  await add(FIRST, '--title', 'Mpox', '--category', 'contact-Tracing')
  expect(await formTitled('Mpox')).toMatchObject({ category: 'Contact tracing' })
})

it('reads a large form from the database once for many downloads', async () => {
  const large = await pdfOf({}, randomBytes(1_200_000))
  await add(large, '--title', 'Scanned')
  const nurse = await server.as('nurse')
  const { id } = (await nurse.get('/forms')).body.items.find(form => form.title === 'Scanned')
  const decode = vi.spyOn(forms.file, 'mapFromDriverValue')
  onTestFinished(() => decode.mockRestore())

  const downloads = await Promise.all(
    Array.from({ length: 20 }, () => nurse.get(`/forms/${id}/file`)),
  )
  for (const { raw, headers } of downloads)
    expect([raw.equals(large), Number(headers['content-length'])]).toEqual([true, large.length])
  expect(Buffer.concat(decode.mock.results.map(({ value }) => value)).length).toBe(large.length)
})

it('removes a form by its title', async () => {
  await add(FIRST, '--title', 'Withdrawn')
  const { id } = await formTitled('Withdrawn')
  expect((await mcr('forms list')).out).toContain('Withdrawn')
  await mcr('forms remove withdrawn')
  expect((await (await server.as('nurse')).get(`/forms/${id}/file`)).status).toBe(404)
  expect((await mcr('forms remove withdrawn')).code).toBe(1)
})
