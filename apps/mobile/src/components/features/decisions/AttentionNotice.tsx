import { changeLine, changesInWords } from '@mcr/domain'
import type { ReactElement } from 'react'
import { reasonsOf } from '@/components/features/attention/reasons'
import { Notice } from '@/components/ui/Notice'
import { useReference } from '@/hooks/useReference'
import { useCaseRecord } from './useDecision'

/** Why the case is in the official's list and, if it is back there, what has changed. */
export function AttentionNotice({ id }: { id: string }): ReactElement | null {
  const lookUps = useReference()
  const record = useCaseRecord(id)
  const reasons = record ? reasonsOf(record) : []
  if (!record || !reasons[0]) return null
  const why = reasons.map(({ label }) => label).join(' · ')
  const lastSeen = record.events.map(({ kind }) => kind).lastIndexOf('acknowledged')
  const since =
    lastSeen < 0 ? [] : record.events.slice(lastSeen).filter(({ version }) => version !== null)
  const changes = changesInWords(
    since.flatMap(event => event.changes ?? []),
    lookUps,
  )
  const deathProposed = record.proposals
    .flatMap(proposal => proposal.changes)
    .some(({ path, to }) => path === 'outcome' && to === 'died')
  const lines = [
    ...(changes.length ? changes.map(changeLine) : [why]),
    ...(deathProposed ? ['A proposed change reports a death.'] : []),
  ]
  return (
    <Notice
      tone={reasons[0].tone}
      icon="alert-circle-outline"
      title={changes.length ? 'Changed since it was acknowledged' : 'Needs attention'}
      message={lines.join('\n')}
    />
  )
}
