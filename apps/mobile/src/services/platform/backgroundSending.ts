import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'
import { device } from '@/lib/device'

const TASK = 'send-queued-cases'
/** The shortest that Android allows. Both systems run the task only with a connection. */
const EVERY_MINUTES = 15

defineTask(TASK, async () => {
  await device.sendInBackground()
  return BackgroundTaskResult.Success
})

export const scheduleBackgroundSending = (): Promise<void> =>
  registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES })
