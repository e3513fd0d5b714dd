import { randomUUID } from 'node:crypto';
import { Client, signIn } from '@chagok/backend/testing';
import type { Session } from '@chagok/contract';
import { createTransport } from '@/lib/sync/transport';
import { formatFor } from '@/lib/i18n/format';
import { claimEarlierAccount } from '@/lib/session/earlierAccounts';
import { type AccountData, planDataOf } from '@/lib/store/accountData';
import { AccountStore } from '@/lib/store/AccountStore';
import { DeviceDatabase } from '@/lib/store/DeviceDatabase';
import type { Commit, FormWrite } from '@/lib/store/write';
import { describeRecord, describeValues } from '@/lib/sync/describeExcerpt';
import { reviewsOf } from '@/lib/sync/rules/reviews';
import type { Stall } from '@/lib/sync/rules/verdict';
import { SyncEngine } from '@/lib/sync/SyncEngine';
import { Disk } from './Disk';
import { settle, type Wire } from './Wire';

/** The app's real store, queue and transport, on a disk, a network and timers that a test runs. */
export class Device {
  readonly photoFiles = new Map<string, Uint8Array>();
  readonly photoCopies = new Map<string, Uint8Array>();
  readonly timers = new Set<{ delayMs: number; callback: () => void }>();
  session!: Session;
  engine!: SyncEngine;
  /** What a form that is open would write. */
  openForm?: FormWrite[];
  stall: Stall | null = null;
  private ticks = 0;

  constructor(
    readonly wire: Wire,
    readonly newId: () => string = randomUUID,
    readonly disk = new Disk(),
  ) {}

  get state() {
    return this.engine.store.snapshot.state;
  }

  get data() {
    return this.engine.store.snapshot.data;
  }

  get rejected() {
    return this.state.queue.filter(({ rejection }) => rejection);
  }

  get reviews() {
    return reviewsOf(this.state);
  }

  /** Each review's names and values, as the sheet words them. */
  get reviewTexts() {
    const format = formatFor('en');
    return this.reviews.map(({ excerpts }) =>
      excerpts.flatMap((it) => [describeRecord(it, format), ...describeValues(it, format)]),
    );
  }

  /** Answers the first review, and syncs. */
  async answer(answer: 'retry' | 'discard') {
    await this.engine[answer](this.reviews[0].id);
    await this.sync();
  }

  plan(id: string) {
    return planDataOf(this.data, id)!;
  }

  async signIn(name: string) {
    this.engine?.stop();
    this.session = await signIn(this.wire.api, name);
    const database = await DeviceDatabase.open(this.disk.connect());
    const client = new Client(this.wire.api, this.session.token);
    await claimEarlierAccount(this.session.user, {
      database,
      wasDeleted: async (id) => (await client.ok('GET', `/deleted-accounts?id=${id}`)).isDeleted,
      erase: ({ id }) => database.erase(id),
      handOver: async () => {},
    });
    return this.restart();
  }

  /** Kills the app and starts it again. */
  async restart() {
    this.engine?.stop();
    this.stall = null;
    const store = await AccountStore.open(
      await DeviceDatabase.open(this.disk.connect()),
      this.session.user,
    );
    const part = async (id: string) => {
      const bytes = this.photoFiles.get(id) ?? this.photoCopies.get(id);
      return bytes ? new Blob([bytes]) : null;
    };
    this.engine = new SyncEngine(store, {
      transport: createTransport(this.wire.http, this.session, part),
      newId: this.newId,
      now: () => new Date(Date.UTC(2027, 0, 6) + this.ticks++),
      random: () => 0,
      photos: {
        part,
        keepUploaded: async (id) => {
          if (this.photoFiles.has(id)) this.photoCopies.set(id, this.photoFiles.get(id)!);
        },
        remove: async (id) => void this.photoFiles.delete(id),
      },
      afterPaint: (work) => work(),
      readOpenForms: () => this.openForm ?? [],
      onPass: (_lane, stall) => (this.stall = stall),
      after: (delayMs, callback) => {
        const timer = { delayMs, callback };
        this.timers.add(timer);
        return () => this.timers.delete(timer);
      },
    });
    return this;
  }

  fireTimers() {
    const due = [...this.timers];
    this.timers.clear();
    for (const { callback } of due) callback();
  }

  async commit(change: (data: AccountData) => Commit) {
    await this.engine.commit(change);
    await settle();
  }

  write(...writes: FormWrite[]) {
    return this.commit(() => ({ writes }));
  }

  /** Syncs over a network that works. */
  async sync() {
    const [isSynced] = await Promise.all([this.engine.sync(), this.wire.drain()]);
    return isSynced;
  }
}
