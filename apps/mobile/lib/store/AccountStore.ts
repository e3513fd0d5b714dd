import type { User } from '@chagok/contract';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { DeviceDatabase } from './DeviceDatabase';
import type { DeviceState } from './deviceState';
import { overlay, type Snapshot } from './overlay';

function changesOnlyDrafts(before: DeviceState, after: DeviceState): boolean {
  return shallow(before, { ...after, drafts: before.drafts, notices: before.notices });
}

/**
 * One account's state in memory. A record's change shows only once it is in the database. A draft
 * never looks saved, so it shows at once, and is taken back if it cannot be stored.
 */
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
   * `onShown` runs in the same tick as the listeners, unlike what awaits the promise.
   */
  update(change: (snapshot: Snapshot) => DeviceState, onShown?: () => void): Promise<void> {
    return this.inTurn(async () => {
      if (this.isClosed) throw new Error('The account is closed.');
      const last = this.snapshot;
      const state = change(last);
      if (state === last.state) return onShown?.();
      const data = overlay(state, last);
      const saving = this.database.save(last.state, state);
      if (!changesOnlyDrafts(last.state, state)) await saving;
      this.snapshots.setState({ state, data });
      onShown?.();
      await saving.catch((error: unknown) => {
        this.snapshots.setState(last);
        throw error;
      });
    });
  }

  /** Lets the changes under way finish, and refuses later ones. */
  close(): Promise<void> {
    return this.inTurn(() => {
      this.isClosed = true;
    });
  }
}
