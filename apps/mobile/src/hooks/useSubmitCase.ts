import { useMutation } from '@tanstack/react-query'
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'
import { useRouter } from 'expo-router'
import { useRef } from 'react'
import { useEditor } from './useEditor'
import { useWorkspace } from './useWorkspace'

interface SubmitCase {
  submit: () => void
  busy: boolean
  error: string | undefined
}

/** Stores the case, hands it to the queue and opens Case Detail: once, however often it is called. */
export function useSubmitCase(): SubmitCase {
  const { opening, form, save } = useEditor()
  const workspace = useWorkspace()
  const router = useRouter()
  const pressed = useRef(false)

  const { mutate, isPending, error } = useMutation({
    mutationFn: async (): Promise<boolean> => {
      if (!(await form.trigger()) || !(await save())) return false
      // An edit that lost to the server's copy is compared on Case Detail before anything is sent.
      if (!(await workspace.findCase(opening.id))?.conflict) {
        await workspace.submit(opening.id)
        void notificationAsync(NotificationFeedbackType.Success)
      }
      router.dismissTo(`/case/${opening.id}`)
      return true
    },
    onSettled: sent => {
      pressed.current = Boolean(sent)
    },
  })
  const submit = (): void => {
    if (pressed.current) return
    pressed.current = true
    mutate()
  }
  return { submit, busy: isPending, error: error?.message }
}
