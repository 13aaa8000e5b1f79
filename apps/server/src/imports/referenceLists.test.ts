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
  const listedIn = async (district: string) =>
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
    expect(await listedIn('Ugu')).toEqual([])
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
    expect(await listedIn('Ugu')).toMatchObject([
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
    const [{ id }] = await listedIn('Central Karoo')
    await load(['code,name,district', '00417,KAROO CLINIC,DC5'])
    await load(['code,name,district', '00417,Nuweveld Clinic,DC5'])
    await load(['name,district', 'Nuweveld Clinic,DC5'])
    expect(await listedIn('Central Karoo')).toMatchObject([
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
    expect(await listedIn('Overberg')).toHaveLength(1)
  })

  it('tells namesakes apart by code, and does not choose between them', async () => {
    await load(['code,name,district', 'M1,Mobile 1,Mopani', 'M2,Mobile 1,Mopani'])
    expect(await listedIn('Mopani')).toHaveLength(2)
    expect((await load(['name,district', 'Mobile 1,Mopani'])).out).toMatch(/could be M\d or M\d/)
    expect((await mcr(['users', 'link', 'nurse', 'Mobile 1'])).err).toContain('Give the code')
  })

  it('reads the details that a notification needs, under the national lists’ headings', async () => {
    const list = [
      'Vaccination site,District,Local municipality,OrgUnitType,Registration number,Contact number',
      'Umoya,Sedibeng,gp Emfuleni Local Municipality,District Hospital,0570001,160000002',
    ]
    expect((await load(list)).err).toMatch(/no "facility name" column.*add --column "name=/)
    await load(list, '--column', 'Facility name=Vaccination site')
    expect(await listedIn('Sedibeng')).toMatchObject([
      {
        name: 'Umoya',
        subDistrict: 'gp Emfuleni Local Municipality',
        type: 'hospital',
        registrationNumber: '0570001',
        phone: '0160000002',
        active: true,
      },
    ])
  })

  it('restores the zero of a number to phone, and refuses one that is cut short or rounded', async () => {
    const { out } = await load([
      'name,district,notify phone,contact number,registration number',
      'One,Pixley ka Seme,120000002,,',
      'Two,Pixley ka Seme,082 555,,',
      'Three,Pixley ka Seme,,073 111 222,',
      'Four,Pixley ka Seme,,,5.7E+12',
    ])
    expect(out).toMatch(/Two.*Notify phone.*\n.*Three.*Contact number.*\n.*Four.*rounded/)
    expect(await listedIn('Pixley ka Seme')).toMatchObject([{ notifyPhone: '0120000002' }])
  })

  it('gives a sub-district one spelling, which a list of all its facilities can change', async () => {
    const subDistricts = async () => (await listedIn('Sarah Baartman')).map(row => row.subDistrict)
    const heading = 'name,district,Sub-District'
    await load([heading, 'A,DC10,Makana LM', 'B,DC10,MAKANA Local Municipality'])
    await load([heading, 'C,DC10,Makana', 'D,DC10,Kouga'])
    expect(await subDistricts()).toEqual(['Makana LM', 'Makana LM', 'Makana LM', 'Kouga'])
    await load([heading, 'A,DC10,Makana', 'B,DC10,Makana', 'C,DC10,Makana'])
    expect(await subDistricts()).toEqual(['Makana', 'Makana', 'Makana', 'Kouga'])
  })

  it.each([
    ['Active', 'no', 'yes'],
    ['Status', 'Closed', 'OPEN'],
  ])(
    'closes and reopens by %s, and leaves a closed one closed unless told',
    async (column, shut, open) => {
      const say = async cell =>
        (await load([`name,district,${column}`, `Tent,Fezile Dabi,${cell}`])).out
      await say(open)
      expect(await say(shut)).toContain('Closes: Tent')
      await say('')
      await load(['name,district', 'Tent,Fezile Dabi'])
      expect(await say('Public')).toMatch(/Refused line 2 .* not "Public"/)
      expect(await listedIn('Fezile Dabi')).toMatchObject([{ active: false }])
      expect(await say(open)).toContain('Reopens: Tent')
      expect(await listedIn('Fezile Dabi')).toMatchObject([{ active: true }])
    },
  )

  it('does not choose between Active and Status', async () => {
    const { out } = await load(['name,district,active,status', 'Tent,Fezile Dabi,yes,Closed'])
    expect(out).toContain('Active says "yes", but Status says "Closed"')
  })

  it('still accepts a queued case at a facility that has closed', async () => {
    const { name, district } = (await reference()).facilities.find(
      row => row.code === 'DEMO-CLINIC',
    )
    expect(
      (await load(['code,name,district,active', `DEMO-CLINIC,${name},${district},no`])).out,
    ).toContain('Closes')
    expect((await (await server.as('nurse')).post('/cases', server.newCase())).status).toBe(201)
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

  it('ship with usual symptoms, which a list can change', async () => {
    expect((await reference()).conditions.filter(row => row.symptoms.length)).toHaveLength(57)
    await load(['name,category,symptoms', 'Cholera,1,"watery diarrhoea, thirst | cramps"'])
    expect((await named('Cholera')).symptoms).toEqual(['watery diarrhoea', 'thirst', 'cramps'])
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
