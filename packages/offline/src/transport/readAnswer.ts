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

const branchAt = (root: unknown, path: PropertyKey[]): Branch =>
  path.reduce((branch, key) => branch[key] as Branch, root as Branch)

/** Checks an answer against its schema, but lets through choices and keys that it does not know. */
export function readAnswer<Answer>(schema: z.ZodType<Answer>, body: unknown): Answer {
  const { data, error } = schema.safeParse(body)
  if (!error) return data
  const kept: { path: PropertyKey[]; field: PropertyKey; choice: string }[] = []
  for (const issue of error.issues) {
    if (issue.code === 'unrecognized_keys') {
      for (const key of issue.keys) Reflect.deleteProperty(branchAt(body, issue.path), key)
      continue
    }
    const [path, field] = [issue.path.slice(0, -1), issue.path.at(-1)]
    if (issue.code !== 'invalid_value' || issue.values.length < 2 || field === undefined)
      throw error
    const choice = branchAt(body, path)[field]
    if (typeof choice !== 'string') throw error
    const nearest = issue.values.find(known => known === NEAREST_KNOWN[String(field)])
    // A known choice takes its place while the schema runs, so that defaults are still filled in.
    branchAt(body, path)[field] = nearest ?? issue.values[0]
    if (!nearest) kept.push({ path, field, choice })
  }
  const answer = schema.parse(body)
  for (const { path, field, choice } of kept) branchAt(answer, path)[field] = choice
  return answer
}
