import type * as phone from './backButton'

// A browser's Back is not a page's to take. It leaves the screen, which the router reports.
export const onBackButton: typeof phone.onBackButton = () => () => {}
export const leaveOnBack: typeof phone.leaveOnBack = () => () => {}
