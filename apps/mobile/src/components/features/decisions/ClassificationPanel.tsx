import { DECISIONS, momentInWords, type CaseRecord, type Classification } from '@mcr/domain'
import { useRouter } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { Chip, FilterChips } from '@/components/ui/FilterChip'
import { Notice } from '@/components/ui/Notice'
import { Panel } from '@/components/ui/Panel'
import { Tag } from '@/components/ui/Tag'
import { Typography } from '@/components/ui/Typography'
import { classificationLook } from '@/constants/classifications'
import { useToday } from '@/hooks/useDevice'
import { useServerAccess } from '@/hooks/useServerAccess'
import type { DecisionPanelProps } from './AssigneePanel'
import { DuplicatesSheet } from './DuplicatesSheet'
import { NoteModal } from './NoteModal'
import { useDecision } from './useDecision'

function groundsOf({ decision, classification }: CaseRecord, today: string): string {
  if (classification === 'unverified')
    return 'A suspended account handed this in. It is neither counted nor passed on until it is classified.'
  if (!decision) return 'From the record, until an official decides.'
  const { byName, at, reason } = decision
  return `Decided by ${byName} · ${momentInWords(at, today)}${reason ? `\n“${reason}”` : ''}`
}

export function ClassificationPanel({ record, decides }: DecisionPanelProps): ReactElement {
  const router = useRouter()
  const decide = useDecision()
  const today = useToday()
  const offline = useServerAccess() !== 'open'
  const [asked, setAsked] = useState<{ classification: Classification; seen: CaseRecord }>()
  const { classification = record.classification, seen = record } = asked ?? {}
  const { label } = classificationLook(classification)
  const hasChip = decides && DECISIONS.some(choice => choice === record.classification)
  const notACase = classification === 'notACase'
  return (
    <Panel
      title="Classification"
      aside={!hasChip && <Tag {...classificationLook(record.classification)} />}
    >
      {record.attention?.reasons.includes('likelyDuplicate') && (
        <Notice
          tone="warning"
          icon="copy-outline"
          title="Compare with its likely duplicate"
          onPress={() => setAsked({ classification: 'duplicate', seen: record })}
        />
      )}
      {decides && (
        <FilterChips>
          {DECISIONS.map(choice => (
            <Chip
              key={choice}
              label={classificationLook(choice).label}
              active={choice === record.classification}
              aria-current={choice === record.classification}
              accessibilityState={{ selected: choice === record.classification }}
              disabled={offline}
              onPress={() => setAsked({ classification: choice, seen: record })}
            />
          ))}
        </FilterChips>
      )}
      <Typography kind="meta" muted>
        {groundsOf(record, today)}
      </Typography>
      {record.linkedCases.map(({ id, reference }) => (
        <Notice
          key={id}
          tone="info"
          icon="link-outline"
          message={
            id === record.duplicateOf
              ? `Duplicate of ${reference}`
              : `${reference} is a duplicate of this case`
          }
          onPress={() => router.push(`/case/${id}`)}
        />
      ))}
      {asked?.classification === 'duplicate' && (
        <DuplicatesSheet seen={seen} onClose={() => setAsked(undefined)} />
      )}
      <NoteModal
        open={asked !== undefined && classification !== 'duplicate'}
        title={`Classify as ${label}?`}
        message={
          notACase
            ? 'The case is kept, and leaves the counts. You can change this later.'
            : 'This stands when the reporter updates the case. You can change it later.'
        }
        confirmLabel="Classify"
        field="reason"
        whenMissing={notACase ? 'Say why this is not a case' : undefined}
        send={reason =>
          decide({
            seen,
            decision: { action: 'classify', classification, reason },
            words: [`Classified as ${label}`, 'Not classified'],
          })
        }
        onClose={() => setAsked(undefined)}
      />
    </Panel>
  )
}
