import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  compareSchedules,
  datesFrom,
  draftedSchedule,
  editSchedule,
  EMPTY_DRAFT,
  fixAll,
  isFixableByPin,
  needsReview,
  spanOf,
  stepDraft,
  toDay,
} from '../src';
import { startingOn } from '../src/rules/dated';
import { byDate, keptOrder } from '../src/rules/keptOrder';
import { obstacleOf } from '../src/rules/obstacles';
import { anyCrew, nth } from './anyPlan';
import {
  anyDate,
  anyEdit,
  anyUnpinnedSchedule,
  calendar,
  edit,
  get,
  pin,
  risksIn,
  risksOf,
  seeded,
  withFacts,
} from './support';

const holds = (...args) => fc.assert(fc.property(...args), { ...seeded, numRuns: 200 });
const TO_FLEXIBLE = { type: 'plan', arrangement: 'flexible' };
const datesById = ({ processes }) =>
  Object.fromEntries(processes.map((it) => [it.id, [it.start, it.end, it.waitUntil]]));

const anyValid = fc
  .tuple(anyUnpinnedSchedule, fc.boolean())
  .map(([it, sharesDays]) => edit(it, { ...TO_FLEXIBLE, sharesDays }));
const anyFlexible = fc
  .tuple(anyValid, fc.array(anyEdit, { maxLength: 8, size: 'max' }), fc.nat(2))
  .map(([valid, edits, begun]) => {
    const edited = edit(valid, ...edits);
    return edited.processes
      .slice(0, begun)
      .reduce((it, { id, start }) => withFacts(it, id, start), edited);
  });

test('a plan in catalogue order with no pins is valid as a flexible one, on the same dates', () => {
  holds(anyUnpinnedSchedule, (schedule) => {
    const flexible = edit(schedule, TO_FLEXIBLE);
    expect(datesById(flexible)).toEqual(datesById(schedule));
    expect([risksOf(flexible), needsReview(flexible, calendar)]).toEqual([[], false]);
  });
});

test('an edit moves only free work that something got in the way of, and only later', () => {
  let pushed = 0;
  holds(anyFlexible, anyEdit, anyDate, (before, step, today) => {
    fc.pre(step.type !== 'plan');
    const after = editSchedule(before, [step], calendar, today);
    const subject = get(after, step.id);
    const isOnDayOff = subject && !calendar.isWorkDay(toDay(get(before, step.id)?.start ?? today));
    const shrinks =
      step.type === 'remove' ||
      (step.type === 'pin' && !step.date && !isOnDayOff) ||
      (step.type === 'workDays' && subject?.end <= get(before, step.id)?.end);
    const site = { order: keptOrder(byDate(after.processes)), sharesDays: after.sharesDays };

    for (const was of before.processes) {
      const now = get(after, was.id);
      if (
        !now ||
        now.start === was.start ||
        (was.id === step.id && ['pin', 'move'].includes(step.type))
      )
        continue;
      pushed += 1;
      expect([
        shrinks,
        was.status,
        was.pinnedStart,
        was.start >= today,
        now.start > was.start,
      ]).toEqual([false, 'todo', null, true, true]);
      const changed = after.processes.filter(
        (it) =>
          it !== now &&
          it.waitUntil + it.start !== get(before, it.id)?.waitUntil + get(before, it.id)?.start,
      );
      expect(changed.some((other) => obstacleOf(was, other, site))).toBe(true);
    }
  });
  expect(pushed).toBeGreaterThan(30);
});

test('a new start moves no pin and no started work, and nothing else stays before it', () => {
  holds(anyFlexible, anyDate, (before, startDate) => {
    fc.pre(startDate !== before.startDate);
    const after = edit(before, { type: 'plan', startDate });
    for (const { id, start, status, pinnedStart } of before.processes) {
      const now = get(after, id).start;
      expect(pinnedStart || status !== 'todo' ? now === start : now >= startDate).toBe(true);
    }
  });
});

test('a crew’s days move only free work, only later, and into no clash', () => {
  holds(anyValid, anyCrew, (before, [index, choices]) => {
    const after = edit(before, { type: 'crew', id: nth(before, index).id, choices });
    const { moved } = compareSchedules(before, after);
    expect(moved.filter((it) => it.after.start < it.before.start)).toEqual([]);
    expect(risksOf(after).filter((it) => !it.includes('noise'))).toEqual([]);
  });
});

test('with no pins, no edit leaves a warning', () => {
  holds(anyValid, fc.array(anyEdit, { maxLength: 6, size: 'max' }), (schedule, edits) => {
    expect(risksOf(edit(schedule, ...edits.filter(({ type }) => type !== 'pin')))).toEqual([]);
  });
});

test('unpinning leaves no warning, and moves others only from a day off with no gap after it', () => {
  const outcomes = { stayed: 0, alone: 0, pushed: 0 };
  holds(anyValid, fc.nat(), fc.integer({ min: 1, max: 9 }), (schedule, choice, later) => {
    const { id, start } = schedule.processes[choice % schedule.processes.length];
    const date = addDays(start, later);
    const pinned = edit(schedule, pin(id, date));
    const after = edit(pinned, pin(id, null));
    const { moved } = compareSchedules(pinned, after);
    expect([risksOf(after), moved.length > 0]).toEqual([[], !calendar.isWorkDay(toDay(date))]);
    outcomes[['stayed', 'alone'][moved.length] ?? 'pushed'] += 1;
    if (moved.length < 2) return;
    const site = { order: keptOrder(pinned.processes), sharesDays: pinned.sharesDays };
    const others = pinned.processes.filter((it) => it.id !== id);
    for (const day of datesFrom(date, spanOf(after.processes).end).map(toDay)) {
      const job = startingOn(get(after, id), calendar.firstWorkDay(day), calendar);
      expect(others.some((it) => obstacleOf(it, job, site) || obstacleOf(job, it, site))).toBe(
        true,
      );
    }
  });
  expect(Math.min(...Object.values(outcomes))).toBeGreaterThan(5);
});

test('pinning later leaves no warning', () => {
  holds(anyValid, fc.nat(), fc.integer({ min: 1, max: 20 }), (schedule, choice, later) => {
    const { id, start } = schedule.processes[choice % schedule.processes.length];
    expect(
      risksOf(edit(schedule, pin(id, addDays(start, later)))).filter((it) => !it.includes('noise')),
    ).toEqual([]);
  });
});

test('"Fix all" leaves nothing that it could clear', () => {
  holds(anyFlexible, (schedule) => {
    const { edits } = fixAll(schedule, calendar, '2027-01-06');
    const left = risksIn(edit(schedule, ...edits)).filter(isFixableByPin);
    expect(left.map((it) => `${it.process.id} ${it.kind} ${it.other.id}`)).toEqual([]);
  });
});

test('a draft shows what its edits give, and undoing them all gives the stored schedule', () => {
  holds(anyFlexible, fc.array(anyEdit, { maxLength: 6 }), (stored, edits) => {
    const fresh = edits.filter((it) => it.type !== 'pick' || !get(stored, it.id));
    const walk = (steps, from) =>
      steps.reduce(
        (draft, step) => JSON.parse(JSON.stringify(stepDraft(stored, draft, step, calendar))),
        from,
      );
    const draft = walk(
      fresh.map((it) => [it]),
      EMPTY_DRAFT,
    );
    expect(datesById(draftedSchedule(stored, draft, calendar))).toEqual(
      datesById(edit(stored, ...fresh)),
    );
    expect(
      walk(
        draft.undo.map(() => 'undo'),
        draft,
      ).change,
    ).toBeNull();
  });
});
