import assert from 'node:assert/strict';
import { type Changes, LIMITS, RECORD_LISTS } from '@chagok/contract';
import { draftedSchedule } from '@chagok/scheduler';
import { calendarOf } from '@/lib/schedule/namedCalendar';
import { storedSchedule } from '@/lib/schedule/scheduleCommits';
import type { PlanData } from '@/lib/store/accountData';
import type { Device } from '../support/Device';

/** Every text, amount, pin, real date and photo is entered only once in a run, so it can be traced. */
const TRACE =
  /(?<=")(?:text \d+|\/photos\/[\w-]+)(?=")|(?:pinnedStart|actualStart)":"[\d-]+|(?<=(?:amount|estimate|budget)Krw":)7\d{6}/g;

export function tracesIn(value: unknown) {
  return new Set(JSON.stringify(value ?? null).match(TRACE));
}

export function shownSchedule({ data }: Device, plan: PlanData) {
  const calendar = calendarOf(data.offDays);
  const stored = storedSchedule(plan, calendar);
  return plan.draft.change ? draftedSchedule(stored, plan.draft, calendar) : stored;
}

/** What the user can see: everything, and by themselves the saved dates that lie beneath a draft. */
function screenOf(device: Device) {
  const { plans, offDays } = device.data;
  const shown = plans.map(({ draft, ...it }, index) =>
    draft.change ? { ...it, processes: shownSchedule(device, plans[index]).processes } : it,
  );
  const savedPins = plans.flatMap((it) => it.processes.map(({ pinnedStart }) => ({ pinnedStart })));
  return [tracesIn([shown, offDays]), tracesIn(savedPins)];
}

/** Gives the function that says what has left the screen since. */
export function watchScreen(device: Device) {
  const before = screenOf(device);
  return () =>
    screenOf(device).flatMap((now, index) => [...before[index]].filter((it) => !now.has(it)));
}

const byId = (records: readonly object[]) =>
  new Map(records.map((it: { id?: string; token?: string }) => [it.token ?? it.id, it]));

/**
 * The user's rule: whatever was typed or photographed ends up on the server, unless a user who had
 * it before their eyes let it go. It knows nothing of how the app merges.
 */
export class Ledger {
  private readonly owed = new Set<string>();
  private readonly patched = new Map<string, Set<string>>();
  private readonly overwritten = new Set<string>();
  private readonly askedBack = new Set<string>();
  hasRolledBack = false;

  entered(values: unknown) {
    for (const trace of tracesIn(values)) this.owed.add(trace);
  }

  letGo(traces: Iterable<string>) {
    for (const trace of traces) this.owed.delete(trace);
  }

  /** A value that has left a record returns only if a user restores it. */
  serverPatched(url: string, record: string) {
    const now = new Set(record.match(TRACE));
    for (const trace of this.patched.get(url) ?? [])
      if (!now.has(trace)) this.overwritten.add(trace);
    this.patched.set(url, now);
    const back = [...now].filter((it) => this.overwritten.has(it) && !this.askedBack.has(it));
    assert.ok(this.hasRolledBack || back.length === 0, `Applied twice: ${back.join(', ')}`);
  }

  restored(values: unknown) {
    for (const trace of tracesIn(values)) this.askedBack.add(trace);
  }

  /** Gives the photos that must be there. */
  checkServer(server: Changes) {
    assert.ok(server.plans.length <= LIMITS.plans, 'The server holds a third plan.');
    const held = tracesIn(server);
    const lost = [...this.owed].filter((trace) => !held.has(trace));
    assert.ok(lost.length === 0, `Vanished unseen: ${lost.join(', ')}`);
    return [...this.owed].filter((trace) => trace.startsWith('/photos/'));
  }

  checkAgreement({ data, state }: Device, server: Changes) {
    assert.deepEqual([state.queue, state.kept.size], [[], 0]);
    for (const list of Object.values(RECORD_LISTS)) {
      const shown =
        list === 'offDays'
          ? data.offDays
          : data.plans.flatMap((it): readonly object[] =>
              list === 'plans' ? [it.plan] : it[list],
            );
      assert.deepEqual(
        byId(shown),
        byId(server[list]),
        `A device and the server differ in ${list}.`,
      );
    }
  }
}
