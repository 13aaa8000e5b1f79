import { onDemand } from '@/components/features/navigation/onDemand'

export default onDemand(async () => (await import('@/components/features/summary')).SummaryScreen)
