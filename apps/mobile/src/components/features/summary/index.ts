// Import this only with `import()`: a nurse's first load has no room for it.
export { DownloadButton } from './DownloadModal'
export { HomeNumbers } from './HomeNumbers'
export { ReportScreen } from './ReportScreen'
export { SummaryScreen } from './SummaryScreen'
