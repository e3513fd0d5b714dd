import {
  isNeverSaved,
  ITEM_FIELDS_SCHEMAS,
  type ItemFields,
  pickFields,
  upgradeProcess,
} from '@chagok/contract';
import { knownBeforeSave, type WorkCalendar } from '@chagok/scheduler';
import type { PlanData } from '@/lib/store/accountData';
import type { Commit, Write } from '@/lib/store/write';

const CALL_FIELDS = ITEM_FIELDS_SCHEMAS.call.keyof().options;

/** Records what these crews know, in place of what was recorded before. */
export function callWrites(
  { plan, calls }: Pick<PlanData, 'plan' | 'calls'>,
  known: readonly ItemFields['call'][],
  newId: () => string,
): Write[] {
  const place = { planId: plan.id, kind: 'call' } as const;
  const replaced = calls.filter((call) => known.some((it) => it.processId === call.processId));
  return [
    ...known.map((fields): Write => ({
      ...place,
      type: 'createItem',
      body: { ...pickFields(fields, CALL_FIELDS), id: newId() },
    })),
    ...replaced.map(({ id }): Write => ({ ...place, type: 'deleteItem', id })),
  ];
}

/** Stores with a save what the crews knew before it. Nobody is told of a plan's first dates. */
export function withCalls(
  save: Commit,
  data: PlanData,
  calendar: WorkCalendar,
  newId: () => string,
): Commit {
  const { writes = [] } = save;
  const saved = writes.find((write) => write.type === 'saveSchedule')?.body.processes;
  if (!saved || isNeverSaved(data.plan)) return save;
  const known = knownBeforeSave(data.processes, saved.map(upgradeProcess), data.calls, calendar);
  return { ...save, writes: [...writes, ...callWrites(data, known, newId)] };
}
