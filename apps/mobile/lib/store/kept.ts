import { photoIdOf, type RecordKind } from '@chagok/contract';
import type { ScheduleChange } from '@chagok/scheduler';
import type { Write } from './write';

export type Values = Readonly<Record<string, unknown>>;

export interface RecordRef {
  kind: RecordKind | 'user';
  id: string;
  planId?: string;
}

/** Some values of one record. A defect's `photoPaths` are those in question, not its whole list. */
export interface Excerpt extends RecordRef {
  values: Values;
  /** The fields that name the record, which may be gone by the time that this is shown. */
  naming?: Values;
}

export const KEPT_REASONS = [
  /** This device's edit took the place of these values, unseen. */
  'replaced',
  /** This device had these values, and the server has later ones. */
  'superseded',
  /** They were entered here, for a record that is gone. */
  'deleted',
  /** Another device entered them on a record that this one removed, so the removal is undone. */
  'removalUndone',
] as const;

/** Something that would have vanished. It stays on this device until the user answers it. */
export interface Kept {
  id: string;
  reason: (typeof KEPT_REASONS)[number];
  keptAt: string;
  planId?: string;
  planName?: string;
  excerpts: readonly Excerpt[];
  /** What its button does: a write, or a change to the plan's draft. */
  write?: Write;
  change?: ScheduleChange;
}

export function photoPathsIn({ values }: Excerpt): readonly string[] {
  return (values.photoPaths ?? []) as string[];
}

export function keptPhotoIds(kept: Iterable<Kept>): string[] {
  return [...kept].flatMap(({ excerpts }) => excerpts.flatMap(photoPathsIn)).map(photoIdOf);
}
