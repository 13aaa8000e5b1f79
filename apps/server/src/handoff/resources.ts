import { NAME_NOT_KNOWN, type CaseContent } from '@mcr/domain'
import type * as fhir from '@medplum/fhirtypes'
import { concept, extension, identifier, listOf, ownSystem, referenceTo, text } from './fhir'
import type { Notification } from './notification'

const contact = (system: 'phone' | 'email', typed: string | null): fhir.ContactPoint | false =>
  Boolean(text(typed)) && { system, value: text(typed) }

/** Has the case's id, so that a later case never rewrites the patient of an earlier one. */
export function patientResource({ caseId, content, facility }: Notification): fhir.Patient {
  const { patient } = content
  const surname = text(patient.surname)
  const given = listOf(text(patient.firstName))
  return {
    resourceType: 'Patient',
    id: caseId,
    extension: listOf(
      ...extension('estimated-age-years', { valueInteger: patient.estimatedAgeYears ?? undefined }),
    ),
    identifier: [
      ...identifier('patient', patient.id),
      ...identifier(patient.idType === 'passport' ? 'passport' : 'sa-id', patient.idNumber),
      ...identifier(`folder:${facility.id}`, patient.folderNumber),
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
      (text(patient.address) || patient.district) && {
        text: text(patient.address),
        district: text(patient.district),
      },
    ),
  }
}

export const organizationResource = ({ facility }: Notification): fhir.Organization => ({
  resourceType: 'Organization',
  id: facility.id,
  identifier: identifier('facility', facility.code),
  name: text(facility.name),
  address: [{ district: facility.district, state: facility.province, country: 'ZA' }],
})

export const practitionerResource = ({ notifier }: Notification): fhir.Practitioner => ({
  resourceType: 'Practitioner',
  id: notifier.id,
  name: [{ text: text(notifier.fullName) }],
  telecom: listOf(contact('phone', notifier.phone), contact('email', notifier.email)),
})

/** The specimen is part of the Condition, so that a correction can take it away again. */
const specimenExtension = (content: CaseContent): fhir.Extension[] => [
  ...extension('specimen-taken', { valueBoolean: content.specimenTaken ?? undefined }),
  ...extension('specimen-type', { valueString: text(content.specimenType) }),
  ...extension('specimen-date', { valueDate: content.specimenDate ?? undefined }),
  ...extension('specimen-barcode', { valueString: text(content.specimenBarcode) }),
]

export function conditionResource(notification: Notification): fhir.Condition {
  const { caseId, content, condition } = notification
  const verification = content.diagnosisMethod === 'laboratory' ? 'confirmed' : 'provisional'
  const notes = text(content.notes)
  return {
    resourceType: 'Condition',
    id: caseId,
    extension: [
      ...extension('case-version', { valueInteger: notification.version }),
      ...extension('facility', { valueReference: referenceTo('Organization', content.facilityId) }),
      ...extension('diagnosis-date', { valueDate: content.diagnosisDate }),
      ...extension('diagnosis-method', { valueCode: content.diagnosisMethod }),
      ...extension('outcome', { valueCode: content.outcome }),
      ...specimenExtension(content),
      ...extension('pregnant', { valueCode: content.pregnant ?? undefined }),
      ...extension('vaccinated', { valueCode: content.vaccinated ?? undefined }),
      ...extension('admission', { valueCode: content.admission ?? undefined }),
      ...extension('travel-history', { valueString: text(content.travelHistory) }),
    ],
    identifier: identifier('reference', notification.reference),
    clinicalStatus: concept('http://terminology.hl7.org/CodeSystem/condition-clinical', 'active'),
    verificationStatus: concept(
      'http://terminology.hl7.org/CodeSystem/condition-ver-status',
      verification,
    ),
    category: [concept(ownSystem('category'), condition.category)],
    code: concept(ownSystem('condition'), condition.code, text(condition.name)),
    subject: referenceTo('Patient', caseId),
    onsetDateTime: content.onsetDate ?? undefined,
    recordedDate: notification.submittedAt.toISOString(),
    recorder: referenceTo('Practitioner', notification.notifier.id),
    note: listOf(notes && { text: notes }),
  }
}
