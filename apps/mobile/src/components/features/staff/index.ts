// Only approvers load these.
export { StaffMemberScreen } from './StaffMemberScreen'
export { StaffScreen } from './StaffScreen'
