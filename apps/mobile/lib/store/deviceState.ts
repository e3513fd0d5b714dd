import type {
  Defect,
  Expense,
  ItemOf,
  OffDay,
  Plan,
  PlanProcess,
  RecordKind,
  ShareLink,
  User,
} from '@chagok/contract';
import type { ScheduleDraft } from '@chagok/scheduler';
import type { Kept } from './kept';
import type { QueuedWrite } from './queuedWrite';

export interface RecordOf extends ItemOf {
  plan: Plan;
  process: PlanProcess;
  expense: Expense;
  defect: Defect;
  share: ShareLink;
  offDay: OffDay;
}

export type Records = { [Kind in RecordKind]: ReadonlyMap<string, RecordOf[Kind]> };

export const NOTICES = ['savedElsewhere', 'offeredAsDraft', 'removalUndone'] as const;
export type Notice = (typeof NOTICES)[number];

/** A record on the server that this release cannot read. */
export interface Unread {
  id: string;
  planId?: string;
}

/** All that this device holds of one account. It is never changed in place. */
export interface DeviceState {
  user: User;
  /** Null until the server has been heard from. */
  cursor: string | null;
  /** The server's copy as of the cursor. Only a refresh changes it. */
  confirmed: Records;
  /** The version that read the copy. A later one fetches it again, for what this one skipped. */
  protocol: number | null;
  unread: ReadonlyMap<string, Unread>;
  queue: readonly QueuedWrite[];
  /** These two are by plan id. */
  drafts: ReadonlyMap<string, ScheduleDraft>;
  notices: ReadonlyMap<string, Notice>;
  kept: ReadonlyMap<string, Kept>;
}

export const NO_RECORDS: Records = {
  plan: new Map(),
  process: new Map(),
  expense: new Map(),
  defect: new Map(),
  share: new Map(),
  offDay: new Map(),
  quote: new Map(),
  payment: new Map(),
  tick: new Map(),
  call: new Map(),
};

/** The copy stays while anything that only this device has is laid on it. */
export function withoutServerCopy(state: DeviceState): DeviceState {
  const hasDraft = [...state.drafts.values()].some(({ change }) => change);
  if (state.queue.length > 0 || state.kept.size > 0 || hasDraft) return state;
  return { ...state, cursor: null, confirmed: NO_RECORDS };
}

/** The same map when nothing is taken out, so that nothing is stored or drawn again. */
export function filterMap<Value>(
  map: ReadonlyMap<string, Value>,
  keep: (id: string, value: Value) => boolean,
): ReadonlyMap<string, Value> {
  const kept = [...map].filter(([id, value]) => keep(id, value));
  return kept.length === map.size ? map : new Map(kept);
}
