export { ProcessScreen as default } from '@/components/screens/process/ProcessScreen';
