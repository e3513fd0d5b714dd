import { starterSets } from '@chagok/scheduler';
import { describe, expect, test } from 'vitest';
import { previewPin } from '@/components/screens/schedule/bars/pinPreview';
import { workPattern } from '@/components/screens/schedule/bars/rows';
import { agendasOf } from '@/components/screens/schedule/calendar/agenda';
import { dayMarks } from '@/components/screens/schedule/calendar/dayMarks';
import { foldedWork, openWork } from '@/components/screens/schedule/timeline/folding';
import { freshInSight } from '@/components/screens/schedule/timeline/rowsInSight';
import { timelineItem } from '@/components/screens/schedule/timeline/timelineItem';
import { holdOf } from '@/lib/schedule/holdOf';
import { en, ko, pin, viewOf } from '../schedule/support';

const TODAY = '2027-01-06';
const find = (view, id) => view.schedule.processes.find((it) => it.id === id);
const row = (view, id, format = en) => timelineItem(find(view, id), false, { view, format });
const day = (view, date) => agendasOf(view, [date], en)[0];
const ids = (processes) => processes.map(({ id }) => id);
const crew = (id, choices) => ({ type: 'crew', id, choices });
const flexible = { type: 'plan', arrangement: 'flexible' };
const place = (starts) => ({ type: 'place', starts, sharesDays: true });

describe('folding', () => {
  // 8–9, 10 and 11 March (curing until the 14th), then 15–16 and 17–19 March, and 22 March.
  const { processes } = viewOf([
    'demolition',
    'plumbing',
    'waterproofing',
    'electrical',
    'carpentry',
    'kitchen',
  ]).schedule;
  const withDone = (count) =>
    processes.map((it, index) => (index < count ? { ...it, status: 'done' } : it));

  test('work folds once it is over, but not while it cures or on its last day', () => {
    expect(foldedWork(withDone(3), '2027-03-13')).toEqual([]);
    const three = ['demolition', 'plumbing', 'waterproofing'];
    expect(ids(foldedWork(withDone(3), '2027-03-14'))).toEqual(three);
    expect(ids(foldedWork(withDone(4), '2027-03-16'))).toEqual(three);
  });

  test('a finished plan shows whole', () => {
    expect(foldedWork(withDone(6), '2027-04-01')).toEqual([]);
  });

  test('tasks are open for today’s work and the next', () => {
    expect(ids(openWork(processes, TODAY))).toEqual(['demolition']);
    expect(ids(openWork(withDone(3), '2027-03-15'))).toEqual(['electrical', 'carpentry']);
  });
});

describe('gaps', () => {
  test('no gap speaks of a cure that outlasts the start of the row beneath it', () => {
    const view = viewOf(starterSets.wholeHome, pin('electrical', '2027-03-11'));
    expect(find(view, 'waterproofing').waitUntil).toBe('2027-03-18');
    expect(find(view, 'carpentry').start).toBe('2027-03-15');
    expect(row(view, 'electrical').gap).toBe('');
  });

  test('a wait that other trades use names the work that has to sit it out', () => {
    const view = viewOf(starterSets.wholeHome, pin('electrical', '2027-03-11'));
    expect(row(view, 'waterproofing').wait).toMatch(/; Tiling may follow from Thu.18.Mar$/);
    expect(row(view, 'waterproofing', ko).wait).toMatch(/타일은 3월.18일.*부터 가능$/);
    expect(row(view, 'tiling').wait).toContain('work may follow from');
  });

  test('a row is not joined to one that shares a day only with work further up', () => {
    const view = viewOf(['demolition', 'tiling', 'wallpaper'], pin('wallpaper', '2027-03-08'));
    expect(row(view, 'tiling')).toMatchObject({ isShared: false, joinsNext: false });
  });

  test('a day with a crew on it is not free', () => {
    const view = viewOf(
      ['carpentry', 'middle_door', 'cleaning'],
      flexible,
      { type: 'workDays', id: 'carpentry', workDays: 5 },
      pin('middle_door', '2027-03-09'),
      pin('cleaning', '2027-03-16'),
    );
    expect(row(view, 'middle_door').notes).toBe('On site with Carpentry');
    expect(row(view, 'middle_door').gap).toBe('1 free work day before the next date');
  });
});

describe('a flexible plan', () => {
  const view = viewOf(
    ['waterproofing', 'aircon_piping', 'electrical', 'tiling'],
    place({
      waterproofing: '2027-03-08',
      aircon_piping: '2027-03-09',
      electrical: '2027-03-09',
      tiling: '2027-03-11',
    }),
  );

  test('rows that share a day are joined, and the day names both trades', () => {
    expect(row(view, 'aircon_piping')).toMatchObject({ isShared: true, joinsNext: true });
    expect(row(view, 'electrical')).toMatchObject({ isShared: true, joinsNext: false });
    expect(row(view, 'tiling').isShared).toBe(false);
    const { trades } = dayMarks(day(view, '2027-03-09'), TODAY, ko);
    expect(trades.map(({ name }) => name)).toEqual(['에어컨', '전기']);
  });

  test('a row says what holds it, when that is not the row above', () => {
    const held = viewOf(
      ['waterproofing', 'aircon_piping', 'tiling'],
      place({ waterproofing: '2027-03-08', aircon_piping: '2027-03-09', tiling: '2027-03-11' }),
    );
    expect(row(held, 'tiling').notes).toBe('Waterproofing cures first');
    expect(row(held, 'tiling', ko).notes).toBe('방수층 양생 후에 시작');
    expect(row(held, 'aircon_piping').gap).toBe('');
  });

  test('work that needs the flat to itself is named', () => {
    const alone = viewOf(['film', 'middle_door'], flexible, crew('film', { worksAlone: true }));
    expect(holdOf(find(alone, 'middle_door'), alone, en)?.by.id).toBe('film');
  });

  test('a held bar keeps its row while it passes others', () => {
    const preview = previewPin(view, 'aircon_piping', '2027-03-25');
    expect(ids(preview.processes)).toEqual(ids(view.schedule.processes));
    expect(preview).toMatchObject({ row: 1, process: { start: '2027-03-25' } });
  });
});

describe('a crew’s own days', () => {
  test('a Saturday that it works is drawn and named, and no other crew gains it', () => {
    const view = viewOf(
      ['tiling'],
      pin('tiling', '2027-03-11'),
      crew('tiling', { worksSaturdays: true }),
    );
    expect(workPattern(find(view, 'tiling'), view.calendar)).toBe('###');
    expect(row(view, 'tiling').notes).toBe('Works on Sat 13 Mar');
    expect(day(view, '2027-03-13')).toMatchObject({
      isOff: true,
      isRisky: true,
      work: [{ nth: 3 }],
    });
    expect(day(view, '2027-03-11').isRisky).toBe(false);
  });

  test('a day away is a hole in its bar and its calendar', () => {
    const view = viewOf(['carpentry'], crew('carpentry', { awayDates: ['2027-03-09'] }));
    expect(workPattern(find(view, 'carpentry'), view.calendar)).toBe('#-##');
    expect(row(view, 'carpentry').notes).toBe('The crew is away on Tue 9 Mar');
    expect(day(view, '2027-03-09')).toMatchObject({ work: [], away: [{ number: 1 }] });
  });

  test('a short visit shows its time', () => {
    const view = viewOf(['kitchen'], crew('kitchen', { shortVisit: true }));
    find(view, 'kitchen').visitTime = '14:30';
    expect(row(view, 'kitchen').when).toBe('Mon 8 Mar · 14:30 · Short visit');
    expect(dayMarks(day(view, '2027-03-08'), TODAY, en).trades[0].name).toBe('Kitchen\n14:30');
  });
});

test.each([
  ['before the start', '2027-03-08', '2027-03-05', true],
  ['a year late', '2027-03-08', '2028-03-10', true],
  ['months on, in the same year', '2027-03-08', '2027-11-10', false],
  ['just over New Year', '2027-12-27', '2028-01-10', false],
])('whether a pin %s is marked as a likely slip', (_, startDate, date, isStray) => {
  const view = viewOf(['demolition', 'kitchen'], { type: 'plan', startDate }, pin('kitchen', date));
  expect(row(view, 'kitchen').isStray).toBe(isStray);
});

test('rows out of sight lag behind a reordering, and no process is listed twice', () => {
  const rowsOf = (ids) => [...ids].map((id) => ({ process: { id } }));
  const [fresh, stale] = [rowsOf('ahbcdefgi'), rowsOf('abcdefghi')];
  const rows = freshInSight(fresh, stale, null);
  expect(rows.map((row) => row?.process.id ?? '-').join('')).toBe('ahbcdeg-i');
  expect(rows[0]).toBe(fresh[0]);
  expect(rows[8]).toBe(stale[8]);
});
