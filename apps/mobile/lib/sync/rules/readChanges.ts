import {
  type Changes,
  changesSchema,
  RECORD_KINDS,
  RECORD_LISTS,
  type User,
} from '@chagok/contract';
import { z } from 'zod';
import type { Unread } from '@/lib/store/deviceState';

/** The answer of `GET /changes`, as far as this release can read it. */
export interface ReadChanges extends Changes {
  /** Records of a kind, or with a value, that only a later release knows. */
  unread: Unread[];
  /** Of every kind, known or not. */
  deletedIds: string[];
}

const { shape } = changesSchema;
const frameSchema = z.looseObject({ cursor: shape.cursor, full: shape.full });
const unreadSchema = z.object({
  id: z.string().optional(),
  token: z.string().optional(),
  planId: z.string().optional().catch(undefined),
});

function unreadOf(item: unknown): Unread[] {
  const { token, id = token, planId } = unreadSchema.safeParse(item).data ?? {};
  return id ? [{ id, planId }] : [];
}

/** Reads each record by itself, so that one stops no other. Null if this is no such answer at all. */
export function readChanges(data: unknown, knownUser: User): ReadChanges | null {
  const frame = frameSchema.safeParse(data).data;
  if (!frame) return null;
  const itemsOf = (name: string): unknown[] => (Array.isArray(frame[name]) ? frame[name] : []);
  const unread = Object.keys(frame)
    .filter((name) => !(name in shape))
    .flatMap(itemsOf)
    .flatMap(unreadOf);

  const lists = RECORD_KINDS.map((kind) => {
    const name = RECORD_LISTS[kind];
    const records = itemsOf(name).flatMap((item) => {
      const record = shape[name].element.safeParse(item).data;
      if (!record) unread.push(...unreadOf(item));
      return record ? [record] : [];
    });
    return [name, records];
  });
  const deleted = itemsOf('deleted');
  return {
    ...(Object.fromEntries(lists) as Changes),
    cursor: frame.cursor,
    full: frame.full,
    user: shape.user.safeParse(frame.user).data ?? knownUser,
    missingPhotos: shape.missingPhotos.safeParse(frame.missingPhotos).data ?? [],
    deleted: deleted.flatMap((item) => shape.deleted.element.safeParse(item).data ?? []),
    deletedIds: deleted.flatMap(unreadOf).map(({ id }) => id),
    unread,
  };
}
