import type { CaseStatus } from '@mcr/domain'
import { usePermission } from './usePermission'

export const useCanReturn = (status: CaseStatus): boolean =>
  usePermission('review') && status === 'submitted'
