import { NAME_NOT_KNOWN } from '@mcr/domain'
import type * as fhir from '@medplum/fhirtypes'
import { identifier, listOf, text, whenTyped } from './fhir'
import { fieldExtensions } from './fieldExtensions'
import type { Notification } from './notification'

const ID_SYSTEMS = {
  nationalId: 'sa-id',
  passport: 'passport',
  other: 'other-id',
  none: 'other-id',
}

const contact = (system: 'phone' | 'email', typed: string | null): fhir.ContactPoint | undefined =>
  whenTyped(typed, value => ({ system, value }))

/** Has the case's id, so that a later case never rewrites the patient of an earlier one. */
export function patientResource({ caseId, content, facility }: Notification): fhir.Patient {
  const { patient } = content
  const surname = text(patient.surname)
  const given = listOf(text(patient.firstName))
  return {
    resourceType: 'Patient',
    id: caseId,
    extension: listOf(
      ...fieldExtensions(content, 'Patient'),
      whenTyped(patient.citizenship, text => ({
        url: 'http://hl7.org/fhir/StructureDefinition/patient-citizenship',
        extension: [{ url: 'code', valueCodeableConcept: { text } }],
      })),
    ),
    identifier: [
      ...identifier('patient', patient.id),
      ...identifier(ID_SYSTEMS[patient.idType], patient.idNumber),
      ...identifier(`folder:${facility.id}`, patient.folderNumber),
      ...identifier(`hospital:${facility.id}`, patient.hospitalNumber),
      ...identifier('hprs', patient.hprsNumber),
    ],
    name: [
      surname && surname !== NAME_NOT_KNOWN
        ? { family: surname, given }
        : { use: 'anonymous', text: NAME_NOT_KNOWN, given },
    ],
    gender: patient.sex,
    birthDate: patient.dateOfBirth ?? undefined,
    deceasedDateTime: content.dateOfDeath ?? undefined,
    deceasedBoolean: content.outcome === 'alive' ? false : undefined,
    telecom: listOf(contact('phone', patient.phone)),
    address: listOf(
      (text(patient.address) || text(patient.locality) || patient.district) && {
        text: text(patient.address),
        city: text(patient.locality),
        district: text(patient.district),
      },
    ),
    contact: listOf(
      (text(patient.institution) || text(patient.institutionPhone)) && {
        relationship: [{ text: 'Employer or school' }],
        telecom: listOf(contact('phone', patient.institutionPhone)),
        organization: whenTyped(patient.institution, display => ({ display })),
      },
    ),
  }
}

export const organizationResource = ({ facility }: Notification): fhir.Organization => ({
  resourceType: 'Organization',
  id: facility.id,
  identifier: [
    ...identifier('facility', facility.code),
    ...identifier('facility-registration', facility.registrationNumber),
  ],
  name: text(facility.name),
  telecom: listOf(contact('phone', facility.phone)),
  address: [
    {
      city: text(facility.subDistrict),
      district: facility.district,
      state: facility.province,
      country: 'ZA',
    },
  ],
})

export const practitionerResource = ({ notifier }: Notification): fhir.Practitioner => ({
  resourceType: 'Practitioner',
  id: notifier.id,
  identifier: listOf(...identifier('practice-number', notifier.practiceNumber)),
  name: [{ text: text(notifier.fullName) }],
  telecom: listOf(contact('phone', notifier.phone), contact('email', notifier.email)),
})
