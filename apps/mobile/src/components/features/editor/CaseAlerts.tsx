import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { ClockNotice } from '@/components/features/session/ClockNotice'
import { Notice } from '@/components/ui/Notice'
import { useEditor, usePlace } from '@/hooks/useEditor'
import { useLocalCase } from '@/hooks/useLocalCase'
import { returnReason } from '@/utils/caseFacts'
import { IdentityQuestion } from './IdentityQuestion'

/** What the user must know of this case while editing it. */
export function CaseAlerts(): ReactElement {
  const { status = 'draft' } = useEditor().opening.stored ?? {}
  const step = usePlace(place => place.step)
  return (
    <>
      {status !== 'draft' && <ServerNews />}
      {/* Not on the Patient step, where a half-typed name would raise it. */}
      {(step === 'clinical' || step === 'review') && <IdentityQuestion />}
      {step === 'clinical' && <ClockNotice />}
    </>
  )
}

function ServerNews(): ReactElement | null {
  const { opening, autosave } = useEditor()
  const router = useRouter()
  const item = useLocalCase(opening.id)
  if (!item) return null
  if (item.conflict || item.lineage !== opening.stored?.lineage)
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
  if (item.status === 'failed')
    return (
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        title={
          item.errorCode === 'refused'
            ? 'This case was not accepted.'
            : 'The server has not confirmed this case.'
        }
        message={item.lastError ?? undefined}
      />
    )
  if (item.status !== 'returned') return null
  return (
    <Notice
      tone="attention"
      icon="return-down-back-outline"
      title="Returned for correction."
      message={returnReason(item.events)}
    />
  )
}
