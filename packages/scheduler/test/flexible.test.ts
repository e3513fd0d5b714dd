import { describe, expect, test } from 'vitest';
import {
  emptySchedule,
  explainStart,
  gapsOf,
  needsReview,
  rearrange,
  vanishesIfFlexible,
  workDates,
} from '../src';
import catalogueData from '../src/data/catalogue.json';
import siteRules from '../src/data/site-rules.json';
import real from './cases/real-schedules.json';
import {
  calendar,
  datesOf,
  edit,
  get,
  order,
  own,
  pick,
  pin,
  risksIn,
  risksOf,
  scheduleOf,
  withFacts,
} from './support';

const SIX = ['demolition', 'electrical', 'carpentry', 'tiling', 'wallpaper', 'flooring'];
const TO_FLEXIBLE = { type: 'plan', arrangement: 'flexible' };
const flexibleOf = (codes, options) => edit(scheduleOf(codes, options), TO_FLEXIBLE);
const days = (id, workDays) => ({ type: 'workDays', id, workDays });
const crew = (id, choices) => ({ type: 'crew', id, choices });
const visit = (id, code, afterId) => ({ type: 'add', id, code, name: '', workDays: 1, afterId });
const starts = ({ processes }) =>
  Object.fromEntries(processes.map(({ id, start }) => [id, start.slice(5)]));
const moves = (from, to) =>
  Object.fromEntries(
    Object.entries(starts(to)).filter(([id, start]) => starts(from)[id] !== start),
  );
const WHOLE_HOME =
  'protection demolition plumbing windows waterproofing electrical carpentry tiling bathroom film elastic_coat wallpaper flooring kitchen built_ins lighting silicone cleaning final_check'.split(
    ' ',
  );

test.each(real.schedules)('$name gives only its listed warnings', ({ processes, warnings }) => {
  let schedule = edit(emptySchedule({ startDate: processes[0].start, areaM2: 84 }), TO_FLEXIBLE);
  const ids = processes.map((it) => it.name ?? (it.secondVisit ? `${it.code} 2` : it.code));
  processes.forEach(({ code, name, secondVisit, short, start, end, waitDays }, index) => {
    const id = ids[index];
    const worksSaturdays = end === '2026-03-07';
    const worksDaysOff = end === '2026-03-22';
    const choices = { worksSaturdays, worksDaysOff };
    schedule = edit(
      schedule,
      name || secondVisit ? { ...visit(id, code, ids[index - 1]), shortVisit: short } : pick(code),
      pin(id, start),
      crew(id, choices),
      days(id, workDates({ start, end, pinnedStart: start, ...choices }, calendar).length),
      ...(waitDays === undefined ? [] : [{ type: 'wait', id, wait: { waitDays } }]),
    );
  });
  expect(ids.map((id) => datesOf(schedule, id))).toEqual(
    processes.map(({ start, end }) => `${start} ${end}`),
  );
  expect(
    risksOf(schedule)
      .filter((it) => !it.includes('noise'))
      .sort(),
  ).toEqual(warnings.map((it) => it.join(' ')).sort());
});

describe('what moves', () => {
  // 8–9, 10–11, 12–16 and 17–19 March; wallpaper 22–23; flooring on the 25th.
  const plan = flexibleOf(SIX);

  test('switching moves nothing, and switching back restores rank order', () => {
    expect(moves(scheduleOf(SIX), plan)).toEqual({});
    const swapped = edit(plan, { type: 'moveBefore', id: 'flooring', otherId: 'wallpaper' });
    expect(edit(swapped, { type: 'plan', arrangement: 'inOrder' })).toEqual(scheduleOf(SIX));
  });

  test('a later pin pushes what needs it or usually follows it, and no further than it must', () => {
    expect(moves(plan, edit(plan, pin('tiling', '2027-03-18')))).toEqual({
      tiling: '03-18',
      wallpaper: '03-23',
      flooring: '03-26',
    });
  });

  test('an earlier pin never moves what it needs, and that warns', () => {
    const early = edit(plan, pin('electrical', '2027-03-09'));
    expect(moves(plan, early)).toEqual({ electrical: '03-09' });
    expect(risksOf(early)).toEqual(['electrical short_wait demolition']);
  });

  test('an earlier pin that passes a usual partner swaps the pair', () => {
    const early = edit(plan, pin('flooring', '2027-03-22'));
    expect(moves(plan, early)).toEqual({ flooring: '03-22', wallpaper: '03-24' });
    expect(risksOf(early)).toEqual([]);
  });

  test('a job that gains a wait stays, and a pin inside that wait is warned of', () => {
    const booked = edit(flexibleOf(['sheet_vinyl', 'lighting']), pin('lighting', '2027-03-09'));
    const after = edit(booked, { type: 'wait', id: 'sheet_vinyl', wait: { waitDays: 3 } });
    expect([moves(booked, after), risksOf(after)]).toEqual([
      {},
      ['lighting short_wait sheet_vinyl'],
    ]);
  });

  test('unpinning, shortening and removing move nothing', () => {
    const late = edit(plan, pin('tiling', '2027-03-24'));
    const after = edit(late, pin('tiling', null), days('demolition', 1), {
      type: 'remove',
      id: 'carpentry',
    });
    expect(moves(late, after)).toEqual({});
  });

  describe('unpinned from a day off', () => {
    const unpinned = (pinned, id) => moves(pinned, edit(pinned, pin(id, null)));

    test('a job takes a day on which nobody else has to move', () => {
      const pinned = edit(
        flexibleOf(['wallpaper', 'built_ins', 'lighting', 'silicone']),
        pin('silicone', '2027-03-19'),
        pin('lighting', '2027-03-13'),
        pin('built_ins', '2027-03-15'),
        pin('built_ins', null),
      );
      expect(unpinned(pinned, 'lighting')).toEqual({ lighting: '03-16' });
    });

    test('with no such day it pushes what needs it, as a later pin would', () => {
      const pinned = edit(flexibleOf(['wallpaper', 'flooring']), pin('wallpaper', '2027-03-14'));
      expect(unpinned(pinned, 'wallpaper')).toEqual({ wallpaper: '03-15', flooring: '03-18' });
      expect(risksOf(edit(pinned, pin('wallpaper', null)))).toEqual([]);
    });
  });

  test('a pick takes its first valid day, and pushes only what follows it', () => {
    expect(moves(plan, edit(plan, pick('film')))).toEqual({
      film: '03-22',
      wallpaper: '03-24',
      flooring: '03-29',
    });
  });

  test('a new start moves all unpinned work by as many work days, either way', () => {
    const sooner = edit(plan, pin('flooring', '2027-03-25'), {
      type: 'plan',
      startDate: '2027-03-04',
    });
    expect(starts(sooner)).toMatchObject({
      demolition: '03-04',
      electrical: '03-08',
      wallpaper: '03-18',
      flooring: '03-25',
    });
  });

  test('the floor can go before the wallpaper with no warning', () => {
    const swapped = edit(plan, { type: 'moveBefore', id: 'flooring', otherId: 'wallpaper' });
    expect(moves(plan, swapped)).toEqual({ flooring: '03-22', wallpaper: '03-24' });
    expect([risksOf(swapped), order(swapped).slice(-2)]).toEqual([[], ['flooring', 'wallpaper']]);
  });

  test('own work has the flat to itself, and a short visit moves nobody', () => {
    expect(moves(plan, edit(plan, own('blinds', 1, 'wallpaper')))).toEqual({ blinds: '03-24' });
    const measuring = { ...own('measuring', 1, 'carpentry'), shortVisit: true };
    expect(moves(plan, edit(plan, measuring, pin('measuring', '2027-03-23')))).toEqual({
      measuring: '03-23',
    });
  });

  test('a slip that was discarded asks for a review', () => {
    const late = withFacts(plan, 'tiling', '2027-03-18');
    expect(needsReview(late, calendar, '2027-03-18')).toBe(true);
    expect(get(rearrange(late, calendar, { today: '2027-03-18' }), 'wallpaper').start).toBe(
      '2027-03-23',
    );
  });

  test('work is not left before the overrunning work that it needs', () => {
    const begun = withFacts(
      flexibleOf(['demolition', 'plumbing', 'electrical', 'tiling']),
      'electrical',
      '2027-03-11',
    );
    expect(moves(begun, edit(begun, days('plumbing', 6)))).toEqual({ tiling: '03-18' });
  });
});

describe('the trades’ own rules', () => {
  test.each(['inOrder', 'flexible'])('sheet vinyl has no wait, unlike wood: %s', (arrangement) => {
    const kitchenAfter = (floor) =>
      get(scheduleOf([floor, 'kitchen'], { arrangement }), 'kitchen').start;
    expect([kitchenAfter('sheet_vinyl'), kitchenAfter('flooring')]).toEqual([
      '2027-03-09',
      '2027-03-10',
    ]);
  });

  test('the boiler shares any day after demolition, and comes before cleaning', () => {
    const plan = flexibleOf(['demolition', 'carpentry', 'boiler', 'cleaning']);
    const booked = edit(plan, pin('cleaning', get(plan, 'cleaning').start));
    const risksOn = (date) => risksOf(edit(booked, pin('boiler', date)));
    expect(['2027-03-09', '2027-03-11', '2027-03-31'].map(risksOn)).toEqual([
      ['boiler short_wait demolition'],
      [],
      ['cleaning reversed_order boiler'],
    ]);
  });

  test('site work needs consent, and only demolition and the extension need the permit', () => {
    const early = (code) =>
      risksOf(
        edit(flexibleOf(['permit', code]), pin('permit', '2027-04-05'), pin(code, '2027-03-08')),
      );
    expect(['demolition', 'extension', 'wallpaper'].map(early)).toEqual([
      ['demolition reversed_order permit'],
      ['extension reversed_order permit'],
      [],
    ]);
    const plan = edit(flexibleOf(['consent', 'wallpaper']), pin('wallpaper', '2027-03-05'));
    expect(risksOf(plan)).toEqual(['wallpaper reversed_order consent']);
  });

  test('are labelled as a model’s, like the catalogue', () => {
    for (const { about } of [siteRules, catalogueData]) expect(about).toMatch(/model-labelled/i);
  });
});

describe('sharing a day', () => {
  test('two part-day jobs share one', () => {
    const plan = edit(flexibleOf(['protection', 'demolition']), pin('demolition', '2027-03-08'));
    expect(risksOf(plan)).toEqual([]);
  });

  test('sharing governs where work is put, and never the warnings', () => {
    const plan = flexibleOf(['plumbing', 'electrical']);
    expect(moves(plan, edit(plan, days('plumbing', 2)))).toEqual({ electrical: '03-10' });
    expect(
      moves(plan, edit(plan, { type: 'plan', sharesDays: true }, days('plumbing', 2))),
    ).toEqual({});
    expect(
      risksOf(edit(plan, pin('plumbing', '2027-03-08'), pin('electrical', '2027-03-08'))),
    ).toEqual([]);
  });

  test('a process can have the flat to itself', () => {
    const shared = edit(
      flexibleOf(['plumbing', 'electrical']),
      { type: 'plan', sharesDays: true },
      days('plumbing', 2),
    );
    expect(moves(shared, edit(shared, crew('plumbing', { worksAlone: true })))).toEqual({
      electrical: '03-10',
    });
  });

  test.each(['inOrder', 'flexible'])(
    '“Same day as” outlasts a date change, but never excuses a cure: %s',
    (arrangement) => {
      const plan = edit(scheduleOf(['carpentry', 'wallpaper', 'flooring']), {
        type: 'plan',
        arrangement,
      });
      const pair = (id, otherId) => ({ type: 'pair', id, otherId, paired: true });
      const paired = edit(plan, pair('wallpaper', 'carpentry'), pin('wallpaper', '2027-03-09'));
      expect(risksOf(edit(paired, pin('wallpaper', '2027-03-10')))).toEqual([]);
      expect(
        risksOf(edit(paired, { ...pair('carpentry', 'wallpaper'), paired: false })),
      ).not.toEqual([]);
      expect(
        risksOf(edit(plan, pair('flooring', 'wallpaper'), pin('flooring', '2027-03-13'))),
      ).toContain('flooring short_wait wallpaper');
    },
  );

  test('says which warnings of a plan in order would vanish', () => {
    const vanishing = (codes, id) =>
      risksIn(edit(scheduleOf(codes), pin(id, '2027-03-08'))).map(vanishesIfFlexible);
    expect(vanishing(['plumbing', 'electrical'], 'electrical')).toEqual([true]);
    expect(vanishing(['waterproofing', 'tiling'], 'tiling')).toEqual([false, false]);
  });
});

describe.each(['inOrder', 'flexible'])('a crew’s days, %s', (arrangement) => {
  const planOf = (codes, startDate = '2027-03-08') =>
    edit(scheduleOf(codes, { startDate }), { type: 'plan', arrangement });

  test('one crew works a Saturday, with a warning about noise, and no other gains it', () => {
    const plan = edit(
      planOf(['tiling', 'film'], '2027-03-11'),
      crew('tiling', { worksSaturdays: true }),
      pin('film', '2027-03-19'),
    );
    expect([datesOf(plan, 'tiling'), datesOf(plan, 'film')]).toEqual([
      '2027-03-11 2027-03-13',
      '2027-03-19 2027-03-22',
    ]);
    expect(risksIn(plan)).toMatchObject([
      { kind: 'noise', dates: ['2027-03-13'], cause: { type: 'crew' } },
    ]);
  });

  test('a crew is away for a day, or not free yet', () => {
    const away = edit(planOf(['carpentry']), crew('carpentry', { awayDates: ['2027-03-09'] }));
    expect(workDates(get(away, 'carpentry'), calendar)).toEqual([
      '2027-03-08',
      '2027-03-10',
      '2027-03-11',
    ]);
    const busy = edit(away, crew('carpentry', { freeFrom: '2027-03-13' }));
    expect(get(busy, 'carpentry').start).toBe('2027-03-15');
    expect(explainStart(busy, get(busy, 'carpentry'), calendar)).toEqual({
      cause: 'crewFree',
      from: '2027-03-13',
    });
  });

  test('one quiet job on a Sunday does not open it to all, and gets no warning', () => {
    const plan = edit(planOf(['plumbing', 'film', 'wallpaper']), pin('film', '2027-03-14'));
    expect([datesOf(plan, 'film'), get(plan, 'wallpaper').start, risksOf(plan)]).toEqual([
      '2027-03-14 2027-03-15',
      '2027-03-16',
      [],
    ]);
  });

  test('pinned work can run through days off, and a work-day wait still counts weekdays', () => {
    const wait = { type: 'wait', id: 'wallpaper', wait: { waitDays: 2, waitIsCalendar: false } };
    const plan = edit(
      planOf(['wallpaper']),
      pin('wallpaper', '2027-03-12'),
      crew('wallpaper', { worksDaysOff: true }),
      wait,
    );
    expect(get(plan, 'wallpaper')).toMatchObject({ end: '2027-03-13', waitUntil: '2027-03-16' });
  });

  test('a second visit before the first warns, and later ones are numbered', () => {
    const plan = edit(
      planOf(['electrical']),
      visit('again', 'electrical', 'electrical'),
      visit('third', 'electrical', 'again'),
    );
    expect(plan.processes.map(({ name }) => name)).toEqual(['', '', '3']);
    const first =
      arrangement === 'flexible'
        ? pin('again', '2027-03-05')
        : { type: 'move', id: 'again', by: -1 };
    expect(risksOf(edit(plan, first))).toEqual(['again reversed_order electrical']);
  });
});

describe('what holds a process', () => {
  test('in a flexible plan', () => {
    const plan = flexibleOf(['plumbing', 'electrical', 'tiling', 'bathroom', 'cleaning']);
    const late = edit(plan, pin('cleaning', '2027-03-30'), pin('cleaning', null));
    expect(late.processes.map((it) => explainStart(late, it, calendar))).toMatchObject([
      { cause: 'planStart' },
      { cause: 'flatTaken', other: { id: 'plumbing' } },
      { cause: 'flatTaken', other: { id: 'electrical' } },
      { cause: 'wait', other: { id: 'tiling' }, from: '2027-03-18' },
      { cause: 'kept' },
    ]);
  });

  test('a gap names only a wait that the process sits out', () => {
    const plan = edit(scheduleOf(WHOLE_HOME), pin('electrical', '2027-03-11'));
    const gaps = gapsOf(plan, calendar);
    expect(gaps.get('carpentry')).toMatchObject({ heldBy: null, freeDates: [] });
    expect(gaps.get('flooring').heldBy.id).toBe('wallpaper');
  });
});
