export { sameContent } from './compare'
