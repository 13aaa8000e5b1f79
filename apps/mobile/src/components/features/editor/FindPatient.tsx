import { useState, type ReactElement } from 'react'
import { PatientSearch } from '@/components/features/patients/PatientSearch'
import { ConfirmModal } from '@/components/ui/ConfirmModal'
import { useDraft, useEditor } from '@/hooks/useEditor'
import { isBlankPatient, type PatientPick } from '@/lib/editor/patientRules'
import { listedName } from '@/utils/caseFacts'

/** Patient Search inside the editor. Details that the case already holds are not replaced unasked. */
export function FindPatient(): ReactElement {
  const { choosePatient } = useEditor()
  const heldName = useDraft(
    ({ values: { patient } }) => !isBlankPatient(patient) && listedName(patient),
  )
  const [pick, setPick] = useState<PatientPick | null>(null)
  return (
    <>
      <PatientSearch onPick={heldName ? setPick : choosePatient} />
      {pick && (
        <ConfirmModal
          title="Replace the patient?"
          message={`The details entered for this case (${heldName}) are replaced.`}
          confirmLabel="Replace"
          onConfirm={() => {
            setPick(null)
            choosePatient(pick)
          }}
          onCancel={() => setPick(null)}
        />
      )}
    </>
  )
}
