import fc from 'fast-check';
import { acceptRisks, addDays, rearrange } from '../src';
import { anyDate, anySchedule, calendar, edit, withFacts } from './support';

export const anyCrew = fc.tuple(
  fc.nat(),
  fc.oneof(
    fc.record({ worksSaturdays: fc.constant(true) }),
    fc.record({ awayDates: fc.uniqueArray(anyDate, { maxLength: 5 }) }),
    fc.record({ freeFrom: anyDate }),
    fc.record({ worksDaysOff: fc.constant(true) }),
    fc.record({ worksAlone: fc.constant(true) }),
    fc.record({ shortVisit: fc.constant(true) }),
  ),
);
export const nth = ({ processes }, index) => processes[index % processes.length];

/** In either arrangement, on a day before or during the work, with its warnings accepted or not. */
export const anyPlan = fc
  .record({
    schedule: anySchedule.filter(({ processes }) => processes.length > 0),
    arrangement: fc.constantFrom('inOrder', 'flexible'),
    sharesDays: fc.boolean(),
    crews: fc.array(anyCrew, { maxLength: 3 }),
    pairs: fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 2 }),
    isAccepted: fc.boolean(),
    daysIn: fc.integer({ min: -20, max: 10 }),
  })
  .map(({ schedule, arrangement, sharesDays, crews, pairs, isAccepted, daysIn }) => {
    const edits = crews.map(([index, choices]) => ({
      type: 'crew',
      id: nth(schedule, index).id,
      choices,
    }));
    const paired = pairs
      .map((pair) => pair.map((index) => nth(schedule, index).id))
      .flatMap(([id, otherId]) =>
        id === otherId ? [] : { type: 'pair', id, otherId, paired: true },
      );
    const edited = edit(schedule, { type: 'plan', arrangement, sharesDays }, ...edits, ...paired);
    const stored = isAccepted ? acceptRisks(edited, calendar) : edited;
    return { stored, schedule: stored, calendar, today: addDays(stored.startDate, daysIn) };
  });

/** Part-way through, with crews that came late or early, and with what follows saved or not. */
export const anyPlanUnderWay = fc
  .tuple(
    anyPlan,
    fc.array(fc.tuple(fc.integer({ min: -2, max: 3 }), fc.option(fc.nat(4))), { maxLength: 6 }),
    fc.boolean(),
  )
  .map(([plan, slips, isReviewed]) => {
    let { stored, today } = plan;
    const due = stored.processes.filter(({ status }) => status === 'todo').slice(0, slips.length);
    due.forEach(({ id, start }, index) => {
      const [late, took] = slips[index];
      const began = addDays(start, late);
      const ended = took === null ? null : addDays(began, took);
      stored = withFacts(stored, id, began, ended);
      if ((ended ?? began) > today) today = ended ?? began;
    });
    if (isReviewed) stored = rearrange(stored, calendar, { today });
    return { stored, schedule: stored, calendar, today };
  });
