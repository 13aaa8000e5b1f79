import { withLeadingZero } from '@mcr/domain'
import { readDetails, readFullName, readUsername } from '../accounts/details'
import type { NewAccount } from '../accounts/newAccount'
import { OperatorError } from '../OperatorError'
import type { Finder } from '../reference/lookups'
import { optionalCell, readYesOrNo } from './cells'
import { planImport, type ImportPlan } from './plan'
import type { Table, TableLayout } from './table'

const headings = {
  username: ['username', 'login', 'user'],
  name: ['full name', 'name and surname', 'name'],
  firstName: ['first name', 'first names', 'given name'],
  surname: ['surname', 'last name', 'family name'],
  role: ['role', 'role code', 'role name'],
  facility: ['facility code', 'home facility', 'facility', 'facility name'],
  otherFacilities: ['other facilities', 'linked facilities', 'links'],
  email: ['email', 'email address'],
  phone: ['phone', 'phone number', 'cell', 'cell number', 'cellphone', 'mobile', 'telephone'],
  jobTitle: ['job title', 'designation', 'position'],
  practiceNumber: ['practice number', 'practice no', 'hpcsa number', 'sanc number'],
  status: ['status'],
  active: ['active'],
}
type Field = keyof typeof headings

export const USER_LAYOUT: TableLayout<Field> = {
  headings,
  required: ['username', 'role', 'facility'],
}

export interface UserListContext {
  findRole: Finder
  findFacility: Finder
  existingUsernames: Set<string>
  allPending: boolean
}

/** Beside a "Surname" column, "Name" is the first name, unless it already ends in the surname. */
function fullNameOf(name = '', firstName = '', surname = ''): string {
  if (name && ` ${name}`.toLowerCase().endsWith(` ${surname}`.toLowerCase())) return name
  return surname ? `${firstName || name} ${surname}` : name || firstName
}

/** A list from another system may hold people who have left, who must get no account. */
function readStatus(status = '', active?: string): NewAccount['status'] {
  if (readYesOrNo('Active', active) === false) throw new OperatorError('Marked as not active')
  const word = status.toLowerCase() || 'active'
  if (word === 'active' || word === 'pending') return word
  throw new OperatorError(`The status must be active or pending, not "${status}"`)
}

/** An account that exists counts as unchanged: an old list must not undo later decisions. */
export function planUsers(table: Table<Field>, context: UserListContext): ImportPlan<NewAccount> {
  const { findRole, findFacility, existingUsernames, allPending } = context
  const unlessBlank = (cell?: string): string => optionalCell(cell, null, String) ?? ''

  const { name, firstName, surname } = table.rows[0]?.values ?? {}
  if ((name ?? firstName ?? surname) === undefined)
    throw new OperatorError('The file has no "full name" column, nor "first name" and "surname".')

  return planImport(table, 'username', values => {
    const username = readUsername(values.username ?? '')
    const status = readStatus(values.status, values.active)
    const item: NewAccount = {
      ...readDetails({
        email: unlessBlank(values.email),
        phone: withLeadingZero(unlessBlank(values.phone)),
        jobTitle: values.jobTitle,
        practiceNumber: unlessBlank(values.practiceNumber),
      }),
      username,
      fullName: readFullName(fullNameOf(values.name, values.firstName, values.surname)),
      roleId: findRole(values.role ?? '').id,
      activeFacilityId: findFacility(values.facility ?? '').id,
      otherFacilityIds: unlessBlank(values.otherFacilities)
        .split(/[|;]/)
        .filter(key => key.trim())
        .map(key => findFacility(key).id),
      status: allPending ? 'pending' : status,
    }
    return { item, key: username, stored: existingUsernames.has(username) ? item : undefined }
  })
}
