import { longDay, type DuplicateNotice } from '@mcr/domain'
import type { ReactElement } from 'react'
import { Notice } from '@/components/ui/Notice'
import { useDraft, useEditor } from '@/hooks/useEditor'
import { useLikelyDuplicates } from '@/hooks/useLikelyDuplicates'
import { useReference } from '@/hooks/useReference'

const earlier = ({ diagnosisDate, reference }: DuplicateNotice): string =>
  `${longDay(diagnosisDate)}, ${reference ?? 'not sent yet'}`

/** Looks for an earlier case of this patient and condition each time that it is mounted. */
export function DuplicateWarning(): ReactElement | null {
  const fields = useDraft(({ review }) => review.fields)
  const duplicates = useLikelyDuplicates(useEditor().opening.id, fields)
  const condition = useReference().conditionById(fields.conditionId ?? '')
  if (!duplicates.length) return null
  return (
    <Notice
      tone="warning"
      icon="copy-outline"
      title="Notified already?"
      message={`${condition?.name} for this patient on ${duplicates.map(earlier).join('; and on ')}.`}
    />
  )
}
