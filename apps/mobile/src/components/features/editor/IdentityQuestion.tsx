import { asAnotherPerson, asCorrection, labelOf } from '@mcr/domain'
import { randomUUID } from 'expo-crypto'
import type { ReactElement } from 'react'
import { Notice } from '@/components/ui/Notice'
import { showSnackbar } from '@/components/ui/showSnackbar'
import { useDraft, useEditor } from '@/hooks/useEditor'

/** Asks whether changes to who a notified patient is are a correction, or mean someone else. */
export function IdentityQuestion(): ReactElement | null {
  const { change } = useEditor()
  const doubt = useDraft(({ review }) => review.identityDoubt)
  if (!doubt) return null
  const { origin, marks, mustAnswer } = doubt
  const name = `${origin.firstName} ${origin.surname}`.trim()
  const changed = `Changed: ${marks.map(mark => labelOf(`patient.${mark}`, origin.idType)).join(', ')}.`
  const another = {
    label: 'Another person',
    onPress: () => {
      change(form => asAnotherPerson(form, randomUUID()))
      showSnackbar('This is now a new patient')
    },
  }
  return (
    <Notice
      tone={mustAnswer ? 'warning' : 'info'}
      icon="people-outline"
      title={mustAnswer ? `Is this still ${name}?` : `This corrects the details of ${name}.`}
      message={`${changed} Another person would keep none of this patient's numbers or contact details.`}
      action={
        mustAnswer
          ? [{ label: 'A correction', onPress: () => change(asCorrection) }, another]
          : another
      }
    />
  )
}
