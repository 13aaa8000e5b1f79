import type { CodeableConcept, Extension, Identifier, Reference } from '@medplum/fhirtypes'

/** Names a code system or identifier of this product. A URN claims no web address. */
export const ownSystem = (name: string): string => `urn:medical-case-reporting:${name}`

/** R4 wants an extension named by a URL. This domain is reserved, so no one else can come to own it. */
const EXTENSION_BASE = 'https://medical-case-reporting.example/fhir/StructureDefinition/'

export const hl7System = (name: string): string => `http://terminology.hl7.org/CodeSystem/${name}`

export const identifier = (system: string, value: string | null): Identifier[] =>
  text(value) ? [{ system: ownSystem(system), value: text(value) }] : []

export const concept = (system: string, code: string, display?: string): CodeableConcept => ({
  coding: [{ system, code, display }],
  text: display,
})

/** An answer that FHIR has no field for. An unanswered one is left out. */
export const extension = (name: string, value: Omit<Extension, 'url'>): Extension[] =>
  Object.values(value).every(part => part === undefined)
    ? []
    : [{ url: EXTENSION_BASE + name, ...value }]

export const referenceTo = (resourceType: string, id: string): Pick<Reference, 'reference'> => ({
  reference: `${resourceType}/${id}`,
})

/** Typed text as a FHIR string, which may be neither empty nor hold control characters. */
export const text = (typed: string | null): string | undefined =>
  typed?.replace(/(?![\t\n\r])\p{Cc}|[^\S \t\n\r]/gu, ' ').trim() || undefined

/** An element built round typed text, left out when there is none. */
export function whenTyped<Element>(
  typed: string | null,
  build: (text: string) => Element,
): Element | undefined {
  const value = text(typed)
  return value === undefined ? undefined : build(value)
}

/** FHIR allows no empty list. */
export const listOf = <Item>(
  ...items: (Item | undefined | null | false | '')[]
): Item[] | undefined => {
  const present = items.filter((item): item is Item => Boolean(item))
  return present.length ? present : undefined
}
