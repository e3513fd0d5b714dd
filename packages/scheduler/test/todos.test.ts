import { describe, expect, test } from 'vitest';
import {
  deadlinesOf,
  editSchedule,
  isOpenOn,
  publicHolidays,
  tasksByDate,
  tasksOf,
  todosOf,
  urgencyOf,
  workCalendar,
} from '../src';

const calendar = workCalendar(publicHolidays.map(({ date }) => date));

/** From Mon 22 March, with each code as its id. */
function plan(codes, fields = {}, records = {}) {
  const picks = codes.map((code) => ({ type: 'pick', id: code, code }));
  const empty = { startDate: '2027-03-22', areaM2: 84, processes: [] };
  const { processes } = editSchedule(empty, picks, calendar);
  return {
    processes: processes.map((process) => ({ ...process, ...fields[process.id] })),
    ticks: [],
    payments: [],
    ...records,
  };
}

const openOn = (sources, day) =>
  deadlinesOf(sources, calendar)
    .filter((todo) => isOpenOn(todo, day))
    .map(({ key, date }) => `${date.slice(5)} ${key}`);

describe('paperwork', () => {
  test('is neither brought forward nor ended by a measuring visit', () => {
    const sources = plan(['wallpaper']);
    const day = { start: '2027-02-22', end: '2027-02-22', waitUntil: '2027-02-22' };
    for (const status of ['todo', 'done']) {
      const visit = {
        ...sources.processes[0],
        ...day,
        id: 'visit',
        code: 'own',
        shortVisit: true,
        status,
      };
      const measured = { ...sources, processes: [visit, ...sources.processes] };
      expect(openOn(measured, '2027-03-01')).toEqual(openOn(sources, '2027-03-01'));
    }
  });

  test('is counted back from the first day on site', () => {
    expect(openOn(plan(['wallpaper']), '2027-03-01')).toEqual([
      '03-10 askOffice',
      '03-12 consent',
      '03-15 notice',
    ]);
  });

  test('puts the consent before a permit, which takes ten work days', () => {
    expect(openOn(plan(['demolition', 'extension']), '2027-03-01')).toEqual([
      '03-03 askOffice',
      '03-05 consent',
      '03-08 permit',
      '03-15 notice',
    ]);
  });

  test('is left to the processes of a plan that holds it', () => {
    expect(openOn(plan(['consent', 'permit', 'demolition']), '2027-03-01')).toEqual([]);
  });

  test('is gone once the work has begun, or should have', () => {
    expect(openOn(plan(['wallpaper'], { wallpaper: { status: 'doing' } }), '2027-03-20')).toEqual(
      [],
    );
    expect(openOn(plan(['wallpaper']), '2027-03-23')).toEqual([]);
  });
});

describe('a made-to-measure item', () => {
  const ticks = ['askOffice', 'consent', 'notice'].map((key) => ({ key }));

  test('is measured, then ordered, and a late order stands for both', () => {
    const windows = plan(['windows'], {}, { ticks });
    expect(openOn(windows, '2027-03-01')).toEqual(['03-03 measure:windows', '03-08 order:windows']);
    expect(openOn(windows, '2027-03-09')).toEqual(['03-08 order:windows']);
  });

  test('asks for nothing once it is ordered', () => {
    const windows = plan(['windows'], { windows: { orderedOn: '2027-03-01' } }, { ticks });
    expect(openOn(windows, '2027-03-01')).toEqual([]);
  });

  test('is late only if the plan was there before its day', () => {
    const order = deadlinesOf(plan(['windows']), calendar).find(({ kind }) => kind === 'order');
    expect(
      ['03-01', '03-05', '03-08', '03-09'].map((day) =>
        urgencyOf(order, `2027-${day}`, '2027-03-01'),
      ),
    ).toEqual(['later', 'soon', 'today', 'late']);
    expect(urgencyOf(order, '2027-03-10', '2027-03-09')).toBe('now');
  });
});

test('a dated payment stays due until it is paid, and goes with its process', () => {
  const payment = (id, fields) => ({ id, processId: 'film', date: '2027-03-24', ...fields });
  const payments = [
    payment('due', { isPaid: false }),
    payment('paid', { isPaid: true }),
    payment('undated', { isPaid: false, date: null }),
    payment('orphan', { isPaid: false, processId: 'removed' }),
  ];
  const film = plan(['film'], { film: { status: 'done' } }, { payments });
  expect(openOn(film, '2027-06-01')).toEqual(['03-24 payment:due']);
});

describe('tasks', () => {
  test('that take minutes share a day with real work', () => {
    const [tiling] = plan(['tiling']).processes;
    const days = [...tasksByDate(tiling, calendar).values()];
    expect(days.map((tasks) => tasks.map(({ en }) => en.split(' ', 3).join(' ')))).toEqual([
      ['Confirm that any', 'Check quantities and', 'Tile the walls'],
      ['Tile the floors'],
      ['Fill the joints'],
    ]);
  });

  test('of a second visit repeat none of the first', () => {
    const first = tasksOf({ code: 'electrical', secondVisit: false });
    const second = tasksOf({ code: 'electrical', secondVisit: true });
    expect(second).not.toEqual([]);
    expect(second.filter((task) => first.includes(task))).toEqual([]);
  });

  test('keep their ticks when the dates move', () => {
    const moved = { film: { start: '2027-04-05', end: '2027-04-06' } };
    const todos = todosOf(plan(['film'], moved, { ticks: [{ key: 'task:film:0' }] }), calendar);
    expect(todos.filter(({ isDone }) => isDone)).toMatchObject([{ date: '2027-04-05' }]);
  });
});
