import {
  type ItemKind,
  patchedDefect,
  patchedProcess,
  PLAN_DEFAULTS,
  type RecordKind,
  savedProcess,
} from '@chagok/contract';
import type { DeviceState, RecordOf } from './deviceState';
import type { QueuedWrite } from './queuedWrite';
import { showsIn } from './write';

// What the server will make of each write. A refresh can bring a write's result while the write
// is still queued, after a lost reply, so laying it over its own result must change nothing.

function create<Item extends { id: string }>(records: Map<string, Item>, record: Item): void {
  if (!records.has(record.id)) records.set(record.id, record);
}

function update<Item>(records: Map<string, Item>, id: string, patch: Partial<Item>): void {
  const record = records.get(id);
  if (record) records.set(id, { ...record, ...patch });
}

type Apply<Kind extends RecordKind> = (
  records: Map<string, RecordOf[Kind]>,
  queued: QueuedWrite,
  userId: string,
) => void;

function applyToItems<Kind extends ItemKind>(
  items: Map<string, RecordOf[Kind]>,
  { write, queuedAt }: QueuedWrite,
): void {
  // `writesTo` lets through only the writes of this kind.
  type Item = RecordOf[Kind];
  if (write.type === 'createItem') {
    create(items, { ...write.body, planId: write.planId, createdAt: queuedAt } as Item);
  }
  if (write.type === 'updateItem') update(items, write.id, write.body as Partial<Item>);
  if (write.type === 'deleteItem') items.delete(write.id);
}

const APPLY: { [Kind in RecordKind]: Apply<Kind> } = {
  plan(plans, { write, queuedAt }, userId) {
    if (write.type === 'createPlan') {
      const times = { createdAt: queuedAt, updatedAt: queuedAt };
      const fields = { ...PLAN_DEFAULTS, ...write.body };
      create(plans, { ...fields, ...times, userId, status: 'draft', revision: write.body.id });
    }
    if (write.type === 'updatePlan') update(plans, write.planId, write.body);
    if (write.type === 'deletePlan') plans.delete(write.planId);
    if (write.type === 'saveSchedule') {
      const { baseRevision, processes, removed, status, ...fields } = write.body;
      const saved = status === 'saved' && { status };
      update(plans, write.planId, { ...fields, ...saved });
    }
  },
  process(processes, { write }) {
    if (write.type === 'updateProcess') {
      const process = processes.get(write.id);
      if (process) processes.set(write.id, patchedProcess(process, write.body));
    }
    if (write.type !== 'saveSchedule') return;
    const { planId, body } = write;
    const saved = body.processes.map((sent) => ({
      ...savedProcess(processes.get(sent.id), sent),
      planId,
    }));
    for (const [id, process] of processes) if (process.planId === planId) processes.delete(id);
    for (const process of saved) processes.set(process.id, process);
  },
  expense(expenses, { write, queuedAt }) {
    if (write.type === 'createExpense') {
      create(expenses, { ...write.body, planId: write.planId, createdAt: queuedAt });
    }
    if (write.type === 'updateExpense') update(expenses, write.id, write.body);
    if (write.type === 'deleteExpense') expenses.delete(write.id);
  },
  defect(defects, { write, queuedAt }) {
    if (write.type === 'createDefect') {
      create(defects, { ...write.body, planId: write.planId, createdAt: queuedAt });
    }
    if (write.type === 'updateDefect') {
      const defect = defects.get(write.id);
      if (defect) defects.set(write.id, patchedDefect(defect, write.body));
    }
    if (write.type === 'deleteDefect') defects.delete(write.id);
  },
  share(shares, { write }) {
    if (write.type === 'revokeShare') shares.delete(write.token);
  },
  offDay(offDays, { write }) {
    if (write.type === 'createOffDay') create(offDays, { ...write.body, source: 'custom' });
    if (write.type === 'deleteOffDay') offDays.delete(write.id);
  },
  quote: applyToItems<'quote'>,
  payment: applyToItems<'payment'>,
  tick: applyToItems<'tick'>,
  call: applyToItems<'call'>,
};

/** The queued writes that show in records of this kind. One that lost to a delete does not. */
export function writesTo(kind: RecordKind, queue: readonly QueuedWrite[]): QueuedWrite[] {
  return queue.filter(
    ({ write, rejection }) => showsIn(write, kind) && rejection?.code !== 'deleted',
  );
}

export function withWrites<Kind extends RecordKind>(
  kind: Kind,
  records: Iterable<readonly [string, RecordOf[Kind]]>,
  writes: readonly QueuedWrite[],
  userId: string,
): Map<string, RecordOf[Kind]> {
  const copy = new Map(records);
  for (const queued of writes) APPLY[kind](copy, queued, userId);
  return copy;
}

/** The server's records of one kind, with the queue laid over them. */
export function visibleRecords<Kind extends RecordKind>(
  kind: Kind,
  { confirmed, queue, user }: DeviceState,
): Map<string, RecordOf[Kind]> {
  return withWrites(kind, confirmed[kind], writesTo(kind, queue), user.id);
}
