import { sql, type ColumnDefinitionBuilder, type CreateTableBuilder, type Kysely } from 'kysely';

type Column = ColumnDefinitionBuilder;

const required = (column: Column): Column => column.notNull();
const key = (column: Column): Column => column.notNull().primaryKey();
const childOf =
  (table: string) =>
  (column: Column): Column =>
    column.notNull().references(`${table}.id`).onDelete('cascade');

function syncedTable(db: Kysely<unknown>, name: string): CreateTableBuilder<string, string> {
  return db.schema
    .createTable(name)
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', childOf('users'))
    .addColumn('version', 'bigint', required);
}

function accountTables(db: Kysely<unknown>): CreateTableBuilder<string, string>[] {
  return [
    db.schema
      .createTable('users')
      .addColumn('id', 'text', key)
      .addColumn('kakaoId', 'text', (column) => column.notNull().unique())
      .addColumn('nickname', 'text', required)
      .addColumn('notificationsOn', 'integer', required)
      .addColumn('createdAt', 'text', required)
      .addColumn('version', 'bigint', required)
      .addColumn('epoch', 'text', required),
    db.schema
      .createTable('sessions')
      .addColumn('tokenHash', 'text', key)
      .addColumn('userId', 'text', childOf('users'))
      .addColumn('usedAt', 'text', required),
    db.schema
      .createTable('signIns')
      .addColumn('secretHash', 'text', key)
      .addColumn('kakaoCode', 'text')
      .addColumn('appState', 'text', required)
      .addColumn('codeChallenge', 'text', required)
      .addColumn('redirectUri', 'text', required)
      .addColumn('returnTo', 'text', required)
      .addColumn('expiresAt', 'text', required),
    db.schema
      .createTable('writes')
      .addColumn('userId', 'text', childOf('users'))
      .addColumn('id', 'text', required)
      .addColumn('createdAt', 'text', required)
      .addPrimaryKeyConstraint('writes_key', ['userId', 'id']),
    db.schema
      .createTable('tombstones')
      .addColumn('userId', 'text', childOf('users'))
      .addColumn('kind', 'text', required)
      .addColumn('id', 'text', required)
      .addColumn('version', 'bigint', required)
      .addPrimaryKeyConstraint('tombstones_key', ['userId', 'kind', 'id']),
    syncedTable(db, 'offDays')
      .addColumn('date', 'text', required)
      .addColumn('label', 'text', required),
    db.schema
      .createTable('kakaoUnlinks')
      .addColumn('kakaoId', 'text', key)
      .addColumn('dueAt', 'text', required),
  ];
}

function planTables(db: Kysely<unknown>): CreateTableBuilder<string, string>[] {
  return [
    syncedTable(db, 'plans')
      .addColumn('slot', 'integer', required)
      .addColumn('name', 'text', required)
      .addColumn('startDate', 'text', required)
      .addColumn('budgetKrw', 'bigint', required)
      .addColumn('areaM2', 'double precision', required)
      .addColumn('moveInDate', 'text')
      .addColumn('status', 'text', required)
      .addColumn('revision', 'text', required)
      .addColumn('createdAt', 'text', required)
      .addColumn('updatedAt', 'text', required)
      // Two slots a user: the limit holds whatever the code or the number of instances does.
      .addCheckConstraint('plans_two_slots', sql`slot in (1, 2)`)
      .addUniqueConstraint('plans_one_per_slot', ['userId', 'slot']),
    syncedTable(db, 'processes')
      .addColumn('planId', 'text', childOf('plans'))
      .addColumn('rank', 'integer', required)
      .addColumn('json', 'text', required),
    syncedTable(db, 'expenses')
      .addColumn('planId', 'text', childOf('plans'))
      .addColumn('category', 'text', required)
      .addColumn('amountKrw', 'bigint', required)
      .addColumn('date', 'text', required)
      .addColumn('memo', 'text', required)
      .addColumn('createdAt', 'text', required),
  ];
}

function defectTables(db: Kysely<unknown>): CreateTableBuilder<string, string>[] {
  return [
    syncedTable(db, 'defects')
      .addColumn('planId', 'text', childOf('plans'))
      .addColumn('type', 'text', required)
      .addColumn('location', 'text', required)
      .addColumn('notes', 'text', required)
      .addColumn('status', 'text', required)
      .addColumn('createdAt', 'text', required),
    db.schema
      .createTable('defectPhotos')
      .addColumn('defectId', 'text', childOf('defects'))
      .addColumn('position', 'integer', required)
      // No foreign key: a defect may name a photo that is still waiting on the device.
      .addColumn('photoId', 'text', required)
      .addColumn('userId', 'text', required)
      .addPrimaryKeyConstraint('defectPhotos_key', ['defectId', 'position']),
    syncedTable(db, 'shares')
      .addColumn('planId', 'text', childOf('plans'))
      .addColumn('defectIds', 'text', required)
      .addColumn('writeId', 'text')
      .addColumn('createdAt', 'text', required)
      .addColumn('expiresAt', 'text', required),
    db.schema
      .createTable('photos')
      .addColumn('id', 'text', key)
      .addColumn('userId', 'text', childOf('users'))
      .addColumn('fileKey', 'text', required)
      .addColumn('bytes', 'integer', required)
      .addColumn('touchedAt', 'text', required),
    db.schema
      .createTable('photoTrash')
      .addColumn('fileKey', 'text', key)
      .addColumn('dueAt', 'text', required),
  ];
}

const INDEXES: [table: string, ...columns: string[]][] = [
  ['sessions', 'userId'],
  ['writes', 'createdAt'],
  ['tombstones', 'userId', 'version'],
  ['offDays', 'userId', 'version'],
  ['processes', 'userId', 'version'],
  ['processes', 'planId', 'rank', 'id'],
  ['expenses', 'userId', 'version'],
  ['expenses', 'planId'],
  ['defects', 'userId', 'version'],
  ['defects', 'planId'],
  ['defectPhotos', 'photoId'],
  ['shares', 'userId', 'version'],
  ['shares', 'planId'],
  ['photos', 'userId', 'bytes'],
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const table of [...accountTables(db), ...planTables(db), ...defectTables(db)]) {
    await table.execute();
  }
  for (const [table, ...columns] of INDEXES) {
    await db.schema.createIndex(`${table}_by_${columns[0]}`).on(table).columns(columns).execute();
  }
}
