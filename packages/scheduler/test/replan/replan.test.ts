import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, ImpossiblePinError, replan, replanInSlices, workCalendar } from '../../src';
import cases from '../cases/replan.json';
import { largeCases } from './largeCase';
import { offDaysOf, refereeFor } from './referee';

const calendarOf = (input) => workCalendar(offDaysOf(input));
const solve = (input) => replan(input, calendarOf(input));
const judged = (input) => refereeFor(input).judge(solve(input));
const startsOf = (input) => Object.fromEntries(solve(input).map(({ id, start }) => [id, start]));

const process = (id, start, fields = {}) => ({
  id,
  start,
  workDays: 1,
  waitDays: 0,
  waitIsCalendar: true,
  fixed: false,
  short: false,
  notBefore: null,
  worksSaturdays: false,
  unavailable: [],
  mustFollow: [],
  staysAfter: [],
  sharesDayWith: [],
  waitKeepsOut: [],
  ...fields,
});
const soonest = (...processes) => ({ goal: 'soonest', startDate: '2027-03-08', processes });

test('every reference case gets valid dates as good as the proved best', () => {
  cases.forEach((input, index) => {
    expect(judged(input), `case ${index}`).toMatchObject({ faults: [], ...input.best });
  });
});

test('an answer that is replanned stays as it is', () => {
  for (const input of cases) {
    const processes = solve(input);
    expect(solve({ ...input, processes })).toEqual(processes);
  }
});

describe('with any rules between a few processes', () => {
  const IDS = ['a', 'b', 'c', 'd'];
  const anyDate = fc.nat(11).map((days) => addDays('2027-04-28', days));
  const rarely = (value, otherwise) =>
    fc.oneof({ weight: 1, arbitrary: value }, { weight: 3, arbitrary: fc.constant(otherwise) });
  const anyProcess = (id, index) =>
    fc.record({
      id: fc.constant(id),
      start: anyDate,
      workDays: fc.integer({ min: 1, max: 3 }),
      waitDays: fc.constantFrom(0, 1, 3),
      waitIsCalendar: fc.boolean(),
      fixed: rarely(fc.constant(true), false),
      short: rarely(fc.constant(true), false),
      notBefore: rarely(anyDate, null),
      worksSaturdays: fc.boolean(),
      unavailable: fc.array(anyDate, { maxLength: 2 }),
      mustFollow: rarely(fc.subarray(IDS.slice(0, index)), []),
      staysAfter: fc.subarray(IDS.slice(0, index)),
      sharesDayWith: fc.subarray(IDS.slice(0, index)),
      waitKeepsOut: fc.subarray(IDS.filter((other) => other !== id)),
    });
  const bothWays = (processes) =>
    processes.map((it) => {
      const others = processes.filter(({ sharesDayWith }) => sharesDayWith.includes(it.id));
      return { ...it, sharesDayWith: [...it.sharesDayWith, ...others.map(({ id }) => id)] };
    });
  const anyInput = fc.record({
    goal: fc.constantFrom('soonest', 'fewestMoves'),
    startDate: fc.constant('2027-04-28'),
    processes: fc.tuple(...IDS.map(anyProcess)).map(bothWays),
  });

  test('it matches trying every date, in ties and in finding none', () => {
    fc.assert(
      fc.property(anyInput, (input) => {
        const best = refereeFor(input).bestWithin(55);
        if (best) expect(judged(input)).toEqual({ faults: [], ...best });
        else expect(() => solve(input)).toThrow(ImpossiblePinError);
      }),
      { seed: 20270106, numRuns: 500, unbiased: true },
    );
  });
});

test('work that does not hold up the finish keeps its date', () => {
  const input = soonest(
    process('tiles', '2027-03-10', { waitDays: 4 }),
    process('lights', '2027-03-11'),
  );
  expect(startsOf(input)).toEqual({ tiles: '2027-03-08', lights: '2027-03-11' });
});

test('fixed work holds up others by the dates that it really had', () => {
  const keptDates = { start: '2027-03-08', end: '2027-03-14', waitUntil: '2027-03-17' };
  const input = soonest(
    process('tiles', '2027-03-08', { fixed: true, keptDates }),
    process('bath', '2027-03-25', { mustFollow: ['tiles'] }),
  );
  expect(solve(input)).toMatchObject([keptDates, { start: '2027-03-17' }]);
});

test('work that is now after the pin that needs it is brought before it', () => {
  const input = soonest(
    process('tiles', '2027-03-12'),
    process('bath', '2027-03-11', { fixed: true, mustFollow: ['tiles'] }),
    process('cleaning', '2027-03-19', { fixed: true }),
  );
  expect(startsOf(input)).toMatchObject({ tiles: '2027-03-08' });
});

test('the pin that cannot be kept is named, among others that can', () => {
  const input = soonest(
    process('wiring', '2027-03-08'),
    process('tiles', '2027-03-09', { workDays: 3, waitDays: 3 }),
    process('lights', '2027-03-12', { fixed: true, mustFollow: ['wiring'] }),
    process('bath', '2027-03-13', { fixed: true, mustFollow: ['tiles'] }),
    process('cleaning', '2027-03-30', { fixed: true, mustFollow: ['tiles', 'wiring'] }),
  );
  expect(startsOf(input)).toMatchObject({ tiles: '2027-03-08', wiring: '2027-03-11' });
  input.processes[0].workDays = 2;
  expect(() => solve(input)).toThrow(expect.objectContaining({ pinId: 'bath' }));
});

test('no processes have no dates, and processes that follow each other are refused', () => {
  expect(solve(soonest())).toEqual([]);
  const circle = soonest(
    process('a', '2027-03-08', { mustFollow: ['b'] }),
    process('b', '2027-03-09', { mustFollow: ['a'] }),
  );
  expect(() => solve(circle)).toThrow('a would have to follow itself');
});

describe('100 processes', () => {
  test('are ready sooner than one after another', () => {
    for (const input of largeCases(cases, ['soonest'])) {
      const present = refereeFor(input).judge(input.processes);
      const { faults, readyDay } = judged(input);
      expect([present.faults, faults]).toEqual([[], []]);
      expect(readyDay < present.readyDay).toBe(true);
    }
  });

  test('are mended after a slip without calling every crew', () => {
    for (const input of largeCases(cases, ['fewestMoves'])) {
      const { faults, moves } = judged(input);
      expect(faults).toEqual([]);
      expect(moves).toBeLessThan(99);
    }
  });

  test('take a bounded number of slices, and other searches in between change nothing', () => {
    const [input] = largeCases(cases);
    const work = replanInSlices(input, calendarOf(input));
    let step = work.next();
    let slices = 0;
    for (; !step.done; step = work.next()) if (slices++ % 100 === 0) solve(cases[0]);
    expect(step.value).toEqual(solve(input));
    expect(slices).toBeGreaterThan(100);
    expect(slices).toBeLessThan(3000);
  });
});
