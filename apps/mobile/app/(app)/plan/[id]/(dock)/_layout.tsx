export { PlanDock as default } from '@/components/screens/plan/PlanDock';
