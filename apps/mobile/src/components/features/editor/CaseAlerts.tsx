import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { ClockNotice } from '@/components/features/session/ClockNotice'
import { Notice } from '@/components/ui/Notice'
import { useEditor, usePlace } from '@/hooks/useEditor'
import { useLocalCase } from '@/hooks/useLocalCase'
import { returnReason } from '@/utils/caseFacts'

/** What the user must know of this case while editing it. */
export function CaseAlerts(): ReactElement {
  const { status } = useEditor().opening
  const hasDates = usePlace(place => place.step === 'clinical')
  return (
    <>
      {(status === 'failed' || status === 'returned') && <WhyItCameBack />}
      {hasDates && <ClockNotice />}
    </>
  )
}

function WhyItCameBack(): ReactElement | null {
  const { opening, autosave } = useEditor()
  const router = useRouter()
  const item = useLocalCase(opening.id)
  if (!item) return null
  if (item.conflict || item.version !== opening.version)
    return (
      <Notice
        tone="warning"
        icon="git-compare-outline"
        title="This case changed on the server."
        message="Your edits are kept. Compare the two before you submit."
        action={{
          label: 'Compare',
          onPress: () =>
            void autosave.flush().then(saved => saved && router.dismissTo(`/case/${opening.id}`)),
        }}
      />
    )
  return item.status === 'failed' ? (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      title="This case was not accepted."
      message={item.lastError ?? undefined}
    />
  ) : (
    <Notice
      tone="attention"
      icon="return-down-back-outline"
      title="Returned for correction."
      message={returnReason(item.events)}
    />
  )
}
