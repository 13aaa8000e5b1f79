import { FIELDS, REPORTED_PATHS, valueAt } from '@mcr/domain'
import { and, eq, sql } from 'drizzle-orm'
import { PassThrough, Writable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { readSheet } from 'read-excel-file/node'
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest'
import { csvRows } from '../cli/test/commandLine'
import { auditEntries, cases } from '../db/schema'
import { setStage } from '../demo/stage'
import { districtOn, NOW } from '../summary/test/district'
import { PASSWORD, useTestServer } from '../test/harness'
import { prepareLineList } from './lineList'

const server = useTestServer({ now: () => NOW })
const IDENTIFIED = { identifiers: true, password: PASSWORD }

async function workbookRows(file: Buffer) {
  const [headings, ...rows] = await readSheet(file)
  return rows.map(row => Object.fromEntries(headings!.map((heading, at) => [heading, row[at]])))
}

describe('a download', () => {
  const WHOLE = {
    patient: {
      ...{ surname: 'Muḓau', firstName: '=1+1', idType: 'nationalId', idNumber: '0002290123088' },
      ...{ dateOfBirth: '2000-02-29', address: '<b>Stand 5</b> & "6"', locality: 'Tshakhuma' },
      ...{ folderNumber: '007', phone: '0825550123', citizenship: 'Malawi', hprsNumber: '0012345' },
      ...{ hospitalNumber: '1E5', institution: 'Mbilwi School', institutionPhone: '0155550199' },
    },
    ...{ onsetDate: '2027-01-02', diagnosisDate: '2027-01-03', symptoms: 'fever, rash' },
    ...{ specimenTaken: true, specimenType: 'Serum', specimenBarcode: '00998877' },
    ...{
      labResult: 'positive',
      labResultDate: '2027-01-05',
      treatment: 'Vitamin A',
      icd10: 'B05.9',
    },
    ...{
      admission: 'transferred',
      transferredTo: 'Tshilidzini',
      ward: 'Ward 3-1',
      exposure: 'yes',
    },
    ...{ travelHistory: 'Musina', travelFrom: '2026-12-20', travelTo: '2026-12-24' },
    ...{ notes: 'One\ntwo', phonedAt: '2027-01-06T22:30:00Z' },
  }
  let district, sent
  beforeAll(async () => {
    district = await districtOn(server)
    sent = (await district.notify(WHOLE)).sent
    await server.setUser(district.nurse.user.username, { practiceNumber: '0456' })
    await server.db.execute(
      sql`update facilities set registration_number = '0789', phone = '0155550100'`,
    )
  })
  const download = (body: object) => district.official.post('/cases/export', body)

  it('as a workbook keeps dates as dates, and leading zeros, accents and formulas as text', async () => {
    const { raw, headers } = await download({ type: 'xlsx', ...IDENTIFIED })
    expect(headers['content-disposition']).toBe(
      'attachment; filename="cases-identified-2027-01-07.xlsx"',
    )
    expect(await workbookRows(raw)).toMatchObject([
      {
        ...{
          surname: 'Muḓau',
          first_name: '=1+1',
          id_number: '0002290123088',
          folder_number: '007',
        },
        ...{
          phone: '0825550123',
          hospital_number: '1E5',
          address: WHOLE.patient.address,
          notes: 'One\ntwo',
        },
        ...{ diagnosis_date: new Date('2027-01-03'), lab_result_date: new Date('2027-01-05') },
        ...{
          received_at: new Date('2027-01-07T09:00Z'),
          epi_year: 2026,
          epi_week: 53,
          age_years: 26,
        },
        ...{
          classification: 'confirmed',
          on_time: 'no',
          sub_district: 'North',
          date_of_death: null,
        },
        ...{
          facility_registration_number: '0789',
          facility_phone: '0155550100',
          notifier_practice_number: '0456',
        },
      },
    ])
  })

  it('has every field of the record, and those that identify only when asked', async () => {
    const cellsOf = async (options = {}) => {
      const text = (await download({ type: 'csv', ...options })).raw.toString()
      expect(text).toMatch(/^\ufeffreference,/)
      return Object.values(csvRows(text)[0]!).map(cell => cell.replace(/^'/, ''))
    }
    const [plain, identified] = [await cellsOf(), await cellsOf(IDENTIFIED)]
    const typed = REPORTED_PATHS.filter(path =>
      ['text', 'phone', 'day', 'choice'].includes(FIELDS[path].kind),
    )
    for (const path of typed.filter(path => valueAt(sent, path))) {
      expect(identified, path).toContain(valueAt(sent, path))
      expect(plain.includes(valueAt(sent, path)), path).toBe(!FIELDS[path].identifies)
    }
    expect(plain).toContain('2027-01-07T00:30:00+02:00')
    expect(plain).not.toContain('0456')
  })

  it('asks for the password before it identifies, and is audited without it', async () => {
    const exports = and(
      eq(auditEntries.action, 'cases.exported'),
      eq(auditEntries.userId, district.official.id),
    )
    const before = await server.db.$count(auditEntries, exports)
    for (const password of [undefined, '', 'a wrong guess'])
      expect(await download({ type: 'csv', identifiers: true, password })).toMatchObject({
        status: 422,
        body: { fields: { password: expect.any(String) } },
      })
    await download({ type: 'csv', q: 'Mudau', ...IDENTIFIED })
    await download({ type: 'xlsx', sex: 'male' })
    const entries = await server.db
      .select()
      .from(auditEntries)
      .where(exports)
      .orderBy(auditEntries.id)
    expect(entries.slice(before).map(({ caseIds, detail }) => [caseIds, detail])).toEqual([
      [[sent.id], { type: 'csv', identifiers: true }],
      [[], { type: 'xlsx', identifiers: false, sex: 'male' }],
    ])
  })

  it('of no cases still has its headings', async () => {
    const { raw } = await download({ type: 'xlsx', sex: 'male' })
    expect((await readSheet(raw)).map(row => row[0])).toEqual(['reference'])
  })
})

describe('a long line list', () => {
  const LENGTH = 1700
  const stamp = { at: new Date(NOW), userId: null, address: null }
  let district, ids, order
  beforeAll(async () => {
    district = await districtOn(server)
    const atOneInstant = Array.from({ length: LENGTH }, (_, index) => ({
      ...{ id: crypto.randomUUID(), by: district.nurse.user.username, receivedAt: new Date(NOW) },
      ...{ facility: district.sites[index % 3].code, condition: 'TETANUS' },
      patient: { id: crypto.randomUUID(), surname: 'Dube', sex: 'male', estimatedAgeYears: 30 },
    }))
    await (await setStage(server.context)).notify(atOneInstant)
    ids = atOneInstant.map(one => one.id).sort()
    order = { where: eq(cases.createdBy, district.nurse.id), identifiers: false, detail: {} }
  })

  it('is refused before anything is read, when it is past its limit', async () => {
    const prepare = (limit: number) =>
      prepareLineList(server.db, { ...order, type: 'csv', limit }, stamp)
    await expect(prepare(LENGTH - 1)).rejects.toThrow('at most 1,699 cases')
    await expect(prepare(LENGTH)).resolves.toBeTypeOf('function')
  })

  it('has each listed case once, though all share one time and more arrive meanwhile', async () => {
    expect((await district.official.download()).map(row => row.case_id).sort()).toEqual(ids)
    const write = await prepareLineList(server.db, { ...order, type: 'xlsx' }, stamp)
    const file = new PassThrough()
    const arriving = () => district.notify({ conditionId: server.conditionId('TETANUS') })
    await arriving()
    const [bytes] = await Promise.all([
      buffer(file),
      write(file).then(() => file.end()),
      arriving(),
    ])
    expect((await workbookRows(bytes)).map(row => row.case_id).sort()).toEqual(ids)
  })

  it.each(['csv', 'xlsx'])('stops when the reader of a %s file goes away', async type => {
    const write = await prepareLineList(server.db, { ...order, type }, stamp)
    const leaving = new Writable({ write: () => void leaving.destroy() })
    await expect(write(leaving)).rejects.toThrow('Premature close')
  })

  it('waits its turn behind three others, and a broken download gives its turn back', async () => {
    const url = `${await server.listen()}/cases/export`
    onTestFinished(() => server.app.server.closeAllConnections())
    const leave = new AbortController()
    const start = () =>
      fetch(url, {
        ...{ method: 'POST', body: '{"type":"xlsx"}', signal: leave.signal },
        headers: {
          authorization: `Bearer ${district.official.token}`,
          'content-type': 'application/json',
        },
      })
    const answers = await Promise.all([start(), start(), start(), start()])
    expect(answers.map(answer => answer.status).sort()).toEqual([200, 200, 200, 429])
    leave.abort()
    const small = () => district.official.post('/cases/export', { type: 'csv', sex: 'female' })
    await expect
      .poll(async () =>
        (await Promise.all([small(), small(), small()])).map(answer => answer.status),
      )
      .toEqual([200, 200, 200])
  })
})
