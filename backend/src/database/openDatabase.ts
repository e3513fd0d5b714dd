import Sqlite from 'better-sqlite3';
import {
  Kysely,
  PostgresDialect,
  sql,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import pg from 'pg';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

/** How long a write waits for another process's. */
const SQLITE_WAIT_MS = 5_000;

/** Opens a SQLite file, or `:memory:`. */
export function openSqlite(file: string): Database {
  const sqlite = new Sqlite(file, { timeout: SQLITE_WAIT_MS });
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  // Kysely prepares each statement anew, which costs more than running most of ours.
  const statements = new LRUCache<string, Sqlite.Statement>({
    maxSize: 100_000,
    sizeCalculation: (_, text) => text.length,
    memoMethod: (text) => sqlite.prepare(text),
  });
  const database = {
    prepare: (text: string) => statements.memo(text),
    close: () => sqlite.close(),
  };
  // SQLite rolls back by itself when a commit fails, as on a full disk. Kysely's own rollback
  // would then fail too, and its error would hide the cause.
  const driver = new (class extends SqliteDriver {
    override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
      if (sqlite.inTransaction) await super.rollbackTransaction(connection);
    }
  })({ database });
  const dialect = new SqliteDialect({ database });
  dialect.createDriver = () => driver;
  return new Kysely({ dialect });
}

export function openPostgres(connectionString: string): Database {
  // Amounts, counts and versions are all far below 2^53.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 5_000,
    query_timeout: 60_000,
    keepAlive: true,
  });
  // A lost connection fails its own query. Unheard, the same event would end the process.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

export function isSqlite(db: Database): boolean {
  return db.getExecutor().adapter instanceof SqliteAdapter;
}

/** Runs several reads against one moment of the database. */
export function inSnapshot<T>(db: Database, read: (trx: Database) => Promise<T>): Promise<T> {
  return db.transaction().setIsolationLevel('repeatable read').execute(read);
}

/**
 * SQLite's log keeps deleted rows readable until it is emptied. Gives false while a backup reads
 * it, since waiting for that would stop the whole process.
 */
export async function emptyWriteAheadLog(db: Database): Promise<boolean> {
  if (!isSqlite(db)) return true;
  return db.connection().execute(async (connection) => {
    await sql`pragma busy_timeout = 0`.execute(connection);
    try {
      const checkpoint = sql<{ busy: number }>`pragma wal_checkpoint(truncate)`;
      return (await checkpoint.execute(connection)).rows[0]?.busy === 0;
    } finally {
      await sql`pragma busy_timeout = ${sql.lit(SQLITE_WAIT_MS)}`.execute(connection);
    }
  });
}
