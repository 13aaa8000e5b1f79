export { UnlockPage as default } from '@/components/features/session/UnlockPage'
