export { SignInPage as default } from '@/components/features/session/SignInPage'
