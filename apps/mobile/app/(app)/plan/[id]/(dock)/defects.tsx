export { DefectsScreen as default } from '@/components/screens/defects/DefectsScreen';
