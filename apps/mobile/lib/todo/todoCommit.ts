import type { IsoDate, Todo } from '@chagok/scheduler';
import { detailsCommit } from '@/lib/schedule/scheduleCommits';
import type { PlanData } from '@/lib/store/accountData';
import type { Commit } from '@/lib/store/write';

/** Ticks something off on `doneOn`, or with null takes that back. Twice is the same as once. */
export function todoCommit(data: PlanData, todo: Todo, doneOn: IsoDate | null, id: string): Commit {
  const planId = data.plan.id;
  if (todo.kind === 'order') return detailsCommit(data, todo.process.id, { orderedOn: doneOn });
  if (todo.kind === 'payment') {
    const body = { isPaid: doneOn !== null, date: doneOn ?? todo.date };
    return { writes: [{ type: 'updateItem', planId, kind: 'payment', id: todo.payment.id, body }] };
  }
  const { key } = todo;
  const place = { planId, kind: 'tick' } as const;
  // Two devices may each have ticked it.
  const ticks = data.ticks.filter((tick) => tick.key === key);
  if (!doneOn) return { writes: ticks.map((it) => ({ ...place, type: 'deleteItem', id: it.id })) };
  if (ticks.length > 0) return {};
  return { writes: [{ ...place, type: 'createItem', body: { id, key, doneOn } }] };
}
