import type { LocalCase } from '@mcr/offline'
import { useWhyNotSent } from './useWhyNotSent'

export const useWaitReason = (item: LocalCase): string | undefined => useWhyNotSent(item)?.message
