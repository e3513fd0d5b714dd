import { randomUUID } from 'expo-crypto';
import { showToast } from '@/lib/feedback/toast';
import type { Format } from '@/lib/i18n/format';
import { shareCalendarFile } from '@/lib/outside/shareCalendarFile';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import { scheduleCalendar } from './scheduleCalendar';

// ical-generator calls this even for an event that has an id, and Hermes has no global crypto.
if (!('crypto' in globalThis)) Object.assign(globalThis, { crypto: { randomUUID } });

export async function exportCalendar(
  { plan, stored, calendar }: ScheduleView,
  format: Format,
): Promise<void> {
  try {
    const content = scheduleCalendar(plan, stored, calendar, format, new Date());
    await shareCalendarFile(`chagok-${stored.startDate}.ics`, content);
  } catch {
    showToast(format.t('crews.exportFailed'), 'failed');
  }
}
