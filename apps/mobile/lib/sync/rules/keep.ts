import { FACT_FIELDS, type ScheduledProcess } from '@chagok/contract';
import { NO_CHANGE } from '@chagok/scheduler';
import { type DeviceState, filterMap } from '@/lib/store/deviceState';
import type { Excerpt, Kept, RecordRef } from '@/lib/store/kept';
import { refOf } from '@/lib/store/queuedWrite';
import { hasValues, lackedBy, mergeExcerpts, valuesOf, writeOf } from './excerpts';
import { type Finder, finderOf, named, planNameOf, widerFinderOf } from './finder';

export interface Stamps {
  newId(): string;
  now: string;
}

/** What a rule needs in order to keep something. `find` knows the records that may just have gone. */
export interface Keeping extends Stamps {
  find: Finder;
}

type Answer = Pick<Kept, 'write' | 'change'>;

export function keep(
  state: DeviceState,
  reason: Kept['reason'],
  excerpts: readonly Excerpt[],
  { newId, now, find }: Keeping,
  more: Answer & Partial<Pick<Kept, 'id' | 'planName'>> = {},
): DeviceState {
  const planId = excerpts[0]?.planId;
  const kept: Kept = {
    ...more,
    id: more.id ?? newId(),
    reason,
    keptAt: now,
    planId,
    planName: planNameOf(planId, find) ?? more.planName,
    excerpts: excerpts.map((it) => named(it, find)),
  };
  return { ...state, kept: new Map(state.kept).set(kept.id, kept) };
}

/** Keeps each field by itself, so that each can be restored. The three facts are one field. */
export function keepFields(
  state: DeviceState,
  reason: 'replaced' | 'superseded',
  excerpt: Excerpt,
  keeping: Keeping,
): DeviceState {
  const facts: readonly string[] = excerpt.kind === 'process' ? FACT_FIELDS : [];
  const others = Object.keys(excerpt.values).filter((field) => !facts.includes(field));
  return [facts, ...others.map((field) => [field])]
    .map((fields) => ({ ...excerpt, values: valuesOf(excerpt.values, fields) }))
    .filter(hasValues)
    .reduce((all, it) => keep(all, reason, [it], keeping, { write: writeOf('update', it) }), state);
}

/** The process that a quote or a payment is for, or else the record itself. */
export function subjectOf(excerpt: Excerpt, find: Finder): RecordRef {
  const { kind, planId, values, naming } = excerpt;
  const id = values.processId ?? naming?.processId ?? find(excerpt)?.processId;
  const isCost = (kind === 'quote' || kind === 'payment') && typeof id === 'string';
  return isCost ? { kind: 'process', id, planId } : excerpt;
}

/** All that was entered for one deleted plan, or else for one record, is shown together. */
export function keepDeleted(
  state: DeviceState,
  excerpts: readonly Excerpt[],
  keeping: Keeping,
  planName?: string,
): DeviceState {
  const findNow = widerFinderOf(state);
  const groups = new Map<string, { subject: RecordRef; entered: Excerpt[] }>();
  for (const excerpt of excerpts.filter(hasValues)) {
    const plan: RecordRef = { kind: 'plan', id: excerpt.planId ?? '' };
    const subject = excerpt.planId && !findNow(plan) ? plan : subjectOf(excerpt, keeping.find);
    const id = `deleted/${subject.id}`;
    const group = groups.get(id) ?? { subject, entered: [...(state.kept.get(id)?.excerpts ?? [])] };
    group.entered.push(excerpt);
    groups.set(id, group);
  }

  return [...groups].reduce((all, [id, { subject, entered }]) => {
    const earlier = state.kept.get(id);
    const merged = mergeExcerpts(entered);
    const process =
      subject.kind === 'process' && (keeping.find(subject) ?? earlier?.change?.added[0]);
    const own = merged.find(({ kind }) => kind === 'process')?.values;
    const added = [{ ...process, ...own } as ScheduledProcess];
    const change = process ? { ...NO_CHANGE, added } : undefined;
    return keep(all, 'deleted', merged, keeping, {
      id,
      change,
      planName: earlier?.planName ?? planName,
    });
  }, state);
}

/** Whether its button can still do anything. */
export function canRestore(
  { planId, write, change }: Kept,
  { drafts }: DeviceState,
  find: Finder,
): boolean {
  const ref = write && refOf(write);
  const { added, removed } = drafts.get(planId ?? '')?.change ?? NO_CHANGE;
  if (ref) return find(ref) !== undefined && !(ref.kind === 'process' && removed.includes(ref.id));
  if (!change || !find({ kind: 'plan', id: planId ?? '' })) return false;
  const isThere = (id: string): boolean => find({ kind: 'process', id, planId }) !== undefined;
  const isBack = ({ id }: { id: string }): boolean =>
    isThere(id) || added.some((it) => it.id === id);
  return change.removed.every(isThere) && !change.added.some(isBack);
}

/** Drops a value that is back in its record, and a removal that has been made after all. */
export function withoutAnswered(state: DeviceState): DeviceState {
  if (state.kept.size === 0) return state;
  const find = finderOf(state);
  const isOpen = (kept: Kept): boolean => {
    if (kept.reason === 'deleted') return true;
    if (kept.reason === 'removalUndone') return canRestore(kept, state, find);
    return kept.excerpts.some((it) => hasValues({ values: lackedBy(find(it), it.values) }));
  };
  return { ...state, kept: filterMap(state.kept, (_, kept) => isOpen(kept)) };
}
