export { MAX_TRIES } from './outcomes'
export * from './whyNotSent'
