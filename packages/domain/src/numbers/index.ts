export * from './ageGroups'
