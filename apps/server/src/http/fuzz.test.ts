import { problemSchema } from '@mcr/domain'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { useTestServer } from '../test/harness'
import { operationsOf } from '../test/operations'
import { encodeCursor } from './paging'

const server = useTestServer()
const RUNS = Number(process.env.FUZZ_RUNS ?? 30)
/** A case has five times the fields of any other input. */
const RUNS_OF_CASES = 5 * RUNS

const NEEDED_BY_RULES = ['dateOfBirth', 'specimenTaken']

const HOSTILE = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    'x\udfff',
    '😀',
    '👩🏽‍⚕️'.repeat(9),
    '𝒜𝒷𝒸𝒹',
    'ﷺ',
    '\u202e',
    'a'.repeat(5000),
  ],
  ...[
    "'; --",
    '%',
    '\\',
    '"',
    '{a,b}',
    '$1',
    ':*&|!',
    '__proto__',
    'NULL',
    '-1',
    '1e309',
    '9'.repeat(30),
  ],
  ...[
    '0000-01-01',
    '0000-01-01T00:00:00Z',
    '1900-01-01',
    '2999-12-31',
    '2027-02-30',
    '+275760-09-13',
  ],
  ...['1900-01-01T00:00:00+23:59', '2999-12-31T23:59:59.999999999-23:59', 'start', '0-0', '1-2-3'],
  encodeCursor({ serial: 2 ** 53 - 1, feed: { changedIn: '9'.repeat(18), until: '0-0-0' } }),
  encodeCursor(['1900-01-01T00:00:00+23:59', crypto.randomUUID()]),
  ...[null, true, -1, 0.5, 2 ** 31, 1e308, [], [[]], {}, { length: 1 }, { toString: null }],
]
const hostile = fc.oneof(
  { arbitrary: fc.constantFrom(...HOSTILE), weight: 5 },
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
)

/** Values that follow a JSON schema, each part spoilt now and then. `known` holds ones that work. */
function valuesOf(schema: any, known: Record<string, unknown[]>, name = ''): fc.Arbitrary<any> {
  const fitting = (): fc.Arbitrary<unknown> => {
    if (known[name]) return fc.constantFrom(...known[name])
    if (schema.anyOf) return fc.oneof(...schema.anyOf.map((choice: any) => valuesOf(choice, known)))
    if (schema.enum) return fc.constantFrom(...schema.enum)
    if (schema.properties) {
      const members = Object.entries(schema.properties).map(([key, member]) => [
        key,
        valuesOf(member, known, key),
      ])
      const required = members.filter(
        ([key]) => schema.required?.includes(key) || NEEDED_BY_RULES.includes(key as string),
      )
      // With many more, one would nearly always be spoilt, and nothing would get past validation.
      return fc
        .subarray(members, { maxLength: Math.min(members.length, 6) })
        .chain(chosen => fc.record(Object.fromEntries([...required, ...chosen])))
    }
    if (schema.items) return fc.array(valuesOf(schema.items, known), { maxLength: 3 })
    if (schema.format === 'uuid') return fc.uuid()
    if (schema.format === 'date') return fc.constant('2020-01-01')
    if (schema.format === 'date-time') return fc.constant('2020-01-01T00:00:00Z')
    if (schema.type === 'string') return fc.string({ unit: 'grapheme', minLength: 1 })
    if (schema.type === 'integer') return fc.integer({ min: schema.minimum ?? 0, max: 3 })
    return schema.type === 'boolean' ? fc.boolean() : fc.constant(null)
  }
  return fc.oneof({ arbitrary: fitting(), weight: name ? 14 : 60 }, hostile)
}

const inUrl = (value: unknown) =>
  [...Buffer.from(typeof value === 'string' ? value : JSON.stringify(value))]
    .map(byte => `%${byte.toString(16).padStart(2, '0')}`)
    .join('')

it('answers whatever its schemas suggest with a success or a 4xx in its own shape', async () => {
  const [approver, nurse] = [await server.as('approver'), await server.as('nurse')]
  const stored = server.newCase()
  await approver.post('/cases', stored)
  const asked = await nurse.post('/requests', {
    type: 'link',
    targetFacilityId: server.facilityId('DEMO-HOSP'),
    justification: 'x',
  })
  const known = {
    id: [stored.id, asked.body.id, ...fc.sample(fc.uuid(), { numRuns: 6, seed: 1 })],
    facilityId: [stored.facilityId],
    targetFacilityId: [server.facilityId('DEMO-FAR')],
    targetRoleId: [server.roleId('nurse')],
    conditionId: [stored.conditionId],
    changedSince: ['start', (await approver.get('/patients/recent')).body.syncPoint],
    // These pass the rules between fields, so that odd text reaches the database too.
    idType: ['passport'],
    dateOfBirth: ['1990-03-14'],
    phone: ['082 555 0123'],
    specimenTaken: [true],
    outcome: ['alive'],
    dateOfDeath: [null],
    icd10: ['B05.9'],
    institutionPhone: ['012 555 0100'],
  }

  const seen = new Set<string>()
  for (const { name, method, path, description } of await operationsOf(server)) {
    const { parameters = [], requestBody } = description
    const properties = Object.fromEntries(
      parameters.map((given: any) => [given.name, given.schema]),
    )
    const body = requestBody
      ? valuesOf(requestBody.content['application/json'].schema, known)
      : fc.constant(undefined)
    const hasInput = parameters.length || requestBody
    const runs = name === 'POST /cases' ? RUNS_OF_CASES : RUNS
    const inPath = parameters.filter((given: any) => given.in === 'path').map(({ name }) => name)
    const calls = fc.tuple(valuesOf({ properties, required: inPath }, known), body)

    for (const [given, payload] of fc.sample(calls, { numRuns: hasInput ? runs : 1, seed: 1 })) {
      const values = Object(given?.constructor === String ? {} : given)
      const search = Object.entries(values)
        .filter(([key]) => !inPath.includes(key))
        .map(([key, value]) => `${inUrl(key)}=${inUrl(value)}`)
      const url = `${path.replace(/{(\w+)}/g, (_, key) => inUrl(values[key] ?? ''))}?${search.join('&')}`
      const text = payload === undefined ? undefined : JSON.stringify(payload)
      const answer = await approver.call(method, url, text, { 'content-type': 'application/json' })
      for (const { status, body } of answer.body?.results ?? [answer]) {
        expect(status, `${method} ${url} ${text}`).toBeLessThan(500)
        if (status >= 400) problemSchema.parse(body)
        seen.add(`${name} ${status}`)
      }
    }
  }
  expect([...seen]).toEqual(
    expect.arrayContaining([
      'POST /cases 201',
      'POST /cases 409',
      'POST /cases 422',
      'GET /patients 200',
      'GET /cases 200',
    ]),
  )
}, 600_000)
