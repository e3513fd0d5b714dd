import { describe, expect, test } from 'vitest';
import {
  acceptRisks,
  budgetSums,
  currentWork,
  explainLength,
  explainStart,
  firstDayOnSite,
  groupByStage,
  groupRisks,
  isOverdue,
  moveInOutlook,
  needsReview,
  noisyDates,
  openOrderDate,
  orderByDate,
  progressPercent,
  rearrange,
  spanOf,
  workCalendar,
} from '../src';
import {
  calendar,
  datesOf,
  edit,
  get,
  holidayDates,
  order,
  own,
  pick,
  pin,
  risksIn,
  risksOf,
  scheduleOf,
  withDetails,
  withFacts,
} from './support';

const FIVE = ['demolition', 'electrical', 'carpentry', 'wallpaper', 'flooring'];
const move = (id, by) => ({ type: 'move', id, by });
const visit = (id, code, afterId) => ({ type: 'add', id, code, name: '', workDays: 1, afterId });

describe('work days', () => {
  test('an override survives a change of area, and can be taken back', () => {
    const edited = edit(
      scheduleOf(FIVE),
      { type: 'workDays', id: 'carpentry', workDays: 2 },
      { type: 'plan', areaM2: 168 },
    );
    expect([get(edited, 'carpentry').workDays, get(edited, 'wallpaper').workDays]).toEqual([2, 4]);
    expect(explainLength(get(edited, 'carpentry'), 168)).toEqual({
      cause: 'edited',
      typicalDays: 6,
    });
    expect(explainLength(get(edited, 'wallpaper'), 168)).toEqual({
      cause: 'scaled',
      typicalDays: 2,
    });
    expect(
      get(edit(edited, { type: 'workDays', id: 'carpentry', workDays: null }), 'carpentry')
        .workDays,
    ).toBe(6);
  });
});

describe('order', () => {
  test('the floor before the wallpaper gives only reversed_order, and Restore order clears it', () => {
    const swapped = edit(scheduleOf(FIVE), move('flooring', -1));
    expect(order(swapped).slice(3)).toEqual(['flooring', 'wallpaper']);
    expect(risksOf(swapped)).toEqual(['flooring reversed_order wallpaper']);
    expect(edit(swapped, { type: 'restoreOrder', id: 'flooring' })).toEqual(scheduleOf(FIVE));
  });

  test('one process moved past several that need it is one cause', () => {
    const moved = edit(
      scheduleOf(FIVE),
      move('electrical', 1),
      move('electrical', 1),
      move('electrical', 1),
    );
    const groups = groupRisks(risksIn(moved));
    expect(groups.map(({ cause, risks }) => [cause.type, cause.process.id, risks.length])).toEqual([
      ['order', 'electrical', 3],
    ]);
  });

  test('a later pick lands in its usual place, also after a reordering', () => {
    const schedule = edit(
      scheduleOf(FIVE),
      move('flooring', -1),
      pick('lighting'),
      pick('plumbing'),
    );
    expect(order(schedule)).toEqual([
      'demolition',
      'plumbing',
      'electrical',
      'carpentry',
      'flooring',
      'wallpaper',
      'lighting',
    ]);
  });

  test('any number of insertions at one spot keep their order', () => {
    const ids = Array.from({ length: 40 }, (_, index) => `own${index}`);
    const schedule = edit(
      scheduleOf(['electrical', 'carpentry']),
      ...ids.map((id) => own(id, 1, 'electrical')),
    );
    expect(order(schedule)).toEqual(['electrical', ...ids.toReversed(), 'carpentry']);
  });

  test('a second visit needs only what is before it, and is needed only by what is after it', () => {
    const schedule = edit(scheduleOf(FIVE), visit('again', 'carpentry', 'wallpaper'));
    expect(risksOf(schedule)).toEqual([]);
    const early = edit(schedule, pin('flooring', get(schedule, 'wallpaper').waitUntil));
    expect(risksOf(early)).toContain('flooring short_wait again');
  });

  test('own work needs nothing, and the process after it needs it', () => {
    const schedule = edit(
      scheduleOf(['wallpaper', 'flooring']),
      own('blinds', 3, 'wallpaper'),
      pin('blinds', '2027-03-10'),
    );
    expect(risksOf(schedule)).toEqual([]);
    expect(risksOf(edit(schedule, pin('flooring', '2027-03-11')))).toContain(
      'flooring short_wait blinds',
    );
  });
});

describe('started and done work', () => {
  const started = withDetails(
    withDetails(scheduleOf(FIVE), 'demolition', { status: 'done' }),
    'electrical',
    { status: 'doing' },
  );

  test('keeps its dates when the start, the area or the off days change', () => {
    const shifted = edit(started, { type: 'plan', startDate: '2027-04-01', areaM2: 300 });
    const { processes } = rearrange(
      shifted,
      workCalendar([...holidayDates, '2027-03-09', '2027-03-10']),
    );
    expect(datesOf({ processes }, 'demolition')).toBe('2027-03-08 2027-03-09');
    expect(get({ processes }, 'electrical').start).toBe('2027-03-10');
  });

  test('an early finish pulls the rest forward, and its wait counts from the real day', () => {
    const done = withFacts(
      scheduleOf(['tiling', 'bathroom']),
      'tiling',
      '2027-03-08',
      '2027-03-09',
    );
    const early = rearrange(done, calendar);
    expect(get(early, 'tiling')).toMatchObject({
      end: '2027-03-09',
      waitUntil: '2027-03-12',
      workDays: 2,
    });
    expect(get(early, 'bathroom').start).toBe('2027-03-12');
  });

  test('a finish on a Saturday is kept, and a pin cannot move started work', () => {
    const done = withFacts(started, 'demolition', '2027-03-08', '2027-03-13');
    expect(datesOf(edit(done, pin('demolition', '2027-03-15')), 'demolition')).toBe(
      '2027-03-08 2027-03-13',
    );
  });

  test('a late start moves the rest', () => {
    const late = rearrange(withFacts(started, 'electrical', '2027-03-12'), calendar);
    expect(get(late, 'carpentry').start).toBe('2027-03-16');
  });

  test('progress rounds down, and overdue work is found', () => {
    expect(progressPercent(started.processes.slice(0, 3))).toBe(33);
    expect(progressPercent([])).toBe(0);
    expect(started.processes.map((it) => isOverdue(it, '2027-03-15'))).toEqual([
      false,
      true,
      true,
      false,
      false,
    ]);
    expect(currentWork(started.processes, '2027-03-10').map(({ id }) => id)).toEqual([
      'electrical',
    ]);
    expect(currentWork(scheduleOf(FIVE).processes, '2027-01-06').map(({ id }) => id)).toEqual([
      'demolition',
    ]);
  });
});

describe('accepted warnings', () => {
  const risky = edit(scheduleOf(['wallpaper', 'flooring']), pin('flooring', '2027-03-10'));
  const accepted = acceptRisks(risky, calendar);
  const settled = (schedule) => risksIn(schedule).map((risk) => risk.settled);

  test('stay accepted through unrelated edits', () => {
    expect(settled(risky)).toEqual([false]);
    expect(settled(edit(accepted, pick('lighting')))).toEqual([true]);
  });

  test('lapse when either process moves', () => {
    expect(settled(edit(accepted, { type: 'workDays', id: 'flooring', workDays: 2 }))).toEqual([
      false,
    ]);
    expect(
      settled(
        edit(accepted, {
          type: 'wait',
          id: 'wallpaper',
          wait: { waitDays: 4, waitIsCalendar: true },
        }),
      ),
    ).toEqual([false]);
  });

  test('an early pin is the one cause of its followers’ warnings', () => {
    const groups = groupRisks(risksIn(edit(scheduleOf(FIVE), pin('wallpaper', '2027-03-09'))));
    expect(groups.map(({ cause }) => cause.process.id)).toEqual(['wallpaper']);
    expect(new Set(groups[0].risks.map(({ process }) => process.id))).toEqual(
      new Set(['wallpaper', 'flooring']),
    );
  });
});

describe('what the schedule says', () => {
  test('why a process starts when it does', () => {
    const schedule = scheduleOf(['tiling', 'bathroom', 'film'], { startDate: '2027-05-09' });
    expect(schedule.processes.map((it) => explainStart(schedule, it, calendar))).toMatchObject([
      { cause: 'planStart', from: '2027-05-09' },
      { cause: 'wait', from: '2027-05-15', other: { id: 'tiling' } },
      { cause: 'previous', from: '2027-05-18', other: { id: 'bathroom' } },
    ]);
  });

  test('a new off day asks for a review, and only where it matters', () => {
    const schedule = scheduleOf(FIVE);
    const withOff = (date) => workCalendar([...holidayDates, date]);
    expect(needsReview(schedule, withOff('2027-03-10'))).toBe(true);
    expect(needsReview(schedule, withOff('2027-03-19'))).toBe(false);
    expect(explainStart(schedule, get(schedule, 'electrical'), withOff('2027-03-10'))).toEqual({
      cause: 'outdated',
    });
  });

  test('the end is the latest end, whatever the order', () => {
    expect(spanOf(edit(scheduleOf(FIVE), pin('flooring', '2027-03-02')).processes)).toMatchObject({
      start: '2027-03-02',
      end: '2027-03-18',
    });
  });

  test('move-in waits for the last thing to dry', () => {
    expect(moveInOutlook(scheduleOf(FIVE), '2027-03-23', calendar)).toEqual({
      readyOn: '2027-03-24',
      spareDays: -1,
      latestStart: '2027-03-05',
    });
  });

  test('an order-by date falls on a work day', () => {
    const schedule = scheduleOf(['windows', 'film'], { startDate: '2027-03-15' });
    expect(schedule.processes.map((it) => orderByDate(it, calendar))).toEqual(['2027-02-26', null]);
  });

  test('an order is open until it is placed, or its work begins', () => {
    const [windows] = scheduleOf(['windows'], { startDate: '2027-03-15' }).processes;
    const states = [{}, { orderedOn: '2027-02-20' }, { status: 'doing' }];
    expect(states.map((it) => openOrderDate({ ...windows, ...it }, calendar))).toEqual([
      '2027-02-26',
      null,
      null,
    ]);
  });

  test('noisy days, and the first day on site after paperwork', () => {
    const { processes } = scheduleOf(['consent', 'demolition', 'wallpaper'], {
      startDate: '2027-03-11',
    });
    expect(noisyDates(processes, calendar)).toEqual(['2027-03-19', '2027-03-22']);
    expect(firstDayOnSite(processes)).toBe('2027-03-19');
    expect(firstDayOnSite(processes.slice(1))).toBeNull();
  });

  test('a deposit does not change what remains, and free work counts as priced', () => {
    const processes = [
      { code: 'own', estimateKrw: null, paidKrw: 0 },
      { code: 'tiling', estimateKrw: 6_000_000, paidKrw: 600_000 },
      { code: 'consent', estimateKrw: 0, paidKrw: 0 },
    ];
    expect(budgetSums(10_000_000, processes, [{ amountKrw: 500_000 }])).toMatchObject({
      remainingKrw: 3_500_000,
      unpricedCount: 1,
    });
    expect(groupByStage(processes).map(({ stage }) => stage)).toEqual([
      'prepare',
      'surfaces',
      'own',
    ]);
  });
});
