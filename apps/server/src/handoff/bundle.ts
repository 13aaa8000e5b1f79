import type { Bundle, BundleEntry, Provenance, Resource } from '@medplum/fhirtypes'
import { conditionResource } from './conditionResource'
import { listOf, ownSystem, referenceTo } from './fhir'
import type { Notification } from './notification'
import { organizationResource, patientResource, practitionerResource } from './resources'

const CHANGE_SYSTEM = ownSystem('change')

/** One change to a case as a FHIR R4 transaction, for the server at `baseUrl`. */
export function bundleFor(notification: Notification, baseUrl: string): Bundle {
  const { changeId, changedAt } = notification
  const { origin, pathname } = new URL(baseUrl)
  const pathOf = ({ resourceType, id }: Resource): string => `${resourceType}/${id}`
  // R4 resolves a relative reference only in an entry whose `fullUrl` is a web address.
  const entryOf = (resource: Resource, request: BundleEntry['request']): BundleEntry => ({
    fullUrl: `${origin}${pathname.replace(/\/$/, '')}/${pathOf(resource)}`,
    resource,
    request,
  })
  const resources = [organizationResource, practitionerResource, patientResource, conditionResource]
  return {
    resourceType: 'Bundle',
    identifier: { system: CHANGE_SYSTEM, value: changeId },
    type: 'transaction',
    timestamp: changedAt.toISOString(),
    entry: [
      entryOf(provenanceResource(notification), {
        method: 'POST',
        url: 'Provenance',
        ifNoneExist: `_tag=${CHANGE_SYSTEM}|${changeId}`,
      }),
      // A PUT to an id of ours, so that a repeat makes no second copy.
      ...resources
        .map(resourceOf => resourceOf(notification))
        .map(resource => entryOf(resource, { method: 'PUT', url: pathOf(resource) })),
    ],
  }
}

/**
 * Records the change, and guards the order. It is tagged with its own id and that of the change it
 * replaces, and is created unless its own tag exists. Once a later change has landed, two have that
 * tag, and FHIR has the receiver refuse the whole transaction with 412. So a request that was
 * delayed on its way cannot overwrite a later change.
 */
function provenanceResource(notification: Notification): Provenance {
  const { caseId, changeId, replacesChangeId, notifier, facility } = notification
  return {
    resourceType: 'Provenance',
    id: changeId,
    meta: {
      tag: listOf(changeId, replacesChangeId)?.map(code => ({ system: CHANGE_SYSTEM, code })),
    },
    target: [referenceTo('Condition', caseId), referenceTo('Patient', caseId)],
    recorded: notification.changedAt.toISOString(),
    agent: [
      {
        who: referenceTo('Practitioner', notifier.id),
        onBehalfOf: referenceTo('Organization', facility.id),
      },
    ],
  }
}
