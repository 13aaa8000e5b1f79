import { longDay } from '@mcr/domain'
import type { ReactElement } from 'react'
import { Notice } from '@/components/ui/Notice'
import { Typography } from '@/components/ui/Typography'
import { useEarlierCases } from '@/hooks/useEarlierCases'
import { useDraft, useEditor } from '@/hooks/useEditor'
import { useReference } from '@/hooks/useReference'

const dayAndCase = (day: string, reference: string | null): string =>
  `${longDay(day)}, ${reference ?? 'not sent yet'}`

/** Looks for other cases of this patient each time that it is mounted. It warns, and never blocks. */
export function EarlierCases(): ReactElement | null {
  const fields = useDraft(({ review }) => review.fields)
  const earlier = useEarlierCases(useEditor().opening.id, fields)
  const condition = useReference().conditionById(fields.conditionId ?? '')
  if (!earlier) return null
  const { items, death, colleagues } = earlier
  const duplicates = items.map(item => dayAndCase(item.diagnosisDate, item.reference))
  return (
    <>
      {duplicates.length > 0 && (
        <Notice
          tone="warning"
          icon="copy-outline"
          title="Notified already?"
          message={`${condition?.name} for this patient on ${duplicates.join('; and on ')}.`}
        />
      )}
      {death && fields.outcome !== 'died' && (
        <Notice
          tone="warning"
          icon="bulb-outline"
          message={`Another case says that this patient died on ${dayAndCase(death.dateOfDeath, death.reference)}. Check the patient and the outcome.`}
        />
      )}
      {colleagues === 'notChecked' && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          title="Could not check with the server."
          message="Colleagues' cases of this patient were not checked."
        />
      )}
      {colleagues === 'checking' && (
        <Typography kind="meta" muted>
          {"Checking colleagues' cases…"}
        </Typography>
      )}
    </>
  )
}
