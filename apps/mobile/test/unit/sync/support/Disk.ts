import Database from 'better-sqlite3';
import type { SqlDriver } from '@/lib/store/entryTable';

/** A device's real SQLite, which can fill up, or lose power at any statement. */
export class Disk {
  isFull = false;
  /** The app dies after this many more statements have run. */
  crashAfter = Infinity;
  hasCrashed = false;
  private run = 0;

  constructor(readonly sqlite = new Database(':memory:')) {}

  /** For a new run of the app. Whatever the last run still awaits never resolves. */
  connect(): SqlDriver {
    if (this.sqlite.inTransaction) this.sqlite.exec('ROLLBACK');
    Object.assign(this, { crashAfter: Infinity, hasCrashed: false });
    const run = ++this.run;
    const call = async <Result>(sql: string, execute: () => Result) => {
      if (run !== this.run || this.hasCrashed) return new Promise<never>(() => {});
      if (this.isFull && /^(INSERT|COMMIT)/.test(sql)) throw new Error('database or disk is full');
      const result = execute();
      this.hasCrashed = --this.crashAfter <= 0;
      return this.hasCrashed ? new Promise<never>(() => {}) : result;
    };
    return {
      execAsync: (sql) => call(sql, () => void this.sqlite.exec(sql)),
      runAsync: (sql, params) => call(sql, () => this.sqlite.prepare(sql).run(params)),
      getFirstAsync: <Row>(sql: string, params: string[]) =>
        call(sql, () => this.sqlite.prepare(sql).get(params) as Row),
    };
  }
}
