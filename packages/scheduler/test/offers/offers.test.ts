import { describe, expect, test } from 'vitest';
import {
  acceptRisks,
  daysBetween,
  draftedSchedule,
  EMPTY_DRAFT,
  fewestCalls,
  finishSooner,
  inTheWay,
  leadingOffer,
  readyDay,
  rearrange,
  runToEnd,
  starterSets,
  stepDraft,
  toDate,
} from '../../src';
import {
  calendar,
  edit,
  get,
  pin,
  risksIn,
  risksOf,
  scheduleOf,
  withDetails,
  withFacts,
} from '../support';

const TWO_WEEKS_AHEAD = '2027-02-22';
const wholeHome = scheduleOf(starterSets.wholeHome);
const situation = (schedule, today = TWO_WEEKS_AHEAD, stored = schedule) => ({
  stored,
  schedule,
  calendar,
  today,
});
const sooner = (...args: Parameters<typeof situation>) =>
  runToEnd(finishSooner(situation(...args)));
const ids = (moves) => moves.map(({ after }) => after.id);
const booked = (schedule) =>
  edit(schedule, ...schedule.processes.map(({ id, start }) => pin(id, start)));

describe('Finish sooner', () => {
  test('takes the whole home from 46 days to 36, 30 and 26', () => {
    const days = (date) => daysBetween('2027-03-08', date);
    expect(days(toDate(readyDay(wholeHome.processes)))).toBe(46);
    expect(sooner(wholeHome).map((it) => [it.kind, days(it.readyOn), it.daysSaved])).toEqual([
      ['fillWaits', 36, 10],
      ['shareDays', 30, 16],
      ['saturdays', 26, 20],
    ]);
  });

  test('stores only the choices that an offer uses', () => {
    const [fill, share, saturdays] = sooner(wholeHome);
    const saturdayIds = ({ result }) =>
      result.processes.filter((it) => it.worksSaturdays).map(({ id }) => id);
    expect(fill.result).toMatchObject({ arrangement: 'flexible', sharesDays: false });
    expect(share.result.sharesDays).toBe(true);
    expect([saturdayIds(fill), saturdayIds(share)]).toEqual([[], []]);
    expect(saturdayIds(saturdays).sort()).toEqual(
      saturdays.saturdayCrews.map(({ id }) => id).sort(),
    );
    expect(saturdays.saturdayCrews.length).toBeLessThanOrEqual(3);
    expect(risksOf(saturdays.result)).toEqual([]);
  });

  test('offers only what is left once one is taken', () => {
    const kindsAfter = sooner(wholeHome).map(({ result }) =>
      sooner(result).map(({ kind }) => kind),
    );
    expect(kindsAfter).toEqual([['shareDays', 'saturdays'], ['saturdays'], []]);
  });

  test('keeps the lead time of an item until it is ordered', () => {
    const plan = edit(
      scheduleOf(['demolition', 'windows']),
      pin('windows', '2027-04-12'),
      { type: 'plan', arrangement: 'flexible' },
      pin('windows', null),
    );
    const startOfWindows = (schedule) =>
      get(sooner(schedule, '2027-03-08')[0].result, 'windows').start;
    expect(startOfWindows(plan)).toBe('2027-03-22');
    expect(startOfWindows(withDetails(plan, 'windows', { orderedOn: '2027-02-01' }))).toBe(
      '2027-03-10',
    );
  });

  test('names noisy work that it puts on a Saturday which the user gave that crew', () => {
    const plan = edit(
      scheduleOf(['carpentry'], { startDate: '2027-03-11', arrangement: 'flexible' }),
      pin('carpentry', '2027-03-22'),
      { type: 'crew', id: 'carpentry', choices: { worksSaturdays: true } },
      pin('carpentry', null),
    );
    const [{ result, noisySaturdays }] = sooner(plan);
    expect([risksOf(plan), risksOf(result)]).toEqual([[], ['carpentry noise carpentry']]);
    expect(noisySaturdays.map(({ id }) => id)).toEqual(['carpentry']);
  });

  test('leaves an accepted warning accepted', () => {
    const { end } = get(wholeHome, 'tiling');
    const accepted = acceptRisks(edit(wholeHome, pin('bathroom', end)), calendar);
    const offers = sooner(accepted);
    expect(offers).not.toEqual([]);
    for (const { result } of offers)
      expect(risksIn(result).filter((it) => !it.settled)).toEqual([]);
  });

  test('leads with the gentlest that makes move-in, or else the nearest', () => {
    const leads = [null, '2027-04-13', '2027-04-12', '2027-04-05', '2027-03-30'].map(
      (moveInDate) => leadingOffer(sooner(wholeHome), moveInDate).kind,
    );
    expect(leads).toEqual(['fillWaits', 'fillWaits', 'shareDays', 'saturdays', 'saturdays']);
  });

  test('is one undo step', () => {
    for (const { edits, result } of sooner(wholeHome)) {
      const taken = stepDraft(wholeHome, EMPTY_DRAFT, edits, calendar, TWO_WEEKS_AHEAD);
      expect(draftedSchedule(wholeHome, taken, calendar, TWO_WEEKS_AHEAD)).toEqual(result);
      expect(stepDraft(wholeHome, taken, 'undo', calendar, TWO_WEEKS_AHEAD)).toMatchObject({
        change: null,
        undo: [],
      });
    }
  });
});

describe('what stands in the way of move-in', () => {
  function obstacles(schedule, moveInDate, today?) {
    const { holdups, readyWithout } = runToEnd(
      inTheWay(situation({ ...schedule, moveInDate }, today)),
    );
    return [holdups.map(({ cause, process }) => `${cause} ${process.id}`), readyWithout];
  }

  test('is the pin that binds, and not one that does no harm', () => {
    const pinned = edit(wholeHome, pin('protection', '2027-03-08'), pin('cleaning', '2027-04-28'));
    expect(obstacles(pinned, '2027-04-10')).toEqual([['pin cleaning'], '2027-04-03']);
  });

  test('is a lead time, or a crew that is not free', () => {
    const late = (choices) =>
      edit(scheduleOf(['demolition', 'windows']), { type: 'crew', id: 'windows', choices });
    expect(obstacles(late({ freeFrom: '2027-04-05' }), '2027-03-15')[0]).toEqual(['crew windows']);
    const unordered = edit(
      late({ freeFrom: '2027-04-05' }),
      { type: 'plan', arrangement: 'flexible' },
      { type: 'crew', id: 'windows', choices: { freeFrom: null } },
    );
    expect(obstacles(unordered, '2027-03-15', '2027-03-08')[0]).toEqual(['leadTime windows']);
  });

  test('is the work itself when nothing else binds', () => {
    expect(obstacles(wholeHome, '2027-03-25')).toEqual([[], '2027-04-03']);
  });
});

describe('Fewest calls', () => {
  const repairs = (stored, schedule, today = TWO_WEEKS_AHEAD) =>
    runToEnd(fewestCalls(situation(schedule, today, stored)));
  const longer = (schedule, id, by) =>
    edit(schedule, { type: 'workDays', id, workDays: get(schedule, id).workDays + by });
  const figures = ({ moves, finishShift }) => [ids(moves), finishShift];

  test('when tiling grows in a booked plan, one call keeps the finish where Fix all makes eleven', () => {
    const stored = booked(wholeHome);
    const { fewestCalls: fewest, plainPush } = repairs(stored, longer(stored, 'tiling', 2));
    expect(figures(fewest)).toEqual([['bathroom'], 0]);
    expect([plainPush.moves.length, plainPush.edits.length, plainPush.finishShift]).toEqual([
      11, 11, 4,
    ]);
    expect(get(fewest.result, 'bathroom').pinnedStart).toBe(fewest.moves[0].after.start);
    expect([fewest.result.arrangement, risksOf(fewest.result)]).toEqual(['flexible', []]);
  });

  test('in a flexible plan, crews go to later gaps instead of pushing the next', () => {
    const stored = edit(wholeHome, { type: 'plan', arrangement: 'flexible' });
    const { fewestCalls: fewest, plainPush } = repairs(stored, longer(stored, 'film', 2));
    expect(figures(fewest)).toEqual([['elastic_coat', 'lighting'], 0]);
    expect([plainPush.moves.length, plainPush.finishShift]).toEqual([9, 4]);
  });

  test('leaves the job that grew on its day', () => {
    for (const { id, start } of wholeHome.processes) {
      const { result = wholeHome } =
        repairs(wholeHome, longer(wholeHome, id, 2))?.fewestCalls ?? {};
      expect(get(result, id).start).toBe(start);
    }
  });

  test('takes back what a late finish pushed', () => {
    const { start, end } = get(wholeHome, 'tiling');
    const today = toDate(calendar.addWorkDays(readyDay([{ start, end, waitUntil: end }]) - 1, 2));
    const asPlanned = wholeHome.processes
      .filter((it) => it.start < start)
      .reduce((all, it) => withFacts(all, it.id, it.start, it.end), wholeHome);
    const stored = withFacts(asPlanned, 'tiling', start, today);
    const { fewestCalls: fewest, plainPush } = repairs(
      stored,
      rearrange(stored, calendar, { today }),
      today,
    );
    expect(figures(fewest)).toEqual([['bathroom'], 0]);
    expect(plainPush.edits).toEqual([]);
    expect(plainPush.moves).toHaveLength(11);
  });

  test('keeps the pin that was just set', () => {
    const { fewestCalls: fewest } = repairs(wholeHome, edit(wholeHome, pin('film', '2027-04-07')));
    expect(get(fewest.result, 'film').start).toBe('2027-04-07');
    expect(ids(fewest.moves)).not.toContain('film');
  });

  test('is not offered without a slip, or to undo what the user did', () => {
    const [{ result }] = sooner(wholeHome);
    expect(repairs(wholeHome, wholeHome)).toBeNull();
    expect(repairs(wholeHome, result)).toBeNull();
    expect(
      repairs(wholeHome, edit(wholeHome, { type: 'plan', startDate: '2027-03-10' })),
    ).toBeNull();
    expect(
      repairs(
        wholeHome,
        edit(wholeHome, { type: 'moveBefore', id: 'flooring', otherId: 'wallpaper' }),
      ),
    ).toBeNull();
  });

  test('is not offered again once it is taken', () => {
    const { fewestCalls: fewest } = repairs(wholeHome, longer(wholeHome, 'tiling', 2));
    expect(repairs(wholeHome, fewest.result)).toBeNull();
  });
});
