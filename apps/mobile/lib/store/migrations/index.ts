import {
  type Entry,
  readAccountIds,
  readEntries,
  type SqlDriver,
  writeEntries,
} from '../entryTable';
import { forSiteWork } from './forSiteWork';

/** Runs inside a transaction. */
export type Migration = (sql: SqlDriver) => Promise<unknown>;

/** `upgrade` gives the rows to add or replace. */
function forEachAccount(upgrade: (entries: readonly Entry[]) => Entry[]): Migration {
  return async (sql) => {
    for (const account of await readAccountIds(sql)) {
      await writeEntries(sql, account, upgrade(await readEntries(sql, account)));
    }
  };
}

/** `PRAGMA user_version` counts those that have run. Append to the list; never edit a released one. */
export const MIGRATIONS: readonly Migration[] = [
  (sql) =>
    sql.execAsync(`CREATE TABLE entries (
      account TEXT NOT NULL,
      kind TEXT NOT NULL,
      id TEXT NOT NULL,
      json TEXT NOT NULL,
      PRIMARY KEY (account, kind, id)
    )`),
  forEachAccount(forSiteWork),
];
