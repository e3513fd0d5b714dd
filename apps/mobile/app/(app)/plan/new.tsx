export { CreatePlanScreen as default } from '@/components/screens/planForm/CreatePlanScreen';
