import type { ReactElement } from 'react'
import { ConnectionTag } from '@/components/features/connection/ConnectionTag'
import { Page } from '@/components/ui/Page'
import { PageHead } from '@/components/ui/PageHead'
import { ConfirmModal } from '@/components/ui/ConfirmModal'
import { useEditor } from '@/hooks/useEditor'
import { useEditorExits } from '@/hooks/useEditorExits'
import { CurrentStep } from './CurrentStep'
import { EditorFoot } from './EditorFoot'
import { SaveMark } from './SaveMark'
import { StepBar } from './StepBar'

export function EditorPage(): ReactElement {
  const { opening, isUpdate } = useEditor()
  const isNew = (opening.stored?.status ?? 'draft') === 'draft'
  const { back, saveDraft, doubt } = useEditorExits()
  return (
    <Page
      head={
        <>
          <PageHead
            title={isNew ? 'New case' : isUpdate ? 'Update case' : 'Edit case'}
            onBack={back}
          >
            <SaveMark />
            <ConnectionTag />
          </PageHead>
          <StepBar />
        </>
      }
      foot={<EditorFoot onSaveDraft={saveDraft} />}
    >
      <CurrentStep />
      {doubt && (
        <ConfirmModal
          destructive
          title="Leave without saving?"
          message="Your latest changes could not be stored on this phone. They are lost if you leave."
          cancelLabel="Stay"
          confirmLabel="Leave"
          onCancel={doubt.stay}
          onConfirm={doubt.leave}
        />
      )}
    </Page>
  )
}
