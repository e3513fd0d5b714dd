export { CompareScreen as default } from '@/components/screens/options/CompareScreen';
