export { findDuplicates } from '../patients/earlierCases'
