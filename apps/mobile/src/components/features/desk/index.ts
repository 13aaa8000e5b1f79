// Import this file only with `import()`. It is one download, which a nurse's phone never makes.
export { AttentionScreen } from '../attention/AttentionScreen'
export { HomeAttention } from '../attention/HomeAttention'
export { RecentUrgent } from '../attention/RecentUrgent'
export { AttentionNotice } from '../decisions/AttentionNotice'
export { DecisionActions } from '../decisions/DecisionActions'
export { DecisionPanels } from '../decisions/DecisionPanels'
export { CaseTablePage } from './CaseTablePage'
