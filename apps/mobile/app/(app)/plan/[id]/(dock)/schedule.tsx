export { ScheduleScreen as default } from '@/components/screens/schedule/ScheduleScreen';
