import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  catalogueEntry,
  draftedSchedule,
  editSchedule,
  EMPTY_DRAFT,
  fewestCalls,
  finishSooner,
  readyDay,
  runToEnd,
  spanOf,
  stepDraft,
} from '../../src';
import { anyPlan, nth } from '../anyPlan';
import { calendar, get, risksIn, seeded } from '../support';

const anySlip = fc
  .tuple(anyPlan, fc.nat(), fc.integer({ min: 1, max: 4 }), fc.boolean())
  .map(([plan, index, days, isLonger]) => {
    const { id, start, workDays } = nth(plan.stored, index);
    const slip = isLonger
      ? { type: 'workDays', id, workDays: workDays + days }
      : { type: 'pin', id, date: addDays(start, days) };
    return { ...plan, slip, schedule: editSchedule(plan.stored, [slip], calendar, plan.today) };
  });

const openRisks = (schedule) => risksIn(schedule).filter(({ settled }) => !settled);

function expectHarmless({ result, moves, noisySaturdays }, { schedule, today }) {
  for (const process of schedule.processes.filter(({ status }) => status !== 'todo')) {
    expect(get(result, process.id)).toEqual(process);
  }
  for (const { before, after } of moves) {
    if (before.start !== after.start) expect(after.start >= today).toBe(true);
  }
  const warned = openRisks(schedule).flatMap(({ process, other }) => [process.id, other.id]);
  for (const { kind, process } of openRisks(result)) {
    if (warned.includes(process.id)) continue;
    expect([kind, get(schedule, process.id).worksSaturdays]).toEqual(['noise', true]);
    expect(noisySaturdays.map(({ id }) => id)).toContain(process.id);
  }
}

/** Also fails if the property held only because nothing was offered. */
function assertOffers(arbitrary, check, least) {
  let offered = 0;
  fc.assert(
    fc.property(arbitrary, (it) => void (offered += check(it))),
    { ...seeded, unbiased: true },
  );
  expect(offered).toBeGreaterThan(least);
}

test('Finish sooner saves the days that it says, and keeps facts, pins, lead times and warnings', () => {
  assertOffers(
    anyPlan,
    (plan) => {
      const { schedule, today } = plan;
      const offers = runToEnd(finishSooner(plan));
      offers.forEach((offer, index) => {
        const { result, daysSaved, moves, saturdayCrews } = offer;
        expectHarmless(offer, plan);
        expect(readyDay(schedule.processes) - readyDay(result.processes)).toBe(daysSaved);
        expect(daysSaved).toBeGreaterThan(offers[index - 1]?.daysSaved ?? 0);
        expect(spanOf(result.processes).end <= spanOf(schedule.processes).end).toBe(true);
        expect(moves.filter(({ before }) => before.pinnedStart || before.start < today)).toEqual(
          [],
        );
        expect(
          saturdayCrews.filter(({ id }) => !moves.some(({ after }) => after.id === id)),
        ).toEqual([]);
        for (const { before, after } of moves.filter((it) => it.after.start < it.before.start)) {
          const leadDays = before.secondVisit
            ? 0
            : (catalogueEntry(before.code)?.orderLeadDays ?? 0);
          expect(after.start >= addDays(today, leadDays)).toBe(true);
        }
      });
      return offers.length;
    },
    100,
  );
});

test('Fewest calls moves no more crews than the plain push, each only later, and lists them all', () => {
  assertOffers(
    anySlip,
    (plan) => {
      const { stored, schedule, slip, today } = plan;
      const repairs = runToEnd(fewestCalls(plan));
      if (!repairs) return 0;
      const { moves, result, edits } = repairs.fewestCalls;
      expectHarmless(repairs.fewestCalls, plan);
      expect(moves.length).toBeLessThanOrEqual(repairs.plainPush.moves.length);
      for (const { id, start, pinnedStart } of result.processes) {
        const told = slip.type === 'pin' && slip.id === id ? get(schedule, id) : get(stored, id);
        expect(start >= told.start).toBe(true);
        const isListed = moves.some(({ after }) => after.id === id);
        expect(isListed).toBe(start !== told.start || pinnedStart !== told.pinnedStart);
      }

      const step = (draft, next) => stepDraft(stored, draft, next, calendar, today);
      const shown = (draft) =>
        draftedSchedule(stored, draft, calendar, today).processes.map(({ id, start }) => [
          id,
          start,
        ]);
      const slipped = step(EMPTY_DRAFT, [slip]);
      const taken = step(slipped, edits);
      expect(shown(taken)).toEqual(result.processes.map(({ id, start }) => [id, start]));
      expect(shown(step(taken, 'undo'))).toEqual(shown(slipped));
      return 1;
    },
    20,
  );
});
