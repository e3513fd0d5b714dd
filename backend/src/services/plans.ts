import { randomUUID } from 'node:crypto';
import {
  LIMITS,
  PLAN_DEFAULTS,
  planSchema,
  type Plan,
  type PlanCreate,
  type PlanPatch,
} from '@chagok/contract';
import type { Database } from '../database/openDatabase';
import { PLAN_FLAGS, type Flag, type PlanRow } from '../database/tables';
import { Refusal } from '../Refusal';
import { deleteDefectsWithPhotos } from './defects';
import { bury, isNew, isStillThere, matching, requireOwn, type Selection } from './records';
import type { Write } from './write';

const DATE_MOVING_FIELDS = ['startDate', 'areaM2', 'arrangement'] as const;

type AsRow<Fields> = {
  [Name in keyof Fields]: NonNullable<Fields[Name]> extends boolean ? Flag : Fields[Name];
};

function toRow<Fields extends Partial<Plan>>(fields: Fields): AsRow<Fields> {
  const flags = PLAN_FLAGS.filter((name) => name in fields).map((name) => [
    name,
    Number(fields[name]),
  ]);
  return { ...fields, ...Object.fromEntries(flags) };
}

function toPlan(row: Omit<PlanRow, 'slot'>): Plan {
  return { ...row, sharesDays: row.sharesDays === 1, remindersOn: row.remindersOn === 1 };
}

export async function listPlans(db: Database, selection: Selection): Promise<Plan[]> {
  const rows = await db
    .selectFrom('plans')
    .select(planSchema.keyof().options)
    .where(matching(selection))
    .orderBy('createdAt')
    .orderBy('slot')
    .execute();
  return rows.map(toPlan);
}

export async function createPlan(write: Write, plan: PlanCreate): Promise<void> {
  if (!(await isNew(write, { kind: 'plan', id: plan.id }))) return;
  const { db, stamp, now } = write;
  for (let slot = 1; slot <= LIMITS.plans; slot++) {
    const created = await db
      .insertInto('plans')
      .values({
        ...toRow({ ...PLAN_DEFAULTS, ...plan }),
        ...stamp,
        slot,
        status: 'draft',
        revision: plan.id,
        createdAt: now,
        updatedAt: now,
      })
      .onConflict((conflict) => conflict.columns(['userId', 'slot']).doNothing())
      .returning('id')
      .executeTakeFirst();
    if (created) return;
  }
  throw new Refusal(
    'plan_limit',
    `An account holds at most ${LIMITS.plans} plans. Delete a plan to start another.`,
  );
}

export async function loadPlan(write: Write, id: string): Promise<Plan> {
  await requireOwn(write, { kind: 'plan', id });
  const rows = write.db.selectFrom('plans').selectAll().where('id', '=', id);
  return toPlan(await rows.executeTakeFirstOrThrow());
}

export async function storePlan(
  { db, stamp, now }: Write,
  id: string,
  fields: PlanPatch & Partial<Pick<Plan, 'status' | 'revision'>>,
): Promise<void> {
  await db
    .updateTable('plans')
    .set({ ...toRow(fields), version: stamp.version, updatedAt: now })
    .where('id', '=', id)
    .execute();
}

export async function updatePlan(write: Write, id: string, patch: PlanPatch): Promise<void> {
  const plan = await loadPlan(write, id);
  // A schedule arranged for the old values must not be saved over these unseen.
  const movesDates = DATE_MOVING_FIELDS.some((name) => name in patch && patch[name] !== plan[name]);
  await storePlan(write, id, { ...patch, revision: movesDates ? randomUUID() : plan.revision });
}

export async function deletePlan(write: Write, id: string): Promise<void> {
  if (!(await isStillThere(write, { kind: 'plan', id }))) return;
  await deleteDefectsWithPhotos(write, { planId: id });
  // A link is revoked by its token alone, so it needs its own tombstone to stay known.
  const links = await write.db.selectFrom('shares').select('id').where('planId', '=', id).execute();
  await bury(
    write,
    'share',
    links.map((link) => link.id),
  );
  await bury(write, 'plan', [id]);
}
