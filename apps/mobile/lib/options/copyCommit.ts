import {
  costFieldsOf,
  LIMITS,
  pickFields,
  PLAN_CHOICE_FIELDS,
  planDetailsSchema,
  processOfItem,
} from '@chagok/contract';
import { changeBetween, copySchedule } from '@chagok/scheduler';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import type { PlanData } from '@/lib/store/accountData';
import type { Commit, Write } from '@/lib/store/write';

/** `Our flat B`, within the limit of a name. */
function optionName(name: string): string {
  const mark = name.endsWith(' B') ? ' C' : ' B';
  const letters = [...name.replace(/ [AB]$/, '')];
  while (letters.join('').length + mark.length > LIMITS.planNameLength) letters.pop();
  return letters.join('').trimEnd() + mark;
}

/** A second plan made of what is on screen in the first. No crew has been told its dates. */
export function copyCommit(
  { plan, quotes }: PlanData,
  { schedule, calendar, today }: ScheduleView,
  planId: string,
  newId: () => string,
): Commit {
  const newIds = new Map(schedule.processes.map(({ id }) => [id, newId()]));
  const copy = copySchedule(schedule, newIds, calendar, today);
  const choices = pickFields(copy, PLAN_CHOICE_FIELDS);
  const details = pickFields(plan, planDetailsSchema.keyof().options);

  const quoteWrites = quotes.flatMap((quote): Write | [] => {
    const process = processOfItem(quote, schedule.processes);
    const id = process && newIds.get(process.id);
    if (!id) return [];
    const offer = pickFields(quote, ['crewName', 'phone', 'amountKrw', 'note']);
    const body = { ...offer, ...costFieldsOf({ ...process, id }), id: newId() };
    return { type: 'createItem', kind: 'quote', planId, body };
  });

  return {
    writes: [
      {
        type: 'createPlan',
        body: {
          ...details,
          ...choices,
          id: planId,
          name: optionName(plan.name),
          remindersOn: true,
        },
      },
      {
        type: 'saveSchedule',
        planId,
        body: {
          ...choices,
          baseRevision: planId,
          revision: newId(),
          status: 'draft',
          processes: [...copy.processes],
        },
        change: changeBetween({ ...copy, processes: [] }, copy),
      },
      ...quoteWrites,
    ],
  };
}
