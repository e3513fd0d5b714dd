import { composeChanges } from '@chagok/scheduler';
import { type AccountData, planDataOf } from '@/lib/store/accountData';
import { type DeviceState, filterMap } from '@/lib/store/deviceState';
import type { Snapshot } from '@/lib/store/overlay';
import { planIdOf, type QueuedWrite } from '@/lib/store/queuedWrite';
import type { Commit, Write } from '@/lib/store/write';
import { tidy } from './tidy';

export interface Stamps {
  newId(): string;
  now: string;
  /** Whether a write is sure never to have left the device. */
  isUntried(id: string): boolean;
}

function aboutOf(write: Write, data: AccountData): QueuedWrite['about'] {
  const planData = planDataOf(data, planIdOf(write) ?? '');
  const planName = write.type === 'createPlan' ? write.body.name : planData?.plan.name;
  const id = write.type === 'updateProcess' && write.id;
  const process = planData?.processes.find((it) => it.id === id);
  if (!process) return { planName };
  const { code, name, secondVisit } = process;
  return { planName, process: { code, name, secondVisit } };
}

/** A plan that was never saved stores its whole schedule at each tick. One save will do for a run. */
function withSavesMerged(earlier: Write, later: Write): Write | undefined {
  if (earlier.type !== 'saveSchedule' || later.type !== 'saveSchedule') return undefined;
  if (earlier.body.revision !== later.body.baseRevision) return undefined;
  if (earlier.body.status === 'saved') return undefined;
  // The server would keep the details of a process that it never saw leave.
  if (later.change.added.some(({ id }) => earlier.change.removed.includes(id))) return undefined;
  return {
    ...later,
    body: { ...later.body, baseRevision: earlier.body.baseRevision },
    change: composeChanges(earlier.change, later.change),
  };
}

export function enqueue({ state, data }: Snapshot, commit: Commit, stamps: Stamps): DeviceState {
  const { writes = [], drafts = {} } = commit;
  if (writes.length === 0 && Object.keys(drafts).length === 0) return state;

  const queue = [...state.queue];
  const isPhoto = ({ type }: Write): number => Number(type === 'uploadPhoto');
  for (const write of [...writes].sort((first, second) => isPhoto(first) - isPhoto(second))) {
    const last = queue.at(-1);
    const merged = last && stamps.isUntried(last.id) && withSavesMerged(last.write, write);
    if (merged) {
      queue[queue.length - 1] = { ...last, write: merged };
      continue;
    }
    const order = (last?.order ?? 0) + 1;
    const about = aboutOf(write, data);
    queue.push({ id: stamps.newId(), order, queuedAt: stamps.now, write, about, state: 'waiting' });
  }

  // Saving or discarding a draft answers what the notice said.
  const notices = filterMap(state.notices, (planId) => drafts[planId]?.change !== null);
  const allDrafts = new Map([...state.drafts, ...Object.entries(drafts)]);
  const next = { ...state, drafts: allDrafts, notices };
  return writes.length > 0 ? tidy({ ...next, queue }) : next;
}
