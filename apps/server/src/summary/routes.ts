import type { Routes } from '../http/api'

export const summaryRoutes: Routes = () => undefined
