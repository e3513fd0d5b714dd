import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, draftedSchedule, EMPTY_DRAFT, stepDraft } from '../src';
import { anyCrew, anyPlanUnderWay, nth } from './anyPlan';
import { anyEdit, calendar, pin, seeded } from './support';

/** Each gives a step for the schedule on screen. Pins near today meet the started work. */
const anyStep = fc.oneof(
  { weight: 4, arbitrary: fc.constant(() => 'undo') },
  { weight: 2, arbitrary: fc.constant(() => 'redo') },
  { weight: 3, arbitrary: anyEdit.map((it) => () => [it]) },
  {
    weight: 4,
    arbitrary: fc
      .tuple(fc.nat(7), fc.option(fc.integer({ min: -3, max: 8 }), { freq: 3 }))
      .map(([index, days]) => (shown, today) => [
        pin(nth(shown, index).id, days === null ? null : addDays(today, days)),
      ]),
  },
  anyCrew.map(([index, choices]) => (shown) => [
    { type: 'crew', id: nth(shown, index).id, choices },
  ]),
  fc
    .constantFrom('inOrder', 'flexible')
    .map((arrangement) => () => [{ type: 'plan', arrangement }]),
);

// UNDO_RUNS=20000 runs it long, on a fresh seed.
const runs = process.env.UNDO_RUNS ? { numRuns: Number(process.env.UNDO_RUNS) } : seeded;

test.each(['inOrder', 'flexible'])(
  'undo gives exactly the earlier schedule, and redo the later one: %s',
  { timeout: 0 },
  (arrangement) => {
    let walked = 0;
    const plans = anyPlanUnderWay.filter(({ stored }) => stored.arrangement === arrangement);
    const steps = fc.array(anyStep, { minLength: 6, maxLength: 16, size: 'max' });
    fc.assert(
      fc.property(plans, steps, ({ stored, today }, makers) => {
        const seen = { undo: [], redo: [] };
        let [draft, shown] = [EMPTY_DRAFT, stored];
        for (const makeStep of makers) {
          if (shown.processes.length === 0) break;
          const step = makeStep(shown, today);
          const next = stepDraft(stored, draft, step, calendar, today);
          if (next === draft) continue;
          const before = shown;
          // Through JSON, as a draft is after a restart.
          draft = JSON.parse(JSON.stringify(next));
          shown = draftedSchedule(stored, draft, calendar, today);
          seen[step === 'undo' ? 'redo' : 'undo'].push(before);
          if (typeof step !== 'string') continue;
          expect(shown).toEqual(seen[step].pop());
          walked += 1;
        }
      }),
      { ...runs, unbiased: true, endOnFailure: true },
    );
    expect(walked).toBeGreaterThan(300);
  },
);
