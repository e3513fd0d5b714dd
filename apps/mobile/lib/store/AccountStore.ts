import type { User } from '@chagok/contract';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceDatabase } from './DeviceDatabase';
import type { DeviceState } from './deviceState';
import { overlay, type Snapshot } from './overlay';

/** One account's state in memory. A change shows only once it is in the database. */
export class AccountStore {
  private readonly snapshots: StoreApi<Snapshot>;
  private readonly inTurn = pLimit(1);
  private isClosed = false;

  private constructor(
    private readonly database: DeviceDatabase,
    state: DeviceState,
  ) {
    this.snapshots = createStore(() => ({ state, data: overlay(state) }));
  }

  static async open(database: DeviceDatabase, user: User): Promise<AccountStore> {
    return new AccountStore(database, await database.load(user));
  }

  get snapshot(): Snapshot {
    return this.snapshots.getState();
  }

  subscribe(listener: (snapshot: Snapshot, previous: Snapshot) => void): () => void {
    return this.snapshots.subscribe(listener);
  }

  /** Reads once the changes asked for before have been made, and before any later one starts. */
  read<Result>(read: (snapshot: Snapshot) => Result): Promise<Result> {
    return this.inTurn(() => read(this.snapshot));
  }

  /**
   * Changes run one at a time. One that cannot be stored rejects, and leaves all as it was.
   * `onStored` runs in the same tick as the listeners, unlike what awaits the promise.
   */
  update(change: (snapshot: Snapshot) => DeviceState, onStored?: () => void): Promise<void> {
    return this.inTurn(async () => {
      if (this.isClosed) throw new Error('The account is closed.');
      const last = this.snapshot;
      const state = change(last);
      if (state !== last.state) {
        const data = overlay(state, last);
        await this.database.save(last.state, state);
        this.snapshots.setState({ state, data });
      }
      onStored?.();
    });
  }

  /** Lets the changes under way finish, and refuses later ones. */
  close(): Promise<void> {
    return this.inTurn(() => {
      this.isClosed = true;
    });
  }
}
