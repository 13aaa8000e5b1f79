export * from './credentials'
export * from './request'
export * from './role'
export * from './user'
