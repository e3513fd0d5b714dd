import type { Format } from '@/lib/i18n/format';
import type { ScheduleView } from '@/lib/schedule/scheduleView';

export type AddToCalendar = (view: ScheduleView, format: Format) => Promise<void>;

/** Only a phone has a calendar of its own, which its share sheet does not offer for a file. */
export const addToCalendar = null as AddToCalendar | null;
