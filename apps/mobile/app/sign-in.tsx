export { SignInScreen as default } from '@/components/screens/signIn/SignInScreen';
