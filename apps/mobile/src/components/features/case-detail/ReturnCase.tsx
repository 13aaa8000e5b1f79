import { caseReturnSchema } from '@mcr/domain'
import { useState, type ReactElement } from 'react'
import { ReasonModal } from '@/components/react-hook-form/ReasonModal'
import { ActionButton } from '@/components/ui/ActionButton'
import { showSnackbar } from '@/components/ui/showSnackbar'
import { useReturnCase } from '@/hooks/useReturnCase'
import { useServerAccess } from '@/hooks/useServerAccess'
import { ifChangedMeanwhile } from '@/utils/changedMeanwhile'

const reasonSchema = caseReturnSchema.pick({ reason: true })

/** An official's way to send a case back to its reporter. */
export function ReturnCase({ caseId, version }: { caseId: string; version: number }): ReactElement {
  const returnCase = useReturnCase(caseId)
  const access = useServerAccess()
  const [open, setOpen] = useState(false)
  // A version that arrives behind the dialog has not been read, so it is not the one returned.
  const [versionRead, setVersionRead] = useState(version)
  return (
    <>
      <ActionButton
        look="quiet"
        icon="arrow-undo-outline"
        label="Return case"
        disabled={access !== 'open'}
        onPress={() => {
          setVersionRead(version)
          setOpen(true)
        }}
      />
      <ReasonModal
        open={open}
        title="Return this case?"
        message="The reporter sees your reason, corrects the case and submits it again."
        confirmLabel="Return"
        schema={reasonSchema}
        send={reason =>
          returnCase({ reason, version: versionRead }).then(
            () => showSnackbar('Case returned'),
            ifChangedMeanwhile('Not returned: the case has changed. Read it again first.'),
          )
        }
        onClose={() => setOpen(false)}
      />
    </>
  )
}
