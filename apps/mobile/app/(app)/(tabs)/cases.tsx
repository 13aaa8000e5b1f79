export { CaseListScreen as default } from '@/components/features/case-list/CaseListScreen'
