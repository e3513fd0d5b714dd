import type { Plan, ScheduledProcess } from '@chagok/contract';
import type { Format } from '@/lib/i18n/format';
import type { NamedCalendar } from '@/lib/schedule/namedCalendar';

/** What a page is drawn from. */
export interface PageSource {
  plan: Pick<Plan, 'name' | 'status' | 'address' | 'workHours' | 'siteContact'>;
  /** As stored, never as drafted. */
  processes: readonly ScheduledProcess[];
  calendar: NamedCalendar;
  format: Format;
  madeAt: Date;
}
