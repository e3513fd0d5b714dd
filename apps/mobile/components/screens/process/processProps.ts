import type { ScheduledProcess } from '@chagok/contract';
import type { IsoDate } from '@chagok/scheduler';
import type { ScheduleView } from '@/lib/schedule/scheduleView';

export interface ProcessProps {
  process: ScheduledProcess;
  view: ScheduleView;
  today: IsoDate;
}
