import type { Writable } from 'node:stream'
import { countOf } from '@mcr/domain'
import { print } from '../cli/terminal'
import { OperatorError } from '../OperatorError'
import type { ImportPlan } from './plan'

export interface ImportOptions {
  dryRun?: boolean
  strict?: boolean
  sheet?: string
}

export const countsOf = ({ added, changed, unchanged, refused }: ImportPlan<unknown>) => ({
  added: added.length,
  changed: changed.length,
  unchanged: unchanged.length,
  refused: refused.length,
})

/** Lists what is refused, then has `apply` carry the plan out, unless it or the options forbid. */
export async function runImport(
  report: Writable,
  plan: ImportPlan<unknown>,
  { dryRun, strict }: ImportOptions,
  apply: () => Promise<void>,
): Promise<void> {
  const { added, changed, unchanged, refused } = countsOf(plan)
  print(report, ...plan.notes)
  for (const { line, name, cause } of plan.refused)
    print(report, `Refused line ${line}${name && ` (${name.slice(0, 80)})`}: ${cause}`)
  if (added + changed + unchanged === 0)
    throw new OperatorError('Every row was refused. Nothing was changed.')
  if (strict && refused)
    throw new OperatorError(`${countOf(refused, 'row')} refused, so nothing was changed.`)
  if (!dryRun) await apply()
  const counts = `${added} added, ${changed} changed, ${unchanged} unchanged, ${refused} refused`
  print(report, dryRun ? `Dry run, nothing written. It would be: ${counts}.` : `Done: ${counts}.`)
}
