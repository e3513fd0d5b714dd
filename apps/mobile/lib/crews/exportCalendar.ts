import { randomUUID } from 'expo-crypto';
import { showToast } from '@/lib/feedback/toast';
import type { Format } from '@/lib/i18n/format';
import { i18n } from '@/lib/i18n/i18n';
import { shareFile } from '@/lib/outside/shareFile';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import { scheduleCalendar } from './scheduleCalendar';

// ical-generator calls this even for an event that has an id, and Hermes has no global crypto.
if (!('crypto' in globalThis)) Object.assign(globalThis, { crypto: { randomUUID } });

type Send = (name: string, content: string, mimeType: string) => Promise<unknown>;

/** Hands the stored schedule's `.ics` file to the share sheet, or to `send`. */
export async function exportCalendar(
  { plan, stored, calendar }: ScheduleView,
  format: Format,
  send: Send = shareFile,
): Promise<void> {
  try {
    const content = scheduleCalendar(plan, stored, calendar, format, new Date());
    await send(`chagok-${stored.startDate}.ics`, content, 'text/calendar');
  } catch {
    showToast(i18n.t('crews.exportFailed'), 'failed');
  }
}
