import { describe, expect, test } from 'vitest';
import {
  catalogue,
  holidayYears,
  needs,
  PAPERWORK_CODES,
  publicHolidays,
  starterSets,
  toDay,
} from '../src';
import { calendar, datesOf, edit, get, own, pin, scheduleOf } from './support';

const from = (startDate, ...edits) => edit(scheduleOf([], { startDate }), ...edits);
const wait = (id, waitDays, waitIsCalendar) => ({
  type: 'wait',
  id,
  wait: { waitDays, waitIsCalendar },
});

test('work days are counted between any two days', () => {
  const first = toDay('2027-04-26');
  for (let from = first; from < first + 7; from += 1) {
    for (let to = from, count = 0; to < from + 30; count += Number(calendar.isWorkDay(to++))) {
      expect([calendar.workDaysBetween(from, to), calendar.workDaysBetween(to, from)]).toEqual([
        count,
        0,
      ]);
    }
  }
});

describe('faults that other schedulers shipped', () => {
  test.each([
    [true, '2027-03-15'],
    [false, '2027-03-16'],
  ])('a wait over a weekend (calendar days: %s) ends on %s', (isCalendar, start) => {
    const schedule = from(
      '2027-03-11',
      own('A', 2, null),
      own('B', 1, 'A'),
      wait('A', 2, isCalendar),
    );
    expect(get(schedule, 'B').start).toBe(start);
  });

  test('one job on a Sunday does not open it to all', () => {
    const schedule = from(
      '2027-03-08',
      own('A', 1, null),
      own('B', 2, 'A'),
      own('C', 1, 'B'),
      pin('B', '2027-03-14'),
    );
    expect(datesOf(schedule, 'B')).toBe('2027-03-14 2027-03-15');
    expect(get(schedule, 'C').start).toBe('2027-03-16');
  });

  test.each([
    ['2027-02-05', 2, '2027-02-10'],
    ['2027-06-04', 2, '2027-06-07'],
    ['2027-04-30', 3, '2027-05-06'],
    ['2027-07-16', 2, '2027-07-20'],
  ])('from %s, %i work days end on %s', (start, days, end) => {
    expect(get(from(start, own('A', days, null)), 'A').end).toBe(end);
  });

  test.each(['2027-02-29', '2027-13-01', '2027-3-1', ''])(
    '"%s" is refused, not rolled over',
    (date) => {
      expect(() => toDay(date)).toThrow(RangeError);
    },
  );
});

describe('the bundled tables', () => {
  test('the catalogue is in rank order, and a prerequisite always comes first', () => {
    catalogue.forEach((entry, index) => {
      const earlier = catalogue.slice(0, index);
      expect(entry.rank).toBeGreaterThan(earlier.at(-1)?.rank ?? 0);
      expect(earlier.map(({ code }) => code)).toEqual(expect.arrayContaining(entry.mustFollow));
      expect([entry.waitFor !== null, entry.whileWaiting !== null]).toEqual([
        entry.waitDays > 0,
        entry.waitDays > 0,
      ]);
    });
  });

  test('prerequisites count through trades that are not picked', () => {
    expect(needs('bathroom', 'waterproofing')).toBe(true);
    expect(needs('electrical', 'waterproofing')).toBe(false);
  });

  test('starter sets hold catalogue trades and no paperwork', () => {
    const onSite = catalogue
      .map(({ code }) => code)
      .filter((code) => !PAPERWORK_CODES.includes(code));
    expect(onSite).toEqual(expect.arrayContaining(Object.values(starterSets).flat()));
  });

  test('holidays are real, distinct dates in order, up to the stated last year', () => {
    const days = publicHolidays.map(({ date }) => toDay(date));
    expect(days).toEqual([...new Set(days)].sort((first, second) => first - second));
    expect(publicHolidays.at(-1).date).toBe(`${holidayYears.last}-12-25`);
  });
});
