import type { Writable } from 'node:stream'
import { countOf } from '@mcr/domain'
import { countsOf, type ImportResult } from '../../imports/plan'
import { OperatorError } from '../../OperatorError'
import { print } from '../terminal'

/** Lists each refused row, then says what was done. It throws if refusals stopped the import. */
export function printImport(output: Writable, { plan, outcome }: ImportResult): void {
  const { added, changed, unchanged, refused } = countsOf(plan)
  for (const note of plan.notes) print(output, note)
  for (const { line, name, cause } of plan.refused)
    print(output, `Refused line ${line}${name && ` (${name.slice(0, 80)})`}: ${cause}`)
  if (outcome === 'allRefused')
    throw new OperatorError('Every row was refused. Nothing was changed.')
  if (outcome === 'stoppedByStrict')
    throw new OperatorError(`${countOf(refused, 'row')} refused, so nothing was changed.`)
  const counts = `${added} added, ${changed} changed, ${unchanged} unchanged, ${refused} refused`
  print(
    output,
    outcome === 'dryRun' ? `Dry run, nothing written. It would be: ${counts}.` : `Done: ${counts}.`,
  )
}
