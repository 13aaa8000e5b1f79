/** Every react-query key. Each user has a cache of their own, so no key names the user. */
export const cacheKeys = {
  serverCase: (id: string) => ['cases', 'one', id],
  cases: ['cases'],
  caseList: (filter: object) => ['cases', 'list', filter],
  attention: ['cases', 'attention'],
  summary: (filter: object) => ['cases', 'summary', filter],
  signals: (day: string) => ['cases', 'signals', day],
  formList: ['forms', 'list'],
  storedForms: ['forms', 'stored'],
  formViewer: ['forms', 'viewer'],
  formFile: (id: string, fileKey: string) => ['forms', 'file', id, fileKey],
  requests: ['requests'],
  requestList: (filter: object) => ['requests', 'list', filter],
  request: (id: string) => ['requests', 'one', id],
  staff: (filter: object) => ['staff', filter],
  patientSearch: (typed: string) => ['patients', typed],
  duplicates: (source: 'phone' | 'server', id: string, probe: object | null) => [
    'duplicates',
    source,
    id,
    probe,
  ],
} as const
