import type { ReactElement } from 'react'
import { OfficialActions } from './OfficialParts'

export const ReturnCase = ({ caseId }: { caseId: string; version: number }): ReactElement => (
  <OfficialActions id={caseId} />
)
