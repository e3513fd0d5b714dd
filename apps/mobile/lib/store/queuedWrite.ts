import type { ErrorCode } from '@chagok/contract';
import type { RecordRef, Values } from './kept';
import { actionOf, kindOf, type Write } from './write';

export interface Rejection {
  /**
   * `refused` is a 4xx that names no known code, as from a proxy. The device itself withholds what a
   * server that went back in time has lost, and a queue that came out of a phone's backup.
   */
  code: ErrorCode | 'refused' | 'photo_lost' | 'server_lost' | 'old_copy';
  field?: string;
}

export interface QueuedWrite {
  /** Sent with every attempt, so that the server applies the write once. */
  id: string;
  /** Its place in the queue. */
  order: number;
  queuedAt: string;
  write: Write;
  /** Names what was edited, which may be gone by the time that the user has to be asked. */
  about: { planName?: string; naming?: Values };
  /** An accepted write stays until a refresh has brought its result. */
  state: 'waiting' | 'accepted' | 'rejected';
  rejection?: Rejection;
  /** It was withheld, so another device may have sent the same record. */
  isResent?: boolean;
  /** Where the account stood once the server had accepted it. */
  cursor?: string;
}

export function planIdOf(write: Write): string | undefined {
  if (write.type === 'createPlan') return write.body.id;
  return 'planId' in write ? write.planId : undefined;
}

/** The id of the record that a write is made to. */
export function targetOf(write: Write): string {
  if (write.type === 'updateUser') return 'user';
  if (write.type === 'revokeShare') return write.token;
  if ('id' in write) return write.id;
  switch (write.type) {
    case 'updatePlan':
    case 'deletePlan':
    case 'saveSchedule':
      return write.planId;
    default:
      return write.body.id;
  }
}

/** The record that a write is made to. A photo is none. */
export function refOf(write: Write): RecordRef | undefined {
  const kind = kindOf(write);
  return kind && { kind, id: targetOf(write), planId: planIdOf(write) };
}

/** What a user would count as an edit. What crews knew before is stored along with one. */
export function isEdit({ write }: QueuedWrite): boolean {
  if (!('kind' in write) || write.kind !== 'call') return true;
  return write.type === 'createItem' && write.body.toldOn !== null;
}

export function isWithheld({ rejection }: QueuedWrite): boolean {
  return rejection?.code === 'server_lost' || rejection?.code === 'old_copy';
}

export function isCreate(write: Write): boolean {
  return actionOf(write) === 'create';
}

export function isDelete(write: Write): boolean {
  return actionOf(write) === 'delete';
}

export function photoPathsOf(write: Write): readonly string[] {
  if (write.type === 'createDefect') return write.body.photoPaths;
  return (write.type === 'updateDefect' && (write.body.addedPhotos ?? write.body.photoPaths)) || [];
}

export function isOverPlanLimit({ rejection }: QueuedWrite): boolean {
  return rejection?.code === 'plan_limit';
}

export function uploadIdsOf(queue: readonly QueuedWrite[]): string[] {
  return queue.flatMap(({ write }) => (write.type === 'uploadPhoto' ? [write.id] : []));
}
