import {
  LIMITS,
  type ItemCreate,
  type ItemKind,
  type ItemOf,
  type ItemPatch,
} from '@chagok/contract';
import { JsonText } from '../database/JsonText';
import type { Database } from '../database/openDatabase';
import { inOrder, type Page } from '../database/pages';
import { Refusal } from '../Refusal';
import {
  bury,
  countOf,
  isNew,
  isStillThere,
  matching,
  requireOwn,
  type Selection,
} from './records';
import type { Write } from './write';

export interface ItemPlace<Kind extends ItemKind = ItemKind> {
  kind: Kind;
  planId: string;
}

/** Oldest first. */
export async function listItems<Kind extends ItemKind>(
  db: Database,
  kind: Kind,
  selection: Selection,
  page?: Page<JsonText<ItemOf[Kind]>>,
): Promise<JsonText<ItemOf[Kind]>[]> {
  const rows = await db
    .selectFrom('planItems')
    .select('json')
    .where(matching(selection))
    .where('kind', '=', kind as ItemKind)
    .$call(inOrder(['createdAt', 'id'], page && { after: page.after?.parse() }))
    .execute();
  return rows.map(({ json }) => new JsonText(json));
}

function columnsOf(item: ItemOf[ItemKind]): { processId: string | null; json: string } {
  return { processId: 'processId' in item ? item.processId : null, json: JSON.stringify(item) };
}

export async function createItem<Kind extends ItemKind>(
  write: Write,
  { kind, planId }: ItemPlace<Kind>,
  fields: ItemCreate<Kind>,
): Promise<void> {
  const { db, stamp, now } = write;
  const { id } = fields;
  if (!(await isNew(write, { kind, id, planId }))) return;
  if ((await countOf(db, kind, { planId })) >= LIMITS.itemsPerPlan) {
    throw new Refusal('item_limit', `A plan holds at most ${LIMITS.itemsPerPlan} ${kind}s.`);
  }
  const item = { ...fields, planId, createdAt: now } as ItemOf[ItemKind];
  await db
    .insertInto('planItems')
    .values({ ...stamp, id, planId, kind, createdAt: now, ...columnsOf(item) })
    .execute();
}

export async function updateItem<Kind extends ItemKind>(
  write: Write,
  { kind, planId }: ItemPlace<Kind>,
  id: string,
  patch: ItemPatch<Kind>,
): Promise<void> {
  await requireOwn(write, { kind, id, planId });
  for (const item of await listItems(write.db, kind, { planId, id })) {
    await write.db
      .updateTable('planItems')
      .set({ ...columnsOf({ ...item.parse(), ...patch }), version: write.stamp.version })
      .where('id', '=', id)
      .execute();
  }
}

export async function deleteItem(write: Write, place: ItemPlace, id: string): Promise<void> {
  if (await isStillThere(write, { ...place, id })) await bury(write, place.kind, [id]);
}
