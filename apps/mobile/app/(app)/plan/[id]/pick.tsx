export { PickerScreen as default } from '@/components/screens/picker/PickerScreen';
