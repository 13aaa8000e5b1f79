import { caseFilterSchema } from '../lists'

/** The list's filters, for what takes counted cases alone. */
export const countedFilterSchema = caseFilterSchema.extend({
  counted: caseFilterSchema.shape.counted.refine(
    (counted): boolean => counted !== false,
    'Must be true or left out, since only counted cases are taken',
  ),
})

/** The same for what compares weeks with each other, and so chooses its own days. */
export const undatedFilterSchema = countedFilterSchema.omit({
  from: true,
  to: true,
  onsetFrom: true,
  onsetTo: true,
})
