import { caseFilterSchema, type CaseFilter } from '@mcr/domain'
import { useRouter } from 'expo-router'
import { casesHref } from '@/utils/caseFilter'

export type OpenList = (narrower?: CaseFilter) => void

/** Opens the cases behind a figure: those that `query` counted, or a part of them. */
export function useOpenList(query: CaseFilter): OpenList {
  const router = useRouter()
  return narrower =>
    router.push(casesHref(caseFilterSchema.parse({ ...query, counted: true, ...narrower })))
}
