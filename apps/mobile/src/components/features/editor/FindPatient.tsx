import { isBlankPatient, type PatientPick } from '@mcr/domain'
import { useState, type ReactElement } from 'react'
import { PatientSearch } from '@/components/features/patients/PatientSearch'
import { ConfirmModal } from '@/components/ui/ConfirmModal'
import { useDraft, useEditor } from '@/hooks/useEditor'
import { listedName } from '@/utils/caseFacts'

/** Patient Search inside the editor. Details that the case already holds are not replaced unasked. */
export function FindPatient(): ReactElement {
  const { choosePatient } = useEditor()
  const patient = useDraft(({ values }) => values.patient)
  const [pick, setPick] = useState<PatientPick | null>(null)
  return (
    <>
      <PatientSearch onPick={isBlankPatient(patient) ? choosePatient : setPick} />
      {pick && (
        <ConfirmModal
          title="Replace the patient?"
          message={`The details entered for this case (${listedName(patient)}) are replaced.`}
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
