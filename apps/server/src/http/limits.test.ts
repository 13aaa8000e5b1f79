import { gunzipSync, gzipSync } from 'node:zlib'
import { beforeAll, describe, expect, it } from 'vitest'
import { useTestServer, type Answer, type TestUser } from '../test/harness'
import { CASE_BODY_LIMIT } from './bodyLimits'

const server = useTestServer({ env: { RATE_LIMIT: '100' } })
let nurse: TestUser
beforeAll(async () => void (nurse = await server.as('nurse')))

const JSON_TYPE = { 'content-type': 'application/json' }
const GZIP_STYLES = [
  { ...JSON_TYPE, 'content-encoding': 'gzip' },
  { 'content-type': 'application/gzip' },
]
const verdict = ({ status, body }: Answer) => `${status} ${body.code}`

describe('a body', () => {
  it.each(GZIP_STYLES)('may be gzipped, and is measured after inflating: %o', async headers => {
    const send = (text: string) => nurse.post('/cases', gzipSync(text), headers)
    expect((await send(JSON.stringify(server.newCase()))).status).toBe(201)
    expect(verdict(await send(`"${'a'.repeat(CASE_BODY_LIMIT)}"`))).toBe('413 too_large')
    expect(verdict(await nurse.post('/cases', Buffer.from('not gzip'), headers))).toBe(
      '400 malformed',
    )
  })

  it.each([
    ['is too large', `"${'a'.repeat(CASE_BODY_LIMIT)}"`, JSON_TYPE, '413 too_large'],
    ['is nested too deeply', '['.repeat(100_000) + ']'.repeat(100_000), JSON_TYPE, '400 malformed'],
    ['is cut short', '{"id":', JSON_TYPE, '400 malformed'],
    ['poisons the prototype', '{"__proto__":{"version":1}}', JSON_TYPE, '400 malformed'],
    ['is not JSON', 'a case', { 'content-type': 'text/plain' }, '415 unsupported_type'],
    [
      'is in an unknown encoding',
      '{}',
      { ...JSON_TYPE, 'content-encoding': 'lzma' },
      '415 unsupported_type',
    ],
    ['is empty', '', JSON_TYPE, '422 invalid'],
  ])('is refused when it %s', async (_, payload, headers, expected) => {
    expect(verdict(await nurse.post('/cases', payload, headers))).toBe(expected)
  })

  it.each([
    ['/auth/login', 4],
    ['/requests', 64],
    ['/cases', 512],
    ['/cases/batch', 2048],
  ])('for %s may hold %i KB, plain or gzipped', async (url, kilobytes) => {
    const longest = `"${'a'.repeat(kilobytes * 1024 - 2)}"`
    expect((await nurse.post(url, longest, JSON_TYPE)).status).toBe(422)
    const refusal = { code: 'too_large', message: `This request may hold at most ${kilobytes} KB.` }
    expect((await nurse.post(url, `${longest} `, JSON_TYPE)).body).toEqual(refusal)
    expect((await nurse.post(url, gzipSync(`${longest} `), GZIP_STYLES[1])).body).toEqual(refusal)
  })

  it('is refused for its number of values, but not for brackets and commas in its text', async () => {
    for (const cases of [Array(690_000).fill({}), Array(50).fill(Array(3000).fill(0))])
      expect(verdict(await nurse.post('/cases/batch', { cases }))).toBe('413 too_large')
    const notes = `\\"${'[{,'.repeat(1000)}\\`
    expect((await nurse.post('/cases', server.newCase({ notes }))).status).toBe(201)
  })

  it('may be a full batch with the longest histories', async () => {
    const event = () => ({
      id: crypto.randomUUID(),
      fromStatus: 'submitting',
      toStatus: 'queued',
      at: new Date(),
      note: 'The server did not answer in time.',
    })
    const cases = Array.from({ length: 50 }, () =>
      server.newCase({ notes: 'é'.repeat(4000), events: Array.from({ length: 100 }, event) }),
    )
    const { body } = await nurse.post('/cases/batch', { cases })
    expect(body.results.map(({ status }) => status)).toEqual(cases.map(() => 201))
  })

  it('is refused by field when its text is too long or cannot be stored', async () => {
    const patient = { surname: 'a\0b', firstName: '\ud83d', dateOfBirth: '0000-01-01' }
    const { body } = await nurse.post(
      '/cases',
      server.newCase({ notes: 'a'.repeat(4001), patient }),
    )
    expect(body.fields).toEqual({
      notes: 'Use at most 4000 characters',
      'patient.surname': 'Remove the unreadable character',
      'patient.firstName': 'Remove the unreadable character',
      'patient.dateOfBirth': expect.stringContaining('from 1900'),
    })
  })
})

it.each([
  ['/cases?limit=201', 'limit'],
  ['/cases?cursor=abc', 'cursor'],
  ['/cases?changedSince=yesterday', 'changedSince'],
  ['/cases?from=2027-02-30', 'from'],
  ['/cases/123', 'id'],
  [`/patients?q=${'a'.repeat(101)}`, 'q'],
])('names the parameter at fault in %s', async (url, name) => {
  const { status, body } = await nurse.get(url)
  expect([status, Object.keys(body.fields)]).toEqual([422, [name]])
})

it('answers an unknown or malformed address in the same shape', async () => {
  expect(verdict(await nurse.get('/nowhere'))).toBe('404 not_found')
  expect(verdict(await nurse.get('/cases/%E0%A4%A'))).toBe('400 malformed')
})

it('compresses long answers, and marks answers as not to be cached, sniffed or framed', async () => {
  const { headers, raw } = await nurse.get('/reference', { 'accept-encoding': 'gzip' })
  expect(JSON.parse(String(gunzipSync(raw))).roles).not.toHaveLength(0)
  for (const sent of [
    headers,
    (await nurse.get('/cases')).headers,
    (await server.anonymous.get('/cases')).headers,
  ])
    expect(sent).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      'content-security-policy': "default-src 'none';frame-ancestors 'none'",
    })
})

it('gives the reference data without its facilities, for a quick first sign-in', async () => {
  const whole = (await nurse.get('/reference')).body
  expect((await nurse.get('/reference?facilities=false')).body).toEqual({
    ...whole,
    facilities: [],
  })
})

it('limits the rate of each user, and of strangers by address, without touching colleagues', async () => {
  const [busy, calm] = [await server.as('doctor'), await server.as('ipc')]
  for (const caller of [busy, server.anonymous]) {
    for (let n = 0; n < 100; n++) await caller.get('/me')
    const refused = await caller.get('/me')
    expect(verdict(refused)).toBe('429 too_many_requests')
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0)
  }
  expect((await calm.get('/me')).status).toBe(200)
  expect((await server.anonymous.get('/health')).status).toBe(200)
  expect((await server.as('official')).token).toBeTruthy()
})
