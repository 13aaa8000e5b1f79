import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import type { z } from 'zod'
import { ConfirmModal } from '@/components/ui/ConfirmModal'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { useServerForm } from '@/hooks/useServerForm'
import { BoundEntry } from './BoundEntry'

interface Props {
  /** It stays rendered while closed, so that closing it loses no typing. */
  open: boolean
  title: string
  message: string
  confirmLabel: string
  schema: z.ZodType<{ reason: string }, { reason: string }>
  send: (reason: string) => Promise<unknown>
  onClose: () => void
}

/** A dialog that takes a reason to the server, and closes once it has arrived. */
export function ReasonModal(props: Props): ReactElement | null {
  const { open, schema, send, onClose, ...wording } = props
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { reason: '' } })
  const { submit, busy, failure } = useServerForm(form, ({ reason }) => send(reason).then(onClose))
  if (!open) return null
  return (
    <ConfirmModal destructive {...wording} busy={busy} onConfirm={submit} onCancel={onClose}>
      <BoundEntry control={form.control} name="reason" label="Reason" multiline autoCorrect />
      <ErrorNotice message={failure} />
    </ConfirmModal>
  )
}
