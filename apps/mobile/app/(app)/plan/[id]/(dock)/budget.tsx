export { BudgetScreen as default } from '@/components/screens/budget/BudgetScreen';
