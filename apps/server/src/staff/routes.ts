import type { Routes } from '../http/api'

export const staffRoutes: Routes = () => undefined
