import { fitsCaseSearch, readCaseSearch } from '@mcr/domain'
import { eq, getTableColumns, sql } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import fc from 'fast-check'
import { beforeAll, expect, test } from 'vitest'
import { cases } from '../db/schema'
import { useTestServer, type TestUser } from '../test/harness'

const server = useTestServer()
let doctor: TestUser
let stored: any[]

const PATIENTS = [
  { surname: 'Mokoena', firstName: 'Lerato', idType: 'nationalId', idNumber: '9003140123089' },
  { surname: 'Mokoena', firstName: 'Thabo', folderNumber: 'F-101/26' },
  { surname: 'O’Brien', firstName: 'Zoë', idType: 'passport', idNumber: 'MW123456' },
  { surname: 'van Wyk-Muḓau', firstName: 'Anri', hospitalNumber: 'GT55512' },
  { surname: 'Li', firstName: 'Wu' },
]
const REFERENCES = [
  '270107-000431',
  '270107-010431',
  '270106-000007',
  '270106-000017',
  '270105-000900',
]

beforeAll(async () => {
  doctor = await server.as('doctor')
  for (const [place, patient] of PATIENTS.entries()) {
    const specimen = place === 4 && { specimenTaken: true, specimenBarcode: 'ABCD1234NOF' }
    const sent = server.newCase({ patient, format: 2, ...specimen })
    expect((await doctor.post('/cases', sent)).status).toBe(201)
    await server.db
      .update(cases)
      .set({ reference: REFERENCES[place], formerReference: place === 3 ? '261230-000555' : null })
      .where(eq(cases.id, sent.id))
  }
  stored = (await doctor.get('/cases')).body.items
})

const firstNamesOf = (items: any[]) => items.map(item => item.patient.firstName).sort()

async function onServer(typed: string, user = doctor) {
  const { status, body } = await user.get(`/cases?q=${encodeURIComponent(typed)}`)
  expect([status, body.total]).toEqual([200, body.items?.length])
  return firstNamesOf(body.items)
}

const onPhone = (typed: string) =>
  firstNamesOf(
    stored.filter(item =>
      fitsCaseSearch(readCaseSearch(typed), item, [item.reference, item.formerReference]),
    ),
  )

test.each([
  ['270107-000431', ['Lerato']],
  ['270107 – 000431', ['Lerato']],
  ['000431', ['Lerato']],
  ['431', ['Lerato', 'Thabo']],
  ['7', ['Zoë']],
  ['261230-000555', ['Anri']],
  ['0555', ['Anri']],
  ['MOK', ['Lerato', 'Thabo']],
  ['Mokoena, T', ['Thabo']],
  ['lerato mokoena', ['Lerato']],
  ["o'brien", ['Zoë']],
  ['brien zoe', ['Zoë']],
  ['Van Wyk', ['Anri']],
  ['mudau', ['Anri']],
  ['Li', ['Wu']],
  ['Wu Li', ['Wu']],
  ['900314 0123 08 9', ['Lerato']],
  ['9003140123\u200b089', ['Lerato']],
  ['mw 123456', ['Zoë']],
  ['f101/26', ['Thabo']],
  ['Mokoena F-101', ['Thabo']],
  ['gt55512', ['Anri']],
  ['abcd1234nof', ['Wu']],
  ['m', []],
  ['%', []],
  ['___', []],
  ["a' | 'b':* & !(", []],
])('"%s" finds the same cases on the server as on a phone', async (typed, expected) => {
  expect(await onServer(typed)).toEqual(expected)
  expect(onPhone(typed)).toEqual(expected)
})

test('server and phone agree on any text', async () => {
  const piece = fc.oneof(
    fc.constantFrom(..."mok oena L le wu li van wyk 4 31 0 f 101 - , \\ : * '".split(' '), ' '),
    fc.string({ unit: 'grapheme', maxLength: 2 }),
  )
  const text = fc.array(piece, { minLength: 1, maxLength: 5 }).map(pieces => pieces.join(''))
  await fc.assert(
    fc.asyncProperty(
      text.filter(typed => /[\p{L}\p{N}]/u.test(typed)),
      async typed => void expect(await onServer(typed)).toEqual(onPhone(typed)),
    ),
    { seed: 1, numRuns: 150 },
  )
})

test('a search finds only cases in view, and counts them beyond its first page', async () => {
  expect(await onServer('Mokoena', await server.as('nurse'))).toEqual([])
  expect(await onServer('270107-000431', await server.as('farnurse'))).toEqual([])
  const { body } = await (await server.as('official')).get('/cases?q=mokoena&limit=1')
  expect([body.total, firstNamesOf(body.items)]).toEqual([2, ['Thabo']])
})

test('stops counting a very common name, and still pages through its cases in view', async () => {
  const [nurse, far] = [await server.as('nurse'), await server.as('farnurse')]
  const sent = server.newCase({ patient: { surname: 'Dlamini' } })
  await nurse.post('/cases', sent)
  const copied = sql.raw(
    Object.entries(getTableColumns(cases))
      .filter(
        ([name, { generated }]) => !generated && !['id', 'serial', 'reference'].includes(name),
      )
      .map(([name]) => toSnakeCase(name))
      .join(),
  )
  await server.db.execute(sql`insert into cases (id, serial, reference, ${copied})
    select gen_random_uuid(), n, n, ${copied} from cases, generate_series(1001, 6100) as n where id = ${sent.id}`)
  await server.db.execute(sql`insert into case_versions (case_id, version, content, received_at)
    select cases.id, 1, content, received_at from cases, case_versions where case_id = ${sent.id} and serial > 1000`)

  const first = (await nurse.get('/cases?q=dlam&limit=200')).body
  expect(first).toMatchObject({ total: 5000, moreThanTotal: true })
  const second = (await nurse.get(`/cases?q=dlam&limit=200&cursor=${first.nextCursor}`)).body
  expect([...first.items, ...second.items].map(item => Number(item.reference))).toEqual(
    Array.from({ length: 400 }, (_, place) => 6100 - place),
  )
  expect((await nurse.get('/cases?q=dlam&sort=patient')).body.total).toBe(5101)
  expect((await far.get('/cases?q=dlam')).body).toEqual({ items: [], nextCursor: null, total: 0 })
})
