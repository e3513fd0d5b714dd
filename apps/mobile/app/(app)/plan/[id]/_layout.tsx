export { PlanGate as default } from '@/components/screens/plan/PlanGate';
