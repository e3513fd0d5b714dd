import type { Changes } from '@chagok/contract';
import type { AccountData } from '@/lib/store/accountData';
import type { AccountStore } from '@/lib/store/AccountStore';
import { type DeviceState, filterMap } from '@/lib/store/deviceState';
import { overlay, type Snapshot } from '@/lib/store/overlay';
import { type QueuedWrite, uploadIdsOf } from '@/lib/store/queuedWrite';
import type { Commit } from '@/lib/store/write';
import { Lane, type Timers } from './Lane';
import { adoptChanges } from './rules/adoptChanges';
import { type LaneName, nextToSend } from './rules/dependencies';
import { enqueue } from './rules/enqueue';
import { accept, discard, retry, setAside, writesAfterDiscarding } from './rules/settle';
import { takeBackSaves } from './rules/takeBackSaves';
import { type Reply, type Stall, stallOf, verdictOn } from './rules/verdict';

/** One account's way to the server. Neither call rejects. */
export interface Transport {
  send(queued: QueuedWrite): Promise<Reply>;
  /** `changes` is null when nothing changed since the cursor. */
  refresh(cursor: string | null): Promise<{ changes: Changes | null } | Reply>;
}

export interface PhotoFiles {
  /** The photo at full size, whether it waits or is a copy. Null if this device has neither. */
  part(id: string): Promise<Blob | null>;
  /** The server has it now, so the waiting file becomes a copy. */
  keepUploaded(id: string): Promise<void>;
  remove(id: string): Promise<void>;
}

export interface Surroundings extends Timers {
  transport: Transport;
  newId(): string;
  now(): Date;
  photos: PhotoFiles;
  /** Told after each pass how it ended. */
  onPass(lane: LaneName, stall: Stall | null): void;
}

/** Stores edits, sends them in order, and takes in what other devices did. */
export class SyncEngine {
  private readonly edits: Lane;
  private readonly photos: Lane;
  /** Writes from an earlier run of the app are never here, as they may have been sent. */
  private readonly untried = new Set<string>();
  private isStopped = false;

  constructor(
    readonly store: AccountStore,
    private readonly world: Surroundings,
  ) {
    const lane = (name: LaneName, pass: () => Promise<Stall | null>): Lane =>
      new Lane(pass, world, (stall) => world.onPass(name, stall));
    this.edits = lane('edits', () => this.sendEditsAndRefresh());
    this.photos = lane('photos', () => this.sendAll('photos'));
    store.subscribe((now, before) => this.removeSettledPhotos(now.state, before.state));
  }

  /** Resolves once the change is stored on the device, and rejects if it cannot be. */
  async commit(change: (data: AccountData) => Commit): Promise<void> {
    let hasWrites = false;
    await this.store.update((snapshot) => {
      const commit = change(snapshot.data);
      hasWrites = Boolean(commit.writes?.length);
      return this.withCommit(snapshot, commit);
    });
    if (hasWrites) this.edits.nudge();
  }

  /** Sends edits and refreshes, whatever the backoff. True if that went through. */
  async refresh(): Promise<boolean> {
    const stall = await this.edits.run();
    if (!stall) void this.photos.run();
    return !stall;
  }

  /** Also waits for the photos. */
  async sync(): Promise<boolean> {
    return !(await this.edits.run()) && !(await this.photos.run());
  }

  /** Refreshes, unless a retry is due anyway. */
  poll(): void {
    this.edits.nudge();
  }

  async retry(id: string): Promise<void> {
    await this.store.update(({ state }) => retry(state, id));
    await this.sync();
  }

  async discard(id: string): Promise<void> {
    await this.store.update((last) => {
      const write = last.state.queue.find((queued) => queued.id === id && queued.rejection)?.write;
      if (!write) return last.state;
      const state = discard(last.state, id);
      const data = overlay(state, last);
      return this.withCommit({ state, data }, { writes: writesAfterDiscarding(write, data) });
    });
    this.edits.nudge();
  }

  dismissNotice(planId: string): Promise<void> {
    return this.store.update(({ state }) => ({
      ...state,
      notices: filterMap(state.notices, (id) => id !== planId),
    }));
  }

  /** Nothing more is sent. A reply still on its way is ignored, and its write is sent again later. */
  stop(): void {
    this.isStopped = true;
    this.edits.stop();
    this.photos.stop();
  }

  private withCommit(snapshot: Snapshot, commit: Commit): DeviceState {
    return enqueue(snapshot, commit, {
      now: this.world.now().toISOString(),
      isUntried: (id) => this.untried.has(id),
      newId: () => {
        const id = this.world.newId();
        this.untried.add(id);
        return id;
      },
    });
  }

  private async sendEditsAndRefresh(): Promise<Stall | null> {
    const sending = await this.sendAll('edits');
    // A server that cannot take a write may still be read.
    if (sending && sending.cause !== 'serverBusy' && sending.cause !== 'serverFull') return sending;
    if (sending?.retryAfterMs) return sending;
    const refreshing = await this.pull();
    if (refreshing?.cause === 'signedOut') return refreshing;
    if (sending ?? refreshing) return sending ?? refreshing;

    // The refresh may have made room for a plan that was refused.
    const { queue } = this.store.snapshot.state;
    if (nextToSend(queue, 'edits')) return this.sendEditsAndRefresh();
    if (nextToSend(queue, 'photos')) this.photos.nudge();
    return null;
  }

  private async sendAll(lane: LaneName): Promise<Stall | null> {
    for (;;) {
      const queued = await this.store.read(({ state }) => {
        const next = nextToSend(state.queue, lane);
        if (next) this.untried.delete(next.id);
        return next;
      });
      if (this.isStopped) return { cause: 'signedOut' };
      if (!queued) return null;
      const stall = await this.send(queued);
      if (stall) return stall;
    }
  }

  private async send(queued: QueuedWrite): Promise<Stall | null> {
    const verdict = verdictOn(queued.write, await this.world.transport.send(queued));
    if (verdict.type === 'stalled') return verdict.stall;
    if (verdict.type === 'stale') return this.pull((state) => takeBackSaves(state, queued.id));
    if (verdict.type === 'accepted' && queued.write.type === 'uploadPhoto') {
      // Without its copy, the photo is fetched again.
      await this.world.photos.keepUploaded(queued.write.id).catch(() => undefined);
    }
    await this.store.update(({ state }) =>
      verdict.type === 'accepted'
        ? accept(state, queued.id)
        : setAside(state, queued.id, verdict.rejection),
    );
    return null;
  }

  /** `andThen` is stored in the same transaction as the refresh. */
  private async pull(andThen = (state: DeviceState) => state): Promise<Stall | null> {
    if (this.isStopped) return { cause: 'signedOut' };
    const reply = await this.world.transport.refresh(this.store.snapshot.state.cursor);
    if (!('changes' in reply)) return stallOf(reply);
    if (this.isStopped) return { cause: 'signedOut' };
    await this.store.update(({ state }) => andThen(adoptChanges(state, reply.changes)));
    return null;
  }

  private removeSettledPhotos(state: DeviceState, before: DeviceState): void {
    if (state.queue === before.queue) return;
    const waiting = new Set(uploadIdsOf(state.queue));
    for (const id of uploadIdsOf(before.queue)) {
      // A file left behind costs only its space.
      if (!waiting.has(id)) this.world.photos.remove(id).catch(() => undefined);
    }
  }
}
