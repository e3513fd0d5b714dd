import type { IsoDate } from '@chagok/scheduler';
import type { ScheduleView } from '@/lib/schedule/scheduleView';

/** What Timeline, Calendar and Bars are each given. Each fills the space and scrolls by itself. */
export interface TabProps {
  view: ScheduleView;
  onOpen: (processId: string) => void;
  /** Pins as one undo step, with haptic feedback. It settles once `view` shows the result. */
  onPin: (processId: string, date: IsoDate) => Promise<boolean>;
}
