import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'
import { useRouter } from 'expo-router'
import { useRef } from 'react'
import { useAttempt } from './useAttempt'
import { useEditor } from './useEditor'
import { useWorkspace } from './useWorkspace'

interface SubmitCase {
  submit: () => void
  busy: boolean
  error: string | null
}

/** Stores the case, hands it to the queue and opens Case Detail: once, however often it is called. */
export function useSubmitCase(): SubmitCase {
  const { opening, save } = useEditor()
  const workspace = useWorkspace()
  const router = useRouter()
  const { attempt, busy, error } = useAttempt()
  const pressed = useRef(false)

  const send = async (): Promise<boolean> => {
    if (!(await save())) return false
    // An edit that lost to the server's copy is compared on Case Detail before anything is sent.
    if (!(await workspace.findCase(opening.id))?.conflict) {
      await workspace.submit(opening.id)
      void notificationAsync(NotificationFeedbackType.Success)
    }
    router.dismissTo(`/case/${opening.id}`)
    return true
  }
  const submit = (): void => {
    if (pressed.current) return
    pressed.current = true
    let sent = false
    void attempt(async () => (sent = await send())).then(() => (pressed.current = sent))
  }
  return { submit, busy, error }
}
