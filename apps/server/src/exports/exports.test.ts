import { dayOf } from '@mcr/domain'
import { sql } from 'drizzle-orm'
import { beforeAll, describe, expect, it } from 'vitest'
import { commandLineOf, csvRows } from '../cli/test/commandLine'
import { auditEntries } from '../db/schema'
import { useTestServer } from '../test/harness'

const server = useTestServer()
const mcr = commandLineOf(server)

const exported = async (command: string) => csvRows((await mcr(command)).out)
const references = async (options: string) =>
  (await exported(`cases export ${options}`)).map(row => row.reference)

const PATIENT = {
  surname: 'Tshabalala',
  firstName: 'Nomvula',
  idType: 'nationalId',
  idNumber: '9003140123089',
  dateOfBirth: '1990-03-14',
  phone: '082 555 0123',
  address: 'Behind the blue spaza',
  folderNumber: 'F-7781',
}
let named, hostile, far

async function notify(username, overrides) {
  const [user, sent] = [await server.as(username), server.newCase(overrides)]
  const { body } = await user.post('/cases', sent)
  expect(body).toHaveProperty('reference')
  return { sent, user, reference: body.reference }
}

beforeAll(async () => {
  named = await notify('nurse', {
    patient: PATIENT,
    diagnosisDate: '2021-01-02',
    notes: 'Sister of Bongani',
    travelHistory: 'Stayed with Gogo',
  })
  hostile = await notify('nurse', {
    patient: {
      surname: '=HYPERLINK("x")',
      firstName: '@SUM(A1)',
      phone: '+27 82 555 0123',
      address: '-1',
      folderNumber: '＝1',
      dateOfBirth: null,
      estimatedAgeYears: 0,
    },
    notes: '=One, "two"\nthree',
    travelHistory: 'Home;=1+1',
    conditionId: server.conditionId('MALARIA'),
    diagnosisDate: '2021-01-03',
  })
  far = await notify('farnurse', {
    facilityId: server.facilityId('DEMO-FAR'),
    patient: { idType: 'nationalId', idNumber: '2006155123081', dateOfBirth: null },
    diagnosisDate: '2024-12-29',
  })
})

describe('the line list', () => {
  it('gives the ISO week, Monday to Sunday, and the age at diagnosis', async () => {
    expect(await exported('cases export')).toMatchObject([
      { reference: named.reference, epi_year: '2020', epi_week: '53', age_years: '30' },
      { condition: 'Malaria', epi_year: '2020', epi_week: '53', age_years: '0' },
      { district: 'Namakwa', epi_year: '2024', epi_week: '52', age_years: '4' },
    ])
  })

  it('identifies no one unless asked to', async () => {
    const plain = (await mcr('cases export')).out
    const full = (await mcr('cases export --identifiers')).out
    const { idType, ...details } = PATIENT
    for (const detail of [...Object.values(details), 'Bongani', 'Gogo', 'Thandi Dlamini']) {
      expect(plain).not.toContain(detail)
      expect(full).toContain(detail)
    }
  })

  it('keeps cells that look like formulas as text', async () => {
    const { out } = await mcr('cases export --identifiers --condition malaria')
    expect(csvRows(out)).toMatchObject([
      {
        surname: `'=HYPERLINK("x")`,
        first_name: "'@SUM(A1)",
        phone: "'+27 82 555 0123",
        address: "'-1",
        folder_number: "'＝1",
        notes: `'=One, "two"\nthree`,
      },
    ])
    expect(out).toContain('"Home;=1+1"')
  })

  it('filters by district, condition and diagnosis date, both ends included', async () => {
    expect(await references('--district namakwa')).toEqual([far.reference])
    expect(await references('--condition Measles --district TSH')).toEqual([named.reference])
    expect(await references('--from 2021-01-03 --to 2021-01-03')).toEqual([hostile.reference])
    expect((await mcr('cases export --from 2025-01-01')).out).toMatch(/^reference,[^\n]+\n$/)
  })

  it.each([
    ['--from 01/02/2024', 'YYYY-MM-DD'],
    ['--from 2024-02-02 --to 2024-02-01', 'is after'],
    ['--district Atlantis', '52 districts'],
    ['--condition flu', 'No condition has'],
  ])('writes nothing for %s', async (options, cause) => {
    expect(await mcr(`cases export ${options}`)).toEqual({
      code: 1,
      out: '',
      err: expect.stringContaining(cause),
    })
  })

  it('lists an amended case once, as it now stands', async () => {
    const death = { outcome: 'died', dateOfDeath: '2025-01-02', version: 1 }
    await far.user.post('/cases', { ...far.sent, ...death })
    expect(await exported('cases export --district Namakwa')).toMatchObject([
      { version: '2', outcome: 'died', date_of_death: '2025-01-02' },
    ])
  })

  it('keeps the columns of 0.2.1 in their places', async () => {
    const plain =
      'reference,status,version,condition,condition_code,category,epi_year,epi_week,onset_date,' +
      'diagnosis_date,received_date,province,district,facility,facility_code,sex,age_years,' +
      'patient_district,diagnosis_method,specimen_taken,specimen_type,specimen_date,outcome,' +
      'date_of_death,pregnant,vaccinated,admission,case_id'
    const identifying =
      'surname,first_name,id_type,id_number,date_of_birth,folder_number,phone,address,' +
      'specimen_barcode,travel_history,notes,notified_by,notifier_phone'
    expect((await mcr('cases export')).out).toMatch(new RegExp(`^${plain},classification,`))
    expect((await mcr('cases export --identifiers')).out).toMatch(
      new RegExp(`^${plain},${identifying},classification,`),
    )
  })

  it('leaves a withdrawn case out, unless all are asked for', async () => {
    const { sent, user, reference } = await notify('nurse', { diagnosisDate: '2022-05-05' })
    await user.post('/cases', { ...sent, version: 1, format: 2, withdrawalReason: 'A mistake' })
    const thatDay = 'cases export --from 2022-05-05 --to 2022-05-05'
    expect(await exported(thatDay)).toEqual([])
    expect(await exported(`${thatDay} --all`)).toMatchObject([{ reference, withdrawn: 'yes' }])
  })

  it('lets no typed text steer a terminal', async () => {
    const { sent } = await notify('nurse', { diagnosisDate: '2022-06-06' })
    const notes = JSON.stringify('\u001b[2Jgone\u202e\u009b')
    await server.db.execute(sql`update case_versions
      set content = jsonb_set(content, '{notes}', ${notes}::text::jsonb) where case_id = ${sent.id}`)
    expect(
      await exported('cases export --identifiers --from 2022-06-06 --to 2022-06-06'),
    ).toMatchObject([{ notes: ' [2Jgone  ' }])
  })

  it('can be a workbook', async () => {
    expect(await mcr('cases export --type xlsx --district Namakwa')).toEqual({
      code: 0,
      out: expect.stringMatching(/^PK.*xl\/worksheets\/sheet1\.xml/s),
      err: 'Exported 1 case.\n',
    })
  })
})

describe('the audit export', () => {
  it('tells a patient who saw their case, exports included, and names no other case', async () => {
    const official = await server.as('official')
    await official.get('/cases')
    await mcr('cases export --identifiers')
    const { out } = await mcr(`audit export --case ${named.reference}`)
    expect(csvRows(out).slice(-2)).toMatchObject([
      { username: 'official', case_ids: named.sent.id },
      {
        action: 'cases.exported',
        address: 'command line',
        detail: '{"type":"csv","identifiers":true}',
      },
    ])
    expect(out).not.toContain(hostile.sent.id)
  })

  it('filters by user', async () => {
    const rows = await exported('audit export --user FarNurse')
    expect(new Set(rows.map(row => row.username))).toEqual(new Set(['farnurse']))
  })

  it('counts days in South African time, and misses nothing between pages', async () => {
    const entryAt = (at: string, index = 0) => ({ action: `test.${index}`, at: new Date(at) })
    const within = Array.from({ length: 1000 }, (_, index) =>
      entryAt('2020-02-29T22:00:00Z', index),
    )
    await server.db
      .insert(auditEntries)
      .values([entryAt('2020-02-29T21:59:59Z'), ...within, entryAt('2020-03-01T22:00:00Z')])
    const rows = await exported('audit export --from 2020-03-01 --to 2020-03-01')
    expect(rows.map(row => row.action)).toEqual(within.map(entry => entry.action))
    expect(rows[0]!.at).toBe('2020-03-01T00:00:00+02:00')
  })

  it('is itself audited', async () => {
    const from = dayOf(Date.now())
    expect((await exported(`audit export --from ${from}`)).at(-1)).toMatchObject({
      action: 'audit.exported',
      detail: JSON.stringify({ from }),
    })
  })
})
