export { default } from './(tabs)/cases'
