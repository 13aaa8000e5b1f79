// Only approvers load these.
export { ApprovalsScreen } from './ApprovalsScreen'
export { RequestScreen } from './RequestScreen'
