import type { Routes } from '../http/api'

export const caseDecisionRoutes: Routes = () => undefined
