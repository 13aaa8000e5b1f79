import { zodResolver } from '@hookform/resolvers/zod'
import { requiredTextField, TEXT_LIMITS, textField } from '@mcr/domain'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { z } from 'zod'
import { BoundEntry } from '@/components/react-hook-form/BoundEntry'
import { ConfirmModal } from '@/components/ui/ConfirmModal'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { useServerForm } from '@/hooks/useServerForm'

const LABELS = { note: 'Note', reason: 'Reason' }

interface Props {
  /** It stays rendered while closed, so that closing it loses no typing. */
  open: boolean
  title: string
  message: string
  confirmLabel: string
  destructive?: boolean
  /** The server's name for the text. Without it the dialog only asks. */
  field?: keyof typeof LABELS
  /** Makes the text required. */
  whenMissing?: string
  /** Gives null if the server did not take it, and the typing is then kept for another try. */
  send: (text: string | undefined) => Promise<unknown>
  onClose: () => void
}

/** Confirms a decision, and closes once the server has answered. */
export function NoteModal({
  open,
  field,
  whenMissing,
  send,
  onClose,
  ...wording
}: Props): ReactElement | null {
  const name: string = field ?? 'note'
  const text = whenMissing
    ? requiredTextField(TEXT_LIMITS.longText, whenMissing)
    : textField(TEXT_LIMITS.longText)
  const form = useForm({
    resolver: zodResolver(z.record(z.string(), text)),
    defaultValues: { [name]: '' },
  })
  const { submit, busy, failure } = useServerForm(form, async values => {
    if ((await send(values[name] || undefined)) !== null) form.reset()
    onClose()
  })
  if (!open) return null
  return (
    <ConfirmModal
      {...wording}
      busy={busy}
      onConfirm={submit}
      onCancel={() => {
        form.clearErrors()
        onClose()
      }}
    >
      {field && (
        <BoundEntry
          control={form.control}
          name={name}
          label={LABELS[field]}
          optional={!whenMissing}
          multiline
          autoCorrect
        />
      )}
      <ErrorNotice message={failure} />
    </ConfirmModal>
  )
}
