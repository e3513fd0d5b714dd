import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  applyChange,
  changeBetween,
  compareSchedules,
  composeChanges,
  draftedSchedule,
  EMPTY_DRAFT,
  NO_CHANGE,
  stepDraft,
  withDraftedDetails,
  withRefusedChanges,
  workCalendar,
} from '../src';
import {
  anyEdit,
  anySchedule,
  calendar,
  edit,
  get,
  order,
  pick,
  pin,
  scheduleOf,
  seeded,
  withDetails,
  withFacts,
} from './support';

const FIVE = ['demolition', 'electrical', 'carpentry', 'wallpaper', 'flooring'];
// Through JSON, as a draft is after a restart.
const walk = (stored, steps, from = EMPTY_DRAFT) =>
  steps.reduce(
    (draft, step) => JSON.parse(JSON.stringify(stepDraft(stored, draft, step, calendar))),
    from,
  );
const shown = (stored, draft) => draftedSchedule(stored, draft, calendar);
const datesAndOrder = ({ processes }) =>
  processes.map(({ id, start, end, waitUntil }) => [id, start, end, waitUntil]);

describe('undo', () => {
  const undone = (stored, edits, days, calendarNow = calendar) => {
    const draft = stepDraft(stored, EMPTY_DRAFT, edits, calendarNow, days[0]);
    return stepDraft(stored, draft, 'undo', calendarNow, days[1]).change;
  };

  test('gives the saved dates back days later, and while they await a review', () => {
    const stored = scheduleOf(FIVE);
    const later = [pin('demolition', '2027-03-15')];
    expect(undone(stored, later, ['2027-03-05', '2027-03-10'])).toBeNull();
    expect(undone(stored, later, [], workCalendar(['2027-03-11']))).toBeNull();
  });

  test('brings work back from a pin in the past', () => {
    const today = '2027-03-18';
    const stored = withFacts(scheduleOf(['demolition']), 'demolition', '2027-03-08', '2027-03-09');
    const draft = [[pick('film')], [pin('film', '2027-03-15')], 'undo'].reduce(
      (it, step) => stepDraft(stored, it, step, calendar, today),
      EMPTY_DRAFT,
    );
    expect(get(draftedSchedule(stored, draft, calendar, today), 'film').start).toBe(today);
  });

  describe('in a flexible plan', () => {
    // Waterproofing on the 8th, and tiling from the 11th.
    const planned = scheduleOf(['waterproofing', 'tiling'], { arrangement: 'flexible' });
    const later = [pin('tiling', '2027-03-17')];

    test('gives back the very dates that were left, also in a real cure', () => {
      const cured = withFacts(planned, 'waterproofing', '2027-03-08', '2027-03-08');
      const inCure = walk(cured, [[pin('tiling', '2027-03-10')], [pin('tiling', null)]]);
      expect(shown(cured, walk(cured, [later, 'undo'], inCure))).toEqual(shown(cured, inCure));
    });

    test('keeps clear of a fact that was recorded since', () => {
      const late = withFacts(planned, 'waterproofing', '2027-03-08', '2027-03-10');
      const undone = shown(late, walk(late, ['undo'], walk(planned, [later])));
      expect(get(undone, 'tiling')).toMatchObject({ start: '2027-03-15', pinnedStart: null });
    });
  });

  const stored = withDetails(scheduleOf(FIVE), 'wallpaper', {
    estimateKrw: 2_000_000,
    contactPhone: '010-0000-0000',
  });
  const steps = [
    [pin('carpentry', '2027-03-17')],
    [{ type: 'workDays', id: 'electrical', workDays: 4 }],
    [{ type: 'remove', id: 'wallpaper' }],
  ];

  test('each step comes back in reverse order, with its estimate and contact', () => {
    for (const undone of [1, 2, 3]) {
      const draft = walk(stored, [...steps, ...Array(undone).fill('undo')]);
      expect(shown(stored, draft)).toEqual(edit(stored, ...steps.slice(0, 3 - undone).flat()));
    }
    expect(walk(stored, [...steps, 'undo', 'undo', 'undo']).change).toBeNull();
  });

  test('redo walks forward again, until a new edit', () => {
    expect(shown(stored, walk(stored, [...steps, 'undo', 'undo', 'redo', 'redo']))).toEqual(
      edit(stored, ...steps.flat()),
    );
    expect(walk(stored, [...steps, 'undo', [pick('lighting')]]).redo).toEqual([]);
  });

  test('a step that changes nothing is not recorded', () => {
    expect(walk(stored, [[pin('carpentry', null)], 'undo', 'redo', []])).toEqual(EMPTY_DRAFT);
  });

  test('details of a newly picked process travel through undo and redo', () => {
    const priced = withDraftedDetails(walk(stored, [[pick('lighting')]]), 'lighting', {
      estimateKrw: 900_000,
    });
    expect(get(shown(stored, walk(stored, ['undo', 'redo'], priced)), 'lighting').estimateKrw).toBe(
      900_000,
    );
  });

  test('unticking a trade and ticking it again keeps what was stored for it', () => {
    const again = { type: 'pick', id: 'fresh', code: 'wallpaper' };
    const draft = walk(stored, [[{ type: 'remove', id: 'wallpaper' }], [again]]);
    expect(shown(stored, draft)).toEqual(stored);
  });

  test('a draft shows what its edits give, and undoing them all gives the stored schedule', () => {
    fc.assert(
      fc.property(anySchedule, fc.array(anyEdit, { maxLength: 8 }), (schedule, edits) => {
        const fresh = edits.filter((it) => it.type !== 'pick' || !get(schedule, it.id));
        const draft = walk(
          schedule,
          fresh.map((it) => [it]),
        );
        expect(datesAndOrder(shown(schedule, draft))).toEqual(
          datesAndOrder(edit(schedule, ...fresh)),
        );
        expect(
          walk(
            schedule,
            draft.undo.map(() => 'undo'),
            draft,
          ).change,
        ).toBeNull();
      }),
      seeded,
    );
  });
});

describe('on top of another device’s save', () => {
  const base = scheduleOf(FIVE);

  test('both devices’ pins hold', () => {
    const mine = walk(base, [[pin('flooring', '2027-04-05')]]);
    const theirs = edit(base, pin('carpentry', '2027-03-17'));
    expect(shown(theirs, mine)).toEqual(edit(theirs, pin('flooring', '2027-04-05')));
    expect(compareSchedules(theirs, shown(theirs, mine))).toMatchObject({
      moved: [{ after: { id: 'flooring' } }],
      finishShift: 11,
    });
  });

  test('their removal wins over my edit', () => {
    const theirs = edit(base, { type: 'remove', id: 'flooring' });
    expect(shown(theirs, walk(base, [[pin('flooring', '2027-04-05')]]))).toEqual(theirs);
  });

  test('a trade picked on both is there once, with my pin, unless I typed details for mine', () => {
    const theirs = edit(base, pick('lighting'));
    const mine = walk(base, [
      [{ type: 'pick', id: 'mine', code: 'lighting' }],
      [pin('mine', '2027-04-05')],
    ]);
    expect(shown(theirs, mine)).toEqual(edit(theirs, pin('lighting', '2027-04-05')));

    const priced = shown(theirs, withDraftedDetails(mine, 'mine', { estimateKrw: 1 }));
    expect(order(priced).slice(-2)).toEqual(['lighting', 'mine']);
    expect(get(priced, 'mine')).toMatchObject({ secondVisit: true, estimateKrw: 1 });
  });

  test('refused saves go back beneath the open draft, details included', () => {
    const first = edit(base, pick('lighting'));
    const second = edit(first, pin('lighting', '2027-04-05'));
    const open = walk(second, [[pin('carpentry', '2027-03-17')]]);
    const draft = withRefusedChanges(open, [
      changeBetween(base, first),
      changeBetween(first, second),
    ]);
    expect(shown(base, draft)).toEqual(shown(second, open));
  });

  test('a change that is itself composed keeps the pin on what it adds', () => {
    const picked = edit(base, pick('lighting'));
    const pinned = edit(picked, pin('lighting', '2027-04-05'));
    const composed = composeChanges(changeBetween(base, picked), changeBetween(picked, pinned));
    expect(applyChange(base, composeChanges(NO_CHANGE, composed), calendar)).toEqual(pinned);
  });

  test('composing two changes has the effect of both', () => {
    const anyEdits = fc.array(anyEdit, { maxLength: 5 });
    fc.assert(
      fc.property(anySchedule, anyEdits, anyEdits, (schedule, earlier, later) => {
        const fresh = (edits, tag) =>
          edits.map((it) => (it.type === 'pick' ? { ...it, id: tag + it.id } : it));
        const middle = edit(schedule, ...fresh(earlier, 'a'));
        const last = edit(middle, ...fresh(later, 'b'));
        const both = composeChanges(changeBetween(schedule, middle), changeBetween(middle, last));
        expect(datesAndOrder(applyChange(schedule, both, calendar))).toEqual(datesAndOrder(last));
      }),
      seeded,
    );
  });
});
