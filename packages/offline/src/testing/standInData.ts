import {
  permissionsOf,
  userSchema,
  type Condition,
  type Facility,
  type Reference,
  type Role,
  type User,
} from '@mcr/domain'
import { randomId } from './memoryPorts'

export const STAND_IN_PASSWORD = 'stand-in password'

export type StandInUsername = 'nurse' | 'doctor' | 'official'

const facility = (code: string, name: string, type: Facility['type']): Facility => ({
  id: randomId(),
  code,
  name,
  type,
  district: 'City of Johannesburg',
  subDistrict: null,
  province: 'Gauteng',
  registrationNumber: null,
  phone: null,
  notifyPhone: null,
  active: true,
})

const condition = (code: string, name: string, category: Condition['category']): Condition => ({
  id: randomId(),
  code,
  name,
  category,
  requiresSpecimen: false,
  active: true,
  icd10: null,
  synonyms: [],
  symptoms: [],
})

const role = (name: string, scope: Role['scope']): Role => ({
  id: randomId(),
  name,
  scope,
  canApprove: false,
  canOversee: scope !== 'facility',
})

const user = (username: string, fullName: string, role: Role, facilities: Facility[]): User =>
  userSchema.parse({
    id: randomId(),
    username,
    fullName,
    email: '',
    phone: '',
    jobTitle: '',
    roleId: role.id,
    role,
    nextRoleId: null,
    permissions: permissionsOf(role),
    status: 'active',
    activeFacilityId: facilities[0]?.id ?? '',
    facilities,
  })

export function standInData(): { reference: Reference; accounts: Record<StandInUsername, User> } {
  const clinic = facility('DEMO-CLINIC', 'Demo Clinic', 'clinic')
  const hospital = facility('DEMO-HOSP', 'Demo Hospital', 'hospital')
  const nurse = role('Nurse', 'facility')
  const clinician = role('Clinician', 'facility')
  const official = role('Public health official', 'district')
  return {
    reference: {
      conditions: [
        condition('MEASLES', 'Measles', 'category1'),
        condition('TB-PULMONARY', 'Tuberculosis: pulmonary', 'category2'),
      ],
      facilities: [clinic, hospital],
      roles: [nurse, clinician, official],
      notifyPhone: null,
    },
    accounts: {
      nurse: user('nurse', 'Thandi Nkosi', nurse, [clinic]),
      doctor: user('doctor', 'Pieter Botha', clinician, [hospital, clinic]),
      official: user('official', 'Ayesha Naidoo', official, [hospital, clinic]),
    },
  }
}
