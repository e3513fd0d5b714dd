import type { User } from '@chagok/contract';
import pLimit from 'p-limit';
import type { DeviceState } from './deviceState';
import { readEntries, readUsers, removeEntries, type SqlDriver, writeEntries } from './entryTable';
import { MIGRATIONS } from './migrations';
import { entriesBetween, stateFrom } from './stateEntries';

/** A later release has migrated the database, and this one might damage it. */
export class NewerDatabaseError extends Error {}

/** Every account that has signed in on this device, kept apart by its id. */
export class DeviceDatabase {
  // A transaction would take in any other query that runs on the connection meanwhile.
  private readonly inTurn = pLimit(1);

  private constructor(private readonly sql: SqlDriver) {}

  static async open(sql: SqlDriver, migrations = MIGRATIONS): Promise<DeviceDatabase> {
    const database = new DeviceDatabase(sql);
    // Erased accounts and discarded notes must not stay readable in free pages.
    await sql.execAsync('PRAGMA secure_delete = ON');
    const row = await sql.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
    const version = row?.user_version ?? 0;
    if (version > migrations.length) throw new NewerDatabaseError();
    for (const [index, migration] of migrations.entries()) {
      if (index < version) continue;
      await database.transaction(async () => {
        await migration(sql);
        await sql.execAsync(`PRAGMA user_version = ${index + 1}`);
      });
    }
    return database;
  }

  async load(user: User): Promise<DeviceState> {
    return stateFrom(await this.inTurn(() => readEntries(this.sql, user.id)), user);
  }

  /** Stores what differs, wholly or not at all. */
  async save(before: DeviceState, after: DeviceState): Promise<void> {
    const { written, removed } = entriesBetween(before, after);
    if (written.length + removed.length === 0) return;
    const { id } = after.user;
    const write = (): Promise<unknown> => writeEntries(this.sql, id, written);

    // One statement is a transaction by itself, and most edits need only one.
    if (removed.length === 0) await this.inTurn(write);
    else await this.transaction(() => removeEntries(this.sql, id, removed).then(write));
  }

  users(): Promise<User[]> {
    return this.inTurn(() => readUsers(this.sql));
  }

  /** Gives one account's rows to another that has none. */
  async handOver(fromId: string, toId: string): Promise<void> {
    const move = 'UPDATE OR IGNORE entries SET account = ? WHERE account = ?';
    await this.inTurn(() => this.sql.runAsync(move, [toId, fromId]));
  }

  async erase(userId: string): Promise<void> {
    await this.inTurn(() => this.sql.runAsync('DELETE FROM entries WHERE account = ?', [userId]));
  }

  private transaction(work: () => Promise<unknown>): Promise<void> {
    return this.inTurn(async () => {
      await this.sql.execAsync('BEGIN IMMEDIATE');
      try {
        await work();
        await this.sql.execAsync('COMMIT');
      } catch (error) {
        // On a full disk SQLite has rolled back by itself, and refuses to do so again.
        await this.sql.execAsync('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }
}
