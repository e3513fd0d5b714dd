import type { RecordKind, User } from '@chagok/contract';
import { EMPTY_DRAFT } from '@chagok/scheduler';
import isEqual from 'fast-deep-equal';
import { shallow } from 'zustand/vanilla/shallow';
import { type AccountData, type PlanData, planDataOf } from './accountData';
import { visibleRecords, writesTo } from './applyWrite';
import type { DeviceState, RecordOf } from './deviceState';

type Item = RecordOf[RecordKind];

function compare(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

const ORDER: { [Kind in RecordKind]: (first: RecordOf[Kind], second: RecordOf[Kind]) => number } = {
  plan: (first, second) => compare(first.createdAt, second.createdAt),
  process: (first, second) => first.rank - second.rank,
  expense: (first, second) =>
    compare(second.date, first.date) || compare(second.createdAt, first.createdAt),
  defect: (first, second) => compare(second.createdAt, first.createdAt),
  share: (first, second) => compare(second.createdAt, first.createdAt),
  offDay: (first, second) => compare(first.date, second.date),
};

export function keyOf(record: Item): string {
  return 'token' in record ? record.token : record.id;
}

function sameItems(first: readonly unknown[], second: readonly unknown[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

function isUntouched(kind: RecordKind, state: DeviceState, before: DeviceState): boolean {
  const writesIn = ({ queue }: DeviceState): unknown[] =>
    writesTo(kind, queue).map(({ write }) => write);
  return (
    state.confirmed[kind] === before.confirmed[kind] && sameItems(writesIn(state), writesIn(before))
  );
}

/** Sorts the records, and keeps those that were shown already, or the whole list if none differs. */
function listOf<Kind extends RecordKind>(
  kind: Kind,
  records: RecordOf[Kind][],
  shown: readonly RecordOf[Kind][] = [],
): readonly RecordOf[Kind][] {
  const shownByKey = new Map(shown.map((record) => [keyOf(record), record]));
  const list = records
    .map((record) => {
      const known = shownByKey.get(keyOf(record));
      return known && isEqual(known, record) ? known : record;
    })
    .sort((first, second) => ORDER[kind](first, second) || compare(keyOf(first), keyOf(second)));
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
    if (shown && last && isUntouched(kind, state, last.state)) return shown;
    const records = [...visibleRecords(kind, state).values()];
    const own = records.filter((record) => !('planId' in record) || record.planId === planId);
    return listOf(kind, own, shown);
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
