export { SignedInScreen as default } from '@/components/screens/signIn/SignedInScreen';
