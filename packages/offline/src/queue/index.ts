export { MAX_TRIES } from './outcomes'
