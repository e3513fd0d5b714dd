import { APP_SCHEME } from '@chagok/contract';
import { addDays, workDates } from '@chagok/scheduler';
// The newer interface of this module is missing from Expo Go.
import {
  createEventAsync,
  deleteEventAsync,
  EntityTypes,
  getCalendarsAsync,
  getDefaultCalendarAsync,
  getEventsAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import pLimit from 'p-limit';
import { localInstant } from '@/lib/dates/localDate';
import { showToast } from '@/lib/feedback/toast';
import { i18n } from '@/lib/i18n/i18n';
import { calendarEntry } from '../calendarEntry';
import { runsOf } from '../workDays';
import type { AddToCalendar } from './index';

/** iOS searches at most four years at a time. */
const SEARCHED_DAYS = 700;

/** Each event's notes end with its plan's link, by which the next export finds it. */
const replaceEvents: AddToCalendar = async ({ plan, stored, calendar }, format) => {
  const link = `${APP_SCHEME}://plan/${plan.id}/schedule`;
  const around = await getEventsAsync(
    (await getCalendarsAsync(EntityTypes.EVENT)).map(({ id }) => id),
    localInstant(addDays(stored.startDate, -SEARCHED_DAYS), '00:00'),
    localInstant(addDays(stored.startDate, SEARCHED_DAYS), '00:00'),
  );
  for (const { id, notes } of around) if (notes?.includes(link)) await deleteEventAsync(id);

  const target = await getDefaultCalendarAsync();
  for (const process of stored.processes) {
    const { title, notes } = calendarEntry(process, plan, calendar, format);
    for (const { start, end } of runsOf(workDates(process, calendar))) {
      await createEventAsync(target.id, {
        title,
        notes: `${notes}\n${link}`,
        location: plan.address,
        allDay: true,
        startDate: localInstant(start, '00:00'),
        endDate: localInstant(end, '23:59'),
      });
    }
  }
};

/** Two exports side by side would not see each other's events. */
const inTurn = pLimit(1);

/** iOS opens an `.ics` file only from Mail and Safari, so the events are written directly. */
export const addToCalendar: AddToCalendar = (view, format) =>
  inTurn(async () => {
    if (!(await requestCalendarPermissionsAsync()).granted)
      return showToast(i18n.t('crews.calendarDenied'), 'failed');
    await replaceEvents(view, format);
    showToast(i18n.t('crews.addedToCalendar'));
  }).catch(() => showToast(i18n.t('crews.notAddedToCalendar'), 'failed'));
