import { describe, expect, test } from 'vitest';
import {
  acceptRisks,
  cureEntered,
  earliestSafeStart,
  findRisks,
  finishSooner,
  fixAll,
  isFixableByPin,
  runToEnd,
} from '../src';
import {
  calendar,
  edit,
  get,
  order,
  pick,
  pin,
  risksIn,
  risksOf,
  scheduleOf,
  withDetails,
  withFacts,
} from './support';

const TODAY = '2027-03-01';
const planOf = (codes, arrangement = 'flexible') =>
  edit(scheduleOf(codes), { type: 'plan', arrangement });
const booked = (plan) => edit(plan, ...plan.processes.map(({ id, start }) => pin(id, start)));
const days = (id, workDays) => ({ type: 'workDays', id, workDays });
const safeDay = (plan, id, today) => earliestSafeStart(plan, get(plan, id), calendar, today);
const openRisks = (plan, today) =>
  findRisks(plan, calendar, today)
    .filter(({ settled }) => !settled)
    .map((it) => `${it.process.id} ${it.kind} ${it.other.id}`);

describe('a flexible plan whose crews are all booked', () => {
  const plan = booked(
    planOf([
      'tiling',
      'wallpaper',
      'flooring',
      'kitchen',
      'built_ins',
      'lighting',
      'silicone',
      'cleaning',
    ]),
  );

  // These two have no rule about the kitchen, so they may fill a day before it.
  const chainOf = (it) => order(it).filter((id) => id !== 'lighting' && id !== 'built_ins');

  test.each([1, 2, 3, 4, 5])('"Fix all" clears a slip of %i days, and keeps the order', (slip) => {
    for (const { id, workDays } of plan.processes) {
      const slipped = edit(plan, days(id, workDays + slip));
      const fixed = edit(slipped, ...fixAll(slipped, calendar, TODAY).edits);
      expect([risksIn(fixed).filter(isFixableByPin), chainOf(fixed)]).toEqual([[], chainOf(plan)]);
    }
  });

  test('the earliest safe day gives that process no warning', () => {
    for (const slip of [1, 2, 3, 4, 5]) {
      const slipped = edit(plan, days('wallpaper', 2 + slip));
      const moved = edit(slipped, pin('flooring', safeDay(slipped, 'flooring', TODAY)));
      expect(risksOf(moved).filter((it) => it.startsWith('flooring'))).toEqual([]);
    }
  });
});

test('forgotten work keeps off a real cure, though the cured work needed it', () => {
  const cured = withFacts(planOf(['waterproofing']), 'waterproofing', '2027-03-08', '2027-03-08');
  expect(get(edit(cured, pick('plumbing')), 'plumbing').start).toBe('2027-03-11');
});

describe.each(['inOrder', 'flexible'])('%s', (arrangement) => {
  // Planned for the 8th, with tiling on the 11th.
  const overrun = withFacts(
    planOf(['waterproofing', 'tiling', 'film'], arrangement),
    'waterproofing',
    '2027-03-08',
  );

  test('a cure has not begun while its work runs over', () => {
    expect(openRisks(overrun, '2027-03-08')).toEqual([]);
    expect(openRisks(overrun, '2027-03-11')).toEqual(['tiling short_wait waterproofing']);
    expect(safeDay(overrun, 'tiling', '2027-03-11')).toBe('2027-03-15');
    const fixed = edit(overrun, ...fixAll(overrun, calendar, '2027-03-11').edits);
    expect(openRisks(fixed, '2027-03-11')).toEqual([]);
    expect(openRisks(acceptRisks(overrun, calendar, '2027-03-10'), '2027-03-11')).toEqual([]);
  });

  test('a start is asked about if it is today, in a real cure that was not accepted', () => {
    const asks = (plan, today, report = { type: 'startedToday' }, id = 'tiling') =>
      cureEntered(plan, get(plan, id), report, calendar, today)?.other.id;
    const inProgress = { type: 'asPlanned', status: 'doing' };
    const cured = withFacts(overrun, 'waterproofing', '2027-03-08', '2027-03-08');
    expect([
      asks(overrun, '2027-03-11'),
      asks(overrun, '2027-03-11', inProgress),
      asks(overrun, '2027-03-16'),
      asks(cured, '2027-03-09', inProgress),
    ]).toEqual(Array(4).fill('waterproofing'));
    expect([
      asks(cured, '2027-03-11'),
      asks(overrun, '2027-03-12', inProgress),
      asks(overrun, '2027-03-11', undefined, 'film'),
      asks(acceptRisks(overrun, calendar, '2027-03-10'), '2027-03-11'),
      asks(planOf(['waterproofing', 'tiling'], arrangement), '2027-03-09'),
    ]).toEqual(Array(5).fill(undefined));
  });

  test('no offer brings work onto it', () => {
    const schedule = edit(
      withDetails(overrun, 'tiling', { orderedOn: TODAY }),
      pin('tiling', '2027-03-24'),
      { type: 'plan', arrangement: 'flexible' },
      pin('tiling', null),
    );
    const [offer] = runToEnd(
      finishSooner({ stored: schedule, schedule, calendar, today: '2027-03-11' }),
    );
    expect(get(offer.result, 'tiling').start).toBe('2027-03-15');
  });

  test('an accepted wait does not hide a real cure that came later', () => {
    const wait = { type: 'wait', id: 'plumbing', wait: { waitDays: 20 } };
    const plan = edit(
      planOf(['plumbing', 'waterproofing', 'tiling'], arrangement),
      pin('waterproofing', '2027-03-09'),
      pin('tiling', '2027-03-15'),
      wait,
    );
    const accepted = acceptRisks(plan, calendar);
    expect(openRisks(withFacts(accepted, 'waterproofing', '2027-03-09', '2027-03-09'))).toEqual([]);
    expect(openRisks(withFacts(accepted, 'waterproofing', '2027-03-09', '2027-03-13'))).toEqual([
      'tiling short_wait waterproofing',
    ]);
  });
});
