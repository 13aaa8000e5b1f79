import type { Bundle, BundleEntry, Coding, Resource } from '@medplum/fhirtypes'
import { ownSystem, referenceTo } from './fhir'
import {
  conditionResource,
  organizationResource,
  patientResource,
  practitionerResource,
  type Notification,
} from './resources'

/** One accepted version as a FHIR R4 transaction, for the server at `baseUrl`. */
export function bundleFor(notification: Notification, baseUrl: string): Bundle {
  const resources = [organizationResource, practitionerResource, patientResource, conditionResource]
  return {
    resourceType: 'Bundle',
    type: 'transaction',
    timestamp: notification.acceptedAt,
    entry: [
      versionGuard(notification),
      ...resources.map(resourceOf => putEntry(resourceOf(notification), baseUrl)),
    ],
  }
}

/** A PUT to an id of ours, so that a repeat makes no second copy. */
function putEntry(resource: Resource, baseUrl: string): BundleEntry {
  const url = `${resource.resourceType}/${resource.id}`
  const { origin, pathname } = new URL(baseUrl)
  const fullUrl = `${origin}${pathname.replace(/\/$/, '')}/${url}`
  return { fullUrl, resource, request: { method: 'PUT', url } }
}

/**
 * Records the version, tagged with its own number and that of the version it replaces, unless a
 * record with its own tag exists. Once a newer version has landed there are two such records, and
 * FHIR then has the receiver refuse the whole transaction with 412. So even a request that was
 * held up on its way cannot overwrite a newer version.
 */
function versionGuard(notification: Notification): BundleEntry {
  const { caseId, version, replacesVersion, notifier, facility } = notification
  const tagOf = (tagged: number): Coding => ({
    system: ownSystem('case-version'),
    code: `${caseId}.${tagged}`,
  })
  const own = tagOf(version)
  return {
    fullUrl: `urn:uuid:${caseId}`,
    resource: {
      resourceType: 'Provenance',
      meta: { tag: replacesVersion === null ? [own] : [own, tagOf(replacesVersion)] },
      target: [referenceTo('Condition', caseId), referenceTo('Patient', caseId)],
      recorded: notification.acceptedAt,
      agent: [
        {
          who: referenceTo('Practitioner', notifier.id),
          onBehalfOf: referenceTo('Organization', facility.id),
        },
      ],
    },
    request: { method: 'POST', url: 'Provenance', ifNoneExist: `_tag=${own.system}|${own.code}` },
  }
}
