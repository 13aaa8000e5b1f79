export { default } from '../requests/_layout'
