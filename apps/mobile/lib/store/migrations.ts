/** `PRAGMA user_version` counts those that have run. Append to the list; never edit a released one. */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE entries (
    account TEXT NOT NULL,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (account, kind, id)
  )`,
];
