import type { RecordKind, User } from '@chagok/contract';
import { EMPTY_DRAFT } from '@chagok/scheduler';
import isEqual from 'fast-deep-equal';
import { shallow } from 'zustand/vanilla/shallow';
import { type AccountData, type PlanData, planDataOf } from './accountData';
import { visibleRecords, withWrites, writesTo } from './applyWrite';
import type { DeviceState, RecordOf } from './deviceState';
import { type QueuedWrite, targetOf } from './queuedWrite';

type Item = RecordOf[RecordKind];

function compare(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

function oldestFirst(first: { createdAt: string }, second: { createdAt: string }): number {
  return compare(first.createdAt, second.createdAt);
}

const ORDER: { [Kind in RecordKind]: (first: RecordOf[Kind], second: RecordOf[Kind]) => number } = {
  plan: oldestFirst,
  process: (first, second) => first.rank - second.rank,
  expense: (first, second) =>
    compare(second.date, first.date) || compare(second.createdAt, first.createdAt),
  defect: (first, second) => compare(second.createdAt, first.createdAt),
  share: (first, second) => compare(second.createdAt, first.createdAt),
  offDay: (first, second) => compare(first.date, second.date),
  quote: oldestFirst,
  payment: oldestFirst,
  tick: oldestFirst,
  call: oldestFirst,
};

export function keyOf(record: Item): string {
  return 'token' in record ? record.token : record.id;
}

function sameItems(first: readonly unknown[], second: readonly unknown[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/** The writes to this kind that were queued since `before`; null if more than that has changed. */
function writesSince(
  before: DeviceState,
  state: DeviceState,
  kind: RecordKind,
): QueuedWrite[] | null {
  if (state.confirmed[kind] !== before.confirmed[kind]) return null;
  const old = writesTo(kind, before.queue);
  const all = writesTo(kind, state.queue);
  return old.every(({ write }, index) => write === all[index]?.write)
    ? all.slice(old.length)
    : null;
}

/**
 * Sorts the records, and keeps those that were shown already, or the whole list if none differs.
 * With `touched`, `records` holds only those ids, and all others stay as shown.
 */
function listOf<Kind extends RecordKind>(
  kind: Kind,
  records: Map<string, RecordOf[Kind]>,
  shown: readonly RecordOf[Kind][] = [],
  planId?: string,
  touched?: readonly string[],
): readonly RecordOf[Kind][] {
  // Starting from the order on screen leaves the sort almost nothing to do.
  const list: RecordOf[Kind][] = [];
  for (const known of shown) {
    const key = keyOf(known);
    const record = !touched || touched.includes(key) ? records.get(key) : known;
    if (record) list.push(isEqual(known, record) ? known : record);
    records.delete(key);
  }
  for (const record of records.values()) {
    if (!('planId' in record) || record.planId === planId) list.push(record);
  }
  list.sort((first, second) => ORDER[kind](first, second) || compare(keyOf(first), keyOf(second)));
  return sameItems(list, shown) ? shown : list;
}

function visibleUser({ user, queue }: DeviceState): User {
  return queue.reduce(
    (patched, { write }) => (write.type === 'updateUser' ? { ...patched, ...write.body } : patched),
    user,
  );
}

export interface Snapshot {
  state: DeviceState;
  data: AccountData;
}

/** What the screens show. Only the kinds of record that changed since `last` are worked out. */
export function overlay(state: DeviceState, last?: Snapshot): AccountData {
  function list<Kind extends RecordKind>(
    kind: Kind,
    shown: readonly RecordOf[Kind][] | undefined,
    planId?: string,
  ): readonly RecordOf[Kind][] {
    const writes = shown && last && writesSince(last.state, state, kind);
    if (shown && writes?.length === 0) return shown;
    if (!shown || !writes || kind !== 'expense')
      return listOf(kind, visibleRecords(kind, state), shown, planId);

    // Expenses run to thousands, so a new edit is laid over its own record alone.
    const ids = writes.map(({ write }) => targetOf(write));
    const targets = shown
      .filter((it) => ids.includes(keyOf(it)))
      .map((it) => [keyOf(it), it] as const);
    return listOf(kind, withWrites(kind, targets, writes, state.user.id), shown, planId, ids);
  }

  const before = last?.data;
  const shownPlans = before?.plans.map(({ plan }) => plan);
  const plans = list('plan', shownPlans).map((plan): PlanData => {
    const shown = before && planDataOf(before, plan.id);
    const planData = {
      plan,
      processes: list('process', shown?.processes, plan.id),
      expenses: list('expense', shown?.expenses, plan.id),
      defects: list('defect', shown?.defects, plan.id),
      shares: list('share', shown?.shares, plan.id),
      quotes: list('quote', shown?.quotes, plan.id),
      payments: list('payment', shown?.payments, plan.id),
      ticks: list('tick', shown?.ticks, plan.id),
      calls: list('call', shown?.calls, plan.id),
      draft: state.drafts.get(plan.id) ?? EMPTY_DRAFT,
    };
    return shown && shallow(shown, planData) ? shown : planData;
  });

  const user = visibleUser(state);
  const data = {
    user: before && isEqual(before.user, user) ? before.user : user,
    plans: before && sameItems(before.plans, plans) ? before.plans : plans,
    offDays: list('offDay', before?.offDays),
  };
  return before && shallow(before, data) ? before : data;
}
