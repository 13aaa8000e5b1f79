import { FIELDS, type CaseContent, type Classification, type FieldPath } from '@mcr/domain'
import type * as fhir from '@medplum/fhirtypes'
import {
  concept,
  extension,
  hl7System,
  identifier,
  listOf,
  ownSystem,
  referenceTo,
  text,
  whenTyped,
} from './fhir'
import { fieldExtensions } from './fieldExtensions'
import type { Notification } from './notification'

type Subject = fhir.Reference<fhir.Patient>

/** A duplicate is in error, so that a receiver that knows only R4 counts the case once. */
const VERIFICATION: Record<Classification, string> = {
  suspected: 'provisional',
  probable: 'provisional',
  confirmed: 'confirmed',
  notACase: 'refuted',
  duplicate: 'entered-in-error',
  unverified: 'unconfirmed',
}

const within = ({ id }: fhir.Resource) => ({ reference: `#${id}` })

/** The reporter may type several, with or without the dot. */
const icd10Codings = (typed: string | null): fhir.Coding[] =>
  [...(typed ?? '').matchAll(/([A-Z]\d\d)\.?(\d*)/g)].map(([, category, detail]) => ({
    system: 'http://hl7.org/fhir/sid/icd-10',
    code: detail ? `${category}.${detail}` : category,
  }))

function specimenOf(content: CaseContent, subject: Subject): fhir.Specimen | undefined {
  if (!content.specimenTaken) return undefined
  return {
    resourceType: 'Specimen',
    id: 'specimen',
    identifier: listOf(...identifier('specimen-barcode', content.specimenBarcode)),
    type: whenTyped(content.specimenType, text => ({ text })),
    subject,
    collection: whenTyped(content.specimenDate, collectedDateTime => ({ collectedDateTime })),
  }
}

function encounterOf(content: CaseContent, subject: Subject): fhir.Encounter | undefined {
  const { admission, ward, transferredTo } = content
  if (!admission && !ward) return undefined
  const isOver = admission === 'discharged' || admission === 'transferred'
  return {
    resourceType: 'Encounter',
    id: 'encounter',
    status: isOver ? 'finished' : 'unknown',
    class:
      admission === 'inpatient' || admission === 'outpatient'
        ? { system: hl7System('v3-ActCode'), code: admission === 'inpatient' ? 'IMP' : 'AMB' }
        : { system: hl7System('v3-NullFlavor'), code: 'UNK' },
    subject,
    hospitalization: whenTyped(transferredTo, display => ({ destination: { display } })),
    location: whenTyped(ward, display => [{ location: { display } }]),
    serviceProvider: referenceTo('Organization', content.facilityId),
  }
}

const treatmentOf = ({ treatment }: CaseContent, subject: Subject): fhir.Procedure | undefined =>
  whenTyped(treatment, text => ({
    resourceType: 'Procedure',
    id: 'treatment',
    status: 'unknown',
    code: { text },
    subject,
  }))

function observationsOf(content: CaseContent, subject: Subject): fhir.Observation[] {
  const { labResult, pregnant, vaccinated, exposure, travelHistory, travelFrom, travelTo } = content
  const observation = (
    id: string,
    path: FieldPath,
    found: Partial<fhir.Observation>,
  ): fhir.Observation => ({
    resourceType: 'Observation',
    id,
    status: 'final',
    code: concept(ownSystem('observation'), id, FIELDS[path].label),
    subject,
    ...found,
  })
  const answer = (code: string) => ({ valueCodeableConcept: concept(ownSystem('answer'), code) })
  const travelDates =
    travelFrom || travelTo ? { start: text(travelFrom), end: text(travelTo) } : undefined
  return (
    listOf(
      labResult &&
        observation('lab-result', 'labResult', {
          ...answer(labResult),
          status: labResult === 'pending' ? 'registered' : 'final',
          specimen: { reference: '#specimen' },
        }),
      pregnant && observation('pregnant', 'pregnant', answer(pregnant)),
      vaccinated && observation('vaccinated', 'vaccinated', answer(vaccinated)),
      exposure && observation('exposure', 'exposure', answer(exposure)),
      (text(travelHistory) || travelDates) &&
        observation('travel', 'travelHistory', {
          effectivePeriod: travelDates,
          valueString: text(travelHistory),
        }),
    ) ?? []
  )
}

/** The clinical details are contained in the Condition, so that a correction can take one away. */
export function conditionResource(notification: Notification): fhir.Condition {
  const { caseId, content, condition, classification } = notification
  const verification = content.withdrawalReason ? 'entered-in-error' : VERIFICATION[classification]
  const subject = referenceTo('Patient', caseId)
  const encounter = encounterOf(content, subject)
  const treatment = treatmentOf(content, subject)
  const findings = listOf<fhir.Resource>(
    specimenOf(content, subject),
    ...observationsOf(content, subject),
  )
  const name = text(condition.name)
  return {
    resourceType: 'Condition',
    id: caseId,
    contained: listOf(encounter, treatment, ...(findings ?? [])),
    extension: [
      ...extension('case-version', { valueInteger: notification.version }),
      ...extension('facility', { valueReference: referenceTo('Organization', content.facilityId) }),
      ...extension('classification', { valueCode: classification }),
      ...extension('classification-reason', { valueString: text(notification.decisionReason) }),
      ...extension('duplicate-of', {
        valueIdentifier: identifier('reference', notification.keptReference)[0],
      }),
      ...extension('treatment', { valueReference: treatment && within(treatment) }),
      ...fieldExtensions(content, 'Condition'),
    ],
    identifier: [
      ...identifier('reference', notification.reference),
      ...identifier('former-reference', notification.formerReference),
    ],
    // R4 forbids a clinical status on a Condition that was entered in error.
    clinicalStatus:
      verification === 'entered-in-error'
        ? undefined
        : concept(hl7System('condition-clinical'), 'active'),
    verificationStatus: concept(hl7System('condition-ver-status'), verification),
    category: [concept(ownSystem('category'), condition.category)],
    code: {
      coding: [
        { system: ownSystem('condition'), code: condition.code, display: name },
        ...icd10Codings(content.icd10),
      ],
      text: name,
    },
    subject,
    encounter: encounter && within(encounter),
    onsetDateTime: content.onsetDate ?? undefined,
    recordedDate: notification.submittedAt.toISOString(),
    recorder: referenceTo('Practitioner', notification.notifier.id),
    evidence: listOf<fhir.ConditionEvidence>(
      whenTyped(content.symptoms, text => ({ code: [{ text }] })),
      findings && { detail: findings.map(within) },
    ),
    note: whenTyped(content.notes, text => [{ text }]),
  }
}
