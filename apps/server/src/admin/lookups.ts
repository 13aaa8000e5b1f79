export * from '../accounts/findAccount'
export * from '../reference/lookups'
