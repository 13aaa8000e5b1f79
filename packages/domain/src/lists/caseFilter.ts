import { z } from 'zod'
import { CLASSIFICATIONS, SERVER_STATUSES } from '../api'
import { OUTCOMES, SEXES } from '../cases'
import { choiceField, dayField, textField, uuidField } from '../inputs'
import { TEXT_LIMITS } from '../limits'
import { AGE_GROUPS } from '../numbers/ageGroups'
import { CATEGORIES } from '../reference'

/** As a sub-district or suburb to filter by, this finds the cases that have none. */
export const NOT_GIVEN = '-'

/** JSON has booleans, and an address has only text. */
const flagField = () =>
  z.union(
    [z.boolean(), z.enum(['true', 'false']).transform(text => text === 'true')],
    'Must be true or false',
  )

const placeField = () => textField(TEXT_LIMITS.shortText)

/** The filters that lists, the summary, exports and signals share, so that their figures agree. */
export const caseFilterSchema = z
  .object({
    from: dayField().describe('The first diagnosis day'),
    to: dayField().describe('The last diagnosis day'),
    onsetFrom: dayField(),
    onsetTo: dayField(),
    hasOnset: flagField(),

    province: placeField().describe('Of the notifying facility'),
    district: placeField().describe('Of the notifying facility'),
    subDistrict: placeField().describe(`Of the notifying facility, or ${NOT_GIVEN} for none`),
    facilityId: uuidField(),
    locality: placeField().describe(`The patient's suburb or village, or ${NOT_GIVEN} for none`),
    livesElsewhere: flagField().describe("Lives in another district than the facility's"),

    conditionId: uuidField(),
    category: choiceField(CATEGORIES),
    outcome: choiceField(OUTCOMES),
    sex: choiceField(SEXES),
    ageGroup: choiceField(AGE_GROUPS),
    patientId: uuidField(),
    householdId: uuidField(),
    q: textField(TEXT_LIMITS.search).describe(
      'A reference or its last digits, a name, or an ID, folder or barcode number',
    ),

    status: choiceField(SERVER_STATUSES),
    classification: choiceField(CLASSIFICATIONS),
    withdrawn: flagField(),
    counted: flagField().describe("Counted in the viewer's figures, or left out of them"),
    death: flagField().describe('Counts as a death, which may be that of its duplicate'),
    onTime: flagField().describe('First received by the deadline'),
    mine: flagField(),
    attention: flagField().describe("Needs the viewer's attention"),
  })
  .partial()

export const CASE_SORTS = ['received', 'diagnosis', 'patient', 'condition', 'facility'] as const

export const caseOrderSchema = z
  .object({ sort: choiceField(CASE_SORTS), order: choiceField(['asc', 'desc']) })
  .partial()

export type CaseFilter = z.infer<typeof caseFilterSchema>
export type CaseOrder = z.infer<typeof caseOrderSchema>
export type CaseSort = (typeof CASE_SORTS)[number]

/** Unless told otherwise, dates run from the newest and names from A. */
export const orderInFull = ({ sort = 'received', order }: CaseOrder): Required<CaseOrder> => ({
  sort,
  order: order ?? (sort === 'received' || sort === 'diagnosis' ? 'desc' : 'asc'),
})
