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

export const NOTICES = ['savedElsewhere', 'offeredAsDraft'] as const;
export type Notice = (typeof NOTICES)[number];

/** A cursor that makes the next refresh bring the whole account. */
export const FETCH_ALL = '';

/** All that this device holds of one account. It is never changed in place. */
export interface DeviceState {
  user: User;
  /** Null until the server has been heard from. */
  cursor: string | null;
  /** The server's copy as of the cursor. Only a refresh changes it. */
  confirmed: Records;
  queue: readonly QueuedWrite[];
  /** These two are by plan id. */
  drafts: ReadonlyMap<string, ScheduleDraft>;
  notices: ReadonlyMap<string, Notice>;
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

export function withoutServerCopy(state: DeviceState): DeviceState {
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
