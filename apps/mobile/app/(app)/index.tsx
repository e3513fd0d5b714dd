export { PlanListScreen as default } from '@/components/screens/planList/PlanListScreen';
