import { zodResolver } from '@hookform/resolvers/zod'
import { deathDateDoubt, FIELDS, reviewForm } from '@mcr/domain'
import type { LocalCase } from '@mcr/offline'
import type { ReactElement } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { z } from 'zod'
import { BoundDay } from '@/components/react-hook-form/BoundDay'
import { ConfirmModal } from '@/components/ui/ConfirmModal'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { Notice } from '@/components/ui/Notice'
import { showSnackbar } from '@/components/ui/showSnackbar'
import { useCheckContext } from '@/hooks/useReference'
import { useServerForm } from '@/hooks/useServerForm'
import { useWorkspace } from '@/hooks/useWorkspace'

interface Props {
  item: LocalCase
  onClose: () => void
}

export function ReportDeath({ item, onClose }: Props): ReactElement {
  const workspace = useWorkspace()
  const context = useCheckContext()
  const review = (dateOfDeath: string): ReturnType<typeof reviewForm> =>
    reviewForm({ ...item.form, outcome: 'died', dateOfDeath }, context)
  const form = useForm({
    defaultValues: { dateOfDeath: '' },
    resolver: zodResolver(
      z.object({
        dateOfDeath: z.string().superRefine((typed, check) => {
          const message = review(typed).errors.dateOfDeath
          if (message) check.addIssue(message)
        }),
      }),
    ),
  })
  const { submit, busy, failure } = useServerForm(form, async ({ dateOfDeath }) => {
    await workspace.amend(item.id, { outcome: 'died', dateOfDeath })
    showSnackbar('Death recorded')
    onClose()
  })
  const typed = useWatch({ control: form.control, name: 'dateOfDeath' })
  const { diagnosisDate, dateOfDeath } = review(typed).fields
  const doubt =
    diagnosisDate && dateOfDeath
      ? deathDateDoubt({ diagnosisDate, outcome: item.form.outcome }, dateOfDeath)
      : null

  return (
    <ConfirmModal
      title="Report a death"
      message="This updates the same case. It is not notified twice."
      confirmLabel={doubt ? 'Report this date' : 'Report'}
      busy={busy}
      onConfirm={submit}
      onCancel={onClose}
    >
      <BoundDay
        shortcuts
        control={form.control}
        name="dateOfDeath"
        label={FIELDS.dateOfDeath.label}
      />
      {doubt !== null && <Notice tone="warning" icon="calendar-outline" message={doubt} />}
      <ErrorNotice message={failure} />
    </ConfirmModal>
  )
}
