import { createHash } from 'node:crypto'
import { expect, it } from 'vitest'
import { commandLineOf, fileOf } from '../cli/test/commandLine'
import { useTestServer } from '../test/harness'
import { addSampleForms } from './samples'

const server = useTestServer()
const mcr = commandLineOf(server)

const pdfOf = (words: string) => Buffer.from(`%PDF-1.4\n\xff\x00${words}\n%%EOF\n`, 'latin1')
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
  await add(pdfOf('first'), '--category', 'Investigation')
  await add(pdfOf('first'))
  const first = await formTitled('Malaria form')
  expect(first).toMatchObject({ version: '1', raw: pdfOf('first') })

  await add(pdfOf('second'))
  expect(await formTitled('Malaria form')).toMatchObject({
    id: first.id,
    version: '2',
    category: 'Investigation',
    raw: pdfOf('second'),
  })
})

it('refuses another file under the version that phones already keep', async () => {
  const options = ['--title', 'Cholera', '--version', '2025-03']
  await add(pdfOf('first'), ...options)
  expect((await add(pdfOf('second'), ...options)).err).toContain('Give a new --version')
  expect((await add(pdfOf('second'), '--title', 'Cholera')).code).toBe(1)
  expect(await formTitled('Cholera')).toMatchObject({ version: '2025-03', raw: pdfOf('first') })
})

it.each([
  ['is not a PDF', '<html>Not found</html>'],
  ['is cut short', '%PDF-1.4 and no more'],
  ['is empty', ''],
  ['is larger than the limit', Buffer.alloc(21 * 1024 * 1024)],
])('refuses a file that %s', async (cause, content) => {
  expect(await add(content)).toMatchObject({ code: 1, err: expect.stringContaining(cause) })
})

it('removes a form by its title', async () => {
  await add(pdfOf('old'), '--title', 'Withdrawn')
  const { id } = await formTitled('Withdrawn')
  expect((await mcr('forms list')).out).toContain('Withdrawn')
  await mcr('forms remove withdrawn')
  expect((await (await server.as('nurse')).get(`/forms/${id}/file`)).status).toBe(404)
  expect((await mcr('forms remove withdrawn')).code).toBe(1)
})
