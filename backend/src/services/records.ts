import type { ItemKind, RecordKind } from '@chagok/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../database/openDatabase';
import type { Tables } from '../database/tables';
import { Refusal } from '../Refusal';
import type { Write } from './write';

// The rules that every synced record follows: whose it is, and that a delete is final.

const TABLE_OF = {
  plan: 'plans',
  process: 'processes',
  expense: 'expenses',
  defect: 'defects',
  share: 'shares',
  offDay: 'offDays',
  quote: 'planItems',
  payment: 'planItems',
  tick: 'planItems',
  call: 'planItems',
} as const satisfies Record<RecordKind, keyof Tables>;

function sharesTable(kind: RecordKind): boolean {
  return TABLE_OF[kind] === 'planItems';
}

export type RecordRef =
  | { kind: 'plan' | 'share' | 'offDay'; id: string }
  | { kind: 'process' | 'expense' | 'defect' | ItemKind; id: string; planId: string };

export interface Owner {
  db: Database;
  userId: string;
}

/** Picks records by owner, plan or id. `since` keeps those changed after that account version. */
export type Selection = ({ userId: string; planId?: string } | { planId: string }) & {
  id?: string;
  ids?: string[];
  since?: number;
};

export function matching({ ids, since, ...columns }: Selection): Expression<SqlBool> {
  const conditions = Object.entries(columns).map(
    ([column, value]) => sql`${sql.ref(column)} = ${value}`,
  );
  if (ids) conditions.push(sql`id in (${sql.join(ids)})`);
  if (since !== undefined) conditions.push(sql`version > ${since}`);
  return sql<SqlBool>`${sql.join(conditions, sql` and `)}`;
}

type Standing = 'own' | 'deleted' | 'foreign' | 'unknown';

async function standingOf({ db, userId }: Owner, record: RecordRef): Promise<Standing> {
  const { kind, id } = record;
  const row = await db
    .selectFrom(TABLE_OF[kind])
    .select('userId')
    .$if('planId' in record, (query) => query.select(sql<string>`"planId"`.as('planId')))
    .$if(sharesTable(kind), (query) => query.select(sql<string>`"kind"`.as('kind')))
    .where('id', '=', id)
    .executeTakeFirst();
  if (row) {
    const isInPlace = !('planId' in record) || row.planId === record.planId;
    return row.userId === userId && isInPlace && (row.kind ?? kind) === kind ? 'own' : 'foreign';
  }
  const tombstone = await db
    .selectFrom('tombstones')
    .select('id')
    .where((eb) => eb.and({ userId, kind, id }))
    .executeTakeFirst();
  return tombstone ? 'deleted' : 'unknown';
}

function refusalFor(standing: Standing, { kind }: RecordRef): Refusal {
  const noun = kind === 'offDay' ? 'off day' : kind;
  return standing === 'deleted'
    ? new Refusal('deleted', `This ${noun} was deleted.`)
    : new Refusal('not_found', `There is no such ${noun}.`);
}

async function requireItsPlan(owner: Owner, record: RecordRef): Promise<void> {
  if ('planId' in record) await requireOwn(owner, { kind: 'plan', id: record.planId });
}

export async function requireOwn(owner: Owner, record: RecordRef): Promise<void> {
  const standing = await standingOf(owner, record);
  if (standing === 'own') return;
  await requireItsPlan(owner, record);
  throw refusalFor(standing, record);
}

/** False when a create is a replay. Refuses an id that was deleted or is someone else's. */
export async function isNew(owner: Owner, record: RecordRef): Promise<boolean> {
  await requireItsPlan(owner, record);
  const standing = await standingOf(owner, record);
  if (standing === 'deleted' || standing === 'foreign') throw refusalFor(standing, record);
  return standing === 'unknown';
}

export async function isUnused(owner: Owner, record: RecordRef): Promise<boolean> {
  return (await standingOf(owner, record)) === 'unknown';
}

/** False when a delete is a replay. Refuses an id that was never the caller's. */
export async function isStillThere(owner: Owner, record: RecordRef): Promise<boolean> {
  if ((await standingOf(owner, record)) === 'deleted') return false;
  await requireOwn(owner, record);
  return true;
}

/** Deletes records, leaving tombstones that tell other devices and stop replayed creates. */
export async function bury({ db, stamp }: Write, kind: RecordKind, ids: string[]): Promise<void> {
  for (const id of ids) {
    await db.deleteFrom(TABLE_OF[kind]).where('id', '=', id).execute();
    await db
      .insertInto('tombstones')
      .values({ ...stamp, kind, id })
      .execute();
  }
}

export async function countOf(
  db: Database,
  kind: RecordKind,
  selection: Selection,
): Promise<number> {
  const { count } = await db
    .selectFrom(TABLE_OF[kind])
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where(matching(selection))
    .$if(sharesTable(kind), (query) => query.where(sql`kind`, '=', kind))
    .executeTakeFirstOrThrow();
  return count;
}
