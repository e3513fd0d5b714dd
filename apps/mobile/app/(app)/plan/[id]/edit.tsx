export { EditPlanScreen as default } from '@/components/screens/planForm/EditPlanScreen';
