import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import type { SqlDriver } from './entryTable';

/** Left to itself, expo-sqlite makes three trips to SQLite's thread for a write. This makes one. */
export function reusingStatements(database: SQLiteDatabase): SqlDriver {
  const prepared = new Map<string, SQLiteStatement>();
  return {
    execAsync: (sql) => database.execAsync(sql),
    getFirstAsync: (sql, params) => database.getFirstAsync(sql, params),
    async runAsync(sql, params) {
      const statement = prepared.get(sql) ?? (await database.prepareAsync(sql));
      prepared.set(sql, statement);
      try {
        await statement.executeAsync(params);
      } catch (error) {
        // A statement reports its failure once more, when it is next used or ended.
        prepared.delete(sql);
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
    },
  };
}
