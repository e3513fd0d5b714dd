export { EstimatesScreen as default } from '@/components/screens/estimates/EstimatesScreen';
