import type { User } from '@chagok/contract';
import pLimit from 'p-limit';
import type { DeviceState } from './deviceState';
import { MIGRATIONS } from './migrations';
import { entriesBetween, type Entry, stateFrom } from './stateEntries';

/** The part of expo-sqlite's database that is used. */
export interface SqlDriver {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: string[]): Promise<unknown>;
  getFirstAsync<Row>(sql: string, params: string[]): Promise<Row | null>;
}

/** A later release has migrated the database, and this one might damage it. */
export class NewerDatabaseError extends Error {}

// Rows travel as one JSON text, because each call into SQLite costs far more than a row does.
const READ = `SELECT json_group_array(json_array(kind, id, json(json))) AS entries
  FROM entries WHERE account = ?`;
const WRITE = `INSERT OR REPLACE INTO entries
  SELECT ?, value ->> 0, value ->> 1, value -> 2 FROM json_each(?)`;
const REMOVE = `DELETE FROM entries
  WHERE account = ? AND (kind, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`;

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
      await database.transaction(() =>
        sql.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`),
      );
    }
    return database;
  }

  async load(user: User): Promise<DeviceState> {
    const row = await this.inTurn(() =>
      this.sql.getFirstAsync<{ entries: string }>(READ, [user.id]),
    );
    return stateFrom(JSON.parse(row?.entries ?? '[]') as Entry[], user);
  }

  /** Stores what differs, wholly or not at all. */
  async save(before: DeviceState, after: DeviceState): Promise<void> {
    const { written, removed } = entriesBetween(before, after);
    if (written.length + removed.length === 0) return;
    const run = (statement: string, entries: Entry[]): Promise<unknown> =>
      this.sql.runAsync(statement, [after.user.id, JSON.stringify(entries)]);

    // One statement is a transaction by itself, and most edits need only one.
    if (removed.length === 0) await this.inTurn(() => run(WRITE, written));
    else await this.transaction(() => run(REMOVE, removed).then(() => run(WRITE, written)));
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
