import type { Routes } from '../http/api'

export const exportRoutes: Routes = () => undefined
