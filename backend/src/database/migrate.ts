import { Migrator, sql, type Migration } from 'kysely';
import * as firstTables from './migrations/001-first-tables';
import * as siteWork from './migrations/002-site-work';
import { isSqlite, type Database } from './openDatabase';

/** Run in name order. A released migration never changes. */
const MIGRATIONS: Record<string, Migration> = {
  '001-first-tables': firstTables,
  '002-site-work': siteWork,
};

export const MIGRATION_NAMES = Object.keys(MIGRATIONS);

function migratorOf(db: Database): Migrator {
  return new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
}

/** The name of the last migration that the database has had, if any. */
export async function lastMigration(db: Database): Promise<string | undefined> {
  return (await migratorOf(db).getMigrations()).findLast(({ executedAt }) => executedAt)?.name;
}

async function run(db: Database, target: string | undefined): Promise<void> {
  const migrator = migratorOf(db);
  const { error } = await (target ? migrator.migrateTo(target) : migrator.migrateToLatest());
  if (error) throw error;
}

/** Brings the schema up to `target`, or to the newest, wholly or not at all. */
export async function migrate(db: Database, target?: string): Promise<void> {
  if (!isSqlite(db)) return run(db, target);
  // Kysely gives migrations a transaction on PostgreSQL only. SQLite has a single connection,
  // which nothing else uses yet, so one can be opened around them by hand.
  await sql`begin immediate`.execute(db);
  await run(db, target).catch(async (error: unknown) => {
    await sql`rollback`.execute(db);
    throw error;
  });
  await sql`commit`.execute(db);
}
