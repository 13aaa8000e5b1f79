import { z } from 'zod'
import { choiceField, orElse, requiredTextField, textField, uuidField } from '../inputs'
import { MAX_PAGE_SIZE, TEXT_LIMITS } from '../limits'
import { DECISIONS } from './classification'
import { serverCaseSchema } from './serverCase'
import { countField } from './submission'

/** What officials send about a case. `version` is the one that they were looking at. */

const optionalText = () => orElse(textField(TEXT_LIMITS.longText), '')

export const caseReturnSchema = z.object({
  reason: requiredTextField(TEXT_LIMITS.longText, 'Say what must be corrected'),
  version: countField(),
})

export const acknowledgeSchema = z.object({
  cases: z
    .array(z.object({ id: uuidField(), version: countField() }), 'Must be a list of cases')
    .min(1, 'Choose at least one case')
    .max(MAX_PAGE_SIZE, `Acknowledge at most ${MAX_PAGE_SIZE} cases at a time`),
  note: optionalText(),
})

export const acknowledgedSchema = z.object({
  acknowledged: z.array(z.guid()),
  /** The cases that have changed since they were seen, as they are now. */
  stale: z.array(serverCaseSchema),
})

export const classifySchema = z
  .object({
    version: countField(),
    classification: choiceField(DECISIONS),
    duplicateOf: orElse(uuidField(), null),
    reason: optionalText(),
  })
  .refine(({ classification, reason }) => classification !== 'notACase' || reason, {
    path: ['reason'],
    message: 'Say why this is not a case',
  })
  .refine(({ classification, duplicateOf }) => classification !== 'duplicate' || duplicateOf, {
    path: ['duplicateOf'],
    message: 'Choose the case to keep',
  })

export const reassignSchema = z.object({
  userId: uuidField('Choose who takes the case'),
  version: countField().optional(),
})

/** A user to whom a case can be reassigned. */
export const assigneeChoiceSchema = z.object({
  id: z.guid(),
  fullName: z.string(),
  roleName: z.string(),
  jobTitle: z.string(),
})

export const proposalDecisionSchema = z.object({ version: countField(), reason: optionalText() })

export type CaseReturn = z.infer<typeof caseReturnSchema>
export type AcknowledgeRequest = z.infer<typeof acknowledgeSchema>
export type Acknowledged = z.infer<typeof acknowledgedSchema>
export type ClassifyRequest = z.infer<typeof classifySchema>
export type ReassignRequest = z.infer<typeof reassignSchema>
export type AssigneeChoice = z.infer<typeof assigneeChoiceSchema>
export type ProposalDecision = z.infer<typeof proposalDecisionSchema>
