export { LandingRedirect as default } from '@/components/navigation/landing-redirect'
