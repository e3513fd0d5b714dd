import type { OffDay } from '@chagok/contract';
import { type IsoDate, publicHolidays, workCalendar, type WorkCalendar } from '@chagok/scheduler';
import { weakMapMemoize } from 'reselect';
import type { Format } from '@/lib/i18n/format';

/** The user's work calendar, which also knows what each off day is called. */
export interface NamedCalendar extends WorkCalendar {
  /** A holiday's or custom off day's name; null for a plain weekend and for a work day. */
  nameOf(date: IsoDate, format: Format): string | null;
}

const holidayByDate = new Map(publicHolidays.map((holiday) => [holiday.date, holiday]));

/** The same list gives the same calendar, so whatever is derived from it can be kept. */
export const calendarOf = weakMapMemoize((offDays: readonly OffDay[]): NamedCalendar => ({
  ...workCalendar([...holidayByDate.keys(), ...offDays.map(({ date }) => date)]),
  nameOf(date, format) {
    const holiday = holidayByDate.get(date);
    if (holiday) return format.text(holiday);
    const custom = offDays.find((offDay) => offDay.date === date);
    return custom ? custom.label || format.t('common.offDay') : null;
  },
}));
