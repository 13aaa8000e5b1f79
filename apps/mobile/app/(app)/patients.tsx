import type { ReactElement } from 'react'
import { ConnectionTag } from '@/components/features/connection/ConnectionTag'
import { PatientSearch } from '@/components/features/patients/PatientSearch'
import { Page } from '@/components/ui/Page'
import { PageHead } from '@/components/ui/PageHead'
import { PageScroll } from '@/components/ui/PageScroll'
import { useGoBack } from '@/hooks/useGoBack'
import { useStartCase } from '@/hooks/useStartCase'

export default function PatientsScreen(): ReactElement {
  const goBack = useGoBack()
  const { startWithPatient } = useStartCase('replace')
  return (
    <Page
      head={
        <PageHead title="Patients" onBack={goBack}>
          <ConnectionTag />
        </PageHead>
      }
    >
      <PageScroll>
        <PatientSearch onPick={startWithPatient} />
      </PageScroll>
    </Page>
  )
}
