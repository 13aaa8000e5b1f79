import { stringify } from 'csv-stringify/sync'
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import writeWorkbook from 'write-excel-file/node'
import { fileOf } from '../cli/test/commandLine'
import { readTable } from './table'

const LAYOUT = {
  headings: { name: ['facility name', 'name'], district: ['district'], code: ['code'] },
  required: ['name', 'district'],
} as any

const HEADER = ['Facility name', 'District', 'Code']
const ROWS = [
  ["St Mary's; Mariannhill, East", 'eThekwini', '007'],
  ['Muḓau "Old" Clinic', 'Vhembe', ''],
]
const VALUES = ROWS.map(([name, district, code]) => ({ name, district, code }))
const PLAIN = stringify([HEADER, ...ROWS])

const read = async (content, name?, sheet?) =>
  readTable(await fileOf(content, name), LAYOUT, { sheet })
const valuesOf = async (content, name?, sheet?) =>
  (await read(content, name, sheet)).rows.map(({ values, fault }) => fault ?? values)
const workbookOf = (sheets: Record<string, any[][]>) =>
  writeWorkbook(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer()

describe('a text file reads the same with', () => {
  it.each([
    ['semicolons', stringify([HEADER, ...ROWS], { delimiter: ';' })],
    ['tabs', stringify([HEADER, ...ROWS], { delimiter: '\t' })],
    ['a byte-order mark before a quote', stringify([HEADER, ...ROWS], { bom: true, quoted: true })],
    [
      'UTF-16',
      Buffer.from(`\ufeff${stringify([HEADER, ...ROWS], { delimiter: '\t' })}`, 'utf16le'),
    ],
    ['mixed line ends', PLAIN.replace('\n', '\r').replace('\n', '\r\n')],
    ["Excel's separator line", `sep=,\n${PLAIN}`],
    ['titles above it', `"Facilities" by district\nName,Annexure A\n\n${PLAIN}`],
    ['empty rows', PLAIN.replaceAll('\n', '\n\n , ,\n')],
    [
      'other spellings of its columns',
      PLAIN.replace(HEADER.join(), ' NAME* ,district,Code (optional)'),
    ],
    [
      'spaces around quoted cells',
      stringify([HEADER, ...ROWS], { delimiter: ' , ', quoted: true }),
    ],
    ['its header repeated', stringify([HEADER, ROWS[0], HEADER, ROWS[1]])],
    ['quotes that are not escaped', PLAIN.replace('"Muḓau ""Old"" Clinic"', 'Muḓau "Old" Clinic')],
    ['accents as separate characters', PLAIN.normalize('NFD').replace('St ', 'St\u00a0')],
  ])('%s', async (_name, content) => {
    expect(await valuesOf(content)).toEqual(VALUES)
  })

  it('any mix of separator, line end, quoting, column order and titles', async () => {
    const form = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t', '|'),
      record_delimiter: fc.constantFrom('\n', '\r\n', '\r'),
      quoted: fc.boolean(),
      bom: fc.boolean(),
    })
    const order = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 })
    await fc.assert(
      fc.asyncProperty(form, order, fc.nat(3), async (options, columns, titles) => {
        const rows = [HEADER, ...ROWS].map(row => columns.map(column => row[column] ?? ''))
        const above = Array.from({ length: titles }, () => ['Provincial list, 2026'])
        const table = await read(stringify([...above, ...rows], options))
        expect(table.rows).toEqual(VALUES.map((values, at) => ({ values, line: titles + at + 2 })))
      }),
      { seed: 11, numRuns: 100 },
    )
  })
})

it('numbers rows by the line that they start on, past line breaks in cells', async () => {
  const { rows } = await read('name,district\r\n"Two\r\nlines",Ugu\r\n\r\nNext,Ugu')
  expect(rows).toEqual([
    { line: 2, values: { name: 'Two lines', district: 'Ugu' } },
    { line: 5, values: { name: 'Next', district: 'Ugu' } },
  ])
})

it.each([
  ['an unquoted separator', 'Umoya, North,Ugu', /More cells/],
  ['a letter in a Windows encoding', 'Zo\xeb Clinic,Ugu', /not UTF-8/],
  ['a control character', 'Umoya\0,Ugu', /control character/],
])('does not trust a row with %s', async (_name, row, cause) => {
  const content = Buffer.from(`name,district\n${row}\nGood,Ugu`, 'latin1')
  expect(await valuesOf(content)).toEqual([
    expect.stringMatching(cause),
    { name: 'Good', district: 'Ugu' },
  ])
})

it.each([
  ['name,province\nA,GP', 'list.csv', /no "district" column. Its columns are "name", "province"/],
  ['A,Ugu\nB,Ugu', 'list.csv', /no "facility name" column and no "district" column/],
  ['name,district,District\nA,Ugu,Eden', 'list.csv', /Two columns are named "district"/],
  ['name,district\n', 'list.csv', /no rows below/],
  ['name,district\nA,Ugu\n\n"B,Ugu\nC,Ugu', 'list.csv', /Line 4 opens a quotation mark/],
  ['name,district\n"A,Ugu\nB,Ugu\n"C",Ugu', 'list.csv', /Line 2 opens a quotation mark/],
  ['', 'list.csv', /is empty/],
  [PLAIN, 'list.xls', /Save the list as .xlsx or CSV/],
  [PLAIN, 'list.xlsx', /not a readable workbook/],
])('refuses %j in %s', async (content, name, cause) => {
  await expect(read(content, name)).rejects.toThrow(cause)
})

it.each([
  ['20 MB', () => Buffer.alloc(49 * 1024 * 1024, 'A,Ugu\n')],
  ['100,000 rows', () => `name,district\n${'A,Ugu\n'.repeat(100_100)}`],
  ['1,048,576 lines', () => `name,district\n${'A,Ugu\n'.repeat(2_000_000)}`],
  ['100,000 bytes on one line', () => `name,district${','.repeat(10_000_000)}`],
])('refuses a text file past %s', async (limit, content) => {
  await expect(read(content())).rejects.toThrow(`limit of ${limit}`)
})

describe('--column', () => {
  const readWith = async (...column) =>
    (
      await readTable(await fileOf('Site,Name,District,Code\nUmoya,Dr Naidoo,Ugu,7'), LAYOUT, {
        column,
      })
    ).rows[0]!.values

  it('reads a heading in place of the usual one, or ignores a column', async () => {
    expect(await readWith('Facility name=site')).toEqual({
      name: 'Umoya',
      district: 'Ugu',
      code: '7',
    })
    expect(await readWith('name = Site', 'code=')).toEqual({ name: 'Umoya', district: 'Ugu' })
    expect(await readWith('district=Code')).toEqual({ name: 'Dr Naidoo', district: '7' })
  })

  it.each([
    ['Site', /The columns are "facility name", "district", "code"/],
    ['Owner=Site', /must be a column of this import/],
    ['Code=Number', /no "Number" column/],
    ['District=', /"District" is needed/],
  ])('refuses %s', async (mapping, cause) => {
    await expect(readWith(mapping)).rejects.toThrow(cause)
  })
})

describe('a workbook', () => {
  async function withRow(xml: string) {
    const parts = unzipSync(await workbookOf({ List: [HEADER, ...ROWS] }))
    const sheet = 'xl/worksheets/sheet1.xml'
    parts[sheet] = strToU8(strFromU8(parts[sheet]!).replace('</sheetData>', `${xml}</sheetData>`))
    return Buffer.from(zipSync(parts, { level: 1 }))
  }

  it('is refused for a stray cell far from the list, but not for one that is only formatted', async () => {
    const stray = await withRow('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>')
    await expect(read(stray, 'a.xlsx')).rejects.toThrow(
      /2,000,000 cells.*column XFD and row 1048576/,
    )
    const formatted = await withRow('<row r="9999"><c r="XFD9999" s="0"/></row>')
    expect(await valuesOf(formatted, 'a.xlsx')).toEqual(VALUES)
  })

  it('is refused when it would unpack to too much', async () => {
    await expect(read(await withRow(' '.repeat(51 * 1024 * 1024)), 'a.xlsx')).rejects.toThrow(
      '50 MB once unpacked',
    )
  })

  it('is read from the sheet that has the list, with rows numbered as they show', async () => {
    const list = [
      [null],
      [null, 'Annexure A'],
      [null, ...HEADER],
      [null],
      [null, 'A', 'Ugu', 100200],
    ]
    const { rows } = await read(await workbookOf({ Notes: [['Read me']], List: list }), 'A.XLSX')
    expect(rows).toEqual([{ line: 5, values: { name: 'A', district: 'Ugu', code: '100200' } }])
  })

  it('needs --sheet when several sheets have one', async () => {
    const workbook = await workbookOf({ Old: [HEADER, ['Gone', 'Ugu']], New: [HEADER, ...ROWS] })
    await expect(read(workbook, 'a.xlsx')).rejects.toThrow(/"Old", "New". Choose one with --sheet/)
    await expect(read(workbook, 'a.xlsx', 'Newer')).rejects.toThrow(/no worksheet named/)
    expect(await valuesOf(workbook, 'a.xlsx', 'new')).toEqual(VALUES)
  })
})
