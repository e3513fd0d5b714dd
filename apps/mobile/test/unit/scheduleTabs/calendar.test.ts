import type { OffDay } from '@chagok/contract';
import { describe, expect, test } from 'vitest';
import {
  agendasOf,
  processesIn,
  spokenAgenda,
} from '@/components/screens/schedule/calendar/agenda';
import {
  datesOf,
  firstDateOf,
  monthOf,
  nearestWorkMonth,
  weeksOf,
} from '@/components/screens/schedule/calendar/months';
import { formatFor } from '@/lib/i18n/format';
import { viewOf } from './viewOf';

const en = formatFor('en');
const on = (date: string, view = viewOf(), format = en) => agendasOf(view, [date], format)[0];
const ids = (entries: { process: { id: string } }[]) => entries.map(({ process }) => process.id);

describe('months', () => {
  test('the month before 31 March is February, with 28 days', () => {
    const dates = datesOf(monthOf('2027-03-31') - 1);
    expect([dates[0], dates.at(-1), dates.length]).toEqual(['2027-02-01', '2027-02-28', 28]);
  });

  test('every month from 2020 to 2099 follows the last, with each date under its weekday', () => {
    let expected = Date.UTC(2020, 0, 1);
    for (let month = monthOf('2020-01-31'); month <= monthOf('2099-12-01'); month++) {
      for (const week of weeksOf(datesOf(month).map((date) => ({ date })))) {
        expect(week.some(Boolean)).toBe(true);
        week.forEach((cell, column) => {
          if (!cell) return;
          expect([Date.parse(cell.date), column]).toEqual([
            expected,
            new Date(expected).getUTCDay(),
          ]);
          expected += 86_400_000;
        });
      }
    }
    expect(expected).toBe(Date.UTC(2100, 0, 1));
  });

  test.each([
    ['before the plan', '2027-01-06', '2027-04-01'],
    ['during it', '2027-05-31', '2027-05-01'],
    ['in a gap before a far pin', '2027-08-15', '2030-06-01'],
    ['after it', '2033-01-01', '2030-06-01'],
  ])('%s, it opens on the nearest month with work', (_, today, first) => {
    const { processes } = viewOf({
      edits: [{ type: 'pin', id: 'kitchen', date: '2030-06-10' }],
    }).schedule;
    expect(firstDateOf(nearestWorkMonth(processes, monthOf(today)))).toBe(first);
  });
});

describe('a day', () => {
  test('work steps over a holiday, and its days are counted without it', () => {
    expect(on('2027-05-05')).toMatchObject({ isOff: true, offName: "Children's Day", work: [] });
    expect(on('2027-05-06').work).toMatchObject([{ number: 3, nth: 2, total: 3 }]);
  });

  test('a wait covers the days between the work and the day on which the next may start', () => {
    const days = agendasOf(viewOf(), ['2027-05-07', '2027-05-08', '2027-05-09', '2027-05-10'], en);
    expect(days.map(({ waits }) => ids(waits))).toEqual([[], ['tiling'], ['tiling'], []]);
    expect(days.map(({ endedWaits }) => ids(endedWaits))).toEqual([[], [], [], ['tiling']]);
  });

  test('a pinned Sunday has that work, and a risky start is marked', () => {
    const view = viewOf({ edits: [{ type: 'pin', id: 'wallpaper', date: '2027-05-09' }] });
    expect(spokenAgenda(on('2027-05-09', view), false, en)).toBe(
      'Sunday 9 May 2027, Weekend, Wallpaper, Wait after Tiling',
    );
    const risky = viewOf({ edits: [{ type: 'pin', id: 'flooring', date: '2027-05-12' }] });
    expect(spokenAgenda(on('2027-05-12', risky), false, en)).toBe(
      'Wednesday 12 May 2027, Flooring, Has a warning, Wait after Wallpaper',
    );
  });

  test('its label has today, a custom off day and move-in', () => {
    const offDays = [{ date: '2027-06-01', label: '승강기 점검' }] as OffDay[];
    const ko = formatFor('ko');
    const agenda = on('2027-06-01', viewOf({ offDays, moveInDate: '2027-06-01' }), ko);
    expect(spokenAgenda(agenda, true, ko)).toBe('2027년 6월 1일 화요일, 오늘, 승강기 점검, 입주');
  });

  test("a month's legend has its work and what must be ordered in it, once each", () => {
    const april = agendasOf(viewOf(), datesOf(monthOf('2027-04-01')), en);
    expect(ids(on('2027-04-27').orders)).toContain('tiling');
    expect(ids(processesIn(april)).slice(0, 3)).toEqual(['demolition', 'waterproofing', 'tiling']);
    expect(ids(processesIn(april))).toContain('kitchen');
  });
});
