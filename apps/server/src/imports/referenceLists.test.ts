import { describe, expect, it } from 'vitest'
import { commandLineOf, csvRows, fileOf } from '../cli/test/commandLine'
import { useTestServer } from '../test/harness'

const server = useTestServer()
const mcr = commandLineOf(server)

const importer =
  (kind: string) =>
  async (lines: string[], ...options: string[]) =>
    mcr([kind, 'import', await fileOf(lines.join('\n')), ...options])
const reference = async () => (await (await server.as('nurse')).get('/reference')).body

describe('facilities import', () => {
  const load = importer('facilities')
  const heldIn = async (district: string) =>
    (await reference()).facilities.filter(facility => facility.district === district)

  const UNCODED = [
    'Name,Category,Province,District,Services',
    'Seaview Hospital,District Hospital,KwaZuluNatal,Ugu District Municipality,"X-ray,',
    'Maternity"',
    'Hillside CHC,,KZN,Ugu DM,',
    'Nowhere Clinic,,Gauteng,,',
    'SEAVIEW  HOSPITAL,,,Ugu,',
    'Lost Clinic,,Limpopo,Vembe,',
    'Crossed Clinic,,Limpopo,Ugu,',
  ]

  it('changes nothing on a dry run, or when strict and a row is refused', async () => {
    expect((await load(UNCODED, '--dry-run')).out).toContain('It would be: 2 added')
    expect((await load(UNCODED, '--strict')).code).toBe(1)
    expect(await heldIn('Ugu')).toEqual([])
  })

  it('takes the good rows, and lists each other by line and cause', async () => {
    const { code, out } = await load(UNCODED)
    expect(code).toBe(0)
    expect(out.split('\n').slice(1, -1)).toEqual([
      'Columns ignored: "Services"',
      'Refused line 5 (Nowhere Clinic): No district',
      'Refused line 6 (SEAVIEW HOSPITAL): Repeats line 2',
      'Refused line 7 (Lost Clinic): "Vembe" is not one of the 52 districts',
      'Refused line 8 (Crossed Clinic): Ugu is in KwaZulu-Natal, but the row says Limpopo',
      'Done: 2 added, 0 changed, 0 unchanged, 4 refused.',
    ])
    expect(await heldIn('Ugu')).toMatchObject([
      { name: 'Hillside CHC', type: 'clinic', province: 'KwaZulu-Natal' },
      { name: 'Seaview Hospital', type: 'hospital', code: 'DC21-9125323029' },
    ])
  })

  it('changes nothing when run again, or on its own list', async () => {
    const list = ['name,district,notify phone', 'Twice Clinic,Xhariep,+27 51 555 0100']
    await load(list)
    const before = await reference()
    expect((await load(list)).out).toContain('0 added, 0 changed, 1 unchanged')
    expect((await load([(await mcr('facilities list')).out])).out).toContain('0 added, 0 changed')
    expect(await reference()).toEqual(before)
  })

  it('keeps a facility through a new code and a new name, and what a file does not mention', async () => {
    await load(['facility,district,notify phone', 'Karoo Clinic,Central Karoo,023 555 0100'])
    const [{ id }] = await heldIn('Central Karoo')
    await load(['code,name,district', '00417,KAROO CLINIC,DC5'])
    await load(['code,name,district', '00417,Nuweveld Clinic,DC5'])
    await load(['name,district', 'Nuweveld Clinic,DC5'])
    expect(await heldIn('Central Karoo')).toMatchObject([
      { id, code: '00417', name: 'Nuweveld Clinic', notifyPhone: '023 555 0100' },
    ])
  })

  it('is not misled by a code that a spreadsheet has spoiled', async () => {
    await load(['code,name,district', '0055,Zero Clinic,Overberg'])
    const spoiled = await load([
      'code,name,district',
      '55,Zero Clinic,Overberg',
      '1.2E+11,Big,Overberg',
    ])
    expect(spoiled).toMatchObject({
      code: 1,
      out: expect.stringMatching(/code 0055[^]*"1.2E\+11"/),
    })
    expect(await heldIn('Overberg')).toHaveLength(1)
  })

  it('tells namesakes apart by code, and does not choose between them', async () => {
    await load(['code,name,district', 'M1,Mobile 1,Mopani', 'M2,Mobile 1,Mopani'])
    expect(await heldIn('Mopani')).toHaveLength(2)
    expect((await load(['name,district', 'Mobile 1,Mopani'])).out).toMatch(/could be M\d or M\d/)
    expect((await mcr(['users', 'link', 'nurse', 'Mobile 1'])).err).toContain('Give the code')
  })

  it('refuses a list with no district column, and a file that is not there', async () => {
    expect(await load(['hospital_id,Hospital_name,province', '1,Private,ZA-GP'])).toMatchObject({
      code: 1,
      err: expect.stringContaining('no "district" column'),
    })
    expect((await mcr('facilities import missing.csv')).err).toContain('no file at missing.csv')
  })
})

describe('conditions', () => {
  const load = importer('conditions')
  const named = async (name: string) =>
    (await reference()).conditions.find(condition => condition.name === name)

  it('ship as 57, with a specimen asked for in categories 3 and 4', async () => {
    const listed = csvRows((await mcr('conditions list')).out)
    expect(listed).toHaveLength(57)
    const laboratoryOnly = listed.filter(({ category }) => Number(category) > 2)
    expect(new Set(laboratoryOnly.map(row => row.requiresSpecimen))).toEqual(new Set(['yes']))
  })

  it('are added and changed by name, keeping their codes and ids', async () => {
    const tetanus = await named('Tetanus')
    const { out } = await load([
      'Condition;Category;Active',
      'Tetanus;Category 1;',
      'Candida auris;4;yes',
      'Mumps;5;yes',
      'Plague;1;maybe',
    ])
    expect(out).toMatch(/line 4 \(Mumps\): The category must be.*\n.*line 5 .*yes or no/)
    expect(await named('Tetanus')).toEqual({ ...tetanus, category: 'category1' })
    expect(await named('Candida auris')).toMatchObject({
      code: 'CANDIDA-AURIS',
      requiresSpecimen: true,
    })
  })

  it('are not doubled by a list that codes them differently', async () => {
    expect((await load(['code,name,category', 'B05,Measles,1'])).out).toContain('the code MEASLES')
  })

  it('are retired, not removed, when a replacing list lacks them and has no bad row', async () => {
    const lines = (await mcr('conditions list')).out.split('\n')
    const others = lines.filter(line => !line.startsWith('SMALLPOX'))
    expect((await load([...others, 'X,Mumps,9'], '--replace')).code).toBe(1)
    expect(await named('Smallpox')).toMatchObject({ active: true })
    expect((await load(others, '--replace')).out).toMatch(
      /retired: Smallpox\nDone: 0 added, 1 changed/,
    )
    expect(await named('Smallpox')).toMatchObject({ active: false })
  })
})
