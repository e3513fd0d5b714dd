import type { ScheduledProcess } from '@chagok/contract';
import type { ScheduleView } from '@/lib/schedule/scheduleView';

export interface ProcessProps {
  process: ScheduledProcess;
  view: ScheduleView;
}
