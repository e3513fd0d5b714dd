import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { type Changes, LIMITS } from '@chagok/contract';
import { draftedSchedule } from '@chagok/scheduler';
import { calendarOf } from '@/lib/schedule/namedCalendar';
import { storedSchedule } from '@/lib/schedule/scheduleCommits';
import type { Device } from '../support/Device';

type Item = Record<string, unknown> & { id: string };
/** Every record of the account, by id. */
export type View = Map<string, Item>;

/** One value that a user entered, and was told is saved. */
export interface Edit {
  id: string;
  planId?: string;
  /** For a process, whose place another device's pick of the same trade may take. */
  code?: string;
  field: string;
  value: unknown;
}

/** Each value in these is entered only once in a run. */
const UNIQUE_FIELDS = [
  'name',
  'budgetKrw',
  'memo',
  'amountKrw',
  'notes',
  'estimateKrw',
  'location',
];

function viewOf(records: object[]): View {
  const items = (records as Item[]).map((record) => ({
    ...record,
    id: String(record.token ?? record.id),
  }));
  const view = new Map(items.map((item) => [item.id, item]));
  assert.equal(view.size, items.length, 'A record is doubled.');
  return view;
}

/** What the user sees, drafts included. */
export function screenOf({ data }: Device): View {
  const calendar = calendarOf(data.offDays);
  const records = data.plans.flatMap((it) => {
    const { processes, ...dates } = draftedSchedule(
      storedSchedule(it, calendar),
      it.draft,
      calendar,
    );
    const inPlan = processes.map((process) => ({ ...process, planId: it.plan.id }));
    return [{ ...it.plan, ...dates }, ...inPlan, ...it.expenses, ...it.defects, ...it.shares];
  });
  return viewOf([data.user, ...data.offDays, ...records]);
}

function holds(view: View, { id, planId, code, field, value }: Edit) {
  const twin = () =>
    code &&
    [...view.values()].find((it) => it.planId === planId && it.code === code && !it.secondVisit);
  const record = view.get(id) ?? twin();
  return Boolean(record) && isDeepStrictEqual((record as Item)[field], value);
}

/** Judges a run from outside: by what users entered, what they see, and what the server holds. */
export class Ledger {
  server: View = new Map();
  /** Ids and photo paths that a user deleted, or took away with undo or Discard. */
  readonly removed = new Set<string>();
  /** Those whose removal has reached the server, where a delete wins over any edit. */
  private readonly gone = new Set<string>();
  private readonly overwritten = new Set<string>();
  private readonly unsent = new Map<Device, Map<string, Edit>>();

  private unsentOn(device: Device) {
    if (!this.unsent.has(device)) this.unsent.set(device, new Map());
    return this.unsent.get(device)!;
  }

  entered(device: Device, edits: Edit[]) {
    const unsent = this.unsentOn(device);
    for (const edit of edits) {
      // The user may have set this before, on a pick that has since merged with another device's.
      for (const [key, { id, planId, code, field }] of unsent) {
        const isSameTrade = code && code === edit.code && planId === edit.planId;
        if (isSameTrade && field === edit.field && !screenOf(device).has(id)) unsent.delete(key);
      }
      unsent.set(`${edit.id}.${edit.field}`, edit);
    }
  }

  /** The user has deleted, undone or discarded something, and has seen the result. */
  tookAway(device: Device, before: View) {
    const after = screenOf(device);
    for (const [id, record] of before) {
      if (after.has(id)) this.notePhotosRemoved(record, after.get(id)!);
      else this.removed.add(id);
    }
    const unsent = this.unsentOn(device);
    for (const [key, edit] of unsent) if (!holds(after, edit)) unsent.delete(key);
  }

  /** Told after every write that the server accepts. */
  serverHolds({ user, plans, processes, expenses, defects, shares, offDays }: Changes) {
    assert.ok(plans.length <= LIMITS.plans, 'The server holds a third plan.');
    const now = viewOf([
      user,
      ...plans,
      ...processes,
      ...expenses,
      ...defects,
      ...shares,
      ...offDays,
    ]);
    for (const [id, old] of this.server) {
      if (now.has(id)) {
        this.checkChange(old, now.get(id)!);
        continue;
      }
      assert.ok(
        this.removed.has(id) || this.removed.has(String(old.planId)),
        `Nobody deleted ${JSON.stringify(old)}`,
      );
      this.gone.add(id);
    }
    for (const [id, record] of now)
      assert.ok(record.code || !this.gone.has(id), `${id} came back after its delete.`);

    this.server = now;
    for (const unsent of this.unsent.values()) {
      for (const [key, edit] of unsent) if (holds(now, edit)) unsent.delete(key);
    }
  }

  private checkChange(old: Item, record: Item) {
    for (const field of UNIQUE_FIELDS) {
      if (old[field] === record[field]) continue;
      assert.ok(
        !this.overwritten.has(`${old.id}.${field}=${record[field]}`),
        `An edit of ${field} was applied twice.`,
      );
      this.overwritten.add(`${old.id}.${field}=${old[field]}`);
    }
    // The list of photos is one field, so the later of two devices' lists stands.
    this.notePhotosRemoved(old, record);
  }

  private notePhotosRemoved(old: Item, record: Item) {
    for (const path of (old.photoPaths ?? []) as string[]) {
      if (!(record.photoPaths as string[]).includes(path)) this.removed.add(path);
    }
  }

  private stillOwed(device: Device) {
    const owed = [...this.unsentOn(device).values()];
    return owed.filter(({ id, planId }) => !this.gone.has(id) && !this.gone.has(planId!));
  }

  /** Until the server has an edit, the device that made it must show it. */
  checkScreen(device: Device) {
    const screen = screenOf(device);
    const lost = this.stillOwed(device).filter((edit) => !holds(screen, edit));
    assert.deepEqual(lost, [], 'Edits have left the screen without reaching the server.');
  }

  checkAgreement(device: Device) {
    assert.deepEqual(this.stillOwed(device), [], 'Edits never reached the server.');
    const screen = screenOf(device);
    for (const id of new Set([...screen.keys(), ...this.server.keys()])) {
      assert.deepEqual(screen.get(id), this.server.get(id), 'A device and the server disagree.');
    }
  }
}
