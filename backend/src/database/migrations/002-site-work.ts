import { firstPayment, type SentProcess, upgradeProcess } from '@chagok/contract';
import { type Kysely, sql } from 'kysely';

interface Row {
  id: string;
  userId: string;
  version: number;
  planId: string;
  json: string;
}

type Database = Kysely<{
  plans: { id: string; createdAt: string };
  processes: Row;
  planItems: Row & { kind: string; processId: string | null; createdAt: string };
}>;

const PLAN_COLUMNS = [
  ['arrangement', 'text', 'inOrder'],
  ['sharesDays', 'integer', 0],
  ['address', 'text', ''],
  ['workHours', 'text', ''],
  ['siteContact', 'text', ''],
  ['remindersOn', 'integer', 1],
] as const;

// Those that end in `id` let a long list be read a page at a time, with no sort for each.
const INDEXES: [table: string, ...columns: string[]][] = [
  ['planItems', 'userId', 'version'],
  ['planItems', 'planId', 'kind', 'processId'],
  ['planItems', 'userId', 'kind', 'createdAt', 'id'],
  ['expenses', 'userId', 'createdAt', 'id'],
  ['defects', 'userId', 'createdAt', 'id'],
];

async function addPlanItems(db: Database): Promise<void> {
  await db.schema
    .createTable('planItems')
    .addColumn('id', 'text', (it) => it.notNull().primaryKey())
    .addColumn('userId', 'text', (it) => it.notNull().references('users.id').onDelete('cascade'))
    .addColumn('version', 'bigint', (it) => it.notNull())
    .addColumn('planId', 'text', (it) => it.notNull().references('plans.id').onDelete('cascade'))
    .addColumn('kind', 'text', (it) => it.notNull())
    .addColumn('processId', 'text')
    .addColumn('createdAt', 'text', (it) => it.notNull())
    .addColumn('json', 'text', (it) => it.notNull())
    .execute();
}

async function addAccountHistory(db: Database): Promise<void> {
  await db.schema
    .createTable('history')
    .addColumn('userId', 'text', (it) => it.notNull().references('users.id').onDelete('cascade'))
    .addColumn('version', 'bigint', (it) => it.notNull())
    .addColumn('epoch', 'text', (it) => it.notNull())
    .addColumn('endedAt', 'text', (it) => it.notNull())
    .addPrimaryKeyConstraint('history_key', ['userId', 'version'])
    .execute();
  await db.schema
    .createTable('deletedAccounts')
    .addColumn('idHash', 'text', (it) => it.notNull().primaryKey())
    .execute();
}

/** A plan at a time, so that memory does not grow with the database. */
async function upgradeProcesses(db: Database): Promise<void> {
  for (const plan of await db.selectFrom('plans').select(['id', 'createdAt']).execute()) {
    const rows = db.selectFrom('processes').selectAll().where('planId', '=', plan.id);
    for (const { id, userId, version, planId, json } of await rows.execute()) {
      const process = upgradeProcess(JSON.parse(json) as SentProcess);
      await db
        .updateTable('processes')
        .set({ json: JSON.stringify(process) })
        .where('id', '=', id)
        .execute();
      if (process.paidKrw === 0) continue;
      const payment = {
        ...firstPayment(process, process.paidKrw),
        planId,
        createdAt: plan.createdAt,
      };
      const row = { id, userId, version, planId, kind: 'payment', processId: id };
      await db
        .insertInto('planItems')
        .values({ ...row, createdAt: plan.createdAt, json: JSON.stringify(payment) })
        .execute();
    }
  }
}

export async function up(db: Database): Promise<void> {
  for (const [name, type, value] of PLAN_COLUMNS) {
    await db.schema
      .alterTable('plans')
      .addColumn(name, type, (column) => column.notNull().defaultTo(sql.lit(value)))
      .execute();
  }
  await db.schema.alterTable('photos').addColumn('takenOffId', 'text').execute();
  await db.schema
    .createTable('photoStore')
    .addColumn('id', 'integer', (it) => it.notNull().primaryKey())
    .addColumn('marker', 'text', (it) => it.notNull())
    .execute();
  await addAccountHistory(db);
  await addPlanItems(db);
  for (const [table, ...columns] of INDEXES) {
    const name = `${table}_by_${columns.slice(0, 2).join('_')}`;
    await db.schema.createIndex(name).on(table).columns(columns).execute();
  }
  await upgradeProcesses(db);
}
