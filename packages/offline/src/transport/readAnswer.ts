import type { z } from 'zod'

/**
 * What a choice from a newer server counts as, where the phone must act on it. Any other unknown
 * choice, such as a new outcome, is kept as it came.
 */
const NEAREST_KNOWN: Record<string, string> = {
  status: 'submitted',
  fromStatus: 'submitted',
  toStatus: 'submitted',
  handoff: 'waiting',
  category: 'category1',
  type: 'other',
  scope: 'facility',
}

type Branch = Record<PropertyKey, unknown>

/** Checks an answer against its schema, but lets through choices that this app does not know. */
export function readAnswer<Answer>(schema: z.ZodType<Answer>, body: unknown): Answer {
  const { data, error } = schema.safeParse(body)
  if (!error) return data
  for (const issue of error.issues) {
    const field = issue.path.at(-1)
    if (issue.code !== 'invalid_value' || typeof field !== 'string') throw error
    const holder = issue.path.slice(0, -1).reduce((at, key) => at[key] as Branch, body as Branch)
    if (typeof holder[field] !== 'string') throw error
    const nearest = NEAREST_KNOWN[field]
    if (issue.values.includes(nearest)) holder[field] = nearest
  }
  return body as Answer
}
