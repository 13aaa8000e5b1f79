import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { ConnectionTag } from '@/components/features/connection/ConnectionTag'
import { PatientSearch } from '@/components/features/patients/PatientSearch'
import { Page } from '@/components/ui/Page'
import { PageHead } from '@/components/ui/PageHead'
import { PageScroll } from '@/components/ui/PageScroll'
import { useGoBack } from '@/hooks/useGoBack'
import { useStartCase } from '@/hooks/useStartCase'
import { casesHref } from '@/utils/caseFilter'

export default function PatientsScreen(): ReactElement {
  const router = useRouter()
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
        <PatientSearch
          onPick={startWithPatient}
          onShowCases={({ id }) => router.push(casesHref({ patientId: id }))}
        />
      </PageScroll>
    </Page>
  )
}
