import { caseSections, valuesOf, wallClock } from '@mcr/domain'
import { isUnsent } from '@mcr/offline'
import { showFailure } from '@/components/ui/showSnackbar'
import { device } from '@/lib/device'
import { casePage } from '@/lib/print/casePage'
import { printHtml } from '@/services/platform/print'
import { useToday } from './useDevice'
import { useReference } from './useReference'
import { isWithdrawn, type ShownCase } from './useShownCase'
import { useWorkspace } from './useWorkspace'

export function usePrintCase(shown: ShownCase): () => void {
  const workspace = useWorkspace()
  const lookUps = useReference()
  const today = useToday()
  return () => {
    const { form, reference, submittedAt, status, facts, local } = shown
    const notifier = facts?.notifier ?? workspace.state.getState().user
    const page = casePage({
      sections: caseSections(valuesOf(form, today), lookUps, { notifier, submittedAt }),
      reference,
      warnings: [
        device.state.getState().demo && 'This is a demo. Nothing was really reported.',
        isWithdrawn(shown) && 'This notification was withdrawn.',
        status === 'returned' && 'This case was returned for correction.',
        reference && local && isUnsent(local) && 'The latest changes are not notified yet.',
      ].flatMap(warning => warning || []),
      printedAt: wallClock(device.now()).format('D MMM YYYY HH:mm'),
    })
    printHtml(page).catch(showFailure)
  }
}
