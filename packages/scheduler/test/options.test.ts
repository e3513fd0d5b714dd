import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  acceptRisks,
  addDays,
  copySchedule,
  editSchedule,
  emptySchedule,
  findRisks,
  optionDifferences,
  toDate,
  toDay,
  withPinsAlong,
  workCalendar,
} from '../src';

const calendar = workCalendar([]);
const TODAY = '2027-01-06';
const CODES = ['demolition', 'electrical', 'carpentry', 'wallpaper', 'flooring'];
const NEW_IDS = new Map(CODES.map((code) => [code, code.toUpperCase()]));
const pin = (id, date) => ({ type: 'pin', id, date });
const edited = (schedule, ...edits) => editSchedule(schedule, edits, calendar);
const startsOf = ({ processes }) => processes.map(({ start }) => start);

describe.each(['inOrder', 'flexible'])('arranged %s', (arrangement) => {
  const planOf = (...edits) =>
    edited(
      emptySchedule({ startDate: '2027-03-08', areaM2: 84 }),
      ...CODES.map((code) => ({ type: 'pick', id: code, code })),
      { type: 'plan', arrangement },
      ...edits,
    );

  test('a copy of work that began early starts on the plan’s first day', () => {
    const plan = planOf();
    const early = { status: 'done', start: '2027-03-02', end: '2027-03-02' };
    const processes = plan.processes.with(0, { ...plan.processes[0], ...early });
    const copy = copySchedule({ ...plan, processes }, NEW_IDS, calendar, '2027-03-04');
    expect([startsOf(copy)[0], findRisks(copy, calendar)]).toEqual(['2027-03-08', []]);
  });

  test('a copy has the same dates, and its pairs and accepted warnings under new ids', () => {
    const risky = planOf(
      { type: 'pair', id: 'carpentry', otherId: 'electrical', paired: true },
      pin('flooring', '2027-03-19'),
    );
    const plan = acceptRisks(risky, calendar);
    const copy = copySchedule(plan, NEW_IDS, calendar, TODAY);
    expect(startsOf(copy)).toEqual(startsOf(plan));
    expect(copy.processes[2].sharesDayWith).toEqual(['ELECTRICAL']);
    expect(findRisks(copy, calendar)).toMatchObject([{ kind: 'short_wait', settled: true }]);
  });

  test('a copy of a plan under way starts today, with nothing done and no past pins', () => {
    const plan = planOf(pin('electrical', '2027-03-10'), pin('flooring', '2027-04-19'));
    const [first, ...rest] = plan.processes;
    const facts = { status: 'done', actualStart: first.start, actualEnd: first.end };
    const done = { ...first, ...facts, paidKrw: 9, orderedOn: TODAY, estimateKrw: 100 };
    const underWay = { ...plan, processes: [done, ...rest] };
    const copy = copySchedule(underWay, NEW_IDS, calendar, '2027-03-15');
    expect(startsOf(copy).join(' ')).toBe('2027-03-15 2027-03-17 2027-03-19 2027-03-24 2027-04-19');
    expect(copy.processes[0]).toMatchObject({
      status: 'todo',
      actualEnd: null,
      paidKrw: 0,
      orderedOn: null,
      estimateKrw: 100,
    });
    expect(copy.processes.flatMap(({ pinnedStart }) => pinnedStart ?? [])).toEqual(['2027-04-19']);
  });

  const startingOn = (plan, startDate) =>
    withPinsAlong(plan, { type: 'plan', startDate }, calendar, TODAY);

  test.each([
    ['stays while there is room', '2027-04-19', []],
    ['moves when work runs into it', '2027-03-22', [['flooring', '2027-03-29']]],
  ])('a later start takes along the pin that it passes; the next %s', (_, booked, others) => {
    const plan = planOf(pin('electrical', '2027-03-10'), pin('flooring', booked));
    const { moves, edits } = startingOn(plan, '2027-03-15');
    expect(moves.map(({ process, to }) => [process.id, to])).toEqual([
      ['electrical', '2027-03-17'],
      ...others,
    ]);
    expect(findRisks(edited(plan, ...edits), calendar)).toEqual([]);
    expect(startingOn(plan, '2027-03-01').moves).toEqual([]);
  });

  test('moving the pins along keeps the order, and leaves nothing early or at risk', () => {
    const slack = fc.array(fc.option(fc.nat(9), { freq: 2 }), { minLength: 5, maxLength: 5 });
    fc.assert(
      fc.property(slack, fc.integer({ min: 1, max: 40 }), (days, delay) => {
        const plan = CODES.reduce((current, id, index) => {
          if (days[index] === null) return current;
          const day = calendar.addWorkDays(toDay(current.processes[index].start), days[index]);
          return edited(current, pin(id, toDate(day)));
        }, planOf());
        const startDate = addDays(plan.startDate, delay);
        const moved = edited(plan, ...startingOn(plan, startDate).edits);
        expect(moved.processes.map(({ id }) => id)).toEqual(CODES);
        expect(startsOf(moved).filter((start) => start < startDate)).toEqual([]);
        expect(findRisks(moved, calendar)).toEqual([]);
      }),
      { seed: 2027, numRuns: 150 },
    );
  });

  test('options differ by what was chosen, and not by the dates that follow', () => {
    const other = planOf(
      { type: 'workDays', id: 'demolition', workDays: 4 },
      { type: 'remove', id: 'carpentry' },
      { type: 'pick', id: 'film', code: 'film' },
    );
    expect(
      optionDifferences(planOf().processes, other.processes).map(({ sides, fields }) => [
        ...sides.map((process) => process?.code),
        ...fields,
      ]),
    ).toEqual([
      ['demolition', 'demolition', 'workDays'],
      ['carpentry', undefined],
      [undefined, 'film'],
    ]);
  });
});
