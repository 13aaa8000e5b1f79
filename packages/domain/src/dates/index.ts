export * from './calendar'
export * from './dateWords'
export * from './typedDate'
