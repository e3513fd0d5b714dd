import type { Localized } from './catalogue';
import table from './data/holidays-kr.json';
import type { IsoDate } from './days';

export interface Holiday extends Localized {
  date: IsoDate;
}

export const publicHolidays: readonly Holiday[] = table.holidays;

/** Outside `first` to `last` only weekends are off. Years after `lastGazetted` are projected. */
export const holidayYears = {
  first: Math.min(...publicHolidays.map(({ date }) => Number(date.slice(0, 4)))),
  lastGazetted: table.lastGazettedYear,
  last: table.lastYear,
};
