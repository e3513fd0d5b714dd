import type { User } from '@chagok/contract';

/** The part of expo-sqlite's database that is used. */
export interface SqlDriver {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: string[]): Promise<unknown>;
  getFirstAsync<Row>(sql: string, params: string[]): Promise<Row | null>;
}

export type Entry = [kind: string, id: string, value: unknown];

// Rows travel as one JSON text, because each call into SQLite costs far more than a row does.
const ACCOUNTS = 'SELECT json_group_array(DISTINCT account) AS json FROM entries';
const USERS = `SELECT json_group_array(json_set(json, '$.id', account)) AS json
  FROM entries WHERE kind = 'account' AND id = 'user'`;
const READ = `SELECT json_group_array(json_array(kind, id, json(json))) AS json
  FROM entries WHERE account = ?`;
// Unlike a replacement, an update leaves the index's pages alone. Its grammar needs the WHERE.
const WRITE = `INSERT INTO entries
  SELECT ?, value ->> 0, value ->> 1, value -> 2 FROM json_each(?) WHERE true
  ON CONFLICT DO UPDATE SET json = excluded.json`;
const REMOVE = `DELETE FROM entries
  WHERE account = ? AND (kind, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`;

async function readList<Item>(sql: SqlDriver, query: string, params: string[]): Promise<Item[]> {
  const row = await sql.getFirstAsync<{ json: string }>(query, params);
  return JSON.parse(row?.json ?? '[]') as Item[];
}

export function readAccountIds(sql: SqlDriver): Promise<string[]> {
  return readList(sql, ACCOUNTS, []);
}

export function readUsers(sql: SqlDriver): Promise<User[]> {
  return readList(sql, USERS, []);
}

export function readEntries(sql: SqlDriver, account: string): Promise<Entry[]> {
  return readList(sql, READ, [account]);
}

export function writeEntries(sql: SqlDriver, account: string, entries: Entry[]): Promise<unknown> {
  return sql.runAsync(WRITE, [account, JSON.stringify(entries)]);
}

export function removeEntries(sql: SqlDriver, account: string, entries: Entry[]): Promise<unknown> {
  return sql.runAsync(REMOVE, [account, JSON.stringify(entries)]);
}
