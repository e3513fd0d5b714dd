import {
  type Defect,
  firstPayment,
  PLAN_DEFAULTS,
  type Plan,
  type PlanProcess,
  type ProcessPatch,
  type ScheduledProcess,
  upgradeProcess,
} from '@chagok/contract';
import type { ScheduleChange, ScheduleDraft } from '@chagok/scheduler';
import { withWrites, writesTo } from '../applyWrite';
import type { Entry } from '../entryTable';
import type { Values } from '../kept';
import { type QueuedWrite, targetOf } from '../queuedWrite';
import { withPhotoChanges, type Write } from '../write';

// Database 1 to 2: real dates leave the drafts and become facts, and a paid figure becomes a payment.

type OldFields = Partial<ScheduledProcess>;

function recordsOf<Value>(entries: readonly Entry[], kind: string): Map<string, Value> {
  return new Map(entries.flatMap((it) => (it[0] === kind ? [[it[1], it[2] as Value]] : [])));
}

function upgradeChange(change: ScheduleChange): ScheduleChange {
  const changed = Object.entries<OldFields>(change.changed).map(
    ([id, { start, end, ...choices }]) => [id, choices] as const,
  );
  return {
    ...change,
    added: change.added.map(upgradeProcess),
    changed: Object.fromEntries(changed),
  };
}

function upgradeDraft({ change, undo, redo }: ScheduleDraft): ScheduleDraft {
  return {
    change: change && upgradeChange(change),
    undo: undo.map(upgradeChange),
    redo: redo.map(upgradeChange),
  };
}

/** Each write keeps its id, since the server may have had it already. */
function upgradeQueue(queue: readonly QueuedWrite[], defects: Map<string, Defect>): QueuedWrite[] {
  return queue.map((queued, index) => {
    const { process: naming, ...about } = queued.about as { planName?: string; process?: Values };
    let { write } = queued;
    if (write.type === 'saveSchedule') write = { ...write, change: upgradeChange(write.change) };
    if (write.type === 'updateDefect') {
      const earlier = writesTo('defect', queue.slice(0, index));
      write = withPhotoChanges(write, withWrites('defect', defects, earlier, '').get(write.id));
    }
    return { ...queued, write, about: { ...about, naming } };
  });
}

function draftedFacts(process: PlanProcess, { start, end }: OldFields = {}): Write[] {
  const { id, planId, status } = process;
  if (status === 'todo' || !(start ?? end)) return [];
  const actualStart = start ?? process.actualStart;
  const body: ProcessPatch = { status, actualStart, actualEnd: end ?? null };
  return [{ type: 'updateProcess', planId, id, body }];
}

/** What shows a figure that was still queued or drafted. The server ends with the same payment. */
function unsentPayment(process: PlanProcess, confirmedKrw: number): Write[] {
  const { id, planId, paidKrw } = process;
  const place = { kind: 'payment', planId } as const;
  if (paidKrw === confirmedKrw) return [];
  if (paidKrw === 0) return [{ ...place, type: 'deleteItem', id }];
  return confirmedKrw === 0
    ? [{ ...place, type: 'createItem', body: firstPayment(process, paidKrw) }]
    : [{ ...place, type: 'updateItem', id, body: { amountKrw: paidKrw } }];
}

function queuedAfter(queue: readonly QueuedWrite[], writes: readonly Write[]): QueuedWrite[] {
  const now = new Date();
  const lastOrder = queue.at(-1)?.order ?? 0;
  return writes.map((write, index) => ({
    // The record's UUID, ending in the time, is one that no other write has.
    id: targetOf(write).slice(0, -12) + (now.getTime() + index).toString(16).padStart(12, '0'),
    order: lastOrder + index + 1,
    queuedAt: now.toISOString(),
    write,
    about: {},
    state: 'waiting',
  }));
}

export function forSiteWork(entries: readonly Entry[]): Entry[] {
  const plans = recordsOf<Plan>(entries, 'plan');
  const drafts = recordsOf<ScheduleDraft>(entries, 'draft');
  const queue = [...recordsOf<QueuedWrite>(entries, 'write').values()].sort(
    (first, second) => first.order - second.order,
  );
  const confirmed = new Map(
    [...recordsOf<PlanProcess>(entries, 'process')].map(([id, it]) => [id, upgradeProcess(it)]),
  );
  const stored = withWrites('process', confirmed, writesTo('process', queue), '');
  // Undo can bring back a process that is in none of the others.
  const drafted = [...drafts].flatMap(([planId, { change, undo, redo }]) =>
    [...undo, ...redo, ...(change ? [change] : [])]
      .flatMap(({ added }) => added)
      .map((it) => [it.id, { ...upgradeProcess(it), planId }] as const),
  );

  const writes = [
    ...[...stored.values()].flatMap((it) =>
      draftedFacts(it, drafts.get(it.planId)?.change?.changed[it.id]),
    ),
    ...[...new Map([...drafted, ...stored]).values()].flatMap((it) =>
      unsentPayment(it, confirmed.get(it.id)?.paidKrw ?? 0),
    ),
  ];
  const payments = [...confirmed.values()]
    .filter(({ paidKrw }) => paidKrw > 0)
    .map((process) => {
      const { planId, paidKrw } = process;
      return { ...firstPayment(process, paidKrw), planId, createdAt: plans.get(planId)?.createdAt };
    });

  return [
    ...[...plans].map(([id, plan]): Entry => ['plan', id, { ...PLAN_DEFAULTS, ...plan }]),
    ...[...confirmed].map(([id, process]): Entry => ['process', id, process]),
    ...payments.map((payment): Entry => ['payment', payment.id, payment]),
    ...[...drafts].map(([id, draft]): Entry => ['draft', id, upgradeDraft(draft)]),
    ...[...upgradeQueue(queue, recordsOf(entries, 'defect')), ...queuedAfter(queue, writes)].map(
      (queued): Entry => ['write', queued.id, queued],
    ),
  ];
}
