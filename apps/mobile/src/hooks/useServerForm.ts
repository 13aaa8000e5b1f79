import { ShownError } from '@mcr/offline'
import { useFormState, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form'
import { messageOf } from '@/utils/messageOf'

export interface ServerForm {
  submit: () => void
  busy: boolean
  /** A failure that belongs to no field. */
  failure: string | undefined
}

/** Sends a valid form. What the server refuses shows beside its field, and the typing stays. */
export function useServerForm<Values extends FieldValues, Valid>(
  form: UseFormReturn<Values, unknown, Valid>,
  send: (valid: Valid) => Promise<unknown>,
): ServerForm {
  const { isSubmitting, errors } = useFormState({ control: form.control })

  function show(error: unknown): void {
    const refused = Object.entries(error instanceof ShownError ? error.fields : {}).filter(
      ([name]) => name in form.getValues(),
    )
    for (const [name, message] of refused) form.setError(name as FieldPath<Values>, { message })
    if (!refused.length) form.setError('root', { message: messageOf(error) })
  }

  return {
    // The keyboard's Enter can call this while the button is busy.
    submit: () => void (isSubmitting || form.handleSubmit(valid => send(valid).catch(show))()),
    busy: isSubmitting,
    failure: errors.root?.message,
  }
}
