import { createHash } from 'node:crypto'
import {
  foldCompact,
  foldWords,
  phoneField,
  TEXT_LIMITS,
  textField,
  withLeadingZero,
  type District,
  type Facility,
} from '@mcr/domain'
import { checked } from '../checked'
import { groupBy } from '../collections'
import { findDistrict } from '../reference/lookups'
import { OperatorError } from '../OperatorError'
import { optionalCell, readCode, readYesOrNo, saysNothing } from './cells'
import { matchProvince, subDistrictKey } from './places'
import { planImport, type ImportPlan } from './plan'
import type { Table, TableLayout } from './table'

export type ListedFacility = Omit<Facility, 'id'>
type Field = keyof ListedFacility | 'status'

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
    type: ['facility type', 'type of facility', 'OrgUnitType', 'type', 'category'],
    notifyPhone: ['notify phone', 'notification phone', 'focal person phone'],
    subDistrict: ['sub-district', 'sub-district name', 'health sub-district', 'local municipality'],
    registrationNumber: [
      'registration number',
      'facility registration number',
      'registration no',
      'reg no',
    ],
    phone: [
      'contact number',
      'facility contact number',
      'contact no',
      'phone',
      'phone number',
      'telephone',
      'telephone number',
      'tel',
    ],
    active: ['active'],
    status: ['status', 'facility status'],
  },
  required: ['name', 'district'],
}

const nameRule = textField(TEXT_LIMITS.shortText)
const numberRule = textField(TEXT_LIMITS.identifier)
const phoneRule = phoneField()

const OPEN = ['open', 'active', 'operational']
const CLOSED = ['closed', 'inactive']

// A laboratory comes first, since it is often named after the hospital that houses it.
const TYPE_WORDS: [Facility['type'], RegExp][] = [
  ['laboratory', /\b(lab|labs|laboratory|laboratories|nhls)\b/],
  ['hospital', /\b(hospital|hospitals|hosp|hospitaal)\b/],
  ['clinic', /\b(clinic|clinics|kliniek|chc|cdc|phc|health cent(re|er)|day cent(re|er))\b/],
  ['clinic', /^(mobile service|health post)$/],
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

/** Undefined when the row says neither. */
function readIsOpen(active: string | undefined, status = ''): boolean | undefined {
  const byActive = readYesOrNo('Active', active)
  if (saysNothing(status)) return byActive
  const isOpen = OPEN.includes(foldCompact(status))
  if (!isOpen && !CLOSED.includes(foldCompact(status)))
    throw new OperatorError(
      `Status must be Open or Closed, not "${status}". To ignore the column, add --column "Status="`,
    )
  if (byActive === !isOpen)
    throw new OperatorError(`Active says "${active}", but Status says "${status}"`)
  return isOpen
}

function readRegistrationNumber(written: string): string {
  if (/^\d([.,]\d+)?E\+\d+$/i.test(written))
    throw new OperatorError(
      `A spreadsheet has rounded the registration number to ${written}. Format its column as text`,
    )
  return checked('Registration number', numberRule, written)
}

const phoneReader =
  (label: string) =>
  (written: string): string =>
    checked(label, phoneRule, withLeadingZero(written))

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
  const namesInFile = new Set(table.rows.map(({ values }) => foldCompact(values.name ?? '')))

  // Lists spell one sub-district in several ways, which would split its counts.
  const spellings = new Map<string, string>()
  function firstSpelling(subDistrict: string, district: string): string {
    const key = `${district}/${subDistrictKey(subDistrict)}`
    const spelling = spellings.get(key) ?? subDistrict
    spellings.set(key, spelling)
    return spelling
  }
  for (const { name, subDistrict, district } of facilities)
    if (subDistrict && !namesInFile.has(foldCompact(name))) firstSpelling(subDistrict, district)

  function findStored(code: string | null, name: string, district: District): Facility | undefined {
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
        `Already stored under the code ${namesake.code}, not ${code}. If these are two facilities, list both`,
      )
    return namesake
  }

  return planImport(table, 'name', values => {
    const name = checked('Name', nameRule, values.name)
    if (saysNothing(name)) throw new OperatorError('No facility name')
    const district = readDistrict(values.district, values.province)
    const givenCode = optionalCell(values.code, null, readCode)
    const stored = findStored(givenCode, name, district)
    const code = givenCode ?? stored?.code ?? derivedCode(name, district)
    const item = {
      ...stored,
      code,
      name,
      district: district.name,
      province: district.province,
      type: typeNamedIn(values.type) ?? stored?.type ?? typeNamedIn(name) ?? 'other',
      notifyPhone: optionalCell(
        values.notifyPhone,
        stored?.notifyPhone,
        phoneReader('Notify phone'),
      ),
      // A sub-district does not move to another district with its facility.
      subDistrict: optionalCell(
        values.subDistrict,
        stored?.district === district.name ? stored.subDistrict : null,
        written => firstSpelling(checked('Sub-district', nameRule, written), district.name),
      ),
      registrationNumber: optionalCell(
        values.registrationNumber,
        stored?.registrationNumber,
        readRegistrationNumber,
      ),
      phone: optionalCell(values.phone, stored?.phone, phoneReader('Contact number')),
      active: readIsOpen(values.active, values.status) ?? stored?.active ?? true,
    }
    return { item, stored, key: stored?.id ?? code }
  })
}
