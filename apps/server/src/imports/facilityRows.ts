import { createHash } from 'node:crypto'
import {
  foldCompact,
  foldWords,
  phoneField,
  TEXT_LIMITS,
  textField,
  type District,
  type Facility,
} from '@mcr/domain'
import { checked } from '../checked'
import { groupBy } from '../collections'
import { findDistrict } from '../reference/lookups'
import { OperatorError } from '../OperatorError'
import { optionalCell, readCode, readYesOrNo, saysNothing } from './cells'
import { matchProvince } from './places'
import { planImport, type ImportPlan } from './plan'
import type { Table, TableLayout } from './table'

export type ListedFacility = Omit<Facility, 'id'>
type Field = keyof ListedFacility

export const FACILITY_LAYOUT: TableLayout<Field> = {
  headings: {
    name: [
      'facility name',
      'name of facility',
      'health facility name',
      'health facility',
      'facility',
      'hospital name',
      'clinic name',
      'name',
      'hospital',
      'clinic',
    ],
    district: [
      'district',
      'district name',
      'health district',
      'district municipality',
      'district code',
    ],
    province: ['province', 'province name'],
    code: ['facility code', 'code', 'MFL code'],
    type: ['facility type', 'type of facility', 'type', 'category'],
    notifyPhone: ['notify phone', 'notification phone', 'focal person phone'],
    subDistrict: ['sub-district', 'local municipality'],
    registrationNumber: ['registration number'],
    phone: ['contact number', 'phone'],
    active: ['active'],
  },
  required: ['name', 'district'],
}

const nameRule = textField(TEXT_LIMITS.shortText)
const phoneRule = phoneField()

// A laboratory comes first, since it is often named after the hospital that houses it.
const TYPE_WORDS: [Facility['type'], RegExp][] = [
  ['laboratory', /\b(lab|labs|laboratory|laboratories|nhls)\b/],
  ['hospital', /\b(hospital|hospitals|hosp|hospitaal)\b/],
  ['clinic', /\b(clinic|clinics|kliniek|chc|cdc|phc|health cent(re|er)|day cent(re|er))\b/],
  ['other', /^other$/],
]

function typeNamedIn(text = ''): Facility['type'] | undefined {
  const words = foldWords(text).join(' ')
  return TYPE_WORDS.find(([, pattern]) => pattern.test(words))?.[0]
}

function readDistrict(written = '', province = ''): District {
  if (saysNothing(written)) throw new OperatorError('No district')
  const district = findDistrict(written)
  const named = matchProvince(province)
  if (named && named !== district.province)
    throw new OperatorError(
      `${district.name} is in ${district.province}, but the row says ${named}`,
    )
  return district
}

const identityOf = (name: string, district: string): string => `${district}/${foldCompact(name)}`

/** The same for a name however it is capitalised or punctuated, on any server. */
function derivedCode(name: string, district: District): string {
  const digest = createHash('sha256').update(foldCompact(name)).digest('hex')
  return `${district.code}-${digest.slice(0, 10).toUpperCase()}`
}

/** A facility is known by its code. A row with no code is known by its name and district. */
export function planFacilities(
  table: Table<Field>,
  facilities: Facility[],
): ImportPlan<ListedFacility & { id?: string }> {
  const byCode = new Map(facilities.map(facility => [facility.code, facility]))
  const byIdentity = groupBy(facilities, ({ name, district }) => identityOf(name, district))
  const codesInFile = new Set(table.rows.map(({ values }) => values.code?.toUpperCase()))

  function findHeld(code: string | null, name: string, district: District): Facility | undefined {
    if (code && byCode.has(code)) return byCode.get(code)
    const namesakes = byIdentity.get(identityOf(name, district.name)) ?? []
    if (!code) {
      if (namesakes.length > 1)
        throw new OperatorError(
          `Give the code: it could be ${namesakes.map(f => f.code).join(' or ')}`,
        )
      return namesakes[0]
    }
    // A spreadsheet that dropped a code's leading zeros must not double the facility.
    const [namesake] = namesakes.filter(facility => !codesInFile.has(facility.code))
    if (namesake && namesake.code !== derivedCode(name, district))
      throw new OperatorError(
        `Already held under the code ${namesake.code}, not ${code}. If these are two facilities, list both`,
      )
    return namesake
  }

  return planImport(table, 'name', values => {
    const name = checked('Name', nameRule, values.name)
    if (saysNothing(name)) throw new OperatorError('No facility name')
    const district = readDistrict(values.district, values.province)
    const givenCode = optionalCell(values.code, null, readCode)
    const held = findHeld(givenCode, name, district)
    const code = givenCode ?? held?.code ?? derivedCode(name, district)
    const item = {
      ...held,
      code,
      name,
      district: district.name,
      province: district.province,
      type: typeNamedIn(values.type) ?? held?.type ?? typeNamedIn(name) ?? 'other',
      notifyPhone: optionalCell(values.notifyPhone, held?.notifyPhone, phone =>
        checked('Notify phone', phoneRule, phone),
      ),
      subDistrict: optionalCell(values.subDistrict, held?.subDistrict, written =>
        checked('Sub-district', nameRule, written),
      ),
      registrationNumber: optionalCell(
        values.registrationNumber,
        held?.registrationNumber,
        written => checked('Registration number', nameRule, written),
      ),
      phone: optionalCell(values.phone, held?.phone, phone =>
        checked('Contact number', phoneRule, phone),
      ),
      active: readYesOrNo('Active', values.active) ?? held?.active ?? true,
    }
    return { item, held, key: held?.id ?? code }
  })
}
