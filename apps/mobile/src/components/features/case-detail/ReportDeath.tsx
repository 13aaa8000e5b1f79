import { zodResolver } from '@hookform/resolvers/zod'
import { readTypedDate, reviewForm } from '@mcr/domain'
import { useState, type ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { z } from 'zod'
import { BoundDay } from '@/components/react-hook-form/BoundDay'
import { ActionButton } from '@/components/ui/ActionButton'
import { ConfirmModal } from '@/components/ui/ConfirmModal'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { FIELD_LABELS } from '@/constants/caseFields'
import { useAttempt } from '@/hooks/useAttempt'
import { useCheckContext } from '@/hooks/useReference'
import type { ShownCase } from '@/hooks/useShownCase'
import { useWorkspace } from '@/hooks/useWorkspace'

export function ReportDeath({ item }: { item: ShownCase }): ReactElement {
  const [asking, setAsking] = useState(false)
  return (
    <>
      <ActionButton look="raised" label="Report a death" onPress={() => setAsking(true)} />
      {asking && <DeathQuestion item={item} onClose={() => setAsking(false)} />}
    </>
  )
}

function DeathQuestion({ item, onClose }: { item: ShownCase; onClose: () => void }): ReactElement {
  const workspace = useWorkspace()
  const context = useCheckContext()
  const { attempt, busy, error } = useAttempt()
  const { control, handleSubmit } = useForm({
    defaultValues: { dateOfDeath: '' },
    resolver: zodResolver(
      z.object({ dateOfDeath: z.string() }).superRefine((typed, check) => {
        const { errors } = reviewForm({ ...item.form, ...typed, outcome: 'died' }, context)
        if (errors.dateOfDeath)
          check.addIssue({ code: 'custom', path: ['dateOfDeath'], message: errors.dateOfDeath })
      }),
    ),
  })
  const report = handleSubmit(({ dateOfDeath }) =>
    attempt(async () => {
      const { day } = readTypedDate(dateOfDeath, context.today, 'event')
      if (day) await workspace.reportDeath(item.id, day, item.ownCopy)
      onClose()
    }),
  )

  return (
    <ConfirmModal
      title="Report a death"
      message={`This updates case ${item.reference}. It keeps its reference.`}
      confirmLabel="Report"
      busy={busy}
      onConfirm={report}
      onCancel={onClose}
    >
      <BoundDay shortcuts control={control} name="dateOfDeath" label={FIELD_LABELS.dateOfDeath} />
      <ErrorNotice message={error} />
    </ConfirmModal>
  )
}
