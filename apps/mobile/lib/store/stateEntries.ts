import { RECORD_KINDS, type User } from '@chagok/contract';
import { z } from 'zod';
import { type DeviceState, NO_RECORDS, NOTICES, type Records } from './deviceState';
import type { Entry } from './entryTable';
import { KEPT_REASONS } from './kept';
import type { QueuedWrite } from './queuedWrite';

// A device's state as rows of JSON, each under a kind and an id.

const changeSchema = z.object({
  plan: z.object({}),
  added: z.array(z.object({ id: z.string() })),
  removed: z.array(z.string()),
  changed: z.record(z.string(), z.object({})),
});

/**
 * The shapes of what exists only on this device. Bodies are the server's to judge, since one that it
 * refused must still open, and the server's own records were checked when they arrived.
 */
const SCHEMAS: Record<string, z.ZodType> = {
  write: z.object({
    id: z.string(),
    order: z.int(),
    queuedAt: z.string(),
    write: z.object({ type: z.string() }),
    about: z.object({}),
    state: z.enum(['waiting', 'accepted', 'rejected']),
  }),
  draft: z.object({
    change: changeSchema.nullable(),
    undo: z.array(changeSchema),
    redo: z.array(changeSchema),
  }),
  notice: z.enum(NOTICES),
  kept: z.object({ reason: z.enum(KEPT_REASONS), excerpts: z.array(z.object({})) }),
};

function mapsOf(state: DeviceState): Record<string, ReadonlyMap<string, unknown>> {
  return {
    ...state.confirmed,
    account: new Map<string, unknown>([
      ['user', state.user],
      ['cursor', state.cursor],
      ['protocol', state.protocol],
    ]),
    write: new Map(state.queue.map((queued) => [queued.id, queued])),
    draft: state.drafts,
    notice: state.notices,
    kept: state.kept,
    unread: state.unread,
  };
}

/** The rows to write and to remove, so that what holds `before` holds `after`. */
export function entriesBetween(
  before: DeviceState,
  after: DeviceState,
): { written: Entry[]; removed: Entry[] } {
  const written: Entry[] = [];
  const removed: Entry[] = [];
  const oldMaps = mapsOf(before);
  for (const [kind, map] of Object.entries(mapsOf(after))) {
    const old = oldMaps[kind] ?? map;
    if (old === map) continue;
    for (const [id, value] of map) if (old.get(id) !== value) written.push([kind, id, value]);
    for (const id of old.keys()) if (!map.has(id)) removed.push([kind, id, null]);
  }
  // Whose rows these are must be known even if the server is never heard from.
  if (after.cursor === null && written.length > 0) written.push(['account', 'user', after.user]);
  return { written, removed };
}

/** Throws when a row is damaged. `user` stands in until the server has been heard from. */
export function stateFrom(entries: readonly Entry[], user: User): DeviceState {
  const maps = new Map<string, Map<string, unknown>>();
  for (const [kind, id, value] of entries) {
    SCHEMAS[kind]?.parse(value);
    maps.set(kind, (maps.get(kind) ?? new Map<string, unknown>()).set(id, value));
  }
  const mapOf = <Value>(kind: string): ReadonlyMap<string, Value> =>
    (maps.get(kind) ?? new Map()) as ReadonlyMap<string, Value>;

  const records = Object.fromEntries(RECORD_KINDS.map((kind) => [kind, mapOf(kind)]));
  const stored = mapOf<User>('account').get('user');
  return {
    // Rows that were handed over still name the account that they came from.
    user: stored?.id === user.id ? stored : user,
    protocol: mapOf<number>('account').get('protocol') ?? null,
    unread: mapOf('unread'),
    kept: mapOf('kept'),
    cursor: mapOf<string>('account').get('cursor') ?? null,
    confirmed: { ...NO_RECORDS, ...(records as Partial<Records>) },
    queue: [...mapOf<QueuedWrite>('write').values()].sort((a, b) => a.order - b.order),
    drafts: mapOf('draft'),
    notices: mapOf('notice'),
  };
}
