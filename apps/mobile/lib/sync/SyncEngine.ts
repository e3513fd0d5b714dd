import { PROTOCOL_VERSION } from '@chagok/contract';
import type { AccountData } from '@/lib/store/accountData';
import type { AccountStore } from '@/lib/store/AccountStore';
import { type DeviceState, filterMap } from '@/lib/store/deviceState';
import { overlay } from '@/lib/store/overlay';
import type { QueuedWrite } from '@/lib/store/queuedWrite';
import { type Commit, type FormWrite, withPhotoChanges } from '@/lib/store/write';
import { fetchChanges } from './fetchChanges';
import { Lane, type Timers } from './Lane';
import { type PhotoFiles, removeSettledPhotos, sparePhotoIds } from './photoKeeping';
import { type LaneName, nextToSend } from './rules/dependencies';
import { enqueue, type WriteStamps } from './rules/enqueue';
import { accept, type Answer, discard, retry, setAside } from './rules/settle';
import { takeIn } from './rules/takeIn';
import { tidy } from './rules/tidy';
import { type Stall, stallOf, verdictOn } from './rules/verdict';
import type { Transport } from './transport';

export interface Surroundings extends Timers {
  transport: Transport;
  newId(): string;
  now(): Date;
  photos: PhotoFiles;
  readOpenForms(): FormWrite[];
  /** An edit is shown before it is sent. */
  afterPaint(work: () => void): void;
  /** Told after each pass how it ended. */
  onPass(lane: LaneName, stall: Stall | null): void;
}

/** Stores edits, sends them in order, and takes in what other devices did. */
export class SyncEngine {
  private readonly edits: Lane;
  private readonly photos: Lane;
  /** Writes from an earlier run of the app are never here, as they may have been sent. */
  private readonly untried = new Set<string>();
  /** How far this device has seen the account, its own writes included. Unknown until a refresh. */
  private seen: string | undefined;
  /** The app may have been updated, and read what it had to skip. */
  private needsAll: boolean;
  private isStopped = false;

  constructor(
    readonly store: AccountStore,
    private readonly world: Surroundings,
  ) {
    const lane = (name: LaneName, pass: () => Promise<Stall | null>): Lane =>
      new Lane(pass, world, (stall) => world.onPass(name, stall));
    this.edits = lane('edits', () => this.sendEditsAndRefresh());
    this.photos = lane('photos', () => this.sendAll('photos'));
    store.subscribe((now, before) => removeSettledPhotos(world.photos, now.state, before.state));

    const { cursor, protocol, unread, queue } = store.snapshot.state;
    this.needsAll = protocol !== PROTOCOL_VERSION || unread.size > 0;
    const isUpToDate = !this.needsAll && queue.every(({ state }) => state !== 'accepted');
    this.seen = (isUpToDate && cursor) || undefined;
  }

  /** Resolves once the change is stored on the device, and rejects if it cannot be. */
  async commit(change: (data: AccountData) => Commit, onShown?: () => void): Promise<void> {
    let hasWrites = false;
    await this.store.update((snapshot) => {
      const commit = change(snapshot.data);
      hasWrites = Boolean(commit.writes?.length);
      return enqueue(snapshot, commit, this.stamps());
    }, onShown);
    if (hasWrites) this.world.afterPaint(() => this.edits.nudge());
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

  /** Answers a review: sends again, restores, or removes after all. */
  retry(id: string): Promise<void> {
    return this.answer((state) => retry(state, id));
  }

  discard(id: string): Promise<void> {
    return this.answer((state) => discard(state, id, this.stamps()));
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

  private stamps(): WriteStamps {
    return {
      now: this.world.now().toISOString(),
      isUntried: (id) => this.untried.has(id),
      newId: () => {
        const id = this.world.newId();
        this.untried.add(id);
        return id;
      },
    };
  }

  private async answer(answerOf: (state: DeviceState) => Answer): Promise<void> {
    await this.store.update((last) => {
      const { state, commit } = answerOf(last.state);
      const stamps = this.stamps();
      return tidy(enqueue({ state, data: overlay(state, last) }, commit, stamps), stamps);
    });
    void this.refresh();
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
    const { id, write } = queued;
    const isPhoto = write.type === 'uploadPhoto';
    const { seen } = this;
    if (!isPhoto && !seen) return this.pull();
    const reply = await this.world.transport.send(queued, isPhoto ? undefined : seen);
    const verdict = verdictOn(write, reply);
    if (verdict.type === 'stalled') return verdict.stall;
    if (verdict.type === 'stale') return this.pull(id);
    if (verdict.type === 'behind') {
      return (await this.pull()) ?? (this.seen === seen ? { cause: 'serverBusy' } : null);
    }
    if (verdict.type === 'rejected') {
      const { rejection } = verdict;
      await this.store.update(({ state }) => tidy(setAside(state, id, rejection), this.stamps()));
      return null;
    }

    const { cursor, isRepeat } = reply.type === 'ok' ? reply : { cursor: seen, isRepeat: true };
    // Without its copy, the photo is fetched again.
    if (isPhoto) await this.world.photos.keepUploaded(write.id).catch(() => undefined);
    await this.store.update(({ state }) => accept(state, id, cursor));
    if (!isPhoto) this.seen = isRepeat ? undefined : cursor;
    return null;
  }

  /** `staleId` is a save to take back in the same transaction. */
  private async pull(staleId?: string): Promise<Stall | null> {
    const { store, world } = this;
    if (this.isStopped) return { cause: 'signedOut' };
    const fetched = await fetchChanges(world.transport, store.snapshot.state, this.needsAll);
    if (!('changes' in fetched)) return stallOf(fetched);
    const { changes } = fetched;
    const spare = await sparePhotoIds(
      world.photos,
      changes?.missingPhotos ?? [],
      store.snapshot.state,
    );
    if (this.isStopped) return { cause: 'signedOut' };

    const isNews = changes !== null && changes.cursor !== this.seen;
    const forms = isNews ? world.readOpenForms().map((it) => withPhotoChanges(it, it.seen)) : [];
    const refresh = { ...fetched, forms, sparePhotoIds: spare, staleId };
    await store.update(({ state }) => takeIn(state, refresh, this.stamps()));
    this.seen = store.snapshot.state.cursor ?? undefined;
    this.needsAll = false;
    return null;
  }
}
